import type { Session } from '@/services/database/database';
import { readSettings } from '@/services/settings/settings.service';
import { type Collection, COLLECTIONS } from '@/types/import-link';
import { AppError } from '@/utils/app-error';
import type { Pace } from '@/utils/pace';

import { Findings } from '../findings';
import type { CarriedLinks, Incoming } from '../incoming';
import type { ImportChoices, ImportPreview } from '../preview';
import { matchByLikeness } from './by-likeness';
import { matchByLink } from './by-link';
import { countHere, countOutcomes, findSpan } from './counts';
import type { Decisions } from './decisions';
import { matchEntries } from './entries';
import { matchGroups } from './groups';
import { Here, type Matches } from './here';
import { reportTextLeftBehind } from './left-behind';
import { matchMembers } from './members';
import { planFront } from './open-fronts';
import { planPersonalParts } from './own-parts';
import { planPhotos } from './photos';

/** Works out what an import would do. It only reads. */
export async function workOutPlan(
  session: Session,
  incoming: Incoming,
  choices: ImportChoices,
  pace: Pace,
): Promise<{ decisions: Decisions; preview: ImportPreview }> {
  const replaces = choices.mode === 'replace';
  const hasRecords = incoming.own !== null || COLLECTIONS.some((name) => incoming[name].length > 0);
  if (replaces && !hasRecords) throw new AppError('importing.errors.nothingToReplaceWith');

  const here = new Here(replaces ? null : session, pace);
  const findings = new Findings(incoming.findings);
  const missingLinks: CarriedLinks[] = [];
  const matches = {} as Record<Collection, Matches>;
  for (const collection of COLLECTIONS) {
    matches[collection] = await matchByLink(here, incoming, collection, missingLinks);
  }
  pace.progress(0.5);

  const { members, frontEntries: entries } = matches;
  const outcomes = await matchMembers(here, incoming, members, choices, findings);
  await matchGroups(here, incoming.groups, matches.groups);
  await matchByLikeness(here, incoming, matches);
  const coverage = await matchEntries(here, incoming.frontEntries, entries, members);
  const front = await planFront(here, { incoming, entries, members, coverage, choices, findings });
  await reportTextLeftBehind(here, incoming, matches, findings);

  const present = await countHere(session);
  const isEmptyHere = Object.values(present).every((count) => count === 0);
  const isFirstLaunch = isEmptyHere && !(await readSettings(session)).firstLaunchDone;
  const personal = await planPersonalParts(here, incoming, replaces || isFirstLaunch);
  const photos = await planPhotos(here, incoming, members, findings, personal.systemProfile?.photo);

  const decisions = { matches, front, photos, missingLinks, personal };
  const preview: ImportPreview = {
    format: incoming.format,
    producer: incoming.producer,
    fileTime: incoming.fileTime,
    span: await findSpan(incoming, pace),
    counts: countOutcomes(incoming, decisions, findings.list()),
    findings: findings.list(),
    members: outcomes,
    groups: [],
    frontQuestion: null,
    runningFronts: [],
    differences: [],
    canCompareAgain: false,
    deleted: [],
    history: [],
    disagreeingMs: 0,
    stillFronting: front.stillFronting,
    frontConflict: front.conflict,
    alsoBrings: (['safetyPlan', 'crisisMessage', 'settings'] as const).filter(
      (part) => personal[part],
    ),
    // Another app's file has no reminders to put in place of ours.
    willRemove: replaces ? { ...present, ...(!incoming.own && { reminders: 0 }) } : null,
    offersReplace: hasRecords && (!isEmptyHere || incoming.own !== null),
  };
  pace.progress(1);
  return { decisions, preview };
}
