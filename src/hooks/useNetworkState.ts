import { useSyncExternalStore } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { NetworkState } from "@/types/services";

export function useNetworkState(): NetworkState {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.getState);
}
