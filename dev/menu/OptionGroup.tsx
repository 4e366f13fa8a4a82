import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { WrapRow } from "@/components/layout/WrapRow";
import { GroupTitle } from "@/components/typography/GroupTitle";
import { Text } from "@/components/typography/Text";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";

interface OptionGroupProps {
  title: string;
  options: readonly string[];
  selectedOption: string;
  onSelect: (option: string) => void;
}

export function OptionGroup({
  title,
  options,
  selectedOption,
  onSelect,
}: OptionGroupProps): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <GroupTitle>{title}</GroupTitle>
      <WrapRow>
        {options.map((option) => {
          const isSelected = option === selectedOption;
          const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(option)}
              style={[styles.option, { backgroundColor }]}
            >
              <Text variant="label" weight="semibold" color={isSelected ? "onPrimary" : "text"}>
                {option}
              </Text>
            </Touchable>
          );
        })}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  option: { justifyContent: "center", paddingHorizontal: SPACING.md, borderRadius: RADIUS.button },
});
