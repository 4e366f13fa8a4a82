import { useEffect, useImperativeHandle, useSyncExternalStore } from "react";
import type { ReactElement } from "react";

import type { Camera, CameraHandle, CameraPermission, CameraPreviewProps } from "@/types/camera";

import type { DevSettingsStore } from "../devSettings";
import type { CameraScene } from "./cameraScene";
import { StandInPreview } from "./StandInPreview";

export function createStandInCamera(
  devSettings: DevSettingsStore,
  scene: CameraScene,
  takePhoto: CameraHandle["takePhoto"],
): Camera {
  async function getPermission(): Promise<CameraPermission> {
    return devSettings.getSettings().cameraPermission;
  }

  function requestPermission(): Promise<CameraPermission> {
    if (devSettings.getSettings().cameraPermission === "undetermined") {
      devSettings.updateSettings({ cameraPermission: "granted" });
    }
    return getPermission();
  }

  function Preview({ ref, isTorchOn, onCodeScanned, onError }: CameraPreviewProps): ReactElement {
    const settings = useSyncExternalStore(devSettings.subscribe, devSettings.getSettings);
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => {
      if (settings.camera === "mountError") onError();
    }, [onError, settings.camera]);
    return (
      <StandInPreview
        scene={scene}
        isMisreading={settings.camera === "misread"}
        isTorchOn={isTorchOn}
        onCodeScanned={onCodeScanned}
      />
    );
  }

  return { getPermission, requestPermission, Preview };
}
