import { differingExcerpts } from './differing-excerpts';

test('short texts are shown whole', () => {
  expect(differingExcerpts('she/her', 'she/they')).toEqual(['she/her', 'she/they']);
});

test('pages that were added at the end show where they begin', () => {
  const page = `${'Long ago. '.repeat(500)}The end.`;
  const [here, there] = differingExcerpts(page, `${page} Then more. ${'And on. '.repeat(99)}`);
  expect(here).toBe('…Long ago. Long ago. Long ago. The end.');
  expect(there).toMatch(/^…Long ago\. Long ago\. Long ago\. The end\. Then more\. .{50,120}…$/);
});
