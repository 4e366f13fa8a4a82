import { checkOutput } from "./checkOutput";

const FACTS = {
  recall: [{ name: "들녘 메밀국수", detail: "금속성 이물 기준 규격 부적합" }],
  allergy: [
    { name: "Wheat", matchedTerms: ["밀"] },
    { name: "Buckwheat", matchedTerms: ["메밀"] },
  ],
};
const PARAGRAPHS = {
  recall: "A notice lists 들녘 메밀국수 for 금속성 이물 기준 규격 부적합.",
  allergy: "Wheat and buckwheat appear in the ingredients.",
};
const KOREAN_PARAGRAPHS = {
  recall: "금속성 이물 때문에 회수 공고가 났어요.",
  allergy: "원재료에 밀과 메밀이 적혀 있어요.",
};

it.each([
  ["en", PARAGRAPHS],
  ["ko", KOREAN_PARAGRAPHS],
])("returns the %s paragraphs of valid output", (language, paragraphs) => {
  expect(checkOutput(JSON.stringify(paragraphs), FACTS, language)).toEqual({
    isValid: true,
    paragraphs,
  });
});

it("reads an object inside a code fence", () => {
  const output = "```json\n" + JSON.stringify(PARAGRAPHS) + "\n```";

  expect(checkOutput(output, FACTS, "en").isValid).toBe(true);
});

it.each(["", "Sure!", '{"recall":"A notice', '{"recall":1}'])(
  "rejects %j as malformed",
  (output) => {
    expect(checkOutput(output, FACTS, "en").violation).toBe("malformed");
  },
);

it.each([
  ["missingCategory", { allergy: undefined }],
  ["missingCategory", { allergy: " " }],
  ["unexpectedCategory", { hazard: "Aspartame is named." }],
  ["malformed", { summary: "Two signals." }],
  ["malformed", { recall: "A notice lists this barcode because the" }],
  ["wrongLanguage", { recall: KOREAN_PARAGRAPHS.recall }],
  ["missingAllergen", { allergy: "Buckwheat (메밀) appears in the ingredients." }],
  ["unexpectedAllergen", { allergy: `${PARAGRAPHS.allergy} The label is silent on peanuts.` }],
  ["verdict", { recall: "Other lots are safe." }],
])("reports %s for %j", (violation, patch) => {
  const output = JSON.stringify({ ...PARAGRAPHS, ...patch });

  expect(checkOutput(output, FACTS, "en")).toEqual({ isValid: false, violation });
});

it("rejects English output for the Korean UI", () => {
  expect(checkOutput(JSON.stringify(PARAGRAPHS), FACTS, "ko").violation).toBe("wrongLanguage");
});

it.each(["땅콩은 빠져 있어요.", "게도 적혀 있어요."])(
  "rejects the other allergen in %j",
  (text) => {
    const output = JSON.stringify({ ...KOREAN_PARAGRAPHS, recall: text });

    expect(checkOutput(output, FACTS, "ko").violation).toBe("unexpectedAllergen");
  },
);

it("accepts an allergen that the facts name in the other language", () => {
  const output = JSON.stringify({
    ...PARAGRAPHS,
    recall: "A notice lists these buckwheat noodles.",
  });

  expect(checkOutput(output, FACTS, "en").isValid).toBe(true);
});

it("does not take the bound noun 게 for crab", () => {
  const output = JSON.stringify({ ...KOREAN_PARAGRAPHS, recall: "이물이 나온 게 회수 사유예요." });

  expect(checkOutput(output, FACTS, "ko").isValid).toBe(true);
});
