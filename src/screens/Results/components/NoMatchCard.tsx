import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/layout/Card";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/useTranslator";
import { describeSource } from "@/lookup/describeSignal";
import type { Section } from "@/types/sections";

import { CachedListTag } from "./CachedListTag";

export function NoMatchCard({ section }: { section: Section }): ReactElement {
  const translator = useTranslator();
  return (
    <Card variant="filled" style={styles.card}>
      <Text variant="label">{translator.t("results.noMatch")}</Text>
      {section.checkedSources.map((source) => (
        <Text key={source.sourceId} variant="caption" color="muted">
          {describeSource(source, translator)}
        </Text>
      ))}
      <CachedListTag fetchedAt={section.cachedListAt} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
