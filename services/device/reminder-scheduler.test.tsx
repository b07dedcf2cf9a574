import * as Notifications from 'expo-notifications';

import { reminderScheduler } from './reminder-scheduler';

jest.mock('expo-notifications', () => {
  const pending = new Map();
  return {
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    pending,
    scheduleNotificationAsync: async (request) => pending.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => pending.delete(identifier),
    getAllScheduledNotificationsAsync: async () => [...pending.values()],
    dismissNotificationAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
  };
});
jest.unmock('./reminder-scheduler');

const { pending } = Notifications;
const schedule = (id, weekdays) =>
  reminderScheduler.schedule({ id, time: '08:05', weekdays, enabled: true });
const triggers = () => [...pending.values()].map(({ trigger }) => trigger);
const AT = { hour: 8, minute: 5, channelId: 'reminders' };

beforeEach(() => pending.clear());

test('acceptance 6: the phone is handed the fixed text and nothing more', async () => {
  await schedule('a', [1]);
  expect([...pending.values()].map(({ content }) => content)).toEqual([
    { body: 'Time for a check-in.', sound: true },
  ]);
});

test('our Monday is the library’s 2, and our Sunday its 1', async () => {
  await schedule('a', [1, 6, 7]);
  expect(triggers()).toEqual([2, 7, 1].map((weekday) => ({ ...AT, type: 'weekly', weekday })));
});

test('every day is one notification, which replaces the weekly ones', async () => {
  await schedule('a', [1, 2]);
  await schedule('a', [1, 2, 3, 4, 5, 6, 7]);
  expect(triggers()).toEqual([{ ...AT, type: 'daily' }]);
});

test('cancelling takes one reminder off the schedule and the screen, whatever its id holds', async () => {
  await schedule('a:b', [1, 2]);
  await schedule('b', [1]);
  expect(await reminderScheduler.scheduledIds()).toEqual(['a:b', 'b']);

  await reminderScheduler.cancel('a:b');
  expect(await reminderScheduler.scheduledIds()).toEqual(['b']);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('2:a:b');
});

test.each([
  ['granted', { status: 'granted' }, null],
  ['askable', { status: 'denied', canAskAgain: true }, null],
  ['denied', { status: 'denied', canAskAgain: false }, null],
  ['denied', { status: 'granted' }, { importance: Notifications.AndroidImportance.NONE }],
])('permission is %s after %j with the channel %j', async (state, answer, channel) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  Notifications.getNotificationChannelAsync.mockResolvedValue(channel);
  expect(await reminderScheduler.permissionState()).toBe(state);
});

test('while the app is open a reminder shows with sound, and the activity quietly', async () => {
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  const behaviour = (identifier) => handleNotification({ request: { identifier } });
  expect(await behaviour('daily:a')).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
  expect(await behaviour('activity')).toMatchObject({
    shouldShowList: true,
    shouldPlaySound: false,
  });
});
