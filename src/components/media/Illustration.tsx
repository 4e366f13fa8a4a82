import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Ellipse, G, Line, Path, Rect } from "react-native-svg";

import { BRAND_COLORS, RADIUS } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";

import { Icon } from "./Icon";
import type { IconName } from "./Icon";

const VIEW_BOX_WIDTH = 230;
const VIEW_BOX_HEIGHT = 210;

interface IllustrationProps {
  /** Drawn on an amber disc. Without it, the picture has a magnifier. */
  icon?: IconName;
}

export function Illustration({ icon }: IllustrationProps): ReactElement {
  const colors = useColors();
  const width = useIsShortWindow() ? 104 : 196;
  const height = (width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH;
  return (
    <View aria-hidden style={[styles.picture, { width, height }]}>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <Circle cx={115} cy={105} r={104} fill={colors.surfaceVariant} />
        <Ellipse cx={111} cy={192} rx={96} ry={8} fill={colors.border} />
        <Groceries />
        {!icon && <Magnifier />}
      </Svg>
      {icon && (
        <View style={[styles.disc, { borderColor: colors.background }]}>
          <Icon name={icon} size={width * 0.17} color={BRAND_COLORS.ink} />
        </View>
      )}
    </View>
  );
}

function Groceries(): ReactElement {
  return (
    <G>
      <Rect x={18} y={105} width={48} height={16} rx={4} fill={BRAND_COLORS.green} />
      <Rect x={14} y={119} width={56} height={71} rx={10} fill={BRAND_COLORS.terracotta} />
      <Rect x={14} y={138} width={56} height={29} fill={BRAND_COLORS.cream} />
      <Rect x={72} y={14} width={68} height={16} rx={4} fill={BRAND_COLORS.green} />
      <Path d="M72 28h68l15 30H57z" fill={BRAND_COLORS.lightGreen} />
      <Path d="M57 58h98v123a9 9 0 0 1-9 9H66a9 9 0 0 1-9-9z" fill={BRAND_COLORS.green} />
      <Rect x={69} y={72} width={74} height={105} rx={7} fill={BRAND_COLORS.white} />
      <Path
        d="M80 87h48M80 100h36M80 113h44M80 126h30"
        stroke={BRAND_COLORS.grey}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Line
        x1={78}
        y1={154}
        x2={134}
        y2={154}
        stroke={BRAND_COLORS.ink}
        strokeWidth={25}
        strokeDasharray={[2, 2, 1, 2, 4, 2, 1, 1, 3, 3]}
      />
    </G>
  );
}

function Magnifier(): ReactElement {
  return (
    <G strokeLinecap="round">
      <Path d="M191 133l28 30" stroke={BRAND_COLORS.terracotta} strokeWidth={13} />
      <Circle
        cx={161}
        cy={101}
        r={42}
        fill={BRAND_COLORS.white}
        stroke={BRAND_COLORS.ink}
        strokeWidth={7}
      />
      <Path d="M143 83h35M143 120h25" stroke={BRAND_COLORS.grey} strokeWidth={7} />
      <Rect x={131} y={92} width={60} height={19} rx={6} fill={BRAND_COLORS.amber} />
      <Path d="M143 101.5h36" stroke={BRAND_COLORS.ink} strokeWidth={7} />
    </G>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: "center" },
  disc: {
    position: "absolute",
    left: "58%",
    top: "44%",
    width: "37%",
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    backgroundColor: BRAND_COLORS.amber,
  },
});
