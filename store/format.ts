import { deviceCountry, deviceUses24HourClock } from '@/services/device/region';
import { type Formatter, formatterFor, setRegion } from '@/utils/formatter';

import { useSettings } from './settings';

setRegion({ country: deviceCountry(), uses24HourClock: deviceUses24HourClock() });

/** Asked for here, a formatter is sure to know the device's region. */
export const formatterInLanguage = formatterFor;

/** For text that is made outside any screen. */
export function currentFormat(): Formatter {
  return formatterFor(useSettings.getState().language);
}
