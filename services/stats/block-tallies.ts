import type { TimeRange } from '@/types/model';
import { nextTurn } from '@/utils/next-turn';

import { partsOf } from './blocks';
import { joinIntoRuns, readPackedEntries } from './runs';
import type { Selection } from './selection';
import { addTallies, type Tally, tallyRuns } from './tally';
import { hasTally, openTallyCache, readTallies, storeTally } from './tally-cache';
import type { Database, Session } from '../database/database';

/** No further block is begun after this, so that a tap soon gets the database. */
const TURN_MS = 10;

/** Counts a span from its entries. */
export async function countSpan(
  session: Session,
  selection: Selection,
  range: TimeRange,
): Promise<Tally> {
  const span = { ...selection, range };
  return tallyRuns(joinIntoRuns(await readPackedEntries(session, span), span));
}

/** Each block's tally: cached, or else added up from its parts, or else counted. */
export async function tallyBlocks(
  session: Session,
  selection: Selection,
  blocks: TimeRange[],
): Promise<Tally[]> {
  const cached = await readTallies(session, blocks, selection.scope);
  const tallies: Tally[] = [];
  for (const [index, block] of blocks.entries()) {
    const parts = partsOf(block);
    tallies.push(
      cached[index] ??
        (parts.length > 0
          ? addTallies(await tallyBlocks(session, selection, parts))
          : await countSpan(session, selection, block)),
    );
  }
  return tallies;
}

/** Caches these blocks and their parts, in short transactions with other work between them. */
export async function cacheBlocks(
  db: Database,
  selection: Selection,
  blocks: TimeRange[],
): Promise<void> {
  const { scope } = selection;
  const left = blocks.flatMap((block) => [...partsOf(block), block]);
  while (left.length > 0) {
    await db.write(async (session) => {
      const began = Date.now();
      await openTallyCache(session, scope);
      do {
        const block = left.shift()!;
        if (await hasTally(session, block, scope)) continue;
        const [tally] = await tallyBlocks(session, selection, [block]);
        await storeTally(session, block, scope, tally!);
      } while (left.length > 0 && Math.abs(Date.now() - began) < TURN_MS);
    });
    if (left.length > 0) await nextTurn();
  }
}
