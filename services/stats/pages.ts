import type { Instant, TimeRange } from '@/types/model';
import { Pace } from '@/utils/pace';

import type { Database, Session } from '../database/database';

import { pagesOf } from './blocks';
import { type Columns, EVERYONE, readBegunIn, type Scope } from './entries';
import { findUnkept, keep, readKept } from './kept';
import type { Selection } from './selection';

/**
 * The entries that begin in one block, as one small value that is read many times faster than
 * their rows. `members` are places in `memberIds`, and each gap is the time since the start before.
 */
type Page = { memberIds: string[]; members: number[]; gaps: number[]; lengths: Columns[2] };

/** How long a tap may have to wait for the database while pages are made. */
const LONGEST_TURN_MS = 30;

function pack([ids, starts, lengths]: Columns, block: TimeRange): Page {
  const memberIds = [...new Set(ids)];
  const places = new Map(memberIds.map((id, place) => [id, place]));
  return {
    memberIds,
    members: ids.map((id) => places.get(id)!),
    gaps: starts.map((start, index) => start - (starts[index - 1] ?? block.from)),
    lengths,
  };
}

function unpack(page: Page, block: TimeRange, { from, to }: TimeRange, scope: Scope): Columns {
  const { memberIds, members, gaps } = page;
  const listed = new Set(scope.memberIds);
  const isCounted = memberIds.map((id) => listed.has(id) === (scope.kind === 'only'));
  const [ids, starts, lengths]: Columns = [[], [], []];
  for (let index = 0, count = 0, start = block.from; index < gaps.length; index++) {
    start += gaps[index]!;
    const member = members[index]!;
    if (!isCounted[member] || start < from || start >= to) continue;
    ids[count] = memberIds[member]!;
    starts[count] = start;
    lengths[count++] = page.lengths[index] as number | null;
  }
  return [ids, starts, lengths];
}

/** The entries that begin in a range, by their start: from kept pages, and the rest from their rows. */
export async function readThroughPages(
  session: Session,
  { range, scope, firstStart }: Selection,
  now: Instant,
): Promise<Columns[]> {
  const blocks = pagesOf(range, firstStart, now);
  const pages = await readKept<Page>(session, blocks, 'page');
  const parts: Columns[] = [];
  let reached = range.from;
  const readRowsUpTo = async (to: Instant): Promise<void> => {
    if (reached < to) parts.push(await readBegunIn(session, { from: reached, to }, scope));
  };
  for (const [index, block] of blocks.entries()) {
    const page = pages[index];
    if (!page) continue;
    await readRowsUpTo(block.from);
    parts.push(unpack(page, block, range, scope));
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
        counted.push({ block, value: pack(await readBegunIn(session, block, EVERYONE), block) });
      } while (left.length > 0 && Math.abs(Date.now() - began) < LONGEST_TURN_MS);
      await keep(session, counted, 'page');
    });
    await pace.breathe();
  }
}
