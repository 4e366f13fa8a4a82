/** Bounds each test, so that its cost does not grow with the text. */
const CONTEXT_LENGTH = 60;

/** Tests the text that ends at `index` against `pattern`, which must end with `$`. */
export function isPrecededBy(pattern: RegExp, text: string, index: number): boolean {
  // The ellipsis keeps `^` from matching anywhere but at the start of the text.
  const context =
    index > CONTEXT_LENGTH ? `…${text.slice(index - CONTEXT_LENGTH, index)}` : text.slice(0, index);
  return pattern.test(context);
}

/** Tests the text that starts at `index` against `pattern`, which must start with `^`. */
export function isFollowedBy(pattern: RegExp, text: string, index: number): boolean {
  return pattern.test(text.slice(index, index + CONTEXT_LENGTH));
}
