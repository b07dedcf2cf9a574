import type { Instant } from '@/types/model';
import { dayAround } from '@/utils/history-days';

import type { Context } from '../context';
import type { Session } from '../database/database';
import { readLocalState, writeLocalState } from '../settings/local-state.service';

const KEY = 'summary.last';

/** How far summaries have reached, and how far they had before the day of the latest. */
type Reach = { until: Instant; sharedAt: Instant; untilBefore: Instant | null };

// A share sheet does not tell whether it was cancelled, and a summary is often made twice. So
// today's do not count until tomorrow, and a second try covers the same time as the first.
async function readReach(session: Session, now: Instant): Promise<Reach | null> {
  const reach = await readLocalState<Reach>(session, KEY);
  const isToday = reach && dayAround(reach.sharedAt).from === dayAround(now).from;
  return reach && !isToday ? { ...reach, untilBefore: reach.until } : reach;
}

/** Where "since the last summary" starts, or null if there has been none. */
export async function getLastSummaryEnd({ db, now }: Context): Promise<Instant | null> {
  const end = (await db.read((session) => readReach(session, now())))?.untilBefore ?? null;
  return end !== null && end < now() ? end : null;
}

/** Notes that a summary reaching up to `until` was shared. One of earlier days moves nothing back. */
export function noteSummaryShared({ db, now }: Context, until: Instant): Promise<void> {
  return db.write(async (session) => {
    const sharedAt = now();
    const before = await readReach(session, sharedAt);
    await writeLocalState(session, KEY, {
      until: Math.min(sharedAt, Math.max(until, before?.until ?? until)),
      sharedAt,
      untilBefore: before?.untilBefore ?? null,
    } satisfies Reach);
  });
}
