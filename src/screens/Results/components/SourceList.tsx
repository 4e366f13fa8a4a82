import type { ReactElement } from "react";
import { View } from "react-native";

import { ExternalLink } from "@/components/buttons/ExternalLink";
import { IconButton } from "@/components/buttons/IconButton";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Text } from "@/components/typography/Text";
import { OFFICIAL_URLS } from "@/constants/officialUrls";
import { useTranslator } from "@/hooks/useTranslator";
import { describeSourceStatus } from "@/lookup/describeLookup";
import { wasUnreachable } from "@/lookup/lookupStatus";
import type { Lookup } from "@/types/lookup";
import { SOURCE_IDS } from "@/types/sources";

import type { GapActions } from "../hooks/useGapActions";
import { ResultBlock } from "./ResultBlock";

export function SourceList({
  lookup,
  actions,
}: {
  lookup: Lookup;
  actions: GapActions;
}): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  return (
    <ResultBlock title={t("results.sources")}>
      <ListGroup>
        {SOURCE_IDS.map((sourceId) => {
          const status = lookup.sourceStatuses[sourceId];
          const name = t(`results.source.${sourceId}`);
          return (
            <ListRow
              key={sourceId}
              title={name}
              subtitle={describeSourceStatus(status, translator)}
              trailing={
                wasUnreachable(status) && (
                  <IconButton
                    icon="refresh"
                    label={t("results.retrySource", { name })}
                    onPress={() => actions.retrySources([sourceId])}
                  />
                )
              }
            />
          );
        })}
      </ListGroup>
      <View>
        <Text variant="caption" color="muted">
          {t("common.verifyAdvice")}
        </Text>
        <ExternalLink label={t("results.officialRecallPage")} url={OFFICIAL_URLS.recall} />
        <ExternalLink label={t("results.officialImportPage")} url={OFFICIAL_URLS.importBlock} />
      </View>
    </ResultBlock>
  );
}
