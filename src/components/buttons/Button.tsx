import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

import { Icon } from "@/components/media/Icon";
import type { IconName } from "@/components/media/Icon";
import { Text } from "@/components/typography/Text";
import { BUTTON_HEIGHT, RADIUS, SPACING } from "@/constants/theme";
import type { ColorToken } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";

import { Touchable } from "./Touchable";

const VARIANT_COLORS = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "surfaceVariant", foreground: "text" },
  destructive: { background: "destructive", foreground: "onDestructive" },
  destructiveTint: { background: "destructiveTint", foreground: "destructive" },
  inverse: { background: "inverseSurface", foreground: "onInverseSurface" },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  /** A smaller button, for use inside a card. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      style={[
        styles.button,
        !isCompact && styles.fullSize,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={colors[foreground]} />
      )}
      <Text
        variant={isCompact ? "label" : "body"}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  fullSize: { minHeight: BUTTON_HEIGHT },
  label: { flexShrink: 1 },
});
