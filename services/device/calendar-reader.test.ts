import { PermissionsAndroid } from 'react-native';
import { listEvents } from 'expo-calendar';

import { setTimeZone } from '@/testing/time-zone';

import { calendarReader } from './calendar-reader';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-calendar', () => ({
  EventStatus: { CANCELED: 'canceled' },
  listEvents: jest.fn(),
}));
jest.mock('react-native', () => ({ PermissionsAndroid: { request: jest.fn() } }));
jest.mock('./calendar-platform', () => jest.requireActual('./calendar-platform.android'));

const DAY_IN_UTC = { startDate: '2027-03-02T00:00:00.000Z', endDate: '2027-03-03T00:00:00.000Z' };

test('on Android, an all-day event is its day where the phone is; a timed one is left alone', async () => {
  setTimeZone('America/Los_Angeles');
  listEvents.mockResolvedValue([
    { id: '1', title: ' ', allDay: true, ...DAY_IN_UTC },
    { id: '2', title: 'Trip', allDay: false, ...DAY_IN_UTC },
    { id: '3', title: 'Called off', allDay: false, status: 'canceled', ...DAY_IN_UTC },
  ]);
  const events = await calendarReader.events(['1'], { from: 0, to: 1 });
  expect(events.map(({ title, startAt }) => [title, new Date(startAt).toISOString()])).toEqual([
    [null, '2027-03-02T08:00:00.000Z'],
    ['Trip', '2027-03-02T00:00:00.000Z'],
  ]);
});

test('on Android, it asks only to read', async () => {
  PermissionsAndroid.request.mockResolvedValue('never_ask_again');
  expect(await calendarReader.requestPermission()).toBe('denied');
  expect(PermissionsAndroid.request.mock.calls).toEqual([['android.permission.READ_CALENDAR']]);
});
