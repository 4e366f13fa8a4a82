import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/buttons/Touchable";
import { Tag } from "@/components/feedback/Tag";
import type { TagProps } from "@/components/feedback/Tag";
import { WrapRow } from "@/components/layout/WrapRow";
import { Icon } from "@/components/media/Icon";
import { IconBadge } from "@/components/media/IconBadge";
import { LOOKUP_KIND_ICONS } from "@/components/media/icons";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useAllergenProfile } from "@/hooks/useAllergenProfile";
import { useTranslator } from "@/hooks/useTranslator";
import { getLookupTitle, getManufacturer, getProductName } from "@/lookup/describeLookup";
import { getSections } from "@/lookup/sections";
import type { Lookup } from "@/types/lookup";
import type { RootNavigation } from "@/types/navigation";

import { getSectionTags } from "./historyTags";
import { SwipeToDelete } from "./SwipeToDelete";

interface HistoryRowProps {
  lookup: Lookup;
  isOutdated: boolean;
  onDelete: (lookup: Lookup) => void;
}

export function HistoryRow({ lookup, isOutdated, onDelete }: HistoryRowProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const colors = useColors();
  const navigation = useNavigation<RootNavigation>();
  const { id, kind, createdAt, saved } = lookup;

  const sectionTags = getSectionTags(getSections(lookup, useAllergenProfile()), translator);
  const tags: TagProps[] = isOutdated
    ? [...sectionTags, { label: t("common.outdated"), icon: "refresh" }]
    : sectionTags;
  // Unnamed ingredient lookups differ only by their text.
  const isUnnamedText = kind === "ingredient" && getProductName(lookup) === undefined;
  const title = isUnnamedText
    ? lookup.userTexts[0]?.text.replace(/\s+/g, " ")
    : getLookupTitle(lookup, translator);

  return (
    <SwipeToDelete onDelete={() => onDelete(lookup)}>
      <Touchable
        onPress={() => navigation.navigate("Results", { lookupId: id })}
        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === "delete") onDelete(lookup);
        }}
        style={styles.row}
      >
        <IconBadge icon={LOOKUP_KIND_ICONS[kind]} size={44} />
        <View style={styles.body}>
          <View style={styles.titleRow}>
            <Text weight="semibold" numberOfLines={isUnnamedText ? 1 : 3} style={styles.title}>
              {title}
            </Text>
            {saved && (
              <View role="img" aria-label={t("history.filter.saved")}>
                <Icon name="bookmark" color={colors.primary} />
              </View>
            )}
          </View>
          <Text variant="caption" color="muted">
            {t("history.rowSubtitle", {
              name: getManufacturer(lookup) ?? t(`common.lookupKind.${kind}`),
              createdAt,
            })}
          </Text>
          <WrapRow style={styles.tags}>
            {tags.map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </WrapRow>
        </View>
      </Touchable>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1 },
  titleRow: { flexDirection: "row", gap: SPACING.sm },
  title: { flex: 1 },
  tags: { gap: SPACING.xs, marginTop: 6 },
});
