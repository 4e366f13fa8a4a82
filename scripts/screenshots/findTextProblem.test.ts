import { findTextProblem } from "./findTextProblem";

it.each(["Safe to eat", "Food safety", "안전한 제품", "안심하세요"])(
  "reports the verdict word in %s",
  (text) => {
    expect(findTextProblem(text, "en")).toMatch(/^Verdict word/);
  },
);

it.each(["results.gap.unknown.title", "Barcode {{barcode}}", "NaN MB"])(
  "reports %s as a missing translation",
  (text) => {
    expect(findTextProblem(text, "en")).toMatch(/^Missing translation/);
  },
);

it("reports an English message on a Korean screen", () => {
  expect(findTextProblem("I understand", "ko")).toMatch(/^Missing translation/);
});

it("accepts an English product name on a Korean screen", () => {
  expect(findTextProblem("Roasted Nut Crunch Bar", "ko")).toBeUndefined();
});
