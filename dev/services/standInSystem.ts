import type { SystemActions } from "@/types/services";

export const standInSystem: SystemActions = {
  vibrate: () => undefined,
  openSettings: async () => undefined,
  openUrl: async () => undefined,
  shareText: async () => undefined,
};
