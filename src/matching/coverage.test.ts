import { findUncheckedCustomTerms, hasAllergenStatement, isLanguageSupported } from "./coverage";

describe("isLanguageSupported", () => {
  it.each([
    "wheat flour, peanut oil",
    "melatonin",
    "sildenafil",
    "jalapeño, salt",
    "E250, E330",
    "우유",
    "비타민C, α-토코페롤, 大豆油, 정제소금",
  ])("accepts %j", (text) => {
    expect(isLanguageSupported(text)).toBe(true);
  });

  it.each([
    "lait, sucre",
    "sucre, glucose, dextrose, lactose, lait",
    "harina de trigo, azúcar",
    "Butter, Haselnusskerne",
    "farina, latte, sale",
    "bột mì, đường, sữa",
    "tepung terigu, gula",
    "unga wa ngano, sukari",
    "花生、白砂糖、食用盐",
    "小麦粉、砂糖、vitamin C",
    "แป้งสาลี น้ำตาล",
    "мука, сахар",
    "12, 34%",
    "",
  ])("refuses %j", (text) => {
    expect(isLanguageSupported(text)).toBe(false);
  });
});

describe("hasAllergenStatement", () => {
  it.each([
    ["ingredients", "밀가루, 설탕\n밀, 우유 함유"],
    ["ingredients", "flour, sugar. Contains wheat and almond ingredients."],
    ["ingredients", "쌀, 소금. 알레르기 유발물질: 없음"],
    ["ingredients", "밀가루, 설탕\n(밀, 우유 함유)"],
    ["ingredients", "소스(간장(국산), 설탕\n밀, 대두 함유"],
    ["allergens", "대두"],
    ["allergens", "없음"],
    ["allergens", "해당사항 없음"],
    ["allergens", "우유, 대두. 이 제품은 메밀을 사용한 제품과 같은 제조시설에서 제조"],
  ])("is true for the %s text %j", (kind, text) => {
    expect(hasAllergenStatement([{ id: "label", kind, text }])).toBe(true);
  });

  it.each([
    ["ingredients", "우유, 아스파탐(페닐알라닌 함유)"],
    ["ingredients", "우유 10% 함유, 호두 함유량 5%"],
    ["ingredients", "water, contains 2% or less of milk"],
    ["ingredients", "sugar, lecithin (contains soy)"],
    ["ingredients", "Contains oats, honey, salt"],
    ["ingredients", "flour, salt. Contains: wheat, soy and"],
    ["ingredients", "rice. May contain peanuts."],
    ["ingredients", "복합조미식품(덱스트린,\n대두 함유)"],
    ["ingredients", "복합조미식품(덱스트린 2.5%, 대두 함유)"],
    ["ingredients", "복합조미식품(덱스트린, 간장(국산), 대두 함유)"],
    ["ingredients", "복합조미식품\n(대두 함유), 소금"],
    ["ingredients", "복합조미식품(덱스트린,\n대두 함유"],
    ["allergens", "페닐알라닌 함유"],
    ["allergens", "이 제품은 메밀을 사용한 제품과 같은 제조시설에서 제조"],
    ["allergens", "별도표기"],
    ["allergens", "제품 참조"],
    ["allergens", " "],
    ["allergens", "알수없음"],
    ["recallReason", "우유 함유"],
  ])("is false for the %s text %j", (kind, text) => {
    expect(hasAllergenStatement([{ id: "label", kind, text }])).toBe(false);
  });
});

describe("findUncheckedCustomTerms", () => {
  it.each([
    ["mango", "설탕, 비타민C, DHA"],
    ["망고", "sugar, salt"],
    ["mango 알레르기", "설탕, 소금"],
  ])("returns %j for the label %j", (label, text) => {
    const terms = [{ id: "custom", label, synonyms: [] }];
    expect(findUncheckedCustomTerms(terms, text)).toEqual(terms);
  });

  it.each([
    ["mango", ["망고"]],
    ["peanut", []],
    ["kiwi", []],
    ["tree nut allergy", []],
  ])("counts %j with the synonyms %j as checked on a Korean label", (label, synonyms) => {
    expect(findUncheckedCustomTerms([{ id: "custom", label, synonyms }], "설탕")).toEqual([]);
  });
});
