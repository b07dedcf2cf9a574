/** What people really do with their files over time, through the readers and the merge together. */
import { pluralPortZip } from '@/services/export/pluralport';
import { switchFront } from '@/services/front/front.service';
import { mergeMembers } from '@/services/members/member-removal.service';
import { addMember, createTestContext } from '@/testing/context';
import { readContent } from '@/testing/import-files';
import { importContent } from '@/testing/import-samples';
import {
  add,
  addedInAll,
  hour,
  photo,
  plan,
  reasons,
  runSql,
  source,
  stored,
} from '@/testing/import-sources';
import { listed } from '@/testing/merge-files';
import { fingerprint } from '@/testing/stored-data';

import { undoImport } from './import.service';

const NAMES = ['Ash', 'Bo', 'Cy'];
const idOf = (name) => name.toLowerCase().padEnd(5, 'x');

/** Each front is a name, a start and an end in hours, and more of the row. No end is live. */
const simplyPlural = (...fronts) => ({
  members: NAMES.map((name) => ({ _id: idOf(name), name })),
  frontHistory: fronts.map(([name, from, to, rest]) => ({
    _id: `${name}${from}`,
    member: idOf(name),
    startTime: hour(from),
    ...(to ? { endTime: hour(to) } : { live: true }),
    ...rest,
  })),
});

/** Each switch is an hour and who fronts. The bot hears of it `lateMs` after the other app. */
const pluralKit = (lateMs, ...switches) => ({
  id: 'systm',
  members: NAMES.map((name) => ({ id: idOf(name), name: name.toUpperCase() })),
  switches: switches.reverse().map(([time, ...names]) => ({
    timestamp: new Date(hour(time) + lateMs).toISOString(),
    members: names.map(idOf),
  })),
});

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const history = async (of = context) => (await stored(of)).history;
const memberId = async (name) => (await stored(context)).members.find((m) => m.name === name).id;
const previewOf = async (content) => (await plan(context, await readContent(content))).preview;
const takeFile = async (content, into = context) =>
  add(into, await readContent(content), { front: 'take-file' });

describe('one history kept in Simply Plural and in PluralKit', () => {
  // PluralKit starts a new entry for Bo at 12, where Bo becomes the first listed.
  const day = [[8, 'Ash'], [10, 'Ash', 'Bo'], [12, 'Bo'], [14]];
  const kept = simplyPlural(['Ash', 8, 9], ['Ash', 9, 12], ['Bo', 10, 14]);

  it.each([3000, -3000])('is not doubled when the bot’s clock is %i ms later', async (lateMs) => {
    for (const files of [
      [kept, pluralKit(lateMs, ...day)],
      [pluralKit(lateMs, ...day), kept],
    ]) {
      const phone = await createTestContext();
      await importContent(phone, files[0]);
      expect(addedInAll(await importContent(phone, files[1]))).toBe(0);
    }
  });

  it('lists the statuses and comments of entries that are here, and can add them', async () => {
    await importContent(context, pluralKit(3000, ...day));
    const written = simplyPlural(
      ['Ash', 8, 9, { customStatus: 'At work' }],
      ['Ash', 9, 12, { customStatus: 'Home', comments: [{ text: 'Long day' }] }],
      ['Bo', 10, 14, { customStatus: 'Nearby' }],
    );
    await runSql(context, "UPDATE front_entries SET status = 'Nearby' WHERE member_id = ?", [
      await memberId('BO'),
    ]);
    expect(listed(await previewOf(written))).toEqual([
      'fill ASH status',
      'fill ASH status',
      'fill ASH notes',
    ]);
    await importContent(context, written, { differences: 'all' });
    const entries = (await stored(context)).frontEntries;
    expect(entries).toContainEqual(
      expect.objectContaining({ status: 'At work', notes: 'Home\n\nLong day' }),
    );
  });

  it('asks about a front here that the file ends within a longer entry', async () => {
    await importContent(context, pluralKit(0, ...day.slice(0, -1)));
    const later = simplyPlural(['Ash', 8, 12], ['Bo', 10, 14], ['Cy', 14]);
    expect((await previewOf(later)).frontQuestion).toMatchObject({
      here: [{ name: 'BO', since: hour(12), until: hour(14) }],
    });
    await takeFile(later);
    expect(await history()).toEqual(['ASH 8-12', '+BO 10-12', 'BO 12-14', 'CY 14-']);
  });

  it.each([
    ['runs on', ['Bo', 10]],
    ['ends as ours starts', ['Bo', 10, 12]],
  ])('asks nothing when that longer entry %s', async (_, front) => {
    await importContent(context, pluralKit(0, ...day.slice(0, -1)));
    expect((await previewOf(simplyPlural(front))).frontQuestion).toBeNull();
  });
});

