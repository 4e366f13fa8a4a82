import { useEffect, useState, useSyncExternalStore } from "react";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";
import { BRAND_COLORS } from "@/constants/theme";
import { ColorSchemeProvider } from "@/contexts/ColorSchemeContext";
import type { CameraPreviewProps, ScannedCode } from "@/types/camera";

import { SAMPLE_PRODUCTS } from "../sources/sampleProducts";
import type { SampleProduct } from "../sources/sampleProducts";
import { SCENE_COLORS } from "./cameraScene";
import type { CameraScene } from "./cameraScene";
import { SamplePack } from "./SamplePack";

interface StandInPreviewProps extends Pick<CameraPreviewProps, "isTorchOn" | "onCodeScanned"> {
  scene: CameraScene;
  /** Gives every read a wrong check digit. */
  isMisreading: boolean;
}

export function StandInPreview({
  scene,
  isMisreading,
  isTorchOn,
  onCodeScanned,
}: StandInPreviewProps): ReactElement {
  const product = useSyncExternalStore(scene.subscribe, scene.getProduct);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  useEffect(
    () => onCodeScanned && scene.codeReads.subscribe(onCodeScanned),
    [onCodeScanned, scene],
  );

  function scanPack(): void {
    const barcode = isMisreading ? corruptCheckDigit(product.barcode) : product.barcode;
    const code: ScannedCode = { type: barcode.length === 12 ? "upc_a" : "ean13", data: barcode };
    // The app accepts a code after two equal reads.
    scene.codeReads.emit(code);
    scene.codeReads.emit(code);
  }

  function selectProduct(selectedProduct: SampleProduct): void {
    scene.setProduct(selectedProduct);
    setIsPickerOpen(false);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="sceneLight" r="70%">
            <Stop offset={0} stopColor={isTorchOn ? BRAND_COLORS.cream : SCENE_COLORS.center} />
            <Stop offset={1} stopColor={SCENE_COLORS.edge} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#sceneLight)" />
      </Svg>
      <View style={styles.frameArea}>
        <SamplePack
          product={product}
          side={onCodeScanned ? "barcode" : "label"}
          onChoose={() => setIsPickerOpen(true)}
          onScan={scanPack}
        />
      </View>
      {isPickerOpen && (
        // The camera surface is always dark, but a sheet follows the phone's scheme.
        <ColorSchemeProvider>
          <Sheet
            title="Sample packs"
            description="Choose the fictional pack that the stand-in camera points at."
            onClose={() => setIsPickerOpen(false)}
          >
            <ListGroup>
              {SAMPLE_PRODUCTS.map((sample) => (
                <ListRow
                  key={sample.id}
                  title={sample.name}
                  subtitle={sample.description}
                  onPress={() => selectProduct(sample)}
                />
              ))}
            </ListGroup>
          </Sheet>
        </ColorSchemeProvider>
      )}
    </View>
  );
}

function corruptCheckDigit(barcode: string): string {
  return barcode.slice(0, -1) + (barcode.endsWith("0") ? "1" : "0");
}

const styles = StyleSheet.create({
  // The part of the preview that the app's controls leave free.
  frameArea: {
    ...StyleSheet.absoluteFill,
    top: 76,
    bottom: 152,
    minHeight: 88,
    alignItems: "center",
    justifyContent: "center",
  },
});
