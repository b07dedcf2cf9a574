import { MINUTE, SECOND } from '@/constants/time';
import type { Place, WeatherReading } from '@/types/weather';

import type { Context } from '../context';
import type { WeatherSource } from '../device/weather-source';
import { readLocalState, writeLocalState } from '../settings/local-state.service';
import { getSettings, readSettings, writeSettings } from '../settings/settings.service';

const KEY = 'weather';
/** Open-Meteo's current conditions change every quarter of an hour. */
const WEATHER_FRESH_FOR = 15 * MINUTE;
/** A phone that has no position can search without end. */
export const LOCATE_TIMEOUT = 20 * SECOND;

export function getStoredWeather({ db }: Context): Promise<WeatherReading | null> {
  return db.read((session) => readLocalState<WeatherReading>(session, KEY));
}

/** Turning the weather off also forgets its last value. */
export function setWeatherEnabled({ db }: Context, weatherEnabled: boolean): Promise<void> {
  return db.write(async (session) => {
    await writeSettings(session, { weatherEnabled });
    if (!weatherEnabled) await writeLocalState(session, KEY, null);
  });
}

function locate(source: WeatherSource): Promise<Place> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No position')), LOCATE_TIMEOUT);
    source
      .locate()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Stores a new value if the weather is on, location is allowed and the last value is old. Offline,
 * slow or refused, it leaves the last value as it is.
 */
export async function refreshWeather(context: Context, source: WeatherSource): Promise<void> {
  const isOn = async (): Promise<boolean> => (await getSettings(context)).weatherEnabled;
  if (!(await isOn()) || (await source.permissionState()) !== 'granted') return;

  const age = context.now() - ((await getStoredWeather(context))?.readAt ?? -Infinity);
  if ((age >= 0 && age < WEATHER_FRESH_FOR) || !(await source.isOnline())) return;

  // The weather can be turned off, or all data deleted, during either wait.
  const place = await locate(source).catch(() => null);
  if (!place || !(await isOn())) return;
  const conditions = await source.conditionsAt(place).catch(() => null);
  if (!conditions) return;
  await context.db.write(async (session) => {
    if (!(await readSettings(session)).weatherEnabled) return;
    await writeLocalState(session, KEY, { ...conditions, readAt: context.now() });
  });
}
