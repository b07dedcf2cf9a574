import type { FrontEntry } from '@/types/model';
import { Pace } from '@/utils/pace';

import type { Context } from '../context';
import { hasFarLongerEntry, joinRun, overlappingRuns } from './join-entries';
import { withSnapshot } from '../backups/snapshot.service';
import { inJsonChunks, insertFromJson } from '../database/bulk';
import { readColumns } from '../database/columns';
import type { Database, Session } from '../database/database';
import type { SqlValue } from '../database/driver';
import { forgetDraftsOf } from '../drafts/draft.service';
import { moveLinks } from '../records/import-links.service';
import { readLocalState, writeLocalState } from '../settings/local-state.service';

/** Entries of one member that overlap each other. */
export type Overlap = {
  /** Names these very entries at these very times, so that nothing unseen is joined. */
  key: string;
  memberId: string;
  entries: FrontEntry[];
  /** One of the entries may be a front that nobody ended. */
  isDoubtful: boolean;
};

type Text = string | null;
type EntryColumns = [string[], string[], number[], (number | null)[], number[], Text[], Text[]];

const ENTRY_COLUMNS = ['id', 'member_id', 'start_at', 'end_at', 'is_primary', 'status', 'notes'];
const ENTRIES_PER_TURN = 4000;
const DECLINED_KEY = 'overlaps.declined';

/** Whether another entry of the member starts during the entry `e`. */
const IS_OVERLAPPED = `EXISTS (SELECT 1 FROM front_entries later
  WHERE later.member_id = e.member_id AND later.start_at >= e.start_at
    AND later.start_at < coalesce(e.end_at, ${Number.MAX_SAFE_INTEGER}) AND later.rowid <> e.rowid)`;

/** The runs of two or more entries that overlap, among those of these members taken as one. */
export async function readOverlappingRuns(
  session: Session,
  memberIds: string[],
): Promise<FrontEntry[][]> {
  const [ids, owners, starts, ends, primary, statuses, notes] = await readColumns<EntryColumns>(
    session,
    ENTRY_COLUMNS,
    'front_entries WHERE member_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(memberIds)],
  );
  const entries = ids.map((id, at) => ({
    id,
    memberId: owners[at]!,
    startAt: starts[at]!,
    endAt: ends[at] as number | null,
    isPrimary: primary[at] === 1,
    status: statuses[at] as Text,
    notes: notes[at] as Text,
  }));
  entries.sort((a, b) => a.startAt - b.startAt);
  return overlappingRuns(entries).filter((run) => run.length > 1);
}

/** Hands work a session. `db.read` takes a new turn each time, so that a tap need not wait. */
type Read = Database['read'];

/** The member of each entry during which another of theirs starts. */
async function findOverlapped(read: Read, memberId?: string): Promise<string[]> {
  const find = async (where: string, params: SqlValue[]): Promise<string[]> => {
    const sql = `SELECT member_id FROM front_entries e WHERE ${where} AND ${IS_OVERLAPPED}`;
    return (await read(({ rows }) => rows<[string]>(sql, params))).flat();
  };
  if (memberId) return find('member_id = ?', [memberId]);
  const [last] = await read(({ rows }) =>
    rows<[number | null]>('SELECT max(rowid) FROM front_entries'),
  );
  const found: string[][] = [];
  for (let after = 0; after < (last?.[0] ?? 0); after += ENTRIES_PER_TURN) {
    found.push(await find('rowid > ? AND rowid <= ?', [after, after + ENTRIES_PER_TURN]));
  }
  return found.flat();
}

async function readAllRuns(read: Read, memberId?: string): Promise<FrontEntry[][]> {
  const pace = new Pace();
  const found: FrontEntry[][][] = [];
  for (const id of new Set(await findOverlapped(read, memberId))) {
    found.push(await read((session) => readOverlappingRuns(session, [id])));
    await pace.breathe();
  }
  return found.flat();
}

function keyOf(run: FrontEntry[]): string {
  return run.map(({ id, startAt, endAt }) => `${id} ${startAt} ${endAt}`).join();
}

