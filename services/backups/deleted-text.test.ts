import { createHash } from 'node:crypto';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { addMember, createTestContext, scratchFolder } from '@/testing/context';
import { filesUnder, memberNames } from '@/testing/stored-data';

import { backUpNow, listKeptCopies } from './backup.service';
import { cleanOldCopies } from './clean-old-copies';
import { restoreSnapshot } from './restore.service';
import { openNodeContext } from '../device/open-context.node';

const SECRET = 'a phrase that was removed';
const ADD = `INSERT INTO drafts VALUES ('gone', '"${SECRET.repeat(2000)}"')`;
const REMOVE = "DELETE FROM drafts WHERE key = 'gone'";

const holders = (folder) =>
  filesUnder(folder).filter((name) => readFileSync(join(folder, name)).includes(SECRET));

/** An install of release 1 whose database and backup hold the secret in their free pages. */
function leftByRelease1() {
  const folder = scratchFolder();
  cpSync(join(__dirname, '../../fixtures/releases/1'), folder, { recursive: true });
  const backups = join(folder, 'porch.db-files/backups');
  const id = filesUnder(backups)
    .find((name) => name.endsWith('.db'))
    .replace('.db', '');
  for (const path of [join(folder, 'porch.db'), join(backups, `${id}.db`)]) {
    new Sqlite(path).exec(`${ADD}; ${REMOVE}`).close();
  }
  const bytes = readFileSync(join(backups, `${id}.db`));
  const newId = id.replace(/[^_]+$/, createHash('sha1').update(bytes).digest('hex').slice(0, 16));
  for (const ending of ['.db', '.photos.json']) {
    writeFileSync(join(backups, newId + ending), readFileSync(join(backups, id + ending)));
    rmSync(join(backups, id + ending));
  }
  expect(holders(folder)).toHaveLength(2);
  return folder;
}

test('deleted text is in no later backup', async () => {
  const context = await createTestContext({ onDisk: true });
  await addMember(context, 'Ash');
  for (const sql of [ADD, REMOVE]) await context.db.write(({ rows }) => rows(sql));

  await backUpNow(context);

  expect(holders(`${context.path}-files`)).toEqual([]);
});

test('what release 1 left is cleaned, and its backup still restores with its photos', async () => {
  const folder = leftByRelease1();
  const context = await openNodeContext(join(folder, 'porch.db'));
  const names = await memberNames(context);
  const [before] = (await listKeptCopies(context)).backups;

  await cleanOldCopies(context);

  expect(holders(folder)).toEqual([]);
  const { backups } = await listKeptCopies(context);
  expect(backups).toMatchObject([{ reason: 'backup', createdAt: before.createdAt }]);
  await backUpNow(context);
  await context.files.remove('photos');
  expect(await restoreSnapshot(context, backups[0].id)).toEqual({ missingPhotos: 0 });
  expect(await memberNames(context)).toEqual(names);
  await context.db.close();
});

test('restoring a copy that is not cleaned yet brings none of its deleted text back', async () => {
  const folder = leftByRelease1();
  const context = await openNodeContext(join(folder, 'porch.db'));
  const [old] = (await listKeptCopies(context)).backups;

  await restoreSnapshot(context, old.id);

  expect(holders(folder)).toEqual([`porch.db-files/${old.fileUri}`]);
  await context.db.close();
});
