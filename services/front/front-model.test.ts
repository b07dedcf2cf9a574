import fc from 'fast-check';

import { DAY, HOUR, MINUTE } from '@/constants/time';
import { createSystem, storedEntries } from '@/testing/front';
import { AppError } from '@/utils/app-error';

import { addEntry, deleteEntry, editEntry } from './front-entry.service';
import {
  CLOCK_SLACK,
  DOUBLE_TAP,
  endAllFronts,
  getUndoableChange,
  switchFront,
  toggleCoFront,
  undoFrontChange,
} from './front.service';

const member = fc.constantFrom('Ash', 'Bo', 'Cy');
const halfHours = fc.integer({ min: -1, max: 12 }).map((count) => count * 30 * MINUTE + 7);
const end = fc.option(halfHours);
const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });
const moves = (...clockSteps) =>
  fc.array(
    fc.oneof(
      { weight: 3, arbitrary: step('tap', { member }) },
      { weight: 3, arbitrary: step('hold', { member }) },
      { weight: 5, arbitrary: step('clock', { by: fc.constantFrom(...clockSteps) }) },
      { weight: 2, arbitrary: step('undo') },
      step('endAll'),
      step('delete', { pick: fc.nat() }),
      step('add', { member, start: halfHours, end, isPrimary: fc.boolean() }),
      {
        weight: 3,
        arbitrary: step('edit', {
          pick: fc.nat(),
          changes: fc.record(
            {
              memberId: member,
              start: halfHours,
              end,
              isPrimary: fc.boolean(),
              status: fc.constant('calm'),
            },
            { requiredKeys: [] },
          ),
        }),
      },
    ),
    { maxLength: 50, size: 'max' },
  );

const isOpen = (entry) => entry.endAt === null;
const clash = (a, b) =>
  a.memberId === b.memberId &&
  a.startAt < (b.endAt ?? Infinity) &&
  b.startAt < (a.endAt ?? Infinity);
const pairs = (entries) =>
  entries.flatMap((a, index) => entries.slice(0, index).map((b) => [a, b]));
const withoutIds = (entries) =>
  entries.map(({ id: _, ...rest }) => JSON.stringify(rest, Object.keys(rest).sort())).sort();
const blank = { status: null, notes: null };

/** The rules of a switch, on a plain list. Null when nothing changes. */
function afterChange(entries, now, ends, opens) {
  const ending = entries.filter((entry) => isOpen(entry) && ends(entry));
  if (ending.length === 0 && !opens) return null;
  const limit = now + CLOCK_SLACK;
  const at = Math.max(
    now,
    ...entries.map((entry) => entry.endAt ?? entry.startAt).filter((time) => time <= limit),
    ...ending.filter((entry) => entry.startAt <= limit).map((entry) => entry.startAt + 1),
  );
  return [
    ...entries.map((entry) =>
      ending.includes(entry) ? { ...entry, endAt: Math.max(at, entry.startAt + 1) } : entry,
    ),
    ...(opens ? [{ ...opens, ...blank, startAt: at, endAt: null }] : []),
  ];
}

/** The rules of an edit, on a plain list. Null when it is refused. */
function afterEdit(entries, now, before, entry) {
  const others = entries.filter((other) => other !== before);
  const isLead = (one) => one && isOpen(one) && one.isPrimary;
  const refused =
    (entry.startAt !== before?.startAt && entry.startAt > now) ||
    (entry.endAt !== before?.endAt && entry.endAt > now) ||
    (!isOpen(entry) && entry.endAt <= entry.startAt) ||
    others.some(
      (other) =>
        clash(entry, other) &&
        (!before || !clash(before, other) || (isOpen(entry) && isOpen(other))),
    ) ||
    (isLead(entry) && !isLead(before) && others.some(isLead));
  return refused ? null : [...others, entry];
}

function timesOf({ start = undefined, end = undefined }, now) {
  return {
    ...(start !== undefined && { startAt: now - start }),
    ...(end !== undefined && { endAt: end === null ? null : now - end }),
  };
}

