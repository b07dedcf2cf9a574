import type { ShownEntry } from '@/types/front';
import type { Instant, TimeRange } from '@/types/model';

import { reachOf } from './history-days';

/** A rectangle of a day's strip. Its sides are fractions of the strip's width and height. */
export type StripBlock = {
  memberId: string;
  color: string;
  left: number;
  width: number;
  top: number;
  height: number;
};

/**
 * Cuts the day at each start and end. Whoever fronted in a piece shares its height, the primary
 * on top; where nobody did, there is no block.
 */
export function layOutStrip(entries: ShownEntry[], day: TimeRange, now: Instant): StripBlock[] {
  const spans = entries
    .map((entry) => ({
      entry,
      from: Math.max(entry.startAt, day.from),
      to: Math.min(reachOf(entry, now), day.to),
    }))
    .sort((a, b) => Number(b.entry.isPrimary) - Number(a.entry.isPrimary) || a.from - b.from);
  const cuts = [...new Set(spans.flatMap(({ from, to }) => [from, to]))].sort((a, b) => a - b);
  const length = day.to - day.from;

  return cuts.slice(1).flatMap((to, index) => {
    const from = cuts[index] as Instant;
    const present = spans.filter((span) => span.from <= from && span.to >= to);
    return present.map(({ entry }, lane) => ({
      memberId: entry.memberId,
      color: entry.member.color,
      left: (from - day.from) / length,
      width: (to - from) / length,
      top: lane / present.length,
      height: 1 / present.length,
    }));
  });
}

/** The side of the square that `stripPaths` draws in, which is then stretched to the strip. */
export const STRIP_SIDE = 1000;
// So that no seam shows between blocks, and a minute's front does.
const BLEED = 1.5;
const NARROWEST = 5;

/** One SVG path for each colour, however many entries the day has. */
export function stripPaths(blocks: StripBlock[]): { color: string; path: string }[] {
  const scaled = (fraction: number): number => Math.round(fraction * STRIP_SIDE * 2) / 2;
  const paths = new Map<string, string>();
  for (const { color, left, top, width, height } of blocks) {
    const across = Math.max(scaled(width) + BLEED, NARROWEST);
    const box = `M${scaled(left)} ${scaled(top)}h${across}v${scaled(height)}h${-across}z`;
    paths.set(color, (paths.get(color) ?? '') + box);
  }
  return [...paths].map(([color, path]) => ({ color, path }));
}
