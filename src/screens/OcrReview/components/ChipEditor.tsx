import { useState } from "react";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TextButton } from "@/components/buttons/TextButton";
import { WrapRow } from "@/components/layout/WrapRow";
import { GroupTitle } from "@/components/typography/GroupTitle";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslator } from "@/hooks/useTranslator";
import { addChip, removeChip, replaceChip, splitIngredients } from "@/matching/ingredientChips";
import type { IngredientChip } from "@/matching/ingredientChips";

import { AddChip, Chip } from "./Chip";
import { IngredientSheet } from "./IngredientSheet";

interface ChipEditorProps {
  text: string;
  onChangeText: (text: string) => void;
}

interface ChipRemoval {
  ingredient: string;
  textBefore: string;
  textAfter: string;
}

/** The chips are derived from `text` and every edit rewrites `text`, so the two always agree. */
export function ChipEditor({ text, onChangeText }: ChipEditorProps): ReactElement {
  const { t } = useTranslator();
  const [editedChip, setEditedChip] = useState<IngredientChip>();
  const [isAdding, setIsAdding] = useState(false);
  const [removal, setRemoval] = useState<ChipRemoval>();
  const chips = splitIngredients(text);
  // Undo after a later edit would discard that edit.
  const canUndo = removal?.textAfter === text;
  const removalMessage = canUndo
    ? t("scan.chips.removed", { ingredient: removal.ingredient })
    : undefined;
  useAnnouncement(removalMessage);

  function handleRemove(chip: IngredientChip): void {
    const textAfter = removeChip(text, chip);
    setRemoval({ ingredient: chip.text, textBefore: text, textAfter });
    onChangeText(textAfter);
  }

  return (
    <View style={styles.editor}>
      <WrapRow style={styles.spacedRow}>
        <GroupTitle>{t("scan.chips.count", { count: chips.length })}</GroupTitle>
        {chips.length > 0 && (
          <Text variant="caption" color="muted">
            {t("scan.chips.hint")}
          </Text>
        )}
      </WrapRow>
      <WrapRow>
        {chips.map((chip, index) => (
          <Chip
            key={index}
            ingredient={chip.text}
            isSelected={chip.start === editedChip?.start}
            onEdit={() => setEditedChip(chip)}
            onRemove={() => handleRemove(chip)}
          />
        ))}
        <AddChip onPress={() => setIsAdding(true)} />
      </WrapRow>
      {canUndo && (
        <WrapRow style={styles.spacedRow}>
          <Text variant="label" color="muted">
            {removalMessage}
          </Text>
          <TextButton
            icon="undo"
            label={t("scan.chips.undo")}
            onPress={() => onChangeText(removal.textBefore)}
          />
        </WrapRow>
      )}
      {editedChip && (
        <IngredientSheet
          title={t("scan.chips.editTitle")}
          initialValue={editedChip.text}
          onSave={(ingredient) => onChangeText(replaceChip(text, editedChip, ingredient))}
          onClose={() => setEditedChip(undefined)}
        />
      )}
      {isAdding && (
        <IngredientSheet
          title={t("scan.chips.addTitle")}
          initialValue=""
          onSave={(ingredient) => onChangeText(addChip(text, ingredient))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm },
  spacedRow: { justifyContent: "space-between" },
});
