import { addMember, createTestContext } from '@/testing/context';
import { givePhoto } from '@/testing/stored-data';

import { removeUnusedPhotos, storePhoto } from './photo.service';
import { shrunkSize } from '../device/file-store';
import { saveDrafts } from '../drafts/draft.service';

const stored = async ({ files }) => (await files.names('photos')).map((name) => `photos/${name}`);

test('a photo is stored shrunk, under a relative path of its own', async () => {
  const context = { ...(await createTestContext()), shrinkImage: async (b) => b.slice(0, 2) };
  const paths = [
    await storePhoto(context, Buffer.from('abc')),
    await storePhoto(context, Buffer.from('abc')),
  ];

  expect(await stored(context)).toEqual(paths);
  expect(String(await context.files.read(paths[0]))).toBe('ab');
});

test('what is not a picture is refused by name, and a full disk is not mistaken for it', async () => {
  const context = await createTestContext();
  const failingWith = (message) =>
    storePhoto({ ...context, shrinkImage: () => Promise.reject(new Error(message)) }, Buffer.of(1));

  await expect(failingWith('cannot decode')).rejects.toThrow('backups.errors.notAPicture');
  await expect(failingWith('ENOSPC')).rejects.toThrow('ENOSPC');
  expect(await stored(context)).toEqual([]);
});

test('a photo whose write is still to come is spared until it is let go', async () => {
  const context = await createTestContext();
  const path = await storePhoto(context, Buffer.from('picked'));

  await removeUnusedPhotos(context);
  expect(await stored(context)).toEqual([path]);
  await removeUnusedPhotos(context, [path]);
  expect(await stored(context)).toEqual([]);
});

test('a photo goes with its last use, whether by a member or by an unsent draft', async () => {
  const context = await createTestContext();
  const path = await givePhoto(context, await addMember(context, 'Ash'), 'ash');
  await removeUnusedPhotos(context, [path]);
  await saveDrafts(context, { member: { photoUri: path } });
  await context.db.write(({ rows }) => rows('DELETE FROM members'));

  await removeUnusedPhotos(context);
  expect(await stored(context)).toEqual([path]);
  await saveDrafts(context, { member: undefined });
  await removeUnusedPhotos(context);
  expect(await stored(context)).toEqual([]);
});

test.each([
  [4000, 3000, 512, 384],
  [300, 200, 300, 200],
  [1, 9000, 1, 512],
])('a picture of %i by %i becomes %i by %i', (fromWidth, fromHeight, width, height) => {
  expect(shrunkSize(fromWidth, fromHeight)).toEqual({ width, height });
});
