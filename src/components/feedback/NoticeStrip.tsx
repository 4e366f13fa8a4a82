import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/media/Icon";
import type { IconName } from "@/components/media/Icon";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";

interface NoticeStripProps {
  message: string;
  icon?: IconName;
  isProminent?: boolean;
}

/** A full-width line that stays outside a screen's scrolling body. */
export function NoticeStrip({
  message,
  icon = "information-outline",
  isProminent,
}: NoticeStripProps): ReactElement {
  const colors = useColors();
  const foreground = isProminent ? "onInverseSurface" : "muted";
  return (
    <View
      style={[
        styles.strip,
        { backgroundColor: isProminent ? colors.inverseSurface : colors.surfaceVariant },
      ]}
    >
      <Icon name={icon} size={14} color={colors[foreground]} />
      <Text
        variant="caption"
        weight={isProminent ? "semibold" : "regular"}
        color={foreground}
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  message: { flexShrink: 1 },
});
