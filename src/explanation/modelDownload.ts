import type { DownloadCheckpoint } from "@/db/modelStore";
import type { ModelConfig, ModelStatus, ModelTransfer, TransferResult } from "@/types/explanation";
import type { Services } from "@/types/services";

/** The free space that a download needs, as a multiple of the model's size. */
export const REQUIRED_SPACE_FACTOR = 2;

export type DownloadServices = Pick<Services, "modelFiles" | "network" | "suspension">;

export type DownloadOutcome = "ready" | "corrupt" | "notEnoughStorage" | "interrupted";

interface DownloadOptions {
  config: ModelConfig;
  checkpoint: DownloadCheckpoint | undefined;
  getStatus: () => ModelStatus;
  onStatus: (patch: Partial<ModelStatus>) => void;
  onCheckpoint: (checkpoint: DownloadCheckpoint | undefined) => void;
  onEnd: (outcome: DownloadOutcome) => void;
}

export interface ModelDownload {
  /** Pauses if the connection is no longer allowed; continues if it is waiting or interrupted. */
  checkConditions(): void;
  /** No callback is called and no file is written after this. */
  cancelDownload(): void;
}

/** Downloads, verifies and installs the model, over as many transfers as the connection needs. */
export function startModelDownload(
  { modelFiles, network, suspension }: DownloadServices,
  options: DownloadOptions,
): ModelDownload {
  const { config, getStatus, onStatus, onCheckpoint, onEnd } = options;
  const subscriptions = [network.subscribe(checkConditions), suspension.subscribe(checkConditions)];
  let { checkpoint } = options;
  let transfer: ModelTransfer | undefined;
  let endWait: (() => void) | undefined;
  let isCancelled = false;

  function getWaitingState(): "waitingForWifi" | "waitingForNetwork" | undefined {
    const { isOnline, isWifi } = network.getState();
    // A suspended app would not see a switch to mobile data, while its transfer would continue.
    const isOnWifi = isWifi && !suspension.isSuspended();
    if (getStatus().wifiOnly && !isOnWifi) return "waitingForWifi";
    return isOnline ? undefined : "waitingForNetwork";
  }

  function checkConditions(): void {
    if (getWaitingState()) transfer?.pauseTransfer();
    endWait?.();
  }

  /** Called between every `await` and the next side effect. */
  function throwIfCancelled(): void {
    if (isCancelled) throw new Error(`The download of version=${config.version} was cancelled`);
  }

  function waitForConditionChange(): Promise<void> {
    return new Promise((resolve) => {
      endWait = resolve;
    });
  }

  async function runTransfer(): Promise<TransferResult["state"]> {
    transfer = modelFiles.startTransfer({
      url: config.url,
      resumeData: checkpoint?.resumeData,
      onProgress: (downloadedBytes) => {
        if (!isCancelled) onStatus({ downloadedBytes });
      },
    });
    const { state, resumeData } = await transfer.result;
    throwIfCancelled();
    const { downloadedBytes } = getStatus();
    transfer = undefined;
    checkpoint = resumeData === undefined ? undefined : { resumeData, downloadedBytes };
    onCheckpoint(checkpoint);
    return state;
  }

  async function downloadModel(): Promise<DownloadOutcome> {
    let highestOffset = 0;
    let transferState: TransferResult["state"] | undefined;
    while (transferState !== "completed") {
      const partialBytes = await modelFiles.getFileSize("partial");
      const freeBytes = await modelFiles.getFreeBytes();
      throwIfCancelled();
      // A range that starts at the end of the file would be refused with HTTP 416.
      if (partialBytes >= config.sizeBytes) break;

      const offset = Math.max(partialBytes, checkpoint?.downloadedBytes ?? 0);
      onStatus({ downloadedBytes: offset });
      if (freeBytes + offset < config.sizeBytes * REQUIRED_SPACE_FACTOR) return "notEnoughStorage";

      // A failed transfer is repeated at once only if it advanced, which bounds the retries.
      const isStalled = transferState === "failed" && offset <= highestOffset;
      highestOffset = Math.max(highestOffset, offset);
      const state = getWaitingState() ?? (isStalled ? "interrupted" : "downloading");
      onStatus({ state });
      if (state === "downloading") {
        transferState = await runTransfer();
      } else {
        await waitForConditionChange();
        transferState = undefined;
      }
    }
    throwIfCancelled();
    return verifyModel();
  }

  async function verifyModel(): Promise<DownloadOutcome> {
    onStatus({ state: "verifying", downloadedBytes: config.sizeBytes });
    const sha256 = await modelFiles.hashPartialFile();
    throwIfCancelled();
    if (sha256 !== config.sha256.toLowerCase()) {
      await modelFiles.deleteFiles();
      return "corrupt";
    }
    await modelFiles.installPartialFile();
    return "ready";
  }

  function removeListeners(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  function endDownload(outcome: DownloadOutcome): void {
    if (isCancelled) return;
    removeListeners();
    onEnd(outcome);
  }

  downloadModel().then(endDownload, () => endDownload("interrupted"));

  return {
    checkConditions,
    cancelDownload: () => {
      isCancelled = true;
      removeListeners();
      transfer?.cancelTransfer();
    },
  };
}
