/** UTF-16 offsets into `SearchText.folded`, unless stated otherwise; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export function containsSpan(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function overlapsSpan(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Returns the common part of two spans that overlap. */
export function intersectSpans(first: Span, second: Span): Span {
  return { start: Math.max(first.start, second.start), end: Math.min(first.end, second.end) };
}

/** Returns `spans` in text order, without those that lie inside a longer one. */
export function dropNestedSpans<Item extends Span>(spans: readonly Item[]): Item[] {
  const sorted = [...spans].sort((a, b) => a.start - b.start || b.end - a.end);
  const kept: Item[] = [];
  for (const span of sorted) {
    const last = kept.at(-1);
    const isEqual = last?.start === span.start && last.end === span.end;
    if (!last || isEqual || !containsSpan(last, span)) kept.push(span);
  }
  return kept;
}

/** Returns the union of `spans` as disjoint spans in text order. */
export function mergeSpans(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const { start, end } of dropNestedSpans(spans)) {
    const last = merged.at(-1);
    if (last && start < last.end) last.end = end;
    else merged.push({ start, end });
  }
  return merged;
}
