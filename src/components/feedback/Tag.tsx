import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/media/Icon";
import type { IconName } from "@/components/media/Icon";
import { Text } from "@/components/typography/Text";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useToneColors } from "@/hooks/useToneColors";
import type { Tone } from "@/hooks/useToneColors";

export interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Marks something that was not checked. */
  isDashed?: boolean;
}

export function Tag({ label, icon, tone = "neutral", isDashed }: TagProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = useToneColors(tone);
  return (
    <View
      style={[
        styles.tag,
        isDashed
          ? { borderColor: colors.outline, borderStyle: "dashed" }
          : { borderColor: background, backgroundColor: background },
      ]}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" weight="semibold" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
