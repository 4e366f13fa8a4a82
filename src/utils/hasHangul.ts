export function hasHangul(text: string): boolean {
  return /[가-힣]/.test(text.normalize("NFC"));
}
