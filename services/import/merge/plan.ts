import type { Session } from '@/services/database/database';
import { type Collection, COLLECTIONS } from '@/types/import-link';
import type { PortableSettings } from '@/types/settings';
import { AppError } from '@/utils/app-error';

import { Findings } from '../findings';
import type { CarriedLinks } from '../incoming';
import type { ImportPreview } from '../preview';
import { inheritLinks, matchByLikeness } from './by-likeness';
import { type LinkedList, matchByLink } from './by-link';
import { countHere, countOutcomes, findFrontSpan, findSpan, reportSharedVotes } from './counts';
import { settleDeletedMembers, settleOtherDeleted } from './deleted';
import { compareRecords } from './differences/changed-records';
import { listRemovedRecords } from './differences/removed-records';
import { versionsOf } from './differences/versions';
import { matchGroups } from './groups';
import { type HistoryPlan, planHistory } from './history';
import { isAnyLeftOut, leaveOut, listGroupsInFile, withWhoStaysOut } from './left-out';
import { matchMembers } from './members';
import { type PhotoPlan, planPhotos } from './photos';
import type { Planning } from './planning';
import { planSingleRecords } from './single-records';
import { findStanding } from './standing';
import { StoredRecords } from './stored-records';

/** Everything that the merge decided. The writer carries it out and decides nothing. */
export type Decisions = Pick<Planning, 'lists' | 'versions' | 'standing' | 'edits' | 'removals'> & {
  history: HistoryPlan;
  photos: PhotoPlan;
  /** The links in our own export that are not here yet. */
  missingLinks: CarriedLinks[];
  settings: PortableSettings | null;
  /** False where something was left out, so that the same file has more to offer. */
  isWholeFile: boolean;
};

type Request = Pick<Planning, 'newId' | 'incoming' | 'choices' | 'now' | 'pace'>;

async function followLinks(
  stored: StoredRecords,
  request: Request,
): Promise<{ planning: Planning; linked: Record<Collection, LinkedList> }> {
  const { incoming, pace } = request;
  const reading = { stored, incoming, pace };
  const versions = await versionsOf(incoming, pace);
  const linked = { members: await matchByLink(reading, 'members') } as Record<
    Collection,
    LinkedList
  >;
  const standing = await findStanding(stored, incoming, linked.members.list, versions);
  const lists = {} as Planning['lists'];
  for (const collection of COLLECTIONS) {
    const inFile = { versions: versions[collection], origin: standing.origin };
    linked[collection] ??= await matchByLink(reading, collection, inFile);
    lists[collection] = linked[collection].list;
  }
  const planning: Planning = {
    ...request,
    stored,
    lists,
    versions,
    standing,
    frontSpan: await findFrontSpan(incoming, pace),
    findings: new Findings(incoming.findings),
    moves: new Map(),
    restoredMembers: new Set(),
    differences: [],
    deleted: [],
    edits: [],
    removals: [],
  };
  return { planning, linked };
}

/** Works out what an import would do, in passes from the surest evidence down. It only reads. */
export async function workOutPlan(
  session: Session,
  request: Request,
): Promise<{ decisions: Decisions; preview: ImportPreview }> {
  const { incoming, choices, pace } = request;
  const replaces = choices.mode === 'replace';
  const hasRecords = incoming.own !== null || COLLECTIONS.some((name) => incoming[name].length > 0);
  if (replaces && !hasRecords) throw new AppError('importing.errors.nothingToReplaceWith');

  // 1. Links, for every list first, so that likeness takes no record that is spoken for.
  const stored = new StoredRecords(replaces ? null : session, pace);
  const { planning, linked } = await followLinks(stored, request);
  pace.progress(0.4);

  // 2. Members, by name and by the user's choice, since every other record names them.
  const deletedMembers = settleDeletedMembers(planning);
  const members = await matchMembers(planning, linked.members.changedNamesakes);

  // 3. What stays out or comes back, so that only what will be here claims a record here.
  await leaveOut(planning);
  await settleOtherDeleted(planning, deletedMembers);

  // 4. Likeness for the rest. Writing is alike only under the same author, hence after members.
  await matchGroups(planning);
  await matchByLikeness(planning);
  await inheritLinks(planning);
  // Replace by another app's file keeps our reminders, which the file's must not double.
  if (replaces && !incoming.own)
    await matchByLikeness({ ...planning, stored: new StoredRecords(session, pace) }, ['reminders']);

  // 5. Differences, once each record that another mentions has found its place.
  const brought = await planSingleRecords(planning);
  await compareRecords(planning);
  await listRemovedRecords(planning);
  pace.progress(0.6);

  // 6. History, which has steps of its own.
  const history = await planHistory(planning);

  // 7. Photos, last because a difference that was taken can bring one.
  const photos = await planPhotos(planning);

  reportSharedVotes(planning);
  const present = await countHere(session);
  const isEmptyHere = Object.values(present).every((count) => count === 0);
  const { lists, versions, standing, edits, removals, differences, deleted } = planning;
  const decisions: Decisions = {
    lists,
    versions,
    standing,
    edits,
    removals,
    history,
    photos,
    missingLinks: COLLECTIONS.flatMap((collection) => linked[collection].missingLinks),
    settings: replaces || isEmptyHere ? (incoming.own?.settings ?? null) : null,
    isWholeFile: !isAnyLeftOut(planning),
  };
  const preview: ImportPreview = {
    format: incoming.format,
    producer: incoming.producer,
    fileTime: incoming.fileTime,
    span: await findSpan(incoming, planning.frontSpan, pace),
    counts: countOutcomes(planning, history, photos),
    findings: planning.findings.list(),
    members: withWhoStaysOut(planning, members),
    groups: listGroupsInFile(incoming),
    ...history.preview,
    differences,
    deleted,
    canCompareAgain: standing.isKnown && !incoming.own,
    alsoBrings: decisions.settings ? [...brought, 'settings'] : brought,
    // Another app's file does not take the place of our reminders.
    willRemove: replaces ? { ...present, ...(!incoming.own && { reminders: 0 }) } : null,
    offersReplace: hasRecords && (!isEmptyHere || incoming.own !== null),
  };
  pace.progress(1);
  return { decisions, preview };
}
