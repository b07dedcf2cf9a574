import { format } from 'date-fns/format';
import fc from 'fast-check';

import { DAY, HOUR, MINUTE } from '@/constants/time';
import { addMember, at, createTestContext } from '@/testing/context';
import { countDirectly, pairKey, sumByClock } from '@/testing/direct-count';
import { importContent } from '@/testing/import-samples';
import { takeSnapshot } from '@/testing/snapshots';
import { setTimeZone } from '@/testing/time-zone';

import { getFrontPatterns, getFrontTotals, prepareStatistics } from './stats.service';
import { restoreSnapshot } from '../backups/restore.service';
import { clearRecords } from '../backups/wipe.service';
import { frontEntries, members } from '../database/schema';
import { getUndoableChange, undoFrontChange } from '../front/front-undo';
import { endAllFronts, switchFront, toggleCoFront } from '../front/front.service';
import { deleteMember, mergeMembers } from '../members/member-removal.service';
import { setArchived } from '../members/member.service';

const NAMES = [...'ABCDEFGHI'];
const GROUP = ['A', 'B', 'C'];
const TODAY = at('2026-11-03');
const ZONES = [
  'UTC',
  'America/New_York',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/Santiago',
];

// Instants crowd on a grid, a millisecond either way, so that entries touch each other and blocks.
const instant = (days) =>
  fc
    .tuple(
      fc.oneof(fc.integer({ min: -3, max: 1 }), fc.integer({ min: -days, max: 0 })),
      fc.constantFrom(0, 0, 6 * HOUR, 12 * HOUR, 17.4 * HOUR),
      fc.constantFrom(0, 0, 0, 0, -1, 1, 35_000),
    )
    .map(([day, time, nudge]) => TODAY + day * DAY + Math.round(time) + nudge);
const length = fc.constantFrom(1, 6 * HOUR, 12 * HOUR, DAY, DAY + 1, 3 * DAY, 20 * DAY);
const name = fc.constantFrom(...NAMES);
const entries = (days, maxLength) =>
  fc.array(fc.tuple(name, instant(days), length), { maxLength, size: 'max' });
const query = (days) =>
  fc.record({
    from: fc.option(instant(days), { freq: 3 }),
    to: fc.oneof(instant(days), fc.constant(TODAY + 2 * DAY)),
    groupId: fc.constantFrom(null, null, null, 'group'),
    withoutCustomFronts: fc.boolean(),
    exact: fc.constantFrom(false, false, false, true),
  });

const sql = (context, text, ...params) => context.db.write(({ rows }) => rows(text, params));
const NTH =
  '(SELECT id FROM front_entries LIMIT 1 OFFSET ? % (SELECT count(*) + 1 FROM front_entries))';

