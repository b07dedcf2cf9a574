import { type Collection, LINK_OUTCOME, NO_MEMORY, OWN_SOURCE } from '@/types/import-link';

import { LINKS_PER_BLOCK, readBlock, writeBlock } from './link-blocks';
import { LinkWriter } from './link-writer';
import type { Session } from '../database/database';

/**
 * For joining records into one: files that knew `fromId`, our own earlier exports among them, will
 * find `toId`. A joined entry is no longer one source's work, so no later file trims or removes it.
 */
export async function moveLinks(
  session: Session,
  collection: Collection,
  moves: [fromId: string, toId: string][],
): Promise<void> {
  if (moves.length === 0) return;
  const outcome = LINK_OUTCOME.found;
  const stretched = collection === 'frontEntries' ? moves : [];
  const targets = new Map([...stretched.map(([, toId]) => [toId, toId] as const), ...moves]);
  const blocks = await session.rows<[number, string]>(
    `SELECT id, source FROM import_links WHERE record_type = ? AND EXISTS
     (SELECT 1 FROM json_each(record_id) WHERE value IN (SELECT value FROM json_each(?)))`,
    [collection, JSON.stringify([...targets.keys()])],
  );
  for (const [id, source] of blocks) {
    const links = (await readBlock(session, collection, id)).map((link) => {
      const recordId = targets.get(link.recordId);
      return recordId === undefined ? link : { ...link, recordId, outcome };
    });
    await writeBlock(session, { source, collection }, links, id);
  }

  const own = new LinkWriter(session, { source: OWN_SOURCE, collection });
  for (let start = 0; start < moves.length; start += LINKS_PER_BLOCK) {
    const some = moves.slice(start, start + LINKS_PER_BLOCK);
    await own.add(some.map(([key, recordId]) => ({ ...NO_MEMORY, key, recordId, outcome })));
  }
  await own.finish();
}
