import TextRecognition, { TextRecognitionScript } from "@react-native-ml-kit/text-recognition";
import { Camera } from "expo-camera";
import { Directory, File, Paths } from "expo-file-system";

import type { CameraPermission, CameraServices } from "@/types/camera";

import { DeviceCameraPreview } from "./DeviceCameraPreview";

/** The subdirectory of the cache in which expo-camera writes photos, on both platforms. */
const PHOTO_DIRECTORY_NAME = "Camera";

export function createDeviceCameraServices(): CameraServices {
  return {
    camera: { getPermission, requestPermission, Preview: DeviceCameraPreview },
    textRecognizer: { recognizeText },
    photoFiles: {
      deletePhoto: async (photoUri) => deleteIfExists(new File(photoUri)),
      deleteAllPhotos: async () => deleteIfExists(new Directory(Paths.cache, PHOTO_DIRECTORY_NAME)),
    },
  };
}

async function getPermission(): Promise<CameraPermission> {
  const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
  if (granted) return "granted";
  // Android reports an expired "Only this time" grant as denied, with canAskAgain still true.
  return canAskAgain ? "undetermined" : "denied";
}

async function requestPermission(): Promise<CameraPermission> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted ? "granted" : "denied";
}

async function recognizeText(photoUri: string): Promise<string> {
  // The iOS module passes a missing file to ML Kit as a nil image instead of rejecting.
  if (!new File(photoUri).exists) throw new Error(`No file exists at photoUri=${photoUri}`);
  // The Korean model also reads Latin script; the default model reads no Hangul.
  const { text } = await TextRecognition.recognize(photoUri, TextRecognitionScript.KOREAN);
  return text;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
