import type { Instant, TimeRange } from '@/types/model';
import { Pace } from '@/utils/pace';

import { pagesOf } from './blocks';
import { type Entries, readBegunIn } from './entries';
import { findUnkept, keep, readKept } from './kept';
import type { Selection } from './selection';
import type { Database, Session } from '../database/database';

// A page is the entries that begin in one block, kept as one value, which is read many times
// faster than their rows.

/** How long a tap may have to wait for the database while pages are made. */
const LONGEST_TURN_MS = 30;

/** The entries that begin in a range, by their start. A page brings its others along. */
export async function readThroughPages(
  session: Session,
  { range, firstStart }: Selection,
  now: Instant,
): Promise<Entries[]> {
  const blocks = pagesOf(range, firstStart, now);
  const pages = await readKept<Entries>(session, blocks, 'page');
  const parts: Entries[] = [];
  let reached = range.from;
  const readRowsUpTo = async (to: Instant): Promise<void> => {
    if (reached < to) parts.push(await readBegunIn(session, { from: reached, to }));
  };
  for (const [index, block] of blocks.entries()) {
    const page = pages[index];
    if (!page) continue;
    await readRowsUpTo(block.from);
    parts.push(page);
    reached = block.to;
  }
  await readRowsUpTo(range.to);
  return parts;
}

export function findMissingPages(
  session: Session,
  { range, firstStart }: Selection,
  now: Instant,
): Promise<TimeRange[]> {
  return findUnkept(session, pagesOf(range, firstStart, now), 'page');
}

/** In short transactions, so that other work gets its turns between them. */
export async function keepPages(db: Database, blocks: TimeRange[]): Promise<void> {
  const pace = new Pace();
  const left = [...blocks];
  while (left.length > 0) {
    await db.write(async (session) => {
      const began = Date.now();
      const counted = [];
      do {
        const block = left.shift()!;
        counted.push({ block, value: await readBegunIn(session, block) });
      } while (left.length > 0 && Math.abs(Date.now() - began) < LONGEST_TURN_MS);
      await keep(session, counted, 'page');
    });
    await pace.breathe();
  }
}