describe('two exports of one app', () => {
  const older = simplyPlural(['Ash', 8]);
  const newer = simplyPlural(['Ash', 8, 10], ['Bo', 10]);

  it.each([
    ['older', [older, newer]],
    ['newer', [newer, older]],
  ])('give one history when the %s comes first', async (_, files) => {
    for (const file of files) await takeFile(file);
    expect(await history()).toEqual(['Ash 8-10', 'Bo 10-']);
  });
});

describe('the same file again', () => {
  const file = simplyPlural(['Ash', 8, 10], ['Bo', 10, 12], ['Cy', 12]);
  beforeEach(() => importContent(context, file));

  it('changes nothing after renaming, editing, archiving, merging and fronting', async () => {
    await mergeMembers(context, await memberId('Cy'), await memberId('Bo'));
    await switchFront(context, await addMember(context, 'Cy'));
    await runSql(context, "UPDATE members SET name = 'Ashley', archived = 1 WHERE name = 'Ash'");
    await runSql(context, 'UPDATE front_entries SET start_at = start_at - 3600000');
    const before = await fingerprint(context);
    expect(addedInAll(await importContent(context, file))).toBe(0);
    expect(await fingerprint(context)).toBe(before);
  });

  it('is undone after Replace, photos and links too', async () => {
    await add(
      context,
      source({ format: 'simply-plural', photoStep: [{ member: idOf('Ash'), photo: photo() }] }),
    );
    const before = await fingerprint(context);
    const other = pluralKit(0, [1, 'Cy']);
    await undoImport(context, await importContent(context, other, { mode: 'replace' }));
    expect(await fingerprint(context)).toBe(before);
  });
});

it('keeps two phones alike that began from different files and swap exports', async () => {
  const other = await createTestContext();
  await importContent(context, simplyPlural(['Ash', 8, 10], ['Bo', 10]));
  await importContent(other, pluralKit(0, [2, 'Cy'], [3], [8, 'Ash'], [10, 'Bo']));
  const send = async (from, to) =>
    takeFile({ ...(await stored(from)), exportedAt: new Date(from.now()) }, to);

  await send(other, context);
  await switchFront(context, await memberId('Cy'));
  await send(context, other);

  const upper = async (phone) => (await history(phone)).join().toUpperCase();
  expect(await upper(context)).toBe('CY 2-3,ASH 8-10,BO 10-732,CY 732-');
  expect(await upper(other)).toBe(await upper(context));
  expect(addedInAll(await send(other, context))).toBe(0);
});

it('knows our PluralPort export on the same install, and the full one after it on a new one', async () => {
  await importContent(context, simplyPlural(['Ash', 8, 10], ['Bo', 9]));
  const pieces = [];
  for await (const piece of pluralPortZip(context)) pieces.push(piece);
  const zip = new Uint8Array(Buffer.concat(pieces));
  expect(addedInAll(await importContent(context, zip))).toBe(0);

  const fresh = await createTestContext();
  await importContent(fresh, zip);
  expect(await history(fresh)).toEqual(['Ash 8-10', '+Bo 9-']);
  const full = { ...(await stored(context)), exportedAt: new Date(context.now()) };
  expect(addedInAll(await importContent(fresh, full))).toBe(0);
});

it('keeps two systems apart whose PluralPort files number their records alike', async () => {
  const fileOf = (system, name) => ({
    pluralport_version: '0.1',
    systems: [{ id: system }],
    members: [{ id: 'm1', name }],
    notes: [{ id: 'n1', member_id: 'm1', body: `By ${name}` }],
  });
  for (const file of [fileOf('a', 'Ash'), fileOf('b', 'Bo'), fileOf('a', 'Ash, renamed')]) {
    await importContent(context, file);
  }
  const { names, journalEntries } = await stored(context);
  expect(names).toEqual(['Ash', 'Bo']);
  expect(journalEntries.map(({ body }) => body)).toEqual(['By Ash', 'By Bo']);
});

it('says so when an editor has saved the accents as “ANSI”', async () => {
  const json = JSON.stringify(simplyPlural(['Ash', 8, 9, { customStatus: 'Café' }]));
  expect(reasons(await previewOf(Buffer.from(json, 'latin1')))).toEqual({ lostCharacters: 1 });
  expect(reasons(await previewOf(Buffer.from(json)))).toEqual({});
});
