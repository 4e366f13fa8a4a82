import type { AdSlot } from "@/types/ads";

/** No ad network is integrated, so every request resolves to no fill and nothing is sent. */
export const noFillAdSlot: AdSlot = {
  showBanner: async () => null,
  maybeShowInterstitial: async () => null,
};
