/** The state that the history's steps share, and how it is set up. */
import { LINK_OUTCOME } from '@/types/import-link';
import type { Instant, TimeRange } from '@/types/model';
import { addToGroup } from '@/utils/group-by';

import { type EntryHere, readEntriesHere } from './entry-here';
import { FileFronts } from './file-fronts';
import { MemberTime } from './member-time';
import { ALLOWANCE } from './spans';
import { isNewlyGone, linksDeletedThere, speaksOfRemovals } from '../differences/removed-records';
import { type Link, PIECE_MARK, wasBrought } from '../links';
import type { Target } from '../list-plan';
import { comparesAll, needsComparing, type Planning } from '../planning';

/** "Entry" is the file's, known by its place in the file's list. Ours are `EntryHere`. */
export type HistoryMerge = Planning & {
  here: Map<string, EntryHere>;
  hereOf: Map<Target, EntryHere[]>;
  names: Map<Target, string>;
  file: FileFronts;
  /** The linked entries that need a look. The others stay as they are. */
  revisited: number[];
  runningInFile: number[];
  /** Links of this source's entries that the file no longer has. */
  goneLinks: Link[];
  /** What each entry brought, earlier or now. */
  brought: Map<number, EntryHere[]>;
  /** Time that a linked entry is to bring after all. One that is not linked brings all of its own. */
  wanted: Map<number, TimeRange[]>;
  /** Time that entries here give up, by person. */
  freed: Map<Target, TimeRange[]>;
  /** Entries whose times and role the user took as a difference. */
  taken: Set<number>;
  /** Where the file's running entries are made to end. Infinity for one that runs on. */
  runningEnds: Map<number, Instant>;
  /** Entries here that go only if the file's can take their place, or that leave words behind. */
  replaced: { entry: EntryHere; link: Link | undefined; mustGo: boolean }[];
};

export const personOf = ({ incoming, lists }: Planning, index: number): Target =>
  lists.members.targetOf(incoming.frontEntries.at(index)!.member);

export const stays = ({ state }: EntryHere): boolean => state !== 'released';

export function runningHere({ here }: HistoryMerge): EntryHere[] {
  return [...here.values()].filter((entry) => entry.to === Infinity && stays(entry));
}

/** Gives each person's time as it is when first asked for. */
export function timeHereNow({ hereOf }: HistoryMerge): (person: Target) => MemberTime {
  const known = new Map<Target, MemberTime>();
  return (person) => {
    if (!known.has(person)) known.set(person, new MemberTime(hereOf.get(person) ?? []));
    return known.get(person)!;
  };
}

export function release({ freed }: HistoryMerge, entry: EntryHere): void {
  entry.state = 'released';
  addToGroup(freed, entry.person, { from: entry.from, to: entry.to });
}

/** Sorts the links that no entry has into further pieces of an entry, by its key, and the rest. */
async function sortAbsentLinks({
  incoming,
  lists,
  pace,
}: Planning): Promise<{ pieces: Map<string, Link[]>; others: Link[] }> {
  const byKey = new Map<string, Link[]>();
  for (const link of lists.frontEntries.absentLinks) {
    if (link.isAlive) addToGroup(byKey, link.key.split(PIECE_MARK)[0]!, link);
  }
  const pieces = new Map<string, Link[]>();
  await pace.each(byKey.size > 0 ? incoming.frontEntries : [], ({ key }) => {
    const links = byKey.get(key);
    if (links) pieces.set(key, links);
    byKey.delete(key);
  });
  return { pieces, others: [...byKey.values()].flat() };
}

