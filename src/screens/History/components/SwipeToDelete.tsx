import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Touchable } from "@/components/buttons/Touchable";
import { Icon } from "@/components/media/Icon";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useTranslator } from "@/hooks/useTranslator";

/** The revealed button is hidden from screen readers, which use the row's delete action. */
export function SwipeToDelete({
  onDelete,
  children,
}: PropsWithChildren<{ onDelete: () => void }>): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <Touchable
          aria-hidden
          onPress={onDelete}
          style={[styles.action, { backgroundColor: colors.destructive }]}
        >
          <Icon name="trash-can-outline" size={22} color={colors.onDestructive} />
          <Text variant="caption" weight="semibold" color="onDestructive">
            {t("common.delete")}
          </Text>
        </Touchable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    minWidth: 80,
    paddingHorizontal: SPACING.sm,
  },
});
