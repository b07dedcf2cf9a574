import { DAY, HOUR, MINUTE } from '@/constants/time';

import { createFormatter } from './formatter';

const format = createFormatter('en-GB', null);

test.each([
  [0, '0 min'],
  [20_000, '< 1 min'],
  [59 * MINUTE + 59_000, '59 min'],
  [2 * HOUR, '2 h'],
  [25 * HOUR + 5 * MINUTE, '25 h 5 min'],
  [2 * DAY + 30 * MINUTE, '2 d'],
  [1200 * DAY + 3 * HOUR, '1,200 d 3 h'],
])('%d ms reads "%s"', (ms, text) => {
  expect(format.duration(ms)).toBe(text);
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
