import type { Instant } from '@/types/model';
import { firstIndexWhere } from '@/utils/first-index';
import { addToGroup } from '@/utils/group-by';
import type { Pace } from '@/utils/pace';
import { sortByTime } from '@/utils/sort-by-time';

import type { IncomingEntry } from '../incoming';
import { isWorthMatching } from './by-likeness';
import { Coverage, type EntryHere, SAME_MOMENT_WITHIN } from './coverage';
import type { Here, Matches } from './here';

// However many entries a file crowds into one minute, each is weighed against only this many.
const NEIGHBOURS_EACH_SIDE = 8;

type Unmatched = { index: number; startAt: Instant };

const startOf = (entry: EntryHere): Instant => entry[2];

/** Pairs one member's entries, both lists in order of start: the nearest starts first. */
async function pairNearest(
  theirs: Unmatched[],
  ours: EntryHere[],
  { ids }: Matches,
  pace: Pace,
): Promise<void> {
  // Equal starts are the nearest there are and by far the most usual, so one walk settles them.
  const theirsLeft: Unmatched[] = [];
  const oursLeft: EntryHere[] = [];
  let next = 0;
  await pace.each(theirs, (entry) => {
    while (next < ours.length && startOf(ours[next]!) < entry.startAt) oursLeft.push(ours[next++]!);
    if (ours[next]?.[2] === entry.startAt) ids[entry.index] = ours[next++]![0];
    else theirsLeft.push(entry);
  });
  while (next < ours.length) oursLeft.push(ours[next++]!);

  const pairs: { index: number; id: string; apart: number }[] = [];
  await pace.each(theirsLeft, ({ index, startAt }) => {
    const after = firstIndexWhere(oursLeft, (entry) => startOf(entry) > startAt);
    const from = Math.max(0, after - NEIGHBOURS_EACH_SIDE);
    for (const entry of oursLeft.slice(from, after + NEIGHBOURS_EACH_SIDE)) {
      const apart = Math.abs(startOf(entry) - startAt);
      if (apart <= SAME_MOMENT_WITHIN) pairs.push({ index, id: entry[0], apart });
    }
  });
  const taken = new Set<string>();
  await pace.each(await sortByTime(pairs, ({ apart }) => apart, pace), ({ index, id }) => {
    if (ids[index] !== null || taken.has(id)) return;
    ids[index] = id;
    taken.add(id);
  });
}

/**
 * Pass 2 for front entries: the same member starting within a minute, or else time that the
 * member's ended entries cover. Gives that coverage, for the open entries that pass 4 ends.
 */
export async function matchEntries(
  here: Here,
  entries: IncomingEntry[],
  matches: Matches,
  members: Matches,
): Promise<Coverage> {
  const { pace } = here;
  const coverage = new Coverage();
  if (!(await isWorthMatching(here, 'frontEntries', matches))) return coverage;

  const unmatchedOf = new Map<string, Unmatched[]>();
  let earliest = Infinity;
  await pace.each(entries, ({ member, startAt }, index) => {
    const memberId = members.ids[member];
    if (!memberId || matches.ids[index] !== null) return;
    addToGroup(unmatchedOf, memberId, { index, startAt });
    earliest = Math.min(earliest, startAt);
  });
  if (unmatchedOf.size === 0) return coverage;

  const ours: EntryHere[] = [];
  await here.each<EntryHere>(
    {
      table: 'front_entries',
      columns: 'id, member_id, start_at, end_at',
      where: 'end_at IS NULL OR end_at >= ?',
      params: [earliest - SAME_MOMENT_WITHIN],
    },
    (entry) => unmatchedOf.has(entry[1]) && ours.push(entry),
  );
  const claimed = await matches.claimed(pace);
  const unclaimedOf = new Map<string, EntryHere[]>();
  await pace.each(await sortByTime(ours, startOf, pace), (entry) => {
    coverage.add(entry);
    if (!claimed.has(entry[0])) addToGroup(unclaimedOf, entry[1], entry);
  });

  for (const [memberId, unmatched] of unmatchedOf) {
    const theirs = await sortByTime(unmatched, ({ startAt }) => startAt, pace);
    await pairNearest(theirs, unclaimedOf.get(memberId) ?? [], matches, pace);
    await pace.each(theirs, ({ index, startAt }) => {
      const { endAt } = entries[index]!;
      if (endAt !== null) matches.ids[index] ??= coverage.coveringEntry(memberId, startAt, endAt);
    });
  }
  return coverage;
}
