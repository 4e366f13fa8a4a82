import placeholders from "@/data/placeholders.json";

const NON_ALPHANUMERICS = /[^\p{L}\p{N}]/gu;
const PLACEHOLDER = new RegExp(
  `^(?:${toPattern(placeholders.qualifiers)}에?)*${toPattern(placeholders.missing)}+$`,
);
const NONE = new RegExp(`^${toPattern(placeholders.none)}$`);

/** True when all of `text` says that a value is unknown or printed elsewhere: "제품 뒷면 참조". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(toKey(text));
}

/** True when all of `text` says "none". In an allergen field that is a statement. */
export function isNone(text: string): boolean {
  return NONE.test(toKey(text));
}

/** A key holds only letters and digits, so it needs no escaping. */
function toPattern(phrases: readonly string[]): string {
  return `(?:${phrases.map(toKey).join("|")})`;
}

function toKey(text: string): string {
  return text.toLowerCase().replace(NON_ALPHANUMERICS, "");
}
