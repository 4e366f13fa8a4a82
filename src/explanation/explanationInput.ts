import type { Language } from "@/types/common";
import type { Explanation } from "@/types/explanation";
import type { Section } from "@/types/sections";
import type { SignalCategory } from "@/types/signals";

import { boundFacts } from "./contextBudget";
import { getFactsByCategory } from "./signalFacts";
import type { FactsByCategory } from "./signalFacts";

export interface ExplanationInput extends Pick<Explanation, "language" | "signalsJson"> {
  allFacts: FactsByCategory;
  /** The part of `allFacts` that the model receives. */
  boundedFacts: FactsByCategory;
}

export function getExplanationInput(
  sections: readonly Section[],
  language: Language,
): ExplanationInput {
  const allFacts = getFactsByCategory(sections, language);
  return {
    language,
    signalsJson: JSON.stringify(allFacts),
    allFacts,
    boundedFacts: boundFacts(allFacts),
  };
}

export function isExplanationCurrent(
  explanation: Explanation,
  input: ExplanationInput,
  modelVersion: string | undefined,
): boolean {
  return (
    explanation.modelVersion === modelVersion &&
    explanation.language === input.language &&
    explanation.signalsJson === input.signalsJson
  );
}

export function countExplainedSignals({ boundedFacts }: ExplanationInput): number {
  return Object.values(boundedFacts).flat().length;
}

/** Returns the name of each signal in `category` that the model does not receive. */
export function getOmittedNames(
  { allFacts, boundedFacts }: ExplanationInput,
  category: SignalCategory,
): string[] {
  return allFacts[category]?.slice(boundedFacts[category]?.length).map(({ name }) => name) ?? [];
}

/** True only if "no matching record" would be true of a section without signals. */
export function isFullyChecked({ state, cachedListAt }: Section): boolean {
  return state === "checked" && cachedListAt === undefined;
}
