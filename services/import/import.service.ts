/**
 * An import, after `readFile`: `prepareImport` once, `planImport` for the preview and again for
 * each choice, then `runImport`. Every step gives the screen its turns and can be cancelled.
 */
import { APP_NAMES } from '@/constants/import-apps';
import { restoreSnapshot, withSnapshot } from '@/services/backups/snapshot.service';
import { clearRecords, PERSONAL_TABLES } from '@/services/backups/wipe.service';
import type { Context } from '@/services/context';
import { forgetFrontUndo } from '@/services/front/front-undo';
import { removeUnusedPhotos } from '@/services/members/photo.service';
import { dropTallies } from '@/services/stats/tally-cache';
import type { SavedCopy } from '@/types/backup';
import type { Instant } from '@/types/model';
import { AppError } from '@/utils/app-error';
import { Pace, type TaskOptions } from '@/utils/pace';

import { DEFAULT_CHOICES, type ImportChoices, isTaken } from './choices';
import { byRecordType, Findings } from './findings';
import type { Incoming, ReadFile } from './incoming';
import { type Decisions, workOutPlan } from './merge/plan';
import { normalise } from './normalise';
import { type ImportPreview, type ImportResult } from './preview';
import type { SourceData } from './source-data';
import { watchRecords } from './watch-records';
import { storeImportedPhoto } from './write/photos';
import { type StoredPhotos, writeRecords } from './write/records';
import { withSmallCache } from './write/small-cache';
import { Writer } from './write/writer';

/** Screens show `preview` and `choices`, and hand the whole to `runImport`. */
export type ImportPlan = {
  preview: ImportPreview;
  choices: ImportChoices;
  incoming: Incoming;
  decisions: Decisions;
  /** The lengths of running fronts in the preview are counted to this time. */
  plannedAt: Instant;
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

function statesRoles({ switches, intervals }: SourceData): boolean {
  return switches.length > 0 || intervals.some(({ primary }) => primary !== undefined);
}

/** Repairs what was read. Keep the result and let go of `file`, which takes more memory. */
export async function prepareImport(
  context: Context,
  file: ReadFile,
  task?: TaskOptions,
): Promise<Incoming> {
  const now = context.now();
  if ('own' in file) return { ...file, fileTime: Math.min(file.fileTime, now) };
  return {
    ...(await normalise(file, now, new Pace(task))),
    isUndated: file.exportedAt === null,
    isSwitchLog: file.intervals.length === 0,
    lacksRoles: !statesRoles(file),
    lacksLastingIds: file.ids === 'file-only',
  };
}

/** Works out what importing would do, and writes nothing. */
export function planImport(
  { db, now, newId }: Context,
  incoming: Incoming,
  chosen: Partial<ImportChoices> = {},
  task?: TaskOptions,
): Promise<ImportPlan> {
  const choices = { ...DEFAULT_CHOICES, ...chosen };
  const plannedAt = now();
  return db.read(async (session) => {
    const plan = await workOutPlan(session, {
      incoming,
      choices,
      newId,
      now: plannedAt,
      pace: new Pace(task),
    });
    return { ...plan, choices, incoming, plannedAt, isStale: watchRecords(db) };
  });
}

/** The plan for the records as they are now, provided that it is still what the user was shown. */
async function renewed(context: Context, plan: ImportPlan, task: TaskOptions): Promise<ImportPlan> {
  if (!plan.isStale()) return plan;
  const asThen = { ...context, now: () => plan.plannedAt };
  const fresh = await planImport(asThen, plan.incoming, plan.choices, { signal: task.signal });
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
    if (choices.mode === 'replace') {
      await dropTallies(session);
      await forgetFrontUndo(session);
      await clearRecords(session, incoming.own ? [] : PERSONAL_TABLES);
    }
    const writer = new Writer(session, incoming, decisions, context.newId, pace);
    await withSmallCache(session, () => writeRecords(writer, photos, context.now()));
    pace.checkCancelled();
  });
}

/** Stores the photos and then the records, or neither. Gives how many photos could be read. */
async function store(context: Context, plan: ImportPlan, task: TaskOptions): Promise<number> {
  const { counts } = plan.preview;
  const records = Object.values(counts).reduce((sum, count) => sum + count.new, -counts.photos.new);
  const photoShare = counts.photos.new / (counts.photos.new + (records + 1) / RECORDS_PER_PHOTO);
  const stage = (from: number, to: number): TaskOptions => ({
    signal: task.signal,
    onProgress: (fraction) => task.onProgress?.(from + fraction * (to - from)),
  });
  const photos: StoredPhotos = new Map();
  try {
    await storePhotos(context, plan, photos, stage(0, photoShare));
    await commit(context, plan, photos, new Pace(stage(photoShare, 1)));
  } catch (error) {
    await removeUnusedPhotos(context, [...photos.values()]);
    throw error;
  }
  return photos.size;
}

/** Links alone are no reason for a snapshot. */
function changesRecords({ choices, decisions }: ImportPlan): boolean {
  const { lists, edits, removals, history, settings } = decisions;
  const changes = [edits, removals, history.removedIds, history.written];
  return (
    choices.mode === 'replace' ||
    settings !== null ||
    changes.some((list) => list.length > 0) ||
    Object.values(lists).some(({ fates }) => fates.includes('new'))
  );
}

/** Carries out a plan in one transaction. A failure or a cancel leaves no row, photo or snapshot. */
export async function runImport(
  context: Context,
  shown: ImportPlan,
  task: TaskOptions & { fileName?: string } = {},
): Promise<ImportResult> {
  const plan = await renewed(context, shown, task);
  const { preview, choices } = plan;
  const { format, counts } = preview;
  new Pace(task).checkCancelled();

  const source = { appName: APP_NAMES[format], fileName: task.fileName ?? null };
  const carryOut = async (
    snapshot?: SavedCopy,
  ): Promise<Pick<ImportResult, 'snapshotId' | 'recordedSince'> & { photos: number }> => {
    const photos = await store(context, plan, task);
    const snapshotId = snapshot && (changesRecords(plan) || photos > 0) ? snapshot.id : null;
    return { photos, snapshotId, recordedSince: watchRecords(context.db) };
  };
  // Before any photo is stored, or the snapshot would hold photos that no record has.
  const { photos, ...wayBack } =
    changesRecords(plan) || counts.photos.new > 0
      ? await withSnapshot(context, { reason: 'import', source }, carryOut)
      : await carryOut();
  if (choices.mode === 'replace' || photos + plan.decisions.removals.length > 0)
    await removeUnusedPhotos(context);
  task.onProgress?.(1);

  const findings = new Findings(preview.findings);
  findings.skipped('photos', 'importing.skipped.photoUnreadable', counts.photos.new - photos);
  return {
    format,
    added: { ...byRecordType((type) => counts[type].new), photos },
    alreadyHere: byRecordType((type) => counts[type].alreadyHere),
    differencesTaken: preview.differences.filter((difference) => isTaken(difference, choices))
      .length,
    findings: findings.list(),
    ...wayBack,
  };
}

/** Puts everything back as it was before the import. Ask first if `recordedSince()`. */
export async function undoImport(context: Context, { snapshotId }: ImportResult): Promise<void> {
  if (snapshotId) await restoreSnapshot(context, snapshotId);
}
