import checklistItems from "@/data/checklist.json";
import { isKoreanBarcode } from "@/matching/barcodes";
import type { AllergenProfile } from "@/types/allergens";
import type { LocalizedText } from "@/types/common";
import type { Lookup } from "@/types/lookup";
import { hasHangul } from "@/utils/hasHangul";

import { isProfileEmpty } from "./allergenProfile";
import { filterIngredientTexts, getLabelTexts } from "./labelTexts";

interface ChecklistItem {
  id: string;
  text: LocalizedText;
}

export function getChecklistItems(lookup: Lookup, profile: AllergenProfile): ChecklistItem[] {
  const isApplicable: Record<string, boolean> = {
    all: true,
    allergy: !isProfileEmpty(profile),
    imported: isLikelyImported(lookup),
  };
  return checklistItems.filter(({ appliesTo }) => isApplicable[appliesTo]);
}

function isLikelyImported(lookup: Lookup): boolean {
  const hasImportBanSignal = (lookup.listMatches.importBlock?.signals.length ?? 0) > 0;
  const hasForeignBarcode = lookup.kind === "barcode" && !isKoreanBarcode(lookup.query);
  const hasForeignText = filterIngredientTexts(getLabelTexts(lookup)).some(
    ({ text }) => !hasHangul(text),
  );
  return hasImportBanSignal || hasForeignBarcode || hasForeignText;
}
