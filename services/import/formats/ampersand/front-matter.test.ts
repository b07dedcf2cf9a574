import { splitFrontMatter } from './front-matter';

const split = (markdown) => splitFrontMatter(markdown, 'customStatus', 'custom-status');

it.each([
  ['plain', 'customStatus: at work', 'at work'],
  ['spelled with a hyphen', 'color: red\ncustom-status: 12', '12'],
  ['in single quotes', "customStatus: 'errands: it''s a lot'", "errands: it's a lot"],
  ['in double quotes', String.raw`customStatus: "a \"b\"\nc \U0001F438\\"`, 'a "b"\nc 🐸\\'],
  ['folded', 'customStatus: >-\n  one\n  two\n\n  three\ncolor: red', 'one two\nthree'],
  ['on several lines', 'customStatus: |-\n  one\n  two', 'one\ntwo'],
  ['with Windows line ends', 'customStatus: >-\r\n  one\r\n  two\r', 'one two'],
  ['absent', 'fonts:\n- serif\n- mono', null],
])('reads a value that is %s', (_, yaml, value) => {
  expect(split(`---\n${yaml}\n---\n\nThe rest.\n`)).toMatchObject({ text: 'The rest.', value });
});

it.each([
  ['rules further down', 'Top\n---\ncustomStatus: no\n---\nEnd'],
  ['prose between two rules', '---\nA line to remember.\n---\nEnd'],
  ['a heading between two rules', '---\n# About me\n---\nEnd'],
  ['a block that never closes', '---\ncustomStatus: out'],
  ['a quote that never closes', '---\ncustomStatus: "out\n---\nEnd'],
])('keeps %s as text', (_, markdown) => {
  expect(split(markdown)).toMatchObject({ text: markdown, value: null });
});
