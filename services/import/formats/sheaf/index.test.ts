import { findingCounts, readContent, zipOf } from '@/testing/import-files';

const exportOf = (parts) => ({ version: '2', system: null, members: [], fronts: [], ...parts });
const read = (parts) => readContent(exportOf(parts));

it('reads an account with no system as empty', async () => {
  const data = await read({});
  expect([data.format, data.members, findingCounts(data)]).toEqual(['sheaf', [], {}]);
});

it.each([
  { version: '1', account: { email: 'a@example.invalid' }, purpose: '', generated_at: '' },
  { sheaf_front_history_version: 1, fronts: [] },
])('asks for the export when given another download', async (json) => {
  await expect(readContent(json)).rejects.toThrow('formatFindings.refusals.sheafOtherDownload');
});

it('unwraps values and keeps 0 and false', async () => {
  const field = (name, order, value) => ({
    id: name,
    name,
    order,
    values: [{ member_id: 'a', value }],
  });
  const { members } = await read({
    members: [{ id: 'a', name: 'Ash', quick_switch_pin: 0, color: 'ffaa00' }],
    custom_fields: [
      field('List', 2, { v: ['x', 'y'] }),
      field('Flag', 1, { v: false }),
      field('Zero', 1, 0),
      field('Empty', 0, { v: null }),
    ],
  });
  expect(members[0]).toMatchObject({ favorite: true, color: null });
  expect(members[0].fields.map(({ key, value }) => [key, value])).toEqual([
    ['Empty', null],
    ['Flag', 'No'],
    ['Zero', '0'],
    ['List', 'x, y'],
  ]);
});

it('finds a photo by its key however the address is written, and says why not', async () => {
  const addresses = [
    'k/1.png',
    '/v1/files/k/1.png?token=secret',
    'https://example.invalid/a',
    'k/2',
  ];
  const json = exportOf({ members: addresses.map((url, id) => ({ id, avatar_url: url })) });

  const zipped = await readContent(zipOf({ 'a/export.json': json, 'a/images/k/1.png': 'png' }));
  expect(zipped.members.map(({ photo }) => photo?.sizeBytes)).toEqual([3, 3, undefined, undefined]);
  expect(findingCounts(zipped)).toEqual({ linkedImages: 1, photoMissing: 1 });
  expect(findingCounts(await readContent(json))).toMatchObject({ photosInZip: 3, chooseZip: 3 });
});

it('gives a journal entry to its first author who is still there', async () => {
  const { journal } = await read({
    system: { id: 's', note: 'Ours' },
    members: [{ id: 'a', name: 'Ash', note: 'Mine' }],
    journals: [{ id: 'j', member_id: null, author_member_ids: ['gone', 'a'], body: 'Hi' }],
  });
  expect(journal.map(({ member, title, body }) => [member, title, body])).toEqual([
    ['a', null, 'Hi'],
    ['a', 'Note', 'Mine'],
    [null, 'Note', 'Ours'],
  ]);
});

it('counts what has no home, and keeps no secret', async () => {
  const data = await read({
    members: [{ id: 'a', description: '![me](/v1/files/bios/1.png)', pluralkit_id: 'abcde' }],
    revisions: [{}, {}],
    watch_tokens: [{ channels: [{ destination_config: { token: 'secret' } }] }],
  });
  expect(findingCounts(data)).toEqual({
    picturesInText: 1,
    pluralKitIds: 1,
    revisions: 2,
    notificationChannels: 1,
  });
  expect(JSON.stringify([data, data.findings.list()])).not.toContain('secret');
});
