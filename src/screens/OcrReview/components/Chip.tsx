import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { Icon } from "@/components/media/Icon";
import { Text } from "@/components/typography/Text";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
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
        style={styles.name}
      >
        <Text variant="label">{ingredient}</Text>
      </Touchable>
      <Touchable
        aria-label={t("scan.chips.remove", { ingredient })}
        onPress={onRemove}
        style={styles.action}
      >
        <Icon name="close" size={16} color={colors.muted} />
      </Touchable>
    </View>
  );
}

interface RemovedChipProps {
  ingredient: string;
  onRestore: () => void;
}

/** As wide as the chip that it replaces, so that a double tap cannot remove the next chip too. */
export function RemovedChip({ ingredient, onRestore }: RemovedChipProps): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  useAnnouncement(t("scan.chips.removed", { ingredient }));
  return (
    <Touchable
      aria-label={t("scan.chips.restore", { ingredient })}
      onPress={onRestore}
      style={[styles.chip, styles.removedChip, { borderColor: colors.outline }]}
    >
      <View style={styles.name}>
        <Text variant="label" color="muted" style={styles.removedName}>
          {ingredient}
        </Text>
      </View>
      <View style={styles.action}>
        <Icon name="undo" size={18} color={colors.primary} />
      </View>
    </Touchable>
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
  name: {
    flexShrink: 1,
    justifyContent: "center",
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  action: { width: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  removedChip: { borderStyle: "dashed" },
  removedName: { textDecorationLine: "line-through" },
  addButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
