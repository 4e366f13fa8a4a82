import { useRef, useState } from "react";
import type { RefObject } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useTranslator } from "@/hooks/useTranslator";
import type { CameraHandle } from "@/types/camera";

import { discardPhoto } from "./discardPhoto";
import { useTimedWarning } from "./useTimedWarning";

interface PhotoCapture {
  previewRef: RefObject<CameraHandle | null>;
  isCapturing: boolean;
  captureWarning: string | undefined;
  /** A call made during a capture, as in a double tap, is ignored. */
  capturePhoto: () => void;
}

/** `onPhotoTaken` takes over the file. A photo that outlives its preview is deleted instead. */
export function usePhotoCapture(onPhotoTaken: (photoUri: string) => void): PhotoCapture {
  const { t } = useTranslator();
  const { photoFiles } = useServices();
  const { warning: captureWarning, showWarning } = useTimedWarning();
  const previewRef = useRef<CameraHandle>(null);
  // Two taps can arrive before the render that disables the button.
  const isCapturingRef = useRef(false);
  const [isCapturing, setIsCapturing] = useState(false);

  function handlePhoto(photoUri: string): void {
    if (previewRef.current) onPhotoTaken(photoUri);
    else discardPhoto(photoFiles, photoUri);
  }

  function handleError(): void {
    if (previewRef.current) showWarning(t("scan.captureFailed"));
  }

  function capturePhoto(): void {
    if (!previewRef.current || isCapturingRef.current) return;
    isCapturingRef.current = true;
    setIsCapturing(true);
    void previewRef.current
      .takePhoto()
      .then(handlePhoto, handleError)
      .finally(() => {
        isCapturingRef.current = false;
        setIsCapturing(false);
      });
  }

  return { previewRef, isCapturing, captureWarning, capturePhoto };
}
