/** Entries that this source brought and its later file no longer has, such as an edited switch's. */
import { mayBeRecut, showFront, undisputedSpan } from './changed-entries';
import { type EntryHere, hasWords, type Words } from './entry-here';
import { type HistoryMerge, stays } from './history-merge';
import { overlapOf, spanOf, subtract } from './spans';
import { markGone } from '../differences/removed-records';
import { Remembered, tokenOf } from '../differences/tokens';
import type { Link } from '../links';
import { offerDifference } from '../planning';

/** The words of an entry here that were written here, and not by the file that brought it. */
export function wordsWrittenHere({ incoming }: HistoryMerge, ours: Words, link: Link): Words {
  const remembered = new Remembered(link.version);
  const ownWords = (name: keyof Words): string | null => {
    const value = ours[name];
    return value === null || incoming.own || remembered.said(tokenOf(name, { item: '', value }))
      ? null
      : value;
  };
  return { status: ownWords('status'), notes: ownWords('notes') };
}

/** Whether the file still has its time, its role and its words, and only cuts them differently. */
function isStillInFile(merge: HistoryMerge, ours: EntryHere, link: Link): boolean {
  const { incoming, file } = merge;
  const span = undisputedSpan(ours);
  const role = link.outcome === null ? undefined : ours.isPrimary;
  if (subtract(span, file.runsOf(ours.person, role)).length > 0) return false;
  const written = wordsWrittenHere(merge, ours, link);
  const isKept = (text: string | null): boolean =>
    text === written.status ||
    text === written.notes ||
    text === null ||
    file.entriesOf(ours.person).some((index) => {
      const entry = incoming.frontEntries.at(index)!;
      return overlapOf(spanOf(entry), span) > 0 && hasWords(entry, text);
    });
  return isKept(ours.status) && isKept(ours.notes);
}

/** Gives the entries here that are to be released. */
export async function listGoneEntries(merge: HistoryMerge): Promise<EntryHere[]> {
  const { incoming, lists, here, names, replaced, pace } = merge;
  const fateOf = new Map(lists.members.ids.map((id, index) => [id, lists.members.fates[index]]));
  const toRelease: EntryHere[] = [];

  const links = new Map(merge.goneLinks.map((link) => [link.recordId, link]));
  await pace.each([...links.values()], (link) => {
    const ours = here.get(link.recordId);
    if (!ours || !stays(ours) || ours.claimedBy !== null) return;
    const fate = fateOf.get(ours.person as string);
    // A link of release 1 may be from another system's file, or from a newer one.
    const isDoubtful =
      link.origin === null && link.isStored && (!fate || ours.from > incoming.fileTime);
    if (fate === 'leftOut' || isDoubtful) return;

    const mustGo = !isStillInFile(merge, ours, link);
    const goes = mustGo
      ? offerDifference(merge, {
          key: `frontEntries/${link.key}/removed`,
          kind: 'removed',
          type: 'frontEntries',
          label: names.get(ours.person)!,
          at: ours.from,
          field: 'merging.fields.record',
          item: null,
          here: showFront(merge, ours),
          there: null,
        })
      : mayBeRecut(merge, ours, link);
    if (mustGo && !goes) markGone(merge, 'frontEntries', link, false);
    if (!goes) return;
    toRelease.push(ours);
    replaced.push({ entry: ours, link, mustGo });
  });
  return toRelease;
}
