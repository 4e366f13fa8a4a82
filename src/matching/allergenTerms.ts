import suggestions from "@/data/allergens/suggestions.json";
import type { PresetAllergenId } from "@/types/allergens";
import type { LocalizedText } from "@/types/common";

import { ALLERGEN_DEFINITIONS, ALLERGEN_GROUPS } from "./allergenDefinitions";
import { findSuggestion, splitNames } from "./customTerms";
import { toSearchKey } from "./text/searchText";

export type AllergenGroup = keyof typeof ALLERGEN_GROUPS;

export interface PresetAllergen {
  id: PresetAllergenId;
  label: LocalizedText;
  group: AllergenGroup;
}

export interface SuggestedTerm {
  label: LocalizedText;
  /** Names in both languages, including both labels. */
  synonyms: string[];
}

const GROUPS = Object.keys(ALLERGEN_GROUPS) as AllergenGroup[];

export const PRESET_ALLERGENS: readonly PresetAllergen[] = GROUPS.flatMap((group) => {
  const ids = Object.keys(ALLERGEN_GROUPS[group]) as PresetAllergenId[];
  return ids.map((id) => ({ id, label: ALLERGEN_DEFINITIONS[id].label, group }));
});

/** The allergens that are proposed for Korea's labelling list. */
export const SUGGESTED_TERMS: readonly SuggestedTerm[] = suggestions;

/** Returns the other names of the suggested term that `label` names in either language. */
export function getSuggestedSynonyms(label: string): string[] {
  const synonyms = findSuggestion(label)?.synonyms ?? [];
  return synonyms.filter((synonym) => toSearchKey(synonym) !== toSearchKey(label));
}

/** True when `text` holds only whitespace, hyphens and list punctuation. */
export function isBlankTerm(text: string): boolean {
  return splitNames(text).length === 0;
}
