import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconBadge } from "@/components/media/IconBadge";
import { CATEGORY_ICONS } from "@/components/media/icons";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/useTranslator";
import type { SignalCategory } from "@/types/signals";

export function CategoryBlock({
  category,
  children,
}: PropsWithChildren<{ category: SignalCategory }>): ReactElement {
  const { t } = useTranslator();
  return (
    <View style={styles.block}>
      <View style={styles.header}>
        <IconBadge icon={CATEGORY_ICONS[category]} tone={category} />
        <Text role="heading" weight="semibold" style={styles.title}>
          {t(`common.category.${category}`)}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm, padding: SPACING.lg },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
});
