import type { RecordKind } from '@/services/records/registry';
import type { Collection } from '@/types/import-link';
import type { Instant, TimeRange } from '@/types/model';
import type { Pace } from '@/utils/pace';

import { type ImportChoices, isRestored, isTaken } from '../choices';
import type { Findings } from '../findings';
import type { Incoming } from '../incoming';
import type { DeletedRecord, Difference, MemberOutcome } from '../preview';
import type { Versions } from './differences/versions';
import type { ListPlan } from './list-plan';
import type { Standing } from './standing';
import type { StoredRecords } from './stored-records';

/** New values for a record here, under the names of an incoming one. References are `Target`s. */
export type RecordEdit = { kind: RecordKind; id: string | number; values: Record<string, unknown> };

/** What every pass of one plan reads, and where it leaves what it has decided. */
export type Planning = {
  stored: StoredRecords;
  incoming: Incoming;
  choices: ImportChoices;
  now: Instant;
  newId: () => string;
  pace: Pace;
  versions: Versions;
  standing: Standing;
  frontSpan: TimeRange & { runsOn: boolean };
  lists: Record<Collection, ListPlan>;
  /** By place in the file: members whose match was changed, and what goes with them. */
  moves: Map<number, NonNullable<MemberOutcome['moves']>>;
  restoredMembers: Set<number>;
  findings: Findings;
  differences: Difference[];
  deleted: DeletedRecord[];
  edits: RecordEdit[];
  removals: { collection: Collection; id: string }[];
};

/** Lists a difference, and says whether the user takes it. */
export function offerDifference(
  { differences, choices }: Planning,
  difference: Difference,
): boolean {
  differences.push(difference);
  return isTaken(difference, choices);
}

/** Names a record that was deleted here, and says whether the user brings it back. */
export function offerRestoring({ deleted, choices }: Planning, record: DeletedRecord): boolean {
  deleted.push(record);
  return isRestored(record, choices);
}

/** Whether what the file said before is set aside, and each record compared with what is here. */
export function comparesAll({ incoming, choices }: Planning): boolean {
  return incoming.own !== null || choices.comparesAgain;
}

/** Whether a record that is here may differ in a way that the user has not seen yet. */
export function needsComparing(planning: Planning, collection: Collection, index: number): boolean {
  if (comparesAll(planning)) return true;
  const list = planning.lists[collection];
  if (list.unchangedIds[index]) return false;
  const version = list.linkAt(index)?.version ?? null;
  if (version === null) return true;
  return planning.standing.isNews && version !== planning.versions[collection][index];
}