/** Everyone's overlaps, or one member's: the doubtful first, then the latest. */
export async function listOverlaps({ db, now }: Context, memberId?: string): Promise<Overlap[]> {
  const runs = await readAllRuns(db.read, memberId);
  const time = now();
  const overlaps = await new Pace().map(runs, (entries) => ({
    key: keyOf(entries),
    memberId: entries[0]!.memberId,
    entries,
    isDoubtful: hasFarLongerEntry(entries, time),
  }));
  return overlaps.sort(
    (a, b) =>
      Number(b.isDoubtful) - Number(a.isDoubtful) || b.entries[0]!.startAt - a.entries[0]!.startAt,
  );
}

/** There are few drafts and can be many entries, so it goes through the drafts. */
async function forgetDraftsOfAny(session: Session, entryIds: Set<string>): Promise<void> {
  for (const [key] of await session.rows<[string]>('SELECT key FROM drafts')) {
    const id = key.slice(key.lastIndexOf(':') + 1);
    if (entryIds.has(id)) await forgetDraftsOf(session, id);
  }
}

/** Stores the runs joined. Imports' links follow, so that the same files again add nothing. */
export async function writeJoinedRuns(
  session: Session,
  runs: FrontEntry[][],
  newId: Context['newId'],
): Promise<void> {
  const moves: [fromId: string, toId: string][] = [];
  const changed: unknown[][] = [];
  const added: unknown[][] = [];
  const pace = new Pace();
  await pace.each(runs, (run) => {
    for (const { sources, startAt, endAt, isPrimary, status, notes } of joinRun(run)) {
      const [kept, ...others] = sources;
      if (kept) changed.push([kept.id, startAt, endAt, isPrimary, status, notes]);
      else added.push([newId(), run[0]!.memberId, startAt, endAt, isPrimary, status, notes]);
      for (const { id } of others) moves.push([id, kept!.id]);
    }
  });
  const send = (sql: string, items: unknown[]): Promise<void> =>
    inJsonChunks(
      items,
      (item) => item,
      (json) => session.rows(sql, [json]),
      pace,
    );

  const goneIds = moves.map(([id]) => id);
  await moveLinks(session, 'frontEntries', moves);
  await forgetDraftsOfAny(session, new Set(goneIds));
  await send('DELETE FROM front_entries WHERE id IN (SELECT value FROM json_each(?))', goneIds);
  await send(
    `UPDATE front_entries SET start_at = value->>1, end_at = value->>2, is_primary = value->>3,
       status = value->>4, notes = value->>5
     FROM json_each(?) WHERE front_entries.id = value->>0`,
    changed,
  );
  await send(insertFromJson('front_entries', ENTRY_COLUMNS.join()), added);
}

/** Joins the overlaps that are still as they were listed, after a snapshot, and gives how many. */
export function joinOverlaps(context: Context, keys: string[]): Promise<number> {
  const chosen = new Set(keys);
  return withSnapshot(context, { reason: 'joinOverlaps' }, () =>
    context.db.write(async (session) => {
      const runs = (await readAllRuns((work) => work(session))).filter((run) =>
        chosen.has(keyOf(run)),
      );
      await writeJoinedRuns(session, runs, context.newId);
      await writeLocalState(session, DECLINED_KEY, null);
      return runs.length;
    }),
  );
}

/** Whether to offer joining: there are overlaps, and more than when the offer was last declined. */
export async function hasOverlapsToOffer({ db }: Context, memberId?: string): Promise<boolean> {
  const declined = memberId
    ? 0
    : await db.read((session) => readLocalState<number>(session, DECLINED_KEY));
  return (await findOverlapped(db.read, memberId)).length > (declined ?? 0);
}

/** A member's own history goes on offering it, so that the way back is never lost. */
export async function declineOverlapsOffer({ db }: Context): Promise<void> {
  const { length } = await findOverlapped(db.read);
  await db.write((session) => writeLocalState(session, DECLINED_KEY, length));
}
