import { useState } from "react";
import type { ReactElement } from "react";

import { FormButtons } from "@/components/forms/FormButtons";
import { TextField } from "@/components/forms/TextField";
import { Sheet } from "@/components/layout/Sheet";
import { useTranslator } from "@/hooks/useTranslator";

interface IngredientFormProps {
  initialValue: string;
  onSave: (ingredient: string) => void;
  /** Called after saving too. */
  onClose: () => void;
}

export function IngredientSheet({
  title,
  ...formProps
}: IngredientFormProps & { title: string }): ReactElement {
  return (
    <Sheet title={title} onClose={formProps.onClose}>
      <IngredientForm {...formProps} />
    </Sheet>
  );
}

function IngredientForm({ initialValue, onSave, onClose }: IngredientFormProps): ReactElement {
  const { t } = useTranslator();
  const [value, setValue] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // There is no minimum length: one character is a whole ingredient in Korean, as in 밀 (wheat).
  const isBlank = value.trim() === "";

  function saveIngredient(): void {
    setIsSubmitted(true);
    if (isBlank) return;
    onSave(value);
    onClose();
  }

  return (
    <>
      <TextField
        label={t("scan.chips.fieldLabel")}
        placeholder={t("scan.chips.placeholder")}
        enterKeyHint="done"
        value={value}
        error={isSubmitted && isBlank ? t("scan.chips.emptyError") : undefined}
        onChangeText={setValue}
        onSubmitEditing={saveIngredient}
      />
      <FormButtons submitLabel={t("common.save")} onSubmit={saveIngredient} onCancel={onClose} />
    </>
  );
}
