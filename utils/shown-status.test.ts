import { shownStatus } from './shown-status';

test.each([
  ['tired', 'tired'],
  ['after ||the call|| again', 'after [Spoiler] again'],
  ['after ||the call wi', 'after [Spoiler]'],
  ['after ||the call|', 'after [Spoiler]'],
  ['||one|| and ||tw', '[Spoiler] and [Spoiler]'],
  ['work || home', 'work || home'],
])('"%s" shows as "%s"', (status, shown) => {
  expect(shownStatus(status)).toBe(shown);
});
