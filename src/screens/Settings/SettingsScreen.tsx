import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { TopBar } from "@/components/layout/TopBar";
import { BrandMark } from "@/components/media/BrandMark";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useAllergenProfile } from "@/hooks/useAllergenProfile";
import { useListFetchedAt } from "@/hooks/useListFetchedAt";
import { useModelSummary } from "@/hooks/useModelSummary";
import { useTranslator } from "@/hooks/useTranslator";
import { getProfileLabels } from "@/lookup/allergenProfile";
import type { RootScreenProps } from "@/types/navigation";

import { version } from "../../../package.json";
import { PrivacyGroup } from "./components/PrivacyGroup";
import { RegionFilterRow } from "./components/RegionFilterRow";

export function SettingsScreen({ navigation }: RootScreenProps<"Settings">): ReactElement {
  const { t, language } = useTranslator();
  const profileSummary = getProfileLabels(useAllergenProfile(), language).join(", ");
  const modelSummary = useModelSummary();
  const [oldestFetchedAt] = [useListFetchedAt("recall"), useListFetchedAt("importBlock")].sort();

  return (
    <Screen>
      <TopBar title={t("common.settings")} />
      <ScrollBody>
        <ListGroup title={t("settings.group.lookups")}>
          <ListRow
            icon="peanut-outline"
            title={t("settings.profile.title")}
            subtitle={profileSummary || t("settings.profile.empty")}
            maxLineCount={2}
            onPress={() => navigation.navigate("AllergenProfile")}
          />
          <ListRow
            icon="text-box-outline"
            title={t("settings.aiModel")}
            subtitle={modelSummary}
            onPress={() => navigation.navigate("AiModel")}
          />
          <RegionFilterRow />
        </ListGroup>
        <ListGroup title={t("settings.group.about")}>
          <ListRow
            icon="database-outline"
            title={t("settings.sources.title")}
            subtitle={
              oldestFetchedAt && t("settings.sources.listsUpdated", { fetchedAt: oldestFetchedAt })
            }
            onPress={() => navigation.navigate("DataSources")}
          />
          <ListRow
            icon="information-outline"
            title={t("settings.disclaimer")}
            onPress={() => navigation.navigate("Disclaimer")}
          />
        </ListGroup>
        <PrivacyGroup />
        <View style={styles.footer}>
          <BrandMark size={36} />
          <Text variant="caption" color="muted" align="center">
            {t("settings.version", { version })}
          </Text>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", gap: SPACING.sm, paddingVertical: SPACING.xl },
});
