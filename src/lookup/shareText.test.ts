import { TRANSLATORS } from "@/locales/translators";

import { buildLookup, buildProduct, buildStatuses } from "../../test/lookupFixtures";
import { buildShareText } from "./shareText";

function getShareText(overrides) {
  return buildShareText(
    buildLookup(overrides),
    { presetIds: ["milk"], customTerms: [] },
    TRANSLATORS.en,
  );
}

it("says why a section was not checked", () => {
  expect(getShareText({})).toContain("[Hazard]\nNot checked: No ingredient list to check\n");
});

it("reports a failed source instead of no match", () => {
  expect(getShareText({ sourceStatuses: buildStatuses({ recall: "error" }) })).not.toContain(
    "No matching record",
  );
});

it("qualifies the no-match sentence of a partly checked section", () => {
  expect(getShareText({})).toMatch(
    /No matching record(.+\n)+Partly checked: Only the barcode was checked/,
  );
});

it("names the allergens that the Allergy section covers", () => {
  expect(getShareText({ products: [buildProduct()] })).toContain("Your allergen list: Milk");
});
