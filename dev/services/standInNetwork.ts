import type { NetworkMonitor, NetworkState } from "@/types/services";

import type { DevSettings, DevSettingsStore } from "../devSettings";

const NETWORK_STATES: Record<DevSettings["network"], NetworkState> = {
  wifi: { isOnline: true, isWifi: true },
  mobile: { isOnline: true, isWifi: false },
  offline: { isOnline: false, isWifi: false },
};

export function createStandInNetwork(devSettings: DevSettingsStore): NetworkMonitor {
  return {
    getState: () => NETWORK_STATES[devSettings.getSettings().network],
    subscribe: devSettings.subscribe,
  };
}
