import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Grid } from "@/components/layout/Grid";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { TopBar } from "@/components/layout/TopBar";
import { GroupTitle } from "@/components/typography/GroupTitle";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useAllergenProfile, useUpdateAllergenProfile } from "@/hooks/useAllergenProfile";
import { useTranslator } from "@/hooks/useTranslator";
import { togglePreset } from "@/lookup/allergenProfile";
import { PRESET_ALLERGENS } from "@/matching/allergenTerms";

import { CustomTermList } from "./components/CustomTermList";
import { PresetToggle } from "./components/PresetToggle";

const PRESET_GROUPS = [...new Set(PRESET_ALLERGENS.map(({ group }) => group))];

export function AllergenProfileScreen(): ReactElement {
  const { t } = useTranslator();
  const profile = useAllergenProfile();
  const updateProfile = useUpdateAllergenProfile();

  return (
    <Screen>
      <TopBar title={t("settings.profile.title")} />
      <ScrollBody>
        <Text variant="label" color="muted">
          {t("settings.profile.introduction")}
        </Text>
        <CustomTermList terms={profile.customTerms} />
        {PRESET_GROUPS.map((group) => (
          <View key={group} style={styles.group}>
            <GroupTitle>{t(`settings.profile.group.${group}`)}</GroupTitle>
            <Grid>
              {PRESET_ALLERGENS.filter((preset) => preset.group === group).map(({ id, label }) => (
                <PresetToggle
                  key={id}
                  label={label}
                  isEnabled={profile.presetIds.includes(id)}
                  onPress={() => updateProfile((current) => togglePreset(current, id))}
                />
              ))}
            </Grid>
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
