import { useEffect, useState } from 'react';

import { MINUTE } from '@/constants/time';
import type { PermissionState } from '@/services/device/permission';
import { weatherSource } from '@/services/device/weather-source';
import {
  getStoredWeather,
  refreshWeather,
  setWeatherEnabled,
} from '@/services/home-cards/weather.service';
import { attempt, run } from '@/store/run-service';
import type { WeatherReading } from '@/types/weather';

import { useData } from './use-data';
import { useDeviceQuery } from './use-device-query';
import { askPermission, usePermission } from './use-permission';

/** How often to see whether the stored value has grown old. */
const LOOK_EVERY = 5 * MINUTE;

type Weather = {
  location: PermissionState | undefined;
  reading: WeatherReading | null;
  unit: 'celsius' | 'fahrenheit';
};

/** `_isOnline` only makes a change of connection a new question: the service looks for itself. */
async function refresh(location: PermissionState | undefined, _isOnline: boolean): Promise<null> {
  if (location === 'granted') await attempt(refreshWeather, weatherSource);
  return null;
}

/** The stored weather, which is kept fresh for as long as its screen shows. */
export function useWeather(): Weather {
  const location = usePermission('location');
  const [isOnline, setOnline] = useState(true);
  useEffect(() => weatherSource.onConnectionChange(setOnline), []);
  useDeviceQuery(refresh, [location, isOnline], LOOK_EVERY);
  return {
    location,
    reading: useData(getStoredWeather).data ?? null,
    unit: weatherSource.prefersFahrenheit() ? 'fahrenheit' : 'celsius',
  };
}

/** If location is then denied, the weather stays on and idle. */
export async function turnWeather(on: boolean): Promise<void> {
  const { ok } = await run(setWeatherEnabled, on);
  if (ok && on) await askPermission('location');
}
