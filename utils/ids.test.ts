import fc from 'fast-check';

import { createIdSource, IdPlaces } from './ids';

it('finds the place of any id, as a Map does', () => {
  const newId = createIdSource('3ed2086a-8551-44d0-8c55-b069000186fc');
  const counted = Array.from({ length: 600 }, newId);
  const other = fc.array(fc.stringMatching(/^[0aAg]{0,4}$/), { size: 'medium' });
  fc.assert(
    fc.property(other, other, (present, asked) => {
      const [places, map] = [new IdPlaces(), new Map()];
      [...present, ...counted].forEach((id, place) => {
        places.set(id, place);
        map.set(id, place);
      });
      const ids = [...present, ...asked, ...counted, newId(), null, 5];
      expect(ids.map((id) => places.get(id))).toEqual(ids.map((id) => map.get(id)));
    }),
    { seed: 5, numRuns: 30 },
  );
});
