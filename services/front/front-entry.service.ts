import { eq } from 'drizzle-orm';

import type { EntryFields, FrontChange, NeighbourMove, ShownEntry } from '@/types/front';
import type { FrontEntry } from '@/types/model';
import { AppError } from '@/utils/app-error';

import type { Context } from '../context';
import { checkAlone, checkAmongOthers, clearOwnEnd } from './front-entry-checks';
import { readDisplaced, readNeighbourMoves } from './front-neighbours';
import { readShownEntries } from './front-rows';
import type { Session } from '../database/database';
import { saveFrontUndo } from '../database/front-undo';
import { frontEntries } from '../database/schema';

/** Only what was changed, so that a sheet left open undoes nothing that happened meanwhile. */
export type EntryChanges = Partial<EntryFields>;

async function requireEntry({ orm }: Session, id: string): Promise<FrontEntry> {
  const entry = await orm.select().from(frontEntries).where(eq(frontEntries.id, id)).get();
  if (!entry) throw new AppError('common.errors.notFound');
  return entry;
}

async function storeChanges({ orm }: Session, id: string, changes: EntryChanges): Promise<void> {
  await orm.update(frontEntries).set(changes).where(eq(frontEntries.id, id));
}

export async function getEntry({ db }: Context, id: string): Promise<ShownEntry | null> {
  const [entry] = await db.read((session) => readShownEntries(session, 'WHERE e.id = ?', [id]));
  return entry ?? null;
}

/** The touching entries that could move along with these changes. Nothing is written. */
export function findNeighbourMoves(
  { db, now }: Context,
  id: string,
  changes: EntryChanges,
): Promise<NeighbourMove[]> {
  return db.read(async (session) => {
    const before = await requireEntry(session, id);
    return readNeighbourMoves(
      session,
      before,
      checkAlone({ ...before, ...changes }, now(), before),
    );
  });
}

/** Changes an entry and, if asked, moves its touching neighbours too: all of it or none. */
export function editEntry(
  { db, now }: Context,
  id: string,
  changes: EntryChanges,
  { moveNeighbours = false } = {},
): Promise<void> {
  const time = now();
  return db.write(async (session) => {
    const before = await requireEntry(session, id);
    let entry = checkAlone({ ...before, ...changes }, time, before);
    const moves = moveNeighbours ? await readNeighbourMoves(session, before, entry) : [];
    for (const { entry: neighbour, edge, to } of moves) {
      await storeChanges(session, neighbour.id, { [edge]: to });
    }
    if (moves.length === 0 && entry.startAt !== before.startAt) {
      entry = await clearOwnEnd(session, entry);
    }
    await checkAmongOthers(session, entry, before);
    await storeChanges(session, id, entry);
    for (const { entry: neighbour, edge, to } of moves) {
      await checkAmongOthers(session, { ...neighbour, [edge]: to }, neighbour);
    }
  });
}

/** The entries that could make room for a forgotten one. Nothing is written. */
export function findDisplaced({ db }: Context, fields: EntryFields): Promise<ShownEntry[]> {
  return db.read((session) => readDisplaced(session, fields));
}

/** Takes the added entry's time out of another. Its notes stay with its first part. */
async function cutAround(
  session: Session,
  { member: _, ...other }: ShownEntry,
  { startAt, endAt }: FrontEntry,
  newId: Context['newId'],
): Promise<void> {
  const startsEarlier = other.startAt < startAt;
  if (startsEarlier) await storeChanges(session, other.id, { endAt: startAt });
  if (endAt === null || (other.endAt ?? Infinity) <= endAt) return;
  await (startsEarlier
    ? session.orm
        .insert(frontEntries)
        .values({ ...other, id: newId(), startAt: endAt, notes: null })
    : storeChanges(session, other.id, { startAt: endAt }));
}

/** Adds a forgotten entry and, if asked, takes its time out of the primary entries around it. */
export function addEntry(
  { db, now, newId }: Context,
  fields: EntryFields,
  { makeRoom = false } = {},
): Promise<string> {
  const time = now();
  return db.write(async (session) => {
    const entry = await clearOwnEnd(session, checkAlone({ ...fields, id: newId() }, time));
    for (const other of makeRoom ? await readDisplaced(session, entry) : []) {
      await cutAround(session, other, entry, newId);
    }
    await checkAmongOthers(session, entry);
    await session.orm.insert(frontEntries).values(entry);
    return entry.id;
  });
}

/** Gives the change, which `undoFrontChange` takes back. */
export function deleteEntry({ db, now, newId }: Context, id: string): Promise<FrontChange> {
  return db.write(async (session) => {
    const deleted = await requireEntry(session, id);
    await session.orm.delete(frontEntries).where(eq(frontEntries.id, id));
    const { memberId } = deleted;
    const change: FrontChange = {
      id: newId(),
      kind: 'deleted',
      memberId,
      at: now(),
      endedIds: [],
      deleted,
    };
    await saveFrontUndo(session, change);
    return change;
  });
}
