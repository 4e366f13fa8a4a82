import { normalizeText } from "@/matching/normalizeText";
import { findMentionedPresetIds, findNamedPresetIds } from "@/matching/presetMentions";
import type { Language } from "@/types/common";
import { paragraphsSchema } from "@/types/explanation";
import type { Paragraphs } from "@/types/explanation";
import { SIGNAL_CATEGORIES } from "@/types/signals";
import type { SignalCategory } from "@/types/signals";
import { hasHangul } from "@/utils/hasHangul";

import { findWordingViolation, getQuotableTexts, normalizeWording } from "./checkWording";
import type { WordingViolation } from "./checkWording";
import { MAX_PARAGRAPH_LENGTH } from "./contextBudget";
import type { FactsByCategory, SignalFacts } from "./signalFacts";

type Violation =
  | WordingViolation
  | "malformed"
  | "missingCategory"
  | "unexpectedCategory"
  | "missingAllergen"
  | "unexpectedAllergen"
  | "wrongLanguage";

export type OutputCheck =
  { isValid: true; paragraphs: Paragraphs } | { isValid: false; violation: Violation };

/** The grammar closes a string at its maximum length, even in the middle of a sentence. */
const SENTENCE_END = /[.!요다]["'”’)]?$/;

const WORD_SEPARATORS = /[\s.,:;·…*/()"'“”‘’-]+/;

/** Decides whether `output`, generated from `facts`, may be shown. */
export function checkOutput(
  output: string,
  facts: FactsByCategory,
  language: Language,
): OutputCheck {
  const paragraphs = parseParagraphs(output);
  if (!paragraphs) return { isValid: false, violation: "malformed" };
  for (const category of SIGNAL_CATEGORIES) {
    const violation = findViolation(category, paragraphs[category], facts[category], language);
    if (violation) return { isValid: false, violation };
  }
  return { isValid: true, paragraphs };
}

function parseParagraphs(output: string): Paragraphs | undefined {
  // Some chat templates put a code fence or an empty reasoning block around the object.
  const json = output.slice(output.indexOf("{"), output.lastIndexOf("}") + 1);
  try {
    return paragraphsSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

function findViolation(
  category: SignalCategory,
  paragraph: string | undefined,
  facts: readonly SignalFacts[] | undefined,
  language: Language,
): Violation | undefined {
  if (!facts) return paragraph === undefined ? undefined : "unexpectedCategory";
  if (!paragraph) return "missingCategory";

  const wordingViolation = findWordingViolation(paragraph, facts);
  if (wordingViolation) return wordingViolation;
  if (paragraph.length > MAX_PARAGRAPH_LENGTH || !SENTENCE_END.test(paragraph)) return "malformed";
  if (detectLanguage(paragraph, facts) !== language) return "wrongLanguage";
  if (category === "allergy" && !facts.every((allergen) => isNamed(allergen, paragraph))) {
    return "missingAllergen";
  }
  return hasUnexpectedAllergen(paragraph, facts) ? "unexpectedAllergen" : undefined;
}

/** The model knows nothing about an allergen outside `facts`, so any sentence on one is invented. */
function hasUnexpectedAllergen(paragraph: string, facts: readonly SignalFacts[]): boolean {
  const expectedIds = getQuotableTexts(facts).flatMap(findMentionedPresetIds);
  return findNamedPresetIds(paragraph).some((id) => !expectedIds.includes(id));
}

/** Names and recall reasons keep their source's language, so they do not count. */
function detectLanguage(paragraph: string, facts: readonly SignalFacts[]): Language {
  const quotedWords = new Set(getQuotableTexts(facts).flatMap(splitWords));
  const allWords = splitWords(normalizeWording(paragraph));
  const ownWords = allWords.filter((word) => !quotedWords.has(word));
  const words = ownWords.length > 0 ? ownWords : allWords;
  return words.filter(hasHangul).length * 2 >= words.length ? "ko" : "en";
}

function splitWords(text: string): string[] {
  return text.match(/[a-z]+|[가-힣]+/g) ?? [];
}

/** Requires the start of a word, so that buckwheat does not count as wheat, nor 메밀 as 밀. */
function isNamed({ name, matchedTerms = [] }: SignalFacts, paragraph: string): boolean {
  const words = paragraph.split(WORD_SEPARATORS);
  const suffixes = words.map((_, index) => normalizeText(words.slice(index).join("")));
  return [name, ...matchedTerms]
    .map((term) => normalizeText(term.split(WORD_SEPARATORS).join("")))
    .some((term) => suffixes.some((suffix) => suffix.startsWith(term)));
}
