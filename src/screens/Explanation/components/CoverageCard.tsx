import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/layout/Card";
import { GroupTitle } from "@/components/typography/GroupTitle";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { isFullyChecked } from "@/explanation/explanationInput";
import { useTranslator } from "@/hooks/useTranslator";
import type { Section } from "@/types/sections";

import { SectionStateRow } from "./SectionStateRow";

/** Names the sections about which an explanation's silence must not be read as "no match". */
export function CoverageCard({ sections }: { sections: readonly Section[] }): ReactElement | null {
  const { t } = useTranslator();
  const incompleteSections = sections.filter(
    (section) => section.state !== "pending" && !isFullyChecked(section),
  );
  if (incompleteSections.length === 0) return null;
  return (
    <Card variant="dashed" style={styles.card}>
      <GroupTitle>{t("explanation.coverage.title")}</GroupTitle>
      {incompleteSections.map((section) => (
        <SectionStateRow key={section.category} section={section} />
      ))}
      <Text variant="caption" color="muted">
        {t("explanation.coverage.description")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
