import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { NoticeStrip } from "@/components/feedback/NoticeStrip";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTranslator } from "@/hooks/useTranslator";
import type { Section } from "@/types/sections";

import { CoverageCard } from "./CoverageCard";

interface ExplanationLayoutProps {
  title: string;
  subtitle: string;
  sections: readonly Section[];
  children: ReactNode;
}

/** Adds the parts that the app, never the model, is responsible for: coverage and the footer. */
export function ExplanationLayout({
  title,
  subtitle,
  sections,
  children,
}: ExplanationLayoutProps): ReactElement {
  const { t } = useTranslator();
  useAnnouncement(subtitle);
  return (
    <>
      <ScrollBody>
        <View style={styles.header}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="label" color="muted">
            {subtitle}
          </Text>
        </View>
        {children}
        <CoverageCard sections={sections} />
      </ScrollBody>
      <NoticeStrip message={t("explanation.footer")} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
});
