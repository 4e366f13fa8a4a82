import type { AdSlot } from "./ads";
import type { Camera, PhotoFiles, TextRecognizer } from "./camera";
import type { Unsubscribe } from "./common";
import type { ExplanationServices } from "./explanation";
import type { LocationProvider } from "./location";
import type { Sources } from "./sources";

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  getNow(): Date;
}

export interface NetworkState {
  /** False only when the device is known to be offline. */
  isOnline: boolean;
  isWifi: boolean;
}

export interface NetworkMonitor {
  /** Returns the same object until the state changes. */
  getState: () => NetworkState;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface SystemActions {
  vibrate(): void;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** Everything outside the app's own logic. An entry point passes one of these to `App`. */
export interface Services extends ExplanationServices {
  sources: Sources;
  storage: KeyValueStorage;
  clock: Clock;
  createId: () => string;
  network: NetworkMonitor;
  camera: Camera;
  textRecognizer: TextRecognizer;
  photoFiles: PhotoFiles;
  location: LocationProvider;
  system: SystemActions;
  adSlot: AdSlot;
}
