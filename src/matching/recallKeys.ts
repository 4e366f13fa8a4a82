import { distance } from "fastest-levenshtein";

/** A similarity of 0.85, as the share of the longer key that may differ. */
const MAX_EDIT_PERCENT = 15;

const KOREAN_LEGAL_FORMS =
  /(?:^|\()[주유사재합]\)|(?:주식|유한책임|유한|합자|합명)회사|[농어]업회사법인|영[농어]조합(?:법인)?|[사재]단법인/g;
const ENGLISH_LEGAL_FORMS = /\b(?:co|corp|corporation|company|inc|ltd|limited|llc|gmbh)\b/g;
const FACTORY_SUFFIX = /제?\d+공장/g;
const PACK_SIZES =
  /\d+(?:[.,]\d+)? ?(?:[mk]?g|m?l|oz|lb|cc|(?:킬로|밀리)?(?:그램|리터)|개입|캡슐|[개입봉팩포정매])(?: ?[x×*] ?\d+ ?(?:개입|ea|[개입봉팩포])?)?(?![a-z가-힣])/g;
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
  return [...new Set([name, bareName].map(toNameKey))].filter((key) => key !== "");
}

/** Returns a test for a normalised Levenshtein similarity of at least 0.85 to the key `query`. */
export function createSimilarityTest(query: string): (key: string) => boolean {
  // An edit changes at most one piece of `query`. With one piece more than the possible edits, a
  // similar key contains a piece unchanged, which rules out most keys without their distance.
  const maxEditCount = Math.floor((query.length * MAX_EDIT_PERCENT) / (100 - MAX_EDIT_PERCENT));
  const pieces = splitEvenly(query, maxEditCount + 1);
  // A key holds only letters and digits, so a piece needs no escaping.
  const anyPiece = new RegExp(pieces.join("|"));

  return (key) =>
    anyPiece.test(key) &&
    distance(key, query) * 100 <= Math.max(key.length, query.length) * MAX_EDIT_PERCENT;
}

function splitEvenly(text: string, pieceCount: number): string[] {
  const pieceLength = text.length / pieceCount;
  return Array.from({ length: pieceCount }, (_, index) =>
    text.slice(Math.round(index * pieceLength), Math.round((index + 1) * pieceLength)),
  );
}
