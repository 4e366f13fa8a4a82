import * as fc from "fast-check";

import {
  TIMESTAMP,
  buildLookup,
  buildProduct,
  buildStatuses,
  buildUserTexts,
} from "../../test/lookupFixtures";
import { isNoMatch } from "./describeSection";
import { getSections } from "./sections";

const MILK_PROFILE = { presetIds: ["milk"], customTerms: [] };

function getSection(category, overrides, profile = MILK_PROFILE) {
  return getSections(buildLookup(overrides), profile).find(
    (section) => section.category === category,
  );
}

describe("Recall", () => {
  it.each([
    ["checked", "a known product", { products: [buildProduct()] }],
    ["checked", "a Korean name", { kind: "name", query: "현미 과자" }],
    ["partlyChecked", "only a barcode", {}],
    ["partlyChecked", "a name without Hangul", { kind: "name", query: "rice crackers" }],
    ["partlyChecked", "a barcode and a name without Hangul", { userName: "rice crackers" }],
    ["notChecked", "ingredient text", { kind: "ingredient", query: "rice" }],
    [
      "pending",
      "a name that is still loading",
      { sourceStatuses: buildStatuses({ rawMaterial: "pending" }) },
    ],
    ["failed", "a list that timed out", { sourceStatuses: buildStatuses({ recall: "timeout" }) }],
  ])("is %s for %s", (expected, _description, overrides) => {
    expect(getSection("recall", overrides).state).toBe(expected);
  });

  it("carries the list's date when the list answered offline", () => {
    const recall = { state: "ok", reason: "offline", fetchedAt: TIMESTAMP };

    expect(
      getSection("recall", { sourceStatuses: { ...buildStatuses(), recall } }).cachedListAt,
    ).toBe(TIMESTAMP);
  });
});

describe("Allergy", () => {
  const failedStatuses = buildStatuses({ productInfo: "error" });

  it.each([
    ["checked", "ingredients and an allergen field", { products: [buildProduct()] }],
    [
      "partlyChecked",
      "ingredients alone",
      { products: [buildProduct({ allergenText: undefined })] },
    ],
    [
      "partlyChecked",
      "a phenylalanine statement",
      { userTexts: buildUserTexts("정제수, 아스파탐(페닐알라닌 함유)") },
    ],
    [
      "notChecked",
      "an unselected product",
      { kind: "name", query: "과자", products: [buildProduct()] },
    ],
    ["notChecked", "an allergen statement alone", { userTexts: buildUserTexts("밀, 대두 함유") }],
    [
      "notChecked",
      "a nutrition table",
      { userTexts: buildUserTexts("영양정보 총 내용량 80g\n나트륨 200mg 10%\n탄수화물 50g 15%") },
    ],
    [
      "notChecked",
      "a statement added to a Chinese label",
      { userTexts: buildUserTexts("花生、白砂糖", "대두 함유") },
    ],
    [
      "failed",
      "a statement alone while a source fails",
      { userTexts: buildUserTexts("대두 함유"), sourceStatuses: failedStatuses },
    ],
    ["notChecked", "a Chinese label", { userTexts: buildUserTexts("花生、白砂糖") }],
    [
      "checked",
      "a Korean label added after a Chinese one",
      { userTexts: buildUserTexts("花生、白砂糖", "땅콩, 설탕. 땅콩 함유") },
    ],
    [
      "failed",
      "one of two product sources failing",
      { products: [buildProduct({ sourceId: "rawMaterial" })], sourceStatuses: failedStatuses },
    ],
    [
      "checked",
      "the user's label while a source fails",
      { userTexts: buildUserTexts("밀가루. 밀 함유"), sourceStatuses: failedStatuses },
    ],
  ])("is %s for %s", (expected, _description, overrides) => {
    expect(getSection("allergy", overrides).state).toBe(expected);
  });

  it.each([
    ["partlyChecked", "error"],
    ["pending", "pending"],
  ])("is %s with no recall list and the source in state %s", (expected, recall) => {
    const section = getSection("allergy", {
      products: [buildProduct()],
      sourceStatuses: buildStatuses({ recall }),
      listMatches: {},
    });

    expect(section.state).toBe(expected);
  });

  it("asks for a profile even while sources are pending", () => {
    const section = getSection(
      "allergy",
      { sourceStatuses: buildStatuses({ productInfo: "pending" }) },
      { presetIds: [], customTerms: [] },
    );

    expect(section).toMatchObject({ state: "notChecked", gaps: [{ reason: "emptyProfile" }] });
  });

  it("matches every record of a barcode, and names the record's source", () => {
    const products = [
      buildProduct(),
      buildProduct({ id: "2", sourceId: "rawMaterial", rawIngredients: "현미, 탈지분유" }),
    ];

    expect(getSection("allergy", { products }).signals).toMatchObject([
      { sourceRef: "milk", sourceId: "rawMaterial", fetchedAt: TIMESTAMP },
    ]);
  });

  it("shows a declared allergen of a product with no ingredient text", () => {
    const section = getSection("allergy", {
      products: [buildProduct({ rawIngredients: "", allergenText: "우유" })],
    });

    expect(section).toMatchObject({ state: "notChecked", signals: [{ matchBasis: "declared" }] });
  });
});

it("never reports no match for a text section without text, whatever the sources answer", () => {
  const state = fc.constantFrom("pending", "ok", "empty", "error", "timeout");
  const states = fc.record({
    productInfo: state,
    rawMaterial: state,
    recall: state,
    importBlock: state,
  });

  fc.assert(
    fc.property(states, (sourceStates) => {
      const [, ...textSections] = getSections(
        buildLookup({ sourceStatuses: buildStatuses(sourceStates) }),
        MILK_PROFILE,
      );
      expect(textSections.filter(isNoMatch)).toEqual([]);
    }),
    { seed: 1 },
  );
});
