import { useState } from "react";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { WrapRow } from "@/components/layout/WrapRow";
import { GroupTitle } from "@/components/typography/GroupTitle";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/useTranslator";
import { addChip, removeChip, replaceChip, splitIngredients } from "@/matching/ingredientChips";
import type { IngredientChip } from "@/matching/ingredientChips";

import { AddChip, Chip, RemovedChip } from "./Chip";
import { IngredientSheet } from "./IngredientSheet";

interface ChipEditorProps {
  text: string;
  onChangeText: (text: string) => void;
}

interface ChipRemoval {
  ingredient: string;
  chipIndex: number;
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

  function handleRemove(chip: IngredientChip, chipIndex: number): void {
    const textAfter = removeChip(text, chip);
    setRemoval({ ingredient: chip.text, chipIndex, textBefore: text, textAfter });
    onChangeText(textAfter);
  }

  const chipElements = chips.map((chip, index) => (
    <Chip
      key={index}
      ingredient={chip.text}
      isSelected={chip.start === editedChip?.start}
      onEdit={() => setEditedChip(chip)}
      onRemove={() => handleRemove(chip, index)}
    />
  ));
  // Restoring after a later edit would discard that edit.
  if (removal?.textAfter === text) {
    chipElements.splice(
      removal.chipIndex,
      0,
      <RemovedChip
        key="removed"
        ingredient={removal.ingredient}
        onRestore={() => onChangeText(removal.textBefore)}
      />,
    );
  }

  return (
    <View style={styles.editor}>
      <WrapRow style={styles.header}>
        <GroupTitle>{t("scan.chips.count", { count: chips.length })}</GroupTitle>
        {chips.length > 0 && (
          <Text variant="caption" color="muted">
            {t("scan.chips.hint")}
          </Text>
        )}
      </WrapRow>
      <WrapRow>
        {chipElements}
        <AddChip onPress={() => setIsAdding(true)} />
      </WrapRow>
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
  header: { justifyContent: "space-between" },
});
