import placeholders from "@/data/placeholders.json";

const NON_ALPHANUMERICS = /[^\p{L}\p{N}]/gu;
const { unknown, omitted, qualifiers, none } = placeholders;
const UNKNOWN = new RegExp(`^${toPattern(unknown)}$`);
const PLACEHOLDER = new RegExp(
  `^(?:${toPattern(qualifiers)}에?)*${toPattern([...unknown, ...omitted, ...none])}+$`,
);
const NONE = new RegExp(`^${toPattern(none)}$`);

/** True when all of `text` says that a value is unknown: "알 수 없음". */
export function isUnknownValue(text: string): boolean {
  return UNKNOWN.test(toKey(text));
}

/** True when `text` is a substitute for ingredients: "정보없음", "제품 뒷면 참조", "없음". */
export function isIngredientPlaceholder(text: string): boolean {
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
