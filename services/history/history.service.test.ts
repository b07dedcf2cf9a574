import fc from 'fast-check';

import { DAY, HOUR, MINUTE } from '@/constants/time';
import { at } from '@/testing/context';
import { createSystem, storedEntries, storeEntry } from '@/testing/front';
import { setTimeZone } from '@/testing/time-zone';
import { dayAround } from '@/utils/history-days';
import { foldText } from '@/utils/text';

import { getFrontAt, getHistoryPage, PAGE_ENTRIES } from './history.service';
import { groupMembers, groups } from '../database/schema';

beforeEach(() => setTimeZone('UTC'));

async function allDays(context, filter = {}) {
  const days = [];
  let cursor = null;
  do {
    const page = await getHistoryPage(context, filter, cursor);
    days.push(...page.items);
    cursor = page.next;
  } while (cursor !== null);
  return days;
}
const names = (entries) => entries.map((entry) => entry.memberId);
const outline = async (context, filter = {}) =>
  (await allDays(context, filter)).map((day) => [
    (day.to - day.from) / HOUR,
    ...names(day.entries),
  ]);

test('an overnight entry shows on both days, and one that ends at midnight on one', async () => {
  const context = await createSystem();
  await storeEntry(context, 'Ash', '2026-11-28T22:00Z', '2026-11-29T02:00Z');
  await storeEntry(context, 'Bo', '2026-11-29T20:00Z', '2026-11-30T00:00Z');
  expect(await outline(context)).toEqual([
    [24, 'Bo', 'Ash'],
    [24, 'Ash'],
  ]);
});

test('a front left open for a year is its last day, its first, and one stretch between', async () => {
  const context = await createSystem();
  await storeEntry(context, 'Ash', context.now() - 365 * DAY);
  expect(await outline(context)).toEqual([
    [24, 'Ash'],
    [364 * 24, 'Ash'],
    [24, 'Ash'],
  ]);
});

test('a page is whole days, with what began long before it', async () => {
  const context = await createSystem();
  const midnight = at('2026-11-30T00:00Z');
  await storeEntry(context, 'Bo', midnight - 400 * DAY);
  await storeEntry(context, 'Cy', midnight - 90 * DAY, midnight + HOUR);
  for (let minute = 0; minute < 300; minute++) {
    await storeEntry(context, 'Ash', midnight + minute * MINUTE, midnight + (minute + 1) * MINUTE);
  }
  const page = await getHistoryPage(context, {}, null);
  expect(page.items.map((day) => day.entries.length)).toEqual([1, 302]);
  expect(page.next).toBe(midnight);
});

test.each([
  ['Europe/Berlin', '2026-03-29T10:00Z', 23],
  ['Europe/Berlin', '2026-10-25T10:00Z', 25],
  ['America/Santiago', '2026-09-06T15:00Z', 23],
  ['Australia/Lord_Howe', '2026-10-04T02:00Z', 23.5],
])('in %s the day of %s has %d hours', async (zone, noon, hours) => {
  setTimeZone(zone);
  const context = await createSystem();
  await storeEntry(context, 'Ash', at(noon) - DAY, at(noon) + DAY);
  expect(await outline(context)).toEqual([
    [24, 'Ash'],
    [hours, 'Ash'],
    [24, 'Ash'],
  ]);
});

test('after a change of time zone the same entries fall on that zone’s days', async () => {
  const context = await createSystem();
  await storeEntry(context, 'Ash', '2026-11-28T14:00Z', '2026-11-28T16:00Z');
  expect(await allDays(context)).toHaveLength(1);
  setTimeZone('Asia/Tokyo');
  expect((await allDays(context)).map((day) => day.from)).toEqual([
    at('2026-11-28T15:00Z'),
    at('2026-11-27T15:00Z'),
  ]);
});

test('a group includes its subgroups, and an empty one finds nothing', async () => {
  const context = await createSystem();
  for (const id of ['Ash', 'Bo', 'Cy']) await storeEntry(context, id, context.now() - HOUR);
  await context.db.write(async ({ orm }) => {
    await orm.insert(groups).values([
      { id: 'top', name: 'Top', order: 0 },
      { id: 'sub', name: 'Sub', order: 0, parentId: 'top' },
      { id: 'empty', name: 'Empty', order: 1 },
    ]);
    await orm.insert(groupMembers).values([
      { groupId: 'top', memberId: 'Ash' },
      { groupId: 'sub', memberId: 'Cy' },
    ]);
  });
  expect(names((await allDays(context, { groupId: 'top' }))[0].entries).sort()).toEqual([
    'Ash',
    'Cy',
  ]);
  expect(await allDays(context, { groupId: 'empty' })).toEqual([]);
});

