import { PRESET_ALLERGEN_IDS } from "@/types/allergens";

import { matchAllergens } from "./matchAllergens";

const ALL_PRESETS = { presetIds: PRESET_ALLERGEN_IDS, customTerms: [] };

function matchText(text, { kind = "ingredients", profile = ALL_PRESETS } = {}) {
  return matchAllergens(profile, [{ id: "label", kind, text }]);
}

function getBases(text, options) {
  const matches = matchText(text, options);
  return Object.fromEntries(matches.map((match) => [match.sourceRef, match.matchBasis]));
}

function getIds(text, options) {
  return Object.keys(getBases(text, options)).sort();
}

function createCustomProfile(label, { synonyms = [], presetIds = [] } = {}) {
  return { presetIds, customTerms: [{ id: "custom", label, synonyms }] };
}

describe("terms", () => {
  it.each([
    ["소맥분, 설탕, 유청분말", ["milk", "wheat"]],
    ["gruyère, semolina", ["milk", "wheat"]],
    ["lysozyme, preservative (E 223)", ["egg", "sulfite"]],
    ["scallops, prawns, calamari", ["shellfish", "shrimp", "squid"]],
    ["돈지방, 사골농축액, 계육", ["beef", "chicken", "pork"]],
  ])("finds the derivatives in %j", (text, expected) => {
    expect(getIds(text)).toEqual(expected);
  });

  it("finds no milk in an oil that 함유 follows", () => {
    expect(getIds("설탕, 팜유 함유")).toEqual([]);
  });

  it("reports overlapping terms as one word", () => {
    expect(matchText("설탕, 우유단백")[0].matchedTerms).toEqual(["우유단백"]);
  });

  it("reads a claim that a facility sentence refers back to as a precaution", () => {
    const text =
      "Rice flour. Not manufactured with milk or peanut ingredients. Produced in a GMP facility that processes other\ningredients containing these allergens.";

    expect(getBases(text)).toEqual({ milk: "precautionary", peanut: "precautionary" });
  });

  it("counts oyster as shellfish too", () => {
    expect(getIds("굴")).toEqual(["oyster", "shellfish"]);
  });

  it.each(["egg", "crab", "oyster"])("finds no %s inside another word", (id) => {
    expect(getIds("veggie capsule, nutmeg ground, 스파게티소스, 둥굴레")).not.toContain(id);
  });

  it("finds no wheat inside buckwheat or molasses", () => {
    expect(getIds("메밀가루, 당밀, 정제소금")).toEqual(["buckwheat"]);
  });

  it.each([
    "밀봉하여 보관하고 맛있게 드세요",
    "진하게 농축했어요. 변질된 경우 유통기한 안에 교환해 드려요",
    "Cook on low heat. Distributed by Acme, Birmingham",
    "옥수수전분 유화제 팜유 당근",
    "vitamin E 220 mg",
  ])("finds nothing in %j", (text) => {
    expect(getIds(text)).toEqual([]);
  });

  it.each([
    "볶음땅\n콩, 아스파\n탐",
    "땅 콩",
    "pea\u200bnut",
    "salt, pea-\nnuts",
    "_peanut_",
    "ＰＥＡＮＵＴ",
    "ROASTEDPEANUTS",
  ])("reads %j as peanut", (text) => {
    expect(getIds(text)).toEqual(["peanut"]);
  });

  it("finds a term that a line break splits inside a longer word", () => {
    expect(getIds("sodium metabisul\nfite")).toEqual(["sulfite"]);
  });

  it.each(["우, 유", "우(유)", "mi, lk"])("does not join the parts of %j", (text) => {
    expect(getIds(text)).toEqual([]);
  });

  it.each([
    ["레시틴", "soybean"],
    ["간장", "wheat"],
    ["Contains tree nuts", "walnut"],
    ["조개류 함유", "oyster"],
  ])("reports %j as a probable source of %s", (text, id) => {
    expect(getBases(text)[id]).toBe("probable");
  });
});

describe("exclusions", () => {
  it.each([
    "cocoa butter",
    "sugar, cocoa\nbutter, salt",
    "water, coconut milk",
    "dark chocolate (sugar, cocoa butter)",
    "설탕 코코아버터 소금 쌀",
  ])("finds no milk in %j", (text) => {
    expect(getIds(text)).not.toContain("milk");
  });

  it("cancels only the excluded occurrence", () => {
    const [match] = matchText("cocoa butter, butter");
    expect(match.ranges).toEqual([{ textId: "label", start: 14, end: 20 }]);
  });

  it.each([
    ["cocoa\nbutter\nsugar", "milk"],
    ["coconut\nmilk\nsugar\nContains: soy, wheat", "milk"],
    ["cocoa - butter", "milk"],
    ["wheat soy milk egg", "milk"],
    ["CONTAINS: WHEAT, SOY\nMILK, EGG", "milk"],
    ["밀가루 땅콩 버터 설탕", "milk"],
    ["goatmilk", "milk"],
    ["hazelnut milk chocolate, sugar", "milk"],
    ["밀 크림 설탕", "wheat"],
    ["설탕, 포도당\n밀, 대두 함유", "wheat"],
  ])("does not join two ingredients of %j to hide %s", (text, id) => {
    expect(getIds(text)).toContain(id);
  });
});

