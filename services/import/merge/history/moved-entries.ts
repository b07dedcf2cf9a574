/** After a changed match, the entries that this source gave to the wrong person go to the right one. */
import { addToGroup } from '@/utils/group-by';

import { addWords, changeEntry, type EntryHere } from './entry-here';
import { type HistoryMerge, stays } from './history-merge';
import { MemberTime } from './member-time';

/** Gives the member only the time that they do not have yet, and all of the words. */
function giveTo(merge: HistoryMerge, member: number, entries: EntryHere[]): void {
  const { lists, here, hereOf, brought, newId } = merge;
  const person = lists.members.targetOf(member);
  const theirs = new MemberTime(hereOf.get(person) ?? []);
  for (const entry of entries) {
    const [first, ...further] = theirs.missingOf(entry);
    if (!first) {
      addWords(theirs.entryCovering(entry)!, entry);
      entry.state = 'released';
      continue;
    }
    changeEntry(entry, { ...first, person });
    addToGroup(hereOf, person, entry);
    for (const span of further) {
      const piece: EntryHere = { ...entry, ...span, id: newId(), state: 'added' };
      here.set(piece.id, piece);
      addToGroup(hereOf, person, piece);
      addToGroup(brought, entry.claimedBy!, piece);
    }
  }
}

export async function moveEntries(merge: HistoryMerge): Promise<void> {
  const { incoming, lists, moves, hereOf, brought, pace } = merge;
  if (moves.size === 0) return;
  const list = lists.frontEntries;
  const places = merge.revisited.filter(
    (index) => moves.has(incoming.frontEntries.at(index)!.member) && list.ids[index],
  );
  const movingTo = new Map<number, EntryHere[]>();
  await pace.each(places, (index) => {
    const { member } = incoming.frontEntries.at(index)!;
    const move = moves.get(member)!;
    const entries = brought.get(index)?.filter(({ person }) => person === move.from.id) ?? [];
    for (const entry of entries) {
      addToGroup(movingTo, member, entry);
      addToGroup(merge.freed, entry.person, { from: entry.from, to: entry.to });
    }
    move.frontEntries += entries.length;
  });

  // All leave before any arrives, since two members may be changing places.
  const moving = new Set([...movingTo.values()].flat());
  for (const [person, entries] of hereOf)
    hereOf.set(
      person,
      entries.filter((entry) => !moving.has(entry)),
    );
  for (const [member, entries] of movingTo) giveTo(merge, member, entries);

  // An entry that was only found among the wrong person's, or has no time left, is matched afresh.
  await pace.each(places, (index) => {
    const own = brought.get(index)?.filter(stays) ?? [];
    // The wrong person may have had a part of its time, which the right one lacks.
    const { startAt, endAt } = incoming.frontEntries.at(index)!;
    const to = endAt ?? Math.max(startAt, ...own.map(({ from }) => from));
    if (own.length > 0) return addToGroup(merge.wanted, index, { from: startAt, to });
    brought.delete(index);
    list.match(index, null);
    list.setLink(index, undefined);
  });
  merge.revisited = merge.revisited.filter((index) => !list.isNew(index));
}