/** Every way in which entries change, the blunt ones that no service uses yet included. */
const WRITES = {
  tap: (context, { who }) => switchFront(context, who),
  longPress: (context, { who }) => toggleCoFront(context, who),
  endAll: (context) => endAllFronts(context),
  async undo(context) {
    const change = await getUndoableChange(context);
    if (change) await undoFrontChange(context, change.id);
  },
  prepare: (context) => prepareStatistics(context),
  setClock: (context, { when }) => (context.clock.time = when),
  insert: (context, { list }) =>
    sql(
      context,
      `INSERT INTO front_entries (id, member_id, start_at, end_at, is_primary)
       SELECT ? || key, value->>0, value->>1, (value->>1) + (value->>2), 1 FROM json_each(?)`,
      context.newId(),
      JSON.stringify(list),
    ),
  move: (context, { nth, when, span }) =>
    sql(
      context,
      `UPDATE front_entries SET start_at = ?, end_at = ? WHERE id = ${NTH}`,
      when,
      when + span,
      nth,
    ),
  resize: (context, { nth, span }) =>
    sql(context, `UPDATE front_entries SET end_at = start_at + ? WHERE id = ${NTH}`, span, nth),
  moveStart: (context, { nth, span }) =>
    sql(context, `UPDATE front_entries SET start_at = start_at - ? WHERE id = ${NTH}`, span, nth),
  reopen: (context, { nth }) =>
    sql(context, `UPDATE OR IGNORE front_entries SET end_at = NULL WHERE id = ${NTH}`, nth),
  replace: (context, { nth, who, when }) =>
    sql(
      context,
      `REPLACE INTO front_entries (id, member_id, start_at, is_primary)
       VALUES (coalesce(${NTH}, 'new'), ?, ?, 1)`,
      nth,
      who,
      when,
    ),
  delete: (context, { nth }) => sql(context, `DELETE FROM front_entries WHERE id = ${NTH}`, nth),
  async merge(context, { who }) {
    await mergeMembers(context, who, who === 'A' ? 'B' : 'A');
    await addPeople(context, [who]);
  },
  async deleteMember(context, { who }) {
    await deleteMember(context, who);
    await addPeople(context, [who]);
  },
  async archive(context, { who }) {
    await setArchived(context, who, true);
    await setArchived(context, who, false);
  },
  importFile: (context, { list }) =>
    importContent(context, {
      user: { id: 'lantern' },
      alters: NAMES.map((name) => ({ id: name, name })),
      fronts: list.map(([who, start, span]) => ({
        id: `${who}${start}`,
        alter_id: who,
        time_start: new Date(start).toISOString(),
        time_end: new Date(start + span).toISOString(),
      })),
    }),
  toggleCustomFront: (context, { who }) =>
    sql(context, 'UPDATE members SET is_custom_front = NOT is_custom_front WHERE id = ?', who),
  async replaceEverything(context, step) {
    await context.db.write((session) => clearRecords(session));
    await addPeople(context, NAMES);
    await WRITES.insert(context, step);
  },
  async restore(context, step) {
    const snapshot = await takeSnapshot(context, 'import');
    await WRITES.insert(context, step);
    await expectTotals(context, step.asked);
    await restoreSnapshot(context, snapshot.id);
  },
};

async function addPeople(context, names) {
  await sql(
    context,
    `INSERT OR IGNORE INTO groups (id, name, "order") VALUES ('group', 'Group', 0)`,
  );
  for (const id of names) {
    await addMember(context, id, { id, isCustomFront: id === 'C' });
    if (GROUP.includes(id)) await sql(context, `INSERT INTO group_members VALUES ('group', ?)`, id);
  }
}

async function startWith(list, options) {
  const context = await createTestContext({ now: '2026-11-03T12:00Z', ...options });
  await context.db.withDriver((driver) => driver.exec('PRAGMA synchronous = OFF'));
  await addPeople(context, NAMES);
  await WRITES.insert(context, { list });
  return context;
}

async function directCount(context, { from, to, groupId, withoutCustomFronts, exact }) {
  const all = await context.db.read(({ orm }) => orm.select().from(frontEntries));
  const people = await context.db.read(({ orm }) => orm.select().from(members));
  const counted = people
    .filter(({ isCustomFront }) => !(withoutCustomFronts && isCustomFront))
    .filter(({ id }) => !groupId || GROUP.includes(id));
  const chosen = all.filter(({ memberId }) => counted.some(({ id }) => id === memberId));
  const start = from ?? Math.min(to, context.now(), ...all.map(({ startAt }) => startAt));
  return countDirectly(chosen, { from: start, to }, context.now(), exact ? 1 : MINUTE);
}

async function expectTotals(context, asked) {
  const { switches, trackedMs, untrackedMs, durations } = await directCount(context, asked);
  const totals = await getFrontTotals(context, asked);
  const sum = Object.values(durations).reduce((a, b) => a + b, 0);
  expect(totals).toMatchObject({ switches, trackedMs, untrackedMs });
  expect(totals.members.map(({ durationMs }) => durationMs)).toEqual(
    Object.values(durations).sort((a, b) => b - a),
  );
  for (const { memberId, ...figures } of totals.members) {
    const durationMs = durations[memberId];
    expect(figures).toEqual({
      durationMs,
      share: durationMs / sum || 0,
      presence: durationMs / trackedMs || 0,
    });
  }
}

