import { strFromU8, unzipSync } from 'fflate';

import { APP } from '@/constants/app';
import { MAX_BYTES } from '@/constants/file-limits';
import { frontEntries, groupMembers, groups } from '@/services/database/schema';
import { addMember, at, createTestContext } from '@/testing/context';
import { SAMPLES, sampleBytes } from '@/testing/import-files';
import { contextFor, exported, importContent } from '@/testing/import-samples';
import { brokenDemands } from '@/testing/pluralport-demands';
import { givePhoto } from '@/testing/stored-data';
import { Cancelled } from '@/utils/pace';

import { pluralPortJson, pluralPortZip } from '.';

async function bytesOf(pieces) {
  const all = [];
  for await (const piece of pieces) all.push(piece);
  return new Uint8Array(Buffer.concat(all));
}
const jsonOf = async (context) => JSON.parse(strFromU8(await bytesOf(pluralPortJson(context))));
const fields = (...pairs) => pairs.map(([key, value], order) => ({ key, value, order }));
const PHOTO = Buffer.from('ffd8ffe000104a464946000101000001', 'hex');

/** Members who order their fields differently, repeat a key and share a role, in nested groups. */
async function createSystem() {
  const context = await createTestContext();
  const wren = await addMember(context, 'Wren "W" 🐦', {
    pronouns: 'they/them',
    roles: ['Host', 'Cook'],
    favorite: true,
    description: 'Line one\nLine two',
    helps: 'Tea',
    customFields: fields(['Drink', 'Mint'], ['Song', 'Rain'], ['Drink', 'Cocoa']),
  });
  const kit = await addMember(context, 'Kit', {
    roles: ['Cook'],
    archived: true,
    customFields: fields(['Song', 'Sun'], ['What helps', 'A field of their own'], ['Drink', '0']),
  });
  const fog = await addMember(context, 'Fog', { isCustomFront: true, color: '#64748b' });
  await givePhoto(context, wren, PHOTO);

  const [top, inner] = [context.newId(), context.newId()];
  const entry = (memberId, from, to, isPrimary, more) => {
    const [startAt, endAt] = [from, to].map((time) => time && at(`2026-11-02T${time}Z`));
    return { id: context.newId(), memberId, startAt, endAt, isPrimary, ...more };
  };
  await context.db.write(async ({ orm }) => {
    await orm.insert(groups).values([
      { id: top, name: 'Day', description: 'Early', color: '#22c55e', order: 0 },
      { id: inner, name: 'Work', parentId: top, order: 1 },
    ]);
    await orm.insert(groupMembers).values([
      { groupId: top, memberId: kit },
      { groupId: inner, memberId: wren },
    ]);
    await orm
      .insert(frontEntries)
      .values([
        entry(wren, '12:00', null, true, { status: 'At work', notes: 'Slept well' }),
        entry(kit, '08:00', '09:00:00.123', false),
        entry(fog, '08:30', '12:00', true),
      ]);
  });
  return context;
}

it('writes a document that every known reader accepts', async () => {
  const json = await jsonOf(await createSystem());
  expect(brokenDemands(json)).toEqual([]);
  expect(json.capabilities.modules).toEqual(
    'systems members groups taxonomy custom_fields front_periods assets'.split(' '),
  );
  expect(json.front_periods.map((period) => period.assignments[0].front_role)).toEqual([
    'co_front',
    'primary',
    'primary',
  ]);
  expect(json.front_periods[2]).toMatchObject({
    ended_at: null,
    status: 'At work',
    note: 'Slept well',
  });
  expect(json.taxonomy_terms.map(({ name }) => name)).toEqual(['Host', 'Cook']);
  expect(json.custom_fields.map(({ name }) => name).join()).toBe(
    'Drink,Song,Drink,What helps,What helps',
  );
  expect(json.custom_field_values.at(-1).extensions).toEqual({ [APP.id]: { helps: true } });
  expect(json.assets[0].data_base64).toBe(PHOTO.toString('base64'));
  for (const { privacy } of [...json.systems, ...json.members, ...json.custom_fields]) {
    expect(privacy).toEqual({ visibility: 'private' });
  }
});

it('writes every list of an empty install', async () => {
  const json = await jsonOf(await createTestContext());
  expect([brokenDemands(json), json.capabilities.modules]).toEqual([[], ['systems']]);
});

it('gives every record the same id in the next export', async () => {
  const context = await createSystem();
  const ids = async () => JSON.stringify(await jsonOf(context)).match(/"id":"[^"]+"/g);
  const before = await ids();
  await addMember(context, 'New', {
    createdAt: 1,
    roles: ['Guest'],
    customFields: fields(['Hat', 'Red']),
  });
  expect(await ids()).toEqual(expect.arrayContaining(before));
});

