import * as Location from "expo-location";

import { deviceLocation } from "./deviceLocation";

jest.mock("expo-location");

beforeEach(() => {
  jest.clearAllMocks();
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 35.18, longitude: 129.08, altitude: 12, accuracy: 2000 },
  });
});

it.each([true, false])("returns the answer to the prompt, granted=%s", async (granted) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

  expect(await deviceLocation.requestPermission()).toBe(granted);
});

it.each([
  { granted: true, canAskAgain: true },
  { granted: false, canAskAgain: false },
])("does not prompt when the permission is %j", async (permission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await deviceLocation.requestPermission()).toBe(permission.granted);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it("requests a low-accuracy position without a settings dialog", async () => {
  await deviceLocation.getCoarsePosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
});

it("returns only the latitude and the longitude", async () => {
  expect(await deviceLocation.getCoarsePosition()).toEqual({ latitude: 35.18, longitude: 129.08 });
});
