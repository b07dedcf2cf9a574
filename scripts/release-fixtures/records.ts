import { HOUR } from '@/constants/time';
import type { Session } from '@/services/database/database';
import * as schema from '@/services/database/schema';
import { writeBlock } from '@/services/records/link-blocks';
import { LINK_OUTCOME } from '@/types/import-link';
import { SAFETY_SECTIONS } from '@/types/safety-plan';

export const MADE_AT = Date.parse('2027-01-01T12:00:00Z');
const ago = (hours: number): number => MADE_AT - hours * HOUR;

async function addPeople(session: Session, photoUri: string): Promise<void> {
  const { orm } = session;
  await orm.insert(schema.members).values([
    {
      id: 'ash',
      name: 'Ash',
      pronouns: 'they/them',
      color: '#7c3aed',
      photoUri,
      favorite: true,
      roles: ['host', 'organiser'],
      customFields: [
        { key: 'Tea', value: 'Rooibos', order: 0 },
        { key: 'Age', value: '27', order: 1 },
      ],
      description: 'Two lines,\nwith “quotes”.',
      helps: 'A walk',
      emoji: '🌿',
      createdAt: ago(100),
    },
    {
      id: 'zoe',
      name: 'Zoë 🌙',
      color: '#0d9488',
      archived: true,
      importSource: 'pluralkit',
      externalId: 'zzzzz',
      createdAt: ago(99),
    },
    { id: 'asleep', name: 'Asleep', color: '#64748b', isCustomFront: true, createdAt: ago(98) },
  ]);
  await orm
    .insert(schema.systemProfile)
    .values({ id: schema.ONLY_ROW, name: 'Lantern', description: 'All of **us**', photoUri });
  await orm.insert(schema.importFiles).values({
    source: 'pluralkit',
    fingerprint: 7,
    origin: 7,
    fileTime: ago(99),
    profileVersion: 'p',
  });
  const link = { origin: 7, outcome: LINK_OUTCOME.brought, version: 'v', guessedEnd: null };
  await writeBlock(session, { source: 'pluralkit', collection: 'members' }, [
    { ...link, key: 'zzzzz', recordId: 'zoe' },
    { ...link, key: 'yyyyy', recordId: 'deleted-here' },
  ]);
  await writeBlock(session, { source: 'pluralkit', collection: 'frontEntries' }, [
    { ...link, key: 'x', recordId: 'visit', guessedEnd: ago(3) },
  ]);
  await orm.insert(schema.groups).values([
    { id: 'house', name: 'House', description: 'Everyone', color: '#db2777', order: 0 },
    { id: 'attic', name: 'Attic', parentId: 'house', emoji: '🏠', order: 0 },
  ]);
  await orm.insert(schema.groupMembers).values({ groupId: 'attic', memberId: 'ash' });
  await orm.insert(schema.frontEntries).values([
    { id: 'night', memberId: 'asleep', startAt: ago(14), endAt: ago(6), isPrimary: true },
    {
      id: 'morning',
      memberId: 'ash',
      startAt: ago(6),
      isPrimary: true,
      status: 'Calm',
      notes: 'Slept well',
    },
    { id: 'visit', memberId: 'zoe', startAt: ago(4), endAt: ago(3), isPrimary: false },
  ]);
}

async function addWriting({ orm }: Session): Promise<void> {
  await orm.insert(schema.notes).values({
    id: 'note',
    authorId: 'zoe',
    toMemberId: 'ash',
    body: 'Water the fern',
    pinned: true,
    settled: true,
    createdAt: ago(4),
  });
  await orm.insert(schema.noteReads).values({ noteId: 'note', memberId: 'ash' });
  await orm.insert(schema.chatChannels).values({ id: 'general', name: 'General' });
  await orm.insert(schema.chatMessages).values([
    {
      id: 'hello',
      channelId: 'general',
      memberId: 'ash',
      body: 'Hello',
      createdAt: ago(5),
      editedAt: ago(4),
    },
    {
      id: 'unsigned',
      channelId: 'general',
      replyToId: 'hello',
      body: 'Who wrote this?',
      createdAt: ago(3),
    },
  ]);
  await orm.insert(schema.journalEntries).values({
    id: 'day',
    memberId: 'ash',
    title: 'New year',
    body: 'Quiet.',
    createdAt: ago(2),
    updatedAt: ago(1),
  });
  await orm.insert(schema.polls).values({
    id: 'dinner',
    question: 'Dinner?',
    description: 'For Friday',
    closed: true,
    createdAt: ago(5),
  });
  await orm.insert(schema.pollOptions).values([
    { id: 'soup', pollId: 'dinner', label: 'Soup', order: 0 },
    { id: 'rice', pollId: 'dinner', label: 'Rice', order: 1 },
  ]);
  await orm
    .insert(schema.pollVotes)
    .values({ pollId: 'dinner', memberId: 'ash', optionId: 'rice', comment: 'With peas' });
  await orm.insert(schema.drafts).values({ key: 'chat:general', value: '"Not sent yet"' });
}

async function addPersonalThings({ orm }: Session): Promise<void> {
  const single = { id: schema.ONLY_ROW, updatedAt: ago(50) };
  const sections = SAFETY_SECTIONS.map((key, index) => ({
    key,
    items: [`Step ${index + 1}`],
    ...(key === 'peopleAndPlaces' && { phones: ['+1 555 0100'] }),
  }));
  await orm.insert(schema.safetyPlan).values({ ...single, sections });
  await orm.insert(schema.crisisMessage).values({ ...single, body: 'Can you talk?' });
  await orm
    .insert(schema.reminders)
    .values({ id: 'evening', time: '19:30', weekdays: [1, 7], enabled: true });
}

/** A small invented system with every kind of record, and every field filled at least once. */
export async function addEveryKindOfRecord(session: Session, photoUri: string): Promise<void> {
  await addPeople(session, photoUri);
  await addWriting(session);
  await addPersonalThings(session);
}
