import { distance } from "fastest-levenshtein";

const MIN_SIMILARITY_PERCENT = 85;

const KOREAN_LEGAL_FORMS =
  /(?:^|\()[주유사재합]\)|(?:주식|유한책임|유한|합자|합명)회사|[농어]업회사법인|영[농어]조합(?:법인)?|[사재]단법인/g;
const ENGLISH_LEGAL_FORMS = /\b(?:co|corp|corporation|company|inc|ltd|limited|llc|gmbh)\b/g;
const FACTORY_SUFFIX = /제?\d+공장/g;
const PACK_SIZES =
  /\d+(?:[.,]\d+)? ?(?:[mk]?g|m?l|oz|lb|cc|개입|캡슐|[개입봉팩포정매])(?: ?[x×*] ?\d+ ?(?:개입|ea|[개입봉팩포])?)?(?![a-z가-힣])/g;
const BRACKETED_TEXT = /\([^()]*\)|\[[^[\]]*\]/g;
const WORDS = /[\p{L}\p{N}]+/gu;

/** Returns the words of a product or company name, without legal forms and pack sizes. */
export function getNameWords(name: string): string[] {
  const folded = name.normalize("NFKC").toLowerCase();
  const cleaned = [KOREAN_LEGAL_FORMS, ENGLISH_LEGAL_FORMS, FACTORY_SUFFIX, PACK_SIZES].reduce(
    (text, pattern) => text.replace(pattern, " "),
    folded,
  );
  return cleaned.match(WORDS) ?? folded.match(WORDS) ?? [];
}

export function toNameKey(name: string): string {
  return getNameWords(name).join("");
}

/** Returns the keys of a product name with and without its bracketed parts. */
export function getProductKeys(name: string): string[] {
  const bareName = name.normalize("NFKC").replace(BRACKETED_TEXT, " ");
  return [...new Set([name, bareName])].map(toNameKey).filter((key) => key !== "");
}

/** True when the normalised Levenshtein similarity of two keys is at least 0.85. */
export function isSimilar(first: string, second: string): boolean {
  const length = Math.max(first.length, second.length);
  const maxDistance = Math.floor((length * (100 - MIN_SIMILARITY_PERCENT)) / 100);
  if (maxDistance === 0) return first === second;
  // The distance is at least the difference in length, which rules out most pairs cheaply.
  if (Math.abs(first.length - second.length) > maxDistance) return false;
  return distance(first, second) <= maxDistance;
}
