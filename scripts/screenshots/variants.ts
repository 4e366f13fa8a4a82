import type { ColorScheme } from "@/constants/theme";
import type { Language } from "@/types/common";

export interface Variant {
  /** The output subdirectory. */
  name: string;
  language: Language;
  colorScheme: ColorScheme;
  viewport: { width: number; height: number };
  /** The heights of the status bar and the home indicator. */
  insets: { top: number; bottom: number };
  /** Runs only the scenarios marked `isMain`. */
  isMainOnly?: boolean;
}

const ENGLISH_LIGHT = { language: "en", colorScheme: "light" } as const;
const KOREAN_DARK = { language: "ko", colorScheme: "dark" } as const;
const STANDARD_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
  isMainOnly: true,
};

export const VARIANTS: Variant[] = [
  { name: "en-light-390", ...ENGLISH_LIGHT, ...STANDARD_PHONE },
  { name: "ko-dark-390", ...KOREAN_DARK, ...STANDARD_PHONE },
  { name: "en-light-320", ...ENGLISH_LIGHT, ...SMALL_PHONE },
  { name: "ko-dark-320", ...KOREAN_DARK, ...SMALL_PHONE },
];
