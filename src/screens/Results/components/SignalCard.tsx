import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Tag } from "@/components/feedback/Tag";
import { Card } from "@/components/layout/Card";
import { Divider } from "@/components/layout/Divider";
import { WrapRow } from "@/components/layout/WrapRow";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useTranslator } from "@/hooks/useTranslator";
import { describeDates, describeSignal } from "@/lookup/describeSignal";
import type { SignalDescription } from "@/lookup/describeSignal";
import type { Signal } from "@/types/signals";

import { CachedListTag } from "./CachedListTag";

interface SignalCardProps {
  signal: Signal;
  cachedListAt: string | undefined;
  isInProvince: boolean;
}

export function SignalCard({ signal, cachedListAt, isInProvince }: SignalCardProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { title, sentences, details, matchedTerms, sourceName } = describeSignal(
    signal,
    translator,
  );

  return (
    <Card>
      <View style={styles.lines}>
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        {sentences.map((sentence) => (
          <Text key={sentence} selectable variant="label" color="muted">
            {sentence}
          </Text>
        ))}
      </View>
      {details.length > 0 && <LotDetails details={details} />}
      <WrapRow>
        <Text variant="caption" color="muted">
          {t("results.matched")}
        </Text>
        {matchedTerms.map((term) => (
          <Tag key={term} tone={signal.category} label={term} />
        ))}
        {isInProvince && <Tag icon="map-marker-outline" label={t("results.recall.inProvince")} />}
      </WrapRow>
      <CachedListTag fetchedAt={cachedListAt} />
      <View style={styles.footer}>
        <Divider />
        <View style={styles.lines}>
          <Text variant="caption" weight="semibold" color="muted">
            {sourceName}
          </Text>
          <Text variant="caption" color="muted">
            {describeDates(signal, translator)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

function LotDetails({ details }: Pick<SignalDescription, "details">): ReactElement {
  const { t } = useTranslator();
  return (
    <Card variant="filled" style={styles.details}>
      {details.map(({ label, value }) => (
        <WrapRow key={label} style={styles.detail}>
          <Text variant="label" color="muted">
            {label}
          </Text>
          <Text variant="label" weight="semibold" style={styles.detailValue}>
            {value}
          </Text>
        </WrapRow>
      ))}
      <Text variant="caption" color="muted">
        {t("results.recall.compareLot")}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  footer: { gap: SPACING.md, paddingTop: SPACING.xs },
  details: { gap: 6, padding: SPACING.md, borderRadius: SPACING.md },
  detail: { justifyContent: "space-between", rowGap: 0 },
  detailValue: { flexShrink: 1 },
});
