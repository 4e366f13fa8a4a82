import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/typography/Text";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";

import { Touchable } from "./Touchable";

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single choice. */
export function ChoiceChip({ label, isSelected, onPress }: ChoiceChipProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.inverseSurface : colors.surface;
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.pill,
          { backgroundColor, borderColor: isSelected ? backgroundColor : colors.border },
        ]}
      >
        <Text variant="label" weight="semibold" color={isSelected ? "onInverseSurface" : "text"}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  pill: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm - 1,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
