import type { FrontEntry, Instant, TimeRange } from '@/types/model';

import { isSameMinute } from './minutes';

/**
 * Where nobody is recorded in the part of a range that has passed, earliest first. A gap within
 * one minute of the clock is none, since no screen could show or fill it.
 */
export function findGaps(
  entries: Pick<FrontEntry, 'startAt' | 'endAt'>[],
  range: TimeRange,
  now: Instant,
): TimeRange[] {
  const end = Math.min(range.to, now);
  const gaps: TimeRange[] = [];
  let reached = range.from;
  for (const { startAt, endAt } of [...entries].sort((a, b) => a.startAt - b.startAt)) {
    gaps.push({ from: reached, to: Math.min(startAt, end) });
    reached = Math.max(reached, endAt ?? Infinity);
  }
  gaps.push({ from: reached, to: end });
  return gaps.filter(({ from, to }) => from < to && !isSameMinute(from, to));
}

/** A stretch of a strip that can be tapped, in points from its left edge. */
export type GapTarget = { left: number; right: number; gaps: TimeRange[] };

/** Gives each gap a target at least `least` wide. Gaps whose targets would meet share one. */
export function placeGapTargets(
  gaps: TimeRange[],
  day: TimeRange,
  width: number,
  least: number,
): GapTarget[] {
  const xOf = (at: Instant): number => ((at - day.from) / (day.to - day.from)) * width;
  const targets: GapTarget[] = [];
  for (const gap of gaps) {
    const across = Math.max(least, xOf(gap.to) - xOf(gap.from));
    const centred = xOf((gap.from + gap.to) / 2) - across / 2;
    const left = Math.max(0, Math.min(centred, width - across));
    const target = { left, right: left + across, gaps: [gap] };
    for (let last = targets.at(-1); last && last.right > target.left; last = targets.at(-1)) {
      targets.pop();
      target.left = Math.min(last.left, target.left);
      target.right = Math.max(last.right, target.right);
      target.gaps.unshift(...last.gaps);
    }
    targets.push(target);
  }
  return targets;
}
