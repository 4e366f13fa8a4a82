const HANGUL = /[가-힣\u1100-\u1112]/;

/** True for precomposed and for decomposed syllables. */
export function hasHangul(text: string): boolean {
  return HANGUL.test(text);
}
