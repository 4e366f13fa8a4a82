import { SUGGESTED_TERMS, getSuggestedSynonyms } from "./allergenTerms";
import { splitNames } from "./customTerms";
import { KNOWN_ALLERGENS, isPresetId } from "./knownAllergens";
import { matchAllergens } from "./matchAllergens";

function matchTerm(label, text, { synonyms = [], presetIds = [] } = {}) {
  const profile = { presetIds, customTerms: [{ id: "custom", label, synonyms }] };
  return matchAllergens(profile, [{ id: "label", kind: "ingredients", text }]);
}

describe.each([
  ["without synonyms", () => []],
  ["with the prefilled synonyms", getSuggestedSynonyms],
])("a custom term %s", (_, getSynonyms) => {
  it.each([
    ["tree nuts", "almonds"],
    ["tree nuts", "호두"],
    ["nuts", "cashews"],
    ["nuts", "땅콩"],
    ["견과류", "pecans"],
    ["gluten", "barley malt"],
    ["gluten", "소맥분"],
    ["글루텐", "rye"],
    ["갑각류", "lobster"],
    ["crustaceans", "꽃게"],
    ["shellfish", "새우"],
    ["fish", "고등어"],
    ["생선", "anchovies"],
    ["seafood", "굴"],
    ["해산물", "tuna"],
    ["밀가루", "밀 함유"],
    ["dairy products", "탈지분유"],
    ["유제품", "whey"],
    ["Sesame", "참기름"],
    ["hazelnut", "헤즐넛페이스트"],
    ["피칸", "pecan"],
    ["pistachios", "피스타치오"],
    ["macadamia", "마카다미아"],
    ["kiwi fruit", "참다래"],
    ["겨자", "mustard seed"],
    ["celery", "샐러리"],
    ["루핀", "lupin flour"],
    ["peanut allergy", "땅콩"],
    ["땅콩 알레르기", "peanuts"],
    ["Allergic to mango", "mango"],
    ["lactose intolerance", "우유"],
    ["우유 땅콩", "peanuts"],
    ["mango and melon", "melon"],
  ])("finds %j in %j", (label, text) => {
    expect(matchTerm(label, text, { synonyms: getSynonyms(label) })).toHaveLength(1);
  });

  it.each([
    ["gluten", "메밀가루, 보리새우, buckwheat, maltodextrin, fryer oil"],
    ["gluten", "rice. Gluten-free."],
    ["nuts", "nutmeg, coconut, butternut squash, water chestnuts, doughnuts, 코코넛"],
    ["tree nuts", "peanuts, 땅콩"],
    ["almond", "cashew nuts"],
    ["fish", "shellfish, cuttlefish, 오징어 육수, 오징어분말"],
    ["sesame", "들깨, 깨끗한 물"],
  ])("does not find %j in %j", (label, text) => {
    expect(matchTerm(label, text, { synonyms: getSynonyms(label) })).toEqual([]);
  });
});

it("reports a declared member of a group as declared", () => {
  expect(matchTerm("tree nuts", "Contains: almonds.")).toMatchObject([{ matchBasis: "declared" }]);
});

it("reports a group as a probable source of its member", () => {
  expect(matchTerm("almond", "Contains tree nuts")).toMatchObject([{ matchBasis: "probable" }]);
});

it.each([
  ["nuts", "almond"],
  ["peanut and milk", "whey"],
])("keeps the card of %j apart from the Peanut card", (label, text) => {
  expect(matchTerm(label, text, { presetIds: ["peanut"] })).toMatchObject([
    { sourceRef: "custom" },
  ]);
});

it.each(
  Object.entries(KNOWN_ALLERGENS).filter(([id, { names }]) => !isPresetId(id) && names.length > 0),
)("matches every word that the data lists for %s", (_, { names, direct, probable = {} }) => {
  const words = [direct, probable].flatMap((list) =>
    [list.terms, list.prefixes, list.words, list.items].flatMap((terms) => terms ?? []),
  );
  expect(words.filter((word) => matchTerm(names[0], word).length === 0)).toEqual([]);
});

it("suggests seven terms", () => {
  expect(SUGGESTED_TERMS.map(({ label }) => label.en)).toEqual([
    "Sesame",
    "Perilla",
    "Almond",
    "Cashew",
    "Tree nuts",
    "Fish",
    "Gluten",
  ]);
});

describe("splitNames", () => {
  it.each(["", " \n\u3000", "\u200b", "-", ", ()"])("finds no name in %j", (text) => {
    expect(splitNames(text)).toEqual([]);
  });

  it.each([".*", "깨", "E120"])("keeps %j whole", (text) => {
    expect(splitNames(text)).toEqual([text]);
  });
});
