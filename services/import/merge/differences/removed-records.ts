/** Records that this source brought, and that its later file no longer has. */
import { RECORDS } from '@/services/records/registry';
import { type Collection, COLLECTIONS, LINK_OUTCOME, OWN_SOURCE } from '@/types/import-link';
import { NOT_SURE_ID } from '@/utils/not-sure';

import { readRecords } from './read-records';
import { describeRecord } from './shown';
import type { Incoming } from '../../incoming';
import { type Link, NO_RECORD, unstoredLink, wasBrought } from '../links';
import { comparesAll, offerDifference, type Planning } from '../planning';

/** Other apps let the user, or the writer, choose which types a file holds. */
const ALWAYS_WHOLE: Incoming['format'][] = ['simply-plural', 'pluralkit', 'porch'];

/** Whether the file may lack records of this list that its app still has. */
function isPartial(incoming: Incoming, collection: Collection): boolean {
  const { source, own, format, findings } = incoming;
  // Our exports for other apps leave records out.
  if (source === OWN_SOURCE) return !own;
  // Messages that cannot be read, such as encrypted ones, are not deleted ones.
  const hasUnread =
    collection === 'chatMessages' &&
    findings.some(({ type, kind }) => type === collection && kind !== 'repaired');
  return hasUnread || (incoming[collection].length === 0 && !ALWAYS_WHOLE.includes(format));
}

/** Whether a record's absence from the file can mean that it was deleted there. */
export function speaksOfRemovals(planning: Planning, collection: Collection): boolean {
  const { incoming, standing, lists } = planning;
  const isLater = standing.isNews || (standing.isLatest && comparesAll(planning));
  return (
    isLater && standing.isKnown && !isPartial(incoming, collection) && !lists[collection].isLeftOut
  );
}

/** Whether a link that the file lacks is one to a record that this file's forerunners brought. */
export function isNewlyGone(planning: Planning, link: Link): boolean {
  const isTold = link.outcome === LINK_OUTCOME.goneFromFile && !comparesAll(planning);
  return link.isAlive && wasBrought(link) && !isTold && link.origin === planning.standing.origin;
}

/** Stand-ins for the links of the records that our own export says were deleted. */
export function linksDeletedThere({ lists }: Planning, collection: Collection): Link[] {
  const { deletedThere, isLeftOut } = lists[collection];
  return isLeftOut ? [] : [...deletedThere].map((id) => unstoredLink(id, id, LINK_OUTCOME.brought));
}

/** Remembers that the user was told, and for a record that goes, that the file took it away. */
export function markGone(
  { lists }: Planning,
  collection: Collection,
  link: Link,
  isRemoved: boolean,
): void {
  const recordId = isRemoved && collection === 'frontEntries' ? NO_RECORD : link.recordId;
  if (!isRemoved && (!link.isStored || link.outcome === LINK_OUTCOME.goneFromFile)) return;
  lists[collection].rewrittenLinks.set(link.key, {
    ...link,
    recordId,
    outcome: LINK_OUTCOME.goneFromFile,
    guessedEnd: null,
  });
}

export async function listRemovedRecords(planning: Planning): Promise<void> {
  const { stored, incoming, lists, removals, pace } = planning;
  for (const collection of COLLECTIONS) {
    if (collection === 'frontEntries') continue;
    const absent = speaksOfRemovals(planning, collection) ? lists[collection].absentLinks : [];
    const links = [
      ...linksDeletedThere(planning, collection),
      ...absent.filter((link) => isNewlyGone(planning, link)),
    ];
    if (links.length === 0) continue;

    const gone = new Map(links.map((link) => [link.recordId, link]));
    for (const id of (await lists[collection].claimed(pace)).add(NOT_SURE_ID)) gone.delete(id!);
    const here = await readRecords(stored, RECORDS[collection], [...gone.keys()]);
    await pace.each([...gone], ([id, link]) => {
      const isTaken = offerDifference(planning, {
        key: `${collection}/${link.key}/removed`,
        kind: 'removed',
        ...describeRecord(incoming, collection, here.get(id)!),
        field: 'merging.fields.record',
        item: null,
        here: { kind: 'present' },
        there: null,
      });
      if (isTaken) removals.push({ collection, id });
      markGone(planning, collection, link, isTaken);
    });
  }
}
