import COUNTRIES from '@/locales/countries.json';
import type { Language } from '@/types/settings';

import { compareText } from './text';

export function countryName(code: string, language: Language): string | undefined {
  const names: Record<string, string> = COUNTRIES[language];
  return names[code];
}

export function listCountries(language: Language): { code: string; name: string }[] {
  return Object.entries(COUNTRIES[language])
    .map(([code, name]) => ({ code, name }))
    .sort((a, b) => compareText(a.name, b.name));
}