/** What the model expects of a step, and how the services are asked for it. */
function plan(context, entries, move) {
  const now = context.now();
  const open = entries.filter(isOpen);
  const memberId = move.member;
  const picked = entries[move.pick % entries.length];
  switch (move.kind) {
    case 'tap': {
      const [only] = open;
      const isSlip =
        open.length === 1 &&
        only.memberId === memberId &&
        only.isPrimary &&
        Math.abs(now - only.startAt) < DOUBLE_TAP;
      return [
        isSlip ? null : afterChange(entries, now, () => true, { memberId, isPrimary: true }),
        () => switchFront(context, memberId),
      ];
    }
    case 'hold': {
      const isOwn = (entry) => entry.memberId === memberId;
      return [
        afterChange(entries, now, isOwn, !open.some(isOwn) && { memberId, isPrimary: false }),
        () => toggleCoFront(context, memberId),
      ];
    }
    case 'endAll':
      return [afterChange(entries, now, () => true, null), () => endAllFronts(context)];
    case 'add': {
      const entry = { memberId, isPrimary: move.isPrimary, ...blank, ...timesOf(move, now) };
      return [afterEdit(entries, now, undefined, entry), () => addEntry(context, entry)];
    }
    case 'delete':
      return (
        picked && [
          entries.filter((entry) => entry !== picked),
          () => deleteEntry(context, picked.id),
        ]
      );
    default: {
      const { start: _, end: __, ...rest } = move.changes;
      const changes = { ...rest, ...timesOf(move.changes, now) };
      return (
        picked && [
          afterEdit(entries, now, picked, { ...picked, ...changes }),
          () => editEntry(context, picked.id, changes),
        ]
      );
    }
  }
}

function allowRefusal(error) {
  if (!(error instanceof AppError)) throw error;
}

async function playAgainstModel(script, checkMore) {
  const context = await createSystem();
  // Off the whole minute, where a picked start may be nudged.
  context.clock.time += 20_000;
  let undoGives = null;
  for (const move of script) {
    const before = await storedEntries(context);
    if (move.kind === 'clock') {
      context.clock.time += move.by;
    } else if (move.kind === 'undo') {
      const change = await getUndoableChange(context);
      expect(change !== null).toBe(undoGives !== null);
      if (change) await undoFrontChange(context, change.id);
      expect(await storedEntries(context)).toEqual(undoGives ?? before);
      undoGives = null;
    } else {
      const [expected, act] = plan(context, before, move) ?? [];
      await act?.().catch(allowRefusal);
      expect(withoutIds(await storedEntries(context))).toEqual(withoutIds(expected ?? before));
      if (expected) undoGives = ['add', 'edit'].includes(move.kind) ? null : before;
    }

    const entries = await storedEntries(context);
    const open = entries.filter(isOpen);
    expect(new Set(open.map((entry) => entry.memberId)).size).toBe(open.length);
    expect(open.filter((entry) => entry.isPrimary).length).toBeLessThanOrEqual(1);
    expect(entries.filter((entry) => !isOpen(entry) && entry.endAt <= entry.startAt)).toEqual([]);
    checkMore?.(entries);
  }
}

test('taps, long presses, edits and undos follow the model, and nobody overlaps themselves', async () => {
  const noOverlaps = (entries) =>
    expect(pairs(entries).filter(([a, b]) => clash(a, b))).toEqual([]);
  await fc.assert(
    fc.asyncProperty(moves(1, 20, 10 * MINUTE, HOUR, 2 * DAY, -MINUTE), (script) =>
      playAgainstModel(script, noOverlaps),
    ),
    { seed: 1, numRuns: 80 },
  );
});

test('they follow it also when the clock jumps by hours and years', async () => {
  await fc.assert(
    fc.asyncProperty(moves(20, HOUR, -HOUR, -5 * HOUR, 400 * DAY, -400 * DAY), (script) =>
      playAgainstModel(script, undefined),
    ),
    { seed: 2, numRuns: 80 },
  );
});
