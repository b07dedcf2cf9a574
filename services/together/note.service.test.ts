import { addMember, createTestContext } from '@/testing/context';
import { allPages } from '@/testing/pages';

import { getHomeNotes } from './home-notes.service';
import {
  deleteNote,
  getNote,
  listNotes,
  markAllNotesRead,
  saveNote,
  setNotePinned,
  setNoteRead,
  settleNotesTo,
} from './note.service';
import { frontEntries, notes } from '../database/schema';
import { getDrafts, saveDrafts } from '../drafts/draft.service';

let context, ash, bo;
beforeEach(async () => {
  context = await createTestContext();
  ash = await addMember(context, 'Ash');
  bo = await addMember(context, 'Bo');
});

const leave = (body, authorId = null, toMemberId = null) =>
  saveNote(context, null, { body, authorId, toMemberId });
const board = async (readerId = null, unreadOnly = false) =>
  (await allPages(listNotes, context, { readerId, unreadOnly })).flat();
const unread = async (readerId) => (await board(readerId, true)).map(({ body }) => body);

test('pages pinned notes first, then the newest, with none missed or repeated', async () => {
  const ids = [];
  for (let index = 0; index < 100; index++) {
    context.clock.time += index % 3 ? 0 : 1000;
    ids.unshift(await leave(`Note ${index}`));
  }
  const pinned = ids.filter((_, index) => index % 2);
  for (const id of pinned) await setNotePinned(context, id, true);
  expect((await board()).map(({ id }) => id)).toEqual([
    ...pinned,
    ...ids.filter((id) => !pinned.includes(id)),
  ]);
});

test('a note waits for whom it is meant, until each has read it', async () => {
  const asleep = await addMember(context, 'Asleep', { isCustomFront: true });
  const toAll = await leave('To all', ash);
  await leave('To Bo', ash, bo);
  await leave('To myself', ash, ash);
  await leave('Unsigned');
  expect(await unread(ash)).toEqual(['Unsigned', 'To myself']);
  expect(await unread(bo)).toEqual(['Unsigned', 'To Bo', 'To all']);
  expect(await unread(asleep)).toEqual([]);
  expect(await unread(null)).toHaveLength(4);
  expect((await board(ash)).map(({ isUnread }) => isUnread)).toEqual([true, true, false, false]);

  await setNoteRead(context, toAll, bo, true);
  await setNoteRead(context, toAll, bo, true);
  expect((await getNote(context, toAll)).readBy).toEqual([bo]);
  expect(await unread(bo)).toEqual(['Unsigned', 'To Bo']);

  await markAllNotesRead(context, bo);
  await setNoteRead(context, toAll, bo, false);
  expect(await unread(bo)).toEqual(['To all']);
  expect(await unread(ash)).toEqual(['Unsigned', 'To myself']);
});

test('counts unread notes for those fronting now, the primary first', async () => {
  const cy = await addMember(context, 'Cy');
  await leave('To all');
  await leave('To Bo', ash, bo);
  await context.db.write(({ orm }) =>
    orm.insert(frontEntries).values([
      { id: '1', memberId: cy, startAt: 1, endAt: 2, isPrimary: true },
      { id: '2', memberId: ash, startAt: 2, isPrimary: false },
      { id: '3', memberId: bo, startAt: 3, isPrimary: true },
    ]),
  );
  expect((await getHomeNotes(context)).unread).toEqual([
    { memberId: bo, count: 2 },
    { memberId: ash, count: 1 },
  ]);
  await markAllNotesRead(context, bo);
  expect((await getHomeNotes(context)).unread).toEqual([{ memberId: ash, count: 1 }]);
});

