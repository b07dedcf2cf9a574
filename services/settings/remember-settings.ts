import { createQueue } from '@/utils/queue';

import type { Context } from '../context';
import { getSettings } from './settings.service';
import { readLastSettings, writeLastSettings } from '../database/last-settings';

/** Brings the file that stands in for the settings, while the database will not open, up to date. */
export async function rememberSettings(context: Context): Promise<void> {
  const settings = await getSettings(context);
  // Before the first launch is done nothing is there to lose, unless a lock guards old backups.
  const wanted = settings.firstLaunchDone || settings.biometricLock ? settings : null;
  const stored = await readLastSettings(context.files);
  if (JSON.stringify(stored) !== JSON.stringify(wanted)) {
    await writeLastSettings(context.files, wanted);
  }
}

/** Does so now and after every change of a setting. Returns how to stop. */
export function keepRememberingSettings(context: Context): () => void {
  const queue = createQueue();
  // A write that fails is made up for at the next change or launch.
  const remember = (): void => void queue(() => rememberSettings(context)).catch(() => undefined);
  remember();
  return context.db.onChange((tables) => {
    if (tables.has('settings')) remember();
  });
}
