import SegmentedControl from "@react-native-segmented-control/segmented-control";
import { use } from "react";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADIUS, TYPE_SCALE } from "@/constants/theme";
import { ColorSchemeContext, useColors } from "@/contexts/ColorSchemeContext";
import { useTranslator } from "@/hooks/useTranslator";
import type { TypedQueryKind } from "@/lookup/parseQuery";

const KINDS = ["name", "ingredient"] as const;

// The font file carries the weight; the control's default of 700 would select the system font.
const LABEL_FONT = {
  fontFamily: FONT_FAMILIES.semibold,
  fontSize: TYPE_SCALE.label.fontSize,
  fontWeight: "normal",
} as const;

interface QueryKindControlProps {
  kind: TypedQueryKind;
  onChange: (kind: TypedQueryKind) => void;
}

export function QueryKindControl({ kind, onChange }: QueryKindControlProps): ReactElement {
  const { t } = useTranslator();
  const colors = useColors();
  const isDark = use(ColorSchemeContext) === "dark";
  const { fontScale } = useWindowDimensions();
  const labels = KINDS.map((value) => t(`common.lookupKind.${value}`));
  // On Android the control reads `testIDS`, which its type declarations omit, as the segments' labels.
  const accessibilityProps = {
    testIDS: labels,
    accessibilityHintSeperator: t("home.type.segmentPosition"),
  };

  return (
    <SegmentedControl
      values={labels}
      selectedIndex={KINDS.indexOf(kind)}
      onChange={({ nativeEvent }) => onChange(KINDS[nativeEvent.selectedSegmentIndex] ?? kind)}
      {...accessibilityProps}
      backgroundColor={colors.surfaceVariant}
      tintColor={isDark ? colors.background : colors.surface}
      fontStyle={{ ...LABEL_FONT, color: colors.muted }}
      activeFontStyle={{ ...LABEL_FONT, color: colors.text }}
      sliderStyle={styles.slider}
      style={[styles.control, { height: MIN_TOUCH_SIZE * Math.max(1, fontScale) }]}
    />
  );
}

const styles = StyleSheet.create({
  control: { borderRadius: RADIUS.button },
  slider: { borderRadius: RADIUS.button - 2 },
});
