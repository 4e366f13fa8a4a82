import type { ComponentType, Ref } from "react";

/** `undetermined` means that a request would show the system prompt. */
export type CameraPermission = "undetermined" | "granted" | "denied";

/** What the viewfinder frames. Codes are detected only in `barcode` mode. */
export type CameraMode = "barcode" | "label";

export interface ScannedCode {
  type: "ean13" | "ean8" | "upc_a" | "upc_e" | "qr";
  data: string;
}

export interface CameraHandle {
  /** Returns the URI of a temporary file, which the caller deletes through `PhotoFiles`. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** Detection is paused while this is undefined. */
  onCodeScanned?: (code: ScannedCode) => void;
  /** Called when the camera cannot start, or stops by itself. */
  onError: () => void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. The camera runs exactly while this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface TextRecognizer {
  recognizeText(photoUri: string): Promise<string>;
}

export interface PhotoFiles {
  deletePhoto(photoUri: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
}

export interface CameraServices {
  camera: Camera;
  textRecognizer: TextRecognizer;
  photoFiles: PhotoFiles;
}
