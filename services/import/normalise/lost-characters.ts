import type { Pace } from '@/utils/pace';

import type { IncomingRecords } from '../incoming';

type Written = Partial<Record<'name' | 'description' | 'title' | 'body', string | null>>;

const isMarked = (text: string | null | undefined): boolean => !!text && text.includes('\ufffd');

/** Bytes that were not UTF-8, such as the accents of a file saved as "ANSI", were read as a mark. */
export async function hasLostCharacters(records: IncomingRecords, pace: Pace): Promise<boolean> {
  const { members, groups, frontEntries, notes, chatMessages, journalEntries } = records;
  let found = members.some(({ customFields }) => customFields.some(({ value }) => isMarked(value)));
  await pace.each(frontEntries, (entry) => {
    if (entry.status || entry.notes) found ||= isMarked(entry.status) || isMarked(entry.notes);
  });
  for (const list of [members, groups, notes, chatMessages, journalEntries]) {
    await pace.each<Written>(list, (record) => {
      found ||=
        isMarked(record.name ?? record.title) || isMarked(record.description ?? record.body);
    });
  }
  return found;
}
