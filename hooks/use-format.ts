import { deviceCountry, deviceUses24HourClock } from '@/services/device/region';
import type { Language } from '@/types/settings';
import { createFormatter, type Formatter } from '@/utils/formatter';

import { useSettings } from './use-settings';

const formatters = new Map<Language, Formatter>();

function formatterFor(language: Language): Formatter {
  let formatter = formatters.get(language);
  if (!formatter) {
    // English in Ireland and English in the US write dates differently.
    const locale = language.includes('-')
      ? language
      : [language, deviceCountry()].filter(Boolean).join('-');
    formatter = createFormatter(locale, deviceUses24HourClock());
    formatters.set(language, formatter);
  }
  return formatter;
}

/** For text that is made outside any screen. */
export function currentFormat(): Formatter {
  return formatterFor(useSettings.getState().language);
}

export function useFormat(): Formatter {
  return formatterFor(useSettings((settings) => settings.language));
}
