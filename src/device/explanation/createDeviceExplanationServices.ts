import { AppState, Platform } from "react-native";

import type { ExplanationServices, ModelConfig, SuspensionMonitor } from "@/types/explanation";

import { createLlamaExplainer } from "./llamaExplainer";
import { getModelFile, modelFiles } from "./modelFiles";

/** Android runs the transfer in the app's own process, so the two stop together. */
const suspension: SuspensionMonitor = {
  isSuspended: () => Platform.OS === "ios" && AppState.currentState === "background",
  subscribe: (listener) => {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
  },
};

export function createDeviceExplanationServices(
  modelConfig: ModelConfig | undefined,
): ExplanationServices {
  const explainer = createLlamaExplainer(getModelFile("model").uri);
  return { modelConfig, modelFiles, suspension, explainer };
}
