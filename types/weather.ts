import type { Instant } from './model';

export type Place = { latitude: number; longitude: number };

/** `code` is a WMO weather code. */
export type Conditions = { celsius: number; code: number };

/** All that is stored of the weather. The place is not. */
export type WeatherReading = Conditions & { readAt: Instant };
