import { toFoldedSpan } from "../text/searchText";
import type { SearchText } from "../text/searchText";
import { containsSpan } from "../text/spans";
import type { Span } from "../text/spans";
import { isValidOccurrence } from "./occurrenceRules";
import { scanKey } from "./termIndex";
import type { IndexedTerm, TermIndex } from "./termIndex";

export interface TermOccurrence<Value> extends Span {
  value: Value;
  /** One of the list's `ambiguousExclusions` around the term; the caller decides if it applies. */
  ambiguousExclusion?: Span;
}

interface Candidate<Value> extends Span {
  term: IndexedTerm<Value>;
}

/** Returns, in text order, every occurrence of an indexed term that no exclusion cancels. */
export function findTerms<Value>(
  index: TermIndex<Value>,
  text: SearchText,
): TermOccurrence<Value>[] {
  const candidates = findCandidates(index, text);
  const exclusions = candidates.filter(isExclusion);

  return candidates.flatMap((candidate) => {
    if (isExclusion(candidate)) return [];
    const { start, end, term } = candidate;
    const enclosing = exclusions.filter(
      (exclusion) => exclusion.term.group === term.group && containsSpan(exclusion, candidate),
    );
    if (!enclosing.every(isAmbiguous)) return [];
    return [{ start, end, value: term.group.value, ambiguousExclusion: enclosing[0] }];
  });
}

function findCandidates<Value>(index: TermIndex<Value>, text: SearchText): Candidate<Value>[] {
  return scanKey(index, text.key)
    .map(({ term, start: keyStart }) => {
      const { start, end } = toFoldedSpan(text, keyStart, keyStart + term.key.length);
      return { start, end, term };
    })
    .filter((candidate) => isValidOccurrence(text.folded, candidate, candidate.term.role));
}

function isExclusion({ term }: Candidate<unknown>): boolean {
  return term.role === "exclusions" || term.role === "ambiguousExclusions";
}

/** Written as one word, "soymilk" is not ambiguous. */
function isAmbiguous({ term, start, end }: Candidate<unknown>): boolean {
  return term.role === "ambiguousExclusions" && end - start > term.key.length;
}
