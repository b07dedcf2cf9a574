import type { Context } from '../context';
import { inFileTurn } from './file-turns';
import { compactCopy, listCopies } from '../database/copies';
import { mayHoldDeletedText } from '../database/copy-names';

/**
 * Rewrites the copies that release 1 made, so that their free pages hold no deleted text. Each has
 * a turn of its own, and one that fails stays as it is until the next launch.
 */
export async function cleanOldCopies({ db, files }: Context): Promise<void> {
  for (const copy of (await listCopies(files)).filter(mayHoldDeletedText)) {
    await inFileTurn(files, async () => {
      await compactCopy(files, copy, await db.withDriver(async (driver) => driver));
    }).catch(() => undefined);
  }
}
