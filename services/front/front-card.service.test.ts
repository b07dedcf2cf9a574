import { MINUTE } from '@/constants/time';
import { addMember, createTestContext } from '@/testing/context';
import { toIosProps } from '@/widgets/ios-props';

import { getFrontCards } from './front-card.service';
import { toggleCoFront } from './front.service';
import { updateSettings } from '../settings/settings.service';

async function cardsFor(names, settings = {}) {
  const context = await createTestContext({ now: '2026-12-01T12:00:00Z' });
  await updateSettings(context, { firstLaunchDone: true, lockScreenActivity: true, ...settings });
  for (const name of names) {
    await toggleCoFront(context, await addMember(context, name));
    context.clock.time += MINUTE;
  }
  return getFrontCards(context, (at) => new Date(at).toISOString().slice(11, 16));
}

test('it names who is fronting, since when, in their colours', async () => {
  const card = {
    title: 'Fronting now',
    headline: 'Ash, Bo',
    detail: 'Since 12:00',
    colors: ['#8b5cf6', '#8b5cf6'],
  };
  expect(await cardsFor(['Ash', 'Bo'])).toEqual({ widget: card, activity: card });
});

test('there is no activity while it is off or nobody is fronting', async () => {
  expect((await cardsFor(['Ash'], { lockScreenActivity: false })).activity).toBeNull();
  expect(await cardsFor([])).toMatchObject({
    widget: { headline: 'Nobody', detail: '' },
    activity: null,
  });
});

test('with the lock on it gives no name, colour or count, unless names were asked for', async () => {
  const card = { title: 'Porch', headline: 'Open to see more', detail: 'Since 12:00', colors: [] };
  expect(await cardsFor(['Ash', 'Bo'], { biometricLock: true })).toEqual({
    widget: card,
    activity: card,
  });
  const named = await cardsFor(['Ash'], { biometricLock: true, showNamesWhileLocked: true });
  expect(named.activity.headline).toBe('Ash');
});

test.each([
  ['quotes, which are escaped twice', '"'.repeat(80)],
  ['joined emoji', '👨‍👩‍👧‍👦'.repeat(80)],
  ['stacked accents', `a${'\u0301'.repeat(3000)}`],
])('a crowd with names of %s fits the 4 KB of a Live Activity', async (_kind, name) => {
  const { activity } = await cardsFor(Array(30).fill(name));
  expect(activity.headline).toMatch(/… \+26$/);
  const state = JSON.stringify({ props: JSON.stringify(toIosProps(activity)) });
  expect(Buffer.byteLength(state)).toBeLessThan(3000);
});
