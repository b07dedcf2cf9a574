import { json } from 'node:stream/consumers';

import { HOUR } from '@/constants/time';
import { addMember, createTestContext } from '@/testing/context';
import { sampleBytes } from '@/testing/import-files';
import { importContent } from '@/testing/import-samples';
import { add, addedInAll, richSource, runSql, stored } from '@/testing/import-sources';

import { pluralKitJson } from '.';
import { LIMITS } from './limits';

const SAMPLE = sampleBytes('pluralkit/system-v2.json');

/** The file, after the checks of PluralKit's BulkImporter, any of which fails the whole import. */
async function fileOf(context, options = undefined) {
  const file = await json(pluralKitJson(context, options));
  const memberIds = file.members.map(({ id }) => id);
  expect(new Set(memberIds).size).toBe(memberIds.length);
  for (const record of [file, ...file.members, ...file.groups]) {
    const {
      name,
      display_name,
      pronouns,
      description,
      color = '000000',
      birthday,
      proxy_tags = [],
    } = record;
    if (record !== file)
      expect([record.id, name]).toEqual([expect.stringMatching(/./), expect.stringMatching(/./)]);
    for (const text of [name, display_name, pronouns])
      expect(text?.length ?? 0).toBeLessThanOrEqual(100);
    expect(description?.length ?? 0).toBeLessThanOrEqual(1000);
    expect(color).toMatch(/^[0-9a-f]{6}$/i);
    if (birthday) expect(new Date(birthday).toISOString()).toContain(birthday);
    expect(Array.isArray(proxy_tags)).toBe(true);
    expect(Object.values(record)).not.toContain(null);
  }
  for (const { members } of [...file.groups, ...file.switches]) {
    expect(memberIds).toEqual(expect.arrayContaining(members));
    expect(new Set(members).size).toBe(members.length);
  }
  const times = file.switches.map(({ timestamp }) => timestamp);
  expect(times).toEqual([...new Set(times)].sort().reverse());
  return file;
}

async function withEntries(entries) {
  const context = await createTestContext();
  const ids = {};
  for (const [index, [name, start, end, isPrimary]] of entries.entries()) {
    ids[name] ??= await addMember(context, name);
    await runSql(
      context,
      'INSERT INTO front_entries (id, member_id, start_at, end_at, is_primary) VALUES (?, ?, ?, ?, ?)',
      [`e${index}`, ids[name], start * HOUR, end && end * HOUR, isPrimary],
    );
  }
  return context;
}

function switchesIn({ members, switches }) {
  const nameOf = (id) => members.find((member) => member.id === id).name;
  return switches
    .map((one) => `${Date.parse(one.timestamp) / HOUR} ${one.members.map(nameOf)}`)
    .reverse();
}

const UNTIDY = [
  ['Bo', 1, 4, 0],
  ['Ash', 2, 3, 1],
  ['Bo', 3, 5, 0],
  ['Cy', 6, 7, 1],
  ['Cy', 7, 8, 1],
  ['Ash', 8, null, 1],
  ['Bo', 8, null, 0],
];

afterEach(() => jest.restoreAllMocks());

it('writes a switch for each change of who fronts, the primary first', async () => {
  expect(switchesIn(await fileOf(await withEntries(UNTIDY)))).toEqual([
    '1 Bo',
    '2 Ash,Bo',
    '3 Bo',
    '5 ',
    '6 Cy',
    '8 Ash,Bo',
  ]);
});

it('keeps the latest switches where there are too many', async () => {
  jest.replaceProperty(LIMITS, 'switches', 2);
  jest.replaceProperty(LIMITS, 'membersInSwitch', 1);
  expect(switchesIn(await fileOf(await withEntries(UNTIDY)))).toEqual(['6 Cy', '8 Ash']);
});

