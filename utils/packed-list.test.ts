import fc from 'fast-check';

import { PackedList, toChange } from './packed-list';

const packed = (records) => {
  const list = new PackedList();
  for (const record of records) list.push(record);
  return list;
};

it('gives back what was put in, whatever the values and wherever a block ends', () => {
  const value = fc.oneof(
    fc.double(),
    fc.maxSafeInteger(),
    fc.string(),
    fc.constantFrom(null, true),
  );
  const lengths = fc.constantFrom(0, 1, 999, 1000, 1001, 2500);
  fc.assert(
    fc.property(fc.array(value, { minLength: 1 }), lengths, (values, length) => {
      const records = Array.from({ length }, (_, index) => ({
        time: 1.8e12 + index,
        mixed: values[index % values.length],
        alike: values[0],
        rare: index === 1500 ? 'here' : null,
        ...(index % 700 === 1 && { extra: index }),
      }));
      const list = packed(records);
      expect([...list]).toEqual(records);
      expect(list.at(length)).toBeUndefined();
    }),
    { seed: 3, numRuns: 20 },
  );
});

it('keeps a change, also to a record whose block fills later', () => {
  const list = packed([{ count: 0 }]);
  toChange(list, 0).count = 7;
  for (let count = 1; count <= 1000; count++) list.push({ count });
  toChange(list, 0).count++;
  expect([list.at(0), list.at(1)]).toEqual([{ count: 8 }, { count: 1 }]);
});
