import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconBadge } from "@/components/media/IconBadge";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/useTranslator";

import { Text } from "./Text";

const NOTICES = [
  { key: "independent", icon: "bank-off-outline" },
  { key: "reference", icon: "file-search-outline" },
  { key: "noJudgment", icon: "scale-balance" },
] as const;

export function DisclaimerNotices(): ReactElement {
  const { t } = useTranslator();
  return (
    <View style={styles.list}>
      {NOTICES.map(({ key, icon }) => (
        <View key={key} style={styles.notice}>
          <IconBadge icon={icon} size={44} />
          <View style={styles.texts}>
            <Text role="heading" weight="semibold">
              {t(`home.disclaimer.${key}.title`)}
            </Text>
            <Text variant="label" color="muted">
              {t(`home.disclaimer.${key}.body`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  notice: { flexDirection: "row", gap: SPACING.md },
  texts: { flex: 1 },
});