test.each([
  ['CAFE', ['Bo', 'Ash']],
  ['café', ['Bo', 'Ash']],
  ['мира', ['Cy']],
  ['0%', ['Bo']],
  ['_', []],
  ["'; --", []],
])('searching for %s finds %j, however far back', async (search, found) => {
  const context = await createSystem();
  const t = context.now() - 200 * DAY;
  await storeEntry(context, 'Ash', t, t + 1, { status: 'Ｃａｆé' });
  await storeEntry(context, 'Bo', t + 1, t + 2, { notes: 'The cafe was 100% full' });
  await storeEntry(context, 'Cy', t + 2, t + 3, { notes: 'МИРА' });
  for (let day = 1; day <= 2 * PAGE_ENTRIES; day++) {
    await storeEntry(context, 'Ash', t + day * DAY, t + day * DAY + 1, { status: 'calm 🌿' });
  }
  const { items } = await getHistoryPage(context, { search }, null);
  expect(items.flatMap((day) => names(day.entries))).toEqual(found);
});

test('who was fronting: whoever came at a switch, nobody in a gap or in the future', async () => {
  const context = await createSystem();
  await storeEntry(context, 'Cy', '2026-01-01T00:00Z', '2026-11-24T16:00Z', { isPrimary: false });
  await storeEntry(context, 'Ash', '2026-11-24T09:00Z', '2026-11-24T15:00Z');
  await storeEntry(context, 'Bo', '2026-11-24T15:00Z', '2026-11-24T16:00Z');
  await storeEntry(context, 'Ash', '2026-11-25T00:00Z');
  const whoAt = async (time) => names(await getFrontAt(context, at(time)));
  expect(await whoAt('2026-11-24T15:00Z')).toEqual(['Bo', 'Cy']);
  expect(await whoAt('2026-11-24T16:00Z')).toEqual([]);
  expect(await whoAt('2026-12-01T12:00Z')).toEqual(['Ash']);
  expect(await whoAt('2026-12-02T12:00Z')).toEqual([]);
});

test('no query of a page reads through the entries or the members', async () => {
  const statements = new Set();
  const context = await createSystem(undefined, { onStatement: (sql) => statements.add(sql) });
  statements.clear();
  await getHistoryPage(context, {}, null);
  await getHistoryPage(context, { memberId: 'Ash' }, null);
  for (const sql of [...statements]) {
    const params = sql
      .split('?')
      .slice(1)
      .map(() => 1);
    const plan = await context.db.read(({ rows }) => rows(`EXPLAIN QUERY PLAN ${sql}`, params));
    const scans = plan.map((step) => step[3]).filter((step) => /^SCAN (?!json_each)/.test(step));
    expect(scans.filter((step) => !step.endsWith('front_entries_open'))).toEqual([]);
  }
});

test('the pages together hold what a direct count of each day finds', async () => {
  const entry = fc.record({
    memberId: fc.constantFrom('Ash', 'Bo', 'Cy'),
    hoursAgo: fc.integer({ min: 1, max: 60 * 24 }),
    hours: fc.oneof(
      { weight: 9, arbitrary: fc.integer({ min: 1, max: 26 }) },
      fc.integer({ min: 1, max: 900 }),
    ),
    status: fc.constantFrom(null, 'Café', 'cafe', 'thé'),
  });
  const filter = fc.record(
    {
      memberId: fc.constant('Ash'),
      search: fc.constant('cafe'),
      from: fc.constant(at('2026-10-20T12:00Z')),
      to: fc.constant(at('2026-11-20T12:00Z')),
    },
    { requiredKeys: [] },
  );
  const zone = fc.constantFrom('UTC', 'Europe/Berlin', 'America/New_York', 'Asia/Kathmandu');

  await fc.assert(
    fc.asyncProperty(
      fc.array(entry, { maxLength: 250, size: 'max' }),
      filter,
      zone,
      async (entries, picked, name) => {
        setTimeZone(name);
        const context = await createSystem();
        const now = context.now();
        await storeEntry(context, 'Ash', now - 50 * DAY, null, { status: 'cafe' });
        for (const { memberId, hoursAgo, hours, status } of entries) {
          const start = now - hoursAgo * HOUR;
          await storeEntry(context, memberId, start, Math.min(now, start + hours * HOUR), {
            status,
          });
        }
        const { memberId, search } = picked;
        const wanted = {
          memberId,
          search,
          ...(picked.from && { from: dayAround(picked.from).from }),
          ...(picked.to && { to: dayAround(picked.to).to }),
        };
        const days = await allDays(context, wanted);
        const matching = (await storedEntries(context)).filter(
          (one) =>
            (!memberId || one.memberId === memberId) &&
            (!search || foldText(one.status ?? '') === search),
        );

        for (let day = dayAround(now - 62 * DAY); day.from <= now; day = dayAround(day.to)) {
          const isWanted = day.from >= (wanted.from ?? 0) && day.to <= (wanted.to ?? Infinity);
          const direct = matching.filter(
            (one) => isWanted && one.startAt < day.to && (one.endAt ?? now) > day.from,
          );
          const paged = days
            .filter(({ from, to }) => from <= day.from && day.to <= to)
            .flatMap((one) => one.entries);
          expect(paged.map((one) => one.id).sort()).toEqual(direct.map((one) => one.id).sort());
        }
      },
    ),
    { seed: 3, numRuns: 40 },
  );
});
