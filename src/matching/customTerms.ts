import suggestions from "@/data/allergens/suggestions.json";
import { PRESET_ALLERGEN_IDS } from "@/types/allergens";
import type { CustomTerm, PresetAllergenId } from "@/types/allergens";

import { ALLERGEN_DEFINITIONS } from "./allergenDefinitions";
import { memoizeOnce } from "./memoize";
import type { TermList } from "./terms/termIndex";
import { toSearchKey } from "./text/searchText";

const NAME_SEPARATORS = /[,;/·()[\]{}]/;

/** Each rule rewrites an English ending to the other grammatical number. */
const NUMBER_RULES: readonly [ending: RegExp, replacement: string][] = [
  [/([a-z]{2}[^aeiou])y$/, "$1ies"],
  [/([a-z]{3})ies$/, "$1y"],
  [/([a-z]{2}(?:o|ch|sh))es$/, "$1"],
  [/([a-z]{2}[^su])s$/, "$1"],
];

const getPresetIdsByName = memoizeOnce(
  () =>
    new Map(
      PRESET_ALLERGEN_IDS.flatMap((id) =>
        ALLERGEN_DEFINITIONS[id].names.map((name) => [toSearchKey(name), id] as const),
      ),
    ),
);

/** Returns the search keys in `text`. No match spans punctuation, so "키위(kiwi)" is two names. */
export function splitNames(text: string): string[] {
  return toSearchKey(text)
    .split(NAME_SEPARATORS)
    .filter((name) => name !== "");
}

export function getCustomNames({ label, synonyms }: CustomTerm): string[] {
  return [label, ...synonyms].flatMap(splitNames);
}

export function createCustomTermList(term: CustomTerm): TermList {
  // The preset's own list finds a preset's name, with its exclusions: 밀, but not 메밀.
  const names = getCustomNames(term).filter((name) => !findPresetId(name));
  return {
    terms: names,
    // A derived form matches as a whole word, so that "peas" finds "pea" but not "peanut".
    words: names.flatMap(getNumberVariants),
    exclusions: findSuggestion(term.label)?.exclusions.filter((word) => !names.includes(word)),
  };
}

/** Returns the preset that `name` names: "peanuts", "우유". A derivative such as whey names none. */
export function findPresetId(name: string): PresetAllergenId | undefined {
  const ids = getSpellings(name).map((spelling) => getPresetIdsByName().get(spelling));
  return ids.find((id) => id !== undefined);
}

export function findSuggestion(label: string): (typeof suggestions)[number] | undefined {
  const spellings = getSpellings(label);
  return suggestions.find(({ names }) =>
    names.some((name) => spellings.includes(toSearchKey(name))),
  );
}

function getSpellings(name: string): string[] {
  const key = toSearchKey(name);
  return [key, ...getNumberVariants(key)];
}

function getNumberVariants(key: string): string[] {
  const rules = NUMBER_RULES.filter(([ending]) => ending.test(key));
  return rules.map(([ending, replacement]) => key.replace(ending, replacement));
}
