import type { ModelState, ModelStatus } from "@/types/explanation";

import { REQUIRED_SPACE_FACTOR } from "./modelDownload";

const IN_PROGRESS_STATES: readonly ModelState[] = [
  "waitingForWifi",
  "waitingForNetwork",
  "downloading",
  "interrupted",
  "verifying",
];

/** The values that the copy for a model state may interpolate. */
interface StatusValues {
  size: string;
  downloadedSize: string;
  requiredSize: string;
  percent: number;
}

/** True if there is a download that the user can cancel. */
export function hasUnfinishedDownload({ state, downloadedBytes }: ModelStatus): boolean {
  return (
    IN_PROGRESS_STATES.includes(state) || (state === "notEnoughStorage" && downloadedBytes > 0)
  );
}

export function getStatusValues({ sizeBytes, downloadedBytes }: ModelStatus): StatusValues {
  return {
    size: formatBytes(sizeBytes),
    downloadedSize: formatBytes(downloadedBytes),
    requiredSize: formatBytes(sizeBytes * REQUIRED_SPACE_FACTOR),
    percent: sizeBytes > 0 ? Math.min(100, Math.floor((downloadedBytes * 100) / sizeBytes)) : 0,
  };
}

/** Uses decimal units, as the storage settings of both platforms do. */
function formatBytes(byteCount: number): string {
  const megabytes = Math.round(byteCount / 1_000_000);
  return megabytes < 1000 ? `${megabytes} MB` : `${(megabytes / 1000).toFixed(1)} GB`;
}
