import type { MatchText } from "@/types/matching";
import type { Signal, SignalCategory } from "@/types/signals";

/** Where ranges overlap, a later category replaces an earlier one. */
const HIGHLIGHT_ORDER = ["hazard", "importBan", "allergy"] as const;

export interface TextSegment {
  start: number;
  text: string;
  category?: SignalCategory;
}

/** Splits `text` into consecutive plain and highlighted segments. */
export function getTextSegments(
  { id, text }: MatchText,
  signals: readonly Signal[],
): TextSegment[] {
  const categories = new Array<SignalCategory | undefined>(text.length);
  for (const category of HIGHLIGHT_ORDER) {
    const ranges = signals.flatMap((signal) => (signal.category === category ? signal.ranges : []));
    for (const { textId, start, end } of ranges) {
      if (textId === id) categories.fill(category, start, end);
    }
  }

  const segments: TextSegment[] = [];
  let start = 0;
  for (let end = 1; end <= text.length; end++) {
    if (end === text.length || categories[end] !== categories[start]) {
      segments.push({ start, text: text.slice(start, end), category: categories[start] });
      start = end;
    }
  }
  return segments;
}