test('an edit keeps the date and pin, and only new words make it unread again', async () => {
  const id = await leave('Dentist at 3', ash);
  const { createdAt } = await getNote(context, id);
  await setNotePinned(context, id, true);
  await setNoteRead(context, id, bo, true);
  context.clock.time += 1000;
  await saveNote(context, id, { body: 'Dentist at 3', authorId: null, toMemberId: bo });
  expect(await unread(bo)).toEqual([]);
  await saveNote(context, id, { body: 'Dentist at 4', authorId: null, toMemberId: bo });
  expect(await getNote(context, id)).toMatchObject({ createdAt, pinned: true, readBy: [] });
});

test('the limit holds for new text, and a longer imported note stays editable', async () => {
  await expect(leave('x'.repeat(5001))).rejects.toThrow('common.errors.tooLong');
  await expect(leave('\n')).rejects.toThrow('common.errors.required');
  await context.db.write(({ orm }) =>
    orm.insert(notes).values({ id: 'long', body: 'x'.repeat(9000), createdAt: 1 }),
  );
  const body = 'y'.repeat(9000);
  await saveNote(context, 'long', { body, authorId: null, toMemberId: null });
  expect(await board()).toMatchObject([{ body }]);
});

test('a note outlives its author, also as a draft, and takes its own draft along', async () => {
  const id = await leave('Before', ash);
  await context.db.write(({ rows }) => rows('DELETE FROM members WHERE id = ?', [ash]));
  await leave('After', ash);
  expect(await board()).toMatchObject([{ authorId: null }, { authorId: null }]);

  await saveDrafts(context, { [`note:${id}`]: { body: 'B' } });
  await deleteNote(context, id);
  expect(await board()).toMatchObject([{ body: 'After' }]);
  expect(await getDrafts(context)).toEqual({});
  await expect(setNotePinned(context, id, true)).rejects.toThrow('common.errors.notFound');
});

test('with no member fronting, Home still has the pinned notes and those nobody has read', async () => {
  const asleep = await addMember(context, 'Asleep', { isCustomFront: true });
  const toBo = await leave('To Bo', ash, bo);
  const toAll = await leave('Car is on level 3', ash);
  await leave('Resting', ash, await addMember(context, 'Wren', { archived: true }));
  await setNoteRead(context, toBo, ash, true);
  await setNoteRead(context, toAll, bo, true);
  await setNotePinned(context, toAll, true);
  const home = {
    unread: [{ memberId: null, count: 1 }],
    pinned: [{ id: toAll, preview: 'Car is on level 3' }],
    pinnedCount: 1,
  };
  expect(await getHomeNotes(context)).toEqual(home);
  await context.db.write(({ orm }) =>
    orm.insert(frontEntries).values({ id: '1', memberId: asleep, startAt: 1, isPrimary: true }),
  );
  expect(await getHomeNotes(context)).toEqual(home);
});

test('a note that a deleted member had read waits for nobody, until its words change', async () => {
  const read = await leave('Read', null, bo);
  await leave('Never read', null, bo);
  await setNoteRead(context, read, bo, true);
  await context.db.write(async (session) => {
    await settleNotesTo(session, bo);
    await session.rows('DELETE FROM members WHERE id = ?', [bo]);
  });
  await saveNote(context, read, { body: 'Read', authorId: null, toMemberId: null });
  expect([await unread(ash), await unread(null)]).toEqual([['Never read'], ['Never read']]);
  await saveNote(context, read, { body: 'New', authorId: null, toMemberId: null });
  expect(await unread(ash)).toEqual(['Never read', 'New']);
});

test('narrows to the notes from or to a member, or to one', async () => {
  const noteId = await leave('Ash to all', ash);
  await leave('Bo to Ash', bo, ash);
  const only = async (filter) =>
    (await listNotes(context, { readerId: null, unreadOnly: false, ...filter }, null)).items;
  expect(await only({ fromId: ash })).toMatchObject([{ body: 'Ash to all' }]);
  expect(await only({ toId: ash })).toMatchObject([{ body: 'Bo to Ash' }]);
  expect(await only({ noteId })).toMatchObject([{ body: 'Ash to all' }]);
});
