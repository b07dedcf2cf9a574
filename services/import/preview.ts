/** What the screens show of an import before and after it. `choices.ts` has the user's answers. */
import type { ParseKeys } from 'i18next';

import type { SingleRecord } from '@/services/records/registry';
import type { Instant, Member, TimeRange } from '@/types/model';

import type { RunningAnswer } from './choices';
import type { Finding, RecordType } from './findings';
import type { Incoming } from './incoming';

export type MemberHere = Pick<Member, 'id' | 'name' | 'pronouns' | 'isCustomFront' | 'archived'>;

export type MemberOutcome = Pick<Member, 'name' | 'pronouns' | 'color' | 'isCustomFront'> & {
  index: number;
  /** Who they are here, or null if they are not. */
  target: MemberHere | null;
  /** What the rules found, whatever was chosen since: an earlier import's link, or the name. */
  matchedBy: 'link' | 'name' | null;
  /** They will be added although someone here has the same name. */
  hasNamesake: boolean;
  /** Why the user should look at this one: the file's ids prove nothing, or its namesakes changed. */
  needsChecking: 'noLastingId' | 'namesakesChanged' | null;
  /** Set for one who does not come over. */
  staysOut: 'deletedHere' | 'leftOut' | null;
  /** After a changed match: what earlier imports gave to `from` and is now to be theirs. */
  moves: { from: MemberHere; frontEntries: number; writing: number } | null;
};

/** A group of the file, for leaving it out. `members` counts those of the groups inside it too. */
export type GroupInFile = { index: number; name: string; parent: number | null; members: number };

export type Fronter = { name: string; since: Instant };

/** The file knows of a later switch than a front that is running here, and disagrees with it. */
export type FrontQuestion = {
  /** Running here. Taking the file's ends each at `until`, or with null leaves it running. */
  here: (Fronter & { until: Instant | null })[];
  /**
   * Running in the file and not here. Keeping ours ends each at `untilIfKept`, or with null leaves
   * it out. If the file's is taken, they are asked about in `runningFronts`.
   */
  inFile: (Fronter & { untilIfKept: Instant | null })[];
};

export type RunningOption = {
  answer: RunningAnswer;
  /** Null while it runs. */
  endAt: Instant | null;
  /** Up to now for one that runs. With 0 the front is left out. */
  lengthMs: number;
};

/** A front that is running in the file and not here. Any time after `since` may be chosen too. */
export type RunningFront = Fronter & {
  index: number;
  color: string;
  /** No `still` where the front stays as it is here, and no `next-front` where none began. */
  options: RunningOption[];
  /** What will happen: the user's answer, or else the preselection. */
  chosen: RunningOption;
};

export type ShownValue =
  | { kind: 'text'; text: string }
  | { kind: 'color'; color: string }
  | { kind: 'time'; at: Instant }
  /** A flag that is set, a place in a group, a read mark, a photo, or a whole record. */
  | { kind: 'present' }
  | { kind: 'front'; name: string; startAt: Instant; endAt: Instant | null; isPrimary: boolean };

export type Difference = {
  /** The same in every plan for one file. */
  key: string;
  /** `fill`: here it is empty. `removed`: a later file no longer has the record. */
  kind: 'fill' | 'change' | 'removed';
  type: RecordType | SingleRecord;
  /** The record's name, title or first words. For a front entry, its member's name. */
  label: string;
  /** When the entry began, or the writing was written. */
  at: Instant | null;
  /** What differs, such as "Pronouns" or "Vote". */
  field: ParseKeys;
  /** Which one, where the field is a list: a custom field's name, or a member's. */
  item: string | null;
  /** Null is empty. */
  here: ShownValue | null;
  there: ShownValue | null;
};

/** A record of the file that was deleted here. */
export type DeletedRecord = Pick<Difference, 'key' | 'label' | 'at'> & {
  type: RecordType;
  /** A member's front entries, or a channel's messages, which stay out or come back with it. */
  recordsWithIt: number;
};

/** The file's time at the front within a stretch, summed over members. The three do not overlap. */
export type HistoryBucket = TimeRange & {
  alreadyHereMs: number;
  newMs: number;
  disagreeingMs: number;
};

export type CountByType = Record<RecordType, number>;
export type Counts = Record<
  'new' | 'alreadyHere' | 'deletedHere' | 'leftOut' | 'skipped' | 'notBroughtOver',
  number
>;

export type ImportPreview = Pick<Incoming, 'format' | 'producer' | 'fileTime'> & {
  /** From the earliest front or writing in the file to the latest. Null if it has none. */
  span: TimeRange | null;
  counts: Record<RecordType, Counts>;
  /** The reasons behind the counts, what was repaired, and notices. */
  findings: Finding[];
  members: MemberOutcome[];
  groups: GroupInFile[];
  frontQuestion: FrontQuestion | null;
  runningFronts: RunningFront[];
  /** Taken or not: ask `isTaken`. */
  differences: Difference[];
  /** Whether an earlier import saw some of these records, so that `comparesAgain` may list more. */
  canCompareAgain: boolean;
  /** Brought back or not: ask `isRestored`. */
  deleted: DeletedRecord[];
  /** Equal stretches from the file's first front to its last. Empty if it has none. */
  history: HistoryBucket[];
  /** For how long the file and Porch name different people. */
  disagreeingMs: number;
  /** What the file brings besides lists of records. */
  alsoBrings: (SingleRecord | 'settings')[];
  /** What Replace will remove. Null when adding. */
  willRemove: CountByType | null;
  /** False where there is nothing here to replace, or nothing in the file to replace it with. */
  offersReplace: boolean;
};

export type ImportResult = {
  format: Incoming['format'];
  added: CountByType;
  alreadyHere: CountByType;
  differencesTaken: number;
  /** The preview's, and photos that turned out to be unreadable. */
  findings: Finding[];
  /** For "Undo this import". Null when nothing changed. */
  snapshotId: string | null;
  /** Whether undoing would also take back something that was recorded after the import. */
  recordedSince(): boolean;
};
