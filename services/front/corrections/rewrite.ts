// Turns the chosen way into the entries to store. Whatever was written on an entry is kept.
import type { Effect, EntryRewrite } from '@/types/front';
import type { FrontEntry } from '@/types/model';
import { AppError } from '@/utils/app-error';
import { hasWords } from '@/utils/entry-rules';
import { withSpoilerClosed } from '@/utils/shown-status';

import type { Scene } from './ways';

/** Of an entry cut in two, the part that is running keeps its id and notes, or else the first. */
function partsOf({ entry, left }: Effect, newId: () => string): FrontEntry[] {
  const main = left.find(({ endAt }) => endAt === null) ?? left[0];
  return left.map((part) => {
    const times = { startAt: part.startAt, endAt: part.endAt };
    return part === main
      ? { ...entry, ...times }
      : { ...entry, ...times, id: newId(), notes: null };
  });
}

function addNotes(entry: FrontEntry, notes: string | null): void {
  entry.notes = [entry.notes, notes].filter(Boolean).join('\n\n') || null;
}

/** The entry that takes over the time of those that are removed. */
function findHeir({ subjects, moves }: Scene, after: FrontEntry[]): FrontEntry {
  const isMoved = (edge: number | null): boolean => moves.some(({ to }) => to === edge);
  const heir =
    (subjects.length > 0 ? after[0] : undefined) ??
    after.find(({ startAt }) => isMoved(startAt)) ??
    after.find(({ endAt }) => isMoved(endAt));
  if (!heir) throw new AppError('corrections.errors.endBeforeStart');
  return heir;
}

export function toRewrite(scene: Scene, changes: Effect[], newId: () => string): EntryRewrite {
  const subjects = scene.subjects.map((entry) => ({ ...entry }));
  const after = [...subjects];
  for (const change of changes) {
    const parts = partsOf(change, newId);
    after.push(...parts);
    // Where a member's running entry gives way to a new one of theirs, its notes run on.
    const next = subjects.find(
      (one) => one.endAt === null && one.memberId === change.entry.memberId,
    );
    if (change.entry.endAt === null && next && parts[0]) {
      addNotes(next, parts[0].notes);
      parts[0].notes = null;
    }
  }

  const heir = findHeir(scene, after);
  for (const { entry, left } of changes) {
    if (left.length > 0 || !hasWords(entry)) continue;
    const status = entry.status && withSpoilerClosed(entry.status);
    const words = [status, entry.notes].filter(Boolean).join('\n');
    addNotes(
      heir,
      entry.memberId === heir.memberId ? words : `${scene.names.get(entry.memberId)}: ${words}`,
    );
  }

  const edited = subjects.flatMap(({ id }) => scene.stored.get(id) ?? []);
  return { before: [...edited, ...changes.map(({ entry }) => entry)], after };
}
