import { createTestContext } from '@/testing/context';

import { getDrafts, redirectDrafts, saveDrafts } from './draft.service';
import { readPhotosInUse } from '../database/photo-use';

test('an unsent note to a member follows them into a merge', async () => {
  const context = await createTestContext();
  const draftTo = (id) => ({ changes: { body: { to: 'Hi' }, toMemberId: { from: id, to: id } } });
  await saveDrafts(context, { 'note-to:ash': draftTo('ash') });
  await context.db.write((session) => redirectDrafts(session, 'ash', 'bo'));
  expect(await getDrafts(context)).toEqual({ 'note-to:bo': draftTo('bo') });
});

test('a photo waiting in a draft is in use, and the one that it would replace is not', async () => {
  const context = await createTestContext();
  await saveDrafts(context, {
    'member:ash': { changes: { photoUri: { from: 'photos/old.jpg', to: 'photos/new.jpg' } } },
    'member:bo': { photoUri: 'photos/first-release.jpg' },
  });
  expect(await context.db.read(readPhotosInUse)).toEqual([
    'photos/first-release.jpg',
    'photos/new.jpg',
  ]);
});
