import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Tag } from "@/components/feedback/Tag";
import { Icon } from "@/components/media/Icon";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useServices } from "@/contexts/ServicesContext";
import { useNow } from "@/hooks/useNow";
import { useTranslator } from "@/hooks/useTranslator";
import { describeMissingProduct, getLookupSubtitle, getLookupTitle } from "@/lookup/describeLookup";
import { getLookupStatus } from "@/lookup/lookupStatus";
import type { Lookup } from "@/types/lookup";
import { isStale } from "@/utils/isStale";

import type { GapActions } from "../hooks/useGapActions";
import { LookupLinks } from "./LookupLinks";

export function LookupHeader({
  lookup,
  actions,
}: {
  lookup: Lookup;
  actions: GapActions;
}): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const colors = useColors();
  const { lookupRunner } = useServices();
  const isOutdated = isStale(lookup.createdAt, useNow());
  const subtitle = getLookupSubtitle(lookup);
  const status = getLookupStatus(lookup);
  const missingProductNote = describeMissingProduct(lookup, translator);

  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={6}>
        {getLookupTitle(lookup, translator)}
      </Text>
      {subtitle !== "" && (
        <Text variant="label" color="muted">
          {subtitle}
        </Text>
      )}
      <View style={styles.timeRow}>
        <Icon name="clock-outline" size={16} color={colors.muted} />
        <Text variant="label" color="muted" style={styles.time}>
          {t("results.lookedUp", { createdAt: lookup.createdAt })}
        </Text>
        {(status === "partial" || status === "failed") && (
          <Tag label={t(`results.status.${status}`)} />
        )}
      </View>
      {missingProductNote !== undefined && (
        <Text variant="label" style={styles.separated}>
          {missingProductNote}
        </Text>
      )}
      <LookupLinks lookup={lookup} actions={actions} />
      {isOutdated && (
        <Button
          isCompact
          variant="inverse"
          icon="refresh"
          label={t("common.outdated")}
          onPress={() => void lookupRunner.refreshLookup(lookup.id)}
          style={styles.separated}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  timeRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, minHeight: 24 },
  time: { flex: 1 },
  separated: { marginTop: SPACING.xs },
});
