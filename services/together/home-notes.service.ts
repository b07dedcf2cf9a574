import { desc, eq, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { waitsFor } from './note-waiting';
import { previewOf } from './preview';
import { frontEntries, notes } from '../database/schema';

const PINNED_SHOWN = 3;

export type HomeNotes = {
  /** For those fronting, the primary first. With no member among them, null stands for anyone. */
  unread: { memberId: string | null; count: number }[];
  /** The newest few. */
  pinned: { id: string; preview: string }[];
  pinnedCount: number;
};

export function getHomeNotes({ db }: Context): Promise<HomeNotes> {
  return db.read(async ({ orm }) => {
    const fronters = await orm
      .select({
        memberId: frontEntries.memberId,
        count: sql<number>`(SELECT count(*) FROM notes
          WHERE ${waitsFor(sql`front_entries.member_id`)})`,
        isMember: sql<number>`(SELECT NOT is_custom_front FROM members
          WHERE members.id = front_entries.member_id)`,
      })
      .from(frontEntries)
      .where(sql`end_at IS NULL`)
      .orderBy(sql`is_primary DESC, start_at`);
    const unread = fronters.some(({ isMember }) => isMember)
      ? fronters.map(({ memberId, count }) => ({ memberId, count }))
      : [{ memberId: null, count: await orm.$count(notes, waitsFor(null)) }];

    const isPinned = eq(notes.pinned, true);
    const pinned = await orm
      .select({ id: notes.id, preview: previewOf(notes.body) })
      .from(notes)
      .where(isPinned)
      .orderBy(desc(notes.createdAt))
      .limit(PINNED_SHOWN);
    const pinnedCount =
      pinned.length < PINNED_SHOWN ? pinned.length : await orm.$count(notes, isPinned);
    return { unread: unread.filter(({ count }) => count > 0), pinned, pinnedCount };
  });
}
