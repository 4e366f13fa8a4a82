import * as Location from "expo-location";

import { deviceSystem } from "@/device/deviceSystem";

import { createDevSettingsStore } from "../devSettings";
import { createDevServices } from "./createDevServices";
import { createMemoryStorage } from "./memoryStorage";

jest.mock("expo-location");

function createPhoneServices(devSettings) {
  return createDevServices(createDevSettingsStore(devSettings), createMemoryStorage());
}

beforeEach(() => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

it("keeps the phone's system actions", () => {
  expect(createPhoneServices().system).toBe(deviceSystem);
});

it("keeps the phone's position", async () => {
  const coords = { latitude: 37.57, longitude: 126.98 };
  Location.getCurrentPositionAsync.mockResolvedValue({ coords });

  expect(await createPhoneServices().location.getCoarsePosition()).toEqual(coords);
});

it("denies the location on a phone that granted it", async () => {
  const { location } = createPhoneServices({ locationPermission: "denied" });

  expect(await location.requestPermission()).toBe(false);
});

it("denies the camera on a phone", async () => {
  const { camera } = createPhoneServices({ cameraPermission: "denied" });

  expect(await camera.getPermission()).toBe("denied");
});
