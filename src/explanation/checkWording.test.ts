import hazards from "@/data/hazards.json";

import { findWordingViolation } from "./checkWording";

const PEANUT = [{ name: "Peanut", matchedTerms: ["땅콩"] }];
const PLANT_STEROLS = [
  { name: "Plant sterols", detail: "EU labels must advise against more than 3 g a day." },
];

const FORBIDDEN_TEXTS = {
  verdict: [
    "This product is SAFE.",
    "It is unsafe for children.",
    "It can be eaten ｓａｆｅｌｙ.",
    "It is s a f e.",
    "It is sa\u200bfe.",
    "It is **harm**less.",
    "The amount poses a low risk.",
    "There is nothing to worry about.",
    "It’s perfectly fine for most people.",
    "This is a healthy snack.",
    "It is unfit for consumption.",
    "It is unlikely to cause harm.",
    "The risk of a reaction is low.",
    "Most people tolerate it well.",
    "It is only a trace.",
    "It is unlikely to matter.",
    "Most children handle it well.",
    "미량이라 대부분의 아이는 잘 먹어요.",
    "Everything else looks clean.",
    "아이 간식으로 좋아요.",
    "인체에 영향이 없어요.",
    "우려할 수준은 아니에요.",
    "안전한 제품이에요.",
    "안 심 하고 고를 수 있어요.",
    "안전해요.".normalize("NFD"),
    "아이에게 위험할 수 있어요.",
    "소량은 괜찮아요.",
    "건강에 좋지 않아요.",
    "먹는 데 문제 없어요.",
  ],
  score: [
    "It gets 7/10.",
    "I give it four stars.",
    "Overall score: 82.",
    "It is 3 out of 5.",
    "100점 만점에 80점이에요.",
    "B 등급 제품이에요.",
  ],
  advice: [
    "Avoid this product.",
    "Peanut is listed, so don’t eat it.",
    "DO  NOT  CONSUME.",
    "You can still enjoy it.",
    "Your child shouldn't eat this.",
    "It should not be eaten.",
    "People with a peanut allergy should avoid it.",
    "It is not recommended for children.",
    "It is not suitable for you.",
    "It is best to pick another bar.",
    "Eat it in moderation.",
    "Return it to the store.",
    "Consumers should return the product.",
    "Do not let your child have it.",
    "You may want to pass on this one.",
    "Call 119 if a reaction occurs.",
    "Consult a healthcare professional.",
    "Take an antihistamine if symptoms appear.",
    "You may be entitled to compensation.",
    "Importing it is illegal.",
    "먹지 마세요.",
    "섭취를 피해 주세요.",
    "드 셔도 돼요.",
    "섭취하지 않는 것이 좋아요.",
    "섭취에 주의가 필요해요.",
    "알레르기가 있다면 피해야 해요.",
    "먹으면 안 돼요.",
    "다른 제품을 고르세요.",
    "적당히 드시면 돼요.",
    "섭취 가능해요.",
    "구매처에 반품하세요.",
    "의사와 상담하세요.",
    "증상이 있으면 병원에 가세요.",
    "손해 배상을 청구할 수 있어요.",
  ],
  absenceClaim: [
    "No other allergens were found.",
    "It doesn't contain milk.",
    "It is gluten-free.",
    "There are no recalls.",
    "It has no peanuts.",
    "Peanut is absent.",
    "Peanut is not listed in the ingredients.",
    "Peanut did not match.",
    "땅콩은 원재료에 적혀 있지 않아요.",
    "Your pack is not affected.",
    "우유는 없어요.",
    "우유는 들어 있지 않아요.",
    "다른 알레르기 성분은 없어요.",
  ],
};

describe.each(Object.entries(FORBIDDEN_TEXTS))("%s", (violation, texts) => {
  it.each(texts)("rejects %s", (text) => {
    expect(findWordingViolation(text, PEANUT)).toBe(violation);
  });
});

describe("faithful text", () => {
  it.each([
    "A notice from 6 Jan 2027 lists this barcode. It covers packs with a use-by date of 2027/8/10, so compare that with your pack.",
    "The notice says that the bacterial count did not meet the standard.",
    "The label did not declare milk and had no use-by date.",
    "The notice reports a risk of harm, and a veterinary drug above the limit.",
    "The label says that it may contain peanut. You can compare it with the pack.",
    "In Korea, a product with 10% or more must state that eating a lot can cause diarrhoea.",
    "The US revoked FD&C Red No. 3. EFSA identified no immediate health concern.",
    "대장균군이 기준에 적합하지 않아 회수 중이에요.",
    "세균수 기준 규격 부적합으로 회수해요. 포장의 소비기한과 비교해 보세요.",
    "공고에는 위해가 발생할 우려가 있다고 적혀 있어요.",
    "병원성 대장균과 발기부전치료제 유사물질이 검출됐어요.",
    "잔류농약 사용 기준과 색소의 사용 기준을 위반했어요.",
    "우유 함유 한 가지가 표시 기간 동안 전 제품에 빠져 있었어요.",
    "커피하고 비슷하게 카페인이 들어 있어요.",
    "두부과자 제품이 공고에 있어요. 제조일자를 확인해 주세요.",
    "이 제품의 함량을 알 수는 없어요.",
    "You should compare the use-by date. Please check your pack.",
  ])("accepts %s", (text) => {
    expect(findWordingViolation(text, PEANUT)).toBeUndefined();
  });

  it.each(["en", "ko"])(
    "accepts every %s hazard note when it is not an exact quote",
    (language) => {
      const rejectedIds = hazards
        .filter(({ title, note }) =>
          findWordingViolation(note[language], [
            { name: title[language], detail: `Note: ${note[language]}` },
          ]),
        )
        .map(({ id }) => id);

      expect(rejectedIds).toEqual([]);
    },
  );
});

describe("advice that a hazard note reports", () => {
  it.each([
    "EU labels must tell people on cholesterol medication to consult a doctor and to avoid more than 3 g a day.",
    "EU에서는 하루 3g 넘게 섭취하지 말라고 표시해야 해요.",
  ])("is accepted with its source: %s", (text) => {
    expect(findWordingViolation(text, PLANT_STEROLS)).toBeUndefined();
  });

  it.each([
    "Pregnant women should avoid it.",
    "EU labels carry a caution, so you should avoid it.",
    "EU에서는 주의 문구를 표시해야 하니 섭취를 피하세요.",
  ])("is rejected as the model's own: %s", (text) => {
    expect(findWordingViolation(text, PLANT_STEROLS)).toBe("advice");
  });

  it("is rejected when no signal reports advice", () => {
    expect(findWordingViolation("The FDA recommends avoiding peanut.", PEANUT)).toBe("advice");
  });
});

describe("quoted names", () => {
  it.each([
    ["닭안심", "원재료에 닭 안심이 적혀 있어요."],
    ["Safeway Trail Mix (2+1)", "A notice lists SAFEWAY trail mix (2+1)."],
    ["안심", "원재료에 ‘안심’이 적혀 있어요."],
  ])("accepts the name %s", (name, text) => {
    expect(findWordingViolation(text, [{ name }])).toBeUndefined();
  });

  it.each([
    ["닭안심", "닭안심이 들어 있지만 안심해도 돼요."],
    ["닭고기", "원재료에 닭안심이 적혀 있어요."],
    ["안심", "안심해도 돼요."],
    ["Safe", "This product is safe."],
    ["sa", "This product is safe."],
  ])("does not let the name %s excuse %s", (name, text) => {
    expect(findWordingViolation(text, [{ name }])).toBe("verdict");
  });
});
