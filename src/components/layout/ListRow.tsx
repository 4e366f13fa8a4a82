import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { Icon } from "@/components/media/Icon";
import type { IconName } from "@/components/media/Icon";
import { IconBadge } from "@/components/media/IconBadge";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Applies to the title and to the subtitle. */
  maxLineCount?: number;
  isDestructive?: boolean;
  /** Makes the row a button that ends in `trailingIcon`. */
  onPress?: () => void;
  trailingIcon?: IconName;
  /** The end of a row that is not a button. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  maxLineCount,
  isDestructive,
  onPress,
  trailingIcon = "chevron-right",
  trailing,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const content = (
    <>
      {icon && <IconBadge icon={icon} tone={isDestructive ? "destructive" : "neutral"} />}
      <View style={styles.texts}>
        <Text color={isDestructive ? "destructive" : "text"} numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {!isDestructive && <Icon name={trailingIcon} color={colors.muted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
