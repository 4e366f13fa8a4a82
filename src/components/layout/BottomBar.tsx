import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ViewProps } from "react-native";

import { SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";

/** Holds a screen's main action below its scrolling body. */
export function BottomBar({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  return <View {...viewProps} style={[styles.bar, { borderTopColor: colors.border }, style]} />;
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
});
