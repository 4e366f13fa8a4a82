import { useLocales } from "expo-localization";
import { AppState, BackHandler } from "react-native";

const appStateListeners = new Set();
const backListeners = new Set();

function mockAddEventListener(target, eventName, listeners) {
  listeners.clear();
  jest.spyOn(target, "addEventListener").mockImplementation((name, listener) => {
    if (name === eventName) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

/** Resets the device to English, with the app in the foreground. */
export function resetDeviceMocks() {
  setDeviceLanguage("en");
  AppState.currentState = "active";
  mockAddEventListener(AppState, "change", appStateListeners);
  mockAddEventListener(BackHandler, "hardwareBackPress", backListeners);
}

export function setDeviceLanguage(languageCode) {
  useLocales.mockReturnValue([{ languageCode }]);
}

export function emitAppState(state) {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
}

/** Calls the newest listener first, and stops at the first that returns true, as Android does. */
export function emitHardwareBack() {
  [...backListeners].reverse().some((listener) => listener());
}
