/** A later file mostly repeats the one before. What it repeats is matched a block at a time. */
import type { LinkList } from '@/services/records/link-blocks';
import { LINK_OUTCOME } from '@/types/import-link';
import type { LongList } from '@/utils/packed-list';

import type { Keyed } from '../incoming';
import { type Link, unstoredLink } from './links';
import { ListPlan } from './list-plan';
import type { StoredRecords } from './stored-records';

/** What the file says of one list, as its links would remember it. */
export type ListInFile = { versions: string[]; origin: number };

/** Starts a list's plan, and gives the links that are still to be followed one by one. */
export async function matchUnchanged(
  stored: StoredRecords,
  linkList: LinkList,
  records: LongList<Keyed>,
  { versions, origin }: ListInFile,
): Promise<{ list: ListPlan; others: Link[] }> {
  const list = new ListPlan(records.length, (index, id) => ({
    ...unstoredLink(records.at(index)!.key, id, LINK_OUTCOME.brought),
    origin,
    version: versions[index]!,
    isStored: true,
  }));
  const others: Link[] = [];
  let first = 0;
  for await (const block of stored.linkBlocks(linkList)) {
    const ids = await block.readIfUnchanged((length) => ({
      keys: records.slice(first, first + length).map(({ key }) => key),
      versions: versions.slice(first, first + length),
      origin,
    }));
    const links = ids ? [] : await block.read();
    if (ids) list.matchUnchanged(first, ids);
    others.push(...links);
    first += (ids ?? links).length;
  }
  return { list, others };
}
