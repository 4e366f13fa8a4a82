import pLimit from "p-limit";

import { DEFAULT_MODEL_RECORD, createModelStore } from "@/db/modelStore";
import type { DownloadCheckpoint, ModelRecord, StoredModel } from "@/db/modelStore";
import type { Unsubscribe } from "@/types/common";
import type { ModelConfig, ModelState, ModelStatus } from "@/types/explanation";
import type { Services } from "@/types/services";
import { createEmitter } from "@/utils/createEmitter";

import { startModelDownload } from "./modelDownload";
import type { DownloadServices, ModelDownload } from "./modelDownload";

/** Owns the model's state, so that a download outlives the screen that started it. */
export interface ModelManager {
  /** Returns the same object until the status changes. */
  getStatus: () => ModelStatus;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Compares the stored record with the files and continues any download. Never rejects. */
  restoreModel: () => Promise<void>;
  /** Starts, resumes or retries the download, without waiting for its end. Never rejects. */
  startDownload: () => Promise<void>;
  /** Never rejects. */
  setWifiOnly: (wifiOnly: boolean) => Promise<void>;
  /** Cancels any download and deletes the files. A failure goes to `onWriteError`. */
  deleteModel: () => Promise<void>;
  /** Also deletes the stored record. Rejects when something could not be deleted. */
  deleteModelData: () => Promise<void>;
}

export function createModelManager(
  services: DownloadServices & Pick<Services, "modelConfig" | "storage">,
  onWriteError: () => void,
): ModelManager {
  const { modelConfig, modelFiles } = services;
  const store = createModelStore(services.storage);
  const changes = createEmitter();
  const enqueue = pLimit(1);
  const emptyState = modelConfig ? "absent" : "notConfigured";
  let download: ModelDownload | undefined;
  let status: ModelStatus = {
    state: "restoring",
    sizeBytes: modelConfig?.sizeBytes ?? 0,
    downloadedBytes: 0,
    wifiOnly: DEFAULT_MODEL_RECORD.wifiOnly,
  };

  function updateStatus(patch: Partial<ModelStatus>): void {
    status = { ...status, ...patch };
    changes.emit();
  }

  async function saveRecord(patch: Partial<ModelRecord>): Promise<void> {
    await store.updateRecord((record) => ({ ...record, ...patch })).catch(onWriteError);
  }

  function runDownload(config: ModelConfig, initialCheckpoint?: DownloadCheckpoint): void {
    function saveModel(state: StoredModel["state"], checkpoint?: DownloadCheckpoint): void {
      const { version, sha256 } = config;
      void saveRecord({ model: { version, sha256, state, checkpoint } });
    }

    saveModel("downloading", initialCheckpoint);
    download = startModelDownload(services, {
      config,
      checkpoint: initialCheckpoint,
      getStatus: () => status,
      onStatus: updateStatus,
      onCheckpoint: (checkpoint) => saveModel("downloading", checkpoint),
      onEnd: (state) => {
        download = undefined;
        if (state === "ready" || state === "corrupt") saveModel(state);
        // A download that was refused must not start by itself at a later launch.
        else if (status.downloadedBytes === 0) void saveRecord({ model: undefined });
        updateStatus({ state });
      },
    });
  }

  async function restoreModel(): Promise<void> {
    if (status.state !== "restoring") return;
    try {
      const { model, wifiOnly } = await store.readRecord();
      const state = getRestoredState(modelConfig, model, await modelFiles.getFileSize("model"));
      updateStatus({ state, wifiOnly });
      if (modelConfig && state === "downloading") runDownload(modelConfig, model?.checkpoint);
      else if (state !== "ready") await modelFiles.deleteFiles();
    } catch {
      // The files stay, since the next launch may be able to read the record.
      updateStatus({ state: emptyState });
    }
  }

  async function startDownload(): Promise<void> {
    await restoreModel();
    if (download) return download.checkConditions();
    if (!modelConfig || status.state === "ready") return;
    // A failed restore may have left the files of another version.
    if (status.state === "absent") await modelFiles.deleteFiles();
    runDownload(modelConfig);
  }

  async function setWifiOnly(wifiOnly: boolean): Promise<void> {
    updateStatus({ wifiOnly });
    download?.checkConditions();
    await saveRecord({ wifiOnly });
  }

  async function deleteFiles(): Promise<void> {
    const wasDownloading = download !== undefined;
    download?.cancelDownload();
    download = undefined;
    try {
      await modelFiles.deleteFiles();
    } catch (error) {
      if (wasDownloading) updateStatus({ state: "interrupted" });
      throw error;
    }
    updateStatus({ state: emptyState, downloadedBytes: 0 });
  }

  async function deleteModel(): Promise<void> {
    await deleteFiles();
    await saveRecord({ model: undefined });
  }

  async function deleteModelData(): Promise<void> {
    await deleteFiles();
    await store.deleteRecord();
    updateStatus({ wifiOnly: DEFAULT_MODEL_RECORD.wifiOnly });
  }

  return {
    getStatus: () => status,
    subscribe: changes.subscribe,
    restoreModel: () => enqueue(restoreModel),
    startDownload: () => enqueue(startDownload).catch(onWriteError),
    setWifiOnly: (wifiOnly) => enqueue(setWifiOnly, wifiOnly),
    deleteModel: () => enqueue(deleteModel).catch(onWriteError),
    deleteModelData: () => enqueue(deleteModelData),
  };
}

function getRestoredState(
  config: ModelConfig | undefined,
  model: StoredModel | undefined,
  modelFileSize: number,
): ModelState {
  if (!config) return "notConfigured";
  if (!model) return "absent";
  if (model.version !== config.version || model.sha256 !== config.sha256) {
    return model.state === "ready" ? "outdated" : "absent";
  }
  // Only a verified file is installed, so it counts even if the record was not updated after it.
  if (modelFileSize === config.sizeBytes) return "ready";
  return model.state === "ready" ? "missing" : model.state;
}
