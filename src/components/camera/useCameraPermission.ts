import { useEffect, useRef, useState } from "react";

import { useSnackbar } from "@/components/feedback/SnackbarHost";
import { useServices } from "@/contexts/ServicesContext";
import { useTranslator } from "@/hooks/useTranslator";
import type { CameraPermission } from "@/types/camera";

interface CameraPermissionState {
  /** `undetermined` until the first read, or the system prompt, has an answer. */
  permission: CameraPermission;
  openSettings: () => void;
}

/** Reads the permission each time `isActive` turns true, and requests it on first use. */
export function useCameraPermission(isActive: boolean): CameraPermissionState {
  const { t } = useTranslator();
  const { camera, system } = useServices();
  const showSnackbar = useSnackbar();
  const [permission, setPermission] = useState<CameraPermission>("undetermined");
  const hasRequestedRef = useRef(false);

  useEffect(() => {
    async function resolvePermission(): Promise<CameraPermission> {
      const currentPermission = await camera.getPermission();
      if (currentPermission !== "undetermined") return currentPermission;
      // Android's prompt sends the app to the background, so a refusal runs this effect again.
      if (hasRequestedRef.current) return "denied";
      hasRequestedRef.current = true;
      return camera.requestPermission();
    }
    if (isActive) resolvePermission().then(setPermission, () => setPermission("denied"));
  }, [camera, isActive]);

  function openSettings(): void {
    // Choosing "Ask every time" in Android's settings takes effect only through a new request.
    hasRequestedRef.current = false;
    system.openSettings().catch(() => showSnackbar({ message: t("scan.settingsFailed") }));
  }

  return { permission, openSettings };
}
