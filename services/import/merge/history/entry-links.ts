/** What the links of the entries that the merge has looked at are to say. */
import { LINK_OUTCOME, type LinkOutcome } from '@/types/import-link';

import type { EntryHere } from './entry-here';
import { type HistoryMerge, personOf, stays, timeHereNow } from './history-merge';
import { spanOf } from './spans';
import { type Link, NO_RECORD, PIECE_MARK, unstoredLink } from '../links';

export type EntryLink = Pick<Link, 'recordId' | 'outcome' | 'guessedEnd'>;

/** An end stays a guess for as long as the file has none and the entry does not run here. */
function guessAfter(
  { incoming, lists, runningEnds, brought, standing }: HistoryMerge,
  index: number,
): number | null {
  const end = runningEnds.get(index);
  if (end !== undefined) return end === Infinity ? null : end;
  const isKnownNow = standing.isNews && incoming.frontEntries.at(index)!.endAt !== null;
  const runsHere = brought.get(index)?.some((ours) => ours.to === Infinity && stays(ours));
  return isKnownNow || runsHere ? null : (lists.frontEntries.linkAt(index)?.guessedEnd ?? null);
}

/** `whileRunning` is the entry's earlier link, if the file still has the entry running. */
function outcomeOf(own: EntryHere[], whileRunning: Link | undefined): LinkOutcome {
  if (own.length === 0) return LINK_OUTCOME.found;
  const cameRunning =
    own.some(({ to }) => to === Infinity) || whileRunning?.outcome === LINK_OUTCOME.broughtRunning;
  return cameRunning ? LINK_OUTCOME.broughtRunning : LINK_OUTCOME.brought;
}

/** Also settles each entry's fate, since one of which nothing is here was skipped. */
export async function linkEntries(
  merge: HistoryMerge,
  places: number[],
): Promise<Map<number, EntryLink>> {
  const { incoming, lists, here, brought, standing, findings, names, runningEnds, pace } = merge;
  const list = lists.frontEntries;
  const timeOf = timeHereNow(merge);
  const links = new Map<number, EntryLink>();

  await pace.each(places, (index) => {
    const entry = incoming.frontEntries.at(index)!;
    const earlier = list.linkAt(index);
    const own =
      brought.get(index)?.filter((ours) => stays(ours) && here.get(ours.id) === ours) ?? [];
    const guessedEnd = guessAfter(merge, index);
    const linked = here.get(list.ids[index] ?? NO_RECORD);
    const span = { from: entry.startAt, to: Math.min(spanOf(entry).to, guessedEnd ?? Infinity) };
    const main =
      own.find((ours) => ours === linked) ??
      own[0] ??
      (linked && stays(linked) ? linked : timeOf(personOf(merge, index)).entryCovering(span));
    // Its counterpart lies before all that was read, and its link stays as it is.
    if (!main && list.ids[index] !== null && !linked) return;

    const outcome = outcomeOf(own, entry.endAt === null ? earlier : undefined);
    links.set(index, { recordId: main?.id ?? NO_RECORD, outcome, guessedEnd });
    for (const piece of own.filter((ours) => ours !== main && ours.state === 'added')) {
      const link = unstoredLink(`${entry.key}${PIECE_MARK}${piece.from}`, piece.id, outcome);
      list.rewrittenLinks.set(link.key, {
        ...link,
        origin: standing.origin,
        version: merge.versions.frontEntries[index] ?? null,
      });
    }

    list.match(index, main?.id ?? null);
    const name = names.get(personOf(merge, index))!;
    if (!main) {
      list.fates[index] = 'skipped';
      findings.skipped('frontEntries', 'importing.skipped.openNoLength', 1, name);
    } else if (
      guessedEnd !== null &&
      runningEnds.has(index) &&
      own.some(({ state }) => state === 'added')
    ) {
      findings.repaired('frontEntries', 'importing.repaired.openEnded', 1, name);
    }
  });
  return links;
}
