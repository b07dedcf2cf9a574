/** Brings over the time that the file's entries have and their members here do not. */
import { OWN_SOURCE } from '@/types/import-link';
import type { TimeRange } from '@/types/model';
import { addToGroup } from '@/utils/group-by';

import { addWords, type EntryHere } from './entry-here';
import { type HistoryMerge, personOf, stays } from './history-merge';
import { MemberTime } from './member-time';
import { createHeirTest } from './replaced-entries';
import { type Roles, settleRoles } from './roles';
import { extentOf, intersect, isSameSpan, spanOf, toRuns } from './spans';

/** Time that entries here give up goes to the linked entries that the file has there. */
export function claimFreedTime(merge: HistoryMerge): void {
  const { incoming, lists, file, freed, wanted } = merge;
  for (const [person, spans] of freed) {
    const runs = toRuns(spans);
    for (const index of file.entriesOf(person)) {
      if (lists.frontEntries.fates[index] !== 'alreadyHere') continue;
      for (const span of intersect(spanOf(incoming.frontEntries.at(index)!), runs))
        addToGroup(wanted, index, span);
    }
  }
}

/** The members who are one person here with another member of the file. */
function membersSharingProfile({ lists }: HistoryMerge): Set<number> {
  const placesOf = new Map<string, number[]>();
  lists.members.ids.forEach((id, index) => id && addToGroup(placesOf, id, index));
  return new Set([...placesOf.values()].filter((places) => places.length > 1).flat());
}

/** An entry that was released hands its id and its words to the first piece of its successor. */
function addPieces(merge: HistoryMerge, index: number, spans: TimeRange[], roles: Roles): void {
  const { incoming, lists, here, hereOf, brought, newId } = merge;
  const entry = incoming.frontEntries.at(index)!;
  const own = brought.get(index) ?? [];
  const former = own.filter((ours) => !stays(ours));
  const { status, notes } = own[0] ?? entry;
  const link = lists.frontEntries.linkAt(index);
  const keepsId =
    incoming.source === OWN_SOURCE &&
    own.length === 0 &&
    !here.has(entry.key) &&
    !(link?.isAlive && link.recordId === entry.key);

  spans.forEach(({ from, to }, place) => {
    const heirOf = place === 0 ? former[0] : undefined;
    const piece: EntryHere = {
      id: heirOf?.id ?? (keepsId && place === 0 ? entry.key : newId()),
      from,
      to,
      status,
      notes,
      person: personOf(merge, index),
      isPrimary: roles.isPrimary(index, { from, to }),
      state: heirOf ? 'changed' : 'added',
      isSameSource: true,
      claimedBy: index,
      endByFile: null,
    };
    if (heirOf) for (const ours of former) addWords(piece, ours);
    here.set(piece.id, piece);
    addToGroup(hereOf, piece.person, piece);
    addToGroup(brought, index, piece);
  });
}

/**
 * Leaves an entry new where it comes over as it is, which spares a first import any copying.
 * Gives the others: those that come in pieces, changed, or not at all.
 */
export async function addTime(merge: HistoryMerge): Promise<number[]> {
  const { incoming, lists, here, hereOf, wanted, runningEnds, pace } = merge;
  const list = lists.frontEntries;
  const roles = await settleRoles(merge);
  const sharing = membersSharingProfile(merge);
  const mayInherit = createHeirTest(merge);
  const timeOf = new Map<number, MemberTime>();
  const reshaped: number[] = [];

  function add(index: number): void {
    const entry = incoming.frontEntries.at(index)!;
    const { member } = entry;
    const person = personOf(merge, index);
    if (!timeOf.has(member)) timeOf.set(member, new MemberTime(hereOf.get(person) ?? []));
    const whole = spanOf(entry);
    const end = runningEnds.get(index) ?? Infinity;
    const spans = toRuns(list.isNew(index) ? [whole] : wanted.get(index)!)
      .flatMap((span) => intersect(span, span.from < end ? [{ from: span.from, to: end }] : []))
      .flatMap((span) => timeOf.get(member)!.missingOf(span));

    const isWhole =
      spans.length === 1 &&
      isSameSpan(spans[0]!, whole) &&
      roles.isPrimary(index, whole) === entry.isPrimary;
    if (isWhole && list.isNew(index) && !sharing.has(member) && !mayInherit(whole)) return;
    addPieces(merge, index, spans, roles);
    reshaped.push(index);
  }

  const { from, to } = extentOf(here.values());
  const ofSharing = new Map<number, number[]>();
  await pace.each(
    incoming.frontEntries,
    ({ member, startAt, endAt }, index) => {
      const isNew = list.fates[index] === 'new';
      if (!isNew && !wanted.has(index)) return;
      if (sharing.has(member)) return addToGroup(ofSharing, member, index);
      const meetsNothing = endAt !== null && (endAt <= from || startAt >= to);
      if (!isNew || !meetsNothing || roles.areReworked) add(index);
    },
    wanted.size > 0 ? 0 : list.firstChanged,
  );
  // One member after the other, so that each finds the time of those before.
  for (const places of ofSharing.values()) await pace.each(places, add);
  return reshaped;
}
