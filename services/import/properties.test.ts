import fc from 'fast-check';

import { clearRecords } from '@/services/backups/wipe.service';
import { arbitraryAnswers, arbitrarySource } from '@/testing/arbitrary-sources';
import { createTestContext } from '@/testing/context';
import { readContent } from '@/testing/import-files';
import { exported } from '@/testing/import-samples';
import { add, addedInAll, plan, stored } from '@/testing/import-sources';
import { readEverything } from '@/testing/stored-data';
import { COLLECTIONS } from '@/types/import-link';

import { runImport } from './import.service';

// Snapshots have tests of their own, and would take most of the time here.
jest.mock('@/services/backups/snapshot.service', () => ({
  withSnapshot: (_context, _label, change) => change({ id: 'none' }),
}));

const RUNS = { seed: 20_270_106, numRuns: Number(process.env.PROPERTY_RUNS ?? 60) };
jest.setTimeout(RUNS.numRuns * 1000);

const files = fc.array(arbitrarySource, { minLength: 1, maxLength: 3 });
/** For each member of a file: no choice, add as new, or the member here at that place. */
const arbitraryTargets = fc.array(fc.constantFrom(undefined, undefined, null, 0, 1), {
  maxLength: 4,
});

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function startWith(earlier) {
  await context.db.write((session) => clearRecords(session));
  for (const file of earlier) await add(context, file);
}

async function chosen(places) {
  const { members } = await stored(context);
  return { ...places.map((place) => (typeof place === 'number' ? members[place]?.id : place)) };
}

it('adding twice equals adding once', () =>
  fc.assert(
    fc.asyncProperty(files, arbitraryAnswers, async ([file, ...earlier], answers) => {
      await startWith(earlier);
      await add(context, file, answers);
      const once = await readEverything(context);
      context.clock.time += 1000;
      expect(addedInAll(await add(context, file, answers))).toBe(0);
      expect(await readEverything(context)).toEqual(once);
    }),
    RUNS,
  ));

it('adding never changes a record, and adds what the preview counted', () =>
  fc.assert(
    fc.asyncProperty(files, arbitraryTargets, async ([file, ...earlier], places) => {
      await startWith(earlier);
      const before = await stored(context);
      const planned = await plan(context, file, { memberTargets: await chosen(places) });
      await runImport(context, planned);
      fc.pre(planned.preview.members.every(({ moves }) => moves === null));
      const after = await stored(context);

      const wasHere = new Set(before.members.map(({ id }) => id));
      for (const group of after.groups) {
        group.memberIds = group.memberIds.filter((id) => wasHere.has(id));
      }
      const { counts } = planned.preview;
      for (const list of Object.keys(counts).filter((type) => type in before)) {
        const added = counts[list].new + (list === 'members' ? counts.customFronts.new : 0);
        expect(after[list]).toHaveLength(before[list].length + added);
        expect(after[list].slice(0, before[list].length)).toEqual(before[list]);
      }
      const open = ({ frontEntries }) => frontEntries.filter(({ endAt }) => endAt === null);
      expect(open(after)).toEqual(expect.arrayContaining(open(before)));
    }),
    RUNS,
  ));

it('everything in a file is counted, and what the preview says happens, whatever the answers', () =>
  fc.assert(
    fc.asyncProperty(
      files,
      arbitraryTargets,
      arbitraryAnswers,
      fc.boolean(),
      async ([file, ...earlier], places, answers, leavesOut) => {
        const leftOutMembers =
          leavesOut && (await plan(context, file)).incoming.members.length > 0 ? [0] : [];
        await startWith(earlier);
        const before = await stored(context);
        const planned = await plan(context, file, {
          ...answers,
          leftOutMembers,
          memberTargets: await chosen(places),
        });
        await runImport(context, planned);
        const after = await stored(context);

        const { counts, runningFronts } = planned.preview;
        for (const list of COLLECTIONS) {
          const sum = (outcome) =>
            counts[list][outcome] + (list === 'members' ? counts.customFronts[outcome] : 0);
          const wasHere = new Set(before[list].map(({ id }) => id));
          expect(after[list].filter(({ id }) => !wasHere.has(id))).toHaveLength(sum('new'));
          const counted =
            sum('new') + sum('alreadyHere') + sum('deletedHere') + sum('leftOut') + sum('skipped');
          expect(counted).toBeGreaterThanOrEqual(planned.incoming[list].length);
        }
        const running = after.frontEntries.filter(({ endAt }) => endAt === null);
        expect(
          running.length > 0 || runningFronts.every(({ chosen }) => chosen.endAt !== null),
        ).toBe(true);
      },
    ),
    RUNS,
  ));

it('taking the file’s front only ends entries that are open here, and gives roles back', () =>
  fc.assert(
    fc.asyncProperty(files, async ([file, ...earlier]) => {
      await startWith(earlier);
      const before = (await stored(context)).frontEntries;
      await add(context, file, { front: 'take-file' });
      const after = (await stored(context)).frontEntries;
      for (const entry of before) {
        const now = after.find(({ id }) => id === entry.id);
        expect(now).toEqual({
          ...entry,
          endAt: entry.endAt ?? now.endAt,
          isPrimary: entry.isPrimary || now.isPrimary,
        });
      }
    }),
    RUNS,
  ));

it('a full export round-trips, and adds nothing to where it came from', () =>
  fc.assert(
    fc.asyncProperty(files, fc.constantFrom('add', 'replace'), async (earlier, mode) => {
      await startWith(earlier);
      const before = await stored(context);
      const file = await readContent(await exported(context));
      expect(addedInAll(await add(context, file))).toBe(0);
      expect(await stored(context)).toEqual(before);

      if (mode === 'add') await startWith([]);
      expect((await add(context, file, { mode })).findings).toEqual([]);
      expect(await stored(context)).toEqual(before);
      // The links came back too.
      const last = earlier.findLast(({ ids }) => ids !== 'ours');
      if (last) expect(addedInAll(await add(context, last))).toBe(0);
    }),
    RUNS,
  ));

it('another install’s export, added twice, equals it added once', () =>
  fc.assert(
    fc.asyncProperty(files, files, async (theirs, ours) => {
      await startWith(theirs);
      const file = await readContent(await exported(context));
      await startWith([...ours, theirs[0]]);
      await add(context, file);
      const once = await readEverything(context);
      expect(addedInAll(await add(context, file))).toBe(0);
      expect(await readEverything(context)).toEqual(once);
    }),
    RUNS,
  ));
