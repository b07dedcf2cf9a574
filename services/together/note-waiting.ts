import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** No member that the note is meant for has read it. One for an archived member rests. */
const WAITS_FOR_ANYONE = sql`(NOT notes.settled
  AND NOT EXISTS (SELECT 1 FROM members WHERE members.id = notes.to_member_id AND members.archived)
  AND NOT EXISTS (SELECT 1 FROM note_reads WHERE note_reads.note_id = notes.id
    AND (notes.to_member_id IS NULL OR note_reads.member_id = notes.to_member_id)))`;

/**
 * Whether a note is waiting for a reader, or with null, for anyone. One to everyone waits for all
 * but its author and custom fronts; one that a member addressed to themselves does wait, as a
 * reminder.
 */
export function waitsFor(reader: SQLWrapper | string | null): SQL {
  if (reader === null) return WAITS_FOR_ANYONE;
  return sql`(NOT notes.settled
    AND (notes.to_member_id IS ${reader} OR (notes.to_member_id IS NULL
      AND notes.author_id IS NOT ${reader}
      AND EXISTS (SELECT 1 FROM members WHERE members.id = ${reader} AND NOT is_custom_front)))
    AND NOT EXISTS (SELECT 1 FROM note_reads
      WHERE note_reads.note_id = notes.id AND note_reads.member_id = ${reader}))`;
}
