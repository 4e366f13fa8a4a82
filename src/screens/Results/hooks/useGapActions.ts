import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { hasPendingSource } from "@/lookup/lookupStatus";
import { getSearchedName, needsProductSelection } from "@/lookup/products";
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
  retryRecall: () => void;
  retrySources: (sourceIds: readonly SourceId[]) => void;
}

type SheetName = "name" | "picker";

interface GapActionState {
  actions: GapActions;
  openSheet: SheetName | undefined;
  closeSheet: () => void;
}

export function useGapActions(lookup: Lookup, isNew: boolean): GapActionState {
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const { lookupRunner } = useServices();
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const [offeredName, setOfferedName] = useState(isNew ? undefined : getSearchedName(lookup));
  const lookupId = lookup.id;

  // The picker opens by itself once per searched name, when its list is final.
  const isPickerDue =
    needsProductSelection(lookup) &&
    !hasPendingSource(lookup, PRODUCT_SOURCE_IDS) &&
    lookup.userTexts.length === 0;
  if (isPickerDue && isFocused && !openSheet && offeredName !== getSearchedName(lookup)) {
    setOfferedName(getSearchedName(lookup));
    setOpenSheet("picker");
  }

  return {
    openSheet,
    closeSheet: () => setOpenSheet(undefined),
    actions: {
      enterName: () => setOpenSheet("name"),
      pickProduct: () => setOpenSheet("picker"),
      readLabel: () => navigation.navigate("LabelCapture", { lookupId }),
      editText: (textIndex) => navigation.navigate("IngredientEntry", { lookupId, textIndex }),
      editProfile: () => navigation.navigate("AllergenProfile"),
      retryRecall: () => void lookupRunner.retrySources(lookupId, ["recall"]),
      retrySources: (sourceIds) => void lookupRunner.retrySources(lookupId, sourceIds),
    },
  };
}
