/** Matching by source and id. A link whose record is gone means that it was deleted here. */
import type { LinkList } from '@/services/records/link-blocks';
import { RECORDS } from '@/services/records/registry';
import { type Collection, LINK_OUTCOME, OWN_SOURCE } from '@/types/import-link';
import { addToGroup } from '@/utils/group-by';
import type { Pace } from '@/utils/pace';
import type { LongList } from '@/utils/packed-list';

import type { CarriedLink, CarriedLinks, Incoming, Keyed } from '../incoming';
import { type Link, NO_RECORD, unstoredLink, wasBrought } from './links';
import { ListPlan } from './list-plan';
import type { StoredRecords } from './stored-records';
import { matchUnchanged, type ListInFile } from './unchanged-records';

type Reading = { stored: StoredRecords; incoming: Incoming; pace: Pace };

/** These links by key. The keys of our own files are ids, which need no link to be found. */
async function linksByKey(
  { stored, incoming, pace }: Reading,
  { source, collection }: LinkList,
  found: Link[],
  listRecords: () => LongList<Keyed>,
  matchedIds: readonly unknown[] = [],
): Promise<Map<string, Link>> {
  const links = new Map<string, Link>();
  await pace.each(found, (link) => links.set(link.key, link));
  const { table } = RECORDS[collection];
  if (source !== OWN_SOURCE || !(await stored.hasAny(table))) return links;

  // Our PluralPort export holds less than its records, so only the full one speaks for them.
  const outcome = incoming.own ? LINK_OUTCOME.brought : LINK_OUTCOME.found;
  const unlinked: string[] = [];
  await pace.each(
    listRecords(),
    ({ key }, index) => matchedIds[index] || links.get(key)?.isAlive || unlinked.push(key),
  );
  await stored.eachWith<[string]>({ table, columns: 'id' }, unlinked, ([id]) =>
    links.set(id, unstoredLink(id, id, outcome)),
  );
  return links;
}

/** A key that holds a place among namesakes ends in it. */
const withoutPlace = (key: string): string => key.replace(/#\d+$/, '');

/** Forgets the links of namesakes whose number has changed, and gives their places in the file. */
function unlinkChangedNamesakes(
  members: Keyed[],
  links: Map<string, Link>,
  list: ListPlan,
): number[] {
  const inFile = new Map<string, number[]>();
  const earlier = new Map<string, string[]>();
  members.forEach(({ key }, index) => addToGroup(inFile, withoutPlace(key), index));
  for (const key of links.keys()) addToGroup(earlier, withoutPlace(key), key);
  return [...inFile].flatMap(([name, places]) => {
    const keys = earlier.get(name);
    if (!keys || keys.length === places.length) return [];
    for (const key of keys) links.delete(key);
    list.forgottenKeys.push(...keys);
    return places;
  });
}

function follow(list: ListPlan, index: number, link: Link): void {
  if (link.isAlive) list.match(index, link.recordId);
  else list.fates[index] = 'deletedHere';
}

/**
 * Records of our own export also match through the links that they carry, so two phones that
 * imported one file know each other's records. Gives the links that are not here yet.
 */
async function followCarried(
  reading: Reading,
  list: ListPlan,
  carried: CarriedLinks,
): Promise<CarriedLinks> {
  const { collection } = carried;
  const links = await linksByKey(reading, carried, await reading.stored.links(carried), () =>
    carried.batches.flatMap((batch) => batch.read()),
  );
  if (links.size === 0) return carried;

  const missing: CarriedLink[] = [];
  const onlyFound: CarriedLink[] = [];
  const meet = (theirs: CarriedLink): void => {
    const ours = links.get(theirs.key);
    if (!ours) return void missing.push(theirs);
    if (ours.recordId === NO_RECORD) return;
    const { record } = theirs;
    if (record !== null && list.isNew(record)) {
      follow(list, record, ours);
      // What one source brought to both phones is one record, as if it had one id.
      const outcome =
        wasBrought(ours) && wasBrought(theirs) ? LINK_OUTCOME.brought : LINK_OUTCOME.found;
      const { key } = reading.incoming[collection].at(record)!;
      if (ours.isAlive) list.setLink(record, unstoredLink(key, ours.recordId, outcome));
    } else if (
      record === null ? theirs.recordId !== NO_RECORD : list.ids[record] !== ours.recordId
    ) {
      // There it was deleted, or joined with another record.
      if (ours.isAlive && wasBrought(ours)) list.deletedThere.add(ours.recordId);
    }
  };
  for (const batch of carried.batches) {
    await reading.pace.each(batch.read(), (link) =>
      wasBrought(link) ? meet(link) : onlyFound.push(link),
    );
  }
  await reading.pace.each(onlyFound, meet);
  return { ...carried, batches: [{ length: missing.length, read: () => missing }] };
}

export type LinkedList = {
  list: ListPlan;
  missingLinks: CarriedLinks[];
  changedNamesakes: number[];
};

/** Members are matched without `inFile`, since it is they who tell the file's origin. */
export async function matchByLink(
  reading: Reading,
  collection: Collection,
  inFile?: ListInFile,
): Promise<LinkedList> {
  const { stored, incoming, pace } = reading;
  const records: LongList<Keyed> = incoming[collection];
  const linkList = { source: incoming.source, collection };
  const { list, others } = inFile
    ? await matchUnchanged(stored, linkList, records, inFile)
    : { list: new ListPlan(records.length), others: await stored.links(linkList) };
  const { unchangedIds } = list;
  const links = await linksByKey(reading, linkList, others, () => records, unchangedIds);
  const hasNamesakes = collection === 'members' && incoming.source !== OWN_SOURCE;
  const changedNamesakes = hasNamesakes
    ? unlinkChangedNamesakes(incoming.members, links, list)
    : [];

  await pace.each(
    links.size > 0 ? records : [],
    ({ key }, index) => {
      const link = !unchangedIds[index] && links.get(key);
      if (!link) return;
      // In our own export, the same id is the same record, however it came here.
      if (incoming.own && link.recordId === key && !wasBrought(link))
        Object.assign(link, { outcome: LINK_OUTCOME.brought, isStored: false });
      list.setLink(index, link);
      follow(list, index, link);
      links.delete(key);
    },
    list.firstChanged,
  );
  list.absentLinks = [...links.values()];

  const missingLinks: CarriedLinks[] = [];
  for (const carried of incoming.own?.links ?? []) {
    if (carried.collection === collection)
      missingLinks.push(await followCarried(reading, list, carried));
  }
  return { list, missingLinks, changedNamesakes };
}
