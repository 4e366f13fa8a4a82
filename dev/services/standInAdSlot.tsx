import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ViewStyle } from "react-native";
import { match } from "ts-pattern";

import { Text } from "@/components/typography/Text";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useTranslator } from "@/hooks/useTranslator";
import type { AdSlot } from "@/types/ads";
import type { LocalizedText } from "@/types/common";

import type { DevSettingsStore } from "../devSettings";

const BANNER_TEXT = { en: "Ad", ko: "광고" };
const INTERSTITIAL_TEXT = { en: "Full-screen ad", ko: "전면 광고" };

export function createStandInAdSlot(devSettings: DevSettingsStore): AdSlot {
  function loadAd(content: ReactElement): Promise<ReactElement | null> {
    return match(devSettings.getSettings().ads)
      .with("fill", () => Promise.resolve(content))
      .with("noFill", () => Promise.resolve(null))
      .with("error", () => Promise.reject(new Error("The ad request failed: ads=error")))
      .with("hang", () => new Promise<never>(() => undefined))
      .exhaustive();
  }

  return {
    showBanner: () => loadAd(<SampleAd text={BANNER_TEXT} style={styles.banner} />),
    maybeShowInterstitial: async (hasRecallCard) =>
      hasRecallCard
        ? null
        : loadAd(<SampleAd text={INTERSTITIAL_TEXT} style={styles.interstitial} />),
  };
}

function SampleAd({ text, style }: { text: LocalizedText; style: ViewStyle }): ReactElement {
  const { language } = useTranslator();
  const colors = useColors();
  return (
    <View style={[styles.ad, style, { backgroundColor: colors.surfaceVariant }]}>
      <Text variant="caption" color="muted">
        {text[language]}
      </Text>
    </View>
  );
}

// The sizes are the ad networks' standard phone banner and interstitial.
const styles = StyleSheet.create({
  ad: {
    alignItems: "center",
    alignSelf: "center",
    justifyContent: "center",
    width: 320,
    maxWidth: "100%",
  },
  banner: { height: 50, marginBottom: SPACING.sm, borderRadius: RADIUS.tag },
  interstitial: { height: 480, flexShrink: 1, marginVertical: "auto", borderRadius: RADIUS.card },
});
