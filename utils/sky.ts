const CODES = {
  clear: [0, 1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  rain: [61, 63, 65, 80, 81, 82],
  freezingRain: [56, 57, 66, 67],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
};

export type Sky = keyof typeof CODES;

/** The word for one of the WMO weather codes that Open-Meteo uses; null for any other. */
export function skyOf(code: number): Sky | null {
  return (Object.keys(CODES) as Sky[]).find((sky) => CODES[sky].includes(code)) ?? null;
}

export function wholeDegrees(celsius: number, unit: 'celsius' | 'fahrenheit'): number {
  // Adding zero turns -0, which would be written with its sign, into 0.
  return Math.round(unit === 'celsius' ? celsius : celsius * 1.8 + 32) + 0;
}
