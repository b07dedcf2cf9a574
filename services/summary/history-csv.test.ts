import { buffer } from 'node:stream/consumers';

import { parse } from 'papaparse';

import { MINUTE } from '@/constants/time';
import { addMember, at } from '@/testing/context';
import { storeEntry } from '@/testing/front';
import { EVERYTHING, HOSTILE, requestFor, systemWithWriting } from '@/testing/summary';
import { setTimeZone } from '@/testing/time-zone';

import { writeHistoryCsv } from './history-csv';
import { getFrontTotals } from '../stats/stats.service';

beforeEach(() => setTimeZone('UTC'));

const csvOf = async (context, changes) =>
  String(await buffer(writeHistoryCsv(context, requestFor(changes))));
const rowsOf = async (...args) =>
  parse(await csvOf(...args), { header: true, skipEmptyLines: true }).data;

test('a row for each entry, with the minutes that Statistics counts, and no writing', async () => {
  expect((await csvOf(await systemWithWriting())).split('\r\n')).toEqual([
    '\ufeffStart,End,Minutes in the period,Name,Role',
    '2026-11-29 22:00,2026-11-30 07:00,420,Ash Winter,Primary',
    '2026-11-30 07:00,2026-11-30 10:00,180,Bo,Primary',
    '2026-11-30 09:00,2026-11-30 10:00,60,Ash Winter,Co-front',
    '2026-11-30 23:00,,60,Bo asleep,Primary',
    '',
  ]);
});

test('over months, each entry comes once, on the phone’s clock', async () => {
  setTimeZone('Europe/Berlin');
  const context = await systemWithWriting();
  await storeEntry(context, 'bo', '2026-06-01T08:00Z', '2026-10-25T01:30Z');
  const range = { from: null, to: at('2026-12-02T00:00Z'), withoutCustomFronts: true };
  const rows = await rowsOf(context, range);
  expect(rows.map((row) => row.Start.slice(5))).toEqual([
    '06-01 10:00',
    '11-29 23:00',
    '11-30 08:00',
    '11-30 10:00',
  ]);
  const { members } = await getFrontTotals(context, range);
  expect(rows.reduce((sum, row) => sum + Number(row['Minutes in the period']), 0)).toBe(
    members.reduce((sum, { durationMs }) => sum + durationMs / MINUTE, 0),
  );
});

test('with initials no name is anywhere in the file', async () => {
  const csv = await csvOf(await systemWithWriting(), { ...EVERYTHING, initials: true });
  expect(csv).toContain('A.W.,Primary,"tired, like B.","Told @B. about [Spoiler]\nand **A.W.**"');
  expect(csv).not.toMatch(/\b(ash|winter|bo|secret)\b/i);
});

test.each([
  ['=1+1', "'=1+1"],
  ['=HYPERLINK("x")\nsecond line', '\'=HYPERLINK("x")\nsecond line'],
  [' +1', "' +1"],
  ['- milk', "'- milk"],
  ['@Bo', "'@Bo"],
  [`${HOSTILE},\r\n😀`, `${HOSTILE},\r\n😀`],
])('%j stays text in a spreadsheet', async (text, cell) => {
  const context = await systemWithWriting();
  const id = await addMember(context, text);
  await storeEntry(context, id, '2026-11-30T23:30Z', null, { status: text, notes: text });
  expect((await rowsOf(context, EVERYTHING)).at(-1)).toMatchObject({
    Name: cell,
    Status: cell,
    Notes: cell,
  });
});
