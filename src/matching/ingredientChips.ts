import { findIngredientSpans } from "./findIngredientSpans";
import { findFreeFromClaims } from "./statements/findFreeFromClaims";
import { findStatements } from "./statements/findStatements";
import { parseLabel } from "./statements/parseLabel";
import type { Label } from "./statements/parseLabel";
import { hasListComma } from "./text/boundaries";
import { getPrintedText, toOriginalSpan } from "./text/searchText";
import { overlapsSpan } from "./text/spans";
import type { Span } from "./text/spans";

/** One ingredient. `start` and `end` are UTF-16 offsets into the text; `end` is exclusive. */
export interface IngredientChip {
  /** The characters of the range, on one line. */
  text: string;
  start: number;
  end: number;
}

const LEADING_COMMA = /^ *[,，、;:·ㆍ] */;
const TRAILING_COMMA = /[,，、;·ㆍ]\s*$/;
const LEADING_OPENING_BRACKET = /^\s*[([{（]/;
const TRAILING_OPENING_BRACKET = / *[([{（]\s*$/;
const LEADING_CLOSING_BRACKET = /^\s*[)\]}）]/;
const LEADING_LETTER = /^ *\p{L}/u;
const LINE_START = /(?:^|\n)[ *•-]*$/;
const LEADING_LINE_END = /^\.? *(?:\r?\n|$)|^\. +/;
/** The closing brackets and percentages that complete an ingredient: "…대두)] 12%". */
const INGREDIENT_TAIL = /^(?: *(?:[)\]}）*]|\(?\d[\d.,]* ?%))*/;

export function splitIngredients(text: string): IngredientChip[] {
  const label = parseLabel(text);
  return findIngredientSpans(label).map((span) => createChip(label, span));
}

/** A blank `replacement` removes the chip. */
export function replaceChip(text: string, chip: IngredientChip, replacement: string): string {
  const ingredient = replacement.trim();
  if (ingredient === "") return removeChip(text, chip);

  const head = text.slice(0, chip.start) + ingredient;
  const tail = text.slice(chip.end);
  // In "쌀, 소금, 땅콩 혼입 가능", an allergen in place of 소금 would join the precaution.
  const keepsChips = countChips(head + tail) >= countChips(text);
  return keepsChips ? head + tail : joinAsSentences(head, tail);
}

export function removeChip(text: string, chip: IngredientChip): string {
  const before = text.slice(0, chip.start);
  const after = text.slice(chip.end);
  const edited = joinNeighbours(before, after);
  // In "우유, 소금, 땅콩 혼입 가능", only 소금 keeps 우유 out of the precaution.
  const keepsOtherChips = countChips(edited) >= countChips(text) - 1;
  return keepsOtherChips ? edited : joinAsSentences(before, after);
}

/** Adds `ingredient` to the end of the ingredient list, ahead of any statement or claim. */
export function addChip(text: string, ingredient: string): string {
  const addition = ingredient.trim();
  if (addition === "") return text;
  if (text.trim() === "") return addition;

  const chips = findListedChips(text);
  const lastChip = chips.at(-1);
  if (lastChip) {
    const listEnd =
      lastChip.end + (INGREDIENT_TAIL.exec(text.slice(lastChip.end))?.[0].length ?? 0);
    const head = text.slice(0, listEnd) + getSeparator(text.slice(chips[0]?.start, listEnd));
    const edited = head + addition + text.slice(listEnd);
    if (findListedChips(edited).some(({ start }) => start === head.length)) return edited;
  }
  // There is no list, or a statement follows it so closely that it would absorb the addition.
  return joinAsSentences(addition, text);
}

/** Joins the text around a removed chip, without one of the chip's two separators. */
function joinNeighbours(before: string, after: string): string {
  if (LEADING_OPENING_BRACKET.test(after)) return before + after.trimStart();
  if (LEADING_COMMA.test(after)) return before + after.replace(LEADING_COMMA, "");
  if (TRAILING_COMMA.test(before)) return before.replace(TRAILING_COMMA, "") + after;
  if (TRAILING_OPENING_BRACKET.test(before) && LEADING_CLOSING_BRACKET.test(after)) {
    const rest = after.replace(LEADING_CLOSING_BRACKET, "");
    const separator = LEADING_LETTER.test(rest) ? "," : "";
    return before.replace(TRAILING_OPENING_BRACKET, "") + separator + rest;
  }
  return before + (LINE_START.test(before) ? after.replace(LEADING_LINE_END, "") : after);
}

function joinAsSentences(before: string, after: string): string {
  return `${before.replace(TRAILING_COMMA, "").trimEnd()}.\n${after.replace(LEADING_COMMA, "")}`;
}

function countChips(text: string): number {
  return splitIngredients(text).length;
}

/** Returns the chips that are outside every statement and free-from claim. */
function findListedChips(text: string): IngredientChip[] {
  const label = parseLabel(text);
  const spans = findIngredientSpans(label);
  const reserved = [...findStatements(label), ...findFreeFromClaims(label, [])];
  return spans
    .filter((span) => !reserved.some((other) => overlapsSpan(other, span)))
    .map((span) => createChip(label, span));
}

/** A comma would turn the line breaks of a one-per-line list into wraps. */
function getSeparator(list: string): string {
  return list.includes("\n") && !hasListComma(list) ? "\n" : ", ";
}

function createChip(label: Label, span: Span): IngredientChip {
  return { text: getPrintedText(label, span), ...toOriginalSpan(label, span) };
}
