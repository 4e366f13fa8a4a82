import type { ExplanationServices, ModelConfig } from "@/types/explanation";
import type { KeyValueStorage } from "@/types/services";

import type { DevSettingsStore } from "../devSettings";
import { createStandInExplainer } from "./standInExplainer";
import { createStandInModelFiles } from "./standInModelFiles";

/** The URL is never requested. */
const STAND_IN_MODEL_CONFIG: ModelConfig = {
  url: "https://models.invalid/stand-in.gguf",
  version: "stand-in-1",
  sizeBytes: 480_000_000,
  sha256: "5a".repeat(32),
};

/** `model: "notConfigured"` applies at the next launch, like the build setting it stands for. */
export function createStandInExplanationServices(
  devSettings: DevSettingsStore,
  storage: KeyValueStorage,
): ExplanationServices {
  const isConfigured = devSettings.getSettings().model !== "notConfigured";
  return {
    modelConfig: isConfigured ? STAND_IN_MODEL_CONFIG : undefined,
    modelFiles: createStandInModelFiles(STAND_IN_MODEL_CONFIG, devSettings, storage),
    suspension: { isSuspended: () => false, subscribe: () => () => undefined },
    explainer: createStandInExplainer(devSettings),
  };
}
