import type { InternalAxiosRequestConfig } from "axios";

import { createSources } from "@/api/createSources";
import type { KeyValueStorage, Services } from "@/types/services";

import { createStandInCameraServices } from "../camera/createStandInCameraServices";
import type { DevSettingsStore } from "../devSettings";
import { createStandInExplanationServices } from "../explanation/createStandInExplanationServices";
import { SAMPLE_SOURCE_CONFIG, createSampleAdapter } from "../sources/sampleAdapter";
import { overrideLocationPermission } from "./permissionOverrides";
import { createStandInAdSlot } from "./standInAdSlot";
import { standInLocation } from "./standInLocation";
import { createStandInNetwork } from "./standInNetwork";
import { standInSystem } from "./standInSystem";

interface StandInOptions {
  devSettings: DevSettingsStore;
  storage: KeyValueStorage;
  /** The delay of each source request. */
  latencyMs: number;
  onRequest?: (config: InternalAxiosRequestConfig) => void;
}

/** Services that need no network and no native module. The source clients are the real ones. */
export function createStandInServices({
  devSettings,
  storage,
  latencyMs,
  onRequest,
}: StandInOptions): Services {
  const clock = { getNow: () => new Date() };
  const network = createStandInNetwork(devSettings);
  const sampleAdapter = createSampleAdapter({
    getSourceMode: (sourceId) => devSettings.getSettings()[sourceId],
    clock,
    latencyMs,
  });

  return {
    ...createStandInCameraServices(devSettings),
    ...createStandInExplanationServices(devSettings, storage),
    sources: createSources({
      config: SAMPLE_SOURCE_CONFIG,
      storage,
      clock,
      network,
      adapter: (config) => {
        onRequest?.(config);
        return sampleAdapter(config);
      },
    }),
    storage,
    clock,
    createId,
    network,
    location: overrideLocationPermission(standInLocation, devSettings),
    system: standInSystem,
    adSlot: createStandInAdSlot(devSettings),
  };
}

/** `randomUUID` is unavailable under jest-expo, and in a browser outside a secure context. */
function createId(): string {
  return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}
