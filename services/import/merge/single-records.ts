/** The system's profile, and from our own export the safety plan and the crisis message. */
import { ONLY_ROW } from '@/services/database/schema';
import {
  SINGLE_RECORD_NAMES,
  SINGLE_RECORDS,
  type SingleRecord,
} from '@/services/records/registry';
import type { SafetyPlan } from '@/types/safety-plan';

import { RecordComparer } from './differences/compare';
import type { Values } from './differences/facts';
import { readRecords } from './differences/read-records';
import { comparesAll, type Planning } from './planning';

const IS_BLANK: Record<SingleRecord, (record: Values) => boolean> = {
  systemProfile: (profile) => !Object.values(profile).some(Boolean),
  safetyPlan: ({ sections }) =>
    (sections as SafetyPlan['sections']).every(({ items }) => items.length === 0),
  crisisMessage: ({ body }) => !(body as string).trim(),
};

/** Gives those that come over whole, since there is none here. The others are compared. */
export async function planSingleRecords(planning: Planning): Promise<SingleRecord[]> {
  const { stored, incoming, standing, versions, edits } = planning;
  const inFile = {
    safetyPlan: null,
    crisisMessage: null,
    ...incoming.own,
    systemProfile: incoming.systemProfile,
  };
  const brought: SingleRecord[] = [];

  for (const name of SINGLE_RECORD_NAMES) {
    const theirs = inFile[name] as Values | null;
    if (!theirs) continue;
    const kind = SINGLE_RECORDS[name];
    const ours = (await readRecords(stored, kind, null)).get(ONLY_ROW);
    const isProfile = name === 'systemProfile';
    const isMissing = !ours || (IS_BLANK[name](ours) && !IS_BLANK[name](theirs));
    // A profile that a known file finds missing was cleared here, or never offered by release 1.
    if (isMissing && !(isProfile && standing.isKnown)) {
      edits.push({ kind, id: ONLY_ROW, values: { ...theirs } });
      brought.push(name);
    } else if (incoming.photoStep && incoming.members.length === 0) {
      if (!ours?.photo) edits.push({ kind, id: ONLY_ROW, values: { photo: theirs.photo } });
    } else if (!IS_BLANK[name](theirs)) {
      const remembered = isProfile ? standing.profileVersion : null;
      const isChanged =
        remembered === null || (standing.isNews && remembered !== versions.systemProfile);
      if (!isChanged && !comparesAll(planning)) continue;
      const about = { type: name, label: (theirs.name as string | null) ?? '', at: null };
      const pair = { key: name, about, ours: ours ?? {}, theirs, remembered, isOwnedByFile: true };
      const values = new RecordComparer(planning, kind).compare(pair);
      if (values) edits.push({ kind, id: ONLY_ROW, values });
    }
  }
  return brought;
}
