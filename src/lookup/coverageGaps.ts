import {
  findUncheckedCustomTerms,
  hasAllergenStatement,
  isLanguageSupported,
} from "@/matching/coverage";
import type { AllergenProfile } from "@/types/allergens";
import type { Lookup } from "@/types/lookup";
import type { CoverageGap } from "@/types/sections";

import { filterIngredientTexts } from "./labelTexts";
import type { LabelText } from "./labelTexts";
import { getTypedNames } from "./matchLists";
import { getSelectedProducts, needsProductSelection } from "./products";
import { hasHangul } from "@/utils/hasHangul";

/** Gaps that leave a section partly checked. Any other leaves it not checked. */
const PARTIAL_GAP_REASONS: readonly CoverageGap["reason"][] = [
  "barcodeOnly",
  "nameWithoutHangul",
  "noAllergenStatement",
  "customTermScript",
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

/** Returns the gaps shared by the three sections that search the ingredient text. */
export function getTextGaps(lookup: Lookup, texts: readonly LabelText[]): CoverageGap[] {
  const ingredientTexts = filterIngredientTexts(texts);
  if (ingredientTexts.length === 0) {
    return [{ reason: needsProductSelection(lookup) ? "productNotSelected" : "noIngredientText" }];
  }
  // The user answers an unsupported language by adding text, so their latest text decides.
  const decisiveTexts = lookup.userTexts.length > 0 ? lookup.userTexts.slice(-1) : ingredientTexts;
  const isSupported = decisiveTexts.every(({ text }) => isLanguageSupported(text));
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
