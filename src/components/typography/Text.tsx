import type { ReactElement } from "react";
import { Text as NativeText } from "react-native";
import type { TextProps as NativeTextProps, TextStyle } from "react-native";

import { FONT_FAMILIES, TYPE_SCALE } from "@/constants/theme";
import type { ColorToken } from "@/constants/theme";
import { useColors } from "@/contexts/ColorSchemeContext";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE_SCALE;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorToken;
  align?: TextStyle["textAlign"];
}

export function Text({
  variant = "body",
  weight,
  color = "text",
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        TYPE_SCALE[variant],
        weight && { fontFamily: FONT_FAMILIES[weight] },
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
