/** Changes to records that were here. Each comes from an answer in the preview. */
import { endOpenEntry } from '@/services/front/front.service';
import { findColumns, RECORDS } from '@/services/records/registry';
import { COLLECTIONS } from '@/types/import-link';
import type { Instant } from '@/types/model';

import { PartRows, rowMaker } from './rows';
import type { Writer } from './writer';
import type { RecordEdit } from '../merge/planning';

/** A group never comes to lie inside itself: with such a parent it stays at the top. */
const SET_PARENT = `UPDATE "groups" SET parent_id = ? WHERE id = ? AND id NOT IN (
  WITH RECURSIVE above(id) AS (
    SELECT ? UNION SELECT parent_id FROM "groups" JOIN above USING (id) WHERE parent_id IS NOT NULL)
  SELECT id FROM above)`;

async function rewriteParts(writer: Writer, { kind, id, values }: RecordEdit): Promise<void> {
  const parts = Object.values(kind.parts).filter(({ incomingName }) => incomingName in values);
  for (const { table, owner } of [...parts].reverse()) {
    await writer.session.rows(`DELETE FROM ${table} WHERE ${owner.column} = ?`, [id]);
  }
  // A vote holds its option itself, which so needs its id before either is written.
  for (const option of (values.options ?? []) as { id: string | null }[])
    option.id ??= writer.newId();
  const rows = new PartRows(parts, writer.idsFor, writer.newId);
  rows.add(id as string, values);
  await writer.insertParts(rows);
}

async function updateFields(
  { session, idsFor }: Writer,
  { kind, id, values }: RecordEdit,
): Promise<void> {
  const fields = kind.fields.filter(
    (field) => field.kind !== 'photo' && field.incomingName in values,
  );
  const json = JSON.stringify(rowMaker(fields, idsFor)([id], values));
  const columns = fields.map(({ column }) => column);
  if (typeof id === 'number') {
    // A single record may have no row yet.
    const picks = ['id', ...columns].map((_, place) => `value->>${place}`);
    const insert = `INSERT OR IGNORE INTO "${kind.table}" (${['id', ...columns].join()})`;
    await session.rows(`${insert} SELECT ${picks.join()} FROM json_each(?)`, [`[${json}]`]);
  }
  if (fields.length === 0) return;
  const changes = columns.map((column, place) => `${column} = edit.json->>${place + 1}`);
  await session.rows(
    `UPDATE "${kind.table}" SET ${changes.join()} FROM (SELECT ? AS json) edit WHERE id = ?`,
    [json, id],
  );
}

export async function writeEdits(writer: Writer): Promise<void> {
  const { session, decisions, ids, pace } = writer;
  const parents: [id: string | number, parent: string | null][] = [];
  for (const edit of decisions.edits) {
    const { id, values } = edit;
    // All leave their parents first, since a group and its parent may be changing places.
    const isMoved = typeof values.parent === 'number';
    if (isMoved) parents.push([id, ids.groups[values.parent as number] ?? null]);
    await updateFields(writer, isMoved ? { ...edit, values: { ...values, parent: null } } : edit);
    await rewriteParts(writer, edit);
    await pace.breathe();
  }
  for (const [id, parent] of parents) await session.rows(SET_PARENT, [parent, id, parent]);
}

/** A member who still has other history or writing here is archived, and a channel with messages stays. */
export async function writeRemovals(writer: Writer): Promise<void> {
  const lists = COLLECTIONS.map((collection) => RECORDS[collection].table);
  for (const collection of [...COLLECTIONS].reverse()) {
    const ids = writer.decisions.removals
      .filter((removal) => removal.collection === collection)
      .map(({ id }) => id);
    const { table } = RECORDS[collection];
    const isUnused = findColumns(({ target }) => target === table)
      .filter((user) => user.table !== table && lists.includes(user.table))
      .map(
        (user) =>
          ` AND id NOT IN (SELECT ${user.column} FROM "${user.table}" WHERE ${user.column} NOT NULL)`,
      );
    const isRemoved = 'id IN (SELECT value FROM json_each(?))';
    await writer.runFor(`DELETE FROM "${table}" WHERE ${isRemoved}${isUnused.join('')}`, ids);
    if (collection !== 'members') continue;
    await writer.runFor(`UPDATE members SET archived = 1 WHERE ${isRemoved}`, ids);
  }
}

/** Archiving ends a member's front, as it does anywhere. */
export async function endArchivedFronts(
  { session, decisions }: Writer,
  now: Instant,
): Promise<void> {
  const archived = decisions.edits.filter(({ values }) => values.archived === true);
  const removed = decisions.removals.filter(({ collection }) => collection === 'members');
  for (const { id } of [...archived, ...removed]) await endOpenEntry(session, id as string, now);
}
