import fc from 'fast-check';

import { cutText, searchMatcher, textLength } from './text';

test.each([
  ['ash', 'Ａｓｈ'],
  ['ash', '𝓐𝓼𝓱'],
  ['ash', 'ᴀꜱʜ'],
  ['zoe', 'Zoë 🌙'],
  ['soren', 'Søren'],
  ['ŁUCJA', 'lucja'],
  ["d'arcy", 'D’Arcy'],
])('searching "%s" finds "%s"', (search, name) => {
  expect(searchMatcher(search)(name)).toBe(true);
  expect(searchMatcher(search)('Wren')).toBe(false);
});

test.each(['🏳️‍🌈', '🐈‍⬛', '🇧🇷', '👍🏽', 'e\u0301', '\u1112\u1161\u11ab'])(
  'a cut never splits %s',
  (character) => {
    const text = `ab${character}${character}`;
    expect(cutText(text, 1 + textLength(character))).toBe('ab');
    expect(cutText(text, 2 + textLength(character))).toBe(`ab${character}`);
  },
);

test('a cut is the longest run of whole characters that fits', () => {
  const pieces = fc.array(fc.constantFrom('a', 'é', '🌙', '🏳️‍🌈', '🇧🇷', '👍🏽'), { maxLength: 20 });
  fc.assert(
    fc.property(pieces, fc.nat(30), (characters, max) => {
      const fitting = characters.filter(
        (_, i) => textLength(characters.slice(0, i + 1).join('')) <= max,
      );
      expect(cutText(characters.join(''), max)).toBe(fitting.join(''));
    }),
    { seed: 1 },
  );
});
