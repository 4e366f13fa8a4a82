import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { Touchable } from "@/components/buttons/Touchable";
import { Icon } from "@/components/media/Icon";
import { Text } from "@/components/typography/Text";
import { BRAND_COLORS, RADIUS, SPACING } from "@/constants/theme";

import type { SampleProduct } from "../sources/sampleProducts";
import { SCENE_COLORS } from "./cameraScene";

interface SamplePackProps {
  product: SampleProduct;
  side: "barcode" | "label";
  onChoose: () => void;
  onScan: () => void;
}

export function SamplePack({ product, side, onChoose, onScan }: SamplePackProps): ReactElement {
  return (
    <View style={[styles.pack, side === "barcode" ? styles.barcodeSide : styles.labelSide]}>
      <Touchable aria-label="Choose a sample pack" onPress={onChoose} style={styles.header}>
        <Text variant="caption" weight="semibold" numberOfLines={1} style={styles.text}>
          {product.name}
        </Text>
        <Icon name="chevron-down" size={16} color={BRAND_COLORS.ink} />
      </Touchable>
      {side === "barcode" ? (
        <Touchable aria-label={`Scan ${product.name}`} onPress={onScan} style={styles.barcode}>
          <View style={styles.bars}>
            <Bars digits={product.barcode} />
          </View>
          <Text variant="caption" align="center" style={styles.text}>
            Tap to scan
          </Text>
        </Touchable>
      ) : (
        <Text variant="caption" style={[styles.text, styles.labelText]}>
          {product.labelText.replaceAll("\n", " ")}
        </Text>
      )}
    </View>
  );
}

/** A pattern that differs between packs. It is not a decodable barcode. */
function Bars({ digits }: { digits: string }): ReactElement {
  const barWidths = [...digits].map((digit, index) => 1 + ((Number(digit) + index ** 2) % 5) / 2);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 95 2"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Line
        x2={95}
        y1={1}
        y2={1}
        stroke={BRAND_COLORS.ink}
        strokeWidth={2}
        strokeDasharray={barWidths}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  pack: {
    maxHeight: "100%",
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tag,
    backgroundColor: SCENE_COLORS.pack,
    overflow: "hidden",
  },
  barcodeSide: { width: "64%", height: 124 },
  labelSide: { width: "78%" },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  barcode: { flex: 1, gap: 2, paddingBottom: SPACING.xs },
  bars: { flex: 1 },
  text: { flexShrink: 1, color: BRAND_COLORS.ink },
  labelText: { marginBottom: SPACING.md, fontSize: 10, lineHeight: 14, overflow: "hidden" },
});
