import type { Camera } from "@/types/camera";
import type { LocationProvider } from "@/types/location";

import type { DevSettingsStore } from "../devSettings";

/** Reports a denial while `cameraPermission` is "denied", and otherwise delegates to `camera`. */
export function overrideCameraPermission(camera: Camera, devSettings: DevSettingsStore): Camera {
  const isDenied = (): boolean => devSettings.getSettings().cameraPermission === "denied";
  return {
    ...camera,
    getPermission: async () => (isDenied() ? "denied" : camera.getPermission()),
    requestPermission: async () => (isDenied() ? "denied" : camera.requestPermission()),
  };
}

/** Reports a denial while `locationPermission` is "denied", and otherwise delegates to `location`. */
export function overrideLocationPermission(
  location: LocationProvider,
  devSettings: DevSettingsStore,
): LocationProvider {
  const isDenied = (): boolean => devSettings.getSettings().locationPermission === "denied";
  return {
    requestPermission: async () => !isDenied() && location.requestPermission(),
    getCoarsePosition: async () => {
      if (isDenied()) throw new Error("getCoarsePosition failed: locationPermission=denied");
      return location.getCoarsePosition();
    },
  };
}
