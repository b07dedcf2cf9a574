import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { addMember, scratchFolder } from '@/testing/context';
import { takeSnapshot } from '@/testing/snapshots';
import { addHistory, filesUnder, fingerprint, givePhoto, memberNames } from '@/testing/stored-data';
import { describeError } from '@/utils/app-error';

import { backUpIfDue, backUpNow, listKeptCopies } from './backup.service';
import { recoverFromCopy, startAgain } from './recovery.service';
import { restoreSnapshot } from './restore.service';
import { deleteAllData } from './wipe.service';
import { openContextIn } from '../device/data-home';
import { createNodeHome } from '../device/open-context.node';
import { rememberSettings } from '../settings/remember-settings';
import { getSettings, updateSettings } from '../settings/settings.service';

const PAGE = 4096;
const TOLD_OF_DAMAGE = /data stored on this device is damaged/;
const told = (failing) => failing.then(() => 'nothing', describeError);

function overwrite(path, start, length) {
  const bytes = readFileSync(path);
  writeFileSync(path, bytes.fill(0x55, start, start + length));
}

/** A closed app with one backup, made before the lock was turned on and Bo was added. */
async function closedApp() {
  const path = join(scratchFolder(), 'porch.db');
  const home = createNodeHome(path);
  const launch = async (work) => {
    const context = await openContextIn(home);
    return work(context).finally(() => context.db.close());
  };
  return launch(async (context) => {
    const ash = await addMember(context, 'Ash');
    await givePhoto(context, ash, 'ash');
    await addHistory(context, ash, 3000);
    await updateSettings(context, { firstLaunchDone: true, language: 'es' });
    const backup = await backUpNow(context);
    await updateSettings(context, { biometricLock: true });
    const backedUp = await fingerprint(context);
    await addMember(context, 'Bo');
    await rememberSettings(context);
    return { path, home, launch, backup, backedUp };
  });
}

const setAside = (path) =>
  filesUnder(`${path}-files/damaged`).map((name) => readFileSync(`${path}-files/damaged/${name}`));

describe.each([
  ['its header overwritten', (path) => overwrite(path, 0, 100)],
  ['its schema overwritten', (path) => overwrite(path, 100, PAGE)],
  ['half of it gone', (path) => truncateSync(path, 40 * PAGE)],
  ['no bytes left', (path) => truncateSync(path, 0)],
  ['no file left', (path) => rmSync(path)],
])('a database with %s', (_, damage) => {
  test('is never opened as an empty one, and a backup brings it back, still locked', async () => {
    const { path, home, launch, backup, backedUp } = await closedApp();
    damage(path);

    expect(await told(launch(getSettings))).toMatch(TOLD_OF_DAMAGE);
    expect(await told(launch(getSettings))).toMatch(TOLD_OF_DAMAGE);
    const damaged = readFileSync(path);
    expect((await listKeptCopies(home)).backups).toEqual([backup]);
    await recoverFromCopy(home, backup.id);

    expect(await launch(fingerprint)).toBe(backedUp);
    expect(setAside(path).some((file) => file.equals(damaged))).toBe(true);
  });
});

test('starting again keeps the damaged file, the backups, the lock and the language', async () => {
  const { path, home, launch, backup } = await closedApp();
  overwrite(path, 0, 100);
  const damaged = readFileSync(path);

  await startAgain(home);

  expect(await launch(memberNames)).toEqual([]);
  expect(await launch(getSettings)).toMatchObject({
    firstLaunchDone: false,
    biometricLock: true,
    language: 'es',
  });
  expect(setAside(path)[0].equals(damaged)).toBe(true);
  expect(await listKeptCopies(home)).toMatchObject({
    backups: [backup],
    damagedBytes: damaged.length,
  });
});

describe('damage that shows only in use', () => {
  async function damagedInside() {
    const app = await closedApp();
    overwrite(app.path, 60 * PAGE, 20 * PAGE);
    return app;
  }

  test('is told plainly, and no copy of it pushes out a sound one', async () => {
    const { home, launch, backup } = await damagedInside();
    const nextWeek = (context) => backUpIfDue({ ...context, now: () => backup.createdAt + 7e8 });

    expect(await told(launch(fingerprint))).toMatch(TOLD_OF_DAMAGE);
    expect(await told(launch(nextWeek))).toMatch(TOLD_OF_DAMAGE);
    expect(await told(launch((context) => takeSnapshot(context, 'import')))).toMatch(
      TOLD_OF_DAMAGE,
    );
    expect(await listKeptCopies(home)).toMatchObject({ backups: [backup], snapshots: [] });
  });

  test('does not stop a restore, which keeps the damaged data aside', async () => {
    const { path, launch, backup, backedUp } = await damagedInside();

    await launch((context) => restoreSnapshot(context, backup.id));

    expect(await launch(fingerprint)).toBe(backedUp);
    expect(setAside(path)[0].includes('Bo')).toBe(true);
  });

  test('does not stop deleting all data', async () => {
    const { path, launch } = await damagedInside();

    await launch(deleteAllData);

    expect(await launch(memberNames)).toEqual([]);
    expect(filesUnder(`${path}-files`)).toEqual([]);
  });
});

test.each([
  ['one letter changed', (path) => overwrite(path, readFileSync(path).indexOf('note 1234'), 1)],
  ['its header overwritten', (path) => overwrite(path, 0, 100)],
  ['half of it gone', (path) => truncateSync(path, 40 * PAGE)],
  ['no bytes left', (path) => truncateSync(path, 0)],
])('a backup with %s is refused, and nothing changes', async (_, damage) => {
  const { path, home, launch, backup } = await closedApp();
  const before = await launch(fingerprint);
  damage(`${path}-files/${backup.fileUri}`);

  const restore = (context) => restoreSnapshot(context, backup.id);
  expect(await told(launch(restore))).toMatch(/This copy is damaged/);
  expect(await told(recoverFromCopy(home, backup.id))).toMatch(/This copy is damaged/);
  expect(await launch(fingerprint)).toBe(before);
});
