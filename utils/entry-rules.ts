import type { EntryFields } from '@/types/front';
import type { Instant } from '@/types/model';

import { AppError } from './app-error';

type Times = Pick<EntryFields, 'startAt' | 'endAt'>;

// A time that is left as it was is never refused: the clock may have been set back since.

export function checkStart({ startAt, endAt }: Times, now: Instant, before?: Times): void {
  if (startAt === before?.startAt) return;
  if (startAt > now) throw new AppError('history.errors.startInFuture');
  if (endAt !== null && startAt >= endAt) throw new AppError('history.errors.startAfterEnd');
}

export function checkEnd({ startAt, endAt }: Times, now: Instant, before?: Times): void {
  if (endAt === null || endAt === before?.endAt) return;
  if (endAt > now) throw new AppError('history.errors.endInFuture');
  if (endAt <= startAt) throw new AppError('history.errors.endBeforeStart');
}

/** Entries that only touch do not overlap. An open one runs on without end. */
export function overlaps(a: Times, b: Times): boolean {
  return a.startAt < (b.endAt ?? Infinity) && b.startAt < (a.endAt ?? Infinity);
}