/** Notes which entries here stand for which of the file, and which this source brought. */
async function relate(
  merge: HistoryMerge,
  pieces: Map<string, Link[]>,
  others: Link[],
): Promise<void> {
  const { incoming, lists, here, brought, standing, pace } = merge;
  for (const link of others) {
    const ours = here.get(link.recordId);
    const isOfOrigin = link.origin === null ? standing.isKnown : link.origin === standing.origin;
    if (ours && isOfOrigin && wasBrought(link)) ours.isSameSource = true;
  }
  function claim(link: Link, index: number): void {
    const ours = here.get(link.recordId);
    if (!ours) return;
    // Release 1 did not note whether it brought an entry or found it.
    const isOwn =
      link.outcome === null
        ? ours.from === incoming.frontEntries.at(index)!.startAt
        : link.outcome !== LINK_OUTCOME.found;
    if (isOwn || !ours.isSameSource) ours.claimedBy = index;
    if (!isOwn) return;
    ours.isSameSource = true;
    addToGroup(brought, index, ours);
  }
  const { unchangedIds } = lists.frontEntries;
  await pace.each(here.size > 0 ? incoming.frontEntries : [], ({ key }, index) => {
    const id = unchangedIds[index];
    const link = (!id || here.has(id)) && lists.frontEntries.linkAt(index);
    if (link) claim(link, index);
    if (pieces.size > 0) for (const piece of pieces.get(key) ?? []) claim(piece, index);
  });
}

/** Reads only as much of the history here as the file's new and changed entries reach back. */
export async function startHistoryMerge(planning: Planning): Promise<HistoryMerge> {
  const { stored, incoming, lists, moves, pace } = planning;
  const { fates, unchangedIds } = lists.frontEntries;
  const leavesUnchanged = moves.size === 0 && !comparesAll(planning);
  const { pieces, others } = await sortAbsentLinks(planning);
  const goneLinks = linksDeletedThere(planning, 'frontEntries').concat(
    speaksOfRemovals(planning, 'frontEntries')
      ? others.filter((link) =>
          isNewlyGone(planning, { ...link, origin: link.origin ?? planning.standing.origin }),
        )
      : [],
  );

  const ids = goneLinks.map(({ recordId }) => recordId);
  const memberStays = incoming.members.map((_, index) => lists.members.willBeHere(index));
  const revisited: number[] = [];
  const runningInFile: number[] = [];
  let earliest = Infinity;
  let earliestRunning = Infinity;
  await pace.each(incoming.frontEntries, (entry, index) => {
    if (leavesUnchanged && unchangedIds[index] && entry.endAt !== null) return;
    const { key, member, startAt, endAt } = entry;
    if (fates[index] === 'leftOut' || !memberStays[member]) return;
    if (endAt === null) {
      runningInFile.push(index);
      earliestRunning = Math.min(earliestRunning, startAt);
    }
    if (fates[index] !== 'new') {
      const link = lists.frontEntries.linkAt(index);
      const isSettled =
        link?.isAlive && link.guessedEnd === null && endAt !== null && !moves.has(member);
      if (isSettled && !needsComparing(planning, 'frontEntries', index)) return;
      revisited.push(index);
      if (link?.isAlive) ids.push(link.recordId);
      for (const { recordId } of pieces.get(key) ?? []) ids.push(recordId);
    }
    if (startAt < earliest) earliest = startAt;
  });

  const { entries: here, from } = await readEntriesHere(stored, earliest, ids, ALLOWANCE);
  const names = new Map<Target, string>(
    await stored.rows<[string, string]>('SELECT id, name FROM members'),
  );
  incoming.members.forEach(({ name }, index) => names.set(index, name));
  const merge: HistoryMerge = {
    ...planning,
    here,
    names,
    revisited,
    runningInFile,
    goneLinks,
    file: await FileFronts.since(here.size > 0 ? from : earliestRunning, planning),
    hereOf: new Map(),
    brought: new Map(),
    wanted: new Map(),
    freed: new Map(),
    taken: new Set(),
    runningEnds: new Map(),
    replaced: [],
  };
  await relate(merge, pieces, others);
  await pace.each([...here.values()], (entry) => addToGroup(merge.hereOf, entry.person, entry));
  return merge;
}
