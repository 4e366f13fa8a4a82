import wordParts from "@/data/wordParts.json";

import { isLineWrap, isWholeItem, isWordBoundary, isWordEnd } from "../text/boundaries";
import { isFollowedBy, isPrecededBy } from "../text/context";
import { GAPS } from "../text/searchText";
import type { Span } from "../text/spans";
import type { TermRole } from "./termIndex";

const LATIN_LETTER = /[a-z]/;
/** A tab, or a dash after a space, separates list items: "cocoa - butter". */
const SEPARATOR_GAP = /\t|\s-/;
/** Two lines can form a short term by chance ("lo[w⏎heat]"), but not "metabi[sul⏎fite]". */
const MAX_CHANCE_MATCH_LENGTH = 6;
const DIGIT_WITH_UNIT = /^\d(?:\.\d+)? ?(?:%|(?:[mμk]?g|mcg|ug|ml|i\.?u|kcal)(?![a-z]))/;
const E_NUMBER = /^e[\s-]*\d+$/;
const VITAMIN = /(?:vitamin|vit\.?|비타민)[\s-]*$/;

/** Decides whether the characters at `span`, which equal a term's key, are that term. */
export function isValidOccurrence(folded: string, span: Span, role: TermRole): boolean {
  switch (role) {
    case "terms":
      return !joinsUnrelatedWords(folded, span);
    case "prefixes":
      return isWordBoundary(folded, span.start) && !joinsUnrelatedWords(folded, span);
    case "words":
      return isWholeWord(folded, span) && !isAmount(folded, span);
    case "items":
      return isWholeWord(folded, span) && isWholeItem(folded, span.start, span.end);
    case "exclusions":
    case "ambiguousExclusions":
      return isValidExclusion(folded, span);
  }
}

/** Detects a term that exists only because gaps are ignored: "nutm[eg g]round", "전[분 유]화제". */
function joinsUnrelatedWords(folded: string, span: Span): boolean {
  return findGaps(folded, span).some((gap) => {
    const startsInsideWord = !isWordBoundary(folded, span.start);
    const endsInsideWord = !isWordEnd(folded, span.end);
    if (isLatin(folded, span)) {
      if (findLineBreak(folded, gap) === undefined) return startsInsideWord || endsInsideWord;
      return startsInsideWord && span.end - span.start <= MAX_CHANCE_MATCH_LENGTH;
    }
    // Korean labels put spaces and line breaks anywhere, so only a known word rules a match out.
    return (
      (startsInsideWord && wordParts.endings.some((part) => folded.endsWith(part, gap.start))) ||
      (endsInsideWord && wordParts.beginnings.some((part) => folded.startsWith(part, gap.end)))
    );
  });
}

/**
 * An exclusion hides a match, so it must not take letters from a neighbouring word: "g[oatmilk]",
 * "포도[당 밀]", "[밀 크]림".
 */
function isValidExclusion(folded: string, span: Span): boolean {
  const gaps = findGaps(folded, span);
  if (!isWordBoundary(folded, span.start)) return gaps.length === 0 && !isLatin(folded, span);

  return gaps.every((gap) => {
    if (SEPARATOR_GAP.test(folded.slice(gap.start, gap.end))) return false;
    const lineBreakIndex = findLineBreak(folded, gap);
    if (lineBreakIndex === undefined) return isWordEnd(folded, span.end);
    return isLineWrap(folded, lineBreakIndex);
  });
}

/** Tells a quantity from a code that ends in the same digits: "vitamin E 110", "red 40%". */
function isAmount(folded: string, { start, end }: Span): boolean {
  return (
    isFollowedBy(DIGIT_WITH_UNIT, folded, end - 1) ||
    (E_NUMBER.test(folded.slice(start, end)) && isPrecededBy(VITAMIN, folded, start))
  );
}

function isWholeWord(folded: string, { start, end }: Span): boolean {
  return isWordBoundary(folded, start) && isWordEnd(folded, end);
}

function isLatin(folded: string, { start }: Span): boolean {
  return LATIN_LETTER.test(folded.charAt(start));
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
