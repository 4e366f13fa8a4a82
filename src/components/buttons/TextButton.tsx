import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/media/Icon";
import type { IconName } from "@/components/media/Icon";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";

import { Touchable } from "./Touchable";

interface TextButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  role?: "button" | "link";
}

export function TextButton({
  label,
  icon,
  onPress,
  role = "button",
}: TextButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable role={role} aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Text variant="label" weight="semibold" color="primary" style={styles.label}>
        {label}
      </Text>
      <Icon name={icon} size={16} color={colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: SPACING.xs,
    maxWidth: "100%",
  },
  label: { flexShrink: 1 },
});
