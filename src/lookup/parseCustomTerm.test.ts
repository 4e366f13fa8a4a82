import { parseCustomTerm } from "./parseCustomTerm";

it.each(["키위, 참다래", "키위，참다래", "키위ㆍ참다래", "키위\n참다래,", "키위(참다래), 키위"])(
  "splits the synonyms %j",
  (synonymText) => {
    expect(parseCustomTerm(" Kiwi ", synonymText, [])).toEqual({
      term: { label: "Kiwi", synonyms: ["키위", "참다래"] },
    });
  },
);

it.each([
  ["blankLabel", "\u3000"],
  ["severalLabels", "mango, melon"],
  ["duplicateLabel", "ＫＩＷＩ"],
  ["longLabel", "a".repeat(41)],
])("returns %s for the label %j", (error, label) => {
  expect(parseCustomTerm(label, "", [{ id: "1", label: "Kiwi", synonyms: [] }])).toEqual({ error });
});
