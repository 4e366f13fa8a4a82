import nuts from "@/data/allergens/custom/nuts.json";
import plants from "@/data/allergens/custom/plants.json";
import seafood from "@/data/allergens/custom/seafood.json";
import type { PresetAllergenId } from "@/types/allergens";

import { ALLERGEN_DEFINITIONS } from "./allergenDefinitions";
import type { AllergenWords } from "./allergenDefinitions";
import { groupBy } from "./groupBy";
import { memoizeOnce } from "./memoize";
import { getNumberVariants } from "./text/numberVariants";
import { toSearchKey } from "./text/searchText";

/** The presets, and the foods and groups that only a custom term can name. */
export const KNOWN_ALLERGENS: Record<string, AllergenWords> = {
  ...ALLERGEN_DEFINITIONS,
  ...nuts,
  ...plants,
  ...seafood,
};

const getNamesByKey = memoizeOnce(() => {
  const allNames = Object.entries(KNOWN_ALLERGENS).flatMap(([id, { names, aliases = [] }]) =>
    [...names, ...aliases].map((name) => ({ id, name })),
  );
  return groupBy(allNames, ({ name }) => toSearchKey(name));
});

/** Returns the allergens that `name` names: "peanuts", "견과류". A derivative such as whey names none. */
export function findAllergenIds(name: string): string[] {
  return [toSearchKey(name), ...getNumberVariants(name)]
    .flatMap((key) => getNamesByKey().get(key) ?? [])
    .map(({ id }) => id);
}

export function isKnownAllergen(name: string): boolean {
  return findAllergenIds(name).length > 0;
}

export function isPresetId(id: string): id is PresetAllergenId {
  return id in ALLERGEN_DEFINITIONS;
}

export function getAllergenWords(id: string): AllergenWords {
  const words = KNOWN_ALLERGENS[id];
  if (!words) throw new Error(`No word list has the allergen ID "${id}"`);
  return words;
}

/** Returns `id` and the ID of every allergen that it includes, at any depth. */
export function expandAllergenId(id: string): string[] {
  return [id, ...(getAllergenWords(id).includes ?? []).flatMap(expandAllergenId)];
}
