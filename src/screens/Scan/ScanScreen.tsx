import { useState } from "react";
import type { ReactElement } from "react";

import { CameraGate } from "@/components/camera/CameraGate";
import { Viewfinder } from "@/components/camera/Viewfinder";
import { useServices } from "@/contexts/ServicesContext";
import { useStartLookup } from "@/hooks/useStartLookup";
import { useTranslator } from "@/hooks/useTranslator";
import type { CameraMode } from "@/types/camera";
import type { HomeTabProps } from "@/types/navigation";

import { ModeSwitch } from "./components/ModeSwitch";
import { useBarcodeDetection } from "./hooks/useBarcodeDetection";

export function ScanScreen({ navigation }: HomeTabProps<"Scan">): ReactElement {
  const { t } = useTranslator();
  const { system } = useServices();
  const [mode, setMode] = useState<CameraMode>("barcode");
  const startLookup = useStartLookup((params) => navigation.navigate("Results", params));
  const { handleCode, warning } = useBarcodeDetection((gtin) => {
    system.vibrate();
    startLookup({ kind: "barcode", query: gtin });
  });

  return (
    <CameraGate
      deniedTitle={t("scan.cameraOff.product")}
      typeAction={{ label: t("scan.typeProduct"), onPress: () => navigation.navigate("Type") }}
      renderViewfinder={(onCameraError) => (
        <Viewfinder
          mode={mode}
          leadingControl={<ModeSwitch selectedMode={mode} onChange={setMode} />}
          barcodeWarning={mode === "barcode" ? warning : undefined}
          onCodeScanned={handleCode}
          onPhotoTaken={(photoUri) => navigation.navigate("OcrReview", { photoUri })}
          onCameraError={onCameraError}
        />
      )}
    />
  );
}