it('is private in every respect, unless told to leave privacy alone', async () => {
  const context = await createTestContext();
  await add(context, richSource());
  const { privacy, members, groups } = await fileOf(context);
  const levels = [privacy, members[0].privacy, groups[0].privacy].map(Object.values);
  expect(levels).toEqual([9, 9, 7].map((count) => Array(count).fill('private')));
  expect(JSON.stringify(await fileOf(context, { keepsPrivacy: true }))).not.toContain('privacy');
});

it('gives back the ids, proxy tags, display names and birthdays that came from PluralKit', async () => {
  const context = await createTestContext();
  await importContent(context, SAMPLE);
  const source = JSON.parse(new TextDecoder().decode(SAMPLE));
  const file = await fileOf(context);
  expect([file.id, file.groups.map(({ id }) => id)]).toEqual([
    source.id,
    source.groups.map(({ id }) => id),
  ]);
  for (const member of source.members) {
    const {
      name,
      display_name = null,
      birthday = null,
      proxy_tags = [],
    } = file.members.find(({ id }) => id === member.id);
    expect({ name, display_name, birthday, proxy_tags }).toEqual({
      name: member.name.trim(),
      display_name: member.display_name,
      birthday: member.birthday?.replace(/^0001/, '0004') ?? null,
      proxy_tags: member.proxy_tags.map(({ prefix, suffix }) => ({
        prefix: prefix || null,
        suffix: suffix || null,
      })),
    });
  }
});

it('can leave out the switches that PluralKit has, but not what happened since', async () => {
  const context = await createTestContext();
  await importContent(context, SAMPLE);
  expect((await fileOf(context, { onlyNewSwitches: true })).switches).toEqual([]);
  await runSql(context, 'UPDATE front_entries SET end_at = ? WHERE end_at IS NULL', [
    context.now(),
  ]);
  expect((await fileOf(context, { onlyNewSwitches: true })).switches).toEqual([
    { timestamp: new Date(context.now()).toISOString(), members: [] },
  ]);
});

it.each([
  [
    'Proxy-Tags',
    '[text], text -a',
    {
      proxy_tags: [
        { prefix: '[', suffix: ']' },
        { prefix: null, suffix: ' -a' },
      ],
    },
  ],
  ['Proxy tags', 'oh, text', { proxy_tags: [{ prefix: 'oh, ', suffix: null }] }],
  ['Proxy tags', 'context:text', {}],
  ['Birthday', '02-29', { birthday: '0004-02-29' }],
  ['Birthday', '2023-02-29', {}],
  ['Birthday', 'in spring', {}],
])('takes the field %s: %s only if it is clear', async (key, value, expected) => {
  const context = await withEntries([['Ash', 1, 2, 1]]);
  await runSql(context, 'UPDATE members SET custom_fields = ?', [
    JSON.stringify([{ key, value, order: 0 }]),
  ]);
  const [{ proxy_tags, birthday }] = (await fileOf(context)).members;
  expect({ proxy_tags, birthday }).toEqual(expected);
});

it.each([
  ['🌙'.repeat(600), `${'🌙'.repeat(499)}…`],
  [`||a|| b ||${'c'.repeat(1000)}||`, '||a|| b …'],
])('cuts a long description, splitting no character and no spoiler', async (text, cut) => {
  const context = await withEntries([['Ash', 1, 2, 1]]);
  await runSql(context, 'UPDATE members SET description = ?', [text]);
  expect((await fileOf(context)).members[0].description).toBe(cut);
});

it.each([
  ['another app', (context) => add(context, richSource())],
  ['PluralKit', (context) => importContent(context, SAMPLE)],
  ['namesakes', (context) => runSql(context, "UPDATE members SET name = 'Ash'")],
])('is read back with nothing to add, with records of %s', async (_, fill) => {
  const context = await withEntries(UNTIDY.slice(0, -2));
  await fill(context);
  const [file, before] = [await fileOf(context), await stored(context)];
  await runSql(context, "UPDATE members SET name = name || '!'");
  expect(addedInAll(await importContent(context, file))).toBe(0);
  expect((await stored(context)).frontEntries).toEqual(before.frontEntries);
});
