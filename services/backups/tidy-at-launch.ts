import type { Context } from '../context';
import { inFileTurn } from './file-turns';
import { finishDeletingAllData } from './wipe.service';
import { FOLDERS } from '../device/file-store';
import { sweepPhotos } from '../members/photo.service';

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
