import type { Database } from '@/services/database/database';
import { RECORD_TABLES } from '@/services/records/registry';

// Settings, unsent text and anything derived are no part of a plan.
const WATCHED = [...RECORD_TABLES, 'import_links', 'import_files'];

/** Gives a test of whether any record has been written since this call. */
export function watchRecords(db: Database): () => boolean {
  const before = db.countChanges(WATCHED);
  return () => db.countChanges(WATCHED) > before;
}
