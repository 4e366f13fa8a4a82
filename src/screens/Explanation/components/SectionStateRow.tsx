import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconBadge } from "@/components/media/IconBadge";
import { CATEGORY_ICONS } from "@/components/media/icons";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { isFullyChecked } from "@/explanation/explanationInput";
import { useTranslator } from "@/hooks/useTranslator";
import { getDisplayState } from "@/lookup/describeSection";
import type { Section } from "@/types/sections";

/** For a section that has no signals or was not fully checked. */
export function SectionStateRow({ section }: { section: Section }): ReactElement {
  const { t } = useTranslator();
  const { category, state, cachedListAt } = section;
  const name = t(`common.category.${category}`);
  const details = [
    isFullyChecked(section) && t("explanation.noSignals.noMatch"),
    state !== "checked" && t(`common.sectionState.${getDisplayState(section)}`),
    cachedListAt && t("results.cachedList", { fetchedAt: cachedListAt }),
  ].filter(Boolean);
  return (
    <View accessible aria-label={[name, ...details].join(", ")} style={styles.row}>
      <IconBadge icon={CATEGORY_ICONS[category]} />
      <View style={styles.texts}>
        <Text variant="label" weight="semibold">
          {name}
        </Text>
        <Text variant="label" color="muted">
          {details.join(" · ")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
});
