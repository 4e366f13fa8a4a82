import type { PhotoFiles } from "@/types/camera";

/** Deletes in the background. If that fails, the clean-up at the next launch removes the file. */
export function discardPhoto(photoFiles: PhotoFiles, photoUri: string): void {
  photoFiles.deletePhoto(photoUri).catch(() => undefined);
}
