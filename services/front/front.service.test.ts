import { eq } from 'drizzle-orm';

import { DAY, HOUR, MINUTE } from '@/constants/time';
import { createSystem, storedEntries, storedSpans, storeEntry } from '@/testing/front';

import { editEntry } from './front-entry.service';
import {
  endAllFronts,
  endFront,
  endOpenEntry,
  getCurrentFront,
  getUndoableChange,
  listRecentFronterIds,
  switchFront,
  toggleCoFront,
  undoFrontChange,
} from './front.service';
import { restoreSnapshot } from '../backups/restore.service';
import { takeSnapshot } from '../backups/snapshot.service';
import { members } from '../database/schema';
import { openNodeContext } from '../device/open-context.node';
import { getHistoryPage } from '../history/history.service';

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

describe('undo', () => {
  async function afterAMistap(options = {}) {
    const context = await createSystem(undefined, options);
    const t = context.now();
    const oldId = await storeEntry(context, 'Cy', t - 3 * DAY, t - 2 * DAY);
    await storeEntry(context, 'Ash', t - HOUR, null, { status: 'at work', notes: 'Rent is paid.' });
    await storeEntry(context, 'Cy', t - MINUTE, null, { isPrimary: false });
    const before = await storedEntries(context);
    return { context, before, oldId, change: await switchFront(context, 'Bo') };
  }

  test('puts back the very entries, and only once', async () => {
    const { context, before, change } = await afterAMistap();
    await undoFrontChange(context, change.id);
    expect(await storedEntries(context)).toEqual(before);
    expect(await getUndoableChange(context)).toBeNull();
    await expect(undoFrontChange(context, change.id)).rejects.toThrow('undoOutdated');
  });

  test('is still on offer after a restart', async () => {
    const { context, before } = await afterAMistap({ onDisk: true });
    await context.db.close();
    const reopened = await openNodeContext(context.path);
    await undoFrontChange(reopened, (await getUndoableChange(reopened)).id);
    expect(await storedEntries(reopened)).toEqual(before);
    await reopened.db.close();
  });

  test('outlasts a change to something else', async () => {
    const { context, change } = await afterAMistap();
    await context.db.write(({ orm }) => orm.update(members).set({ pronouns: 'they' }));
    expect(await getUndoableChange(context)).toEqual(change);
  });

  test.each(
    Object.entries({
      'a later switch': ({ context }) => switchFront(context, 'Cy'),
      'an edit': ({ context, oldId }) => editEntry(context, oldId, { status: 'calm' }),
      'an import': ({ context }) => storeEntry(context, 'Ash', 1, 2),
      'a merge': ({ context }) =>
        context.db.write(({ rows }) =>
          rows(`UPDATE front_entries SET member_id = 'Ash' WHERE member_id = 'Cy'`),
        ),
      'deleting a member': ({ context }) =>
        context.db.write(({ orm }) => orm.delete(members).where(eq(members.id, 'Cy'))),
      'a restore': async ({ context }) =>
        restoreSnapshot(context, (await takeSnapshot(context, 'import')).id),
    }),
  )('is refused after %s', async (_, act) => {
    const made = await afterAMistap();
    await act(made);
    const after = await storedEntries(made.context);
    await expect(undoFrontChange(made.context, made.change.id)).rejects.toThrow('undoOutdated');
    expect(await storedEntries(made.context)).toEqual(after);
  });
});
