import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { Icon } from "@/components/media/Icon";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useAllergenProfile } from "@/hooks/useAllergenProfile";
import { useTranslator } from "@/hooks/useTranslator";
import { getProfileLabels } from "@/lookup/allergenProfile";

/** Names the allergens that the Allergy section covers; it says nothing about any other. */
export function ProfileSummary({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t, language } = useTranslator();
  const colors = useColors();
  const labels = getProfileLabels(useAllergenProfile(), language);
  if (labels.length === 0) return null;

  return (
    <Touchable accessibilityHint={t("results.editProfile")} onPress={onPress} style={styles.row}>
      <Text variant="label" color="muted" style={styles.names}>
        {t("results.lookedFor", { names: labels.join(", ") })}
      </Text>
      <Icon name="pencil-outline" color={colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  names: { flex: 1 },
});
