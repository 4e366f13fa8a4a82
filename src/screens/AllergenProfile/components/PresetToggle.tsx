import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { CheckboxIcon } from "@/components/forms/CheckboxIcon";
import { WrapRow } from "@/components/layout/WrapRow";
import { Text } from "@/components/typography/Text";
import { BUTTON_HEIGHT, RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useTranslator } from "@/hooks/useTranslator";
import type { LocalizedText } from "@/types/common";

interface PresetToggleProps {
  label: LocalizedText;
  isEnabled: boolean;
  onPress: () => void;
}

/** Shows the name in both languages, so that the user can find it on any label. */
export function PresetToggle({ label, isEnabled, onPress }: PresetToggleProps): ReactElement {
  const { language } = useTranslator();
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-label={label[language]}
      aria-checked={isEnabled}
      onPress={onPress}
      style={[
        styles.toggle,
        isEnabled
          ? { backgroundColor: colors.allergyTint, borderColor: colors.allergy }
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <WrapRow style={styles.names}>
        <Text weight="semibold" color={isEnabled ? "allergy" : "text"} style={styles.name}>
          {label[language]}
        </Text>
        <Text variant="caption" color={isEnabled ? "allergy" : "muted"} style={styles.name}>
          {label[language === "en" ? "ko" : "en"]}
        </Text>
      </WrapRow>
      <CheckboxIcon isChecked={isEnabled} checkedColor="allergy" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  names: { flex: 1, alignItems: "baseline", columnGap: SPACING.xs, rowGap: 0 },
  name: { flexShrink: 1 },
});
