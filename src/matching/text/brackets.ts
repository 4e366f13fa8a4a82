import type { Span } from "./spans";

const BRACKETS = /[()[\]{}]/g;
const OPENING_BRACKETS = "([{";
/** A bracket that is never closed ends with its sentence, or with a line that has no final comma. */
const UNCLOSED_BRACKET_END = /\.(?!\d)|[^,\s] *\n|$/;

/** Returns each bracket of `text` with the nesting depth after it. */
export function findBrackets(text: string): { index: number; depth: number }[] {
  let depth = 0;
  return Array.from(text.matchAll(BRACKETS), ({ 0: bracket, index }) => {
    depth += OPENING_BRACKETS.includes(bracket) ? 1 : -1;
    return { index, depth };
  });
}

/** Returns the span from each opening bracket of `text` to its closing one. */
export function findBracketSpans(text: string): Span[] {
  const brackets = findBrackets(text);
  return brackets
    .filter(({ index }) => OPENING_BRACKETS.includes(text.charAt(index)))
    .map(({ index: start, depth }) => {
      const closing = brackets.find((bracket) => bracket.index > start && bracket.depth < depth);
      return {
        start,
        end: closing?.index ?? start + text.slice(start).search(UNCLOSED_BRACKET_END),
      };
    });
}
