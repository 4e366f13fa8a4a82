import { z } from "zod";

import type { Unsubscribe } from "@/types/common";
import { createEmitter } from "@/utils/createEmitter";

const sourceModeSchema = z.enum(["records", "empty", "serverError", "hang"]);

export const devSettingsSchema = z.object({
  network: z.enum(["wifi", "mobile", "offline"]),
  productInfo: sourceModeSchema,
  rawMaterial: sourceModeSchema,
  recall: sourceModeSchema,
  importBlock: sourceModeSchema,
  camera: z.enum(["working", "mountError", "captureError", "misread"]),
  cameraPermission: z.enum(["undetermined", "granted", "denied"]),
  locationPermission: z.enum(["granted", "denied"]),
  textRecognition: z.enum(["text", "empty", "oversized", "error", "hang"]),
  model: z.enum([
    "valid",
    "corrupt",
    "noSpace",
    "downloadError",
    "loadError",
    "generationError",
    "verdict",
    "notConfigured",
  ]),
  ads: z.enum(["fill", "noFill", "error", "hang"]),
});

/** How the stand-ins behave. The dev menu and the tests change it. */
export type DevSettings = z.infer<typeof devSettingsSchema>;

const DEFAULT_DEV_SETTINGS: DevSettings = {
  network: "wifi",
  productInfo: "records",
  rawMaterial: "records",
  recall: "records",
  importBlock: "records",
  camera: "working",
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
