import { createQueue } from '@/utils/queue';

import type { Context } from '../context';
import { prepareStatistics } from './stats.service';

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
