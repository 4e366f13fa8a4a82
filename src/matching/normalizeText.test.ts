import { normalizeText } from "./normalizeText";

it.each([
  ["case", "Nut", "nut"],
  ["width", "ｎｕｔ", "nut"],
  ["whitespace", " 볶음\u3000땅\n콩\u200b", "볶음땅콩"],
  ["decomposed Hangul", "땅콩".normalize("NFD"), "땅콩"],
])("folds %s", (_, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
