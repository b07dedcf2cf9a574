import fc from 'fast-check';

import { DAY, HOUR, MINUTE } from '@/constants/time';
import { at } from '@/testing/context';
import { createSystem, storedEntries, storeEntry } from '@/testing/front';
import { listSnapshots } from '@/testing/snapshots';

import { mergeMembers } from './member-removal.service';
import {
  declineOverlapsOffer,
  hasOverlapsToOffer,
  joinOverlaps,
  listOverlaps,
} from './overlap.service';
import { restoreSnapshot } from '../backups/restore.service';

const START = at('2026-11-20T00:00:00Z');
const CO = { isPrimary: false };

let context;
beforeEach(async () => {
  context = await createSystem();
});

const hour = (hours) => (hours === null ? null : START + Math.round(hours * HOUR));
const store = (who, from, to, fields = {}) =>
  storeEntry(context, who, hour(from), hour(to), fields);
const joinAll = async () =>
  joinOverlaps(
    context,
    (await listOverlaps(context)).map(({ key }) => key),
  );
const history = async () =>
  (await storedEntries(context)).map(({ memberId, startAt, endAt, isPrimary }) => {
    const [from, to] = [startAt, endAt].map((time) => (time ? (time - START) / HOUR : ''));
    return `${memberId} ${from}-${to}${isPrimary ? '' : ' co'}`;
  });

test('a front logged twice becomes one entry with all its words, and the snapshot undoes it', async () => {
  context = await createSystem(['Ash', 'Bo'], { onDisk: true });
  const id = await store('Ash', 8, 12, { status: 'At work', notes: 'Tired' });
  await store('Ash', 8.1, 12.1, { status: 'Meeting', notes: 'Tired' });
  await store('Ash', 9, 10, { status: 'At work', notes: 'Ate' });
  await store('Ash', 12.1, 13);
  await store('Bo', 8, 12, CO);
  const before = await storedEntries(context);

  expect(await joinAll()).toBe(1);

  expect(await history()).toEqual(['Ash 8-12.1', 'Bo 8-12 co', 'Ash 12.1-13']);
  expect((await storedEntries(context))[0]).toMatchObject({
    id,
    status: 'At work',
    notes: 'Tired\n\nMeeting\n\nAte',
  });
  await restoreSnapshot(context, (await listSnapshots(context))[0].id);
  expect(await storedEntries(context)).toEqual(before);
});

test('a status that was cut inside a spoiler uncovers nothing when it joins the notes', async () => {
  await store('Ash', 8, 12, { status: 'At work' });
  await store('Ash', 9, 10, { status: 'after ||the ca', notes: 'after ||the call||' });

  await joinAll();

  const [{ notes }] = await storedEntries(context);
  expect(notes).toBe('after ||the ca||\n\nafter ||the call||');
});

test.each([
  [
    'two apps disagree about the role',
    [
      [8, 12],
      [8.1, 12.1, CO],
    ],
    ['Ash 8-12', 'Ash 12-12.1 co'],
  ],
  [
    'both apps saw the role change',
    [
      [8, 12],
      [12, 14, CO],
      [8.1, 12.1],
      [12.1, 14.1, CO],
    ],
    ['Ash 8-12.1', 'Ash 12.1-14.1 co'],
  ],
  [
    'a primary entry lies in a running co-front',
    [
      [8, null, CO],
      [10, 11],
    ],
    ['Ash 8-10 co', 'Ash 10-11', 'Ash 11- co'],
  ],
  [
    'one of them is running',
    [
      [8, 12],
      [8.1, null],
    ],
    ['Ash 8-'],
  ],
  [
    'both are short co-fronts',
    [
      [8, 8.1, CO],
      [8, 8.2, CO],
    ],
    ['Ash 8-8.2 co'],
  ],
])('when %s', async (_, entries, expected) => {
  for (const entry of entries) await store('Ash', ...entry);
  await joinAll();
  expect(await history()).toEqual(expected);
});

