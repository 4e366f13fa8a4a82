/** Returns the comparison key of `text`: NFKC, lower case, no whitespace. */
export function normalizeText(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s\u00ad\u200b-\u200f\u2060]/g, "");
}
