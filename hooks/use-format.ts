import { deviceCountry, deviceUses24HourClock } from '@/services/device/region';
import { type Formatter, formatterFor, setRegion } from '@/utils/formatter';

import { useSettings } from './use-settings';

setRegion({ country: deviceCountry(), uses24HourClock: deviceUses24HourClock() });

/** For text that is made outside any screen. */
export function currentFormat(): Formatter {
  return formatterFor(useSettings.getState().language);
}

export function useFormat(): Formatter {
  return formatterFor(useSettings((settings) => settings.language));
}
