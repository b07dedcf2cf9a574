import { DAY } from '@/constants/time';
import { addMember, createTestContext } from '@/testing/context';
import { listSnapshots, takeSnapshot } from '@/testing/snapshots';
import { filesUnder, givePhoto, memberNames } from '@/testing/stored-data';

import { backUpNow, listKeptCopies } from './backup.service';
import { restoreSnapshot, withSnapshot } from './snapshot.service';
import { saveDrafts } from '../drafts/draft.service';
import { removeUnusedPhotos, storePhoto } from '../members/photo.service';

test.each([true, false])('a snapshot brings back what was there (on disk: %s)', async (onDisk) => {
  const context = await createTestContext({ onDisk });
  await addMember(context, 'Ash');
  const snapshot = await takeSnapshot(context, 'import');
  await addMember(context, 'Bo');

  await restoreSnapshot(context, snapshot.id);

  expect(snapshot).toMatchObject({ reason: 'import', createdAt: context.now() });
  expect(await memberNames(context)).toEqual(['Ash']);
});

test('the newest five snapshots stay, with the newest of each kind, apart from backups', async () => {
  const context = await createTestContext();
  const backup = await backUpNow(context);
  await takeSnapshot(context, 'import');
  const lastImport = await takeSnapshot(context, 'import');
  const deletions = [];
  for (let count = 0; count < 7; count++)
    deletions.unshift(await takeSnapshot(context, 'deletion'));

  expect(await listKeptCopies(context)).toMatchObject({
    backups: [backup],
    snapshots: [...deletions.slice(0, 5), lastImport],
    damagedBytes: 0,
  });
});

test('a snapshot taken after the clock was set back is still the newest', async () => {
  const context = await createTestContext();
  for (let count = 0; count < 5; count++) await takeSnapshot(context, 'merge');
  context.clock.time -= 400 * DAY;

  const last = await takeSnapshot(context, 'merge');

  expect((await listSnapshots(context))[0]).toEqual(last);
});

test('snapshots asked for at once are each whole', async () => {
  const context = await createTestContext({ onDisk: true });
  await addMember(context, 'Ash');

  const taken = await Promise.all([1, 2, 3].map(() => takeSnapshot(context, 'import')));

  expect(await listSnapshots(context)).toEqual(taken.reverse());
  await expect(restoreSnapshot(context, taken[2].id)).resolves.toEqual({ missingPhotos: 0 });
});

test('a copy holds the photos of members and unsaved forms, not those of an import to come', async () => {
  const context = await createTestContext();
  const inForm = await storePhoto(context, Buffer.from('in a form'));
  await saveDrafts(context, { member: { photoUri: inForm, name: 'photos/../../porch.db' } });
  const ofMember = await givePhoto(context, await addMember(context, 'Ash'), 'ash');
  await storePhoto(context, Buffer.from('to come'));

  const { id } = await takeSnapshot(context, 'import');
  await context.files.remove('photos');

  expect(await restoreSnapshot(context, id)).toEqual({ missingPhotos: 0 });
  expect(filesUnder(`${context.path}-files/photos`).map((name) => `photos/${name}`)).toEqual([
    inForm,
    ofMember,
  ]);
  expect(filesUnder(`${context.path}-files/backups/photos`)).toHaveLength(2);
});

test('copies share one spare of a photo, which goes with the last copy that held it', async () => {
  const context = await createTestContext();
  const spares = () => filesUnder(`${context.path}-files/backups/photos`);
  const ash = await addMember(context, 'Ash');
  const old = await givePhoto(context, ash, 'old');
  await takeSnapshot(context, 'import');
  await takeSnapshot(context, 'import');
  expect(spares()).toHaveLength(1);

  const current = await givePhoto(context, ash, 'new');
  await removeUnusedPhotos(context, [old]);
  for (let count = 0; count < 4; count++) await takeSnapshot(context, 'import');
  expect(spares()).toHaveLength(2);
  await takeSnapshot(context, 'import');

  expect(spares()).toEqual([current.replace('photos/', '')]);
  expect(filesUnder(`${context.path}-files/backups`)).toHaveLength(5 * 2 + 1);
});

test('a change that fails leaves no snapshot and pushes none out, even with a backup meanwhile', async () => {
  const context = await createTestContext();
  const source = { appName: 'Octocon', fileName: 'export.json' };
  for (let count = 0; count < 5; count++) await takeSnapshot(context, 'import', source);
  const before = await listSnapshots(context);

  const failing = withSnapshot(context, { reason: 'import', source }, async () => {
    await backUpNow(context);
    throw new Error('cancelled');
  });

  await expect(failing).rejects.toThrow('cancelled');
  expect(await listSnapshots(context)).toEqual(before);
  expect(filesUnder(`${context.path}-files/backups`)).toHaveLength(5 * 3 + 2);
});

test('a snapshot names the app and the file, and the name is in no path', async () => {
  const context = await createTestContext();
  const source = { appName: 'Simply Plural', fileName: '../Ash’s "export".json' };

  await takeSnapshot(context, 'import', source);

  expect(await listSnapshots(context)).toMatchObject([{ source }]);
  expect(filesUnder(`${context.path}-files`).join()).not.toContain('Ash');
});
