import { match } from "ts-pattern";

import type { Translator } from "@/locales/translators";
import type { Provenance, Signal } from "@/types/signals";

/** The copy of one signal, shared by its card and by Share. */
export interface SignalDescription {
  title: string;
  sentences: string[];
  /** The notice's lot details, verbatim. */
  details: { label: string; value: string }[];
  matchedTerms: string[];
  sourceName: string;
}

type SignalOf<TCategory> = Extract<Signal, { category: TCategory }>;

export function describeSignal(signal: Signal, translator: Translator): SignalDescription {
  return match(signal)
    .with({ category: "recall" }, (recall) => describeRecall(recall, translator))
    .with({ category: "importBan" }, (importBan) => describeImportBan(importBan, translator))
    .with({ category: "allergy" }, (allergy) => describeAllergy(allergy, translator))
    .with({ category: "hazard" }, (hazard) => describeHazard(hazard, translator))
    .exhaustive();
}

/** Returns the record date and the fetched time. */
export function describeDates(provenance: Provenance, translator: Translator): string {
  const { t } = translator;
  const { sourceId, sourceRecordDate: recordDate } = provenance;
  const fetchedTime = describeFetchedTime(provenance, translator);
  if (sourceId === "userText") return fetchedTime;
  return `${recordDate ? t("results.recordDate", { recordDate }) : t("results.noRecordDate")} · ${fetchedTime}`;
}

/** Returns the source's name and its fetched time, on two lines. */
export function describeSource(provenance: Provenance, translator: Translator): string {
  return `${translator.t(`results.source.${provenance.sourceId}`)}\n${describeFetchedTime(provenance, translator)}`;
}

function describeFetchedTime({ sourceId, fetchedAt }: Provenance, { t }: Translator): string {
  if (sourceId === "userText") return t("results.enteredAt", { fetchedAt });
  return t(sourceId === "hazardList" ? "results.checkedAt" : "results.fetchedAt", { fetchedAt });
}

function describeRecall(
  { notice, matchBasis, matchedTerm }: SignalOf<"recall">,
  { t }: Translator,
): SignalDescription {
  const details = (["useByText", "manufacturedText", "packSizeText"] as const).flatMap((field) => {
    const value = notice[field];
    return value ? [{ label: t(`results.recall.${field}`), value }] : [];
  });
  const { manufacturer, reason } = notice;
  return {
    title: notice.productName,
    sentences: [
      t("results.recall.reason", { reason }),
      t(matchBasis === "nameOnly" ? "results.recall.compareMaker" : "results.recall.maker", {
        manufacturer,
      }),
    ],
    details,
    matchedTerms: [t(`results.recall.matchedTerm.${matchBasis}`, { matchedTerm })],
    sourceName: t("results.source.recall"),
  };
}

function describeImportBan(
  { title, condition, matchedTerms }: SignalOf<"importBan">,
  { t, language }: Translator,
): SignalDescription {
  return {
    title: title[language],
    sentences: [
      condition
        ? t("results.importBan.conditional", { condition: condition[language] })
        : t("results.importBan.ingredient"),
    ],
    details: [],
    matchedTerms,
    sourceName: t("results.source.importBlock"),
  };
}

function describeAllergy(
  { title, matchBasis, matchedTerms, sourceId }: SignalOf<"allergy">,
  { t, language }: Translator,
): SignalDescription {
  return {
    title: title[language],
    sentences: [t(`results.allergy.${matchBasis}`)],
    details: [],
    matchedTerms,
    sourceName: `${t("results.allergenList")} · ${t(`results.source.${sourceId}`)}`,
  };
}

function describeHazard(
  { title, note, body, instrument, matchedTerms }: SignalOf<"hazard">,
  { t, language }: Translator,
): SignalDescription {
  return {
    title: title[language],
    sentences: [`${note[language]} ${t("results.amountUnknown")}`],
    details: [],
    matchedTerms,
    sourceName: [t("results.source.hazardList"), body[language], instrument[language]].join(" · "),
  };
}
