// Taps are stored to the millisecond, while screens show and pick minutes. For every reader and
// editor, a time that a person picks means the switch that is shown at that minute.
import { MINUTE } from '@/constants/time';
import type { ShownEntry } from '@/types/front';
import type { FrontEntry, Instant } from '@/types/model';
import { edgesOf } from '@/utils/entry-rules';
import { isSameMinute, minuteOf } from '@/utils/minutes';

import { byRoleThenStart, readEntriesWithin } from './front-rows';
import type { Session } from '../database/database';

function readMinute(session: Session, picked: Instant): Promise<ShownEntry[]> {
  const from = minuteOf(picked);
  return readEntriesWithin(session, from, from + MINUTE - 1);
}

/** Who was fronting at a picked time, primary first: those there once its switch has happened. */
export async function readFrontAtMinute(session: Session, picked: Instant): Promise<ShownEntry[]> {
  return (await readMinute(session, picked))
    .filter(({ endAt }) => !isSameMinute(endAt, picked))
    .sort(byRoleThenStart);
}

/**
 * The instant to store for a picked start or end: where the switch in that minute begins, or else
 * the whole minute. A change of primary counts before a co-front's coming or going.
 */
export async function readPickedInstant(
  session: Session,
  picked: Instant,
  editedId?: string,
): Promise<Instant> {
  const others = (await readMinute(session, picked)).filter(({ id }) => id !== editedId);
  const firstEdge = (entries: FrontEntry[]): Instant | undefined =>
    entries
      .flatMap(edgesOf)
      .filter((edge) => isSameMinute(edge, picked))
      .sort((a, b) => a - b)[0];
  const primaries = others.filter(({ isPrimary }) => isPrimary);
  return firstEdge(primaries) ?? firstEdge(others) ?? minuteOf(picked);
}
