import fc from 'fast-check';

import { HOUR, MINUTE, SECOND } from '@/constants/time';
import { at } from '@/testing/context';
import { createSystem, storedEntries } from '@/testing/front';
import { given, hours } from '@/testing/stats';
import { setTimeZone } from '@/testing/time-zone';
import { shownLength } from '@/utils/history-days';
import { NOT_SURE_ID } from '@/utils/not-sure';

import { getFrontTotals } from './stats.service';
import { switchFront } from '../front/front.service';

beforeEach(() => setTimeZone('UTC'));

test('an entry shown as 3:00 to 3:10 counts 10 minutes, whatever its seconds', async () => {
  const { totals } = await given([['A', '03:00:50', '03:10:05']]);
  expect((await totals()).members[0].durationMs).toBe(10 * MINUTE);
  expect((await totals('yesterday', { exact: true })).trackedMs).toBe(555 * SECOND);
});

test('someone who fronted only within one minute is still listed', async () => {
  const { totals } = await given([['A', '03:00:10', '03:00:40']]);
  expect(await totals('all')).toMatchObject({
    switches: 1,
    members: [{ memberId: 'A', durationMs: 0, share: 0, presence: 0 }],
  });
});

test('after taps at any second, a member’s total is the sum of the lengths in History', async () => {
  const tap = fc.tuple(fc.constantFrom('Ash', 'Bo', 'Cy'), fc.integer({ min: 1, max: 20 * HOUR }));
  await fc.assert(
    fc.asyncProperty(fc.array(tap, { minLength: 1, maxLength: 15 }), async (taps) => {
      const context = await createSystem();
      for (const [who, wait] of taps) {
        await switchFront(context, who);
        context.clock.time += wait;
      }
      const shown = {};
      for (const entry of await storedEntries(context)) {
        const minutes = Math.floor(shownLength(entry, context.now()) / MINUTE);
        shown[entry.memberId] = (shown[entry.memberId] ?? 0) + minutes;
      }
      const { members } = await getFrontTotals(context, { from: null, to: at('2028-01-01') });
      expect(
        Object.fromEntries(members.map((one) => [one.memberId, one.durationMs / MINUTE])),
      ).toEqual(shown);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('"Not sure who" is tracked and counted apart, with or without custom fronts', async () => {
  const { totals, patterns } = await given([
    ['A', '08:00', '09:00'],
    [NOT_SURE_ID, '09:00', '12:00'],
  ]);
  for (const withoutCustomFronts of [false, true]) {
    const figures = await totals('week', { withoutCustomFronts });
    expect(hours(figures)).toEqual({ A: 1 });
    expect(figures).toMatchObject({
      notSureMs: 3 * HOUR,
      trackedMs: 4 * HOUR,
      switches: 2,
      members: [{ share: 1, presence: 0.25 }],
    });
  }
  expect((await patterns()).series.map(({ memberId }) => memberId)).toEqual(['A', NOT_SURE_ID]);
  expect((await totals('today')).notSureMs).toBeNull();
});
