import type { Span } from "../text/spans";

/** OCR drops full stops, so a blank line and a Korean verb ending also end a sentence or clause. */
const SENTENCE_END = /\.(?!\d)|[!?;。※]|\n *\n|니\s*다|세\s*요|[으이하]며|지만/;
const BRACKETS = /[()[\]{}]/g;
const OPENING_BRACKETS = "([{";

export function hasSentenceEnd(folded: string, { start, end }: Span): boolean {
  return SENTENCE_END.test(folded.slice(start, end));
}

/** Returns where the sentence or bracket that is open at `start` ends, or `end` if that is first. */
export function findSentenceEnd(folded: string, { start, end }: Span): number {
  const text = folded.slice(start, end);
  const match = SENTENCE_END.exec(text);
  const sentence = match ? text.slice(0, match.index + match[0].length) : text;

  let depth = 0;
  for (const { 0: bracket, index } of sentence.matchAll(BRACKETS)) {
    depth += OPENING_BRACKETS.includes(bracket) ? 1 : -1;
    if (depth < 0) return start + index;
  }
  return start + sentence.length;
}