it('zips the document under both names and each photo in both places', async () => {
  const files = unzipSync(await bytesOf(pluralPortZip(await createSystem())));
  const json = JSON.parse(strFromU8(files['pluralport.json']));
  const [{ id, uri, bundle_path, data_base64 }] = json.assets;

  expect(brokenDemands(json)).toEqual([]);
  expect([uri, bundle_path, data_base64]).toEqual([`media/${id}.jpg`, `assets/${uri}`, undefined]);
  expect(Object.keys(files)).toEqual([
    bundle_path,
    uri,
    'pluralport.json',
    'openplural.json',
    'README.txt',
  ]);
  expect(files['openplural.json']).toEqual(files['pluralport.json']);
  expect([files[uri], files[bundle_path]].map(Buffer.from)).toEqual([PHOTO, PHOTO]);
  expect(strFromU8(files['README.txt'])).toContain('not encrypted');
});

it('leaves no reference to a photo whose file is gone', async () => {
  const context = await createSystem();
  await context.files.remove('photos');
  const json = await jsonOf(context);
  expect([brokenDemands(json), json.assets]).toEqual([[], []]);
});

it('writes each entry once where many share a start across pages', async () => {
  const context = await createTestContext();
  const member = await addMember(context, 'Ash');
  const ids = Array.from({ length: 4500 }, context.newId);
  await context.db.write(({ rows }) =>
    rows(
      `INSERT INTO front_entries (id, member_id, start_at, end_at, is_primary)
       SELECT value, ?, 1000 + key / 3000, 2000 + key, 1 FROM json_each(?)`,
      [member, JSON.stringify(ids)],
    ),
  );
  const files = unzipSync(await bytesOf(pluralPortZip(context)));
  const { front_periods } = JSON.parse(strFromU8(files['openplural.json']));
  expect(front_periods.map(({ id }) => id)).toEqual(ids);
});

it.each([pluralPortJson, pluralPortZip])('stops when cancelled or too large', async (write) => {
  const context = await createSystem();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(bytesOf(write(context, options))).rejects.toThrow(Cancelled);

  const limit = jest.replaceProperty(MAX_BYTES, 'json', 1000);
  await expect(bytesOf(write(context))).rejects.toThrow('exporting.errors.tooLarge');
  limit.restore();
});

/** What PluralPort carries, with names in place of ids. */
async function carried(context) {
  const { members, groups, frontEntries } = await exported(context);
  const sorted = (list) => list.map((record) => JSON.stringify(record)).sort();
  const names = new Map([...members, ...groups].map(({ id, name }) => [id, name]));
  return {
    members: sorted(members.map(({ id, importSource, externalId, ...member }) => member)),
    groups: sorted(
      groups.map(({ name, description, color, parentId, memberIds }) => [
        [name, description, color, names.get(parentId)],
        memberIds.map((id) => names.get(id)).sort(),
      ]),
    ),
    fronts: sorted(frontEntries.map(({ id, memberId, ...entry }) => [names.get(memberId), entry])),
  };
}

async function expectRoundTrip(context, write) {
  const file = await bytesOf(write(context));
  const fresh = await createTestContext();
  expect((await importContent(fresh, file)).findings).toEqual([]);
  expect(await carried(fresh)).toEqual(await carried(context));

  for (const install of [context, fresh]) {
    const before = await exported(install);
    const { added } = await importContent(install, file);
    expect(Object.values(added).filter(Boolean)).toEqual([]);
    expect(await exported(install)).toEqual(before);
  }
}

describe('imported again', () => {
  it.each([pluralPortJson, pluralPortZip])(
    'fills a new install, and adds nothing twice',
    async (write) => {
      await expectRoundTrip(await createSystem(), write);
    },
  );

  it.each(SAMPLES)('does so, and breaks no demand, after importing $name', async (sample) => {
    const context = await contextFor(sample);
    await importContent(context, sampleBytes(sample.name), sample);
    expect(brokenDemands(await jsonOf(context))).toEqual([]);
    await expectRoundTrip(context, pluralPortZip);
  });

  it('knows its own records after they were renamed or moved', async () => {
    const context = await createSystem();
    const file = await bytesOf(pluralPortZip(context));
    await context.db.write(async ({ rows }) => {
      await rows("UPDATE members SET name = name || ' 2'");
      await rows("UPDATE groups SET name = name || ' 2'");
      await rows('UPDATE front_entries SET start_at = start_at + 600000');
    });
    const records = async () => ({ ...(await exported(context)), importLinks: null });
    const before = await records();
    await importContent(context, file);
    expect(await records()).toEqual(before);
  });
});
