// How entries give way to a correction, on plain lists. An entry that is cut in two is in the
// list twice under one id.
import { MINUTE } from '@/constants/time';
import type { EntryTimes } from '@/types/front';
import type { FrontEntry, Instant } from '@/types/model';
import { clashes, FOREVER } from '@/utils/entry-rules';
import { minuteOf } from '@/utils/minutes';

/** The entries near a correction as they are stored, by id. */
export type StoredEntries = ReadonlyMap<string, FrontEntry>;

/** `otherEdge` is the far edge of the edited entry, whose own switch stays where it is. */
export type SwitchMove = { from: Instant; to: Instant; otherEdge?: Instant | null };

/** A correction leaves no entry that would read "7:00 to 7:00". */
function hasShownLength({ startAt, endAt }: EntryTimes): boolean {
  return endAt === null || minuteOf(startAt) < minuteOf(endAt);
}

/** A switch is often several taps, or another app's times a moment apart: all within a minute. */
function isPartOfSwitch(edge: Instant, { from, otherEdge }: SwitchMove): boolean {
  const distance = Math.abs(edge - from);
  return distance < MINUTE && distance < Math.abs(edge - (otherEdge ?? FOREVER));
}

/** The entry with those of its edges moved that are part of a moved switch. It can vanish. */
export function followSwitches(entry: FrontEntry, moves: SwitchMove[]): FrontEntry[] {
  const follow = (edge: Instant): Instant =>
    moves.find((move) => isPartOfSwitch(edge, move))?.to ?? edge;
  const startAt = follow(entry.startAt);
  const endAt = entry.endAt === null ? null : follow(entry.endAt);
  if (startAt === entry.startAt && endAt === entry.endAt) return [entry];
  return [{ ...entry, startAt, endAt }].filter(hasShownLength);
}

/** What is left of an entry before and after a span that overlaps it. */
export function cutAround(entry: FrontEntry, span: EntryTimes): FrontEntry[] {
  const rest = span.endAt === null ? [] : [{ ...entry, startAt: span.endAt }];
  return [{ ...entry, endAt: span.startAt }, ...rest].filter(hasShownLength);
}

export function areBothRunning(a: EntryTimes, b: EntryTimes): boolean {
  return a.endAt === null && b.endAt === null;
}

/** A clash that was imported or kept on purpose is left alone, so that its entries stay editable. */
export function clashesAnew(a: FrontEntry, b: FrontEntry, stored: StoredEntries): boolean {
  if (a.id === b.id || !clashes(a, b)) return false;
  const [wasA, wasB] = [stored.get(a.id), stored.get(b.id)];
  if (!wasA || !wasB || !clashes(wasA, wasB)) return true;
  const sharedTime =
    Math.min(wasA.endAt ?? FOREVER, wasB.endAt ?? FOREVER) - Math.max(wasA.startAt, wasB.startAt);
  return (
    sharedTime < MINUTE ||
    (a.memberId === b.memberId && wasA.memberId !== wasB.memberId) ||
    (areBothRunning(a, b) && !areBothRunning(wasA, wasB))
  );
}

/** Takes the time of `claim` out of the entries that newly clash with it. */
export function makeRoom(
  entries: FrontEntry[],
  claim: FrontEntry,
  stored: StoredEntries,
): FrontEntry[] {
  return entries.flatMap((entry) =>
    clashesAnew(claim, entry, stored) ? cutAround(entry, claim) : [entry],
  );
}
