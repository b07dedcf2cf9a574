import { act, screen, waitFor } from '@testing-library/react-native';

import { HOUR } from '@/constants/time';
import { getSettings } from '@/services/settings/settings.service';
import { passTime, phone, setAppState } from '@/testing/phone';
import { control, createAppContext, press, renderApp, text } from '@/testing/render-app';

const reader = phone.calendarReader;
const WHY = 'Calendar was turned off because the phone doesn’t let Porch read your calendars.';
const midnight = new Date(2027, 2, 2).getTime();
const event = (title, from, to, more = {}) => ({
  ...{ id: title, title, calendarId: 'home', allDay: false },
  ...{ startAt: midnight + from * HOUR, endAt: midnight + to * HOUR, ...more },
});

beforeEach(() => passTime(0, midnight + 10 * HOUR - Date.now()));

async function openSettings() {
  await press('More');
  await press('Settings');
}

test('once turned on, Home shows the next events of the chosen calendars', async () => {
  reader.phoneEvents = [
    event('Therapy', 9.5, 10.5),
    event('Meeting', 14, 15, { calendarId: 'work' }),
    event(null, 33, 34),
    event('Holiday', 0, 24, { allDay: true }),
  ];
  renderApp(await createAppContext());
  await openSettings();
  expect(reader.timesAsked).toBe(0);
  await press(/^Calendar, /);
  await control('Calendars to show, All');
  await press('Back');
  await press('Home');
  for (const words of ['Now, until 10:30', 'Today, 14:00', 'Tomorrow, 09:00', 'Untitled event']) {
    await text(words);
  }

  await openSettings();
  await press('Calendars to show, All');
  await press('Work, Office');
  await press('Close');
  await control('Calendars to show, 1 of 2');
  await press('Back');
  await press('Home');
  await text('Today, all day');
  expect(screen.queryByText('Meeting')).toBeNull();
});

test('choosing no calendar turns it off, rather than showing them all', async () => {
  reader.permission = 'granted';
  renderApp(await createAppContext({ calendarEnabled: true, calendarIds: ['work'] }));
  await openSettings();
  await press('Calendars to show, 1 of 2');
  await press('Work, Office');
  await press('Close');
  expect(await control(/^Calendar, /)).not.toBeChecked();
});

test('a free day says so', async () => {
  reader.permission = 'granted';
  renderApp(await createAppContext({ calendarEnabled: true }));
  await text('No events in the next 24 hours.');
});

test('a refusal leaves the toggle off and says why', async () => {
  reader.answer = 'denied';
  const context = await createAppContext();
  renderApp(context);
  await openSettings();
  await press(/^Calendar, /);

  await text(WHY);
  expect(await control(/^Calendar, /)).not.toBeChecked();
  expect((await getSettings(context)).calendarEnabled).toBe(false);
});

test('a permission taken away later turns the toggle off and says why', async () => {
  Object.assign(reader, { permission: 'granted', phoneEvents: [event('Therapy', 11, 12)] });
  const context = await createAppContext({ calendarEnabled: true });
  renderApp(context);
  await text('Therapy');

  act(() => setAppState('background'));
  reader.permission = 'denied';
  act(() => setAppState('active'));

  await text(WHY);
  await waitFor(async () => expect((await getSettings(context)).calendarEnabled).toBe(false));
  expect(screen.queryByText('Therapy')).toBeNull();
});
