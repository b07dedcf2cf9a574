// Each change replaces the one on offer. Imports, merges and archiving know nothing of it, so
// whether it can still be taken back is checked against the entries and members when it is read.
import type { EntryRewrite, FrontChange } from '@/types/front';
import type { FrontEntry, Instant, TimeRange } from '@/types/model';
import { AppError } from '@/utils/app-error';
import { FOREVER } from '@/utils/entry-rules';

import type { Context } from '../context';
import { readEntriesById, readEntriesWithin } from './front-rows';
import { findUnavailable } from './fronters';
import { differingFields, rewriteEntries } from './rewrite-entries';
import type { Session } from '../database/database';
import { readLocalState, writeLocalState } from '../settings/local-state.service';

const KEY = 'front.undo';

/** The time that an entry would hold again by going back from `now` to `was`. */
function timeRegained(was: FrontEntry, now: FrontEntry | undefined): TimeRange[] {
  const whole = { from: was.startAt, to: was.endAt ?? FOREVER };
  if (was.memberId !== now?.memberId || was.isPrimary !== now.isPrimary) return [whole];
  return [
    { ...whole, to: Math.min(whole.to, now.startAt) },
    { ...whole, from: Math.max(whole.from, now.endAt ?? FOREVER) },
  ].filter(({ from, to }) => from < to);
}

/** The entries outside a stored change that lie where its undo would write, and could clash. */
async function readNearby(
  session: Session,
  { before, after }: EntryRewrite,
): Promise<FrontEntry[]> {
  const changed = new Map(after.map((entry) => [entry.id, entry]));
  const regained = before.flatMap((was) => timeRegained(was, changed.get(was.id)));
  if (regained.length === 0) return [];
  const from = regained.reduce((least, span) => Math.min(least, span.from), FOREVER);
  const to = regained.reduce((most, span) => Math.max(most, span.to), -FOREVER);
  const found = await readEntriesWithin(session, from + 1, to - 1, {
    sql: 'AND (e.is_primary AND ? OR e.member_id IN (SELECT value FROM json_each(?)))',
    params: [
      Number(before.some(({ isPrimary }) => isPrimary)),
      JSON.stringify([...new Set(before.map(({ memberId }) => memberId))]),
    ],
  });
  return found.filter(({ id }) => !changed.has(id));
}

/**
 * Writes a change, and puts its undo on offer. A change at the present moment can say what is
 * `nearby`, the entries that were running, which spares every tap a query.
 */
export async function storeChange(
  session: Session,
  made: Omit<FrontChange, 'nearbyIds'>,
  nearby?: FrontEntry[],
): Promise<FrontChange> {
  await rewriteEntries(session, made);
  const nearbyIds = (nearby ?? (await readNearby(session, made))).map(({ id }) => id);
  const change = { ...made, nearbyIds };
  await writeLocalState(session, KEY, change);
  return change;
}

/** For when what the undo holds, such as a deleted entry's notes, must go too. */
export function forgetFrontUndo(session: Session): Promise<void> {
  return writeLocalState(session, KEY, null);
}

async function isAsLeft(session: Session, { before, after }: EntryRewrite): Promise<boolean> {
  const stored = await readEntriesById(
    session,
    [...before, ...after].map(({ id }) => id),
  );
  const left = new Map(after.map((entry) => [entry.id, entry]));
  return (
    stored.length === after.length &&
    stored.every((entry) => {
      const expected = left.get(entry.id);
      return expected !== undefined && differingFields(entry, expected).length === 0;
    })
  );
}

async function readUndoable(session: Session, now: Instant): Promise<FrontChange | null> {
  const change = await readLocalState<FrontChange>(session, KEY);
  if (!change || !(await isAsLeft(session, change))) return null;
  if (await findUnavailable(session, change.before)) return null;
  const known = new Set(change.nearbyIds);
  // An entry that ends in the future came from a wrong clock, and must not block every undo.
  const cameSince = ({ id, endAt }: FrontEntry): boolean => !known.has(id) && (endAt ?? now) <= now;
  return (await readNearby(session, change)).some(cameSince) ? null : change;
}

/** The change that can still be undone, if any. It outlasts a restart. */
export function getUndoableChange({ db, now }: Context): Promise<FrontChange | null> {
  return db.read((session) => readUndoable(session, now()));
}

/** Takes back that very change, and refuses if its entries or their members have changed since. */
export function undoFrontChange({ db, now }: Context, changeId: string): Promise<FrontChange> {
  return db.write(async (session) => {
    const change = await readUndoable(session, now());
    if (change?.id !== changeId) throw new AppError('front.errors.undoOutdated');
    await rewriteEntries(session, { before: change.after, after: change.before });
    await forgetFrontUndo(session);
    return change;
  });
}
