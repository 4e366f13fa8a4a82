import { buildLookup, buildUserTexts } from "../../test/lookupFixtures";
import { getChecklistItems } from "./checklist";

function getItemIds(overrides, presetIds = []) {
  return getChecklistItems(buildLookup(overrides), { presetIds, customTerms: [] }).map(
    ({ id }) => id,
  );
}

it("has only the general items for a Korean product and an empty profile", () => {
  expect(getItemIds({})).toEqual(["compareNotices", "useByDate", "packDamage"]);
});

it("adds the allergy items when the profile is not empty", () => {
  expect(getItemIds({}, ["milk"])).toContain("allergenStatement");
});

it.each([
  ["a barcode without the 880 prefix", { query: "00012345678905" }],
  ["ingredient text without Hangul", { userTexts: buildUserTexts("rice flour") }],
  [
    "an import-ban signal",
    { listMatches: { importBlock: { signals: [{ category: "importBan" }] } } },
  ],
])("adds the import items for %s", (_description, overrides) => {
  expect(getItemIds(overrides)).toContain("koreanLabel");
});
