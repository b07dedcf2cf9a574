/** Statuses and notes of the file's entries, beside those of the entries here that stand for them. */
import { RECORDS } from '@/services/records/registry';

import { addWords, changeEntry, type EntryHere, hasWords, type Words } from './entry-here';
import { type HistoryMerge, personOf } from './history-merge';
import { RecordComparer } from '../differences/compare';

/** `counterparts` gives the entries here that an entry brought, or else the one that has its time. */
export async function compareWords(
  merge: HistoryMerge,
  places: number[],
  counterparts: (index: number) => EntryHere[],
): Promise<void> {
  const { incoming, lists, names, brought, pace } = merge;
  const comparer = new RecordComparer(merge, RECORDS.frontEntries);
  await pace.each(places, (index) => {
    const entry = incoming.frontEntries.at(index)!;
    const entries = counterparts(index);
    const [first] = entries;
    if (!first || (first.status === entry.status && first.notes === entry.notes)) return;
    const isOwnedByFile = brought.get(index)?.includes(first) ?? false;
    // Another's entry is only ever added to, so only what it lacks is compared.
    const lacking = (text: string | null): string | null => (hasWords(first, text) ? null : text);
    const theirs = isOwnedByFile
      ? entry
      : { status: lacking(entry.status), notes: lacking(entry.notes) };
    const values = comparer.compare({
      key: `frontEntries/${entry.key}`,
      about: { type: 'frontEntries', label: names.get(personOf(merge, index))!, at: entry.startAt },
      ours: isOwnedByFile
        ? { status: first.status, notes: first.notes }
        : { status: theirs.status && first.status, notes: theirs.notes && first.notes },
      theirs,
      remembered: lists.frontEntries.linkAt(index)?.version ?? null,
      isOwnedByFile,
    }) as Partial<Words> | null;
    if (!values) return;
    if (isOwnedByFile) for (const ours of entries) changeEntry(ours, values);
    else addWords(first, { status: null, notes: null, ...values });
  });
}
