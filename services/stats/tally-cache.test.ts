import { DAY, HOUR } from '@/constants/time';
import { at } from '@/testing/context';
import { given, hours } from '@/testing/stats';
import { setTimeZone } from '@/testing/time-zone';
import { RANGE_PRESETS } from '@/types/stats';

import { prepareStatistics } from './stats.service';
import { dropTallies } from './tally-cache';
import { switchFront } from '../front/front.service';

beforeEach(() => setTimeZone('UTC'));

const sql = (context, text, ...params) => context.db.write(({ rows }) => rows(text, params));
const cachedBlocks = async (context) =>
  (await sql(context, 'SELECT from_at, to_at FROM front_tallies')).map(String);

const entries = [['A', '2026-06-01T08:00Z', '2026-06-01T10:00Z']];

test('a second look and a look after a switch write nothing', async () => {
  const statements = [];
  const { context, totals } = await given(entries, {
    onStatement: (sql) => statements.push(sql),
  });
  await totals('all');
  await switchFront(context, 'A');
  statements.length = 0;
  expect(hours(await totals('all'))).toEqual({ A: 2 });
  expect(statements).not.toContain('BEGIN IMMEDIATE');
});

test('once prepared, no first look at a preset has anything to count and store', async () => {
  const statements = [];
  const { context, totals, patterns } = await given(
    [['A', '2022-02-01T08:00Z', '2022-02-01T09:00Z'], ...entries],
    { onStatement: (sql) => statements.push(sql) },
  );
  await prepareStatistics(context);
  statements.length = 0;
  for (const preset of RANGE_PRESETS) await Promise.all([totals(preset), patterns(preset)]);
  expect(hours(await totals('all'))).toEqual({ A: 3 });
  expect(statements).not.toContain('BEGIN IMMEDIATE');
});

test('a full disk leaves the figures right', async () => {
  const onStatement = (sql) => {
    if (sql.includes('INTO front_tallies')) throw new Error('database or disk is full');
  };
  const { totals, patterns } = await given(entries, { onStatement });
  expect(hours(await totals('all'))).toEqual({ A: 2 });
  expect((await patterns('all')).fronts.A.longestMs).toBe(2 * HOUR);
});

test('they are not trusted once a migration has dropped a trigger', async () => {
  const { context, totals } = await given(entries);
  await totals('all');
  await context.db.write(async ({ rows }) => {
    await rows('DROP TRIGGER front_tallies_on_update');
    await rows('UPDATE front_entries SET end_at = end_at + ?', [HOUR]);
  });
  expect(hours(await totals('all'))).toEqual({ A: 3 });
  expect(hours(await totals('all'))).toEqual({ A: 3 });
});

describe('a change forgets only the blocks that it touches', () => {
  const OLD = at('2022-02-01T08:00Z');
  /** The lengths in days of the blocks that are gone afterwards. */
  async function forgottenBy(statement, ...params) {
    const { context } = await given([
      ['A', '2022-02-01T08:00Z', '2022-02-01T09:00Z'],
      ['B', '2023-01-01T08:00Z', null],
    ]);
    await prepareStatistics(context);
    const before = await cachedBlocks(context);
    await sql(context, statement, ...params);
    const after = await cachedBlocks(context);
    return before
      .filter((block) => !after.includes(block))
      .map((block) => block.split(',').reduce((from, to) => (to - from) / DAY))
      .sort((a, b) => a - b);
  }

  test.each([
    ['an old start moved', [64, 512], `SET start_at = start_at - 1 WHERE start_at = ${OLD}`],
    ['an old entry given away', [64, 512], `SET member_id = 'B' WHERE start_at = ${OLD}`],
    [
      'a front of years ended now',
      [],
      `SET end_at = ${at('2026-12-01T12:00Z')} WHERE end_at IS NULL`,
    ],
    [
      'notes saved with the same times',
      [],
      `SET notes = 'x', member_id = member_id, start_at = start_at, end_at = end_at`,
    ],
  ])('%s', async (_, lengths, change) => {
    expect(await forgottenBy(`UPDATE front_entries ${change}`)).toEqual(lengths);
  });
});

test('tallies by another counting rule are neither used nor kept', async () => {
  const { context, totals } = await given(entries);
  await totals('all');
  await sql(
    context,
    `UPDATE front_tallies SET rule = '[1]', tally = json_set(tally, '$.switches', 9)`,
  );
  expect((await totals('all')).switches).toBe(1);
  expect(await sql(context, `SELECT 1 FROM front_tallies WHERE rule = '[1]'`)).toEqual([]);
});

test('the first release’s table and triggers are replaced, and a bulk write can drop them', async () => {
  const { context, totals } = await given(entries);
  await sql(context, 'CREATE TABLE front_tallies (to_at, from_at, kind, body)');
  await sql(
    context,
    `CREATE TRIGGER front_tallies_on_insert AFTER INSERT ON front_entries
    BEGIN DELETE FROM front_tallies WHERE to_at > NEW.start_at; END`,
  );
  expect(hours(await totals('all'))).toEqual({ A: 2 });
  await context.db.write(dropTallies);
  expect(await sql(context, `SELECT name FROM sqlite_schema WHERE sql LIKE '%tallies%'`)).toEqual(
    [],
  );
  expect(hours(await totals('all'))).toEqual({ A: 2 });
});

test('a tap gets its turn between the blocks of a preparation', async () => {
  const statements = [];
  const { context } = await given([['A', '2020-01-01T08:00Z', '2020-01-01T09:00Z']], {
    onStatement: (text) => statements.push(text),
  });
  // Each block seems to take a second.
  let time = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (time += 1000));
  const prepared = prepareStatistics(context);
  const stored = () => statements.filter((text) => text.includes('INTO front_tallies')).length;
  while (stored() < 15) await new Promise(setImmediate);
  const before = stored();
  await switchFront(context, 'A');
  expect(stored() - before).toBeLessThanOrEqual(1);
  await prepared;
  clock.mockRestore();
  expect(stored()).toBeGreaterThan(before + 20);
});
