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

/** Terms by the first `BUCKET_KEY_LENGTH` characters of their key. */
export type TermIndex<Value> = ReadonlyMap<string, IndexedTerm<Value>[]>;

export const BUCKET_KEY_LENGTH = 2;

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
  return groupBy(
    terms.filter(({ key }) => key !== ""),
    ({ key }) => key.slice(0, BUCKET_KEY_LENGTH),
  );
}
