import { CameraView } from "expo-camera";
import type { BarcodeScanningResult } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { CameraPreviewProps, ScannedCode } from "@/types/camera";

/** Both platforms use these names, but iOS reports UPC-A as `ean13` with 12 digits. */
const CODE_TYPES: ScannedCode["type"][] = ["ean13", "ean8", "upc_a", "upc_e", "qr"];

/** Keeps small print legible, and encodes faster than the default of 1. */
const JPEG_QUALITY = 0.9;

export function DeviceCameraPreview({
  ref,
  isTorchOn,
  onCodeScanned,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);
  const isReadyRef = useRef(false);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      // On Android, takePictureAsync never settles if it is called before the camera is bound.
      if (!cameraViewRef.current || !isReadyRef.current) {
        throw new Error("takePhoto was called before onCameraReady");
      }
      const { uri } = await cameraViewRef.current.takePictureAsync({ quality: JPEG_QUALITY });
      return uri;
    },
  }));

  function handleCameraReady(): void {
    isReadyRef.current = true;
  }

  function handleBarcodeScanned(result: BarcodeScanningResult): void {
    const type = CODE_TYPES.find((codeType) => codeType === result.type);
    if (type) onCodeScanned?.({ type, data: result.data });
  }

  return (
    <CameraView
      ref={cameraViewRef}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: CODE_TYPES }}
      // Always set: Android rebinds the camera when this is removed, which aborts a capture.
      onBarcodeScanned={handleBarcodeScanned}
      onCameraReady={handleCameraReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
