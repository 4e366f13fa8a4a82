import { skipToken, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ErrorBoundary } from "@/components/feedback/ErrorBoundary";
import { useServices } from "@/contexts/ServicesContext";
import { useKeyboardHeight } from "@/hooks/useKeyboardHeight";
import { useSettingsQuery } from "@/hooks/useSettings";

/** Takes no space unless the slot delivers an ad, and yields its space to the keyboard. */
export function BannerAd(): ReactElement {
  const { adSlot } = useServices();
  const advertisingId = useSettingsQuery().data?.advertisingId;
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const { data: content } = useQuery({
    queryKey: ["bannerAd", advertisingId],
    queryFn: advertisingId ? () => adSlot.showBanner(advertisingId) : skipToken,
    structuralSharing: false,
  });

  return (
    <View style={isKeyboardVisible && styles.hidden}>
      <ErrorBoundary>{content}</ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: "none" },
});
