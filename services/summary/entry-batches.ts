import { DAY } from '@/constants/time';
import type { ShownEntry } from '@/types/front';
import type { Pace } from '@/utils/pace';

import type { Database } from '../database/database';
import { byRoleThenStart, readEntriesAcross, readShownEntries } from '../front/front-rows';
import type { Selection } from '../stats/selection';

/** Short enough that a tap does not notice the wait. */
const BATCH_LENGTH = 32 * DAY;

/** The entries that a selection counts, by their start, read a few weeks at a time. */
export async function* readEntryBatches(
  db: Database,
  { range, scope, firstStart, now }: Selection,
  pace: Pace,
): AsyncGenerator<ShownEntry[]> {
  const listed = new Set(scope.memberIds);
  const counted = (entries: ShownEntry[]): ShownEntry[] =>
    entries
      .filter(({ memberId }) => listed.has(memberId) === (scope.kind === 'only'))
      .sort((a, b) => a.startAt - b.startAt || byRoleThenStart(a, b));
  const end = Math.min(range.to, now);
  if (range.from >= end) return;

  yield counted(await db.read((session) => readEntriesAcross(session, range.from)));
  for (let from = Math.max(range.from, firstStart); from < end; from += BATCH_LENGTH) {
    const bounds = [from, Math.min(from + BATCH_LENGTH, end)];
    const where = 'WHERE e.start_at >= ? AND e.start_at < ?';
    yield counted(await db.read((session) => readShownEntries(session, where, bounds)));
    await pace.breathe();
  }
}
