import fc from 'fast-check';

import { foldedStart } from './fold';
import { splitMentions } from './mentions';
import { parseMarkdown } from './parse';
import { plainText } from './plain-text';
import { markSpoilers } from './spoilers';

const parse = (source, revealed = []) => parseMarkdown(markSpoilers(source, revealed));
const text = (words) => ({ type: 'text', text: words });
const paragraph = (...content) => ({ type: 'paragraph', content });

test.each([
  '2*3*4 and 2**3**4 and 2 * 3',
  '#1 fan',
  '#',
  'snake_case_name',
  '¯\\_(ツ)_/¯',
  '\\(^o^)/',
  '(*^▽^*) (*ﾉωﾉ*)',
  '^_^ and ^_^',
  '*_*',
  '>_<',
  '>w<',
  '>:( grr',
  '(´･ω･`) hi (´･ω･`)',
  '~~~ hello',
  '[me]: tired',
  'C:\\Users\\(me)',
  'one\ntwo',
  'a || b',
  'ash@example.com',
  '<b onclick="x()">hi</b> <3',
])('%j is shown as it was typed', (source) => {
  expect(parse(source)).toEqual([paragraph(text(source))]);
});

test('an action is in italics, and keeps its stars where there are none', () => {
  expect(parse('*hugs*')).toMatchObject([paragraph({ type: 'em', children: [text('hugs')] })]);
  expect(plainText('*hugs* **you**')).toBe('*hugs* you');
});

test('bold may end in punctuation with a word right after it', () => {
  expect(parse('**Age:**12')).toMatchObject([paragraph({ type: 'strong' }, text('12'))]);
});

test('headings, quotes, lists, rules, code and tables are blocks', () => {
  const source = '## Hi\n> so\n\n3. a\n7. b\n\ntext\n---\n```\nx\n```\n|A|B|\n|-|-|\n|1|2|';
  expect(parse(source)).toEqual([
    { type: 'heading', level: 2, content: [text('Hi')] },
    { type: 'quote', blocks: [paragraph(text('so'))] },
    {
      type: 'list',
      items: [
        { marker: '3.', blocks: [paragraph(text('a'))] },
        { marker: '7.', blocks: [paragraph(text('b'))] },
      ],
    },
    paragraph(text('text')),
    { type: 'rule' },
    { type: 'code', content: [text('x')] },
    { type: 'table', head: [[text('A')], [text('B')]], rows: [[[text('1')], [text('2')]]] },
  ]);
});

test('only web addresses are links, and a picture is only named', () => {
  expect(parse('[a](https://example.com/) [b](javascript:x) ![c](/files/1)')).toEqual([
    paragraph(
      { type: 'link', address: 'https://example.com/', children: [text('a')] },
      text(' b (javascript:x) '),
      { type: 'picture', address: null, children: [text('c')] },
    ),
  ]);
});

test('each spoiler is revealed by itself', () => {
  expect(parse('||one|| and ||two||', [1])).toEqual([
    paragraph({ type: 'spoiler', number: 0 }, text(' and two')),
  ]);
});

test('no syntax around a spoiler, and no cut, brings it into view', () => {
  const syntax = fc
    .array(fc.constantFrom(...'*_`[]()!#>- \n\\a', '```', 'https://x.y/', '| ', '\n\n'))
    .map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(syntax, syntax, syntax, fc.integer({ min: 1, max: 60 }), (a, b, c, length) => {
      const source = `${a}||Z${b}Z||${c}`;
      expect(JSON.stringify(parse(source)) + plainText(source, length)).not.toContain('Z');
    }),
    { seed: 13, numRuns: 500 },
  );
});

test('a preview hides spoilers, drops formatting and says when it is cut', () => {
  expect(plainText('# Triggers\n- ||dogs||\n- **rain**')).toBe('Triggers\n• [Spoiler]\n• rain');
  expect(plainText('word '.repeat(1_000_000), 12)).toBe('word word…');
});

test('a fold never splits an emoji', () => {
  expect(foldedStart('😀😀😀', { characters: 3, lines: 9 })).toBe('😀');
});

test('styles nested thousands deep give a shallow tree', () => {
  const stars = '**'.repeat(4000);
  expect(JSON.stringify(parse(`${stars}deep${stars}`)).length).toBeLessThan(1000);
});

test('a mention is the longest known name, and never part of a word or an address', () => {
  const isName = (name) => ['Ash', 'Ash Lee'].includes(name);
  const pieces = splitMentions('@Ash Lee, @Ashley, me@Ash and @Ash!', isName);
  expect(pieces.map(({ name }) => name).filter(Boolean)).toEqual(['Ash Lee', 'Ash']);
  expect(pieces.map((piece) => piece.text).join('')).toBe('@Ash Lee, @Ashley, me@Ash and @Ash!');
});
