import { DAY } from '@/constants/time';
import type { Instant, TimeRange } from '@/types/model';

/** Longest first. Blocks are laid from 1970 in UTC, so no time zone has a say in them. */
const BLOCK_LENGTHS = [512 * DAY, 64 * DAY, 8 * DAY, DAY];
const [LONGEST, SHORTEST] = [Math.max(...BLOCK_LENGTHS), Math.min(...BLOCK_LENGTHS)];
const PAGE_LENGTH = 64 * DAY;

const roundDown = (at: Instant, length: number): Instant => Math.floor(at / length) * length;
const roundUp = (at: Instant, length: number): Instant => Math.ceil(at / length) * length;

export type Tiling = {
  /** Whole blocks that are over, whose tallies can be kept. */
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

/** The blocks of one length that are over and reach into a range. A short range needs none. */
export function pagesOf(range: TimeRange, firstStart: Instant, now: Instant): TimeRange[] {
  if (range.to - range.from < PAGE_LENGTH) return [];
  const end = Math.min(range.to, roundDown(now, PAGE_LENGTH));
  const pages: TimeRange[] = [];
  let from = roundDown(Math.max(range.from, firstStart), PAGE_LENGTH);
  for (; from < end; from += PAGE_LENGTH) pages.push({ from, to: from + PAGE_LENGTH });
  return pages;
}
