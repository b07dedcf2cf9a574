/** What the user can decide in an import's preview. With the defaults, nothing here changes. */
import type { Instant } from '@/types/model';

import type { RecordType } from './findings';

/** How a front that is running in the file comes over. A time is an end that the user chose. */
export type RunningAnswer = 'still' | 'file-time' | 'next-front' | Instant;

export type ImportChoices = {
  mode: 'add' | 'replace';
  /**
   * By a member's `index`: the id of the member here who they are, or null to add them as new,
   * which undoes a match. Everyone else is matched by the rules.
   */
  memberTargets: Readonly<Record<number, string | null>>;
  /** The answer to `frontQuestion`. With none, the front stays as it is here. */
  front: 'keep-here' | 'take-file' | null;
  /** For all of the file's running fronts. With null, the file's age decides. */
  running: 'keep' | 'end' | null;
  /** By a running front's `index`. These come before `running`. */
  runningAnswers: Readonly<Record<number, RunningAnswer>>;
  differences: 'none' | 'fill' | 'all';
  /** By a difference's `key`: whether to take it. These come before `differences`. */
  differenceAnswers: Readonly<Record<string, boolean>>;
  /** Lists differences that were declined earlier too, and those that are edits made here. */
  comparesAgain: boolean;
  deleted: 'keep' | 'restore';
  /** By a deleted record's `key`: whether to bring it back. These come before `deleted`. */
  restoreAnswers: Readonly<Record<string, boolean>>;
  /** By `index`. Their history and writing stay out with them. */
  leftOutMembers: readonly number[];
  /** By `index`. The groups inside them, and the members of all these, stay out with them. */
  leftOutGroups: readonly number[];
  leftOutTypes: readonly RecordType[];
};

export const DEFAULT_CHOICES: ImportChoices = {
  mode: 'add',
  memberTargets: {},
  front: null,
  running: null,
  runningAnswers: {},
  differences: 'none',
  differenceAnswers: {},
  comparesAgain: false,
  deleted: 'keep',
  restoreAnswers: {},
  leftOutMembers: [],
  leftOutGroups: [],
  leftOutTypes: [],
};

export function isTaken(
  { key, kind }: { key: string; kind: string },
  choices: ImportChoices,
): boolean {
  const { differences, differenceAnswers } = choices;
  return differenceAnswers[key] ?? (differences === 'all' || differences === kind);
}

export function isRestored({ key }: { key: string }, choices: ImportChoices): boolean {
  return choices.restoreAnswers[key] ?? choices.deleted === 'restore';
}
