import { breathAt } from './breathing';

test('counts 4 in, 4 held and 6 out, and then starts again', () => {
  const seconds = Array.from({ length: 16 }, (_, second) => breathAt(second));
  expect(seconds.map(({ phase, count }) => `${phase}${count}`).join(' ')).toBe(
    'in1 in2 in3 in4 hold1 hold2 hold3 hold4 out1 out2 out3 out4 out5 out6 in1 in2',
  );
});
