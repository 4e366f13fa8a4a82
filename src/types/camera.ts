import type { ComponentType, Ref } from "react";

export type CameraPermission = "undetermined" | "granted" | "denied";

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
