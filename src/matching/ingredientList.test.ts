import { hasIngredientList } from "./coverage";

const KOREAN_PANEL = "영양정보 총 내용량 80g 나트륨 200mg 탄수화물 30g 당류 10g 지방 5g 단백질 3g";
const ENGLISH_PANEL = "Nutrition Facts Serving size 1 bar Calories 200 Total Fat 5g Sodium 100mg";

const LISTS = {
  "a typed query": ["melatonin", "peanut oil", "원유 100%", "wheat flour, peanut oil", "Vitamin C"],
  "a list with a heading": [
    "Ingredients: ashwagandha. Keep dry.",
    `${KOREAN_PANEL}\n원재료명: 녹차`,
  ],
  "a list beside other content": [
    `밀가루, 설탕, 소금\n${KOREAN_PANEL}`,
    `${ENGLISH_PANEL}\noats, honey`,
    `wheat flour\nsugar\nsalt\n${ENGLISH_PANEL}`,
    "쌀, 소금\n직사광선을 피해 보관하세요",
    "원유 100%(국산)\n우유 함유",
    "Peanuts. May contain tree nuts.",
    "Contains oats, honey, salt",
  ],
  "rare ingredients beside a statement": [
    "ashwagandha, rhodiola. Contains: soy",
    "정제수, 아스파탐(페닐알라닌 함유)",
  ],
  "a list in another language": ["花生、白砂糖、食用盐", `${KOREAN_PANEL}\nмука, сахар`],
  "a supplement panel": [
    "Supplement Facts\nServing Size 1 Tablet\nMelatonin 5 mg",
    "Taurine. Other ingredients: none",
  ],
};

const OTHER_TEXTS = {
  "a nutrition panel": [
    KOREAN_PANEL,
    ENGLISH_PANEL,
    "나트륨 200mg 10%, 탄수화물 30g 9%, 당류 10g",
    "Energy 850kJ, Fat 5g, of which sugars 3g, Salt 0.5g",
    "Nutrition\nFat\nSugars\nSalt\n5g\n3g\n0.5g",
    `${ENGLISH_PANEL}\nNot a significant source of fiber, added sugars, vitamin D, calcium and iron.`,
  ],
  "an allergen statement": [
    "밀, 대두 함유",
    "우유, 밀 유래 원재료 함유",
    "Contains milk.",
    "알레르기 유발물질: 없음",
  ],
  "a precaution": [
    "May contain peanuts, milk and soy.",
    "이 제품은 우유, 땅콩을 사용한 제품과 같은 제조시설에서 제조하고 있습니다.",
  ],
  "storage or cooking prose": [
    "Store in a cool, dry place.",
    "Add milk, eggs and butter, then stir.",
    "직사광선을 피해 서늘한 곳에 보관",
    "기호에 따라 계란, 대파, 치즈를\n곁들여 드세요",
  ],
  "an address": [
    "Distributed by Acme Foods\n12 Walnut Street, Springfield, IL 62701",
    "들녘식품\n충북 음성군 대소면 들녘로 12",
  ],
  "a pack front": [
    "국산 호두 함유! 고소한 호두과자",
    "국산 호두 함유\n고소한 호두과자",
    "딸기\n우유\n200ml",
    "Milk\nChocolate\nNet wt 100 g",
  ],
  "a heading or placeholder": ["Ingredients:", "원재료명: 별도표기", "정보없음", ""],
};

describe.each(Object.entries(LISTS))("%s", (_, texts) => {
  it.each(texts)("is an ingredient list: %j", (text) => {
    expect(hasIngredientList({ id: "label", kind: "ingredients", text })).toBe(true);
  });
});

describe.each(Object.entries(OTHER_TEXTS))("%s alone", (_, texts) => {
  it.each(texts)("is no ingredient list: %j", (text) => {
    expect(hasIngredientList({ id: "label", kind: "ingredients", text })).toBe(false);
  });
});
