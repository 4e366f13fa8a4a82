import { findBrackets } from "../text/brackets";
import type { Span } from "../text/spans";

/** OCR drops full stops, so a blank line and a Korean verb ending also end a sentence or clause. */
const SENTENCE_END = /\.(?!\d)|[!?;。※]|\n *\n|니\s*다|세\s*요|[으이하]며|지만|만든/;

export function hasSentenceEnd(folded: string, { start, end }: Span): boolean {
  return SENTENCE_END.test(folded.slice(start, end));
}

/** Returns where the sentence or bracket that is open at `start` ends, or `end` if that is first. */
export function findSentenceEnd(folded: string, { start, end }: Span): number {
  const text = folded.slice(start, end);
  const match = SENTENCE_END.exec(text);
  const sentence = match ? text.slice(0, match.index + match[0].length) : text;

  const closingBracket = findBrackets(sentence).find(({ depth }) => depth < 0);
  return start + (closingBracket?.index ?? sentence.length);
}

export function hasBalancedBrackets(folded: string, { start, end }: Span): boolean {
  const depths = findBrackets(folded.slice(start, end)).map(({ depth }) => depth);
  return depths.every((depth) => depth >= 0) && (depths.at(-1) ?? 0) === 0;
}
