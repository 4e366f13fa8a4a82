import type { ReactElement } from "react";

/**
 * Both methods resolve to the ad's content, or to null when there is no fill. The app mounts the
 * content itself, so it can withhold or remove an interstitial when a recall card arrives late.
 */
export interface AdSlot {
  showBanner(advertisingId: string): Promise<ReactElement | null>;
  maybeShowInterstitial(
    hasRecallCard: boolean,
    advertisingId: string,
  ): Promise<ReactElement | null>;
}
