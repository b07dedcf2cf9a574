import { getCalendars, getLocales } from 'expo-localization';

import { type Language, LANGUAGES } from '@/types/settings';

/** The first of the phone's languages that we speak. */
export function deviceLanguage(): Language {
  for (const { languageCode } of getLocales()) {
    const spoken = LANGUAGES.find((language) => language.split('-')[0] === languageCode);
    if (spoken) return spoken;
  }
  return 'en';
}

export function deviceCountry(): string {
  const region = getLocales().find(({ regionCode }) => /^[A-Z]{2}$/.test(regionCode ?? ''));
  return region?.regionCode ?? '';
}

/** Unlike `Date`, which Hermes can keep in the zone that the app was started in. */
export function deviceTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

export function deviceUses24HourClock(): boolean | null {
  return getCalendars()[0].uses24hourClock;
}
