import { HOUR, MINUTE, SECOND } from '@/constants/time';
import { at } from '@/testing/context';
import { createSystem, storedEntries, storedSpans, storeEntry } from '@/testing/front';
import { setTimeZone } from '@/testing/time-zone';
import { describeError } from '@/utils/app-error';
import { setRegion } from '@/utils/formatter';

import {
  addEntry,
  deleteEntry,
  editEntry,
  findDisplaced,
  findNeighbourMoves,
  getEntry,
} from './front-entry.service';
import { undoFrontChange } from './front.service';

/** An hour of the day on which it is now 12:00. */
const h = (hour) => at('2026-12-01T00:00:00Z') + hour * HOUR;
const fields = (memberId, startAt, endAt, more = {}) => ({
  memberId,
  startAt,
  endAt,
  isPrimary: true,
  status: null,
  notes: null,
  ...more,
});

/** Ash 6 to 8, Bo 8 to 10, and Ash again since 10. */
async function morning() {
  const context = await createSystem();
  const first = await storeEntry(context, 'Ash', h(6), h(8));
  const middle = await storeEntry(context, 'Bo', h(8), h(10));
  const open = await storeEntry(context, 'Ash', h(10));
  return { context, first, middle, open };
}

describe('editing', () => {
  test('changes what was asked, trims text, and leaves the rest', async () => {
    const { context, middle } = await morning();
    await editEntry(context, middle, {
      memberId: 'Cy',
      isPrimary: false,
      status: ' calm ',
      notes: ' ',
    });
    expect(await getEntry(context, middle)).toMatchObject(
      fields('Cy', h(8), h(10), { isPrimary: false, status: 'calm' }),
    );
  });

  test.each([
    ['open', { startAt: h(13) }, 'startInFuture'],
    ['middle', { startAt: h(10) }, 'startAfterEnd'],
    ['middle', { endAt: h(13) }, 'endInFuture'],
    ['open', { endAt: h(10) }, 'endBeforeStart'],
    ['open', { startAt: h(7) }, 'overlapsEnded'],
    ['first', { endAt: h(11) }, 'overlapsOpen'],
    ['first', { endAt: null, isPrimary: false }, 'overlapsOpen'],
    ['middle', { memberId: 'Ash', startAt: h(7) }, 'overlapsEnded'],
    ['middle', { endAt: null }, 'secondPrimary'],
    ['middle', { memberId: 'Nobody' }, 'memberGone'],
    ['middle', { status: 'x'.repeat(61) }, 'tooLong'],
  ])('refuses the %s entry %j as %s, and stores nothing', async (which, changes, reason) => {
    const made = await morning();
    const before = await storedEntries(made.context);
    await expect(editEntry(made.context, made[which], changes)).rejects.toThrow(reason);
    expect(await storedEntries(made.context)).toEqual(before);
  });

  test('a refused overlap names the entry in the way, as the phone writes times', async () => {
    setTimeZone('UTC');
    const { context, open } = await morning();
    const error = await editEntry(context, open, { startAt: h(7) }).catch((thrown) => thrown);
    expect(describeError(error)).toMatch(
      /^Ash already has an entry from Dec 1, 2026, 6:00\sAM to Dec 1, 2026, 8:00\sAM/,
    );

    setRegion({ country: 'GB', uses24HourClock: true });
    const inLondon = await editEntry(context, open, { startAt: h(7) }).catch(describeError);
    setRegion({ country: '', uses24HourClock: null });
    expect(inLondon).toMatch(/from 1 Dec 2026, 0?6:00 to 1 Dec 2026, 0?8:00\./);
  });

  test('imported overlaps and primaries stay editable, but cannot both be open', async () => {
    const { context, open } = await morning();
    const twin = await storeEntry(context, 'Ash', h(9), h(11));
    await storeEntry(context, 'Cy', h(11));
    await editEntry(context, twin, { endAt: h(11.5), status: 'calm' });
    await editEntry(context, open, { startAt: h(9.5) });
    expect(await getEntry(context, twin)).toMatchObject({ endAt: h(11.5), status: 'calm' });
    await expect(editEntry(context, twin, { endAt: null })).rejects.toThrow('overlapsOpen');
  });

  test('an entry that the clock has been set behind still takes a status', async () => {
    const { context, open } = await morning();
    context.clock.time = h(1);
    await editEntry(context, open, { status: 'calm' });
    expect(await getEntry(context, open)).toMatchObject({ startAt: h(10), status: 'calm' });
  });

  test('a start picked in the minute of an own end begins at that end', async () => {
    const context = await createSystem();
    await storeEntry(context, 'Ash', h(6), h(8) + 40 * SECOND);
    const id = await addEntry(context, fields('Ash', h(8), h(9)));
    expect(await getEntry(context, id)).toMatchObject({ startAt: h(8) + 40 * SECOND });
  });

  test('a deleted entry comes back whole with undo', async () => {
    const { context, open } = await morning();
    await editEntry(context, open, { status: 'calm', notes: 'Keys are in the bowl.' });
    const before = await storedEntries(context);
    const change = await deleteEntry(context, open);
    await expect(editEntry(context, open, { status: 'x' })).rejects.toThrow('notFound');
    await undoFrontChange(context, change.id);
    expect(await storedEntries(context)).toEqual(before);
  });
});

