import importNameParts from "@/data/importNameParts.json";
import { hasHangul } from "@/utils/hasHangul";

import { isCommonEnglishWord } from "./language";
import type { TermList } from "./terms/termIndex";
import { toSearchKey } from "./text/searchText";

/** A comma with no space after it belongs to a chemical name: "2,4-DNP". */
const NAME_SEPARATOR = /,\s+|,$|[\n/]/;
/** Only a bracket that ends a name. Any other belongs to a chemical name: "D(-)-norgestrel". */
const TRAILING_BRACKETS = /\(([^()]*)\)(?=\s*(?:$|[,\n/]))/g;
const STATUTE_CITATION = /\([^()]*「[^()]*\)/g;
/** "And so on", "and its analogues", "genus". */
const KOREAN_QUALIFIER = /\s+등$|\s*및 그 유사물질$|속$/;
/** The author after a Latin binomial: "Tussilago farfara Linné". */
const BINOMIAL_WITH_AUTHOR = /^([A-Z][a-z]+ [a-z]+) [A-Z]\S*$/;
const STEREO_PREFIX = /^(?:[DL]|DL)(?:\([+-]\))?-/i;
const LAST_WORD = /\s+(\S+)$/;

const MAX_SHORT_HANGUL_LENGTH = 2;
const MAX_SHORT_LATIN_LENGTH = 6;
/** One character, or a letter with a number: 은, T3, S-23. Prose and lot codes hold such words. */
const MINIMAL_NAME = /^.$|^[a-z]\d{1,2}$/;

/** Splits the provider's Korean name into a display name and the condition after `*`. */
export function parseKoreanName(koreanName: string): { name: string; condition?: string } {
  const [name = "", ...conditionParts] = koreanName.split("*");
  return {
    name: name.replace(STATUTE_CITATION, "").trim(),
    condition: conditionParts.join(" ").trim() || undefined,
  };
}

/** Returns each name in one of the provider's fields. A bracket holds a name or a qualifier. */
export function splitImportNames(field: string): string[] {
  const bracketContents = Array.from(field.matchAll(TRAILING_BRACKETS), (match) => match[1] ?? "");
  return [field.replace(TRAILING_BRACKETS, ""), ...bracketContents]
    .flatMap((part) => part.split(NAME_SEPARATOR))
    .map((name) => name.trim().replace(KOREAN_QUALIFIER, ""))
    .filter((name) => name !== "" && !isQualifier(name));
}

/** Returns `name` as labels print it: "Ephedra herb" as "Ephedra", "L-citrulline" as "citrulline". */
export function shortenImportName(name: string): string {
  const shortName = name
    .replace(BINOMIAL_WITH_AUTHOR, "$1")
    .replace(STEREO_PREFIX, "")
    .replace(LAST_WORD, (ending, word: string) => (isQualifier(word) ? "" : ending));
  // The list blocks pomegranate bark, not pomegranate.
  return isCommonEnglishWord(shortName.toLowerCase()) ? name : shortName;
}

/** The shorter a name is, the more of its surroundings must confirm it. */
export function getImportNameRole(name: string): keyof TermList {
  const key = toSearchKey(name);
  if (MINIMAL_NAME.test(key)) return "items";
  if (hasHangul(key)) return key.length <= MAX_SHORT_HANGUL_LENGTH ? "words" : "terms";
  return key.length <= MAX_SHORT_LATIN_LENGTH ? "words" : "prefixes";
}

function isQualifier(word: string): boolean {
  return importNameParts.qualifiers.includes(word.toLowerCase());
}
