import { createQueue } from '@/utils/queue';

import { readLastSettings, writeLastSettings } from './database/last-settings';
import type { Context } from './device/context';
import { FOLDERS } from './device/file-store';
import { inFileTurn } from './file-turns';
import { sweepPhotos } from './photo.service';
import { getSettings } from './settings.service';
import { prepareStatistics } from './stats.service';
import { finishDeletingAllData } from './wipe.service';

/** Removes what an earlier run left behind. Only for launch, when no temporary file is in use. */
export async function tidyAtLaunch(context: Context): Promise<void> {
  const { files } = context;
  await inFileTurn(files, async () => {
    await files.remove(FOLDERS.temporary);
    await files.clearCaches();
    await sweepPhotos(context);
  });
  await finishDeletingAllData(context);
}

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

/** After an import, a restore or a merge, which can change years of history. Returns how to stop. */
export function keepStatisticsReady(context: Context): () => void {
  const queue = createQueue();
  return context.db.onChange((tables) => {
    if (!tables.has('front_entries') || !(tables.has('import_links') || tables.has('members')))
      return;
    // What is not counted now is counted at the first look.
    queue(() => prepareStatistics(context)).catch(() => undefined);
  });
}
