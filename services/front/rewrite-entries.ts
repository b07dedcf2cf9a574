import type { EntryRewrite } from '@/types/front';
import type { FrontEntry } from '@/types/model';

import type { Session } from '../database/database';
import type { SqlValue } from '../database/driver';

const COLUMNS: Record<keyof FrontEntry, string> = {
  id: 'id',
  memberId: 'member_id',
  startAt: 'start_at',
  endAt: 'end_at',
  isPrimary: 'is_primary',
  status: 'status',
  notes: 'notes',
};
const FIELDS = Object.keys(COLUMNS) as (keyof FrontEntry)[];
const INSERT = `INSERT INTO front_entries (${Object.values(COLUMNS).join(', ')})
  VALUES (${FIELDS.map(() => '?').join(', ')})`;

export function differingFields(a: FrontEntry, b: FrontEntry): (keyof FrontEntry)[] {
  return FIELDS.filter((field) => a[field] !== b[field]);
}

function valuesOf(entry: FrontEntry, fields: (keyof FrontEntry)[]): SqlValue[] {
  return fields.map((field) => (field === 'isPrimary' ? Number(entry[field]) : entry[field]));
}

/** The one writer of entries, for a change and for its undo. */
export async function rewriteEntries(
  { rows }: Session,
  { before, after }: EntryRewrite,
): Promise<void> {
  const stored = new Map(before.map((entry) => [entry.id, entry]));
  const kept = new Set(after.map(({ id }) => id));
  for (const { id } of before) {
    if (!kept.has(id)) await rows('DELETE FROM front_entries WHERE id = ?', [id]);
  }

  // A member can have only one open entry at any moment, so those that begin to run come last.
  const turnOf = ({ id, endAt }: FrontEntry): number =>
    endAt !== null ? 0 : stored.get(id)?.endAt === null ? 1 : 2;
  for (const entry of [...after].sort((a, b) => turnOf(a) - turnOf(b))) {
    const was = stored.get(entry.id);
    if (!was) {
      await rows(INSERT, valuesOf(entry, FIELDS));
      continue;
    }
    const changed = differingFields(was, entry);
    const settings = changed.map((field) => `${COLUMNS[field]} = ?`).join(', ');
    if (settings) {
      await rows(`UPDATE front_entries SET ${settings} WHERE id = ?`, [
        ...valuesOf(entry, changed),
        entry.id,
      ]);
    }
  }
}
