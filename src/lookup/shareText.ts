import type { Translator } from "@/locales/translators";
import type { AllergenProfile } from "@/types/allergens";
import type { Lookup } from "@/types/lookup";
import type { Section } from "@/types/sections";
import type { Signal } from "@/types/signals";
import { SOURCE_IDS } from "@/types/sources";

import { getProfileLabels, isProfileEmpty } from "./allergenProfile";
import { describeSourceStatus, getLookupSubtitle, getLookupTitle } from "./describeLookup";
import { describeGap, getDisplayState, isNoMatch } from "./describeSection";
import { describeDates, describeSignal, describeSource } from "./describeSignal";
import { getSections } from "./sections";

/** Returns the result as plain text, with the same states, sources and times as the screen. */
export function buildShareText(
  lookup: Lookup,
  profile: AllergenProfile,
  translator: Translator,
): string {
  const { t, language } = translator;
  const header = [
    getLookupTitle(lookup, translator),
    getLookupSubtitle(lookup),
    t("results.lookedUp", { createdAt: lookup.createdAt }),
    t("results.strip"),
  ];
  const sections = getSections(lookup, profile).map((section) => {
    const lines = getSectionLines(section, translator);
    // The recipient cannot interpret the Allergy section without the list behind it.
    if (section.category === "allergy" && !isProfileEmpty(profile)) {
      lines.push(t("results.lookedFor", { names: getProfileLabels(profile, language).join(", ") }));
    }
    return lines;
  });
  const sources = SOURCE_IDS.map(
    (sourceId) =>
      `${t(`results.source.${sourceId}`)}: ${describeSourceStatus(lookup.sourceStatuses[sourceId], translator)}`,
  );
  const footer = [t("common.verifyAdvice"), `${t("common.appName")} · ${t("home.strip")}`];

  return [header, ...sections, [`[${t("results.sources")}]`, ...sources], footer]
    .map((lines) => lines.filter(Boolean).join("\n"))
    .join("\n\n");
}

function getSectionLines(section: Section, translator: Translator): string[] {
  const { t } = translator;
  const { category, state, signals, gaps, checkedSources, cachedListAt } = section;
  const lines = [
    `[${t(`common.category.${category}`)}]`,
    ...signals.map((signal) => formatSignal(signal, translator)),
  ];
  if (isNoMatch(section)) {
    lines.push(
      t("results.noMatch"),
      ...checkedSources.map((source) => describeSource(source, translator)),
    );
  }
  if (cachedListAt) lines.push(t("results.cachedList", { fetchedAt: cachedListAt }));

  const stateLabel = t(`common.sectionState.${getDisplayState(section)}`);
  if (state === "pending") return [...lines, stateLabel];
  if (state === "failed") return [...lines, `${stateLabel}: ${t("results.sourceFailed")}`];
  return [...lines, ...gaps.map((gap) => `${stateLabel}: ${describeGap(gap, translator).title}`)];
}

function formatSignal(signal: Signal, translator: Translator): string {
  const { title, sentences, details, matchedTerms, sourceName } = describeSignal(
    signal,
    translator,
  );
  return [
    `• ${title} (${translator.t("results.matched")}: ${matchedTerms.join(", ")})`,
    ...sentences,
    ...details.map(({ label, value }) => `${label}: ${value}`),
    `${sourceName} · ${describeDates(signal, translator)}`,
  ].join("\n  ");
}
