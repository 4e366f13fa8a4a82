import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";
import type { ReactElement } from "react";
import { SectionList, StyleSheet, View } from "react-native";

import { Footnote } from "@/components/typography/Footnote";
import { GroupTitle } from "@/components/typography/GroupTitle";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useNow } from "@/hooks/useNow";
import { useTranslator } from "@/hooks/useTranslator";
import { groupByDay } from "@/lookup/history";
import type { Lookup } from "@/types/lookup";
import { isStale } from "@/utils/isStale";

import { useDeleteLookup } from "../hooks/useDeleteLookup";
import { HistoryRow } from "./HistoryRow";

export function HistoryList({ lookups }: { lookups: readonly Lookup[] }): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  const now = useNow();
  const deleteLookup = useDeleteLookup();

  function formatDay(dayStart: string): string {
    const ageInDays = differenceInCalendarDays(now, dayStart);
    if (ageInDays === 0) return t("history.today");
    if (ageInDays === 1) return t("history.yesterday");
    return t(isSameYear(now, dayStart) ? "history.day" : "history.dayOfOtherYear", { dayStart });
  }

  return (
    <SectionList
      sections={groupByDay(lookups).map((group) => ({ ...group, key: group.dayStart }))}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={styles.content}
      renderSectionHeader={({ section }) => (
        <View style={styles.dayHeader}>
          <GroupTitle>{formatDay(section.dayStart)}</GroupTitle>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.cell,
            { backgroundColor: colors.surface, borderColor: colors.border },
            index === 0 && styles.firstCell,
            index === section.data.length - 1 && styles.lastCell,
          ]}
        >
          <HistoryRow
            lookup={item}
            isOutdated={isStale(item.createdAt, now)}
            onDelete={deleteLookup}
          />
        </View>
      )}
      ListFooterComponent={<Footnote icon="timer-sand">{t("history.retention")}</Footnote>}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  dayHeader: { paddingVertical: SPACING.sm },
  cell: { overflow: "hidden", borderWidth: 1, borderTopWidth: 0 },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: {
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  footer: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
