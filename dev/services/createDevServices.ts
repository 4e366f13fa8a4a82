import { Platform } from "react-native";

import { createDeviceCameraServices } from "@/device/camera/createDeviceCameraServices";
import { deviceLocation } from "@/device/deviceLocation";
import { deviceSystem } from "@/device/deviceSystem";
import type { KeyValueStorage, Services } from "@/types/services";

import { browserSystem } from "../browser/browserSystem";
import type { DevSettingsStore } from "../devSettings";
import { createStandInServices } from "./createStandInServices";
import { overrideCameraPermission, overrideLocationPermission } from "./permissionOverrides";

/** Long enough for the loading states to show. */
const SOURCE_LATENCY_MS = 300;

/** Stand-ins, except that a phone keeps its camera, text recognition, location and system actions. */
export function createDevServices(
  devSettings: DevSettingsStore,
  storage: KeyValueStorage,
): Services {
  const standIns = createStandInServices({ devSettings, storage, latencyMs: SOURCE_LATENCY_MS });
  if (Platform.OS === "web") return { ...standIns, system: browserSystem };

  const cameraServices = createDeviceCameraServices();
  return {
    ...standIns,
    ...cameraServices,
    camera: overrideCameraPermission(cameraServices.camera, devSettings),
    location: overrideLocationPermission(deviceLocation, devSettings),
    system: deviceSystem,
  };
}
