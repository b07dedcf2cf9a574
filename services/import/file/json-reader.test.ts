import fc from 'fast-check';

import { Pace } from '@/utils/pace';

import { JsonReader } from './json-reader';

function read(text, pieceLength) {
  async function* pieces() {
    for (let at = 0; at < text.length; at += pieceLength) yield text.slice(at, at + pieceLength);
  }
  return new JsonReader(pieces(), new Pace()).value();
}

// Text and nested records that look like the edge between two records.
const DECOYS = ['},{"id":', '\\', '"],[{', { id: 1 }, [{ id: 1 }, { id: 2 }], 'x'.repeat(9000)];

it('reads a long document as JSON.parse does, however it is indented and cut', async () => {
  const value = fc.oneof(fc.jsonValue({ maxDepth: 3 }), fc.constantFrom(...DECOYS));
  const item = fc.oneof(fc.record({ id: value, more: value }), value);
  const property = fc.asyncProperty(
    fc.array(item, { minLength: 1 }),
    fc.constantFrom('', '\t', '  '),
    fc.integer({ min: 1000, max: 300_000 }),
    async (items, indent, pieceLength) => {
      const times = Math.ceil(150_000 / JSON.stringify(items).length);
      const list = Array(times).fill(items).flat();
      const text = JSON.stringify({ list, none: [], inner: { list, empty: {} } }, null, indent);
      expect(JSON.stringify(await read(text, pieceLength))).toBe(JSON.stringify(JSON.parse(text)));
    },
  );
  await fc.assert(property, { numRuns: 20, seed: 1 });
});

describe('a long document', () => {
  const text = JSON.stringify({ list: Array(30_000).fill({ id: 'a,b', at: 12 }), last: true });

  it.each([200_001, 200_005, 200_012, text.length - 3, text.length - 1])(
    'is cut short at %i characters',
    (length) => expect(read(text.slice(0, length), 5000)).rejects.toThrow('cutShort'),
  );

  it.each([
    ['}],', '},],'],
    ['}],', '}},'],
    ['"last":', '"last"'],
    ['"last"', '7 '],
    ['true}', 'true,}'],
  ])('is broken with %s as %s', (right, wrong) =>
    expect(read(text.replace(right, wrong), 5000)).rejects.toThrow('brokenJson'),
  );

  it('keeps a key named __proto__ as data', async () => {
    const json = await read(text.replace('"list"', '"__proto__"'), 5000);
    expect(Object.keys(json)).toEqual(['__proto__', 'last']);
  });
});

it.each([
  ['objects', `${'{"a":'.repeat(100)}1${'}'.repeat(100)}`],
  ['lists', `${'['.repeat(100)}${']'.repeat(100)}`],
  ['lists in a record', `{"id":${'['.repeat(100)}${']'.repeat(100)}}`],
  ['objects beside numbers', `${'1,'.repeat(100)}${'{"a":'.repeat(100)}1${'}'.repeat(100)}`],
])('refuses %s nested too deep among the flat records of a long list', (_, deep) => {
  const flat = '{"id":1},'.repeat(10_000);
  return expect(read(`[${flat}${deep},${flat}0]`, 5000)).rejects.toThrow('tooDeep');
});

it('reads records that are each longer than its usual window', async () => {
  const list = Array.from({ length: 9 }, (_, id) => ({ id, photo: 'x'.repeat(id * 40_000) }));
  expect(await read(JSON.stringify(list), 16_000)).toEqual(list);
});
