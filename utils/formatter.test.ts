import { DAY, HOUR, MINUTE } from '@/constants/time';
import { applyWording } from '@/locales/i18n';
import { DEFAULT_SETTINGS } from '@/types/settings';

import { createFormatter, formatterFor, setRegion } from './formatter';

const format = createFormatter('en-GB', null);

afterEach(() => applyWording(DEFAULT_SETTINGS));

test.each([
  [0, '0 min'],
  [20_000, '< 1 min'],
  [59 * MINUTE + 59_000, '59 min'],
  [2 * HOUR, '2 h'],
  [25 * HOUR + 5 * MINUTE, '25 h 5 min'],
  [51 * HOUR + 55 * MINUTE, '51 h 55 min'],
  [5 * DAY, '5 d'],
  [5 * DAY + 30 * MINUTE, '5 d 30 min'],
  [1200 * DAY + 3 * HOUR, '1,200 d 3 h'],
])('%d ms reads "%s"', (ms, text) => {
  expect(format.duration(ms)).toBe(text);
});

test('a sum of time stays in hours, with its minutes', () => {
  expect(format.hours(50 * DAY + 5 * MINUTE)).toBe('1,200 h 5 min');
});

test('a day is named by the calendar, not by hours passed', () => {
  const now = new Date(2026, 11, 1, 0, 10).getTime();
  expect(format.day(now - 5 * MINUTE, now)).toBe('Today');
  expect(format.day(now - 15 * MINUTE, now)).toBe('Yesterday');
  expect(format.day(new Date(2025, 4, 6).getTime(), now)).toMatch(/^Tuesday,? 6 May 2025$/);
});

test('the phone’s choice of clock wins over the language', () => {
  const at = new Date(2026, 11, 1, 15, 5).getTime();
  expect(createFormatter('en-US', true).time(at)).toBe('15:05');
  expect(createFormatter('en-US', null).time(at)).toMatch(/^3:05\sPM$/);
});

test('a tiny share is not shown as none', () => {
  expect([0, 0.001, 0.5].map(format.percent)).toEqual(['0%', '< 1%', '50%']);
});

test.each([
  ['en', 'IE', /^Tuesday,? 6 May 2025$/, '1,200 d 3 h'],
  ['es', 'MX', /^martes, 6 de mayo de 2025$/, '1200 d 3 h'],
  ['de', 'AT', /^Dienstag, 6. Mai 2025$/, '1.200 T. 3 Std.'],
  ['fr', '', /^mardi 6 mai 2025$/, '1\u202f200 j 3 h'],
  ['pt-BR', 'US', /^terça-feira, 6 de maio de 2025$/, '1.200 d 3 h'],
])('%s on a phone set to "%s" has its own dates and durations', (language, country, day, long) => {
  applyWording({ ...DEFAULT_SETTINGS, language });
  setRegion({ country, uses24HourClock: true });
  const local = formatterFor(language);
  const at = new Date(2025, 4, 6, 15, 5).getTime();
  expect(local.day(at, at + 400 * DAY)).toMatch(day);
  expect(local.time(at)).toBe('15:05');
  expect(local.duration(1200 * DAY + 3 * HOUR)).toBe(long);
});
