import { DownloadTask, File } from "expo-file-system";
import type { DownloadProgress } from "expo-file-system";
import { Platform } from "react-native";

import type { ModelTransfer, TransferRequest, TransferResult } from "@/types/explanation";

/**
 * Android writes to `destination` as bytes arrive, and its resume data is that file's size. iOS
 * holds the bytes itself until the end, and produces opaque resume data only on a pause.
 */
export function startFileTransfer(destination: File, request: TransferRequest): ModelTransfer {
  const isAndroid = Platform.OS === "android";
  const { url } = request;
  const resumeData = isAndroid ? getAndroidResumeData(destination) : request.resumeData;
  const options = { onProgress: reportProgress };
  const task = resumeData
    ? DownloadTask.fromSavable(
        { url, fileUri: destination.uri, isDirectory: false, resumeData },
        options,
      )
    : File.createDownloadTask(url, destination, options);
  let isPauseRequested = false;

  function pauseActiveTask(): void {
    if (task.state === "active") task.pause();
  }

  function reportProgress({ bytesWritten }: DownloadProgress): void {
    // Android forgets a pause that arrives before its request has started.
    if (isAndroid && isPauseRequested) pauseActiveTask();
    request.onProgress(bytesWritten);
  }

  async function runTask(): Promise<TransferResult> {
    try {
      const file = await (resumeData ? task.resumeAsync() : task.downloadAsync());
      if (file) return { state: "completed" };
      return { state: "paused", resumeData: isAndroid ? undefined : task.savable().resumeData };
    } catch {
      return { state: "failed" };
    } finally {
      task.release();
    }
  }

  return {
    result: runTask(),
    pauseTransfer: () => {
      // On iOS a second pause would replace the resume data with none.
      if (!isPauseRequested) pauseActiveTask();
      isPauseRequested = true;
    },
    cancelTransfer: () => {
      if (task.state === "active") task.cancel();
    },
  };
}

function getAndroidResumeData(destination: File): string | undefined {
  return destination.exists && destination.size > 0 ? String(destination.size) : undefined;
}
