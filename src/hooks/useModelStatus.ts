import { useSyncExternalStore } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { ModelStatus } from "@/types/explanation";

export function useModelStatus(): ModelStatus {
  const { modelManager } = useServices();
  return useSyncExternalStore(modelManager.subscribe, modelManager.getStatus);
}
