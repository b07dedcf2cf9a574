import { at } from '@/testing/context';
import { setTimeZone } from '@/testing/time-zone';

import { findTwinInstant, withDay, withTimeOfDay } from './wall-clock';

const time = (hours, minutes) => new Date(2000, 0, 1, hours, minutes);

test('a time picked inside the repeated hour stays on its side of the change', () => {
  setTimeZone('America/New_York');
  expect(withTimeOfDay(at('2026-11-01T01:40:25-05:00'), time(1, 30))).toBe(
    at('2026-11-01T01:30-05:00'),
  );
  expect(withTimeOfDay(at('2026-11-01T01:40-04:00'), time(1, 30))).toBe(
    at('2026-11-01T01:30-04:00'),
  );
  expect(withTimeOfDay(at('2026-11-01T01:40-05:00'), time(0, 30))).toBe(
    at('2026-11-01T00:30-04:00'),
  );
  expect(withDay(at('2026-11-01T01:40-05:00'), new Date(2026, 10, 1))).toBe(
    at('2026-11-01T01:40-05:00'),
  );
});

test.each([
  ['America/New_York', '2026-11-01T01:30-04:00', '2026-11-01T01:30-05:00'],
  ['Australia/Lord_Howe', '2026-04-05T01:45+11:00', '2026-04-05T01:45+10:30'],
])('in %s, %s comes again', (zone, first, second) => {
  setTimeZone(zone);
  expect([first, second].map(at).map(findTwinInstant)).toEqual([second, first].map(at));
});

test.each(['2026-11-01T00:59-04:00', '2026-11-01T02:00-05:00', '2026-03-08T03:30-04:00'])(
  '%s comes only once',
  (iso) => {
    setTimeZone('America/New_York');
    expect(findTwinInstant(at(iso))).toBeUndefined();
  },
);
