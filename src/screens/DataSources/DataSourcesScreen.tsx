import type { ReactElement } from "react";

import { Card } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { TopBar } from "@/components/layout/TopBar";
import { GroupTitle } from "@/components/typography/GroupTitle";
import { Text } from "@/components/typography/Text";
import { useListFetchedAt } from "@/hooks/useListFetchedAt";
import { useTranslator } from "@/hooks/useTranslator";

import { DataSourceCard } from "./components/DataSourceCard";

const CREDITS = ["data", "cities", "font", "icons"] as const;

export function DataSourcesScreen(): ReactElement {
  const { t } = useTranslator();
  const recallFetchedAt = useListFetchedAt("recall");
  const importBlockFetchedAt = useListFetchedAt("importBlock");

  function describeListDate(fetchedAt: string | undefined): string {
    return fetchedAt
      ? t("settings.sources.listUpdated", { fetchedAt })
      : t("settings.sources.notDownloaded");
  }

  return (
    <Screen>
      <TopBar title={t("settings.sources.title")} />
      <ScrollBody>
        <Text variant="label" color="muted">
          {t("settings.sources.introduction")}
        </Text>
        <DataSourceCard sourceId="recall" freshness={describeListDate(recallFetchedAt)} />
        <DataSourceCard sourceId="importBlock" freshness={describeListDate(importBlockFetchedAt)} />
        <DataSourceCard sourceId="productInfo" freshness={t("settings.sources.live")} />
        <DataSourceCard sourceId="rawMaterial" freshness={t("settings.sources.live")} />
        <DataSourceCard sourceId="hazardList" freshness={t("settings.sources.bundled")} />
        <Card variant="filled">
          <GroupTitle>{t("settings.sources.credits.title")}</GroupTitle>
          {CREDITS.map((credit) => (
            <Text key={credit} variant="caption" color="muted">
              {t(`settings.sources.credits.${credit}`)}
            </Text>
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
