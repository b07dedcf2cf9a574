import { DAY, HOUR, MINUTE } from '@/constants/time';
import { createSystem, storedEntries, storedSpans, storeEntry } from '@/testing/front';

import { getUndoableChange, undoFrontChange } from './front-undo';
import {
  endAllFronts,
  endFront,
  endOpenEntry,
  getCurrentFront,
  getLatestSwitch,
  setFront,
  listRecentFronterIds,
  switchFront,
  toggleCoFront,
} from './front.service';
import { getHistoryPage } from '../history/history.service';
import { setArchived } from '../members/member.service';

const roles = async (context) =>
  (await getCurrentFront(context)).map((entry) => [entry.member.name, entry.isPrimary]);

describe('switching', () => {
  test('acceptance 2: after tapping A then B, History has A ending where B starts', async () => {
    const context = await createSystem();
    await switchFront(context, 'Ash');
    context.clock.time += MINUTE;
    await switchFront(context, 'Bo');

    const [bo, ash] = (await getHistoryPage(context, {}, null)).items[0].entries;
    expect(bo).toMatchObject({ memberId: 'Bo', startAt: context.now(), endAt: null });
    expect(ash).toMatchObject({ memberId: 'Ash', endAt: bo.startAt });
  });

  test('acceptance 3: a long press adds a co-front, and another ends only that entry', async () => {
    const context = await createSystem();
    await switchFront(context, 'Ash');
    await toggleCoFront(context, 'Bo');
    expect(await roles(context)).toEqual([
      ['Ash', true],
      ['Bo', false],
    ]);

    context.clock.time += MINUTE;
    await toggleCoFront(context, 'Bo');
    expect(await roles(context)).toEqual([['Ash', true]]);
    expect((await storedEntries(context))[1]).toMatchObject({
      memberId: 'Bo',
      endAt: context.now(),
    });
  });

  test('taps in one millisecond are all kept, in order, and leave one open entry', async () => {
    const context = await createSystem();
    const t = context.now();
    await Promise.all(['Ash', 'Bo', 'Cy'].map((id) => switchFront(context, id)));
    expect(await storedSpans(context)).toEqual([
      ['Ash', t, t + 1],
      ['Bo', t + 1, t + 2],
      ['Cy', t + 2, null],
    ]);
  });

  test('a change that waits behind other work keeps the time of its tap', async () => {
    const context = await createSystem();
    const t = context.now();
    const tapped = switchFront(context, 'Ash');
    context.clock.time += MINUTE;
    expect(await tapped).toMatchObject({ at: t });
  });

  test('a double tap changes nothing and keeps the undo; a later tap starts a new entry', async () => {
    const context = await createSystem();
    const t = context.now();
    const first = await switchFront(context, 'Ash');
    context.clock.time += 300;
    expect(await switchFront(context, 'Ash')).toBeNull();
    expect(await getUndoableChange(context)).toEqual(first);

    context.clock.time = t + HOUR;
    await switchFront(context, 'Ash');
    expect(await storedSpans(context)).toEqual([
      ['Ash', t, t + HOUR],
      ['Ash', t + HOUR, null],
    ]);
  });

  test('tapping a co-fronter leaves them alone in front, as primary', async () => {
    const context = await createSystem();
    await switchFront(context, 'Ash');
    await toggleCoFront(context, 'Bo');
    await switchFront(context, 'Bo');
    expect(await roles(context)).toEqual([['Bo', true]]);
  });

  test('a long press never makes a primary: not with nobody in front, nor by ending one', async () => {
    const context = await createSystem();
    await toggleCoFront(context, 'Bo');
    expect(await roles(context)).toEqual([['Bo', false]]);

    await switchFront(context, 'Ash');
    await toggleCoFront(context, 'Cy');
    await toggleCoFront(context, 'Ash');
    expect(await roles(context)).toEqual([['Cy', false]]);
  });

  test('several imported primaries are shown, and one tap ends them all', async () => {
    const context = await createSystem();
    await storeEntry(context, 'Bo', context.now() - HOUR);
    await storeEntry(context, 'Ash', context.now() - DAY);
    expect(await roles(context)).toEqual([
      ['Ash', true],
      ['Bo', true],
    ]);
    await switchFront(context, 'Cy');
    expect(await roles(context)).toEqual([['Cy', true]]);
  });

  test('ending what is not open changes nothing', async () => {
    const context = await createSystem();
    expect(await endAllFronts(context)).toBeNull();
    await switchFront(context, 'Ash');
    expect(await endFront(context, 'Bo')).toBeNull();
    expect(await roles(context)).toEqual([['Ash', true]]);
  });

  test.each(['INSERT INTO front_entries', 'REPLACE INTO local_state', 'COMMIT'])(
    'a write that fails at %s leaves the front and its undo as they were',
    async (statement) => {
      let isFull = false;
      const context = await createSystem(undefined, {
        onStatement(sql) {
          if (isFull && sql.startsWith(statement)) throw new Error('database or disk is full');
        },
      });
      const change = await switchFront(context, 'Ash');
      const before = await storedEntries(context);
      isFull = true;
      await expect(switchFront(context, 'Bo')).rejects.toThrow('disk is full');
      expect(await storedEntries(context)).toEqual(before);
      expect(await getUndoableChange(context)).toEqual(change);
    },
  );

  test('recent fronters come latest first, each once', async () => {
    const context = await createSystem();
    for (const id of ['Ash', 'Bo', 'Cy', 'Bo']) await switchFront(context, id);
    expect(await listRecentFronterIds(context)).toEqual(['Bo', 'Cy', 'Ash']);
  });
});