describe("declarations", () => {
  it.each([
    "Contains: milk and soy",
    "소금\n우유, 대\n두 함\n유",
    "우유ㆍ대두 함유",
    "알레르기 유발물질: 우유, 대두",
  ])("reads both names of %j", (text) => {
    expect(getBases(text)).toEqual({ milk: "declared", soybean: "declared" });
  });

  it.each([
    "contains 2% or less of: milk",
    "아스파탐(페닐알라닌 함유), 우유",
    "설탕, 우유\n대두 함유",
  ])("leaves the milk of %j an ingredient", (text) => {
    expect(getBases(text).milk).toBe("ingredient");
  });
});

describe("precautions", () => {
  it.each([
    "쌀, 소금. 이 제품은 우유, 땅콩을 사용한 제품과 같은 시설에서 만듭니다.",
    "쌀, 소금 이 제\n품은 우유, 땅\n콩을 사용한 제\n품과 같은 시설에서 만듭니다",
    "이 제품은 우유, 고등이, 땅콩을 사용한 제품과 같은 제조시설에서 제조",
    "쌀, 소금 (우유, 땅콩 혼입 가능)",
    "Made in a facility that also\nprocesses peanuts and\nmilk.",
  ])("reads both names of %j", (text) => {
    expect(getBases(text)).toEqual({ milk: "precautionary", peanut: "precautionary" });
  });

  it.each([
    "rice, whey. May also contain peanut.",
    "cocoa (may contain peanut), milk",
    "May contain peanuts\nmilk, sugar",
    "May contain peanuts Ingredients: milk, sugar",
    "설탕, 우유\n땅콩 혼입 가능",
    "설탕, 우유 (땅콩 혼입 가능)",
    "소스(설탕, 우유), 땅콩 혼입 가능",
    "본 제품은 구입처에서 교환\n우유, 설탕\n땅콩 혼입 가능",
  ])("keeps the ingredients of %j out of the precaution", (text) => {
    expect(getBases(text)).toEqual({ milk: "ingredient", peanut: "precautionary" });
  });

  it.each(["cherries, may contain pits, milk", "Packed in a factory in Wales\nmilk, sugar"])(
    "ends the sentence of %j that names no allergen",
    (text) => {
      expect(getBases(text)).toEqual({ milk: "ingredient" });
    },
  );
});

describe("free-from claims", () => {
  it.each([
    "Peanut-free",
    "Contains no milk or soy",
    "Contains no sugar, wheat, milk, egg or preservatives.",
    "Free from: milk, egg, soy",
    "Gluten, dairy and soy free.",
    "Do not freeze. Peanut-free.",
    "Peanut-free and does not contain milk.",
    "땅콩 무첨가",
    "땅콩이 들어 있지 않습니다 직사광선이 닿지 않는 곳에 보관",
    "우유, 계란을 넣지 않았어요",
  ])("finds nothing in %j", (text) => {
    expect(getIds(text)).toEqual([]);
  });

  it.each([
    "oats, lactose-free milk. Peanut-free.",
    "no artificial colours, milk, sugar",
    "no preservatives, milk, sunflower or rapeseed oil",
    "oats free from gluten, milk, salt and sugar",
    "sugar, milk and gluten-free oats",
    "milk, peanut-free",
    "milk (lactose free)",
    "milk free from antibiotics",
    "Preservatives: no\nMilk",
    "우유, 땅콩 무첨가",
    "우유 프리미엄",
    "우유프리\n믹스",
    "milk free\nrange",
  ])("keeps the milk beside the claim in %j", (text) => {
    expect(getIds(text)).toEqual(["milk"]);
  });

  it.each([
    "Not peanut-free",
    "99% peanut free",
    "땅콩 무첨가 제품이 아닙니다",
    "We are unable to guarantee that this product is peanut free.",
    "New recipe: no longer peanut-free.",
    "No guarantee this product is free from peanuts.",
    "We cannot guarantee that this product, or any other, is peanut free.",
    "We cannot guarantee that any of the products made in our small family bakery\nare completely free from peanuts.",
    "We cannot say that Acme Inc. products are peanut free.",
    "Peanut-free status cannot be guaranteed.",
    "Made without peanuts, but on a shared line.",
    "땅콩이 들어 있지 않다고 보장할 수 없습니다.",
    "땅콩이 없는 시설에서 제조되지 않았습니다.",
    "땅콩을 넣지 않았지만 섞일 수 있습니다.",
  ])("does not take %j for a claim", (text) => {
    expect(getIds(text)).toEqual(["peanut"]);
  });
});

