import { PRESET_ALLERGEN_IDS } from "@/types/allergens";

import { ALLERGEN_DEFINITIONS } from "./allergenDefinitions";
import { PRESET_ALLERGENS, getSuggestedSynonyms } from "./allergenTerms";
import { matchAllergens } from "./matchAllergens";

it("lists each of the 22 presets once", () => {
  expect(PRESET_ALLERGENS.map(({ id }) => id).sort()).toEqual([...PRESET_ALLERGEN_IDS].sort());
});

it.each(PRESET_ALLERGEN_IDS)("matches every name and term that the data lists for %s", (id) => {
  const { names, direct, probable = {} } = ALLERGEN_DEFINITIONS[id];
  const terms = [direct, probable].flatMap((list) =>
    [list.terms, list.prefixes, list.words, list.items].flatMap((words) => words ?? []),
  );
  const profile = { presetIds: [id], customTerms: [] };
  const unmatched = [...names, ...terms].filter(
    (text) => matchAllergens(profile, [{ id: "label", kind: "ingredients", text }]).length === 0,
  );
  expect(unmatched).toEqual([]);
});

describe("getSuggestedSynonyms", () => {
  it.each([
    [" Sesame ", "참깨"],
    ["들깨", "perilla"],
    ["almonds", "아몬드"],
    ["캐슈넛", "cashew"],
  ])("suggests for %j its name in the other language", (label, expected) => {
    expect(getSuggestedSynonyms(label)).toContain(expected);
  });

  it("omits the label itself", () => {
    expect(getSuggestedSynonyms("Sesame")).not.toContain("sesame");
  });

  it("suggests nothing for another food", () => {
    expect(getSuggestedSynonyms("kiwi")).toEqual([]);
  });
});