describe('touching neighbours', () => {
  const together = { moveNeighbours: true };

  test('follow both edges when asked, and stay when not', async () => {
    const { context, middle } = await morning();
    await editEntry(context, middle, { startAt: h(7), endAt: h(11) }, together);
    expect(await storedSpans(context)).toEqual([
      ['Ash', h(6), h(7)],
      ['Bo', h(7), h(11)],
      ['Ash', h(11), null],
    ]);
    await editEntry(context, middle, { startAt: h(9) });
    expect((await storedSpans(context))[0]).toEqual(['Ash', h(6), h(7)]);
  });

  test('are all that ended at the switch, also a moment apart, but not the ones before', async () => {
    const context = await createSystem();
    await storeEntry(context, 'Cy', h(1), h(8) - 2 * SECOND);
    await storeEntry(context, 'Ash', h(-50), h(8) - SECOND);
    await storeEntry(context, 'Bo', h(7), h(8) - SECOND, { isPrimary: false });
    const id = await storeEntry(context, 'Cy', h(8));
    const moves = await findNeighbourMoves(context, id, { startAt: h(9) });
    expect(moves.map(({ entry }) => entry.memberId).sort()).toEqual(['Ash', 'Bo']);
  });

  test('are not offered when nothing of them would be left, or no time moved', async () => {
    const { context, middle } = await morning();
    expect(await findNeighbourMoves(context, middle, { startAt: h(6) })).toEqual([]);
    expect(await findNeighbourMoves(context, middle, { status: 'calm' })).toEqual([]);
  });

  test('of the same member can move where the entry alone could not', async () => {
    const context = await createSystem();
    await storeEntry(context, 'Ash', h(6), h(8));
    const id = await storeEntry(context, 'Ash', h(8));
    await expect(editEntry(context, id, { startAt: h(7) })).rejects.toThrow('overlapsEnded');
    await editEntry(context, id, { startAt: h(7) }, together);
    expect(await storedSpans(context)).toEqual([
      ['Ash', h(6), h(7)],
      ['Ash', h(7), null],
    ]);
  });

  test('that would overlap themselves stop the whole edit', async () => {
    const { context, middle } = await morning();
    await storeEntry(context, 'Ash', h(8.5), h(8.75), { isPrimary: false });
    const before = await storedEntries(context);
    await expect(editEntry(context, middle, { startAt: h(9) }, together)).rejects.toThrow(
      'overlapsEnded',
    );
    expect(await storedEntries(context)).toEqual(before);
  });
});

describe('a forgotten entry', () => {
  const makeRoom = { makeRoom: true };

  test('leaves the others alone unless asked', async () => {
    const { context } = await morning();
    const before = await storedSpans(context);
    await addEntry(context, fields('Cy', h(11), h(11) + MINUTE));
    expect(await storedSpans(context)).toEqual([...before, ['Cy', h(11), h(11) + MINUTE]]);
  });

  test('splits the open entry around it, which goes on with its status', async () => {
    const { context, open } = await morning();
    await editEntry(context, open, { status: 'calm', notes: 'Once.' });
    await addEntry(context, fields('Cy', h(10.5), h(11)), makeRoom);
    expect((await storedEntries(context)).slice(2)).toMatchObject([
      { id: open, endAt: h(10.5), notes: 'Once.' },
      fields('Cy', h(10.5), h(11)),
      fields('Ash', h(11), null, { status: 'calm' }),
    ]);
  });

  test('shortens those that it cuts into and removes none that it covers', async () => {
    const { context } = await morning();
    await addEntry(context, fields('Cy', h(7), h(11)), makeRoom);
    expect(await storedSpans(context)).toEqual([
      ['Ash', h(6), h(7)],
      ['Cy', h(7), h(11)],
      ['Bo', h(8), h(10)],
      ['Ash', h(11), null],
    ]);
  });

  test('that is still going takes over from the primary only by making room', async () => {
    const { context } = await morning();
    await expect(addEntry(context, fields('Cy', h(11), null))).rejects.toThrow('secondPrimary');
    await addEntry(context, fields('Cy', h(11), null), makeRoom);
    expect((await storedSpans(context)).slice(2)).toEqual([
      ['Ash', h(10), h(11)],
      ['Cy', h(11), null],
    ]);
  });

  test('displaces nobody as a co-front', async () => {
    const { context } = await morning();
    expect(await findDisplaced(context, fields('Cy', h(7), h(9), { isPrimary: false }))).toEqual(
      [],
    );
  });
});
