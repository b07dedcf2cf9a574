import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { BUNDLE_ENV, bundled } from '@/testing/bundled';
import { cloneFolder, countSoundBackups, livedInFolder, stateOf } from '@/testing/faults/folders';
import { asNextRelease, inApp, JOBS, steadyHome } from '@/testing/faults/jobs';
import { watchSteps } from '@/testing/faults/steps';
import { filesUnder, memberNames } from '@/testing/stored-data';
import { describeError } from '@/utils/app-error';

import { listKeptCopies } from './backup.service';
import { recoverFromCopy } from './recovery.service';
import { restoreSnapshot } from './restore.service';
import { tidyAtLaunch } from './tidy-at-launch';
import { FOLDERS } from '../device/file-store';
import { rememberSettings } from '../settings/remember-settings';

const KILLS_A_JOB = 4;
const TOLD_OF_FULL_DISK = /out of space/;

/** Runs the job once undisturbed, to learn its steps and the two states that a fault may leave. */
async function rehearse(job, entries, onStep) {
  const start = await livedInFolder(entries);
  const folder = cloneFolder(start);
  const before = stateOf(folder);
  const steps = [];
  await JOBS[job](
    watchSteps(steadyHome(folder), (...step) => {
      steps.push(step);
      onStep?.(folder);
    }),
  );
  const after = stateOf(folder);
  // A backup changes no record; every other job must, or the test would prove nothing.
  expect(after === before).toBe(job === 'backup');
  return { start, steps, before, after };
}

/** The next launch finds the data whole, clears up, and has lost no backup. */
async function expectWhole(job, folder, { before, after }) {
  const state = stateOf(folder);
  expect([before, after]).toContain(state);
  const launch = () =>
    inApp(steadyHome(folder, 'c'), (context) =>
      rememberSettings(context).then(() => tidyAtLaunch(context)),
    );
  await (job === 'migration' && state === after ? asNextRelease(launch) : launch());

  expect(stateOf(folder)).toBe(state);
  if (job === 'delete all' && state === after) expect(filesUnder(folder)).toEqual(['porch.db']);
  else expect(await countSoundBackups(folder)).toBeGreaterThanOrEqual(4);
}

const buildChild = () => bundled('testing/faults/child.ts');