describe('a clock set back', () => {
  test('a little behind an open entry: the switch is filed just after its start', async () => {
    const context = await createSystem();
    const t = context.now();
    await switchFront(context, 'Ash');
    context.clock.time -= HOUR;
    await switchFront(context, 'Bo');
    expect(await storedSpans(context)).toEqual([
      ['Ash', t, t + 1],
      ['Bo', t + 1, null],
    ]);
  });

  test.each([HOUR, 3 * DAY])(
    'behind the end of an entry %d ms long: no overlap',
    async (length) => {
      const context = await createSystem();
      const t = context.now();
      await storeEntry(context, 'Ash', t - length, t);
      context.clock.time -= 10 * MINUTE;
      await switchFront(context, 'Ash');
      expect(await storedSpans(context)).toEqual([
        ['Ash', t - length, t],
        ['Ash', t, null],
      ]);
    },
  );

  test('a tap made while the clock was a year ahead does not hold later ones there', async () => {
    const context = await createSystem();
    const t = context.now();
    const wrong = t + 365 * DAY;
    await storeEntry(context, 'Ash', wrong);
    await switchFront(context, 'Bo');
    expect(await storedSpans(context)).toEqual([
      ['Bo', t, null],
      ['Ash', wrong, wrong + 1],
    ]);
  });

  test('ending one member inside a larger change still leaves a length', async () => {
    const context = await createSystem();
    const t = context.now();
    await switchFront(context, 'Ash');
    await toggleCoFront(context, 'Bo');
    await context.db.write((session) => endOpenEntry(session, 'Bo', t - DAY));
    expect(await storedSpans(context)).toEqual([
      ['Ash', t, null],
      ['Bo', t, t + 1],
    ]);
  });
});

describe('setting the whole front', () => {
  const primary = (memberId) => ({ memberId, isPrimary: true });
  const coFront = (memberId) => ({ memberId, isPrimary: false });

  test('lets those run on who keep their role, and hands notes on to a new role', async () => {
    const context = await createSystem(['Ash', 'Bo', 'Cy', 'Dee']);
    const t = context.now();
    await storeEntry(context, 'Ash', t - 3 * HOUR, null, { status: 'calm', notes: 'Took meds.' });
    await storeEntry(context, 'Bo', t - 2 * HOUR, null, { isPrimary: false });
    await storeEntry(context, 'Cy', t - HOUR, null, { isPrimary: false });
    const before = await storedEntries(context);

    const change = await setFront(context, [primary('Dee'), coFront('Ash'), coFront('Bo')]);
    expect(await storedEntries(context)).toMatchObject([
      { ...primary('Ash'), endAt: t, status: 'calm', notes: null },
      before[1],
      { ...coFront('Cy'), endAt: t },
      { ...primary('Dee'), startAt: t, endAt: null },
      { ...coFront('Ash'), startAt: t, endAt: null, status: 'calm', notes: 'Took meds.' },
    ]);
    expect(await setFront(context, [coFront('Bo'), coFront('Ash'), primary('Dee')])).toBeNull();
    await undoFrontChange(context, change.id);
    expect(await storedEntries(context)).toEqual(before);
  });

  test('stores nothing if one of them is archived or gone', async () => {
    const context = await createSystem();
    await setArchived(context, 'Bo', true);
    await expect(setFront(context, [primary('Ash'), coFront('Bo')])).rejects.toThrow('archived');
    await expect(switchFront(context, 'Nobody')).rejects.toThrow('memberGone');
    expect(await storedEntries(context)).toEqual([]);
  });
});

test('the latest switch is the last coming or going', async () => {
  const context = await createSystem();
  const t = context.now();
  expect(await getLatestSwitch(context)).toBeNull();
  await storeEntry(context, 'Ash', t - 9 * DAY, t - HOUR);
  await storeEntry(context, 'Bo', t - 2 * DAY, null, { isPrimary: false });
  await storeEntry(context, 'Cy', t + 300 * DAY, t + 301 * DAY);
  expect(await getLatestSwitch(context)).toBe(t - HOUR);
});
