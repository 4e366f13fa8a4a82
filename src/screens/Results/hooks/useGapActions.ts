import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { hasPendingSource } from "@/lookup/lookupStatus";
import { needsProductSelection } from "@/lookup/products";
import type { Lookup } from "@/types/lookup";
import type { RootNavigation } from "@/types/navigation";
import { PRODUCT_SOURCE_IDS } from "@/types/records";
import type { SourceId } from "@/types/sources";

/** The ways to supply what a lookup lacks. Each one completes the same lookup. */
export interface GapActions {
  enterName: () => void;
  pickProduct: () => void;
  readLabel: () => void;
  editText: (textIndex: number) => void;
  editProfile: () => void;
  retrySources: (sourceIds: readonly SourceId[]) => void;
}

type SheetName = "name" | "picker" | "none";

interface GapActionState {
  actions: GapActions;
  openSheet: SheetName;
  closeSheet: () => void;
}

export function useGapActions(lookup: Lookup, isNew: boolean): GapActionState {
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const { lookupRunner } = useServices();
  const [requestedSheet, setRequestedSheet] = useState<SheetName>();
  const lookupId = lookup.id;

  // The picker opens by itself once its list is final, until the user opens or closes a sheet.
  const isPickerDue =
    isNew &&
    isFocused &&
    needsProductSelection(lookup) &&
    !hasPendingSource(lookup, PRODUCT_SOURCE_IDS);

  return {
    openSheet: requestedSheet ?? (isPickerDue ? "picker" : "none"),
    closeSheet: () => setRequestedSheet("none"),
    actions: {
      enterName: () => setRequestedSheet("name"),
      pickProduct: () => setRequestedSheet("picker"),
      readLabel: () => navigation.navigate("LabelCapture", { lookupId }),
      editText: (textIndex) => navigation.navigate("IngredientEntry", { lookupId, textIndex }),
      editProfile: () => navigation.navigate("AllergenProfile"),
      retrySources: (sourceIds) => void lookupRunner.retrySources(lookupId, sourceIds),
    },
  };
}
