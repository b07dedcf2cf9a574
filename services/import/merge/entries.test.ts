import { switchFront } from '@/services/front/front.service';
import { addMember, createTestContext } from '@/testing/context';
import {
  add,
  hour,
  interval,
  plan,
  reasons,
  source,
  stored,
  switchTo,
} from '@/testing/import-sources';

const SECOND = 1 / 3600;

let context;
beforeEach(async () => {
  context = await createTestContext();
});

const file = (intervals, rest) =>
  source({ members: ['A', 'B', 'C'], intervals, exportedAt: hour(20), ...rest });
/** History that came from another app, so that no link joins it to `file`. */
const alreadyHere = (...intervals) => add(context, file(intervals, { format: 'prism' }));
const history = async () => (await stored(context)).history;

describe('front entries', () => {
  it.each([
    ['starts 60 s later', interval('A', 1 + 60 * SECOND, 9), 0],
    ['starts 60 s earlier', interval('A', 1 - 60 * SECOND, 9), 0],
    ['starts 61 s later and runs on', interval('A', 1 + 61 * SECOND, 9), 1],
    ['is another member’s', interval('B', 1, 2), 1],
    ['lies within entries that touch', interval('A', 1.5, 3), 0],
    ['is covered but for its last minute', interval('A', 1.5, 3 + 60 * SECOND), 0],
    ['runs 61 s past what is covered', interval('A', 1.5, 3 + 61 * SECOND), 1],
    ['is seconds long and follows on', interval('A', 3 - SECOND, 3 + 20 * SECOND), 1],
    ['spans a gap', interval('A', 2.5, 4.5), 1],
    ['lies within an entry that is still open', interval('A', 7, 8), 1],
  ])('decides whether one that %s is new', async (_, entry, count) => {
    await alreadyHere(
      ...[
        [1, 2],
        [2, 3],
        [4, 5],
        [6, 'open'],
      ].map((span) => interval('A', ...span)),
    );
    const { added } = await add(context, file([entry]), { front: 'keep-here' });
    expect(added.frontEntries).toBe(count);
  });

  it('pairs the nearest first, and each entry here once', async () => {
    await alreadyHere(interval('A', 1, 1 + SECOND));
    await add(context, file([interval('A', 1 - 45 * SECOND, 2), interval('A', 1 + 9 * SECOND, 3)]));
    expect(await history()).toEqual(['A 0.9875-2', expect.stringMatching(/^A 1-1.0002/)]);
  });

  it('matches a crowd of entries that share one start', async () => {
    const crowd = Array.from({ length: 50 }, (_, i) => interval('A', 1, 2, { id: `${i}` }));
    await alreadyHere(...crowd);
    const longer = crowd.map((entry) => ({ ...entry, end: hour(3) }));
    expect((await add(context, file(longer))).added.frontEntries).toBe(0);
  });
});

describe('an open entry in the file', () => {
  it('stays open when nobody fronts here and nothing here starts later', async () => {
    await alreadyHere(interval('B', 1, 2));
    const open = file([interval('A', 5, 'open'), interval('C', 6, 'open')]);
    expect((await plan(context, open)).preview.stillFronting).toEqual([
      { name: 'A', since: hour(5) },
      { name: 'C', since: hour(6) },
    ]);
    await add(context, open);
    expect(await history()).toEqual(['B 1-2', 'A 5-', '+C 6-']);
  });

  it.each([
    ['at the next start here', [interval('B', 7, 8)], ['A 5-7', 'B 7-8']],
    ['at the file’s time if that is earlier', [interval('B', 30, 31)], ['A 5-20', 'B 30-31']],
    ['at the file’s time while someone fronts', [interval('B', 1, 'open')], ['B 1-', 'A 5-20']],
    [
      'nowhere if its time is covered',
      [interval('A', 1, 9), interval('B', 7, 8)],
      ['A 1-9', '+B 7-8'],
    ],
  ])('otherwise ends %s', async (_, here, expected) => {
    await alreadyHere(...here);
    const open = file([interval('A', 5, 'open')]);
    expect((await plan(context, open)).preview.stillFronting).toEqual([]);
    await add(context, open);
    expect(await history()).toEqual(expected);
  });

  it('is reported when ending it leaves no length', async () => {
    await switchFront(context, await addMember(context, 'Here'));
    const result = await add(context, source({ members: ['A'], switches: [switchTo(1, 'A')] }));
    expect(result.added.frontEntries).toBe(0);
    expect(reasons(result)).toEqual({ openNoLength: 1 });
  });
});

describe('a file that shows the front here has ended', () => {
  const older = file([interval('A', 1, 'open')]);
  const newer = file([interval('A', 1, 3), interval('B', 3, 4), interval('A', 4, 'open')]);
  beforeEach(() => add(context, older));

  it('is asked about, and not imported without an answer', async () => {
    expect((await plan(context, newer)).preview.frontConflict).toEqual({
      endedInFile: [{ name: 'A', since: hour(1), until: hour(3) }],
      openInFile: [{ name: 'A', since: hour(4) }],
    });
    await expect(add(context, newer)).rejects.toThrow('frontUnanswered');
    expect(await history()).toEqual(['A 1-']);
  });

  it('can keep the front as it is here', async () => {
    await add(context, newer, { front: 'keep-here' });
    expect(await history()).toEqual(['A 1-', 'B 3-4', 'A 4-20']);
  });

  it('can take the file’s, and then asks no more', async () => {
    await add(context, newer, { front: 'take-file' });
    expect(await history()).toEqual(['A 1-3', 'B 3-4', 'A 4-']);
    expect((await plan(context, newer)).preview.frontConflict).toBeNull();
  });

  it('takes a snapshot even when ending ours is the only change', async () => {
    const result = await add(context, file([interval('A', 1, 3)]), { front: 'take-file' });
    expect(await history()).toEqual(['A 1-3']);
    expect(result.snapshotId).not.toBeNull();
  });

  it('asks nothing of the file that began that front, or once it has ended here', async () => {
    expect((await plan(context, older)).preview.frontConflict).toBeNull();
    await switchFront(context, await addMember(context, 'Here'));
    expect((await plan(context, newer)).preview.frontConflict).toBeNull();
  });
});
