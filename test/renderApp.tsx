import { act, cleanupAsync, render, screen } from "@testing-library/react-native";
import axios from "axios";

import { App } from "@/App";
import type { KeyValueStorage, Services } from "@/types/services";

import { createStandInCameraServices } from "../dev/camera/createStandInCameraServices";
import { createDevSettingsStore } from "../dev/devSettings";
import type { DevSettings } from "../dev/devSettings";
import { createStandInServices } from "../dev/services/createStandInServices";
import { createMemoryStorage } from "../dev/services/memoryStorage";
import { seedUserData } from "../dev/services/seedUserData";
import type { UserDataSeed } from "../dev/services/seedUserData";
import { createStandInAdSlot } from "../dev/services/standInAdSlot";
import { standInSystem } from "../dev/services/standInSystem";
import { emitAppState, emitHardwareBack, setDeviceLanguage } from "./deviceMocks";

export { ADVERTISING_ID } from "../dev/services/seedUserData";

/** 9 January 2027, 14:32 local time. */
export const START_TIME = new Date(2027, 0, 9, 14, 32);

const BARCODE_TYPES_BY_LENGTH = { 8: "ean8", 12: "upc_a" };

interface RenderAppOptions extends UserDataSeed {
  devSettings?: Partial<DevSettings>;
  storage?: KeyValueStorage;
  language?: string;
  /** Replaces stand-ins. */
  services?: Partial<Services>;
}

// Every test in a file that imports this module runs on fake timers.
beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});
afterEach(() => {
  jest.useRealTimers();
});

/** Renders the whole App on stand-in services, and resolves once its first screen shows. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { storage = createMemoryStorage(), language = "en" } = options;
  const devSettings = createDevSettingsStore(options.devSettings);
  const { emitCode, getPhotoUris, ...cameraServices } = createStandInCameraServices(devSettings);
  // Photo files and recorded calls outlive a relaunch.
  const persistentServices = {
    ...cameraServices,
    system: spyOnMethods(standInSystem),
    adSlot: spyOnMethods(createStandInAdSlot(devSettings)),
    ...options.services,
  };
  const requests: string[] = [];
  let services: Services;

  async function launchApp() {
    await cleanupAsync();
    const onRequest = (config) => requests.push(formatRequest(config));
    services = {
      ...createStandInServices({ devSettings, storage, latencyMs: 0, onRequest }),
      ...persistentServices,
    };
    render(<App services={services} />);
    await screen.findAllByRole("button");
    await advanceTime(0);
  }

  async function scanBarcode(data: string) {
    const code = { type: BARCODE_TYPES_BY_LENGTH[data.length] ?? "ean13", data };
    await dispatchEvent(() => emitCode(code));
    await dispatchEvent(() => emitCode(code));
  }

  setDeviceLanguage(language);
  await seedUserData(storage, options);
  await launchApp();

  return {
    /** The services of the current launch. */
    get services() {
      return services;
    },
    storage,
    /** The URL, query string and body of every source request, oldest first. */
    requests,
    getPhotoUris,
    updateDevSettings: (patch) => dispatchEvent(() => devSettings.updateSettings(patch)),
    emitCode: (code) => dispatchEvent(() => emitCode(code)),
    /** Emits the two equal reads that a scan requires. */
    scanBarcode,
    advanceTime,
    setAppState: (state) => dispatchEvent(() => emitAppState(state)),
    pressHardwareBack: () => dispatchEvent(emitHardwareBack),
    /** Unmounts the App and renders a new one, with new services, on the same storage. */
    relaunch: launchApp,
  };
}

function spyOnMethods(service) {
  return Object.fromEntries(
    Object.entries(service).map(([name, method]) => [name, jest.fn(method)]),
  );
}

function formatRequest(config) {
  return [axios.getUri(config), config.data].filter(Boolean).join(" ");
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `emitEvent`, then the promise callbacks and zero-delay timers that follow from it. */
async function dispatchEvent(emitEvent: () => void) {
  await act(async () => emitEvent());
  await advanceTime(0);
}
