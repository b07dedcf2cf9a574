import type { MemberTotal } from '@/types/stats';

import { sum } from './chart-geometry';
import type { Formatter } from './formatter';

/** More colours than this cannot be told apart in one chart. */
const MOST_SERIES = 7;

/** Those who get a series to themselves, out of a list longest first. The rest share one more. */
export function withOwnSeries<T>(members: T[]): T[] {
  return members.length > MOST_SERIES ? members.slice(0, MOST_SERIES - 1) : members;
}

/** A member's total with the share to write beside it, from 0 to 100. */
export type ShownTotal = MemberTotal & { sharePercent: number };

/**
 * Whole percentages that add up to 100: each is rounded down, and the points left over go to
 * those who lost most by it. Without any time, all are 0.
 */
export function withSharePercents(members: MemberTotal[]): ShownTotal[] {
  const whole = sum(members.map(({ durationMs }) => durationMs));
  if (whole === 0) return members.map((total) => ({ ...total, sharePercent: 0 }));
  const shown = members.map((total) => ({
    ...total,
    sharePercent: Math.floor((total.durationMs * 100) / whole),
  }));
  const lost = (total: ShownTotal): number => total.durationMs * 100 - total.sharePercent * whole;
  const leftOver = 100 - sum(shown.map(({ sharePercent }) => sharePercent));
  const raised = [...shown].sort((a, b) => lost(b) - lost(a)).slice(0, leftOver);
  for (const total of raised) total.sharePercent++;
  return shown;
}

/** Someone who fronted is never shown with nothing: at the least "< 1%" and "< 1 min". */
const A_TRACE = 1e-6;

export function writeTime(format: Formatter, durationMs: number): string {
  return format.hours(durationMs || A_TRACE);
}

export function writeShare(format: Formatter, sharePercent: number): string {
  return format.percent(sharePercent / 100 || A_TRACE);
}

export function writeTotal(
  format: Formatter,
  total: ShownTotal,
): { time: string; share: string; presence: string } {
  return {
    time: writeTime(format, total.durationMs),
    share: writeShare(format, total.sharePercent),
    presence: format.percent(total.presence || A_TRACE),
  };
}
