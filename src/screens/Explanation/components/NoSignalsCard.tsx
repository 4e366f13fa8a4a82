import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/layout/Card";
import { Divider } from "@/components/layout/Divider";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { isFullyChecked } from "@/explanation/explanationInput";
import { useTranslator } from "@/hooks/useTranslator";
import type { Section } from "@/types/sections";

import { SectionStateRow } from "./SectionStateRow";

export function NoSignalsCard({ sections }: { sections: readonly Section[] }): ReactElement {
  const { t } = useTranslator();
  const checkedSections = sections.filter(isFullyChecked);
  return (
    <Card style={styles.card}>
      {checkedSections.map((section) => (
        <SectionStateRow key={section.category} section={section} />
      ))}
      {checkedSections.length === 0 && <Text>{t("explanation.noSignals.nothingChecked")}</Text>}
      <Divider />
      <Text>{t("common.verifyAdvice")}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
