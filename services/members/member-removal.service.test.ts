import { HOUR } from '@/constants/time';
import { addMember, createTestContext } from '@/testing/context';
import { storedEntries } from '@/testing/front';
import { listSnapshots } from '@/testing/snapshots';

import { countFrontEntries, deleteMember, mergeMembers } from './member-removal.service';
import { getMemberProfile } from './member.service';
import { restoreSnapshot } from '../backups/restore.service';
import { getDrafts, saveDrafts } from '../drafts/draft.service';
import { getCurrentFront, switchFront, toggleCoFront } from '../front/front.service';
import { listNotes, saveNote, setNoteRead } from '../together/note.service';

const select = (context, sql) => context.db.read(({ rows }) => rows(sql));

/** Ash and Bo, who have both fronted, written and voted. Ash is co-fronting with Bo. */
async function createSystem() {
  const context = await createTestContext({ onDisk: true });
  const field = (key, value) => ({ key, value, order: 0 });
  await addMember(context, 'Ash', {
    id: 'ash',
    pronouns: 'she',
    roles: ['Host'],
    helps: 'Tea',
    customFields: [field('Age', '7')],
  });
  await addMember(context, 'Bo', {
    id: 'bo',
    pronouns: 'he',
    helps: 'Quiet',
    customFields: [field('Age', '9')],
  });
  for (const [act, id] of [
    [switchFront, 'ash'],
    [switchFront, 'bo'],
    [toggleCoFront, 'ash'],
  ]) {
    await act(context, id);
    context.clock.time += HOUR;
  }
  await context.db.write(async ({ rows }) => {
    await rows("INSERT INTO chat_channels VALUES ('c', 'general')");
    await rows(
      "INSERT INTO chat_messages (id, channel_id, member_id, created_at, body) VALUES ('m', 'c', 'ash', 1, 'Hello')",
    );
    await rows("INSERT INTO polls (id, question, created_at) VALUES ('p', 'Soup?', 1)");
    await rows(
      `INSERT INTO poll_options (id, poll_id, label, "order") VALUES ('yes', 'p', 'Yes', 0), ('no', 'p', 'No', 1)`,
    );
    await rows(
      "INSERT INTO poll_votes (poll_id, member_id, option_id) VALUES ('p', 'ash', 'yes'), ('p', 'bo', 'no')",
    );
  });
  return context;
}

test('deleting takes their history and draft, keeps what they wrote, and can be restored', async () => {
  const context = await createSystem();
  await saveDrafts(context, { 'member:ash': { name: 'Ashe' }, 'member:bo': { name: 'Beau' } });
  expect(await countFrontEntries(context, 'ash')).toBe(2);

  await deleteMember(context, 'ash');

  expect(await select(context, 'SELECT member_id FROM front_entries')).toEqual([['bo']]);
  expect(await select(context, 'SELECT member_id, body FROM chat_messages')).toEqual([
    [null, 'Hello'],
  ]);
  expect(Object.keys(await getDrafts(context))).toEqual(['member:bo']);

  await restoreSnapshot(context, (await listSnapshots(context))[0].id);
  expect(await countFrontEntries(context, 'ash')).toBe(2);
});

test('merging moves everything, loses no profile text, and leaves one open entry', async () => {
  const context = await createSystem();

  await mergeMembers(context, 'ash', 'bo');

  expect(await getMemberProfile(context, 'ash')).toBeNull();
  expect(await getMemberProfile(context, 'bo')).toMatchObject({
    name: 'Bo',
    pronouns: 'he',
    roles: ['Host'],
    helps: 'Quiet\n\nTea',
    customFields: [
      { key: 'Age', value: '9', order: 0 },
      { key: 'Age', value: '7', order: 1 },
      { key: 'Other name', value: 'Ash', order: 2 },
      { key: 'Pronouns', value: 'she', order: 3 },
    ],
  });
  expect(await countFrontEntries(context, 'bo')).toBe(2);
  expect(await getCurrentFront(context)).toMatchObject([{ memberId: 'bo', isPrimary: true }]);
  expect(await select(context, 'SELECT member_id FROM chat_messages')).toEqual([['bo']]);
  expect(await select(context, 'SELECT member_id, option_id FROM poll_votes')).toEqual([
    ['bo', 'no'],
  ]);
});

test('merging the primary into a co-fronter keeps the primary entry running', async () => {
  const context = await createSystem();
  await mergeMembers(context, 'bo', 'ash');
  expect(await getCurrentFront(context)).toMatchObject([{ memberId: 'ash', isPrimary: true }]);
  expect((await storedEntries(context)).map(({ endAt }) => endAt === null)).toEqual([false, true]);
});

test('after a merge, an unsent note is addressed to the one who stays', async () => {
  const context = await createSystem();
  const body = 'They call me "ash"';
  await saveDrafts(context, { 'note:new': { body, toMemberId: 'ash' } });
  await mergeMembers(context, 'ash', 'bo');
  expect(await getDrafts(context)).toEqual({ 'note:new': { body, toMemberId: 'bo' } });
});

test('a member cannot be merged into themselves', async () => {
  await expect(mergeMembers(await createSystem(), 'ash', 'ash')).rejects.toThrow(
    'members.merge.same',
  );
});

test('a note that the deleted member had read does not become unread for everyone', async () => {
  const context = await createSystem();
  const read = await saveNote(context, null, { authorId: null, toMemberId: 'ash', body: 'Read' });
  await saveNote(context, null, { authorId: null, toMemberId: 'ash', body: 'Never read' });
  await setNoteRead(context, read, 'ash', true);
  await deleteMember(context, 'ash');
  const { items } = await listNotes(context, { readerId: 'bo', unreadOnly: true }, null);
  expect(items.map(({ body }) => body)).toEqual(['Never read']);
});

test('where both voted, both comments stay', async () => {
  const context = await createSystem();
  await context.db.write(({ rows }) => rows("UPDATE poll_votes SET comment = 'By ' || member_id"));
  await mergeMembers(context, 'ash', 'bo');
  expect(await select(context, 'SELECT comment FROM poll_votes')).toEqual([['By bo\n\nBy ash']]);
});
