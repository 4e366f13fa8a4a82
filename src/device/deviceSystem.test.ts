import * as Haptics from "expo-haptics";
import { Linking, Share } from "react-native";

import { deviceSystem } from "./deviceSystem";

jest.mock("expo-haptics");

it("vibrates with an impact", () => {
  Haptics.impactAsync.mockResolvedValue();

  deviceSystem.vibrate();

  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

it("opens the app's page in the system settings", async () => {
  await deviceSystem.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it("rejects when no app can open the URL", async () => {
  Linking.openURL.mockRejectedValue(new Error("No activity found"));

  await expect(deviceSystem.openUrl("https://notices.example")).rejects.toThrow("No activity");
});

it("passes text to the share sheet", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await deviceSystem.shareText("Reference only");

  expect(Share.share).toHaveBeenCalledWith({ message: "Reference only" });
});
