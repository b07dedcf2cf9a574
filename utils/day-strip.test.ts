import { layOutStrip } from './day-strip';

const entry = (color, startAt, endAt, isPrimary = true) => ({
  member: { color },
  startAt,
  endAt,
  isPrimary,
});
const layOut = (entries, now = 500) =>
  layOutStrip(entries, { from: 0, to: 100 }, now).map(({ color, left, width, top, height }) => [
    color,
    left,
    width,
    top,
    height,
  ]);

test('co-fronts share the height under the primary, and gaps stay empty', () => {
  expect(
    layOut([entry('blue', 20, 40, false), entry('red', 30, 50), entry('green', 70, 80)]),
  ).toEqual([
    ['blue', 0.2, 0.1, 0, 1],
    ['red', 0.3, 0.1, 0, 0.5],
    ['blue', 0.3, 0.1, 0.5, 0.5],
    ['red', 0.4, 0.1, 0, 1],
    ['green', 0.7, 0.1, 0, 1],
  ]);
});

test('entries are clipped to the day, and an open one reaches to now', () => {
  expect(layOut([entry('red', -50, 150)])).toEqual([['red', 0, 1, 0, 1]]);
  expect(layOut([entry('red', -50, null)], 25)).toEqual([['red', 0, 0.25, 0, 1]]);
});
