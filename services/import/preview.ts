/** What the screens show of an import before and after it, and what the user can decide. */
import type { Instant, Member, TimeRange } from '@/types/model';

import type { Finding, RecordType } from './findings';
import type { Incoming } from './incoming';

export type ImportChoices = {
  mode: 'add' | 'replace';
  /**
   * By a member's `index`: the id of the member here who they are, or null to add them as new,
   * which undoes a match. Everyone else is matched by the rules.
   */
  memberTargets: Readonly<Record<number, string | null>>;
  /** No ends the file's open entries at the file's time. */
  stillFronting: boolean;
  /** The answer to `frontConflict`. An import that has such a conflict does not run without one. */
  front: 'keep-here' | 'take-file' | null;
};

export const DEFAULT_CHOICES: ImportChoices = {
  mode: 'add',
  memberTargets: {},
  stillFronting: true,
  front: null,
};

export type MemberHere = Pick<Member, 'id' | 'name' | 'pronouns' | 'isCustomFront'>;

export type MemberOutcome = Pick<Member, 'name' | 'pronouns' | 'color' | 'isCustomFront'> & {
  index: number;
  /** Who they are here, or null if they will be added. */
  target: MemberHere | null;
  /** What the rules found, whatever was chosen since: an earlier import's link, or the name. */
  matchedBy: 'link' | 'name' | null;
  /** They will be added although someone here has the same name. */
  hasNamesake: boolean;
};

export type Fronter = { name: string; since: Instant };

export type FrontConflict = {
  /** Still fronting here, while the file says when they stopped. */
  endedInFile: (Fronter & { until: Instant })[];
  /** Whose fronts would be open if the file's were taken. */
  openInFile: Fronter[];
};

export type Tally = Record<RecordType, number>;
export type Counts = { new: number; alreadyHere: number; skipped: number; notBroughtOver: number };

export type ImportPreview = Pick<Incoming, 'format' | 'producer' | 'fileTime'> & {
  /** From the earliest front or writing in the file to the latest. Null if it has none. */
  span: TimeRange | null;
  counts: Record<RecordType, Counts>;
  /** The reasons behind the counts, what was repaired, and notices. */
  findings: Finding[];
  members: MemberOutcome[];
  /** Ask "are they still fronting?" about these, if there are any. */
  stillFronting: Fronter[];
  /** Until it is answered, the counts are those of keeping the front as it is here. */
  frontConflict: FrontConflict | null;
  /** What our own export brings besides records. */
  alsoBrings: ('safetyPlan' | 'crisisMessage' | 'settings')[];
  /** What Replace will remove. Null when adding. */
  willRemove: Tally | null;
  /** False where there is nothing here to replace, or nothing in the file to replace it with. */
  offersReplace: boolean;
};

export type ImportResult = {
  format: Incoming['format'];
  added: Tally;
  alreadyHere: Tally;
  /** The preview's, and photos that turned out to be unreadable. */
  findings: Finding[];
  /** For "Undo this import". Null when nothing changed. */
  snapshotId: string | null;
  /** Whether undoing would also take back something that was recorded after the import. */
  recordedSince(): boolean;
};
