/** Linked entries that the file has changed, and those that were deleted here. */
import { LINK_OUTCOME } from '@/types/import-link';
import type { TimeRange } from '@/types/model';
import { addToGroup } from '@/utils/group-by';

import type { EntryHere } from './entry-here';
import { isDisputed } from './front-question';
import { type HistoryMerge, personOf, stays, timeHereNow } from './history-merge';
import type { MemberTime } from './member-time';
import { isSameFront } from './same-fronts';
import { ALLOWANCE, apart, endOf, isSameSpan, isWithin, spanOf } from './spans';
import type { ShownValue } from '../../preview';
import { offerDeleted } from '../deleted';
import { Remembered } from '../differences/tokens';
import { timesToken } from '../differences/versions';
import type { Link } from '../links';
import { comparesAll, needsComparing, offerDifference } from '../planning';

export function showFront(
  { names }: HistoryMerge,
  front: TimeRange & Pick<EntryHere, 'person' | 'isPrimary'>,
): ShownValue {
  const { person, from, isPrimary } = front;
  return { kind: 'front', name: names.get(person)!, startAt: from, endAt: endOf(front), isPrimary };
}

/** The end of a disputed front is the front question's matter, and no difference. */
export const undisputedSpan = (ours: EntryHere): TimeRange =>
  isDisputed(ours) ? { from: ours.from, to: ours.endByFile! } : ours;

/** Whether the file's entries may take its place without anyone being told: no time is lost. */
export function mayBeRecut({ choices }: HistoryMerge, ours: EntryHere, link: Link): boolean {
  const isKept = isDisputed(ours) && choices.front !== 'take-file';
  return choices.differences === 'all' && link.outcome !== null && !isKept;
}

/** The end that Porch guessed, unless the user has set another since. */
function standingGuess(link: Link, own: EntryHere[], time: MemberTime): number | null {
  const guess = link.guessedEnd;
  if (guess === null || own.length === 0) return guess;
  return time.entryCovering({ from: guess - 1, to: guess }) ? guess : null;
}

/** What the file says of an entry that it has not said before. */
function newsOf(merge: HistoryMerge, index: number, link: Link): { role: boolean; times: boolean } {
  // Release 1 gave roles by other rules, so those are not held against its entries.
  if (comparesAll(merge) || link.version === null)
    return { role: link.outcome !== null, times: true };
  const entry = merge.incoming.frontEntries.at(index)!;
  const remembered = new Remembered(link.version);
  const inRole = timesToken(merge.incoming, entry, entry.isPrimary);
  const inOtherRole = timesToken(merge.incoming, entry, !entry.isPrimary);
  return {
    role: !remembered.spokeOf(inRole),
    times: !remembered.said(inRole) && !remembered.said(inOtherRole),
  };
}

/** Whether the file has time that is not here, or what the entry brought is no longer the file's. */
function differs(merge: HistoryMerge, index: number, own: EntryHere[], time: MemberTime): boolean {
  const { incoming, lists, here } = merge;
  const entry = incoming.frontEntries.at(index)!;
  const link = lists.frontEntries.linkAt(index)!;
  const news = newsOf(merge, index, link);
  if (news.role && own.some(({ isPrimary }) => isPrimary !== entry.isPrimary)) return true;
  if (!news.times) return false;

  const span = spanOf(entry);
  const found = here.get(link.recordId);
  if (own.length === 0 && found && isSameFront(span, found)) return false;
  // An end that was recorded here is another app's time for the same switch.
  const isEndedHere =
    !incoming.own && link.outcome !== LINK_OUTCOME.brought && link.guessedEnd === null;
  const lastEnd = Math.max(...own.map(({ to }) => to));
  if (isEndedHere && apart(lastEnd, span.to) <= ALLOWANCE) span.to = lastEnd;

  const person = personOf(merge, index);
  if (own.some((ours) => ours.person !== person || !isWithin(undisputedSpan(ours), span)))
    return true;
  // Time after a guessed end is added without asking.
  const to = Math.min(span.to, standingGuess(link, own, time) ?? Infinity);
  return time.missingOf({ from: span.from, to }).length > 0;
}

function offerTimes(merge: HistoryMerge, index: number, own: EntryHere[]): boolean {
  const { incoming, lists, here, names } = merge;
  const entry = incoming.frontEntries.at(index)!;
  const person = personOf(merge, index);
  const first = own[0] ?? here.get(lists.frontEntries.linkAt(index)!.recordId);
  const to = Math.max(first?.to ?? 0, ...own.map((ours) => ours.to));
  return offerDifference(merge, {
    key: `frontEntries/${entry.key}/times`,
    kind: 'change',
    type: 'frontEntries',
    label: names.get(person)!,
    at: entry.startAt,
    field: 'merging.fields.times',
    item: null,
    here: first ? showFront(merge, { ...first, to }) : null,
    there: showFront(merge, { ...spanOf(entry), person, isPrimary: entry.isPrimary }),
  });
}

/** Gives the entries here that are to be released, once everything has been compared as it is now. */
export async function compareLinkedEntries(merge: HistoryMerge): Promise<EntryHere[]> {
  const { incoming, lists, standing, brought, wanted, taken, replaced, pace } = merge;
  const { fates } = lists.frontEntries;
  const timeOf = timeHereNow(merge);
  const toRelease: EntryHere[] = [];

  await pace.each(merge.revisited, (index) => {
    const entry = incoming.frontEntries.at(index)!;
    const span = spanOf(entry);
    const link = lists.frontEntries.linkAt(index);
    const time = timeOf(personOf(merge, index));
    if (fates[index] === 'deletedHere') {
      // Its time may live on in an entry that it was joined with.
      const brings = { from: span.from, to: Math.min(span.to, link?.guessedEnd ?? Infinity) };
      if (time.missingOf(brings).length === 0 && brings.to > brings.from)
        fates[index] = 'alreadyHere';
      else offerDeleted(merge, 'frontEntries', index);
      return;
    }
    const own = brought.get(index)?.filter(stays) ?? [];
    const guess = standingGuess(link!, own, time);
    const grows = guess !== null && standing.isNews && span.to > guess;
    if (grows) addToGroup(wanted, index, { from: Math.max(guess, span.from), to: span.to });
    if (!grows && !needsComparing(merge, 'frontEntries', index)) return;

    if (differs(merge, index, own, time)) {
      if (!offerTimes(merge, index, own)) return;
      taken.add(index);
      addToGroup(wanted, index, span);
      toRelease.push(...own);
    } else if (own.some((ours) => !isSameSpan(undisputedSpan(ours), span))) {
      const isPartOfEntry = (ours: EntryHere): boolean =>
        ours.isPrimary === entry.isPrimary && isWithin(undisputedSpan(ours), span);
      if (!own.every((ours) => isPartOfEntry(ours) && mayBeRecut(merge, ours, link!))) return;
      toRelease.push(...own);
      replaced.push(...own.map((ours) => ({ entry: ours, link: undefined, mustGo: false })));
    }
  });
  return toRelease;
}
