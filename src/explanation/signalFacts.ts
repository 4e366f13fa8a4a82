import { match } from "ts-pattern";

import type { Language } from "@/types/common";
import type { Section } from "@/types/sections";
import type { Signal, SignalCategory } from "@/types/signals";

/** What the model may say about one signal. */
export interface SignalFacts {
  name: string;
  /** How the signal matched, as a phrase that a small model can restate. */
  match: string;
  matchedTerms?: string[];
  manufacturer?: string;
  noticeDate?: string;
  /** A recall's reason, an import ban's condition or a hazard's note. */
  detail?: string;
  useByDate?: string;
  manufactureDate?: string;
}

/** Has a key only for a category with signals. */
export type FactsByCategory = Partial<Record<SignalCategory, SignalFacts[]>>;

export const MATCH_DESCRIPTIONS: Record<Signal["matchBasis"], string> = {
  barcode: "the notice lists this barcode",
  reportNo: "the notice lists this product's report number",
  nameAndManufacturer: "similar name and maker",
  nameOnly: "similar name only, so it may be another product",
  declared: "in the allergen statement",
  ingredient: "in the ingredients",
  recallNotice: "named as undeclared in a recall notice",
  probable: "an ingredient is usually made from it or may include it",
  precautionary: "in a may-contain or shared-facility statement",
  conditional: "in the ingredients, listed under a condition",
};

/** Leaves out fetched times, so that a refresh that finds the same signals changes nothing. */
export function getFactsByCategory(
  sections: readonly Section[],
  language: Language,
): FactsByCategory {
  const facts: FactsByCategory = {};
  for (const { category, signals } of sections) {
    if (signals.length > 0) facts[category] = signals.map((signal) => getFacts(signal, language));
  }
  return facts;
}

function getFacts(signal: Signal, language: Language): SignalFacts {
  const matchDescription = MATCH_DESCRIPTIONS[signal.matchBasis];
  if (signal.category === "recall") {
    const { notice } = signal;
    return {
      name: notice.productName,
      match: matchDescription,
      manufacturer: notice.manufacturer,
      noticeDate: notice.announcedAt,
      detail: notice.reason,
      useByDate: notice.useByText,
      manufactureDate: notice.manufacturedText,
    };
  }
  return {
    name: signal.title[language],
    match: matchDescription,
    matchedTerms: signal.matchedTerms,
    detail: match(signal)
      .with({ category: "importBan" }, ({ condition }) => condition?.[language])
      .with({ category: "hazard" }, ({ note }) => note[language])
      .with({ category: "allergy" }, () => undefined)
      .exhaustive(),
  };
}
