import { Children } from "react";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { SPACING } from "@/constants/theme";

/** Below this window width, divided by the font scale, two columns would break words. */
const MIN_TWO_COLUMN_WIDTH = 290;

/** Two equal columns, or one with large text. */
export function Grid({ children }: PropsWithChildren): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale < MIN_TWO_COLUMN_WIDTH ? "100%" : "50%";
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: cellWidth }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
