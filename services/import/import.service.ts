/**
 * An import, after `readFile`: `prepareImport` once, `planImport` for the preview and again for
 * each choice, then `runImport`. Every step gives the screen its turns and can be cancelled.
 */
import { restoreSnapshot, takeSnapshot } from '@/services/backups/snapshot.service';
import { clearRecords, PERSONAL_TABLES } from '@/services/backups/wipe.service';
import type { Context } from '@/services/context';
import { removeUnusedPhotos } from '@/services/members/photo.service';
import { AppError } from '@/utils/app-error';
import { Pace, type TaskOptions } from '@/utils/pace';

import { Findings } from './findings';
import type { Incoming, ReadFile } from './incoming';
import type { Decisions } from './merge/decisions';
import { workOutPlan } from './merge/plan';
import { normalise } from './normalise';
import {
  DEFAULT_CHOICES,
  type ImportChoices,
  type ImportPreview,
  type ImportResult,
} from './preview';
import { byRecordType } from './tally';
import { watchRecords } from './watch-records';
import { storeImportedPhoto } from './write/photos';
import { type StoredPhotos, writeRecords } from './write/records';
import { Writer } from './write/writer';

/** Screens show `preview` and `choices`, and hand the whole to `runImport`. */
export type ImportPlan = {
  preview: ImportPreview;
  choices: ImportChoices;
  incoming: Incoming;
  decisions: Decisions;
  isStale(): boolean;
};

/** Records changed after the preview in a way that shows in it. Plan again, and show the new one. */
export class PlanChanged extends AppError {
  constructor() {
    super('importing.errors.planChanged');
  }
}

/** For the progress bar: storing a photo takes about as long as writing this many records. */
const RECORDS_PER_PHOTO = 1000;

/** Repairs what was read. Keep the result and let go of `file`, which takes more memory. */
export async function prepareImport(
  context: Context,
  file: ReadFile,
  task?: TaskOptions,
): Promise<Incoming> {
  const now = context.now();
  if ('own' in file) return { ...file, fileTime: Math.min(file.fileTime, now) };
  return normalise(file, now, new Pace(task));
}

/** Works out what importing would do, and writes nothing. */
export function planImport(
  { db }: Context,
  incoming: Incoming,
  chosen: Partial<ImportChoices> = {},
  task?: TaskOptions,
): Promise<ImportPlan> {
  const choices = { ...DEFAULT_CHOICES, ...chosen };
  return db.read(async (session) => {
    const plan = await workOutPlan(session, incoming, choices, new Pace(task));
    return { ...plan, choices, incoming, isStale: watchRecords(db) };
  });
}

/** The plan for the records as they are now, provided that it is still what the user was shown. */
async function renewed(context: Context, plan: ImportPlan, task: TaskOptions): Promise<ImportPlan> {
  if (!plan.isStale()) return plan;
  const fresh = await planImport(context, plan.incoming, plan.choices, { signal: task.signal });
  if (JSON.stringify(fresh.preview) !== JSON.stringify(plan.preview)) throw new PlanChanged();
  return fresh;
}

async function storePhotos(
  context: Context,
  { incoming, decisions }: ImportPlan,
  stored: StoredPhotos,
  task: TaskOptions,
): Promise<void> {
  const { toStore } = decisions.photos;
  // Unpacking one photo reports progress of its own, which is not the import's.
  const pace = new Pace({ signal: task.signal });
  let done = 0;
  for (const [owner, photo] of toStore) {
    await pace.breathe();
    const path = await storeImportedPhoto(context, photo, incoming.own !== null, pace);
    if (path) stored.set(owner, path);
    task.onProgress?.(++done / toStore.size);
  }
}

function commit(
  context: Context,
  { incoming, decisions, choices, isStale }: ImportPlan,
  photos: StoredPhotos,
  pace: Pace,
): Promise<void> {
  return context.db.write(async (session) => {
    // What was recorded since the plan is not in it, and may not be in the snapshot either.
    if (isStale()) throw new PlanChanged();
    if (choices.mode === 'replace')
      await clearRecords(session, incoming.own ? [] : PERSONAL_TABLES);
    await writeRecords(new Writer(session, incoming, decisions, context.newId, pace), photos);
    pace.checkCancelled();
  });
}

/** Carries out a plan in one transaction. A failure or a cancel leaves no row and no photo. */
export async function runImport(
  context: Context,
  shown: ImportPlan,
  task: TaskOptions & { fileName?: string } = {},
): Promise<ImportResult> {
  const plan = await renewed(context, shown, task);
  const { preview, choices, decisions } = plan;
  if (preview.frontConflict && !choices.front)
    throw new AppError('importing.errors.frontUnanswered');

  const added = byRecordType((type) => preview.counts[type].new);
  const records = Object.values(added).reduce((sum, count) => sum + count) - added.photos;
  const photoShare = added.photos / (added.photos + (records + 1) / RECORDS_PER_PHOTO);
  const stage = (from: number, to: number): TaskOptions => ({
    signal: task.signal,
    onProgress: (fraction) => task.onProgress?.(from + fraction * (to - from)),
  });

  const replaces = choices.mode === 'replace';
  const changesRecords =
    replaces || records + decisions.front.endsHere.size + preview.alsoBrings.length > 0;
  const pace = new Pace(stage(photoShare, 1));
  pace.checkCancelled();
  // Before any photo is stored, or the snapshot would keep those of an import that then fails.
  const snapshot =
    changesRecords || added.photos > 0 ? await takeSnapshot(context, 'import') : null;

  const photos: StoredPhotos = new Map();
  try {
    await storePhotos(context, plan, photos, stage(0, photoShare));
    await commit(context, plan, photos, pace);
  } catch (error) {
    await removeUnusedPhotos(context, [...photos.values()]);
    throw error;
  }
  const recordedSince = watchRecords(context.db);
  if (replaces || photos.size > 0) await removeUnusedPhotos(context);
  task.onProgress?.(1);

  const findings = new Findings(preview.findings);
  findings.skipped('photos', 'importing.skipped.photoUnreadable', added.photos - photos.size);
  return {
    format: preview.format,
    added: { ...added, photos: photos.size },
    alreadyHere: byRecordType((type) => preview.counts[type].alreadyHere),
    differencesTaken: 0,
    findings: findings.list(),
    snapshotId: snapshot && (changesRecords || photos.size > 0) ? snapshot.id : null,
    recordedSince,
  };
}

/** Puts everything back as it was before the import. Ask first if `recordedSince()`. */
export async function undoImport(context: Context, { snapshotId }: ImportResult): Promise<void> {
  if (snapshotId) await restoreSnapshot(context, snapshotId);
}
