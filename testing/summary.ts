import { journalEntries } from '@/services/database/schema';

import { addMember, at, createTestContext } from './context';
import { storeEntry } from './front';

export const HOSTILE = '<img src=x onerror=alert(1)> {{range}} & "quoted"';

/** Ash's night, Bo's morning with Ash co-fronting, and two journal entries. It is 1 December, noon. */
export async function systemWithWriting() {
  const context = await createTestContext();
  await addMember(context, 'Ash Winter', {
    id: 'ash',
    customFields: [{ key: 'Display name', value: 'Ashley | Well System', order: 0 }],
  });
  await addMember(context, 'Bo', { id: 'bo' });
  await addMember(context, 'Bo asleep', { id: 'asleep', isCustomFront: true });
  await storeEntry(context, 'ash', '2026-11-29T22:00:40Z', '2026-11-30T07:00:35Z', {
    status: 'tired, like Bo',
    notes: 'Told @Bo about ||the secret||\nand **winter**',
  });
  await storeEntry(context, 'bo', '2026-11-30T07:00:35Z', '2026-11-30T10:00:05Z');
  await storeEntry(context, 'ash', '2026-11-30T09:00Z', '2026-11-30T10:00:05Z', {
    isPrimary: false,
  });
  await storeEntry(context, 'asleep', '2026-11-30T23:00Z');
  const written = { memberId: 'ash', createdAt: at('2026-11-30T12:00Z'), updatedAt: 0 };
  await context.db.write(({ orm }) =>
    orm.insert(journalEntries).values([
      { id: 'chosen', title: 'For Bo', body: 'Ashley slept well', ...written },
      { id: 'private', title: '', body: 'Never to be shared', ...written },
    ]),
  );
  return context;
}

/** For 30 November, with nothing ticked. */
export const requestFor = (changes = {}) => ({
  from: at('2026-11-30T00:00Z'),
  to: at('2026-12-01T00:00Z'),
  initials: false,
  statuses: false,
  notes: false,
  journalIds: [],
  ...changes,
});
export const EVERYTHING = { statuses: true, notes: true, journalIds: ['chosen'] };
