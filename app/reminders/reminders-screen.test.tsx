import { Linking } from 'react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MINUTE } from '@/constants/time';
import { listReminders, saveReminder } from '@/services/care/reminder.service';
import { switchFront } from '@/services/front/front.service';
import { addMember } from '@/testing/context';
import { phone, setAppState } from '@/testing/phone';
import { control, createAppContext, press, renderApp, text } from '@/testing/render-app';

const scheduler = phone.reminderScheduler;
const BANNER = 'Notifications are off for Porch, so reminders can’t appear.';
const MORNING = { time: '09:00', weekdays: [1, 3], enabled: true };
const scheduledCount = (count) => waitFor(() => expect(scheduler.scheduled.size).toBe(count));

async function openReminders(context) {
  renderApp(context);
  await press('More');
  await press('Reminders');
}

test('acceptance 6: a reminder one minute ahead reads "Time for a check-in" and names nobody', async () => {
  const context = await createAppContext();
  await switchFront(context, await addMember(context, 'Ash'));
  await openReminders(context);
  const due = Date.now() + MINUTE;

  await press('Add your first reminder');
  fireEvent(await control('Time'), 'pick', new Date(due));
  await press('Save');
  await scheduledCount(1);

  expect(scheduler.timesAsked).toBe(1);
  expect(scheduler.fire(due - MINUTE)).toEqual([]);
  expect(scheduler.fire(due)).toEqual(['Time for a check-in.']);
});

test('denied notifications show a banner that leads to the settings, and allowing them schedules', async () => {
  scheduler.permission = 'denied';
  const context = await createAppContext();
  await saveReminder(context, MORNING);
  await openReminders(context);

  await text(BANNER);
  await press('Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(scheduler.scheduled.size).toBe(0);

  act(() => setAppState('background'));
  scheduler.permission = 'granted';
  act(() => setAppState('active'));
  await scheduledCount(1);
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('reminders that came with an import offer to ask for notifications', async () => {
  const context = await createAppContext();
  await saveReminder(context, MORNING);
  await openReminders(context);

  await press('Allow notifications');
  await scheduledCount(1);
});

test('a reminder needs a day, can be turned off, and comes back after a delete is undone', async () => {
  scheduler.permission = 'granted';
  const context = await createAppContext();
  await saveReminder(context, MORNING);
  await openReminders(context);
  await scheduledCount(1);

  await press('Edit the reminder at 09:00');
  for (const day of ['Monday', 'Wednesday']) await press(day);
  await press('Save');
  await text('Choose at least one day.');
  await press('Sunday');
  await press('Save');

  await press('09:00, Sun');
  await scheduledCount(0);

  await press('Edit the reminder at 09:00');
  await press('Delete reminder');
  await press('Undo');
  await control('09:00, Sun');
  expect(await listReminders(context)).toMatchObject([{ weekdays: [7], enabled: false }]);
});

test('reminders that the phone refuses are reported', async () => {
  scheduler.permission = 'granted';
  scheduler.schedule = () => Promise.reject(new Error('refused'));
  const context = await createAppContext();
  await saveReminder(context, MORNING);
  await openReminders(context);
  await text(/^The phone did not accept these reminders/);
});
