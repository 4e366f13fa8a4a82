import suggestions from "@/data/allergens/suggestions.json";
import type { PresetAllergenId } from "@/types/allergens";
import type { LocalizedText } from "@/types/common";

import { ALLERGEN_DEFINITIONS, ALLERGEN_GROUPS } from "./allergenDefinitions";
import { findAllergenIds } from "./knownAllergens";
import { toSearchKey } from "./text/searchText";

export type AllergenGroup = keyof typeof ALLERGEN_GROUPS;

export interface PresetAllergen {
  id: PresetAllergenId;
  label: LocalizedText;
  group: AllergenGroup;
}

export interface SuggestedTerm {
  label: LocalizedText;
  /** The names that the form prefills. Matching does not depend on them. */
  synonyms: string[];
}

const GROUPS = Object.keys(ALLERGEN_GROUPS) as AllergenGroup[];

export const PRESET_ALLERGENS: readonly PresetAllergen[] = GROUPS.flatMap((group) => {
  const ids = Object.keys(ALLERGEN_GROUPS[group]) as PresetAllergenId[];
  return ids.map((id) => ({ id, label: ALLERGEN_DEFINITIONS[id].label, group }));
});

/** Common allergens that Korea's labelling list lacks. */
export const SUGGESTED_TERMS: readonly SuggestedTerm[] = suggestions;

/** Returns the other names of the suggested term that `label` names in either language. */
export function getSuggestedSynonyms(label: string): string[] {
  const allergenIds = findAllergenIds(label);
  const suggestion = SUGGESTED_TERMS.find(({ label: { en, ko } }) =>
    [en, ko].flatMap(findAllergenIds).some((id) => allergenIds.includes(id)),
  );
  const synonyms = suggestion?.synonyms ?? [];
  return synonyms.filter((synonym) => toSearchKey(synonym) !== toSearchKey(label));
}
