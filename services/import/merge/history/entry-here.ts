import type { TimeRange } from '@/types/model';
import { withSpoilerClosed } from '@/utils/shown-status';

import type { Target } from '../list-plan';
import type { StoredRecords } from '../stored-records';

export type Words = { status: string | null; notes: string | null };

/** A working copy of a front entry here, or one that the plan adds. */
export type EntryHere = TimeRange &
  Words & {
    id: string;
    person: Target;
    isPrimary: boolean;
    /** `released`: it goes, and the file's entries may have its time. */
    state: 'kept' | 'changed' | 'released' | 'added';
    /** Brought by an earlier file of this source, so that its times get no allowance. */
    isSameSource: boolean;
    /** The place of the file's entry that it stands for. */
    claimedBy: number | null;
    /** For a running one: where it ends if the file's front is taken, or Infinity if it goes on. */
    endByFile: number | null;
  };

type Row = [string, string, number, number | null, number, string | null, string | null];

const TABLE = {
  table: 'front_entries',
  columns: 'id, member_id, start_at, end_at, is_primary, status, notes',
};

/**
 * The entries that a plan can touch: the running ones, those with these ids, and all that end after
 * `from` or after the start of one of those. Gives the time from which it has them all.
 */
export async function readEntriesHere(
  stored: StoredRecords,
  from: number,
  ids: string[],
  margin: number,
): Promise<{ entries: Map<string, EntryHere>; from: number }> {
  const entries = new Map<string, EntryHere>();
  let earliest = from;
  const keep = ([id, person, start, end, isPrimary, status, notes]: Row): void => {
    entries.set(id, {
      id,
      person,
      from: start,
      to: end ?? Infinity,
      isPrimary: isPrimary === 1,
      status,
      notes,
      state: 'kept',
      isSameSource: false,
      claimedBy: null,
      endByFile: null,
    });
  };
  const reachBack = (row: Row): void => void (earliest = Math.min(earliest, row[2]));
  (
    await stored.rows<Row>('SELECT id, member_id, start_at FROM front_entries WHERE end_at IS NULL')
  ).forEach(reachBack);
  await stored.eachWith<Row>({ ...TABLE, columns: 'id, member_id, start_at' }, ids, reachBack);
  if (earliest < Infinity) {
    await stored.each<Row>(
      { ...TABLE, where: 'end_at IS NULL OR end_at >= ?', params: [earliest - margin] },
      keep,
    );
  }
  return { entries, from: earliest - margin };
}

export function changeEntry(entry: EntryHere, values: Partial<EntryHere>): void {
  Object.assign(entry, values);
  if (entry.state === 'kept') entry.state = 'changed';
}

export function hasWords({ status, notes }: Words, text: string | null): boolean {
  return text === null || status === text || (notes?.includes(text) ?? false);
}

/** Keeps the words of an entry that goes. A second status stands in the notes. */
export function addWords(entry: EntryHere, { status, notes }: Words): void {
  if (status !== null && entry.status === null) changeEntry(entry, { status });
  // A status that was cut inside a spoiler would pair with the next marks, and uncover what they hide.
  for (const text of [status, notes]) {
    if (text === null || hasWords(entry, text)) continue;
    const added = text === status ? withSpoilerClosed(text) : text;
    changeEntry(entry, { notes: entry.notes ? `${entry.notes}\n\n${added}` : added });
  }
}
