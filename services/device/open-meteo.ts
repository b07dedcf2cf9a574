import { z } from 'zod';

import { SECOND } from '@/constants/time';
import type { Conditions, Place } from '@/types/weather';

import { UNCACHED } from './uncached';

const WEATHER_TIMEOUT = 8 * SECOND;

const answerSchema = z.object({
  current: z.object({ temperature_2m: z.number(), weather_code: z.number() }),
});

/** The app's only request. The place is rounded here, so that no caller can send a finer one. */
export async function askOpenMeteo(origin: string, place: Place): Promise<Conditions> {
  const query = `latitude=${place.latitude.toFixed(1)}&longitude=${place.longitude.toFixed(1)}`;
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), WEATHER_TIMEOUT);
  try {
    const response = await fetch(
      `${origin}/v1/forecast?${query}&current=temperature_2m,weather_code`,
      { ...UNCACHED, credentials: 'omit', redirect: 'error', signal: abort.signal },
    );
    if (!response.ok) throw new Error(`Open-Meteo answered ${response.status}`);
    const { current } = answerSchema.parse(await response.json());
    return { celsius: current.temperature_2m, code: current.weather_code };
  } finally {
    clearTimeout(timer);
  }
}
