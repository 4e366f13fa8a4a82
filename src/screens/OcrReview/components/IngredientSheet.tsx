import { useState } from "react";
import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { TextField } from "@/components/forms/TextField";
import { Sheet } from "@/components/layout/Sheet";
import { useTranslator } from "@/hooks/useTranslator";

interface IngredientSheetProps {
  title: string;
  initialValue: string;
  onSave: (ingredient: string) => void;
  /** Called after saving too. */
  onClose: () => void;
}

export function IngredientSheet({
  title,
  initialValue,
  onSave,
  onClose,
}: IngredientSheetProps): ReactElement {
  const { t } = useTranslator();
  const [value, setValue] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // One character is a whole ingredient in Korean, as in 밀 (wheat).
  const ingredient = value.trim();

  function saveIngredient(): void {
    setIsSubmitted(true);
    if (!ingredient) return;
    onSave(ingredient);
    onClose();
  }

  return (
    <Sheet title={title} hasUnsavedInput={value !== initialValue} onClose={onClose}>
      <TextField
        isInSheet
        autoFocus
        label={t("scan.chips.fieldLabel")}
        placeholder={t("scan.chips.placeholder")}
        returnKeyType="done"
        submitBehavior="submit"
        value={value}
        error={isSubmitted && !ingredient ? t("scan.chips.emptyError") : undefined}
        onChangeText={setValue}
        onSubmitEditing={saveIngredient}
      />
      <Button label={t("common.save")} onPress={saveIngredient} />
      <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
