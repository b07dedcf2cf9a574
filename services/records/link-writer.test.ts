import { cpSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { addMember, createTestContext, scratchFolder } from '@/testing/context';
import { NO_MEMORY } from '@/types/import-link';

import { listBlocks, readBlock } from './link-blocks';
import { LinkWriter } from './link-writer';
import { openNodeContext } from '../device/open-context.node';

const LIST = { source: 'app', collection: 'members' };
const link = (key, recordId, memory = {}) => ({ ...NO_MEMORY, key, recordId, ...memory });

const write = ({ db }, list, blocks, forgotten = []) =>
  db.write(async (session) => {
    const writer = new LinkWriter(session, list);
    await writer.forget(forgotten);
    for (const links of blocks) await writer.add(links);
    await writer.finish();
  });

const read = ({ db }, list) =>
  db.read(async (session) => {
    const blocks = [];
    for (const id of await listBlocks(session, list))
      blocks.push(await readBlock(session, list.collection, id));
    return blocks;
  });

test('a key is in one block, which is the last that was given it', async () => {
  const context = await createTestContext();
  const ash = await addMember(context, 'Ash');
  const other = { ...LIST, source: 'other' };
  await write(context, other, [[link('a', 'theirs')]]);
  await write(context, LIST, [
    [link('a', 'gone'), link('b', 'gone', { guessedEnd: 5 })],
    [link('c', 'gone'), link('"\n', 'gone')],
  ]);

  await write(context, LIST, [[link('a', ash, { version: 'v' })], [link('"\n', ash)]], ['c']);

  expect(await read(context, LIST)).toMatchObject([
    [{ key: 'b', isAlive: false, guessedEnd: 5, version: null }],
    [{ key: 'a', isAlive: true, guessedEnd: null, version: 'v' }],
    [{ key: '"\n', isAlive: true }],
  ]);
  expect(await read(context, other)).toMatchObject([[{ key: 'a', recordId: 'theirs' }]]);
});

test('thousands of release 1’s links each keep their record', async () => {
  const folder = scratchFolder();
  cpSync(join(__dirname, '../../fixtures/releases/1'), folder, { recursive: true });
  const keys = Array.from({ length: 2500 }, (_, index) => `${index}`);
  const old = new Sqlite(join(folder, 'porch.db'));
  old
    .prepare(
      "INSERT INTO import_links SELECT 'app', 'members', value, 'id ' || value FROM json_each(?)",
    )
    .run(JSON.stringify(keys));
  old.close();

  const context = await openNodeContext(join(folder, 'porch.db'));
  const blocks = await read(context, LIST);
  await context.db.close();

  expect(blocks).toHaveLength(3);
  expect(blocks.flat()).toMatchObject(keys.sort().map((key) => link(key, `id ${key}`)));
});
