import { useState } from "react";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Text } from "@/components/typography/Text";
import { BRAND_COLORS, RADIUS, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { useTranslator } from "@/hooks/useTranslator";
import type { CameraMode, ScannedCode } from "@/types/camera";

import { TorchToggle } from "./TorchToggle";
import { usePhotoCapture } from "./usePhotoCapture";
import { ViewfinderFrame } from "./ViewfinderFrame";

/** Larger captions would cover the preview on a small phone. */
const MAX_CAPTION_SCALE = 1.3;

interface ViewfinderProps {
  mode: CameraMode;
  /** Drawn at the top, opposite the torch. */
  leadingControl: ReactElement;
  /** Replaces the hint below the frame. */
  barcodeWarning?: string;
  onCodeScanned?: (code: ScannedCode) => void;
  onPhotoTaken: (photoUri: string) => void;
  onCameraError: () => void;
}

/** The running camera and its controls. The torch is off at each mount. */
export function Viewfinder({
  mode,
  leadingControl,
  barcodeWarning,
  onCodeScanned,
  onPhotoTaken,
  onCameraError,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslator();
  const { camera } = useServices();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { previewRef, isCapturing, captureWarning, capturePhoto } = usePhotoCapture(onPhotoTaken);
  const isShortWindow = useIsShortWindow();
  const warning = captureWarning ?? barcodeWarning;
  useAnnouncement(warning);

  return (
    <>
      <camera.Preview
        ref={previewRef}
        isTorchOn={isTorchOn}
        onCodeScanned={mode === "barcode" && !isCapturing ? onCodeScanned : undefined}
        onError={onCameraError}
      />
      <View style={styles.overlay}>
        <View style={styles.controls}>
          {leadingControl}
          <TorchToggle isOn={isTorchOn} onChange={setIsTorchOn} />
        </View>
        <View style={styles.target}>
          <ViewfinderFrame mode={mode} />
          <Text
            role={warning ? "alert" : undefined}
            variant="label"
            weight="semibold"
            maxFontSizeMultiplier={MAX_CAPTION_SCALE}
            style={[styles.caption, warning !== undefined && styles.warning]}
          >
            {warning ?? t(`scan.hint.${mode}`)}
          </Text>
        </View>
        {!isShortWindow && (
          <Text variant="caption" maxFontSizeMultiplier={MAX_CAPTION_SCALE} style={styles.caption}>
            {t(`scan.tip.${mode}`)}
          </Text>
        )}
        <Button
          variant="inverse"
          icon="text-recognition"
          label={t("common.readLabel")}
          isLoading={isCapturing}
          onPress={capturePhoto}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md, pointerEvents: "box-none" },
  controls: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
  target: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    pointerEvents: "none",
  },
  // The scrim keeps text legible over a white pack.
  caption: {
    alignSelf: "center",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: BRAND_COLORS.scrim,
    textAlign: "center",
  },
  warning: { backgroundColor: BRAND_COLORS.amber, color: BRAND_COLORS.ink },
});
