import { skyOf, wholeDegrees } from './sky';

test('each code has its word, and an unknown one has none', () => {
  expect([0, 3, 48, 57, 82, 86, 99, 4].map(skyOf)).toEqual([
    'clear',
    'overcast',
    'fog',
    'freezingRain',
    'rain',
    'snow',
    'thunderstorm',
    null,
  ]);
});

test('degrees are whole, and never minus zero', () => {
  expect(wholeDegrees(-0.3, 'celsius')).toBe(0);
  expect(wholeDegrees(-7.6, 'celsius')).toBe(-8);
  expect(wholeDegrees(7.4, 'fahrenheit')).toBe(45);
});
