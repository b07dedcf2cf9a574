import { HOUR } from '@/constants/time';
import { at } from '@/testing/context';
import { createSystem, storeEntry } from '@/testing/front';
import { setTimeZone } from '@/testing/time-zone';
import { monthAround } from '@/utils/history-days';

import { getFrontAt, getHistoryMonth, getWholeGap } from './history.service';

beforeEach(() => setTimeZone('UTC'));

const names = (entries) => entries.map(({ memberId }) => memberId).join();
const span = (from, to) => ({ from: at(`2026-11-${from}Z`), to: at(`2026-11-${to}Z`) });

test('at the minute of a tapped switch, it is whoever came', async () => {
  const context = await createSystem(undefined, { now: '2026-12-01T07:30:10Z' });
  await storeEntry(context, 'Ash', '2026-11-30T20:00:20Z', '2026-12-01T07:00:35Z');
  await storeEntry(context, 'Bo', '2026-12-01T07:00:35Z');
  const whoAt = async (time) => names(await getFrontAt(context, at(time)));
  expect(await whoAt('2026-11-30T20:00Z')).toBe('Ash');
  expect(await whoAt('2026-12-01T06:59Z')).toBe('Ash');
  expect(await whoAt('2026-12-01T07:00Z')).toBe('Bo');
  expect(await whoAt('2026-12-01T07:30:45Z')).toBe('Bo');
  expect(await whoAt('2026-12-01T07:31Z')).toBe('');
});

test('a month has every day, with the entries that reach into each', async () => {
  setTimeZone('Europe/Berlin');
  const context = await createSystem(undefined, { now: '2026-10-29T12:00Z' });
  await storeEntry(context, 'Ash', '2026-08-01T00:00Z', '2026-10-01T22:00Z');
  await storeEntry(context, 'Bo', '2026-10-25T22:30Z', '2026-10-25T23:30Z');
  await storeEntry(context, 'Cy', '2026-10-28T12:00Z');
  const days = await getHistoryMonth(context, monthAround(context.now()));
  expect([days.length, (days[24].to - days[24].from) / HOUR]).toEqual([31, 25]);
  expect(
    days.flatMap(({ entries }, index) => (entries.length ? `${index + 1} ${names(entries)}` : [])),
  ).toEqual(['1 Ash', '25 Bo', '26 Bo', '28 Cy', '29 Cy']);
});

test('a gap is filled across midnight, unless it is longer than a day', async () => {
  const context = await createSystem();
  await storeEntry(context, 'Ash', '2026-11-20T20:00Z', '2026-11-20T23:00:20Z');
  await storeEntry(context, 'Bo', '2026-11-21T07:00:35Z', '2026-11-21T22:00Z');
  const night = span('20T23:00:20', '21T07:00:35');
  expect(await getWholeGap(context, span('21T00:00', '21T07:00:35'))).toEqual(night);
  expect(await getWholeGap(context, span('20T23:00:20', '21T00:00'))).toEqual(night);
  const evening = span('21T22:00', '22T00:00');
  expect(await getWholeGap(context, evening)).toEqual(evening);
});
