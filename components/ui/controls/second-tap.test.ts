import { isSecondTap } from './second-tap';

const tap = (timestamp, pageX = 100) =>
  isSecondTap({ nativeEvent: { timestamp, pageX, pageY: 300 } } as never);

test('only the second of two quick taps on one spot is ignored', () => {
  expect([tap(1000), tap(1200, 108), tap(1400)]).toEqual([false, true, false]);
});

test('a later tap, and a quick one on a neighbour, both count', () => {
  expect([tap(5000), tap(5400), tap(5500, 144)]).toEqual([false, false, false]);
});

test("a screen reader's presses always count", () => {
  const press = () => isSecondTap({ nativeEvent: { target: 1 } } as never);
  expect([tap(9000), press(), press()]).toEqual([false, false, false]);
});
