import { DAY } from '@/constants/time';
import type { Instant, TimeRange } from '@/types/model';

/** Longest first. Blocks are laid from 1970 in UTC, so no time zone has a say in them. */
const BLOCK_LENGTHS = [512 * DAY, 64 * DAY, 8 * DAY, DAY];
const [LONGEST, SHORTEST] = [Math.max(...BLOCK_LENGTHS), Math.min(...BLOCK_LENGTHS)];
/** Entries are read for no longer a block than this, which keeps each turn short. */
const LONGEST_COUNTED = 64 * DAY;

const roundDown = (at: Instant, length: number): Instant => Math.floor(at / length) * length;
const roundUp = (at: Instant, length: number): Instant => Math.ceil(at / length) * length;

export type Tiling = {
  /** Whole blocks that are over, whose tallies can be cached. */
  blocks: TimeRange[];
  /** What is left at either end. */
  edges: TimeRange[];
};

/** Covers the part of a range that can hold entries with as few blocks as possible. */
export function tileRange(range: TimeRange, firstStart: Instant, now: Instant): Tiling {
  if (range.to <= firstStart) return { blocks: [], edges: [] };
  // Nothing lies before the first entry, so the start may move to wherever suits the blocks.
  const from = range.from <= firstStart ? roundDown(firstStart, LONGEST) : range.from;
  const innerFrom = roundUp(from, SHORTEST);
  const innerTo = roundDown(Math.min(range.to, now), SHORTEST);
  if (innerFrom >= innerTo) return { blocks: [], edges: [range] };

  const blocks: TimeRange[] = [];
  for (let at = innerFrom; at < innerTo;) {
    const fits = (length: number): boolean => at % length === 0 && at + length <= innerTo;
    const to = at + (BLOCK_LENGTHS.find(fits) ?? SHORTEST);
    blocks.push({ from: at, to });
    at = to;
  }
  const edges = [
    { from, to: innerFrom },
    { from: innerTo, to: range.to },
  ];
  return { blocks, edges };
}

/** The blocks whose tallies add up to this one's. None if it is counted from its entries. */
export function partsOf({ from, to }: TimeRange): TimeRange[] {
  if (to - from <= LONGEST_COUNTED) return [];
  return Array.from({ length: (to - from) / LONGEST_COUNTED }, (_, index) => ({
    from: from + index * LONGEST_COUNTED,
    to: from + (index + 1) * LONGEST_COUNTED,
  }));
}
