import type { SystemActions } from "@/types/services";

import { standInSystem } from "../services/standInSystem";

export const browserSystem: SystemActions = {
  ...standInSystem,
  openSettings: async () => {
    window.alert(
      "A phone opens its settings here. In a browser, set permissions in the dev menu, at the left edge.",
    );
  },
  openUrl: async (url) => {
    window.open(url, "_blank", "noopener");
  },
  shareText: async (text) => {
    window.alert(`A phone opens its share sheet with this text:\n\n${text}`);
  },
};
