import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/contexts/ColorSchemeContext";
import { useToneColors } from "@/hooks/useToneColors";
import type { Tone } from "@/hooks/useToneColors";

import { Icon } from "./Icon";
import type { IconName } from "./Icon";

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = "neutral", size = 32 }: IconBadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = useToneColors(tone);
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: background },
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.55)}
        color={tone === "neutral" ? colors.text : foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
});
