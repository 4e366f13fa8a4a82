import type { Translator } from "@/locales/translators";
import type { CoverageGap, Section, SectionState } from "@/types/sections";

/** The only gate on the no-match sentence: it needs a search that ran and found nothing. */
export function isNoMatch({ state, signals }: Section): boolean {
  return signals.length === 0 && (state === "checked" || state === "partlyChecked");
}

/** The state to name. "Not checked" would contradict a section's own cards. */
export function getDisplayState({ state, signals }: Section): SectionState {
  const isUnchecked = state === "failed" || state === "notChecked";
  return isUnchecked && signals.length > 0 ? "partlyChecked" : state;
}

/** Returns a tile's lines: what matched, then the state unless matches fill a checked section. */
export function summarizeSection(section: Section, { t, language }: Translator): string[] {
  const { signals, cachedListAt } = section;
  const state = getDisplayState(section);
  const names = signals.map((signal) =>
    signal.category === "recall"
      ? t(`results.recall.basis.${signal.matchBasis}`)
      : signal.title[language],
  );
  const lines: string[] = [];
  if (names.length > 0) lines.push([...new Set(names)].join(", "));
  if (names.length === 0 || state !== "checked") lines.push(t(`common.sectionState.${state}`));
  if (cachedListAt) lines.push(t("results.listDate", { fetchedAt: cachedListAt }));
  return lines;
}

/** Returns a section's name and summary as one line, for a screen reader. */
export function describeSection(section: Section, translator: Translator): string {
  const name = translator.t(`common.shortCategory.${section.category}`);
  return `${name}: ${summarizeSection(section, translator).join(", ")}`;
}

export function describeGap(
  gap: CoverageGap,
  { t }: Translator,
): { title: string; description: string } {
  const terms = gap.reason === "customTermScript" ? gap.termLabels.join(", ") : undefined;
  return {
    title: t(`results.gap.${gap.reason}.title`, { terms }),
    description: t(`results.gap.${gap.reason}.description`),
  };
}
