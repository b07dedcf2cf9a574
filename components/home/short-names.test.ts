import { shortenNames } from './short-names';

const shorten = (...labels) =>
  shortenNames(labels.map((label) => ({ label, isCustomFront: label === 'Not sure who' })));

test('a short name is the first word, with its decoration; a custom front stays whole', () => {
  expect(shorten('Remy Ito', '✦ Wren Li', 'Not sure who')).toEqual([
    'Remy',
    '✦ Wren',
    'Not sure who',
  ]);
});

test('those who share a first name get as much more as tells them apart', () => {
  expect(shorten('Anaïs Castro', 'Anaïs Cole', 'Anaïs Park')).toEqual([
    'Anaïs Ca.',
    'Anaïs Co.',
    'Anaïs P.',
  ]);
  expect(shorten('Bo', 'Bo Lund', 'Kai (he/him)', 'Kai (she/her)')).toEqual([
    'Bo',
    'Bo L.',
    'Kai h.',
    'Kai s.',
  ]);
});
