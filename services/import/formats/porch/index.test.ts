import { buffer } from 'node:stream/consumers';

import { gzipSync } from 'fflate';

import { MAX_BYTES } from '@/constants/file-limits';
import { exportFull } from '@/services/export/full-export';
import { addMember, createTestContext } from '@/testing/context';
import { readContent, zipOf } from '@/testing/import-files';
import { importContent } from '@/testing/import-samples';
import { add, richSource, runSql, stored } from '@/testing/import-sources';
import { addHistory, givePhoto } from '@/testing/stored-data';

const photoOf = (index) => `photo ${index} `.repeat(8000);
const inOrder = (json, compare) =>
  JSON.stringify(Object.fromEntries(Object.entries(json).sort(([a], [b]) => compare(a, b))));

let bytes;
let json;
let records;
beforeAll(async () => {
  const context = await createTestContext();
  await add(context, richSource());
  for (let index = 0; index < 6; index++) {
    const id = await addMember(context, `Member ${index}`);
    await givePhoto(context, id, photoOf(index));
    if (index === 0) await addHistory(context, id, 2500);
  }
  await runSql(context, 'DELETE FROM journal_entries');
  await runSql(
    context,
    `INSERT INTO import_links (source, record_type, external_id, record_id, guessed_end)
     SELECT 'other', 'frontEntries', json_group_array('key' || rowid), json_group_array(id),
       json_group_array(nullif(rowid % 2, 0))
     FROM front_entries GROUP BY rowid / 1000`,
  );
  records = await stored(context);
  bytes = await buffer(exportFull(context));
  json = JSON.parse(bytes);
});

afterEach(() => jest.restoreAllMocks());

async function restored(content) {
  const context = await createTestContext();
  await importContent(context, content, { mode: 'replace' });
  return stored(context);
}

it.each([
  ['as written', () => bytes],
  [
    're-indented on Windows',
    () => `\ufeff${JSON.stringify(json, null, 4).replaceAll('\n', '\r\n')}`,
  ],
  ['gzipped', () => gzipSync(bytes)],
  ['zipped', () => zipOf({ backup: bytes })],
])('reads an export %s, past the limit for JSON', async (_, content) => {
  jest.replaceProperty(MAX_BYTES, 'json', bytes.length / 2);
  expect(await restored(content())).toEqual(records);
});

it.each([
  ['sorted', (a, b) => (a < b ? -1 : 1)],
  ['backwards after the first', (a, b) => (a === 'format' || (b !== 'format' && a > b) ? -1 : 1)],
])('reads an export whose keys are %s', async (_, compare) => {
  expect(await restored(inOrder(json, compare))).toEqual(records);
});

it('keeps no more than the limit of what it does not know', async () => {
  jest.replaceProperty(MAX_BYTES, 'json', 300_000);
  const file = { format: 'porch', unknown: json.frontEntries, ...json };
  await expect(readContent(file)).rejects.toThrow('jsonTooLarge');
});

it('gives each member their own photo, in any order and past a skipped record', async () => {
  const { members } = await readContent({ ...json, members: [7, ...json.members] });
  for (const index of [4, 5, 0, 3, 3]) {
    const { photo } = members.find(({ name }) => name === `Member ${index}`);
    expect(Buffer.from(await photo.read()).toString() === photoOf(index)).toBe(true);
  }
});

it('refuses an export that is cut short, even by its last brace', async () => {
  for (const length of [bytes.length / 2, bytes.length - 2]) {
    await expect(readContent(bytes.subarray(0, length))).rejects.toThrow('cutShort');
  }
});

it('takes version 1’s links, an object each', async () => {
  const link = {
    source: 'other',
    recordType: 'members',
    externalId: 'a',
    recordId: json.members[1].id,
  };
  const { own } = await readContent({ ...json, version: 1, importLinks: [link, null] });
  expect(own.links).toMatchObject([{ source: 'other', collection: 'members' }]);
  expect(own.links[0].batches[0].read()).toMatchObject([{ key: 'a', record: 1, outcome: null }]);
});
