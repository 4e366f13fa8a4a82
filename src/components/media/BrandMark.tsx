import type { ReactElement } from "react";
import Svg, { Rect } from "react-native-svg";

import { BRAND_COLORS } from "@/constants/theme";

/** Three label lines with the middle one highlighted. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 56 56" aria-hidden>
      <Rect width={56} height={56} rx={16} fill={BRAND_COLORS.green} />
      <Rect x={14} y={14} width={28} height={4} rx={2} fill={BRAND_COLORS.paper} />
      <Rect x={9} y={22} width={38} height={12} rx={4} fill={BRAND_COLORS.amber} />
      <Rect x={14} y={26} width={22} height={4} rx={2} fill={BRAND_COLORS.green} />
      <Rect x={14} y={38} width={17} height={4} rx={2} fill={BRAND_COLORS.paper} />
    </Svg>
  );
}
