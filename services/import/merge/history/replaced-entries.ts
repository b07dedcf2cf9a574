/** The words of entries that go are handed on to those that take their place. */
import type { TimeRange } from '@/types/model';

import { addWords, type EntryHere, type Words } from './entry-here';
import { wordsWrittenHere } from './gone-entries';
import { type HistoryMerge, stays, timeHereNow } from './history-merge';
import { MemberTime } from './member-time';
import { runsMeeting, toRuns } from './spans';
import { markGone } from '../differences/removed-records';

/** Gives a test of whether a new entry lies where one goes, and so may be handed its words. */
export function createHeirTest({ replaced }: HistoryMerge): (span: TimeRange) => boolean {
  const runs = toRuns(replaced.map(({ entry }) => entry));
  return (span) => runs.length > 0 && runsMeeting(span, runs).length > 0;
}

function signed(name: string, { status, notes }: Words): Words {
  return { status: null, notes: `${name}: ${[status, notes].filter(Boolean).join('\n\n')}` };
}

/** An entry stays after all if it was only to be recut, or has words from here, and has no heir. */
export function settleReplaced(merge: HistoryMerge): void {
  const { here, hereOf, replaced, names } = merge;
  const isTouched = ({ state }: EntryHere): boolean => state !== 'kept';
  const touchedOf = new Map(
    [...hereOf].map(([person, entries]) => [person, entries.filter(isTouched)]),
  );
  const timeOf = timeHereNow({ ...merge, hereOf: touchedOf });
  let anyone: MemberTime | undefined;

  for (const { entry, link, mustGo } of replaced) {
    if (here.get(entry.id) !== entry) continue;
    const words = link && mustGo ? wordsWrittenHere(merge, entry, link) : entry;
    const heir = timeOf(entry.person).entryCovering(entry);
    if (heir) addWords(heir, words);
    else if (!mustGo) entry.state = 'changed';
    // A link of release 1 cannot tell which words were written here.
    else if (link?.version && (words.status ?? words.notes) !== null) {
      const other = (anyone ??= new MemberTime([...here.values()])).entryCovering(entry);
      if (other) addWords(other, signed(names.get(entry.person)!, words));
      else entry.state = 'changed';
    }
    if (link && (mustGo || !stays(entry))) markGone(merge, 'frontEntries', link, !stays(entry));
  }
}
