import fc from 'fast-check';

import { Pace } from './pace';
import { sortByTime } from './sort-by-time';

it('sorts like the built-in stable sort', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: -5, max: 20 }), { size: 'medium' }),
      async (times) => {
        const items = times.map((time, place) => ({ time, place }));
        const sorted = await sortByTime(items, ({ time }) => time, new Pace());
        expect(sorted).toEqual([...items].sort((a, b) => a.time - b.time));
      },
    ),
    { seed: 1 },
  ));
