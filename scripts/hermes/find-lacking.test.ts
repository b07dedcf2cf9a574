import { findLacking } from './find-lacking';

test.each([
  ['names.toSorted()', ['.toSorted(']],
  ['byId.values().map(String)', ['.values().map(']],
  ['new Intl.ListFormat("de")', ['Intl.ListFormat']],
  ['Object.values(byId).map(String); names.toReversed()', []],
  ['// Hermes has no Intl.Segmenter.\nlet format: Intl.ListFormat;', []],
])('%s', (source, found) => {
  expect(findLacking('/utils/example.ts', source)).toEqual(found);
});
