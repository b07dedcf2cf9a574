import { describeFieldDate } from './field-dates';
import { createFormatter } from './formatter';

test.each([
  ['Formed', '1998-03-14', 'March 14, 1998'],
  ['Formed', '1998-03', 'March 1998'],
  ['Formed', '02-29', 'February 29'],
  ['Birthday', '10-12', 'October 12'],
  ['Away', '2020-01-01 – 2020-01-03', 'January 1, 2020 – January 3, 2020'],
  ['Age', '10-12', null],
  ['Age', '12', null],
  ['Formed', '1998', null],
  ['Formed', '1998-02-31', null],
])('%s: %s reads as %s', (key, value, expected) => {
  expect(describeFieldDate({ key, value }, createFormatter('en-US', null))).toBe(expected);
});
