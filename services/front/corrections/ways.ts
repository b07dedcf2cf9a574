// The ways in which a correction can treat the entries that it meets. Nothing here is stored.
import { MINUTE } from '@/constants/time';
import type { Effect, EntryTimes, WayToSave } from '@/types/front';
import type { FrontEntry } from '@/types/model';
import { FOREVER, hasWords } from '@/utils/entry-rules';
import { addToGroup } from '@/utils/group-by';
import { isSameMinute } from '@/utils/minutes';

import {
  areBothRunning,
  clashesAnew,
  cutAround,
  followSwitches,
  makeRoom,
  type StoredEntries,
  type SwitchMove,
} from './reshape';

/** A correction with its times settled, among the entries that it can reach. */
export type Scene = {
  /** The edited or added entries, as they are to be. A moved switch has none. */
  subjects: FrontEntry[];
  moves: SwitchMove[];
  /** By start, without the subjects. */
  others: FrontEntry[];
  stored: StoredEntries;
  /** Of the others' members, by id. */
  names: ReadonlyMap<string, string>;
};

/** `changes` also holds those of seconds, which no screen would show. */
export type PlannedWay = WayToSave & { changes: Effect[] };

function readsTheSame(entry: EntryTimes, left: EntryTimes[]): boolean {
  return (
    left.length === 1 &&
    left.every(
      ({ startAt, endAt }) =>
        isSameMinute(startAt, entry.startAt) && isSameMinute(endAt, entry.endAt),
    )
  );
}

function compare(others: FrontEntry[], reshaped: FrontEntry[]): Omit<PlannedWay, 'way'> {
  const pieces = new Map<string, FrontEntry[]>();
  for (const piece of reshaped) addToGroup(pieces, piece.id, piece);
  const changes = others
    .filter((entry) => pieces.get(entry.id)?.[0] !== entry)
    .map((entry) => ({
      entry,
      left: (pieces.get(entry.id) ?? []).map(({ startAt, endAt }) => ({ startAt, endAt })),
    }));
  return { changes, effects: changes.filter(({ entry, left }) => !readsTheSame(entry, left)) };
}

function roomForSubjects({ subjects, stored }: Scene, entries: FrontEntry[]): FrontEntry[] {
  return subjects.reduce((left, subject) => makeRoom(left, subject, stored), entries);
}

/** Null when no other entry is part of a moved switch. */
function planTogether(scene: Scene): PlannedWay | null {
  const { others, moves, stored } = scene;
  const followed = others.flatMap((entry) => followSwitches(entry, moves));
  const followers = compare(others, followed).changes;
  if (followers.length === 0) return null;

  // An entry that grows with the switch needs room as much as the edited one does.
  let entries = roomForSubjects(scene, followed);
  for (const { entry: follower } of followers) {
    for (const piece of entries.filter(({ id }) => id === follower.id)) {
      entries = makeRoom(entries, piece, stored);
    }
  }
  return { way: 'together', ...compare(others, entries) };
}

/** Null when someone would overlap themselves, or two primaries would be running. */
function planAlone({ subjects, others, stored }: Scene): PlannedWay | null {
  const changes: Effect[] = [];
  const effects: Effect[] = [];
  for (const entry of others) {
    const claims = subjects.filter((subject) => clashesAnew(subject, entry, stored));
    const [first] = claims;
    if (!first) continue;
    // Subjects share their times, so one cut stands for all of them.
    const left = cutAround(entry, first);
    if (readsTheSame(entry, left)) changes.push({ entry, left });
    else if (claims.some((one) => one.memberId === entry.memberId || areBothRunning(one, entry))) {
      return null;
    } else effects.push({ entry, left: [entry] });
  }
  return { way: 'alone', changes, effects };
}

/** The ways that are allowed and differ, the most thorough first. */
export function planWays(scene: Scene): PlannedWay[] {
  const together = planTogether(scene);
  if (scene.subjects.length === 0) return together ? [together] : [];

  const room = compare(scene.others, roomForSubjects(scene, scene.others));
  const alone = planAlone(scene);
  const ways: PlannedWay[] = together?.effects.length ? [together] : [];
  const isNew = JSON.stringify(room.effects) !== JSON.stringify(together?.effects);
  if (room.effects.length > 0 && isNew) ways.push({ way: 'room', ...room });
  return alone ? [...ways, alone] : ways;
}

/**
 * Whether the person must see the effects first. Moving a switch asks nothing about the entries
 * that start or end at it, or about a mis-tap of seconds that nobody wrote on.
 */
export function needsAsking({ subjects, moves }: Scene, ways: PlannedWay[]): boolean {
  const effects = ways.flatMap((way) => way.effects);
  if (subjects.length > 0) return effects.length > 0;
  return effects.some(({ entry, left }) => {
    if (left.length === 0) {
      return hasWords(entry) || (entry.endAt ?? FOREVER) - entry.startAt >= MINUTE;
    }
    const [followed] = followSwitches(entry, moves);
    return !followed || !readsTheSame(followed, left);
  });
}
