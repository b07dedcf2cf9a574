import { act, waitFor } from '@testing-library/react-native';

import { restoreSnapshot } from '@/services/backups/restore.service';
import { deleteAllData } from '@/services/backups/wipe.service';
import { saveReminder } from '@/services/care/reminder.service';
import { openContext } from '@/services/device/open-context';
import { undoFrontChange } from '@/services/front/front-undo';
import { endAllFronts, switchFront, toggleCoFront } from '@/services/front/front.service';
import { getSettings, updateSettings } from '@/services/settings/settings.service';
import { addMember } from '@/testing/context';
import { phone, setAppState } from '@/testing/phone';
import { control, createAppContext, press, renderApp, text } from '@/testing/render-app';
import { takeSnapshot } from '@/testing/snapshots';

import { loadWidgetCard } from './follow-on-device';

const { frontDisplay: display, reminderScheduler: scheduler } = phone;
const widgetReads = (headline) => waitFor(() => expect(display.widget?.headline).toBe(headline));
const reminderTexts = (...texts) =>
  waitFor(() => expect([...scheduler.scheduled.values()].map(({ text }) => text)).toEqual(texts));

async function openWithAshFronting(settings = {}) {
  display.permission = scheduler.permission = 'granted';
  const context = await createAppContext(settings, { onDisk: true });
  const [ash, bo] = [await addMember(context, 'Ash'), await addMember(context, 'Bo')];
  await switchFront(context, ash);
  await saveReminder(context, { time: '09:00', weekdays: [1], enabled: true });
  renderApp(context);
  await control('More');
  return { context, ash, bo };
}

test('the widget and the activity follow launch, a change, an undo, a rename and an end', async () => {
  const { context, ash, bo } = await openWithAshFronting({ lockScreenActivity: true });
  await widgetReads('Ash');

  const change = await toggleCoFront(context, bo);
  await widgetReads('Ash, Bo');
  await undoFrontChange(context, change.id);
  await widgetReads('Ash');
  await context.db.write(({ rows }) =>
    rows("UPDATE members SET name = 'Ashe' WHERE id = ?", [ash]),
  );
  await widgetReads('Ashe');
  expect(display.activity).toEqual(display.widget);

  await endAllFronts(context);
  await widgetReads('Nobody');
  expect(display.activity).toBeNull();
});

test('a change of language, a restore and deleting all data reach the phone', async () => {
  const { context, bo } = await openWithAshFronting({ lockScreenActivity: true });
  await reminderTexts('Time for a check-in.');
  const snapshot = await takeSnapshot(context, 'import');

  await switchFront(context, bo);
  await updateSettings(context, { language: 'de' });
  await reminderTexts('Zeit für einen Check-in.');
  expect(display.widget).toMatchObject({ title: 'Gerade vorne', headline: 'Bo' });

  await restoreSnapshot(context, snapshot.id);
  await reminderTexts('Time for a check-in.');
  expect(display.widget).toMatchObject({ title: 'Fronting now', headline: 'Ash' });

  await deleteAllData(context);
  await reminderTexts();
  expect(display.widget).toEqual({
    title: 'Porch',
    headline: 'Open to see more',
    detail: '',
    colors: [],
  });
  expect(display.activity).toBeNull();
});

test('a switch does not wait for the phone, and leaving the app sends it at once', async () => {
  const { context, bo } = await openWithAshFronting();
  await widgetReads('Ash');
  await reminderTexts('Time for a check-in.');
  const schedule = jest.spyOn(scheduler, 'schedule');
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'Date', 'performance'] });
  const flush = () => act(() => new Promise(setImmediate));

  try {
    await switchFront(context, bo);
    await flush();
    expect(display.widget.headline).toBe('Ash');

    act(() => setAppState('background'));
    await flush();
    expect(display.widget.headline).toBe('Bo');
    expect(schedule).not.toHaveBeenCalled();
  } finally {
    jest.useRealTimers();
  }
});

