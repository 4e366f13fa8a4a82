import { getTextSegments } from "./highlights";

const TEXT = { id: "label", kind: "ingredients", text: "salt, beef gelatin" };

function buildSignal(category, start, end, textId = TEXT.id) {
  return { category, ranges: [{ textId, start, end }] };
}

it("gives an allergen precedence where ranges overlap", () => {
  const segments = getTextSegments(TEXT, [
    buildSignal("allergy", 6, 10),
    buildSignal("importBan", 6, 18),
  ]);

  expect(segments.map(({ text, category }) => [text, category])).toEqual([
    ["salt, ", undefined],
    ["beef", "allergy"],
    [" gelatin", "importBan"],
  ]);
});

it("ignores the ranges of another text", () => {
  expect(getTextSegments(TEXT, [buildSignal("allergy", 0, 4, "other")])).toEqual([
    { start: 0, text: TEXT.text },
  ]);
});
