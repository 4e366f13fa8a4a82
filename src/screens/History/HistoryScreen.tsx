import { useState } from "react";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { ChoiceChip } from "@/components/buttons/ChoiceChip";
import { EmptyState } from "@/components/feedback/EmptyState";
import { LoadingState } from "@/components/feedback/LoadingState";
import { StorageErrorState } from "@/components/feedback/StorageErrorState";
import { WrapRow } from "@/components/layout/WrapRow";
import { SPACING } from "@/constants/theme";
import { useLookupListQuery } from "@/hooks/useLookups";
import { useTranslator } from "@/hooks/useTranslator";
import type { HomeTabProps } from "@/types/navigation";

import { HistoryList } from "./components/HistoryList";
import { HistoryMenu } from "./components/HistoryMenu";

const FILTERS = ["all", "saved"] as const;

export function HistoryScreen({ navigation }: HomeTabProps<"History">): ReactElement {
  const { t } = useTranslator();
  const { data: lookups, isError, refetch } = useLookupListQuery();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");

  if (!lookups) return isError ? <StorageErrorState onRetry={refetch} /> : <LoadingState />;
  if (lookups.length === 0) {
    return (
      <EmptyState icon="history" title={t("history.empty.all")}>
        <Button
          icon="barcode-scan"
          label={t("history.scanProduct")}
          onPress={() => navigation.navigate("Scan")}
        />
      </EmptyState>
    );
  }

  const visibleLookups = filter === "saved" ? lookups.filter(({ saved }) => saved) : lookups;
  return (
    <>
      <View style={styles.toolbar}>
        <WrapRow role="radiogroup">
          {FILTERS.map((value) => (
            <ChoiceChip
              key={value}
              label={t(`history.filter.${value}`)}
              isSelected={filter === value}
              onPress={() => setFilter(value)}
            />
          ))}
        </WrapRow>
        <HistoryMenu lookups={lookups} />
      </View>
      {visibleLookups.length > 0 ? (
        <HistoryList lookups={visibleLookups} />
      ) : (
        <EmptyState
          icon="bookmark-outline"
          title={t("history.empty.saved")}
          description={t("history.savedHint")}
        >
          <Button
            variant="secondary"
            label={t("history.showAll")}
            onPress={() => setFilter("all")}
          />
        </EmptyState>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
});
