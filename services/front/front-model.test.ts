// Taps land at any second, while corrections are picked by the minute, as the screens pick them.
import fc from 'fast-check';

import { DAY, HOUR, MINUTE, SECOND } from '@/constants/time';
import { createSystem, storedEntries } from '@/testing/front';
import { AppError } from '@/utils/app-error';
import { edgesOf } from '@/utils/entry-rules';

import { correctHistory, deleteEntry } from './front-entry.service';
import { getUndoableChange, undoFrontChange } from './front-undo';
import {
  endAllFronts,
  getLatestSwitch,
  setFront,
  switchFront,
  toggleCoFront,
} from './front.service';
import { readFrontAtMinute } from './picked-minute';

const NAMES = ['Ash', 'Bo', 'Cy', 'Dee'];
const member = fc.constantFrom(...NAMES);
const fronters = fc
  .tuple(fc.shuffledSubarray(NAMES, { minLength: 1, maxLength: 3 }), fc.boolean())
  .map(([names, leads]) =>
    names.map((memberId, at) => ({ memberId, isPrimary: leads && at === 0 })),
  );
/** The minute of some stored start or end, or one near it. */
const time = fc.record({ edge: fc.nat(), minutes: fc.constantFrom(0, 0, 0, -1, 1, -15, 15, -60) });
const end = fc.option(time, { freq: 6 });
const step = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), way: fc.nat(), undoes: fc.nat(4), ...fields }),
});
const steps = fc.oneof(
  step(5, 'tap', { member }),
  step(3, 'hold', { member }),
  step(1, 'set', { fronters }),
  step(1, 'endAll'),
  step(1, 'delete', { pick: fc.nat() }),
  step(2, 'write', { pick: fc.nat() }),
  step(3, 'add', { fronters, start: time, end }),
  step(2, 'earlier', { to: time }),
  step(5, 'edit', {
    pick: fc.nat(),
    changes: fc.oneof(
      fc.record({ start: time }),
      fc.record({ end }),
      fc.record(
        { memberId: member, start: time, end, isPrimary: fc.boolean() },
        { requiredKeys: [] },
      ),
    ),
  }),
);
const scripts = (wait) => fc.array(fc.tuple(wait, steps), { maxLength: 40, size: 'max' });

const minute = (at) => (at === null ? null : Math.floor(at / MINUTE) * MINUTE);
const shown = ({ startAt, endAt }) => [minute(startAt), minute(endAt)];
const isSliver = (entry) => minute(entry.startAt) === minute(entry.endAt);
const clash = (a, b) =>
  (a.memberId === b.memberId || (a.isPrimary && b.isPrimary)) &&
  a.startAt < (b.endAt ?? Infinity) &&
  b.startAt < (a.endAt ?? Infinity);
const allNotes = (entries) =>
  entries.flatMap(({ notes }) => notes?.match(/note \d+/g) ?? []).sort();

function toCorrection(move, entries, latest, now) {
  const edges = [now, ...entries.flatMap(({ startAt, endAt }) => [startAt, endAt ?? now])];
  const pick = (at) => at && minute(edges[at.edge % edges.length]) + at.minutes * MINUTE;
  const entry = entries[move.pick % entries.length];
  switch (move.kind) {
    case 'add': {
      const fields = {
        startAt: pick(move.start),
        endAt: pick(move.end),
        status: null,
        notes: null,
      };
      return { kind: 'added', fronters: move.fronters, fields };
    }
    case 'earlier':
      return latest && { kind: 'moved', from: latest, to: pick(move.to) };
    case 'write':
      return (
        entry?.notes === null && { kind: 'edited', id: entry.id, changes: { notes: `note ${now}` } }
      );
    default: {
      const { start, end, ...changes } = move.changes;
      if (start) changes.startAt = pick(start);
      if (end !== undefined) changes.endAt = pick(end);
      return entry && { kind: 'edited', id: entry.id, changes };
    }
  }
}

