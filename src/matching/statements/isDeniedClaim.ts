import { containsSpan } from "../text/spans";
import type { Span } from "../text/spans";

/** A line break, a semicolon and the point of a number or an abbreviation end no sentence here. */
const SENTENCE_ENDS =
  /(?<!\b(?:[a-z]|co|corp|inc|ltd|etc|no))\.(?!\d)|[!?。※]|\n *\n|니다|[세어]요/g;

const DENIALS = new RegExp(
  [
    /(?:\bnot|cannot|n't)\b|\b(?:cant|never|neither|none|unable|impossible)\b/,
    /\bno\s+(?:longer|guarantee|assurance|promise|claim|warranty|way|product|item)/,
    /\b(?:almost|nearly|mostly|virtually|formerly|previously|used\s+to|(?:may|might)\s+be)\b/,
    /\b(?:but|however|although|except|unless|if|whether|try|strive|aim)\b|\?/,
    /보\s*장|보\s*증|장\s*담|단\s*정|확\s*신|아[니님닙닌]|않|못|수[는가]?\s*없|어렵|어려[워운]|지만|으나|거의/,
  ]
    .map(({ source }) => source)
    .join("|"),
  "g",
);

/**
 * True when any other part of the sentence around `claim` denies or limits it. The "not" inside
 * one of `allClaims` ("does not contain milk") denies nothing.
 */
export function isDeniedClaim(folded: string, claim: Span, allClaims: readonly Span[]): boolean {
  const sentence = findSentence(folded, claim);
  const denials = folded.slice(sentence.start, sentence.end).matchAll(DENIALS);
  return Array.from(denials).some(({ 0: denial, index }) => {
    const start = sentence.start + index;
    return !allClaims.some((other) => containsSpan(other, { start, end: start + denial.length }));
  });
}

function findSentence(folded: string, span: Span): Span {
  const ends = Array.from(folded.matchAll(SENTENCE_ENDS), (match) => match.index + match[0].length);
  return {
    start: ends.findLast((end) => end <= span.start) ?? 0,
    end: ends.find((end) => end >= span.end) ?? folded.length,
  };
}
