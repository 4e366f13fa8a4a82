import { useColors } from "@/contexts/ColorSchemeContext";
import type { SignalCategory } from "@/types/signals";

/** A colour names a category, never a verdict. */
export type Tone = SignalCategory | "destructive" | "neutral";

export function useToneColors(tone: Tone): { foreground: string; background: string } {
  const colors = useColors();
  return tone === "neutral"
    ? { foreground: colors.muted, background: colors.surfaceVariant }
    : { foreground: colors[tone], background: colors[`${tone}Tint`] };
}
