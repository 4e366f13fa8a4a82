import wordParts from "@/data/wordParts.json";

import { isFollowedBy, isPrecededBy } from "./context";

type CharacterClass = "latin" | "hangul" | "digit" | "other";

const ITEM_START = /(?:^|[^a-z가-힣 ]) *$/;
const ITEM_END = /^ *(?:$|[^a-z가-힣 ])/;
const CLOSED_BRACKETS = /\([^()\n]*\)/g;
const LIST_COMMA = /\D,|,\D/;
const WORDS = /[a-z가-힣]+/g;
const MIN_LIST_WORD_COUNT = 4;

/** A change of script is a boundary too: "NAC함유", "ham12%". */
export function isWordBoundary(folded: string, index: number): boolean {
  const before = getCharacterClass(folded.charAt(index - 1));
  return before === "other" || before !== getCharacterClass(folded.charAt(index));
}

/** Also true before a suffix that keeps the word's meaning: "clam|s", "마황|추출물". */
export function isWordEnd(folded: string, index: number): boolean {
  return (
    isWordBoundary(folded, index) ||
    (folded[index] === "s" && isWordBoundary(folded, index + 1)) ||
    wordParts.neutralSuffixes.some((suffix) => folded.startsWith(suffix, index))
  );
}

/** True when no other word shares the list item that spans `start` to `end`. */
export function isWholeItem(folded: string, start: number, end: number): boolean {
  return isPrecededBy(ITEM_START, folded, start) && isFollowedBy(ITEM_END, folded, end);
}

/**
 * True when the line break at `index` wraps a list instead of separating two of its items, which
 * is the case when one of the two adjacent lines separates its items with commas.
 */
export function isLineWrap(folded: string, index: number): boolean {
  const lines = [getLine(folded, index), getLine(folded, index + 1)];
  return lines.every((line) => line.trim() !== "") && lines.some(hasListComma);
}

/** True when `index` is on a line of several words and no comma, in a text with no list commas. */
export function isInSpaceSeparatedList(folded: string, index: number): boolean {
  const line = getLine(folded, index);
  if (line.includes(",") || hasListComma(folded)) return false;
  return (line.match(WORDS)?.length ?? 0) >= MIN_LIST_WORD_COUNT;
}

/** Commas inside brackets and numbers do not count. */
export function hasListComma(text: string): boolean {
  return LIST_COMMA.test(removeBrackets(text));
}

/** Replaces each innermost round bracket, with its content, by a space. */
export function removeBrackets(text: string): string {
  return text.replace(CLOSED_BRACKETS, " ");
}

/** Returns the line that holds `index`. A line break belongs to the line that it ends. */
function getLine(folded: string, index: number): string {
  const start = folded.slice(0, index).lastIndexOf("\n") + 1;
  const end = folded.indexOf("\n", index);
  return folded.slice(start, end === -1 ? undefined : end);
}

function getCharacterClass(character: string): CharacterClass {
  if (character >= "a" && character <= "z") return "latin";
  if (character >= "가" && character <= "힣") return "hangul";
  if (character >= "0" && character <= "9") return "digit";
  return "other";
}
