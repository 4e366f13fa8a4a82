import { matchAllergens } from "@/matching/matchAllergens";
import { matchHazards } from "@/matching/matchHazards";
import type { AllergenProfile } from "@/types/allergens";
import type { AllergySignal, HazardSignal, Provenance, RecallSignal } from "@/types/signals";

import { filterIngredientTexts } from "./labelTexts";
import type { LabelText } from "./labelTexts";

/** Derived on every read, so that a stored lookup reflects the current profile. */
export function getAllergySignals(
  profile: AllergenProfile,
  labelTexts: readonly LabelText[],
  recallSignals: readonly RecallSignal[],
): AllergySignal[] {
  const texts = [...labelTexts, ...recallSignals.map(getReasonText)];
  return matchAllergens(profile, texts).flatMap((match) => {
    const matchedText = texts.find(({ id }) => id === match.textId);
    return matchedText ? [{ ...match, ...matchedText.provenance }] : [];
  });
}

export function getHazardSignals(
  labelTexts: readonly LabelText[],
  hazardList: Provenance,
): HazardSignal[] {
  return matchHazards(filterIngredientTexts(labelTexts)).map((match) => ({
    ...match,
    ...hazardList,
  }));
}

function getReasonText({ notice, sourceId, sourceRecordDate, fetchedAt }: RecallSignal): LabelText {
  return {
    id: `recall/${notice.id}`,
    kind: "recallReason",
    text: notice.reason,
    provenance: { sourceId, sourceRecordDate, fetchedAt },
  };
}
