import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ViewProps, ViewStyle } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";

type CardVariant = "outlined" | "filled" | "dashed";

interface CardProps extends ViewProps {
  /** `dashed` marks something that was not checked. */
  variant?: CardVariant;
}

export function Card({ variant = "outlined", style, ...viewProps }: CardProps): ReactElement {
  const colors = useColors();
  const variantStyles: Record<CardVariant, ViewStyle> = {
    outlined: { backgroundColor: colors.surface, borderColor: colors.border },
    filled: { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant },
    dashed: { borderColor: colors.outline, borderStyle: "dashed" },
  };
  return <View {...viewProps} style={[styles.card, variantStyles[variant], style]} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1 },
});
