/** What must hold when a file is not the only one. `properties.test.ts` has the untidy files. */
import fc from 'fast-check';

import { MINUTE } from '@/constants/time';
import { clearRecords } from '@/services/backups/wipe.service';
import { endAllFronts, switchFront, toggleCoFront } from '@/services/front/front.service';
import { arbitraryExports, arbitraryLog, contentOf } from '@/testing/arbitrary-lives';
import { arbitraryAnswers } from '@/testing/arbitrary-sources';
import { at, createTestContext } from '@/testing/context';
import { exported, importContent } from '@/testing/import-samples';
import { add, addedInAll, hour, runSql, stored } from '@/testing/import-sources';
import { entryList, previewOf, switchLog, TAKE_ALL } from '@/testing/merge-files';

// Snapshots have tests of their own, and would take most of the time here.
jest.mock('@/services/backups/snapshot.service', () => ({
  withSnapshot: (_context, _label, change) => change({ id: 'none' }),
}));

const RUNS = { seed: 20_270_106, numRuns: Number(process.env.PROPERTY_RUNS ?? 40) };
jest.setTimeout(RUNS.numRuns * 1000);

let context;
let other;
beforeEach(async () => {
  [context, other] = [await createTestContext(), await createTestContext()];
});
const holds = (...parts) => {
  const clear = () =>
    Promise.all([context, other].map(({ db }) => db.write((session) => clearRecords(session))));
  return fc.assert(fc.asyncProperty(...parts).beforeEach(clear), RUNS);
};

const EDITS = [
  'DELETE FROM front_entries WHERE rowid % 3 = 0',
  "UPDATE front_entries SET start_at = start_at + 60000, notes = 'mine' WHERE rowid % 2 = 0",
  'UPDATE front_entries SET end_at = start_at + 120000 WHERE end_at IS NULL',
  "DELETE FROM members WHERE name = 'Bo'",
  "UPDATE members SET name = name || '!', description = NULL",
  'DELETE FROM group_members',
  'DELETE FROM "groups" WHERE parent_id IS NULL',
  'DELETE FROM poll_votes',
  "UPDATE journal_entries SET body = 'mine'",
  'DELETE FROM journal_entries',
];

it('the same file again adds, changes and lists nothing, whatever was edited or deleted since', () =>
  holds(arbitraryExports, arbitraryAnswers, fc.subarray(EDITS), async (files, given, edits) => {
    for (const file of files) await add(context, file, given);
    for (const sql of edits) await runSql(context, sql);
    const before = await contentOf(context);
    for (const file of files) {
      expect((await previewOf(context, file)).differences).toEqual([]);
      expect(addedInAll(await add(context, file, { differences: 'all' }))).toBe(0);
      expect(await contentOf(context)).toEqual(before);
    }
  }));

it('with no answer, no record that was here changes', () =>
  holds(arbitraryExports, arbitraryExports, async ([older, newer], [another]) => {
    await add(context, older);
    for (const file of [another, newer]) {
      const before = await stored(context);
      await add(context, file);
      const after = await stored(context);
      for (const list of ['members', 'groups', 'frontEntries', 'journalEntries', 'polls']) {
        expect(after[list]).toEqual(expect.arrayContaining(before[list]));
      }
    }
  }));

it('no member comes to overlap themselves, whatever the answers', () =>
  holds(
    arbitraryExports,
    arbitraryExports,
    fc.array(arbitraryAnswers, { minLength: 4, maxLength: 4 }),
    async (first, second, given) => {
      for (const [step, file] of [first[0], second[0], first[1], second[1]].entries())
        await add(context, file, given[step]);
      const overlaps = await runSql(
        context,
        `SELECT a.id FROM front_entries a JOIN front_entries b USING (member_id)
       WHERE a.id <> b.id AND a.start_at <= b.start_at AND coalesce(a.end_at, 9e15) > b.start_at`,
      );
      expect(overlaps).toEqual([]);
    },
  ));

