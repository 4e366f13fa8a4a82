import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { createSources } from "@/api/createSources";
import type { Services } from "@/types/services";

import { createDeviceCameraServices } from "./camera/createDeviceCameraServices";
import { deviceLocation } from "./deviceLocation";
import { createDeviceNetwork } from "./deviceNetwork";
import { deviceSystem } from "./deviceSystem";
import { createDeviceExplanationServices } from "./explanation/createDeviceExplanationServices";
import { noFillAdSlot } from "./noFillAdSlot";
import { readReleaseConfig } from "./releaseConfig";

/** The services of the release build. Call it once per process. */
export function createDeviceServices(): Services {
  const { sourceConfig, modelConfig } = readReleaseConfig();
  const clock = { getNow: () => new Date() };
  const network = createDeviceNetwork();

  return {
    ...createDeviceCameraServices(),
    ...createDeviceExplanationServices(modelConfig),
    sources: createSources({ config: sourceConfig, storage: AsyncStorage, clock, network }),
    storage: AsyncStorage,
    clock,
    createId: randomUUID,
    network,
    location: deviceLocation,
    system: deviceSystem,
    adSlot: noFillAdSlot,
  };
}
