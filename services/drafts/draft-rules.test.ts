import fc from 'fast-check';

import { findChanges, restoreDraft } from './draft-rules';

const fields = {
  name: { kind: 'line', label: 'Name' },
  helps: { kind: 'text', label: 'What helps' },
  color: { kind: 'choice', label: 'Colour' },
  groupIds: { kind: 'list', label: 'Groups' },
  options: { kind: 'list', label: 'Options', itemKey: 'id' },
  authorId: { kind: 'suggested', label: 'From' },
} as const;
const blank = { name: '', helps: '', color: 'red', groupIds: [], options: [], authorId: 'ash' };

/** Leaves the form with `typed` changed, and opens it after `meanwhile` was stored. */
function reopen(start, typed, meanwhile = {}, chosen?) {
  const stored = { ...blank, ...start };
  const changes = findChanges({ ...stored, ...typed }, stored, fields);
  return changes && restoreDraft({ changes }, { ...stored, ...meanwhile }, fields, chosen);
}

test('spaces, blank rows, the order of ticks and an author alone are no draft', () => {
  const typed = { helps: ' \n', options: [{ id: null, label: '' }], groupIds: ['b', 'a'] };
  expect(reopen({ groupIds: ['a', 'b'] }, { ...typed, authorId: 'bo' })).toBeUndefined();
});

test('words keep their author through a switch, unless another was just chosen', () => {
  expect(reopen({}, { helps: 'Tea' }, { authorId: 'bo' })).toMatchObject({
    values: { helps: 'Tea', authorId: 'ash' },
    changed: ['What helps', 'From'],
    merged: [],
  });
  expect(reopen({}, { helps: 'Tea' }, { authorId: 'bo' }, ['authorId']).values.authorId).toBe('bo');
});

test('an option that got votes meanwhile is not removed', () => {
  const [soup, rice] = ['soup', 'rice'].map((id) => ({ id, label: id, voterIds: [] }));
  const voted = [soup, { ...rice, voterIds: ['ash', 'bo'] }];
  expect(
    reopen({ options: [soup, rice] }, { options: [soup] }, { options: voted }),
  ).toBeUndefined();
});

test('text that a merge brought stays beside the edit, and the notice says so', () => {
  expect(
    reopen({ helps: 'Tea' }, { helps: 'Green tea' }, { helps: 'Tea\n\nA walk' }),
  ).toMatchObject({ values: { helps: 'Green tea\n\nA walk' }, merged: ['What helps'] });
  expect(reopen({ name: 'Sam' }, { name: 'Sammy' }, { name: 'Samuel' }).values.name).toBe(
    'Sammy, Samuel',
  );
});

test('a new order stays, with an item added meanwhile', () => {
  const options = (ids) => ({ options: [...ids].map((id) => ({ id, label: id })) });
  expect(reopen(options('abc'), options('cab'), options('abxc')).values).toMatchObject(
    options('cabx'),
  );
});

test('a draft of the first release loses no text and removes nothing', () => {
  const now = { ...blank, helps: 'Tea\nA walk', groupIds: ['kids'] };
  const old = { helps: 'Tea\nMusic', groupIds: ['adults'], color: 'blue', authorId: 'bo' };
  expect(restoreDraft(old, now, fields).values).toEqual({
    ...blank,
    ...old,
    helps: 'Tea\nMusic\nA walk',
    groupIds: ['adults', 'kids'],
  });
  expect(restoreDraft({ ...blank, authorId: 'bo' }, blank, fields)).toBeUndefined();
});

test('whatever changed meanwhile, neither side loses what it added', () => {
  const words = fc.shuffledSubarray([...'abcdef']);
  const option = (id) =>
    fc.record({ id: fc.constant(id), label: fc.constantFrom('x', 'y', 'z'), votes: fc.nat(1) });
  const record = fc.record({
    helps: words.map((lines) => lines.join('\n')),
    color: fc.constantFrom('red', 'green', 'blue'),
    groupIds: words,
    options: words.chain((ids) => fc.tuple(...ids.map(option))),
  });
  const piecesOf = ({ helps, groupIds }) => [
    ...helps.split('\n').filter(Boolean),
    ...groupIds.map((id) => `group ${id}`),
  ];
  const optionIn = ({ options }, wanted) => options.find(({ id }) => id === wanted);

  fc.assert(
    fc.property(record, record, record, (start, edited, now) => {
      // A form cannot change votes.
      const options = edited.options.map((row) => ({
        ...row,
        votes: optionIn(start, row.id)?.votes ?? optionIn(now, row.id)?.votes ?? 0,
      }));
      const typed = { ...edited, options };
      const shown = reopen(start, typed, now)?.values ?? now;

      const [before, mine, theirs] = [start, typed, now].map(piecesOf);
      const expected = [...new Set([...mine, ...theirs])].filter(
        (piece) => !before.includes(piece) || (mine.includes(piece) && theirs.includes(piece)),
      );
      expect(piecesOf(shown).sort()).toEqual(expected.sort());
      expect(shown.color).toBe(now.color === start.color ? typed.color : now.color);
      for (const side of [typed, now]) {
        for (const { id, label } of side.options)
          if (label !== optionIn(start, id)?.label)
            expect(optionIn(shown, id).label).toContain(label);
      }
      for (const { id, votes } of now.options)
        if (votes !== optionIn(start, id)?.votes) expect(optionIn(shown, id).votes).toBe(votes);
      // With nothing stored meanwhile, the form comes back as it was left.
      const untouched = reopen(start, typed)?.values ?? start;
      expect([untouched.helps, untouched.options]).toEqual([typed.helps, typed.options]);
    }),
    { seed: 15, numRuns: 1000 },
  );
});
