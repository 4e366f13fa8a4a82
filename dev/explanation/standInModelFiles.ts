import type {
  ModelConfig,
  ModelFileKind,
  ModelFiles,
  TransferRequest,
  TransferResult,
} from "@/types/explanation";
import type { KeyValueStorage } from "@/types/services";

import type { DevSettingsStore } from "../devSettings";
import { waitForDuration } from "./waitForDuration";

export const DOWNLOAD_DURATION_MS = 5000;
export const VERIFICATION_DURATION_MS = 1000;
const CHUNK_COUNT = 50;
const FREE_BYTES = 32_000_000_000;

/** A "file" is only its size, stored under one of these keys. */
const FILE_KEYS: Record<ModelFileKind, string> = {
  partial: "dev/modelFiles/partial",
  model: "dev/modelFiles/model",
};

/** A relaunch within one process creates new services, and the earlier ones must stop writing. */
const currentInstances = new WeakMap<KeyValueStorage, ModelFiles>();

export function createStandInModelFiles(
  { sizeBytes, sha256 }: ModelConfig,
  devSettings: DevSettingsStore,
  storage: KeyValueStorage,
): ModelFiles {
  async function getFileSize(kind: ModelFileKind): Promise<number> {
    return Number(await storage.getItem(FILE_KEYS[kind]));
  }

  async function runTransfer(
    { onProgress }: TransferRequest,
    signal: AbortSignal,
  ): Promise<TransferResult> {
    let downloadedBytes = await getFileSize("partial");
    while (downloadedBytes < sizeBytes) {
      await waitForDuration(DOWNLOAD_DURATION_MS / CHUNK_COUNT);
      await haltIfReplaced();
      if (signal.aborted) return { state: "paused" };
      const { model, network } = devSettings.getSettings();
      const isDropped = model === "downloadError" && downloadedBytes >= sizeBytes / 2;
      if (isDropped || network === "offline") return { state: "failed" };
      downloadedBytes += sizeBytes / CHUNK_COUNT;
      try {
        await storage.setItem(FILE_KEYS.partial, String(downloadedBytes));
      } catch {
        return { state: "failed" };
      }
      onProgress(downloadedBytes);
    }
    return { state: "completed" };
  }

  /** Never settles in an earlier launch, as if its process had ended. */
  async function haltIfReplaced(): Promise<void> {
    if (currentInstances.get(storage) !== modelFiles) await new Promise(() => undefined);
  }

  const modelFiles: ModelFiles = {
    getFreeBytes: async () => (devSettings.getSettings().model === "noSpace" ? 0 : FREE_BYTES),
    getFileSize,
    startTransfer: (request) => {
      const controller = new AbortController();
      return {
        result: runTransfer(request, controller.signal),
        pauseTransfer: () => controller.abort(),
        cancelTransfer: () => controller.abort(),
      };
    },
    hashPartialFile: async () => {
      await waitForDuration(VERIFICATION_DURATION_MS);
      await haltIfReplaced();
      return devSettings.getSettings().model === "corrupt" ? "0".repeat(64) : sha256;
    },
    installPartialFile: async () => {
      await storage.setItem(FILE_KEYS.model, String(sizeBytes));
      await storage.multiRemove([FILE_KEYS.partial]);
    },
    deleteFiles: () => storage.multiRemove(Object.values(FILE_KEYS)),
  };
  currentInstances.set(storage, modelFiles);
  return modelFiles;
}
