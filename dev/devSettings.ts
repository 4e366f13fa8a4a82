import type { CameraPermission } from "@/types/camera";
import type { Unsubscribe } from "@/types/common";
import type { SourceId } from "@/types/sources";
import { createEmitter } from "@/utils/createEmitter";

import type { SourceMode } from "./sources/sampleAdapter";

/** How the stand-ins behave. The dev menu and the tests change it. */
export interface DevSettings extends Record<SourceId, SourceMode> {
  network: "wifi" | "mobile" | "offline";
  cameraPermission: CameraPermission;
  locationPermission: "granted" | "denied";
  textRecognition: "text" | "empty" | "oversized" | "error" | "hang";
  model: "valid" | "corrupt" | "noSpace" | "loadError" | "notConfigured";
  ads: "fill" | "noFill" | "error" | "hang";
}

const DEFAULT_DEV_SETTINGS: DevSettings = {
  productInfo: "records",
  rawMaterial: "records",
  recall: "records",
  importBlock: "records",
  network: "wifi",
  cameraPermission: "undetermined",
  locationPermission: "granted",
  textRecognition: "text",
  model: "valid",
  ads: "fill",
};

export interface DevSettingsStore {
  getSettings: () => DevSettings;
  updateSettings: (patch: Partial<DevSettings>) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createDevSettingsStore(overrides?: Partial<DevSettings>): DevSettingsStore {
  let settings = { ...DEFAULT_DEV_SETTINGS, ...overrides };
  const changes = createEmitter();
  return {
    getSettings: () => settings,
    updateSettings: (patch) => {
      settings = { ...settings, ...patch };
      changes.emit();
    },
    subscribe: changes.subscribe,
  };
}