test('reminders are set again in a new time zone, which Date may not have noticed', async () => {
  await openWithAshFronting();
  await reminderTexts('Time for a check-in.');
  const schedule = jest.spyOn(scheduler, 'schedule');
  const zone = jest.spyOn(require('expo-localization'), 'getCalendars');
  zone.mockReturnValue([{ uses24hourClock: true, timeZone: 'Asia/Tokyo' }]);
  schedule.mockClear();
  act(() => setAppState('background'));
  act(() => setAppState('active'));
  await waitFor(() => expect(schedule).toHaveBeenCalledTimes(1));
  zone.mockRestore();
});

test('the activity is renewed each time that the app comes back', async () => {
  await openWithAshFronting({ lockScreenActivity: true });
  await waitFor(() => expect(display.renewals).toBe(1));
  act(() => setAppState('background'));
  act(() => setAppState('active'));
  await waitFor(() => expect(display.renewals).toBe(2));
  expect(display.widgetUpdates).toBe(1);
});

test('a renewal that falls under Face ID’s prompt is made once the prompt has gone', async () => {
  await openWithAshFronting({ lockScreenActivity: true });
  await waitFor(() => expect(display.renewals).toBe(1));
  const shown = jest.spyOn(display, 'showActivity');
  act(() => ['background', 'active', 'inactive'].forEach(setAppState));
  await waitFor(() => expect(shown).toHaveBeenCalled());
  expect(display.renewals).toBe(1);
  act(() => setAppState('active'));
  await waitFor(() => expect(display.renewals).toBe(2));
});

test('reminders are set again on coming back from Android’s alarm settings', async () => {
  scheduler.renewsOnReturn = true;
  await openWithAshFronting();
  await reminderTexts('Time for a check-in.');
  scheduler.scheduled.clear();
  act(() => ['background', 'active'].forEach(setAppState));
  await reminderTexts('Time for a check-in.');
});

test('in Settings, the activity is off until turned on, and the lock hides names until told not to', async () => {
  await openWithAshFronting();
  await widgetReads('Ash');
  expect(display.activity).toBeNull();
  await press('More');
  await press('Settings');

  await press(/^Show on the lock screen/);
  await waitFor(() => expect(display.activity?.headline).toBe('Ash'));
  await press(/^Biometric lock/);
  await widgetReads('Open to see more');
  expect(JSON.stringify([display.widget, display.activity])).not.toContain('Ash');
  await press(/^Show names despite the lock/);
  await widgetReads('Ash');
});

test('an activity that the phone refuses is explained, and holds up neither widget nor reminders', async () => {
  display.refusesActivity = true;
  await openWithAshFronting({ lockScreenActivity: true });
  await press('More');
  await press('Settings');
  await text(/^The phone isn’t letting Porch show on the lock screen/);
  await widgetReads('Ash');
  await reminderTexts('Time for a check-in.');
});

test('without notifications, the activity stays off', async () => {
  const { context } = await openWithAshFronting();
  Object.assign(display, { permission: 'askable', answer: 'denied' });
  await press('More');
  await press('Settings');
  await press(/^Show on the lock screen/);
  await text(/^The phone isn’t letting Porch show on the lock screen/);
  expect((await getSettings(context)).lockScreenActivity).toBe(false);
});

test('with no screen open, the widget reads the database itself, or else shows nothing of it', async () => {
  const context = await createAppContext({ language: 'fr' });
  await switchFront(context, await addMember(context, 'Ash'));
  jest.mocked(openContext).mockResolvedValue(context);
  expect(await loadWidgetCard()).toMatchObject({ title: 'Au front', headline: 'Ash' });

  jest.mocked(openContext).mockRejectedValue(new Error('damaged'));
  expect(await loadWidgetCard()).toMatchObject({ title: 'Porch', colors: [] });
});
