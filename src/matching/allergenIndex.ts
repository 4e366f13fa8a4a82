import { PRESET_ALLERGEN_IDS } from "@/types/allergens";
import type { AllergenProfile, CustomTerm, PresetAllergenId } from "@/types/allergens";
import type { TermMatch } from "@/types/matching";

import { ALLERGEN_DEFINITIONS } from "./allergenDefinitions";
import { createCustomTermList, getAllergenIds, getCustomNames } from "./customTerms";
import { expandAllergenId, findAllergenIds, getAllergenWords, isPresetId } from "./knownAllergens";
import { memoizeByInstance, memoizeOnce } from "./memoize";
import { createTermIndex } from "./terms/termIndex";
import type { TermGroup, TermIndex } from "./terms/termIndex";

/** What a matched word stands for. */
export interface AllergenTerm {
  /** A preset ID or a custom term's ID. */
  allergenId: string;
  isProbable: boolean;
}

/** One possible card, with the IDs of the presets and custom terms whose words count for it. */
export interface AllergenCard extends Pick<TermMatch, "sourceRef" | "title"> {
  allergenIds: string[];
}

interface ProfileIndex {
  cards: AllergenCard[];
  customIndex: TermIndex<AllergenTerm>;
}

export function createPresetIndex(): TermIndex<AllergenTerm> {
  return createTermIndex(PRESET_ALLERGEN_IDS.flatMap(createTermGroups));
}

/** All profiles share this index, so a changed profile rebuilds only its custom terms. */
export const getPresetIndex = memoizeOnce(createPresetIndex);

export const getProfileIndex = memoizeByInstance((profile: AllergenProfile): ProfileIndex => {
  const cards = [...new Set(profile.presetIds)].map(createPresetCard);
  for (const term of profile.customTerms) {
    const customCard = createCustomCard(term);
    const presetId = findSolePresetId(term.label);
    const presetCard = cards.find(({ sourceRef }) => sourceRef === presetId);
    if (presetCard) presetCard.allergenIds.push(...customCard.allergenIds);
    else cards.push(customCard);
  }

  const customGroups = profile.customTerms.map((term) => ({
    value: { allergenId: term.id, isProbable: false },
    list: createCustomTermList(term),
  }));
  const allergenIds = new Set(profile.customTerms.flatMap(getAllergenIds));
  const knownGroups = [...allergenIds].filter((id) => !isPresetId(id)).flatMap(createTermGroups);
  return { cards, customIndex: createTermIndex([...customGroups, ...knownGroups]) };
});

function createTermGroups(allergenId: string): TermGroup<AllergenTerm>[] {
  const { direct, probable = {} } = getAllergenWords(allergenId);
  return [
    { value: { allergenId, isProbable: false }, list: direct },
    { value: { allergenId, isProbable: true }, list: probable },
  ];
}

function createPresetCard(id: PresetAllergenId): AllergenCard {
  return {
    sourceRef: id,
    title: ALLERGEN_DEFINITIONS[id].label,
    allergenIds: expandAllergenId(id),
  };
}

function createCustomCard(term: CustomTerm): AllergenCard {
  return {
    sourceRef: term.id,
    title: { en: term.label, ko: term.label },
    allergenIds: [term.id, ...getAllergenIds(term)],
  };
}

/** Returns no preset for "milk and peanut", whose peanut must not appear on the Milk card. */
function findSolePresetId(label: string): PresetAllergenId | undefined {
  const names = getCustomNames({ label, synonyms: [] });
  return names.length === 1 ? names.flatMap(findAllergenIds).find(isPresetId) : undefined;
}
