import type { ReactElement, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";
import type { ScrollViewProps } from "react-native";

import { SPACING } from "@/constants/theme";

interface ScrollBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling, padded part of a screen. */
export function ScrollBody({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollBodyProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
});
