import vocabulary from "@/data/vocabulary.json";

import { ALLERGEN_DEFINITIONS } from "./allergenDefinitions";
import { memoizeOnce } from "./memoize";

/** The amount of a text, in words, by language. `unknown` is Latin script that no list holds. */
export type LanguageCounts = Record<"korean" | "english" | "foreign" | "unknown", number>;

/** The groups are a Hangul word and a Latin word. Any other match is one letter of another script. */
const WORDS = /([가-힣]+)|([a-zß-öø-\u024f\u1e00-\u1eff]+)|\p{L}/gu;
/** Greek letters occur in chemical names, and U+119E is the NFKC form of the separator ㆍ. */
const NEUTRAL_LETTER = /[αβγδμ\u119e]/;
const ACCENTED_LETTER = /[^a-z]/;
const E_NUMBERS = /\be[ -]?\d{3,4}/g;
const PLURAL_ENDINGS = [
  [/s$/, ""],
  [/es$/, ""],
  [/ies$/, "y"],
] as const;

/** Korean, Chinese and Japanese omit spaces, so their amount is estimated from their letters. */
const LETTERS_PER_WORD = 2.5;
/** Shorter unlisted words are units and initials in any language. */
const MIN_UNKNOWN_WORD_LENGTH = 3;

const getCommonWords = memoizeOnce(() => createWordSet(Object.values(vocabulary.commonEnglish)));
const getForeignWords = memoizeOnce(() => createWordSet(Object.values(vocabulary.foreign)));
const getSpecialistWords = memoizeOnce(() => {
  const allergenWords = Object.values(ALLERGEN_DEFINITIONS)
    .flatMap(({ direct, probable }) => [
      direct.terms,
      direct.words,
      probable?.terms,
      probable?.words,
    ])
    .map((terms = []) => terms.filter((term) => !term.includes(" ")));
  return createWordSet([vocabulary.specialistEnglish, ...allergenWords]);
});

export function countLanguages(text: string): LanguageCounts {
  const lowerCase = text.normalize("NFKC").toLowerCase();
  const counts: LanguageCounts = { korean: 0, english: 0, foreign: 0, unknown: 0 };
  for (const [match, hangulWord, latinWord] of lowerCase.matchAll(WORDS)) {
    if (hangulWord) {
      counts.korean += Math.max(1, hangulWord.length / LETTERS_PER_WORD);
    } else if (latinWord) {
      const language = classifyLatinWord(latinWord);
      if (language) counts[language] += 1;
    } else if (!NEUTRAL_LETTER.test(match)) {
      counts.foreign += 1 / LETTERS_PER_WORD;
    }
  }
  // Every language prints E numbers, so they count only when they are the whole text.
  const hasWords = Object.values(counts).some((count) => count > 0);
  if (!hasWords) counts.english = lowerCase.match(E_NUMBERS)?.length ?? 0;
  return counts;
}

/** True for an everyday word of English food labels. `word` is in lower case. */
export function isCommonEnglishWord(word: string): boolean {
  return hasWord(getCommonWords(), word);
}

function classifyLatinWord(word: string): keyof LanguageCounts | undefined {
  if (getForeignWords().has(word)) return "foreign";
  if (isCommonEnglishWord(word) || hasWord(getSpecialistWords(), word)) return "english";
  if (ACCENTED_LETTER.test(word)) return "foreign";
  if (word.length < MIN_UNKNOWN_WORD_LENGTH) return undefined;
  return vocabulary.englishEndings.some((ending) => word.endsWith(ending)) ? "english" : "unknown";
}

function hasWord(words: ReadonlySet<string>, word: string): boolean {
  return (
    words.has(word) ||
    PLURAL_ENDINGS.some(([ending, singular]) => words.has(word.replace(ending, singular)))
  );
}

/** Each line of a list holds words separated by spaces. */
function createWordSet(lists: readonly (readonly string[])[]): Set<string> {
  return new Set(lists.flat().flatMap((line) => line.split(" ")));
}
