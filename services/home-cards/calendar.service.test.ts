import { HOUR } from '@/constants/time';
import { createCalendarReader } from '@/testing/stand-ins';

import { listNextEvents } from './calendar.service';

const NOW = 1000 * HOUR;
const event = (title, from, to, more = {}) => ({
  ...{ id: title, title, calendarId: 'home', allDay: false },
  ...{ startAt: NOW + from * HOUR, endAt: NOW + to * HOUR, ...more },
});

async function titlesOf(phoneEvents, chosenIds = []) {
  const events = await listNextEvents({ ...createCalendarReader(), phoneEvents }, chosenIds, NOW);
  return events.map(({ title }) => title);
}

test('only what is running or starts within 24 hours is shown', async () => {
  const events = [
    event('over', -2, 0),
    event('late', 24, 25),
    event('last', 23.9, 30),
    event('running', -1, 1),
  ];
  expect(await titlesOf(events)).toEqual(['running', 'last']);
});

test('the first three are shown, and all-day events take only the places left', async () => {
  const holidays = ['holiday', 'birthday'].map((title) => event(title, -10, 14, { allDay: true }));
  const [a, b, c, d] = ['a', 'b', 'c', 'd'].map((title, index) => event(title, index + 1, 9));
  expect(await titlesOf([d, ...holidays, c, b, a])).toEqual(['a', 'b', 'c']);
  expect(await titlesOf([b, a, ...holidays])).toEqual(['holiday', 'a', 'b']);
});

test('chosen calendars narrow it, even when they have all left the phone', async () => {
  const events = [event('home', 1, 2), event('work', 2, 3, { calendarId: 'work' })];
  expect(await titlesOf(events, ['work', 'gone'])).toEqual(['work']);
  expect(await titlesOf(events, ['gone'])).toEqual([]);
});
