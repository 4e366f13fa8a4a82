import { addEventListener, configure, refresh } from "@react-native-community/netinfo";
import { AppState } from "react-native";

import type { NetworkMonitor, NetworkState } from "@/types/services";
import { createEmitter } from "@/utils/createEmitter";

/** Monitors the connection for the life of the process. */
export function createDeviceNetwork(): NetworkMonitor {
  let state: NetworkState = { isOnline: true, isWifi: false };
  const changes = createEmitter();

  // By default NetInfo polls a Google host on iOS.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(({ type }) => {
    // NetInfo's `isConnected` is also false for an unknown connection type.
    const isOnline = type !== "none";
    const isWifi = type === "wifi";
    if (isOnline === state.isOnline && isWifi === state.isWifi) return;
    state = { isOnline, isWifi };
    changes.emit();
  });
  // iOS does not report a change that happens while the app is in the background.
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") void refresh();
  });

  return { getState: () => state, subscribe: changes.subscribe };
}
