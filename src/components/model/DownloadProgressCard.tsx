import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Card } from "@/components/layout/Card";
import { WrapRow } from "@/components/layout/WrapRow";
import { Text } from "@/components/typography/Text";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import type { ModelState } from "@/types/explanation";

interface DownloadProgressCardProps {
  state: ModelState;
  title: string;
  description: string;
  percent: number;
}

export function DownloadProgressCard({
  state,
  title,
  description,
  percent,
}: DownloadProgressCardProps): ReactElement {
  const colors = useColors();
  const isRunning = state === "downloading" || state === "verifying";
  const barColor = isRunning ? colors.primary : colors.outline;
  return (
    <Card style={styles.card}>
      <WrapRow style={styles.header}>
        <Text weight="semibold" style={styles.title}>
          {title}
        </Text>
        {state === "verifying" ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Text
            aria-hidden
            variant="label"
            weight="semibold"
            color={isRunning ? "primary" : "muted"}
          >
            {percent}%
          </Text>
        )}
      </WrapRow>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: barColor }]} />
      </View>
      <Text variant="caption" color="muted" style={styles.description}>
        {description}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { justifyContent: "space-between" },
  title: { flexShrink: 1 },
  bar: { height: SPACING.sm, borderRadius: RADIUS.pill, overflow: "hidden" },
  description: { fontVariant: ["tabular-nums"] },
});
