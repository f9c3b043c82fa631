/** Milliseconds since the Unix epoch. */
export type Instant = number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: Instant;
  end: Instant;
}

export function spanFrom(start: Instant, durationMin: number): Span {
  return { start, end: start + durationMin * MINUTE };
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function includesInstant(span: Span, instant: Instant): boolean {
  return span.start <= instant && instant < span.end;
}

/** Joins spans that touch or overlap, and puts them in order. */
export function mergeSpans(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = merged[merged.length - 1];
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}
