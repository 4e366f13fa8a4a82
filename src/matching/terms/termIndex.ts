import { groupBy } from "../groupBy";
import { toSearchKey } from "../text/searchText";

/** The words for one subject, as the JSON files in src/data hold them. */
export interface TermList {
  /** Match anywhere, also inside a longer word. */
  terms?: readonly string[];
  /** Match at the start of a word. */
  prefixes?: readonly string[];
  /** Match as whole words. */
  words?: readonly string[];
  /** Match as a whole list item. */
  items?: readonly string[];
  /** Longer words that cancel a match of this list inside them. */
  exclusions?: readonly string[];
  /** Exclusions that can also be two ingredients with no comma between them: "soy milk". */
  ambiguousExclusions?: readonly string[];
}

export type TermRole = keyof TermList;

/** A term list with the value that its matches report. */
export interface TermGroup<Value> {
  value: Value;
  list: TermList;
}

export interface IndexedTerm<Value> {
  key: string;
  role: TermRole;
  group: TermGroup<Value>;
}

interface KeyMatch<Value> {
  term: IndexedTerm<Value>;
  start: number;
}

/** The terms that begin with one character. */
interface TermBucket<Value> {
  oneCharacterTerms: IndexedTerm<Value>[];
  termsBySecondCharacter: Map<number, IndexedTerm<Value>[]>;
}

/** Buckets by character code, so that a scan compares only terms whose first two characters fit. */
export type TermIndex<Value> = ReadonlyMap<number, TermBucket<Value>>;

const TERM_ROLES: readonly TermRole[] = [
  "terms",
  "prefixes",
  "words",
  "items",
  "exclusions",
  "ambiguousExclusions",
];

export function createTermIndex<Value>(groups: readonly TermGroup<Value>[]): TermIndex<Value> {
  const terms = groups.flatMap((group) =>
    TERM_ROLES.flatMap((role) =>
      (group.list[role] ?? []).map((term) => ({ key: toSearchKey(term), role, group })),
    ),
  );
  const nonBlankTerms = terms.filter(({ key }) => key !== "");
  const termsByFirstCharacter = groupBy(nonBlankTerms, ({ key }) => key.charCodeAt(0));
  return new Map(
    Array.from(termsByFirstCharacter, ([code, bucketTerms]) => [code, createBucket(bucketTerms)]),
  );
}

/** Returns every indexed term that occurs in `key`, with the index at which it starts. */
export function scanKey<Value>(index: TermIndex<Value>, key: string): KeyMatch<Value>[] {
  const matches: KeyMatch<Value>[] = [];
  const addMatches = (terms: IndexedTerm<Value>[], start: number): void => {
    for (const term of terms) {
      if (key.startsWith(term.key, start)) matches.push({ term, start });
    }
  };

  for (let start = 0; start < key.length; start++) {
    const bucket = index.get(key.charCodeAt(start));
    if (!bucket) continue;

    const longerTerms = bucket.termsBySecondCharacter.get(key.charCodeAt(start + 1));
    if (bucket.oneCharacterTerms.length > 0) addMatches(bucket.oneCharacterTerms, start);
    if (longerTerms) addMatches(longerTerms, start);
  }
  return matches;
}

function createBucket<Value>(terms: IndexedTerm<Value>[]): TermBucket<Value> {
  const longerTerms = terms.filter(({ key }) => key.length > 1);
  return {
    oneCharacterTerms: terms.filter(({ key }) => key.length === 1),
    termsBySecondCharacter: groupBy(longerTerms, ({ key }) => key.charCodeAt(1)),
  };
}
