import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { Icon } from "@/components/media/Icon";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useTranslator } from "@/hooks/useTranslator";

const TABS = [
  { name: "Scan", icon: "barcode-scan" },
  { name: "Type", icon: "keyboard-outline" },
  { name: "History", icon: "history" },
] as const;

export function HomeTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();

  function openTab(name: string): void {
    Keyboard.dismiss();
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? "primary" : "muted";
        const label = t(`home.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => openTab(name)}
            style={[styles.tab, { borderBottomColor: isSelected ? colors.primary : "transparent" }]}
          >
            <Icon name={icon} color={colors[color]} />
            <Text weight="semibold" color={color} maxFontSizeMultiplier={1.25}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: SPACING.lg },
  tab: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 48,
    borderBottomWidth: 3,
  },
});
