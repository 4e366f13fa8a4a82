import hazards from "@/data/hazards.json";

import {
  createRecallSignal,
  createSection,
  createTermSignal,
} from "../../test/explanationFixtures";
import { MAX_SIGNALS_BYTES } from "./contextBudget";
import { getExplanationInput, getOmittedNames, isExplanationCurrent } from "./explanationInput";
import { createPrompt } from "./prompt";

function createAllergyInput(names, language = "en", fields = {}) {
  const signals = names.map((name) => createTermSignal("allergy", name, fields));
  return getExplanationInput(
    [createSection("recall", []), createSection("allergy", signals)],
    language,
  );
}

/** Returns the input for 20 signals in each section, with texts of the given Hangul lengths. */
function createCrowdedInput({ nameLength, fieldLength, detailLength }) {
  const [name, field, detail] = [nameLength, fieldLength, detailLength].map((length) =>
    "가".repeat(length),
  );
  const termFields = {
    matchedTerms: Array(9).fill(field),
    note: { ko: detail },
    condition: { ko: detail },
  };
  const signals = [
    createRecallSignal({
      productName: name,
      manufacturer: field,
      reason: detail,
      useByText: field,
      manufacturedText: field,
    }),
    ...["importBan", "allergy", "hazard"].map((category) =>
      createTermSignal(category, name, termFields),
    ),
  ];
  return getExplanationInput(
    signals.map((signal) => createSection(signal.category, Array(20).fill(signal))),
    "ko",
  );
}

describe("context bound", () => {
  it.each([
    { nameLength: 10, fieldLength: 10, detailLength: 60 },
    { nameLength: 2000, fieldLength: 26, detailLength: 200 },
    { nameLength: 2000, fieldLength: 2000, detailLength: 2000 },
  ])("fits every category in the context for %j", (lengths) => {
    const { signalsJson } = createPrompt(createCrowdedInput(lengths).boundedFacts, "ko");

    expect(Buffer.byteLength(signalsJson)).toBeLessThanOrEqual(MAX_SIGNALS_BYTES);
    expect(Object.keys(JSON.parse(signalsJson))).toEqual([
      "recall",
      "importBan",
      "allergy",
      "hazard",
    ]);
  });

  it("gives the remaining space to recalls first", () => {
    const { boundedFacts } = createCrowdedInput({
      nameLength: 60,
      fieldLength: 26,
      detailLength: 90,
    });

    expect(Object.values(boundedFacts).map((facts) => facts.length)).toEqual([2, 1, 1, 1]);
  });

  it("names the signals that it leaves out", () => {
    expect(getOmittedNames(createAllergyInput([..."abcdefgh"]), "allergy")).toEqual(["g", "h"]);
  });

  it("omits a long list of lots instead of truncating it", () => {
    const signal = createRecallSignal({ useByText: Array(12).fill("2027-08-14").join(", ") });

    const { boundedFacts } = getExplanationInput([createSection("recall", [signal])], "en");

    expect(boundedFacts.recall[0].useByDate).toBeUndefined();
  });

  it.each(["en", "ko"])("keeps every bundled %s hazard note whole", (language) => {
    const details = hazards.map(({ id, note }) => {
      const section = createSection("hazard", [createTermSignal("hazard", id, { note })]);
      return getExplanationInput([section], language).boundedFacts.hazard[0].detail;
    });

    expect(details).toEqual(hazards.map(({ note }) => note[language]));
  });
});

it("requires a paragraph for exactly the categories with signals", () => {
  const { outputSchema } = createPrompt(createAllergyInput(["Milk"]).boundedFacts, "en");

  expect(outputSchema).toMatchObject({ required: ["allergy"], additionalProperties: false });
  expect(Object.keys(outputSchema.properties)).toEqual(["allergy"]);
});

describe("isExplanationCurrent", () => {
  const names = [..."abcdefg"];
  const { signalsJson } = createAllergyInput(names);
  const explanation = { modelVersion: "1", language: "en", signalsJson };

  it("is true after a refresh that finds the same signals", () => {
    const input = createAllergyInput(names, "en", { fetchedAt: "2027-02-01T00:00:00.000Z" });

    expect(isExplanationCurrent(explanation, input, "1")).toBe(true);
  });

  it.each([
    ["the model version", createAllergyInput(names), "2"],
    ["the language", createAllergyInput(names, "ko"), "1"],
    ["a match basis", createAllergyInput(names, "en", { matchBasis: "declared" }), "1"],
    ["a signal outside the context bound", createAllergyInput([..."abcdefz"]), "1"],
  ])("is false when %s changes", (_name, input, modelVersion) => {
    expect(isExplanationCurrent(explanation, input, modelVersion)).toBe(false);
  });
});
