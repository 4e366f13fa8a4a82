import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { BottomBar } from "@/components/layout/BottomBar";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Illustration } from "@/components/media/Illustration";
import { Wordmark } from "@/components/media/Wordmark";
import { DisclaimerNotices } from "@/components/typography/DisclaimerNotices";
import { Text } from "@/components/typography/Text";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useUpdateSettings } from "@/hooks/useSettings";
import { useTranslator } from "@/hooks/useTranslator";

export function FirstRunScreen(): ReactElement {
  const { t } = useTranslator();
  const { clock, createId } = useServices();
  const updateSettings = useUpdateSettings();

  function acceptDisclaimer(): void {
    updateSettings(() => ({
      disclaimerAcceptedAt: clock.getNow().toISOString(),
      advertisingId: createId(),
    }));
  }

  return (
    <Screen>
      <ScrollBody contentContainerStyle={styles.inset}>
        <Wordmark />
        <Illustration />
        <Text role="heading" variant="display">
          {t("home.firstRun.title")}
        </Text>
        <DisclaimerNotices />
      </ScrollBody>
      <BottomBar style={styles.inset}>
        <Button label={t("home.firstRun.accept")} onPress={acceptDisclaimer} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.xl },
});
