import {
  findUncheckedCustomTerms,
  hasAllergenStatement,
  hasIngredientList,
  isLanguageSupported,
} from "@/matching/coverage";
import type { AllergenProfile } from "@/types/allergens";
import type { Lookup } from "@/types/lookup";
import type { CoverageGap } from "@/types/sections";
import { hasHangul } from "@/utils/hasHangul";

import { filterIngredientTexts, isUserText } from "./labelTexts";
import type { LabelText } from "./labelTexts";
import { getTypedNames } from "./matchLists";
import { getSelectedProducts, needsProductSelection } from "./products";

/** Gaps that leave a section partly checked. Any other leaves it not checked. */
const PARTIAL_GAP_REASONS: readonly CoverageGap["reason"][] = [
  "barcodeOnly",
  "nameWithoutHangul",
  "noAllergenStatement",
  "customTermScript",
  "noRecallList",
];

export function isPartialGap({ reason }: CoverageGap): boolean {
  return PARTIAL_GAP_REASONS.includes(reason);
}

export function getRecallGaps(lookup: Lookup): CoverageGap[] {
  const typedNames = getTypedNames(lookup);
  if (getSelectedProducts(lookup).length > 0 || typedNames.some(hasHangul)) return [];
  if (typedNames.length > 0) return [{ reason: "nameWithoutHangul" }];
  return [{ reason: lookup.kind === "barcode" ? "barcodeOnly" : "noNameOrBarcode" }];
}

/** A user's text may be another part of the pack, such as the nutrition table. */
export function filterIngredientLists(texts: readonly LabelText[]): LabelText[] {
  return filterIngredientTexts(texts).filter(
    (text) => !isUserText(text) || hasIngredientList(text),
  );
}

/** Returns the gaps shared by the three sections that search the ingredient lists. */
export function getTextGaps(lookup: Lookup, ingredientLists: readonly LabelText[]): CoverageGap[] {
  if (ingredientLists.length === 0) {
    if (needsProductSelection(lookup)) return [{ reason: "productNotSelected" }];
    return [{ reason: lookup.userTexts.length > 0 ? "textWithoutList" : "noIngredientText" }];
  }
  // The user answers an unsupported language by adding a list, so their latest list decides.
  const latestUserList = ingredientLists.findLast(isUserText);
  const decisiveLists = latestUserList ? [latestUserList] : ingredientLists;
  const isSupported = decisiveLists.every(({ text }) => isLanguageSupported(text));
  return isSupported ? [] : [{ reason: "unsupportedLanguage" }];
}

/** Returns what the Allergy section lacks although the ingredient text could be searched. */
export function getAllergyGaps(
  profile: AllergenProfile,
  texts: readonly LabelText[],
): CoverageGap[] {
  const gaps: CoverageGap[] = [];
  if (!hasAllergenStatement(texts)) gaps.push({ reason: "noAllergenStatement" });

  const uncheckedTerms = filterIngredientTexts(texts).flatMap(({ text }) =>
    findUncheckedCustomTerms(profile.customTerms, text),
  );
  const termLabels = [...new Set(uncheckedTerms.map(({ label }) => label))];
  if (termLabels.length > 0) gaps.push({ reason: "customTermScript", termLabels });
  return gaps;
}
