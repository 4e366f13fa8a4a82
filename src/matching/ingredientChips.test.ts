import { addChip, removeChip, replaceChip, splitIngredients } from "./ingredientChips";

const findChip = (text, chipText) => splitIngredients(text).find((chip) => chip.text === chipText);

describe("splitIngredients", () => {
  it.each([
    ["花生、白砂糖、食用盐", ["花生", "白砂糖", "食用盐"]],
    ["cocoa 7,5%, taurine 1,000 mg, salt", ["cocoa 7,5%", "taurine 1,000 mg", "salt"]],
    ["양념: [간장(대두, 밀), 마늘], 소금", ["양념", "간장", "대두", "밀", "마늘", "소금"]],
    ["간장(대두))12%, 소금(", ["간장", "대두", "소금"]],
    ["cocoa\nbutter", ["cocoa", "butter"]],
    ["볶음땅\n콩, cocoa\nbutter", ["볶음땅콩", "cocoa butter"]],
    ["Red No. 40, L. casei, vitamin C. Salt", ["Red No. 40", "L. casei", "vitamin C", "Salt"]],
  ])("splits %j", (text, expected) => {
    expect(splitIngredients(text).map((chip) => chip.text)).toEqual(expected);
  });

  it.each([
    ["a heading", "INGREDIENTS: rice", ["rice"]],
    ["a quantity heading", "rice, contains 2% or less of: salt", ["rice", "salt"]],
    ["a declaration's marker", "쌀, 소금\n밀, 대두 함유", ["쌀", "소금", "밀", "대두"]],
    ["a precaution", "rice. Made in a facility that handles milk, soy.", ["rice"]],
    ["a Korean precaution", "쌀\n이 제품은 밀을 사용한 제품과 같은\n시설에서 만듭니다", ["쌀"]],
    ["a free-from claim", "rice. Free from: milk, egg", ["rice"]],
    ["other sections", "제품명 쌀과자\n원재료명: 쌀\n영양정보\n나트륨 10mg", ["쌀"]],
  ])("makes no chip of %s", (_, text, expected) => {
    expect(splitIngredients(text).map((chip) => chip.text)).toEqual(expected);
  });

  it("returns ranges in the original text", () => {
    expect(splitIngredients("½ ｅｇｇ，  salt")[1]).toEqual({ text: "salt", start: 8, end: 12 });
  });
});

describe("replaceChip", () => {
  it.each([
    [
      "changes only the chip",
      "rice, peanvt. Contains milk.",
      "peanvt",
      "peanut",
      "rice, peanut. Contains milk.",
    ],
    ["keeps the marker", "밀, 우우 함유", "우우", "우유", "밀, 우유 함유"],
    ["removes the chip for blank text", "rice, salt", "salt", " ", "rice"],
    ["stays out of a precaution", "우우, 땅콩 혼입 가능", "우우", "우유", "우유.\n땅콩 혼입 가능"],
  ])("%s", (_, text, chipText, replacement, expected) => {
    expect(replaceChip(text, findChip(text, chipText), replacement)).toBe(expected);
  });
});

describe("removeChip", () => {
  it.each([
    ["salt", "cocoa, salt, butter", "cocoa, butter"],
    ["salt", "cocoa\nsalt\nbutter", "cocoa\nbutter"],
    ["salt", "rice, salt. May contain milk.", "rice. May contain milk."],
    ["milk", "Contains: milk, soy", "Contains: soy"],
    ["대두", "소금\n밀, 대두 함유", "소금\n밀 함유"],
    ["대두", "간장(대두), 소금", "간장, 소금"],
    ["대두", "간장(대두)소금", "간장,소금"],
    ["간장", "설탕, 간장(대두)", "설탕, (대두)"],
    ["소금", "우유, 소금, 땅콩 혼입 가능", "우유.\n땅콩 혼입 가능"],
  ])("removes %j from %j", (chipText, text, expected) => {
    expect(removeChip(text, findChip(text, chipText))).toBe(expected);
  });
});

describe("addChip", () => {
  it.each([
    ["", "egg"],
    ["rice, sauce (soy, salt) 3%.", "rice, sauce (soy, salt) 3%, egg."],
    ["cocoa\nbutter", "cocoa\nbutter\negg"],
    ["rice. May contain milk", "rice, egg. May contain milk"],
    ["rice. Free from: milk, soy", "rice, egg. Free from: milk, soy"],
    ["쌀, 소금\n밀 함유", "쌀, 소금, egg\n밀 함유"],
    ["쌀, 땅콩 혼입 가능", "egg.\n쌀, 땅콩 혼입 가능"],
    ["May contain milk", "egg.\nMay contain milk"],
  ])("adds an ingredient to the list of %j", (text, expected) => {
    expect(addChip(text, "egg")).toBe(expected);
  });

  it("ignores a blank ingredient", () => {
    expect(addChip("rice", " ")).toBe("rice");
  });
});
