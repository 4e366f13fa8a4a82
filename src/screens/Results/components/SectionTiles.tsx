import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { Skeleton } from "@/components/feedback/Skeleton";
import { Grid } from "@/components/layout/Grid";
import { Icon } from "@/components/media/Icon";
import { CATEGORY_ICONS } from "@/components/media/icons";
import { Text } from "@/components/typography/Text";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useToneColors } from "@/hooks/useToneColors";
import { useTranslator } from "@/hooks/useTranslator";
import { describeSection, summarizeSection } from "@/lookup/describeSection";
import type { Section } from "@/types/sections";
import type { SignalCategory } from "@/types/signals";

interface SectionTilesProps {
  sections: readonly Section[];
  onSelect: (category: SignalCategory) => void;
}

export function SectionTiles({ sections, onSelect }: SectionTilesProps): ReactElement {
  return (
    <Grid>
      {sections.map((section) => (
        <SectionTile
          key={section.category}
          section={section}
          onPress={() => onSelect(section.category)}
        />
      ))}
    </Grid>
  );
}

function SectionTile({
  section,
  onPress,
}: {
  section: Section;
  onPress: () => void;
}): ReactElement {
  const translator = useTranslator();
  const colors = useColors();
  const { category, state, signals } = section;
  const hasSignals = signals.length > 0;
  const { foreground: color, background } = useToneColors(hasSignals ? category : "neutral");
  const hasCount = hasSignals || state === "checked";
  const isSkeleton = state === "pending" && !hasSignals;
  const isDashed = state !== "checked" && state !== "pending";
  const [summary, ...details] = summarizeSection(section, translator);

  return (
    <Touchable
      aria-label={describeSection(section, translator)}
      onPress={onPress}
      style={[
        styles.tile,
        (hasCount || isSkeleton) && { backgroundColor: background, borderColor: background },
        isDashed && { borderStyle: "dashed", borderColor: hasSignals ? color : colors.outline },
      ]}
    >
      <View style={styles.header}>
        <Icon name={CATEGORY_ICONS[category]} size={18} color={color} />
        <Text variant="label" weight="semibold" style={[styles.name, { color }]}>
          {translator.t(`common.shortCategory.${category}`)}
        </Text>
        {!isSkeleton && (
          <Text variant="title" style={{ color }}>
            {hasCount ? signals.length : "?"}
          </Text>
        )}
      </View>
      {isSkeleton ? (
        <Skeleton width="70%" height={20} />
      ) : (
        <Text variant="label" style={{ color }}>
          {summary}
        </Text>
      )}
      {details.map((detail) => (
        <Text key={detail} variant="caption" style={{ color }}>
          {detail}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, minHeight: 32 },
  name: { flex: 1 },
});