const someTime = (pairs) => Object.fromEntries(pairs.filter(([, time]) => time > 0));

async function expectFrontsAndPairs(context, asked) {
  const direct = await directCount(context, asked);
  const patterns = await getFrontPatterns(context, asked);
  const { fronts, pairs, pairCount } = patterns;
  expect(Object.keys(fronts).sort()).toEqual(Object.keys(direct.runs).sort());
  for (const [id, runs] of Object.entries(direct.runs)) {
    const averageMs = direct.durations[id] / runs.length;
    expect(fronts[id]).toEqual({ count: runs.length, averageMs, longestMs: Math.max(...runs) });
  }
  expect(someTime(pairs.map((pair) => [pairKey(pair.memberIds), pair.durationMs]))).toEqual(
    direct.pairs,
  );
  expect(pairCount).toBe(pairs.length);
  const groupMs = direct.slices
    .filter(({ who }) => who.some((id) => GROUP.includes(id)))
    .reduce((sum, { from, to }) => sum + to - from, 0);
  expect(patterns.groupTimes).toEqual(groupMs ? [{ groupId: 'group', durationMs: groupMs }] : []);
  return { direct, patterns };
}

test('the figures equal a direct count after every kind of write, cached or not', async () => {
  const step = fc.record({
    kind: fc.constantFrom(...Object.keys(WRITES)),
    who: name,
    nth: fc.nat(100),
    when: instant(1100),
    span: length,
    list: entries(1100, 6),
    asked: query(1100),
  });
  const steps = fc.array(step, { minLength: 4, maxLength: 12 });
  const allTime = { from: null, to: TODAY + 2 * DAY };
  await fc.assert(
    fc.asyncProperty(entries(1100, 30), steps, async (list, steps) => {
      const context = await startWith(list, { onDisk: true });
      for (const step of steps) {
        await expectTotals(context, step.asked);
        await WRITES[step.kind](context, step);
        await expectTotals(context, step.asked);
        await expectTotals(context, allTime);
        await expectFrontsAndPairs(context, step.asked);
      }
    }),
    { seed: 3, numRuns: 40 },
  );
});

test('fronts and charts equal a direct count in every time zone', async () => {
  const PERIOD_NAMES = { day: 'yyyy-MM-dd', week: 'RRRR-II', month: 'yyyy-MM' };
  const zone = fc.constantFrom(...ZONES);
  await fc.assert(
    fc.asyncProperty(entries(400, 25), query(400), zone, name, async (list, asked, zone, who) => {
      setTimeZone(zone);
      const context = await startWith(list);
      await toggleCoFront({ ...context, now: () => TODAY - 5 * DAY }, who);
      const { direct, patterns } = await expectFrontsAndPairs(context, asked);
      const { fronts, unit, periods, series } = patterns;

      const dayNames = new Map();
      const periodOf = (date) => {
        const day = date.toDateString();
        if (!dayNames.has(day)) dayNames.set(day, format(date, PERIOD_NAMES[unit]));
        return dayNames.get(day);
      };
      const named = series.map(({ memberId }) => memberId);
      expect(named.includes(null) || named.length === Object.keys(fronts).length).toBe(true);
      for (const { memberId, byHour, byPeriod } of series) {
        const isCounted = (id) => (memberId ? id === memberId : !named.includes(id));
        expect(someTime([...byHour.entries()])).toEqual(
          sumByClock(direct.slices, isCounted, (date) => date.getHours()),
        );
        expect(
          someTime(periods.map(({ from }, i) => [periodOf(new Date(from)), byPeriod[i]])),
        ).toEqual(sumByClock(direct.slices, isCounted, periodOf));
      }
    }),
    { seed: 3, numRuns: 60 },
  );
});
