import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ExternalLink } from "@/components/buttons/ExternalLink";
import { Card } from "@/components/layout/Card";
import { IconBadge } from "@/components/media/IconBadge";
import { CATEGORY_ICONS } from "@/components/media/icons";
import { Footnote } from "@/components/typography/Footnote";
import { Text } from "@/components/typography/Text";
import { OFFICIAL_URLS } from "@/constants/officialUrls";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/useTranslator";

const SOURCE_BADGES = {
  recall: { icon: CATEGORY_ICONS.recall, tone: "recall" },
  importBlock: { icon: CATEGORY_ICONS.importBan, tone: "importBan" },
  productInfo: { icon: "qrcode" },
  rawMaterial: { icon: "format-list-text" },
  hazardList: { icon: CATEGORY_ICONS.hazard, tone: "hazard" },
} as const;

interface DataSourceCardProps {
  sourceId: keyof typeof SOURCE_BADGES;
  freshness: string;
}

export function DataSourceCard({ sourceId, freshness }: DataSourceCardProps): ReactElement {
  const { t } = useTranslator();
  const hasLink = sourceId !== "hazardList";
  return (
    <Card style={hasLink && styles.cardWithLink}>
      <View style={styles.header}>
        <IconBadge {...SOURCE_BADGES[sourceId]} size={40} />
        <View style={styles.titles}>
          <Text role="heading" weight="semibold">
            {t(`results.source.${sourceId}`)}
          </Text>
          <Text variant="caption" color="muted">
            {t(`settings.sources.publisher.${sourceId}`)}
          </Text>
        </View>
      </View>
      <Text variant="label">{t(`settings.sources.coverage.${sourceId}`)}</Text>
      <Footnote icon="clock-outline">{freshness}</Footnote>
      {hasLink && (
        <ExternalLink label={t("settings.sources.officialPage")} url={OFFICIAL_URLS[sourceId]} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cardWithLink: { paddingBottom: SPACING.xs },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1 },
});
