import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { BRAND_COLORS, RADIUS } from "@/constants/theme";
import type { CameraMode } from "@/types/camera";

const CORNER_SIZE = 36;
const STROKE_WIDTH = 4;

const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Four corners that show where to hold the barcode or the label. */
export function ViewfinderFrame({ mode }: { mode: CameraMode }): ReactElement {
  return (
    <View style={[styles.frame, styles[mode]]}>
      {CORNER_POSITIONS.map((position, index) => (
        <View
          key={index}
          style={[styles.corner, position, { transform: [{ rotate: `${index * 90}deg` }] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 96 },
  barcode: { width: "82%", maxHeight: 176 },
  label: { width: "96%", maxHeight: 320 },
  corner: {
    position: "absolute",
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: RADIUS.card,
    borderColor: BRAND_COLORS.amber,
  },
});
