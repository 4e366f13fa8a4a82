import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import { Share } from "react-native";

import type { SystemActions } from "@/types/services";

export const deviceSystem: SystemActions = {
  vibrate: () => {
    // An impact, since the success pattern would suggest a verdict. A scan works without it.
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(() => undefined);
  },
  openSettings: () => Linking.openSettings(),
  openUrl: async (url) => {
    await Linking.openURL(url);
  },
  shareText: async (text) => {
    await Share.share({ message: text });
  },
};
