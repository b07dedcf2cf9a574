// Each change replaces the one on offer. Imports, merges and archiving know nothing of it, so
// whether it can still be taken back is checked against the entries and members when it is read.
import type { EntryRewrite, FrontChange } from '@/types/front';
import type { FrontEntry, TimeRange } from '@/types/model';
import { AppError } from '@/utils/app-error';
import { clashes, FOREVER } from '@/utils/entry-rules';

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

/** The entries outside a stored change that its undo would clash with. */
async function readClashIds(session: Session, { before, after }: EntryRewrite): Promise<string[]> {
  const changed = new Map(after.map((entry) => [entry.id, entry]));
  const regained = before.flatMap((was) => timeRegained(was, changed.get(was.id)));
  if (regained.length === 0) return [];
  const found = await readEntriesWithin(
    session,
    regained.reduce((least, { from }) => Math.min(least, from), FOREVER),
    regained.reduce((most, { to }) => Math.max(most, to), -FOREVER),
    {
      sql: 'AND (e.is_primary AND ? OR e.member_id IN (SELECT value FROM json_each(?)))',
      params: [
        Number(before.some(({ isPrimary }) => isPrimary)),
        JSON.stringify(before.map(({ memberId }) => memberId)),
      ],
    },
  );
  return found
    .filter((other) => !changed.has(other.id) && before.some((was) => clashes(was, other)))
    .map(({ id }) => id);
}

/** Writes a change, and puts its undo on offer. */
export async function storeChange(
  session: Session,
  made: Omit<FrontChange, 'clashIds'>,
): Promise<FrontChange> {
  await rewriteEntries(session, made);
  const change = { ...made, clashIds: await readClashIds(session, made) };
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

async function readUndoable(session: Session): Promise<FrontChange | null> {
  const change = await readLocalState<FrontChange>(session, KEY);
  if (!change || !(await isAsLeft(session, change))) return null;
  if (await findUnavailable(session, change.before)) return null;
  const known = new Set(change.clashIds);
  return (await readClashIds(session, change)).every((id) => known.has(id)) ? change : null;
}

/** The change that can still be undone, if any. It outlasts a restart. */
export function getUndoableChange({ db }: Context): Promise<FrontChange | null> {
  return db.read(readUndoable);
}

/** Takes back that very change, and refuses if its entries or their members have changed since. */
export function undoFrontChange({ db }: Context, changeId: string): Promise<FrontChange> {
  return db.write(async (session) => {
    const change = await readUndoable(session);
    if (change?.id !== changeId) throw new AppError('front.errors.undoOutdated');
    await rewriteEntries(session, { before: change.after, after: change.before });
    await forgetFrontUndo(session);
    return change;
  });
}
