/** What was deleted here stays deleted, unless the user brings it back. */
import { collectionOf, RECORDS } from '@/services/records/registry';
import { type Collection, COLLECTIONS, LINK_OUTCOME } from '@/types/import-link';

import type { DeletedRecord } from '../preview';
import { describeRecord } from './differences/shown';
import { NO_RECORD } from './links';
import { offerRestoring, type Planning } from './planning';

/** Names the record in the preview, and makes it new if the user wants it back. */
export function offerDeleted(
  planning: Planning,
  collection: Collection,
  index: number,
): DeletedRecord {
  const { incoming, lists } = planning;
  const record = incoming[collection][index]!;
  const key = `${collection}/${record.key}`;
  const named = { key, ...describeRecord(incoming, collection, record), recordsWithIt: 0 };
  if (offerRestoring(planning, named)) {
    renew(planning, collection, index);
    if (collection === 'members') planning.restoredMembers.add(index);
  } else {
    lists[collection].fates[index] = 'deletedHere';
  }
  return named;
}

function renew({ lists }: Planning, collection: Collection, index: number): void {
  lists[collection].fates[index] = 'new';
  lists[collection].links[index] = undefined;
}

/**
 * A member's entries and a channel's messages go with them, those that are new in the file too.
 * An entry that was deleted by itself is left to the history, where its time may still be.
 */
export async function settleDeleted(planning: Planning): Promise<void> {
  const { incoming, lists, standing, restoredMembers, pace } = planning;
  const named = new Map<Collection | undefined, Map<unknown, DeletedRecord>>();

  for (const collection of COLLECTIONS) {
    const { fates, links } = lists[collection];
    const mine = new Map<unknown, DeletedRecord>();
    named.set(collection, mine);
    const field = RECORDS[collection].fields.find(
      ({ target, isNullable }) => target && !isNullable,
    );
    const ownerList = field && collectionOf(field);
    const owners = named.get(ownerList);
    if (!fates.includes('deletedHere') && !owners?.size) continue;

    await pace.each<Record<string, unknown>>(incoming[collection], (record, index) => {
      const fate = fates[index];
      if (fate !== 'new' && fate !== 'deletedHere') return;
      const owner = (field ? record[field.incomingName] : -1) as number;
      const withOwner = owners?.get(owner);
      const link = links[index];
      if (withOwner) withOwner.recordsWithIt++;

      if (ownerList && lists[ownerList].fates[owner] === 'deletedHere')
        fates[index] = 'deletedHere';
      else if (fate === 'new') return;
      else if (withOwner || (ownerList === 'members' && restoredMembers.has(owner)))
        renew(planning, collection, index);
      // It went because a file no longer had it, and now a newer file has it again.
      else if (link?.outcome === LINK_OUTCOME.goneFromFile && standing.isNews)
        renew(planning, collection, index);
      else if (link?.recordId === NO_RECORD && link.guessedEnd !== null)
        fates[index] = 'alreadyHere';
      else if (collection !== 'frontEntries')
        mine.set(index, offerDeleted(planning, collection, index));
    });
  }
}
