import { toSearchKey } from "./searchText";

/** Each rule rewrites an English ending to the other grammatical number. */
const NUMBER_RULES: readonly [ending: RegExp, replacement: string][] = [
  [/([a-z]{2}[^aeiou])y$/, "$1ies"],
  [/([a-z]{3})ies$/, "$1y"],
  [/([a-z]{2}(?:o|ch|sh))es$/, "$1"],
  [/([a-z]{2}[^su])s$/, "$1"],
];

/** Returns the search keys of the English singular or plural of `name`. */
export function getNumberVariants(name: string): string[] {
  const key = toSearchKey(name);
  const rules = NUMBER_RULES.filter(([ending]) => ending.test(key));
  return rules.map(([ending, replacement]) => key.replace(ending, replacement));
}
