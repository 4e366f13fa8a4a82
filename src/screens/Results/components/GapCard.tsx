import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import type { IconName } from "@/components/media/Icon";
import { useTranslator } from "@/hooks/useTranslator";
import { describeGap } from "@/lookup/describeSection";
import type { CoverageGap } from "@/types/sections";

import type { GapActions } from "../hooks/useGapActions";
import { UncheckedCard } from "./UncheckedCard";

const GAP_BUTTONS = {
  emptyProfile: { icon: "plus", action: "editProfile" },
  customTermScript: { icon: "plus", action: "editProfile" },
  productNotSelected: { icon: "package-variant-closed", action: "pickProduct" },
  noIngredientText: { icon: "text-recognition", action: "readLabel" },
  textWithoutList: { icon: "text-recognition", action: "readLabel" },
  unsupportedLanguage: { icon: "text-recognition", action: "readLabel" },
  noAllergenStatement: { icon: "text-recognition", action: "readLabel" },
  noRecallList: { icon: "refresh", action: "retryRecall" },
  noNameOrBarcode: { icon: "keyboard-outline", action: "enterName" },
  barcodeOnly: { icon: "keyboard-outline", action: "enterName" },
  nameWithoutHangul: { icon: "keyboard-outline", action: "enterName" },
} as const satisfies Record<CoverageGap["reason"], { icon: IconName; action: keyof GapActions }>;

interface GapProps {
  gap: CoverageGap;
  actions: GapActions;
}

export function GapCard({ gap, actions }: GapProps): ReactElement {
  return (
    <UncheckedCard {...describeGap(gap, useTranslator())}>
      <GapButton gap={gap} actions={actions} />
    </UncheckedCard>
  );
}

export function GapButton({ gap, actions }: GapProps): ReactElement {
  const { t } = useTranslator();
  const { icon, action } = GAP_BUTTONS[gap.reason];
  return (
    <Button
      isCompact
      variant="secondary"
      icon={icon}
      label={t(`results.gap.${gap.reason}.action`)}
      onPress={actions[action]}
    />
  );
}
