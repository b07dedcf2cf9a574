import { addMember, createTestContext } from '@/testing/context';
import { listSnapshots, takeSnapshot } from '@/testing/snapshots';
import { filesUnder, fingerprint, givePhoto, memberNames } from '@/testing/stored-data';
import { describeError } from '@/utils/app-error';

import { backUpNow } from './backup.service';
import { restoreSnapshot } from './restore.service';
import { TABLE_NAMES } from '../database/table-use';
import { removeUnusedPhotos } from '../members/photo.service';
import { getSettings, updateSettings } from '../settings/settings.service';

const onDisk = () => createTestContext({ onDisk: true });

test('a restore brings back every row and photo, and can itself be taken back', async () => {
  const context = await onDisk();
  const ash = await addMember(context, 'Ash');
  const first = await givePhoto(context, ash, 'first');
  await updateSettings(context, { language: 'de' });
  const before = await fingerprint(context);
  const backup = await backUpNow(context);
  await givePhoto(context, ash, 'second');
  await removeUnusedPhotos(context, [first]);
  await removeUnusedPhotos(context);
  await addMember(context, 'Bo');
  await updateSettings(context, { language: 'fr' });
  const after = await fingerprint(context);

  await restoreSnapshot(context, backup.id);
  expect(await fingerprint(context)).toBe(before);
  expect(filesUnder(`${context.path}-files/photos`)).toEqual([first.replace('photos/', '')]);

  const [wayBack] = await listSnapshots(context);
  expect(wayBack.reason).toBe('restore');
  await restoreSnapshot(context, wayBack.id);
  expect(await fingerprint(context)).toBe(after);
});

test.each([true, false])('a restore leaves the lock %s, as it is here', async (biometricLock) => {
  const context = await onDisk();
  await updateSettings(context, { biometricLock: !biometricLock, showNamesWhileLocked: true });
  const backup = await backUpNow(context);
  await updateSettings(context, { biometricLock, showNamesWhileLocked: false, lastExportAt: 7 });

  await restoreSnapshot(context, backup.id);

  expect(await getSettings(context)).toMatchObject({
    biometricLock,
    showNamesWhileLocked: false,
    lastExportAt: 7,
  });
});

test('a restore reports every table, and the database goes on as before', async () => {
  const context = await onDisk();
  const backup = await backUpNow(context);
  const reports = [];
  context.db.onChange((tables) => reports.push([...tables]));

  await restoreSnapshot(context, backup.id);

  expect(reports).toEqual([TABLE_NAMES]);
  expect(await context.db.read(({ rows }) => rows('PRAGMA journal_mode'))).toEqual([['wal']]);
  await expect(
    context.db.write(({ rows }) => rows("INSERT INTO group_members VALUES ('no', 'nobody')")),
  ).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_FOREIGNKEY' });
});

test('the oldest snapshot can be restored, though the restore pushes it out', async () => {
  const context = await onDisk();
  const ash = await addMember(context, 'Ash');
  const photo = await givePhoto(context, ash, 'only in the oldest');
  const before = await fingerprint(context);
  const oldest = await takeSnapshot(context, 'deletion');
  await context.db.write(({ rows }) => rows('DELETE FROM members'));
  await removeUnusedPhotos(context, [photo]);
  for (let count = 0; count < 4; count++) await takeSnapshot(context, 'deletion');

  await restoreSnapshot(context, oldest.id);

  expect(await fingerprint(context)).toBe(before);
});

test('a write asked for during a restore is either in its snapshot or kept after it', async () => {
  const context = await onDisk();
  const backup = await backUpNow(context);
  const added = [];
  let restoring = true;
  const restore = restoreSnapshot(context, backup.id).finally(() => (restoring = false));
  while (restoring) {
    added.push(`Member ${added.length}`);
    await addMember(context, added.at(-1));
    await new Promise(setImmediate);
  }
  await restore;

  const keptAfter = await memberNames(context);
  await restoreSnapshot(context, (await listSnapshots(context))[0].id);
  expect([...keptAfter, ...(await memberNames(context))].sort()).toEqual(added.sort());
});

test('a restore mends photos that were lost or cut short, and counts those it cannot', async () => {
  const context = await onDisk();
  const paths = [];
  for (const name of ['Ash', 'Bo', 'Cy']) {
    paths.push(await givePhoto(context, await addMember(context, name), `photo of ${name}`));
  }
  const backup = await backUpNow(context);
  await context.files.remove(paths[0]);
  await context.files.write(paths[1], Buffer.from('ph'));
  await context.files.remove(paths[2]);
  await context.files.remove(`backups/${paths[2]}`);

  expect(await restoreSnapshot(context, backup.id)).toEqual({ missingPhotos: 1 });

  expect(String(await context.files.read(paths[0]))).toBe('photo of Ash');
  expect(String(await context.files.read(paths[1]))).toBe('photo of Bo');
  expect(
    await context.db.read(({ rows }) => rows('SELECT name FROM members WHERE photo_uri IS NULL')),
  ).toEqual([['Cy']]);
});

test('a restore that fails at its last step leaves the snapshots as they were', async () => {
  const context = await onDisk();
  const snapshot = await takeSnapshot(context, 'import');
  await context.db.withDriver(async (driver) => {
    const { openSide } = driver;
    const install = () => Promise.reject(new Error('disk I/O error'));
    driver.openSide = async (source) => ({ ...(await openSide(source)), install });
  });

  const told = await restoreSnapshot(context, snapshot.id).catch(describeError);

  expect(told).toMatch(/nothing was saved. It may be full/);
  expect(await listSnapshots(context)).toEqual([snapshot]);
});

test('an id that is not a listed copy is refused, and never used as a path', async () => {
  const context = await onDisk();
  await expect(restoreSnapshot(context, '../../porch')).rejects.toThrow('common.errors.notFound');
});
