// Writes the names of countries in our languages from Node's Unicode CLDR data: Hermes has none.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGES } from '@/types/settings';

// Codes that CLDR names but that are no place to live in: unions, test codes, uninhabited land.
const NOT_COUNTRIES = 'AC AQ BV CP CQ DG EA EU EZ HM IC QO TA UN XA XB ZZ'.split(' ');
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const nameIn = (language: string, code: string): string | undefined =>
  new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }).of(code);
const isCurrent = (code: string): boolean => new Intl.Locale(`und-${code}`).region === code;

const codes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).filter(
  (code) => nameIn('en', code) && isCurrent(code) && !NOT_COUNTRIES.includes(code),
);
const names = LANGUAGES.map((language) => [
  language,
  Object.fromEntries(codes.map((code) => [code, nameIn(language, code)])),
]);
// In the language most spoken there, for the search.
const ownName = (code: string): string | undefined =>
  nameIn(new Intl.Locale(`und-${code}`).maximize().language, code);
const own = Object.fromEntries(codes.map((code) => [code, ownName(code)]));
writeFileSync(
  join(__dirname, '../locales/countries.json'),
  `${JSON.stringify({ ...Object.fromEntries(names), own }, null, 2)}\n`,
);
