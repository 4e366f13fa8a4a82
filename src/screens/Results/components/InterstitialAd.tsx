import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { ReactElement } from "react";
import { Modal, StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { ErrorBoundary } from "@/components/feedback/ErrorBoundary";
import { BottomBar } from "@/components/layout/BottomBar";
import { Screen } from "@/components/layout/Screen";
import { useServices } from "@/contexts/ServicesContext";
import { useSettingsQuery, useUpdateSettings } from "@/hooks/useSettings";
import { useTranslator } from "@/hooks/useTranslator";
import { INTERSTITIAL_TIMEOUT_MS, hasRecallCard, isInterstitialDue } from "@/lookup/adTiming";
import type { Lookup } from "@/types/lookup";

export function InterstitialAd({ lookup }: { lookup: Lookup }): ReactElement | null {
  const { t } = useTranslator();
  const { adSlot } = useServices();
  const { advertisingId, lookupsSinceAd = 0 } = useSettingsQuery().data ?? {};
  const updateSettings = useUpdateSettings();
  const [content, setContent] = useState<ReactElement>();
  const isDue = useIsFocused() && isInterstitialDue(lookup, lookupsSinceAd);
  const hasRecall = hasRecallCard(lookup);

  useEffect(() => {
    if (!isDue || !advertisingId) return;
    let isExpired = false;
    const timer = setTimeout(() => (isExpired = true), INTERSTITIAL_TIMEOUT_MS);
    void adSlot
      .maybeShowInterstitial(hasRecall, advertisingId)
      .catch(() => null)
      .then((ad) => {
        if (!ad || isExpired || hasRecall) return;
        updateSettings(() => ({ lookupsSinceAd: 0 }), { onSuccess: () => setContent(ad) });
      });
    return () => {
      isExpired = true;
      clearTimeout(timer);
    };
  }, [adSlot, advertisingId, hasRecall, isDue, updateSettings]);

  if (!content || hasRecall) return null;
  const closeAd = (): void => setContent(undefined);
  return (
    <ErrorBoundary>
      <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={closeAd}>
        <Screen>
          <View style={styles.content}>{content}</View>
          <BottomBar>
            <Button
              variant="secondary"
              icon="close"
              label={t("results.closeAd")}
              onPress={closeAd}
            />
          </BottomBar>
        </Screen>
      </Modal>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
