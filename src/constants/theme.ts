const lightColors = {
  background: "#FAF7F0",
  surface: "#FFFFFF",
  surfaceVariant: "#F0EBE0",
  border: "#E6DFD1",
  outline: "#8F887B",
  text: "#1B1A17",
  muted: "#655F54",
  primary: "#1D5C48",
  onPrimary: "#FFFFFF",
  accent: "#F4C25B",
  inverseSurface: "#1B1A17",
  onInverseSurface: "#FAF7F0",
  inversePrimary: "#7FD1B0",
  destructive: "#B0352A",
  destructiveTint: "#FBE9E5",
  onDestructive: "#FFFFFF",
  recall: "#B0352A",
  recallTint: "#FBE9E5",
  importBan: "#6A45A8",
  importBanTint: "#EFE9F9",
  allergy: "#8C4F07",
  allergyTint: "#FCEDCB",
  hazard: "#23628F",
  hazardTint: "#E1EEF7",
};

export type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;

const darkColors: ThemeColors = {
  background: "#111412",
  surface: "#1B201D",
  surfaceVariant: "#252B27",
  border: "#2E3531",
  outline: "#6C766F",
  text: "#F4F1EA",
  muted: "#A3ADA6",
  primary: "#7FD1B0",
  onPrimary: "#0B1F18",
  accent: "#F4C25B",
  inverseSurface: "#F4F1EA",
  onInverseSurface: "#111412",
  inversePrimary: "#1D5C48",
  destructive: "#FF9A8F",
  destructiveTint: "#3D201D",
  onDestructive: "#2B0F0C",
  recall: "#FF9A8F",
  recallTint: "#3D201D",
  importBan: "#C7AEF5",
  importBanTint: "#2C2440",
  allergy: "#F4C25B",
  allergyTint: "#3A2E12",
  hazard: "#8CC4EE",
  hazardTint: "#182D3C",
};

export const THEME_COLORS = { light: lightColors, dark: darkColors };
export type ColorScheme = keyof typeof THEME_COLORS;

/** The mark, the illustrations and the camera overlay look the same in both schemes. */
export const BRAND_COLORS = {
  green: "#1D5C48",
  lightGreen: "#2F7A61",
  amber: "#F4C25B",
  cream: "#FCEDCB",
  terracotta: "#C96F45",
  paper: "#FAF7F0",
  white: "#FFFFFF",
  grey: "#CFC7B6",
  ink: "#1B1A17",
  scrim: "rgba(17, 16, 14, 0.72)",
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { tag: 8, button: 14, card: 16, sheet: 24, pill: 999 };

export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;

export const FONT_FAMILIES = {
  regular: "Pretendard-Regular",
  semibold: "Pretendard-SemiBold",
  bold: "Pretendard-Bold",
};

export const TYPE_SCALE = {
  display: { fontSize: 30, lineHeight: 38, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 32, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.bold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
};

export const TRANSITION_DURATION_MS = 200;
