import { ATTRIBUTION, FORBIDDEN_PHRASES, REPORTED_ADVICE } from "./forbiddenPhrases";
import type { PhrasePatterns } from "./forbiddenPhrases";
import type { SignalFacts } from "./signalFacts";

export type WordingViolation = (typeof FORBIDDEN_PHRASES)[number]["violation"];

const ALL_PATTERNS = [...FORBIDDEN_PHRASES.map(({ patterns }) => patterns), REPORTED_ADVICE];
const QUOTE_PLACEHOLDER = "□";

/** Checks in both languages whatever the UI language is, since a small model mixes them. */
export function findWordingViolation(
  paragraph: string,
  facts: readonly SignalFacts[],
): WordingViolation | undefined {
  const ownWords = getQuotableTexts(facts).reduce(maskQuote, normalizeWording(paragraph));
  const doesSourceAdvise = facts.some(({ detail = "" }) =>
    hasPhrase(normalizeWording(detail), REPORTED_ADVICE),
  );
  for (const sentence of ownWords.split(/[.!?]["')]? /)) {
    const forbidden = FORBIDDEN_PHRASES.find(({ patterns }) => hasPhrase(sentence, patterns));
    if (forbidden) return forbidden.violation;
    const mayReportAdvice = doesSourceAdvise && hasPhrase(sentence, ATTRIBUTION);
    if (!mayReportAdvice && hasPhrase(sentence, REPORTED_ADVICE)) return "advice";
  }
  return undefined;
}

/** Folds case, full-width forms, invisible characters, emphasis marks and spelled-out words. */
export function normalizeWording(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff*_`]/g, "")
    .replace(/[‘’]/g, "'")
    .replace(/[“”「」]/g, '"')
    .replace(/\u2010/g, "-")
    .replace(/\s+/g, " ")
    .replace(/\b([a-z][ .-]){3,}[a-z]\b/g, (letters) => letters.replace(/[ .-]/g, ""))
    .trim();
}

/** Returns the signals' own texts, normalised, longest first because one may contain another. */
export function getQuotableTexts(facts: readonly SignalFacts[]): string[] {
  return (
    facts
      .flatMap(({ name, manufacturer = "", detail = "", matchedTerms = [] }) => [
        name,
        manufacturer,
        detail,
        ...matchedTerms,
      ])
      // The full stop stays in the paragraph, where it separates a quote from the next sentence.
      .map((text) => normalizeWording(text).replace(/\.+$/, ""))
      .filter((text) => text !== "")
      .sort((first, second) => second.length - first.length)
  );
}

/** Hides `quote` if it is data that only looks forbidden, such as the ingredient 닭안심. */
function maskQuote(text: string, quote: string): string {
  const phrases = ALL_PATTERNS.flatMap((patterns) => findPhrases(quote, patterns));
  if (phrases.length === 0) return text;

  const quotePattern = [...removeSpaces(quote)].map(escapeRegExp).join(" ?");
  // A name that is nothing but a forbidden phrase counts as a name only between quotation marks.
  const isAmbiguous = phrases.some((phrase) => removeSpaces(phrase) === removeSpaces(quote));
  const pattern = isAmbiguous ? `["']${quotePattern}["']` : `(?<![a-z])${quotePattern}(?![a-z])`;
  return text.replace(new RegExp(pattern, "g"), QUOTE_PLACEHOLDER);
}

function hasPhrase(text: string, patterns: PhrasePatterns): boolean {
  return findPhrases(text, patterns).length > 0;
}

function findPhrases(text: string, { en, ko }: PhrasePatterns): string[] {
  const unspacedText = removeSpaces(text);
  return [
    ...en.map((pattern) => pattern.exec(text)?.[0]),
    ...ko.map((pattern) => pattern.exec(unspacedText)?.[0]),
  ].filter((phrase) => phrase !== undefined);
}

function removeSpaces(text: string): string {
  return text.replaceAll(" ", "");
}

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
}
