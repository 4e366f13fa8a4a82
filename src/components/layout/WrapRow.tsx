import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ViewProps } from "react-native";

import { SPACING } from "@/constants/theme";

/** A row whose children move to the next line on a narrow screen or with large text. */
export function WrapRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
});
