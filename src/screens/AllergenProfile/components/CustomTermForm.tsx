import { useState } from "react";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { ChoiceChip } from "@/components/buttons/ChoiceChip";
import { useSnackbar } from "@/components/feedback/SnackbarHost";
import { FormButtons } from "@/components/forms/FormButtons";
import { TextField } from "@/components/forms/TextField";
import { WrapRow } from "@/components/layout/WrapRow";
import { useServices } from "@/contexts/ServicesContext";
import { useAllergenProfile, useUpdateAllergenProfile } from "@/hooks/useAllergenProfile";
import { useTranslator } from "@/hooks/useTranslator";
import { removeCustomTerm, upsertCustomTerm } from "@/lookup/allergenProfile";
import { parseCustomTerm } from "@/lookup/parseCustomTerm";
import { SUGGESTED_TERMS, getSuggestedSynonyms } from "@/matching/allergenTerms";
import type { CustomTerm } from "@/types/allergens";

interface CustomTermFormProps {
  /** The term to edit; undefined adds one. */
  term: CustomTerm | undefined;
  onClose: () => void;
}

export function CustomTermForm({ term, onClose }: CustomTermFormProps): ReactElement {
  const { t, language } = useTranslator();
  const { createId } = useServices();
  const updateProfile = useUpdateAllergenProfile();
  const showSnackbar = useSnackbar();
  const [termId] = useState(() => term?.id ?? createId());
  const [label, setLabel] = useState(term?.label ?? "");
  const [typedSynonyms, setTypedSynonyms] = useState(term?.synonyms.join(", "));
  const [isSubmitted, setIsSubmitted] = useState(false);

  // Suggested names follow the label until the user edits them.
  const synonymText = typedSynonyms ?? getSuggestedSynonyms(label).join(", ");
  const otherTerms = useAllergenProfile().customTerms.filter(({ id }) => id !== termId);
  const parsed = parseCustomTerm(label, synonymText, otherTerms);
  const errorMessage =
    isSubmitted && parsed.error ? t(`settings.profile.error.${parsed.error}`) : undefined;
  const isSynonymError = parsed.error === "longSynonyms";

  function selectSuggestion(name: string): void {
    setLabel(name);
    setTypedSynonyms(undefined);
  }

  function saveTerm(): void {
    setIsSubmitted(true);
    if (parsed.error) return;
    updateProfile((profile) => upsertCustomTerm(profile, { id: termId, ...parsed.term }), {
      onSuccess: onClose,
    });
  }

  function deleteTerm(deletedTerm: CustomTerm): void {
    const restoreTerm = (): void =>
      updateProfile((profile) => upsertCustomTerm(profile, deletedTerm));
    updateProfile((profile) => removeCustomTerm(profile, termId), {
      onSuccess: () => {
        onClose();
        showSnackbar({
          message: t("settings.profile.deleted", { label: deletedTerm.label }),
          action: { label: t("common.undo"), onPress: restoreTerm },
        });
      },
    });
  }

  return (
    <>
      {!term && (
        <WrapRow role="radiogroup" style={styles.suggestions}>
          {SUGGESTED_TERMS.map((suggestion) => suggestion.label[language]).map((name) => (
            <ChoiceChip
              key={name}
              label={name}
              isSelected={name === label}
              onPress={() => selectSuggestion(name)}
            />
          ))}
        </WrapRow>
      )}
      <TextField
        label={t("settings.profile.label")}
        placeholder={t("settings.profile.labelPlaceholder")}
        value={label}
        onChangeText={setLabel}
        error={isSynonymError ? undefined : errorMessage}
      />
      <TextField
        multiline
        label={t("settings.profile.synonymsLabel")}
        placeholder={t("settings.profile.synonymsPlaceholder")}
        value={synonymText}
        onChangeText={setTypedSynonyms}
        error={isSynonymError ? errorMessage : undefined}
      />
      <FormButtons submitLabel={t("common.save")} onSubmit={saveTerm} onCancel={onClose} />
      {term && (
        <Button
          variant="destructiveTint"
          icon="trash-can-outline"
          label={t("common.delete")}
          onPress={() => deleteTerm(term)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { rowGap: 0 },
});
