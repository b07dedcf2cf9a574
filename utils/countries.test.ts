import { listCountries, searchCountries } from './countries';

const find = (search, language = 'en') =>
  searchCountries(listCountries(language, 'FR'), search).map(({ code }) => code);

test.each([
  ['UK', 'GB'],
  ['England', 'GB'],
  ['America', 'US'],
  ['u.s.a.', 'US'],
  ['us', 'US'],
  ['Turkey', 'TR'],
  ['Holland', 'NL'],
  ['Deutschland', 'DE'],
  ['suomi', 'FI'],
  ['日本', 'JP'],
  ['etats unis', 'US'],
  ['Niger', 'NE'],
  ['zealand ', 'NZ'],
])('"%s" finds %s first, whatever the language', (search, code) => {
  expect([find(search)[0], find(search, 'de')[0]]).toEqual([code, code]);
});

test('weaker matches follow, and with no search the present country leads', () => {
  expect(find('UK').slice(0, 2)).toEqual(['GB', 'UA']);
  expect(find('').slice(0, 2)).toEqual(['FR', 'AF']);
  expect(find('Atlantis')).toEqual([]);
});
