import type { Instant, TimeRange } from '@/types/model';

import { readColumns } from '../database/columns';
import type { Session } from '../database/database';
import type { SqlValue } from '../database/driver';
import { rowidsAcross } from '../front/front-rows';

/** Entries packed small, each with the same place in the last three lists. */
export type Entries = {
  memberIds: string[];
  /** Places in `memberIds`. */
  members: number[];
  /** The time from the start before it, or from 1970 for the first. */
  gaps: number[];
  /** An open entry has none. */
  lengths: (number | null)[];
};

async function readEntries(session: Session, source: string, params: SqlValue[]): Promise<Entries> {
  const [ids, starts, lengths] = await readColumns<[string[], Instant[], Entries['lengths']]>(
    session,
    ['member_id', 'start_at', 'end_at - start_at'],
    source,
    params,
  );
  const memberIds = [...new Set(ids)];
  const places = new Map(memberIds.map((id, place) => [id, place]));
  return {
    memberIds,
    members: ids.map((id) => places.get(id)!),
    gaps: starts.map((start, index) => (index > 0 ? start - starts[index - 1]! : start)),
    lengths,
  };
}

/** The entries that began before an instant and had not ended by it, in any order. */
export function readBegunBefore(session: Session, at: Instant): Promise<Entries> {
  const { sql, params } = rowidsAcross(at);
  return readEntries(session, `front_entries WHERE rowid IN (${sql})`, params);
}

/** The entries that begin in a range, by their start. */
export function readBegunIn(session: Session, { from, to }: TimeRange): Promise<Entries> {
  const source = `(SELECT member_id, start_at, end_at FROM front_entries
    WHERE start_at >= ? AND start_at < ? ORDER BY start_at)`;
  return readEntries(session, source, [from, to]);
}
