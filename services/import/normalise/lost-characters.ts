import type { Pace } from '@/utils/pace';

import type { IncomingRecords } from '../incoming';

type Written = Partial<
  Record<'name' | 'description' | 'status' | 'notes' | 'title' | 'body', string | null>
>;

const isMarked = (text: string | null | undefined): boolean => !!text && text.includes('\ufffd');

/** Bytes that were not UTF-8, such as the accents of a file saved as "ANSI", were read as a mark. */
export async function hasLostCharacters(records: IncomingRecords, pace: Pace): Promise<boolean> {
  const { members, groups, frontEntries, notes, chatMessages, journalEntries } = records;
  let found = members.some(({ customFields }) => customFields.some(({ value }) => isMarked(value)));
  for (const list of [members, groups, frontEntries, notes, chatMessages, journalEntries]) {
    await pace.each<Written>(list, (record) => {
      found ||=
        isMarked(record.name ?? record.status ?? record.title) ||
        isMarked(record.description ?? record.notes ?? record.body);
    });
  }
  return found;
}