async function killInStep(script, job, folder, step, manner = 'race') {
  const child = spawn(process.execPath, [script, job, folder, String(step), manner], {
    env: BUNDLE_ENV,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout.once('data', () => child.kill('SIGKILL'));
  const [code, signal] = await once(child, 'exit');
  // In a race, a kill in one of the last steps can come too late.
  expect(manner === 'race' ? [0, 'SIGKILL'] : ['SIGKILL']).toContain(signal ?? code);
}

const needsRoom = (name, sql) =>
  ['write', 'copy', 'copyTo', 'install'].includes(name) || (name === 'exec' && /COMMIT/.test(sql));

describe.each(Object.keys(JOBS))('%s', (job) => {
  test('cut off between any two steps, leaves the data wholly before or wholly after', async () => {
    // Files copied while they stand still are what a process that died there would leave.
    const remains = [];
    const rehearsal = await rehearse(job, 20, (folder) => remains.push(cloneFolder(folder)));

    for (const folder of remains) await expectWhole(job, folder, rehearsal);
  });

  test('killed at random points, leaves the data wholly before or wholly after', async () => {
    const rehearsal = await rehearse(job, 3000);
    const script = buildChild();
    const anyStep = fc.noBias(fc.nat(rehearsal.steps.length - 1));
    // The step that makes the change count is always among them.
    const decisive = rehearsal.steps.findLastIndex((step) => needsRoom(...step));

    for (const step of [decisive, ...fc.sample(anyStep, { seed: 7, numRuns: KILLS_A_JOB - 1 })]) {
      const folder = cloneFolder(rehearsal.start);
      await killInStep(script, job, folder, step);
      await expectWhole(job, folder, rehearsal);
    }
  });

  test('on a disk that fills at any step, is done or says why not', async () => {
    const rehearsal = await rehearse(job, 20);
    const writes = rehearsal.steps.filter((step) => needsRoom(...step)).length;
    expect(writes).toBeGreaterThan(0);

    for (let room = 0; room < writes; room++) {
      const folder = cloneFolder(rehearsal.start);
      let left = room;
      const filling = watchSteps(steadyHome(folder), (...step) => {
        if (needsRoom(...step) && left-- <= 0) throw new Error('ENOSPC: no space left on device');
      });

      const told = await JOBS[job](filling).then(() => null, describeError);

      const done = told === null || /records are deleted/.test(told);
      if (!done) expect(told).toMatch(TOLD_OF_FULL_DISK);
      expect(stateOf(folder)).toBe(done ? rehearsal.after : rehearsal.before);
      await expectWhole(job, folder, rehearsal);
    }
  });
});

test.each(['import', 'replace'])(
  '%s killed with all written but not committed, leaves no row and no photo',
  async (job) => {
    const rehearsal = await rehearse(job, 3000);
    const folder = cloneFolder(rehearsal.start);
    const photos = () => filesUnder(`${folder}/porch.db-files/${FOLDERS.photos}`);
    const photosBefore = photos();
    const commit = rehearsal.steps.findLastIndex(([, sql]) => /^COMMIT/.test(sql));

    await killInStep(buildChild(), job, folder, commit, 'wait');

    expect(photos()).toHaveLength(photosBefore.length + 1);
    expect(stateOf(folder)).toBe(rehearsal.before);
    await expectWhole(job, folder, rehearsal);
    expect(photos()).toEqual(photosBefore);
  },
);

test('a migration keeps related rows, and its snapshot opens through the same migration', async () => {
  const folder = await livedInFolder(20);
  const messages = ({ db }) =>
    db.read(({ rows }) => rows('SELECT body, topic FROM chat_messages, chat_channels'));

  await asNextRelease(() =>
    inApp(steadyHome(folder), async (context) => {
      expect(await messages(context)).toEqual([['Hello', null]]);
      const { snapshots } = await listKeptCopies(context);
      expect(snapshots).toMatchObject([{ reason: 'migration' }]);

      await context.db.write(({ rows }) => rows('DELETE FROM chat_channels'));
      await restoreSnapshot(context, snapshots[0].id);
      expect(await messages(context)).toEqual([['Hello', null]]);
    }),
  );
});

test('a recovery cut off at any step never loses the damaged file or opens as a new install', async () => {
  const folder = await livedInFolder(20);
  const damaged = readFileSync(`${folder}/porch.db`).fill(0, 0, 100);
  writeFileSync(`${folder}/porch.db`, damaged);
  const [{ id }] = (await listKeptCopies(steadyHome(folder))).backups;
  const remains = [];
  await recoverFromCopy(
    watchSteps(steadyHome(folder), () => remains.push(cloneFolder(folder))),
    id,
  );

  for (const cutOff of remains) {
    const home = steadyHome(cutOff, 'c');
    const names = await inApp(home, memberNames).catch(async () => {
      await recoverFromCopy(home, id);
      return inApp(home, memberNames);
    });
    expect(names).toEqual(['Ash']);
    expect(
      filesUnder(cutOff).some((path) => readFileSync(join(cutOff, path)).equals(damaged)),
    ).toBe(true);
  }
});

test.each(['switch', 'import', 'replace'])(
  '%s says so when SQLite itself runs out of room',
  async (job) => {
    const folder = await livedInFolder(20);
    const before = stateOf(folder);
    const home = steadyHome(folder);
    async function openDriver() {
      const driver = await home.openDriver();
      // The file may not grow, and each new entry needs more room than its pages have free.
      await driver.exec(`CREATE TEMP TRIGGER bulky AFTER INSERT ON front_entries BEGIN
                         UPDATE front_entries SET notes = zeroblob(1e6) WHERE id = NEW.id;
                       END;
                       PRAGMA max_page_count = 1`);
      return driver;
    }

    expect(await JOBS[job]({ ...home, openDriver }).catch(describeError)).toMatch(
      TOLD_OF_FULL_DISK,
    );
    expect(stateOf(folder)).toBe(before);
  },
);
