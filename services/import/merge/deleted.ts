/** What was deleted here stays deleted, unless the user brings it back. */
import { collectionOf, RECORDS } from '@/services/records/registry';
import { type Collection, COLLECTIONS, LINK_OUTCOME } from '@/types/import-link';

import type { DeletedRecord } from '../preview';
import { describeRecord } from './differences/shown';
import { NO_RECORD } from './links';
import { offerRestoring, type Planning } from './planning';

/** By place in the file's list. */
type Named = Map<number, DeletedRecord>;

/** Names the record in the preview, and makes it new if the user wants it back. */
export function offerDeleted(
  planning: Planning,
  collection: Collection,
  index: number,
): DeletedRecord {
  const { incoming, lists } = planning;
  const record = incoming[collection].at(index)!;
  const key = `${collection}/${record.key}`;
  const named = { key, ...describeRecord(incoming, collection, record), recordsWithIt: 0 };
  if (offerRestoring(planning, named)) {
    lists[collection].renew(index);
    if (collection === 'members') planning.restoredMembers.add(index);
  }
  return named;
}

function settle(planning: Planning, collection: Collection, index: number, named: Named): void {
  const list = planning.lists[collection];
  const link = list.linkAt(index);
  // It went because a file no longer had it, and now a newer file has it again.
  if (link?.outcome === LINK_OUTCOME.goneFromFile && planning.standing.isNews) list.renew(index);
  // A running front that was left out is linked to nothing, and was never deleted.
  else if (link?.recordId === NO_RECORD && link.guessedEnd !== null)
    list.fates[index] = 'alreadyHere';
  // An entry's time may live on in another, which only the history can tell.
  else if (collection !== 'frontEntries')
    named.set(index, offerDeleted(planning, collection, index));
}

/** Before members are matched by name, since one who comes back may have been made anew by hand. */
export function settleDeletedMembers(planning: Planning): Named {
  const named: Named = new Map();
  planning.lists.members.fates.forEach((fate, index) => {
    const isChosen = planning.choices.memberTargets[index] !== undefined;
    if (fate === 'deletedHere' && !isChosen) settle(planning, 'members', index, named);
  });
  return named;
}

/** A member's entries and a channel's messages go with them, those that are new in the file too. */
export async function settleOtherDeleted(planning: Planning, members: Named): Promise<void> {
  const { incoming, lists, restoredMembers, pace } = planning;
  const namedIn = new Map<Collection | undefined, Named>([['members', members]]);

  for (const collection of COLLECTIONS.filter((name) => name !== 'members')) {
    const list = lists[collection];
    const named: Named = new Map();
    namedIn.set(collection, named);
    const field = RECORDS[collection].fields.find(
      ({ target, isNullable }) => target && !isNullable,
    );
    const ownerList = field && collectionOf(field);
    const ownerFates = ownerList ? lists[ownerList].fates : [];
    if (
      !list.fates.includes('deletedHere') &&
      !ownerFates.includes('deletedHere') &&
      !namedIn.get(ownerList)?.size
    )
      continue;

    await pace.each<Record<string, unknown>>(incoming[collection], (record, index) => {
      const fate = list.fates[index];
      if (fate !== 'new' && fate !== 'deletedHere') return;
      const owner = (field ? record[field.incomingName] : -1) as number;
      const namedOwner = namedIn.get(ownerList)?.get(owner);
      if (namedOwner) namedOwner.recordsWithIt++;

      if (ownerFates[owner] === 'deletedHere') list.fates[index] = 'deletedHere';
      else if (fate === 'new') return;
      else if (namedOwner || (ownerList === 'members' && restoredMembers.has(owner)))
        list.renew(index);
      else settle(planning, collection, index, named);
    });
  }
}
