import type { Database } from '@/services/database/database';
import { TABLE_OF } from '@/services/records/import-links.service';

// What users record. Settings, unsent text and anything derived are no part of a plan.
const RECORD_TABLES = [
  ...Object.values(TABLE_OF),
  ...['group_members', 'note_reads', 'poll_options', 'poll_votes'],
  ...['safety_plan', 'crisis_message', 'import_links'],
];

/** Gives a test of whether any record has been written since this call. */
export function watchRecords(db: Database): () => boolean {
  let changed = false;
  const stop = db.onChange((tables) => {
    changed = RECORD_TABLES.some((table) => tables.has(table));
    if (changed) stop();
  });
  return () => changed;
}