test.each([
  ['joining', 'Ash', joinAll],
  ['merging', 'Bo', () => mergeMembers(context, 'Bo', 'Ash')],
])('%s leaves a short co-front beside another primary a co-front', async (_, twin, join) => {
  await store('Ash', 8, 12);
  await store(twin, 11, 12.2, CO);
  await store('Cy', 12, 14);
  await join();
  expect((await history()).sort()).toEqual(['Ash 12-12.2 co', 'Ash 8-12', 'Cy 12-14']);
});

test('only what was ticked, and is still as it was shown, is joined', async () => {
  for (const who of ['Ash', 'Bo', 'Cy']) for (const from of [8, 9]) await store(who, from, 12);
  const shown = (await listOverlaps(context)).filter(({ memberId }) => memberId !== 'Cy');
  await store('Bo', 11, 20);

  expect(
    await joinOverlaps(
      context,
      shown.map(({ key }) => key),
    ),
  ).toBe(1);
  expect((await listOverlaps(context)).map(({ memberId }) => memberId).sort()).toEqual([
    'Bo',
    'Cy',
  ]);
});

test('a front that nobody ended is doubtful, and a long one logged twice is not', async () => {
  await store('Ash', 0, null);
  await store('Ash', 30, 32);
  await store('Bo', 0, (3 * DAY) / HOUR);
  await store('Bo', 0.1, (3 * DAY - MINUTE) / HOUR);
  expect(await listOverlaps(context)).toMatchObject([
    { memberId: 'Ash', isDoubtful: true },
    { memberId: 'Bo', isDoubtful: false },
  ]);
});

test('a declined offer comes back only with more overlaps, and stays in the member’s history', async () => {
  await store('Ash', 8, 12);
  await store('Ash', 12, 13);
  expect(await hasOverlapsToOffer(context)).toBe(false);
  await store('Ash', 8, 9);
  expect(await hasOverlapsToOffer(context)).toBe(true);

  await declineOverlapsOffer(context);
  expect(await hasOverlapsToOffer(context)).toBe(false);
  expect(await hasOverlapsToOffer(context, 'Ash')).toBe(true);
  expect(await hasOverlapsToOffer(context, 'Bo')).toBe(false);
  await store('Ash', 12.5, 14);
  expect(await hasOverlapsToOffer(context)).toBe(true);
});

test('merging two members keeps their time, primary time and words, and leaves no overlap', async () => {
  const entry = fc.record({
    who: fc.constantFrom('Ash', 'Bo'),
    from: fc.nat(30),
    length: fc.option(fc.integer({ min: 1, max: 8 })),
    isPrimary: fc.boolean(),
  });
  const STEP = 10 * MINUTE;
  const stepsOf = (entries) =>
    Array.from({ length: 45 }, (_, step) => START + step * STEP).filter((time) =>
      entries.some(({ startAt, endAt }) => startAt <= time && time < (endAt ?? Infinity)),
    );
  const property = fc.asyncProperty(fc.array(entry, { maxLength: 8 }), async (entries) => {
    context = await createSystem();
    const running = new Set();
    for (const [index, { who, from, length, isPrimary }] of entries.entries()) {
      const runs = length === null && !running.has(who) && running.add(who);
      const end = runs ? null : START + (from + (length ?? 1)) * STEP;
      const words = { status: `s${index}`, notes: `n${index}` };
      await storeEntry(context, who, START + from * STEP, end, { isPrimary, ...words });
    }
    const before = await storedEntries(context);

    await mergeMembers(context, 'Ash', 'Bo');

    const after = await storedEntries(context);
    const primary = (list) => stepsOf(list.filter(({ isPrimary }) => isPrimary));
    const words = (list) =>
      list
        .flatMap(({ status, notes }) => [status, ...(notes?.split('\n\n') ?? [])])
        .filter(Boolean)
        .sort();
    expect(stepsOf(after)).toEqual(stepsOf(before));
    expect(primary(after)).toEqual(primary(before));
    expect(words(after)).toEqual(words(before));
    expect(await listOverlaps(context)).toEqual([]);
  });
  await fc.assert(property, { seed: 12, numRuns: 60 });
}, 30_000);