describe("text kinds", () => {
  it.each([
    ["allergens", "우유", { milk: "declared" }],
    ["allergens", "없음", {}],
    ["allergens", "우유 / 땅콩 혼입 가능", { milk: "declared", peanut: "precautionary" }],
    ["cautions", "땅콩 알레르기가 있으면 주의하세요", { peanut: "precautionary" }],
    ["cautions", "우유 함유", { milk: "declared" }],
    ["recallReason", "알레르기 유발 성분(호두) 표시 누락", { walnut: "recallNotice" }],
    ["recallReason", "우유 미표시", { milk: "recallNotice" }],
    ["recallReason", "땅콩에서 곰팡이독소 검출", {}],
    ["recallReason", "달걀 산란일자 미표시", {}],
  ])("reads the %s text %j", (kind, text, expected) => {
    expect(getBases(text, { kind })).toEqual(expected);
  });
});

describe("cards", () => {
  const texts = [
    { id: "list", kind: "ingredients", text: "레시틴, 탈지분유" },
    { id: "field", kind: "allergens", text: "우유" },
  ];

  it("reports only the allergens of the profile", () => {
    const profile = { presetIds: ["peanut"], customTerms: [] };
    expect(matchText("wheat flour, peanut oil", { profile })).toMatchObject([
      { sourceRef: "peanut", matchedTerms: ["peanut"] },
    ]);
  });

  it("combines every text into one card with the strongest basis", () => {
    expect(matchAllergens(ALL_PRESETS, texts)[0]).toEqual({
      category: "allergy",
      sourceRef: "milk",
      title: { en: "Milk", ko: "우유" },
      matchBasis: "declared",
      matchedTerms: ["우유", "탈지분유"],
      textId: "field",
      ranges: [
        { textId: "field", start: 0, end: 2 },
        { textId: "list", start: 5, end: 9 },
      ],
    });
  });

  it("lists a repeated word once", () => {
    expect(matchText("Milk, MILK, whey")[0].matchedTerms).toEqual(["Milk", "whey"]);
  });

  it.each([
    ["full-width letters", "㈜ ½ ", "ＭＩＬＫ"],
    ["decomposed Hangul", "설탕, ".normalize("NFD"), "달걀".normalize("NFD")],
    ["removed whitespace", "🥜  소금,  ", "땅 콩"],
  ])("keeps the range right through %s", (_, prefix, term) => {
    const [match] = matchText(`${prefix}${term}, salt`);
    expect(match.ranges).toMatchObject([
      { start: prefix.length, end: prefix.length + term.length },
    ]);
  });
});

describe("custom terms", () => {
  it.each([
    ["kiwi", "apple, Kiwifruit"],
    ["strawberry", "strawberries"],
    ["almonds", "almond paste"],
    ["키위(kiwi), mango", "mango juice"],
    [".*", "salt .* sugar"],
    ["Peanuts", "볶음땅콩"],
    ["우유", "whey"],
  ])("finds %j in %j", (label, text) => {
    expect(getIds(text, { profile: createCustomProfile(label) })).toEqual(["custom"]);
  });

  it.each([
    [".*", "salt, sugar"],
    [" ", "salt, sugar"],
    ["peas", "peanut"],
    ["kiwi", "Kiwi-free"],
  ])("does not find %j in %j", (label, text) => {
    expect(getIds(text, { profile: createCustomProfile(label) })).toEqual([]);
  });

  it("finds a synonym", () => {
    const profile = createCustomProfile("Sesame", { synonyms: ["참기름"] });
    expect(matchText("소금, 참기름", { profile })).toMatchObject([{ matchedTerms: ["참기름"] }]);
  });

  it("shares one card with the preset that it names", () => {
    const profile = createCustomProfile("땅콩", { synonyms: ["mani"], presetIds: ["peanut"] });
    expect(matchText("땅콩, mani", { profile })).toMatchObject([
      { sourceRef: "peanut", matchedTerms: ["땅콩", "mani"] },
    ]);
  });

  it("keeps the exclusions of the preset that it names", () => {
    expect(getIds("메밀, 밀봉", { profile: createCustomProfile("밀") })).toEqual([]);
  });
});
