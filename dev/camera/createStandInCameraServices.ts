import { match } from "ts-pattern";

import { MAX_QUERY_LENGTH } from "@/constants/limits";
import type { CameraServices, ScannedCode } from "@/types/camera";

import type { DevSettingsStore } from "../devSettings";
import { createCameraScene } from "./cameraScene";
import { createStandInCamera } from "./createStandInCamera";
import { drawLabelPhoto } from "./drawLabelPhoto";

export interface StandInCameraServices extends CameraServices {
  /** Delivers one read to the mounted preview, if there is one. */
  emitCode: (code: ScannedCode) => void;
  /** Returns the photos that were taken and not yet deleted. */
  getPhotoUris: () => string[];
}

export function createStandInCameraServices(devSettings: DevSettingsStore): StandInCameraServices {
  const scene = createCameraScene();
  const labelTextByPhotoUri = new Map<string, string>();
  let photoCount = 0;

  async function takePhoto(): Promise<string> {
    if (devSettings.getSettings().camera === "captureError") {
      throw new Error("DevSettings has camera=captureError");
    }
    const { labelText } = scene.getProduct();
    photoCount += 1;
    // The fragment gives each photo of one pack its own URI, as a file name would.
    const photoUri = `${drawLabelPhoto(labelText)}#${photoCount}`;
    labelTextByPhotoUri.set(photoUri, labelText);
    return photoUri;
  }

  async function recognizeText(photoUri: string): Promise<string> {
    const labelText = labelTextByPhotoUri.get(photoUri);
    if (labelText === undefined) throw new Error("photoUri names a deleted or unknown photo");
    return match(devSettings.getSettings().textRecognition)
      .with("text", () => labelText)
      .with("empty", () => "")
      .with("oversized", () => labelText.padEnd(MAX_QUERY_LENGTH + 100, `\n${labelText}`))
      .with("error", () => Promise.reject(new Error("DevSettings has textRecognition=error")))
      .with("hang", () => new Promise<never>(() => undefined))
      .exhaustive();
  }

  return {
    camera: createStandInCamera(devSettings, scene, takePhoto),
    textRecognizer: { recognizeText },
    photoFiles: {
      deletePhoto: async (photoUri) => void labelTextByPhotoUri.delete(photoUri),
      deleteAllPhotos: async () => labelTextByPhotoUri.clear(),
    },
    emitCode: scene.codeReads.emit,
    getPhotoUris: () => [...labelTextByPhotoUri.keys()],
  };
}