/** Makes a correction, with room where it asks, and checks it against what was picked and shown. */
async function correct(context, move, before) {
  const correction = toCorrection(move, before, await getLatestSwitch(context), context.now());
  if (!correction) return null;
  let result = await correctHistory(context, correction);
  let effects = correction.kind === 'moved' ? null : [];
  if (result.ways) {
    expect(await storedEntries(context)).toEqual(before);
    const clean = result.ways.filter((one) => one.way !== 'alone' || one.effects.length === 0);
    const chosen = clean[move.way % clean.length];
    effects = chosen.effects;
    result = await correctHistory(context, correction, chosen.way);
  }
  if (!result.change) return null;

  const after = await storedEntries(context);
  const was = new Map(before.map((entry) => [entry.id, entry]));
  const subjects = result.change.after.slice(0, result.change.memberIds.length);
  const picked = correction.fields ?? { ...was.get(correction.id), ...correction.changes };
  const otherEdges = before.filter(({ id }) => id !== correction.id).flatMap(edgesOf);
  for (const subject of subjects) {
    expect(shown(subject)).toEqual(shown(picked));
    // A picked time lands on the switch that is shown at its minute, to the millisecond.
    const kept = was.has(subject.id) ? edgesOf(was.get(subject.id)) : [];
    for (const edge of edgesOf(subject).filter((at) => !kept.includes(at))) {
      const switches = otherEdges.filter((at) => minute(at) === minute(edge));
      expect(switches.length > 0 ? switches : [minute(edge)]).toContain(edge);
    }
  }

  const others = after.filter((entry) => !subjects.some(({ id }) => id === entry.id));
  const newSlivers = others.filter(
    (entry) => isSliver(entry) && !isSliver(was.get(entry.id) ?? { startAt: 0, endAt: null }),
  );
  expect(newSlivers).toEqual([]);
  expect(allNotes(after)).toEqual(expect.arrayContaining(allNotes(before)));
  if (effects) {
    const read = ({ memberId }, times) => [memberId, ...shown(times)].join();
    const promised = before
      .filter(({ id }) => id !== correction.id)
      .flatMap((entry) => {
        const left = effects.find((effect) => effect.entry.id === entry.id)?.left ?? [entry];
        return left.map((times) => read(entry, times));
      });
    expect(others.map((entry) => read(entry, entry)).sort()).toEqual(promised.sort());
  }
  return result.change;
}

function play(context, move, before) {
  const entry = before[move.pick % before.length];
  const live = {
    tap: () => switchFront(context, move.member),
    hold: () => toggleCoFront(context, move.member),
    set: () => setFront(context, move.fronters),
    endAll: () => endAllFronts(context),
    delete: async () => entry && deleteEntry(context, entry.id),
  }[move.kind];
  return live ? live() : correct(context, move, before);
}

async function playScript(script, checkMore = undefined) {
  const context = await createSystem(NAMES);
  for (const [wait, move] of script) {
    context.clock.time += wait;
    const before = await storedEntries(context);
    const change = await play(context, move, before).catch((error) => {
      if (!(error instanceof AppError) || /outdated/.test(error.message)) throw error;
    });
    const entries = await storedEntries(context);
    if (!change) expect(entries).toEqual(before);
    else expect(await getUndoableChange(context)).toEqual(change);
    expect(entries.filter((one) => one.endAt === null && one.isPrimary).length).toBeLessThan(2);
    await checkMore?.(context, entries);
    if (change && move.undoes === 0) {
      await undoFrontChange(context, change.id);
      expect(await storedEntries(context)).toEqual(before);
    }
  }
}

async function checkOrder(context, entries) {
  expect(entries.filter((a, at) => entries.slice(0, at).some((b) => clash(a, b)))).toEqual([]);
  // At the minute that History shows as an entry's start, its member is fronting.
  const last = entries.findLast((entry) => !isSliver(entry));
  if (!last) return;
  const front = await context.db.read((session) =>
    readFrontAtMinute(session, minute(last.startAt)),
  );
  expect(front.map(({ id }) => id)).toContain(last.id);
}

test('corrections do what they showed, leave no sliver or clash, lose no note, and are undone', async () => {
  const wait = fc.oneof(
    fc.integer({ min: 1, max: 70 * SECOND }),
    fc.integer({ min: MINUTE, max: HOUR }),
    fc.constant(DAY + 7),
  );
  await fc.assert(
    fc.asyncProperty(scripts(wait), (script) => playScript(script, checkOrder)),
    { seed: 1, numRuns: 100 },
  );
});

test('they hold also when the clock jumps by hours and years', async () => {
  const wait = fc.constantFrom(20, HOUR + 1, -MINUTE, -HOUR, -5 * HOUR, 400 * DAY, -400 * DAY);
  await fc.assert(
    fc.asyncProperty(scripts(wait), (script) => playScript(script)),
    { seed: 2, numRuns: 30 },
  );
});
