import { COUNTRY_ALIASES } from '@/constants/crisis/country-aliases';
import COUNTRIES from '@/locales/countries.json';
import type { Language } from '@/types/settings';

import { compareText, foldText } from './text';

export type Country = { code: string; name: string };

/** By language, and under `own` as each country writes it. */
const NAMES: Record<Language | 'own', Record<string, string>> = COUNTRIES;

export function countryName(code: string, language: Language): string | undefined {
  return NAMES[language][code];
}

/** In alphabetical order, after the present one. */
export function listCountries(language: Language, presentCode: string): Country[] {
  const isOther = ({ code }: Country): number => Number(code !== presentCode);
  return Object.entries(NAMES[language])
    .map(([code, name]) => ({ code, name }))
    .sort((a, b) => isOther(a) - isOther(b) || compareText(a.name, b.name));
}

// "U.S.A.", "EE. UU." and "Etats Unis" are all found.
const lettersOf = (text: string): string => foldText(text).replace(/[\s.'-]/g, '');

/** 0 for the best kind of match, and -1 for none. */
function rankOf({ code, name }: Country, wanted: string): number {
  const shown = lettersOf(name);
  const otherNames = Object.values(NAMES).map((names) => names[code] ?? '');
  const known = [...otherNames, ...(COUNTRY_ALIASES[code] ?? [])].map(lettersOf);
  return [
    known.includes(wanted) || code.toLowerCase() === wanted,
    shown.startsWith(wanted),
    known.some((other) => other.startsWith(wanted)),
    shown.includes(wanted),
    // Fewer letters are inside some name of nearly every country.
    wanted.length > 3 && known.some((other) => other.includes(wanted)),
  ].indexOf(true);
}

/** By code, by name in any of our languages or the country's own, or by an everyday name. */
export function searchCountries(countries: Country[], search: string): Country[] {
  const wanted = lettersOf(search);
  if (!wanted) return countries;
  return countries
    .map((country, place) => ({ country, place, rank: rankOf(country, wanted) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || a.place - b.place)
    .map(({ country }) => country);
}
