import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { addMember, createTestContext } from '@/testing/context';
import { takeSnapshot } from '@/testing/snapshots';
import {
  addHistory,
  filesUnder,
  givePhoto,
  memberNames,
  readEverything,
} from '@/testing/stored-data';
import { DEFAULT_SETTINGS } from '@/types/settings';

import { backUpNow } from './backup.service';
import { tidyAtLaunch } from './tidy-at-launch';
import { clearRecords, deleteAllData, PERSONAL_TABLES } from './wipe.service';
import { TABLE_NAMES } from '../database/table-use';
import { writeLocalState } from '../settings/local-state.service';
import { rememberSettings } from '../settings/remember-settings';
import { getSettings, updateSettings } from '../settings/settings.service';

async function livedIn() {
  const context = await createTestContext({ onDisk: true });
  const id = await addMember(context, 'SECRET name');
  await addHistory(context, id, 2000);
  await givePhoto(context, id, 'SECRET photo');
  await updateSettings(context, { firstLaunchDone: true, customWordPlural: 'SECRET word' });
  await context.db.write(async (session) => {
    await session.rows("INSERT INTO crisis_message VALUES (1, 'SECRET message', 0)");
    await session.rows("INSERT INTO chat_channels (id, name) VALUES ('c', 'SECRET channel')");
    await writeLocalState(session, 'weather', 'SECRET weather');
  });
  await rememberSettings(context);
  await backUpNow(context);
  await takeSnapshot(context, 'import');
  await context.files.write('tmp/export.json', Buffer.from('SECRET export'));
  await context.files.write('damaged/1.db', Buffer.from('SECRET remains'));
  return context;
}

const tablesWithRows = async (context) =>
  Object.entries(await readEverything(context))
    .filter(([, rows]) => rows.length > 0)
    .map(([name]) => name)
    .sort();

test('acceptance 12: deleting all data leaves no row, free page, file or readable trace', async () => {
  const context = await livedIn();
  const clearCaches = jest.spyOn(context.files, 'clearCaches');
  const reported = new Set();
  context.db.onChange((tables) => tables.forEach((table) => reported.add(table)));

  await deleteAllData(context);

  expect(await getSettings(context)).toEqual(DEFAULT_SETTINGS);
  expect(await tablesWithRows(context)).toEqual([]);
  expect(await context.db.read(({ rows }) => rows('PRAGMA freelist_count'))).toEqual([[0]]);
  const folder = dirname(context.path);
  expect(filesUnder(folder)).toEqual(['porch.db', 'porch.db-shm', 'porch.db-wal']);
  expect(readFileSync(join(folder, 'porch.db-wal'))).toHaveLength(0);
  expect(readFileSync(context.path, 'latin1')).not.toMatch(/SECRET|note 1/);
  expect(clearCaches).toHaveBeenCalled();
  expect([...reported]).toEqual(TABLE_NAMES);
});

test('files that could not be removed are owned up to, and go at the next launch', async () => {
  const context = await livedIn();
  jest.spyOn(context.files, 'remove').mockRejectedValueOnce(new Error('EBUSY'));

  await expect(deleteAllData(context)).rejects.toThrow('backups.errors.wipeUnfinished');
  const photo = await givePhoto(context, await addMember(context, 'New'), 'new');
  await rememberSettings(context);
  await tidyAtLaunch({ ...context, files: { ...context.files } });

  expect(filesUnder(`${context.path}-files`)).toEqual([photo]);
  expect(await memberNames(context)).toEqual(['New']);
  expect(await tablesWithRows(context)).toEqual(['members', 'photos']);
});

test('clearing the records keeps the settings, the local state and the tables asked for', async () => {
  const context = await livedIn();

  await context.db.write((session) => clearRecords(session, PERSONAL_TABLES));
  expect(await tablesWithRows(context)).toEqual(['crisis_message', 'local_state', 'settings']);
  await context.db.write((session) => clearRecords(session));
  expect(await tablesWithRows(context)).toEqual(['local_state', 'settings']);
});
