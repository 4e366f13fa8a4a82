import { addEventListener, configure, refresh } from "@react-native-community/netinfo";

import { emitAppState } from "../../test/deviceMocks";
import { createDeviceNetwork } from "./deviceNetwork";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

function emitConnectionType(type) {
  const [listener] = addEventListener.mock.lastCall;
  listener({ type });
}

beforeEach(() => jest.clearAllMocks());

it("assumes a connection other than Wi-Fi until NetInfo reports", () => {
  expect(createDeviceNetwork().getState()).toEqual({ isOnline: true, isWifi: false });
});

it.each([
  ["wifi", { isOnline: true, isWifi: true }],
  ["cellular", { isOnline: true, isWifi: false }],
  ["unknown", { isOnline: true, isWifi: false }],
  ["none", { isOnline: false, isWifi: false }],
])("maps connection type %s to %j", (type, expected) => {
  const network = createDeviceNetwork();

  emitConnectionType(type);

  expect(network.getState()).toEqual(expected);
});

it("notifies a listener only when the state changes", () => {
  const listener = jest.fn();
  createDeviceNetwork().subscribe(listener);

  emitConnectionType("wifi");
  emitConnectionType("wifi");

  expect(listener).toHaveBeenCalledTimes(1);
});

it("disables the reachability request before NetInfo starts", () => {
  createDeviceNetwork();

  const [{ reachabilityShouldRun }] = configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});

it("reads the connection again when the app returns to the foreground", () => {
  createDeviceNetwork();

  emitAppState("background");
  emitAppState("active");

  expect(refresh).toHaveBeenCalledTimes(1);
});
