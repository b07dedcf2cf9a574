import type { Session } from '@/services/database/database';
import { USUAL_CACHE } from '@/services/database/driver';

/** SQLite sorts in as much memory again as its cache has, and an import has little to spare. */
export async function withSmallCache({ rows }: Session, work: () => Promise<void>): Promise<void> {
  await rows('PRAGMA cache_size = -6000');
  try {
    await work();
  } finally {
    await rows(USUAL_CACHE);
  }
}
