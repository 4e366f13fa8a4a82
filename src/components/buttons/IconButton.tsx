import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

import { Icon } from "@/components/media/Icon";
import type { IconName } from "@/components/media/Icon";
import { useColors } from "@/contexts/ColorSchemeContext";

import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, style }: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, style]}>
      <Icon name={icon} size={24} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
