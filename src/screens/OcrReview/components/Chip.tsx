import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { Icon } from "@/components/media/Icon";
import { Text } from "@/components/typography/Text";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useTranslator } from "@/hooks/useTranslator";

interface ChipProps {
  ingredient: string;
  isSelected: boolean;
  onEdit: () => void;
  onRemove: () => void;
}

export function Chip({ ingredient, isSelected, onEdit, onRemove }: ChipProps): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  const borderColor = isSelected ? colors.primary : colors.border;
  return (
    <View style={[styles.chip, { backgroundColor: colors.surface, borderColor }]}>
      <Touchable
        aria-label={t("scan.chips.edit", { ingredient })}
        onPress={onEdit}
        style={styles.editButton}
      >
        <Text variant="label">{ingredient}</Text>
      </Touchable>
      <Touchable
        aria-label={t("scan.chips.remove", { ingredient })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <Icon name="close" size={16} color={colors.muted} />
      </Touchable>
    </View>
  );
}

export function AddChip({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Touchable aria-label={t("scan.chips.addTitle")} onPress={onPress} style={styles.addButton}>
        <Icon name="plus" size={16} color={colors.primary} />
        <Text variant="label" weight="semibold" color="primary">
          {t("scan.chips.add")}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: "row", maxWidth: "100%", borderRadius: RADIUS.sheet, borderWidth: 1 },
  editButton: {
    flexShrink: 1,
    justifyContent: "center",
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  removeButton: { alignItems: "center", justifyContent: "center" },
  addButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
