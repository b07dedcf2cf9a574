import type { Correction, FrontChange, ShownEntry, Way, WayToSave } from '@/types/front';
import type { FrontEntry } from '@/types/model';
import { AppError } from '@/utils/app-error';

import type { Context } from '../context';
import { toRewrite } from './corrections/rewrite';
import { readScene } from './corrections/scene';
import { needsAsking, planWays, type Scene } from './corrections/ways';
import { readEntriesById, requireEntry } from './front-rows';
import { storeChange } from './front-undo';
import { admitFronters } from './fronters';
import { differingFields } from './rewrite-entries';

/** Stored, with null if nothing differed; or not yet, since it meets other entries. */
export type CorrectionResult = { change: FrontChange | null } | { ways: WayToSave[] };

function changesNothing({ subjects, moves, stored }: Scene): boolean {
  const isAsStored = (entry: FrontEntry): boolean => {
    const was = stored.get(entry.id);
    return was !== undefined && differingFields(was, entry).length === 0;
  };
  return moves.length === 0 && subjects.every(isAsStored);
}

/** An import can leave an archived member fronting, and that entry stays editable. */
function newlyPlaced({ subjects, stored }: Scene): FrontEntry[] {
  return subjects.filter(({ id, memberId, endAt }) => {
    const was = stored.get(id);
    return was?.memberId !== memberId || was.endAt !== endAt;
  });
}

export async function getEntry({ db }: Context, id: string): Promise<ShownEntry | null> {
  const [entry] = await db.read((session) => readEntriesById(session, [id]));
  return entry ?? null;
}

/**
 * Stores a correction as one change that can be undone. One that meets other entries is stored
 * only with a `way`: without, it gives the ways to choose from.
 */
export function correctHistory(
  { db, now, newId }: Context,
  correction: Correction,
  way?: Way,
): Promise<CorrectionResult> {
  const at = now();
  return db.write(async (session) => {
    const scene = await readScene(session, correction, at, newId);
    // Writing nothing keeps the last change's undo on offer.
    if (changesNothing(scene)) return { change: null };
    await admitFronters(session, newlyPlaced(scene), at);

    const ways = planWays(scene);
    const chosen = needsAsking(scene, ways) ? ways.find((one) => one.way === way) : ways[0];
    const planned = chosen ?? (way ? undefined : ways[0]);
    if (!planned) throw new AppError('corrections.errors.outdated');
    // Worked out before asking, so that what cannot be stored is refused first.
    const rewrite = toRewrite(scene, planned.changes, newId);
    if (!chosen) return { ways: ways.map(({ changes: _, ...toSave }) => toSave) };

    const memberIds = scene.subjects.map(({ memberId }) => memberId);
    const made = { id: newId(), kind: correction.kind, memberIds, at, ...rewrite };
    return { change: await storeChange(session, made) };
  });
}

/** Gives the change, which `undoFrontChange` takes back. */
export function deleteEntry({ db, now, newId }: Context, id: string): Promise<FrontChange> {
  return db.write(async (session) => {
    const entry = await requireEntry(session, id);
    return storeChange(session, {
      id: newId(),
      kind: 'deleted',
      memberIds: [entry.memberId],
      at: now(),
      before: [entry],
      after: [],
    });
  });
}
