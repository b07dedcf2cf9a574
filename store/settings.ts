import { create } from 'zustand';

import { applyWording } from '@/locales/i18n';
import type { Context } from '@/services/context';
import { deviceCountry, deviceLanguage } from '@/services/device/region';
import { declareLanguage } from '@/services/device/screen-reader';
import { getSettings, updateSettings } from '@/services/settings/settings.service';
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';

import { queryClient } from './query-cache';
import { attempt, run } from './run-service';

const DEVICE_DEFAULTS = {
  ...DEFAULT_SETTINGS,
  language: deviceLanguage(),
  country: deviceCountry(),
};

/** The stored settings; until the database answers, the defaults for this device. */
export const useSettings = create<Settings>(() => DEVICE_DEFAULTS);

function showWording(settings: Settings): void {
  applyWording(settings);
  declareLanguage(settings.language);
  // Lists are sorted by the language.
  void queryClient.invalidateQueries();
}

showWording(DEVICE_DEFAULTS);
useSettings.subscribe((settings, before) => {
  const wording = ['language', 'memberWord', 'customWordSingular', 'customWordPlural'] as const;
  if (wording.some((key) => settings[key] !== before[key])) showWording(settings);
});

export async function loadSettings(context: Context): Promise<void> {
  useSettings.setState(await getSettings(context, DEVICE_DEFAULTS));
}

/** Shows the change at once, and takes it back if it could not be stored. */
export async function changeSettings(changes: Partial<Settings>): Promise<boolean> {
  useSettings.setState(changes);
  const { ok } = await run(updateSettings, changes);
  if (!ok) await attempt(loadSettings);
  return ok;
}
