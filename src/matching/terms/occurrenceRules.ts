import wordParts from "@/data/wordParts.json";

import { isLineWrap, isWholeItem, isWordBoundary, isWordEnd } from "../text/boundaries";
import { GAPS } from "../text/searchText";
import type { Span } from "../text/spans";
import type { TermRole } from "./termIndex";

const LATIN_LETTER = /[a-z]/;
/** A tab, or a dash after a space, separates list items: "cocoa - butter". */
const SEPARATOR_GAP = /\t|\s-/;

/** Decides whether the characters at `span`, which equal a term's key, are that term. */
export function isValidOccurrence(folded: string, span: Span, role: TermRole): boolean {
  switch (role) {
    case "terms":
      return !joinsUnrelatedWords(folded, span);
    case "prefixes":
      return isWordBoundary(folded, span.start) && !joinsUnrelatedWords(folded, span);
    case "words":
      return isWholeWord(folded, span);
    case "items":
      return isWholeWord(folded, span) && isWholeItem(folded, span.start, span.end);
    case "exclusions":
    case "ambiguousExclusions":
      return findGaps(folded, span).every((gap) => canExclusionCross(folded, span, gap));
  }
}

/** Detects a term that exists only because gaps are ignored: "nutm[eg g]round", "전[분 유]화제". */
function joinsUnrelatedWords(folded: string, span: Span): boolean {
  return findGaps(folded, span).some((gap) => {
    const startsInsideWord = !isWordBoundary(folded, span.start);
    const endsInsideWord = !isWordEnd(folded, span.end);
    if (LATIN_LETTER.test(folded.charAt(span.start))) {
      return startsInsideWord || (endsInsideWord && findLineBreak(folded, gap) === undefined);
    }
    // Korean labels put spaces and line breaks anywhere, so only a known word rules a match out.
    return (
      (startsInsideWord && wordParts.endings.some((part) => folded.endsWith(part, gap.start))) ||
      (endsInsideWord && wordParts.beginnings.some((part) => folded.startsWith(part, gap.end)))
    );
  });
}

/** An exclusion hides a match, so it must not join two ingredients: "포도[당 밀]", "[밀 크]림". */
function canExclusionCross(folded: string, span: Span, gap: Span): boolean {
  if (SEPARATOR_GAP.test(folded.slice(gap.start, gap.end))) return false;
  const lineBreakIndex = findLineBreak(folded, gap);
  if (lineBreakIndex === undefined) return isWholeWord(folded, span);
  return isWordBoundary(folded, span.start) && isLineWrap(folded, lineBreakIndex);
}

function isWholeWord(folded: string, { start, end }: Span): boolean {
  return isWordBoundary(folded, start) && isWordEnd(folded, end);
}

function findGaps(folded: string, { start, end }: Span): Span[] {
  const text = folded.slice(start, end);
  // Most occurrences have no gap, and `search` is much cheaper than `matchAll`.
  if (text.search(GAPS) === -1) return [];
  return Array.from(text.matchAll(GAPS), ({ 0: gap, index }) => ({
    start: start + index,
    end: start + index + gap.length,
  }));
}

function findLineBreak(folded: string, gap: Span): number | undefined {
  const offset = folded.slice(gap.start, gap.end).indexOf("\n");
  return offset === -1 ? undefined : gap.start + offset;
}
