import * as fc from "fast-check";
import { distance } from "fastest-levenshtein";

import { PRESET_ALLERGEN_IDS } from "@/types/allergens";

import { hasAllergenStatement, isLanguageSupported } from "./coverage";
import { addChip, removeChip, splitIngredients } from "./ingredientChips";
import { matchAllergens } from "./matchAllergens";
import { matchHazards } from "./matchHazards";
import { matchImportBlocks } from "./matchImportBlocks";
import { matchRecalls } from "./matchRecalls";
import { createSimilarityTest } from "./recallKeys";

const PROFILE = { presetIds: PRESET_ALLERGEN_IDS, customTerms: [] };
const IMPORT_BLOCKS = [{ koreanName: "멜라토닌", englishName: "Melatonin", aliasText: "NAC" }];

const word = fc.constantFrom(
  ...["milk", "soy", "cocoa", "butter", "peanut", "salt", "E250", "nac", "gruyère"],
  ...["우유", "메밀", "밀", "땅콩", "게", "소금", "아스파탐", "멜라토닌"],
  ...["contains", "may contain", "free", "free from", "no", "or", "and", "Ingredients:"],
  ...["함유", "혼입 가능", "무첨가", "이 제품은"],
);
const separator = fc.constantFrom(", ", ", ", " ", "\n", ". ", "(", ")", "-", "ㆍ", "");
const label = fc.array(fc.tuple(word, separator)).map((parts) => parts.flat().join(""));
const anyText = fc
  .array(fc.oneof(label, fc.string(), fc.string({ unit: "binary" }), fc.constant("\ud83e")))
  .map((parts) => parts.join(""));

function assertProperty(arbitrary, assertValue) {
  fc.assert(fc.property(arbitrary, assertValue), { seed: 1, numRuns: 300 });
}

function matchText(text) {
  const texts = [{ id: "label", kind: "ingredients", text }];
  return [
    ...matchAllergens(PROFILE, texts),
    ...matchHazards(texts),
    ...matchImportBlocks(IMPORT_BLOCKS, texts),
  ];
}

function getSignals(text) {
  return matchText(text).map(({ sourceRef, matchBasis }) => `${sourceRef} ${matchBasis}`);
}

function toFullWidth(text) {
  return text
    .replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0))
    .replaceAll(" ", "\u3000");
}

it.each([
  ["case", (text) => text.toUpperCase()],
  ["width", toFullWidth],
  ["canonical decomposition", (text) => text.normalize("NFD")],
  ["compatibility decomposition", (text) => text.normalize("NFKD")],
  ["zero-width characters", (text) => [...text].join("\u200b")],
])("gives the same signals whatever the %s", (_, transformText) => {
  assertProperty(label, (text) => {
    expect(getSignals(transformText(text))).toEqual(getSignals(text));
  });
});

it.each([
  ["highlight", (text) => matchText(text).flatMap(({ ranges }) => ranges)],
  ["chip", splitIngredients],
])("keeps every %s range inside the text", (_, getRanges) => {
  assertProperty(anyText, (text) => {
    const isOutside = ({ start, end }) => start < 0 || end <= start || end > text.length;
    expect(getRanges(text).filter(isOutside)).toEqual([]);
  });
});

it("accepts any string as a text, a term, a list entry and a query", () => {
  assertProperty(anyText, (text) => {
    const texts = [{ id: "label", kind: "ingredients", text }];
    const customTerms = [{ id: "custom", label: text, synonyms: [] }];
    const notice = { id: "1", productName: text, manufacturer: text, barcodes: [], reason: text };
    expect(() => {
      matchAllergens({ presetIds: [], customTerms }, texts);
      matchImportBlocks([{ koreanName: text, aliasText: text }], texts);
      matchRecalls([notice], [{ productName: text }]);
      hasAllergenStatement(texts);
      isLanguageSupported(text);
    }).not.toThrow();
  });
});

it("reads an added chip as an ingredient", () => {
  assertProperty(label, (text) => {
    expect(getSignals(addChip(text, "tomato"))).toContain("tomato ingredient");
  });
});

it("keeps the other chips when one is removed", () => {
  assertProperty(label, (text) => {
    const chips = splitIngredients(text);
    for (const chip of chips) {
      const remainingChips = splitIngredients(removeChip(text, chip));
      expect(remainingChips.length).toBeGreaterThanOrEqual(chips.length - 1);
    }
  });
});

it("skips the Levenshtein distance only for dissimilar keys", () => {
  const isKept = fc.integer({ min: 0, max: 12 }).map((value) => value > 0);
  const characters = fc.array(fc.tuple(fc.constantFrom(..."abcdef"), isKept, isKept), {
    minLength: 6,
    maxLength: 30,
  });
  assertProperty(characters, (rows) => {
    const query = rows.map(([character, isInQuery]) => (isInQuery ? character : "")).join("");
    const key = rows.map(([character, , isInKey]) => (isInKey ? character : "")).join("");
    const expected = 100 * distance(query, key) <= 15 * Math.max(query.length, key.length);
    expect(createSimilarityTest(query)(key)).toBe(expected);
  });
});
