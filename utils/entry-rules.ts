import type { EntryTimes, Fronter } from '@/types/front';
import type { FrontEntry, Instant } from '@/types/model';

import { AppError } from './app-error';

/** Later than any entry, for where the end of a running one must be a number. */
export const FOREVER = Number.MAX_SAFE_INTEGER;

// A time that is left as it was is never refused: the clock may have been set back since.

export function checkStart(
  { startAt, endAt }: EntryTimes,
  now: Instant,
  before?: EntryTimes,
): void {
  if (startAt === before?.startAt) return;
  if (startAt > now) throw new AppError('corrections.errors.startInFuture');
  if (endAt !== null && startAt >= endAt) throw new AppError('corrections.errors.startAfterEnd');
}

export function checkEnd({ startAt, endAt }: EntryTimes, now: Instant, before?: EntryTimes): void {
  if (endAt === null || endAt === before?.endAt) return;
  if (endAt > now) throw new AppError('corrections.errors.endInFuture');
  if (endAt <= startAt) throw new AppError('corrections.errors.endBeforeStart');
}

/** Entries that only touch do not overlap. An open one runs on without end. */
export function overlaps(a: EntryTimes, b: EntryTimes): boolean {
  return a.startAt < (b.endAt ?? FOREVER) && b.startAt < (a.endAt ?? FOREVER);
}

/** Two entries clash where one member would be there twice, or two would be primary. */
export function clashes(a: EntryTimes & Fronter, b: EntryTimes & Fronter): boolean {
  return (a.memberId === b.memberId || (a.isPrimary && b.isPrimary)) && overlaps(a, b);
}

export function hasWords({ status, notes }: Pick<FrontEntry, 'status' | 'notes'>): boolean {
  return Boolean(status || notes);
}

/** An entry's start, and its end if it has one. */
export function edgesOf({ startAt, endAt }: EntryTimes): Instant[] {
  return endAt === null ? [startAt] : [startAt, endAt];
}
