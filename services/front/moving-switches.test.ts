import {
  add,
  createMorning,
  createSystem,
  edit,
  h,
  storedSpans,
  storeEntry,
} from '@/testing/front';

import { correctHistory } from './front-entry.service';
import { getCurrentFront, getLatestSwitch, switchFront, toggleCoFront } from './front.service';
import { readFrontAtMinute } from './picked-minute';

/** Taps, or long presses where the name has a plus, each at its time. It is then 12:00. */
async function afterTaps(...taps) {
  const context = await createSystem(['Ash', 'Bo', 'Cy', 'Dee', 'Asleep']);
  for (const [name, at] of taps) {
    context.clock.time = at;
    await (name.startsWith('+') ? toggleCoFront : switchFront)(context, name.replace('+', ''));
  }
  context.clock.time = h(12);
  return context;
}
const moveLatest = async (context, to, way = undefined) =>
  correctHistory(context, { kind: 'moved', from: await getLatestSwitch(context), to }, way);

describe('a picked minute means the switch shown at it', () => {
  test('so making room up to it leaves no sliver', async () => {
    const context = await afterTaps(['Ash', h(-4)], ['+Cy', h(7, 5)], ['Bo', h(7, 35)]);
    await add(context, ['Asleep'], h(-1), h(7), 'room');
    expect(await storedSpans(context)).toEqual([
      ['Ash', h(-4), h(-1)],
      ['Asleep', h(-1), h(7, 35)],
      ['Cy', h(7, 5), h(7, 35)],
      ['Bo', h(7, 35), null],
    ]);
  });

  test('so filling a gap asks nothing and leaves none', async () => {
    const context = await afterTaps(['Ash', h(6)], ['+Ash', h(8, 40)], ['Bo', h(9, 20)]);
    await add(context, ['Ash'], h(8), h(9));
    expect((await storedSpans(context))[1]).toEqual(['Ash', h(8, 40), h(9, 20)]);
  });

  test('so picking the minute that an entry shows changes nothing', async () => {
    const context = await afterTaps(['Ash', h(6)], ['Bo', h(7, 35)]);
    const [bo] = await getCurrentFront(context);
    expect(await edit(context, bo.id, { startAt: h(7) })).toEqual({ change: null });
  });

  test('so who was fronting then is whoever came', async () => {
    const context = await afterTaps(
      ['Ash', h(6, 50)],
      ['Cy', h(7, 10)],
      ['Bo', h(7, 14)],
      ['+Dee', h(7, 30)],
    );
    const namesAt = async (at) =>
      (await context.db.read((session) => readFrontAtMinute(session, at))).map(
        (one) => one.memberId,
      );
    expect(await namesAt(h(6, -60))).toEqual([]);
    expect(await namesAt(h(6))).toEqual(['Ash']);
    expect(await namesAt(h(7))).toEqual(['Bo', 'Dee']);
  });
});

describe('moving an edge', () => {
  test('takes the switches at both along when asked, and none when not', async () => {
    const { context, middle } = await createMorning();
    await edit(context, middle, { startAt: h(7), endAt: h(11) }, 'together');
    await edit(context, middle, { startAt: h(9) }, 'alone');
    expect(await storedSpans(context)).toEqual([
      ['Ash', h(6), h(7)],
      ['Bo', h(9), h(11)],
      ['Ash', h(11), null],
    ]);
  });

  test('from the outgoing end takes along everyone who came or went with it', async () => {
    const context = await createSystem(['Ash', 'Bo', 'Cy', 'Dee']);
    const ash = await storeEntry(context, 'Ash', h(-50), h(10, 20));
    await storeEntry(context, 'Cy', h(7), h(10, 20), { isPrimary: false });
    await storeEntry(context, 'Bo', h(10, 21));
    await storeEntry(context, 'Dee', h(10, 30), null, { isPrimary: false });
    await edit(context, ash, { endAt: h(8) }, 'together');
    expect(await storedSpans(context)).toEqual([
      ['Ash', h(-50), h(8)],
      ['Cy', h(7), h(8)],
      ['Bo', h(8), null],
      ['Dee', h(8), null],
    ]);
  });

  test('back over a slip and a whole neighbour leaves one primary', async () => {
    const context = await afterTaps(
      ['Ash', h(5)],
      ['Dee', h(6.5)],
      ['Cy', h(7, 10)],
      ['Bo', h(7, 14)],
    );
    const [bo] = await getCurrentFront(context);
    await edit(context, bo.id, { startAt: h(6) }, 'together');
    expect(await storedSpans(context)).toEqual([
      ['Ash', h(5), h(6)],
      ['Bo', h(6), null],
    ]);
  });
});

describe('it was earlier', () => {
  test('moves the whole switch, and drops a slip, without asking', async () => {
    const context = await afterTaps(
      ['Ash', h(6)],
      ['+Cy', h(7)],
      ['Dee', h(11, 50)],
      ['Bo', h(11, 55)],
      ['+Dee', h(11, 63)],
    );
    await moveLatest(context, h(10, 17));
    expect(await storedSpans(context)).toEqual([
      ['Ash', h(6), h(10)],
      ['Cy', h(7), h(10)],
      ['Bo', h(10), null],
      ['Dee', h(10), null],
    ]);
  });

  test('asks before it removes a real entry', async () => {
    const { context } = await createMorning();
    const { ways } = await moveLatest(context, h(7));
    expect(ways[0].effects.map(({ left }) => left.length)).toEqual([1, 0, 1]);
    await moveLatest(context, h(7), 'together');
    expect(await storedSpans(context)).toEqual([
      ['Ash', h(6), h(7)],
      ['Ash', h(7), null],
    ]);
  });

  test('is refused in the future, and before the only entry began', async () => {
    const context = await afterTaps(['Ash', h(11)], ['+Ash', h(11.5)]);
    await expect(moveLatest(context, h(13))).rejects.toThrow('switchInFuture');
    await expect(moveLatest(context, h(10))).rejects.toThrow('endBeforeStart');
  });
});
