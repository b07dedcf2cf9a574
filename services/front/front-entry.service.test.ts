import {
  add,
  createMorning,
  edit,
  h,
  storedEntries,
  storedSpans,
  storeEntry,
} from '@/testing/front';

import { getEntry } from './front-entry.service';
import { undoFrontChange } from './front-undo';
import { getCurrentFront } from './front.service';
import { setArchived } from '../members/member.service';

const waysOf = ({ ways }) => ways.map(({ way }) => way);

describe('editing', () => {
  test('changes what was asked, trims text, and leaves the rest', async () => {
    const { context, middle } = await createMorning();
    const changes = { memberId: 'Cy', isPrimary: false };
    await edit(context, middle, { ...changes, status: ' calm ', notes: ' ' });
    expect(await getEntry(context, middle)).toMatchObject({
      ...changes,
      startAt: h(8),
      endAt: h(10),
      status: 'calm',
      notes: null,
    });
  });

  test.each([
    ['open', { startAt: h(13) }, 'startInFuture'],
    ['middle', { startAt: h(10) }, 'startAfterEnd'],
    ['middle', { endAt: h(13) }, 'endInFuture'],
    ['open', { endAt: h(10) }, 'endBeforeStart'],
    ['open', { memberId: 'Dee' }, 'archived'],
    ['middle', { memberId: 'Nobody' }, 'memberGone'],
    ['middle', { status: 'x'.repeat(61) }, 'tooLong'],
  ])('refuses the %s entry %j as %s, and stores nothing', async (which, changes, reason) => {
    const made = await createMorning();
    await setArchived(made.context, 'Dee', true);
    const before = await storedEntries(made.context);
    await expect(edit(made.context, made[which], changes)).rejects.toThrow(reason);
    expect(await storedEntries(made.context)).toEqual(before);
  });

  test('gives an archived member a past entry', async () => {
    const { context, middle } = await createMorning();
    await setArchived(context, 'Dee', true);
    await edit(context, middle, { memberId: 'Dee' });
    expect(await getEntry(context, middle)).toMatchObject({ memberId: 'Dee' });
  });

  test.each([
    ['over their own entry', 'first', { endAt: h(11) }, ['together']],
    ['beside a running primary', 'middle', { endAt: null }, ['room']],
    ['into another primary', 'middle', { startAt: h(7) }, ['together', 'alone']],
    ['to another time altogether', 'middle', { startAt: h(5), endAt: h(7) }, ['room', 'alone']],
  ])('an entry put %s is stored only in a way that it offers', async (_, which, changes, ways) => {
    const made = await createMorning();
    const before = await storedEntries(made.context);
    expect(waysOf(await edit(made.context, made[which], changes))).toEqual(ways);
    if (!ways.includes('alone')) {
      await expect(edit(made.context, made[which], changes, 'alone')).rejects.toThrow('outdated');
    }
    expect(await storedEntries(made.context)).toEqual(before);
  });

  test('imported overlaps stay editable, but cannot both be open', async () => {
    const { context, open } = await createMorning();
    const twin = await storeEntry(context, 'Ash', h(9), h(11));
    await storeEntry(context, 'Cy', h(11.75));
    await edit(context, twin, { endAt: h(11.5), status: 'calm' });
    await edit(context, open, { startAt: h(10.5) }, 'alone');
    expect(await getEntry(context, twin)).toMatchObject({ endAt: h(11.5), status: 'calm' });
    expect(waysOf(await edit(context, twin, { endAt: null }))).toEqual(['room']);
  });

  test('an entry that the clock has been set behind still takes a status', async () => {
    const { context, open } = await createMorning();
    context.clock.time = h(1);
    await edit(context, open, { status: 'calm' });
    expect(await getEntry(context, open)).toMatchObject({ startAt: h(10), status: 'calm' });
  });
});

describe('making room', () => {
  test('inside the running front leaves its id and notes with the running part', async () => {
    const { context, open } = await createMorning();
    await edit(context, open, { status: 'calm', notes: 'Took meds at 11:50.' });
    await add(context, ['Cy'], h(10.5), h(11), 'room');
    expect((await storedEntries(context)).slice(2)).toMatchObject([
      { memberId: 'Ash', endAt: h(10.5), status: 'calm', notes: null },
      { memberId: 'Cy', startAt: h(10.5), endAt: h(11) },
      { id: open, startAt: h(11), endAt: null, status: 'calm', notes: 'Took meds at 11:50.' },
    ]);
  });

  test('shows each entry that it meets, keeps the words of one that it covers, and is undone', async () => {
    const { context, middle } = await createMorning();
    await edit(context, middle, { status: 'at work', notes: 'Rent is paid.' });
    const before = await storedEntries(context);
    const { ways } = await add(context, ['Cy', 'Dee'], h(7), h(11));
    expect(ways[0].effects.map(({ entry, left }) => [entry.memberId, left])).toEqual([
      ['Ash', [{ startAt: h(6), endAt: h(7) }]],
      ['Bo', []],
      ['Ash', [{ startAt: h(11), endAt: null }]],
    ]);

    const { change } = await add(context, ['Cy', 'Dee'], h(7), h(11), 'room', { notes: 'Out.' });
    expect(await storedEntries(context)).toMatchObject([
      { memberId: 'Ash', endAt: h(7) },
      { memberId: 'Cy', isPrimary: true, notes: 'Out.\n\nBo: at work\nRent is paid.' },
      { memberId: 'Dee', isPrimary: false, notes: null },
      { memberId: 'Ash', startAt: h(11) },
    ]);
    await undoFrontChange(context, change.id);
    expect(await storedEntries(context)).toEqual(before);
  });

  test('uncovers no spoiler in the words that it keeps', async () => {
    const { context, middle } = await createMorning();
    await edit(context, middle, { status: 'after ||the ca', notes: 'after ||the call||' });
    await add(context, ['Cy'], h(8), h(10), 'room');
    const [, { notes }] = await storedEntries(context);
    expect(notes).toBe('Bo: after ||the ca||\nafter ||the call||');
  });

  test('can be declined, which keeps both primaries', async () => {
    const { context } = await createMorning();
    const before = await storedSpans(context);
    await add(context, ['Cy'], h(11), h(11.5), 'alone');
    expect(await storedSpans(context)).toEqual([...before, ['Cy', h(11), h(11.5)]]);
  });

  test('for a front that still runs hands on the notes of whoever stays', async () => {
    const { context, open } = await createMorning();
    await edit(context, open, { notes: 'Took meds.' });
    await add(context, ['Cy', 'Ash'], h(11), null, 'room');
    expect(await getCurrentFront(context)).toMatchObject([
      { memberId: 'Cy', notes: null },
      { memberId: 'Ash', startAt: h(11), notes: 'Took meds.' },
    ]);
  });
});