it('two apps’ files give each member the same time in either order', () =>
  holds(
    arbitraryLog,
    fc.infiniteStream(fc.integer({ min: -7, max: 7 })),
    fc.nat(5),
    fc.nat(5),
    async (log, shifts, skipped, cut) => {
      // One app has the first part as an entry for each hour, and the other the last part, minutes apart.
      const entries = log
        .filter((_, place) => place < log.length - cut)
        .flatMap(([time, ...names]) => names.map((name) => [name, time, time + 1]));
      const switches = log
        .slice(skipped)
        .map(([time, ...names]) => [time + shifts.next().value / 60, ...names]);
      const files = [entryList(entries), switchLog(switches)];
      for (const file of files) await add(context, file);
      for (const file of files.reverse()) await add(other, file);

      const frontingAt = ({ frontEntries, nameOf }, time) =>
        frontEntries
          .filter(({ startAt, endAt }) => at(startAt) <= time && time < at(endAt))
          .map(({ memberId }) => nameOf(memberId))
          .sort();
      const [one, two] = [await stored(context), await stored(other)];
      for (const [place, [time, ...names]] of log.entries()) {
        const isInAFile = place >= skipped || place < log.length - cut;
        for (const instant of [hour(time) + 8 * MINUTE, hour(time + 1) - 8 * MINUTE]) {
          expect(frontingAt(one, instant)).toEqual(isInAFile ? [...names].sort() : []);
          expect(frontingAt(two, instant)).toEqual(frontingAt(one, instant));
        }
      }
    },
  ));

it('an older file and then a newer one, with everything taken, give the newer one alone', () =>
  holds(arbitraryExports, fc.constantFrom('keep', 'end'), async ([older, newer], running) => {
    await add(context, older, { running });
    await add(context, newer, TAKE_ALL);
    await add(other, newer);
    expect(await contentOf(context)).toEqual(await contentOf(other));
  }));

const ACTIONS = {
  tap: (phone, id) => switchFront(phone, id),
  press: (phone, id) => toggleCoFront(phone, id),
  end: (phone) => endAllFronts(phone),
  note: (phone, id) =>
    runSql(
      phone,
      "UPDATE front_entries SET notes = coalesce(notes, '') || 'x' WHERE member_id = ?",
      [id],
    ),
  shorten: (phone, id) =>
    runSql(
      phone,
      'UPDATE front_entries SET start_at = start_at + 1000 WHERE member_id = ? AND end_at > start_at + 1000',
      [id],
    ),
  delete: (phone, id) =>
    runSql(
      phone,
      'DELETE FROM front_entries WHERE member_id = ? AND start_at = (SELECT max(start_at) FROM front_entries)',
      [id],
    ),
  describe: (phone, id) =>
    runSql(
      phone,
      "UPDATE members SET description = iif(description IS NULL, 'Kind', NULL) WHERE id = ?",
      [id],
    ),
};
const action = fc.tuple(
  fc.constantFrom('tap', 'press', ...Object.keys(ACTIONS)),
  fc.nat(2),
  fc.constantFrom(1, 5, 60, 3000),
);

it('two phones used in turns, passing exports, end like one phone', () =>
  holds(
    fc.array(fc.array(action, { maxLength: 4 }), { minLength: 2, maxLength: 5 }),
    fc.boolean(),
    async (turns, bothImported) => {
      const file = entryList([
        ['Ash', 1, 3],
        ['Bo', 2, 5],
        ['Cy', 5],
      ]);
      for (const phone of bothImported ? [context, other] : [context]) await add(phone, file);
      let [inUse, idle] = [context, other];
      for (const actions of turns) {
        for (const [name, member, minutes] of actions) {
          idle.clock.time = inUse.clock.time += minutes * MINUTE;
          await ACTIONS[name](inUse, (await stored(inUse)).members[member].id);
        }
        idle.clock.time = inUse.clock.time += MINUTE;
        await importContent(idle, await exported(inUse), { ...TAKE_ALL, running: null });
        expect(await contentOf(idle)).toEqual(await contentOf(inUse));
        [inUse, idle] = [idle, inUse];
      }
    },
  ));
