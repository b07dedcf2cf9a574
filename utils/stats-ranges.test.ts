import { setTimeZone } from '@/testing/time-zone';

import { rangeOf } from './stats-ranges';

const local = (text) => new Date(text).getTime();
const midnight = (day) => local(`${day}T00:00`);

beforeEach(() => setTimeZone('America/New_York'));

test.each([
  ['today', '2026-03-10T23:59', '2026-03-10', '2026-03-11'],
  ['yesterday', '2026-03-09T02:30', '2026-03-08', '2026-03-09'],
  ['week', '2026-03-10T00:00', '2026-03-04', '2026-03-11'],
  ['month', '2026-03-10T09:00', '2026-02-09', '2026-03-11'],
  ['year', '2026-03-10T09:00', '2025-03-11', '2026-03-11'],
  ['year', '2028-02-29T09:00', '2027-03-01', '2028-03-01'],
])('%s at %s runs from %s up to %s', (preset, now, from, to) => {
  expect(rangeOf(preset, local(now))).toEqual({ from: midnight(from), to: midnight(to) });
});

test('a range picked by days includes its last day', () => {
  const picked = { firstDay: local('2026-01-05T17:00'), lastDay: local('2026-01-07T03:00') };
  expect(rangeOf(picked, local('2026-03-10T09:00'))).toEqual({
    from: midnight('2026-01-05'),
    to: midnight('2026-01-08'),
  });
});
