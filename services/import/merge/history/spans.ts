/** Arithmetic on stretches of time. One that is still running ends at Infinity. */
import { MINUTE } from '@/constants/time';
import type { TimeRange } from '@/types/model';
import { firstIndexWhere } from '@/utils/first-index';

import type { IncomingEntry } from '../../incoming';

/** How far apart two apps may put one switch. */
export const ALLOWANCE = 15 * MINUTE;

export function spanOf({ startAt, endAt }: IncomingEntry): TimeRange {
  return { from: startAt, to: endAt ?? Infinity };
}

export const endOf = ({ to }: TimeRange): number | null => (to === Infinity ? null : to);
export const lengthOf = ({ from, to }: TimeRange): number => to - from;
export const isSameSpan = (a: TimeRange, b: TimeRange): boolean =>
  a.from === b.from && a.to === b.to;
export const isWithin = (inner: TimeRange, outer: TimeRange): boolean =>
  inner.from >= outer.from && inner.to <= outer.to;

/** Negative where there is a gap between them. */
export const overlapOf = (a: TimeRange, b: TimeRange): number =>
  Math.min(a.to, b.to) - Math.max(a.from, b.from);

/** Two ends that are both Infinity are not apart. */
export const apart = (a: number, b: number): number => (a === b ? 0 : Math.abs(a - b));

/** From the first start to the last end. With no spans, it ends before it starts. */
export function extentOf(spans: Iterable<TimeRange>): TimeRange {
  const extent = { from: Infinity, to: -Infinity };
  for (const { from, to } of spans) {
    if (from < extent.from) extent.from = from;
    if (to > extent.to) extent.to = to;
  }
  return extent;
}

/** The same time as runs: in order, with no two that touch. */
export function toRuns(spans: readonly TimeRange[]): TimeRange[] {
  const runs: TimeRange[] = [];
  let last: TimeRange | undefined;
  for (const { from, to } of [...spans].sort((a, b) => a.from - b.from)) {
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else if (to > from) runs.push((last = { from, to }));
  }
  return runs;
}

/** The runs that share time with the span, whole. */
export function runsMeeting(span: TimeRange, runs: TimeRange[]): TimeRange[] {
  const first = firstIndexWhere(runs, ({ to }) => to > span.from);
  let after = first;
  while (after < runs.length && runs[after]!.from < span.to) after++;
  return runs.slice(first, after);
}

export function intersect(span: TimeRange, runs: TimeRange[]): TimeRange[] {
  return runsMeeting(span, runs).map(({ from, to }) => ({
    from: Math.max(from, span.from),
    to: Math.min(to, span.to),
  }));
}

export function subtract(span: TimeRange, runs: TimeRange[]): TimeRange[] {
  const rest: TimeRange[] = [];
  let { from } = span;
  for (const run of runsMeeting(span, runs)) {
    if (run.from > from) rest.push({ from, to: run.from });
    from = run.to;
  }
  if (from < span.to) rest.push({ from, to: span.to });
  return rest;
}
