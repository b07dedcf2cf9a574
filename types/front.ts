import type { FrontEntry, Instant, MemberSummary } from './model';

/** An entry with what is needed to show whose it is. */
export type ShownEntry = FrontEntry & { member: MemberSummary };

export type FrontChangeKind =
  'switched' | 'joined' | 'left' | 'endedAll' | 'set' | 'added' | 'edited' | 'moved' | 'deleted';

/** Entries as they were and as they are. One that is only in `before` was removed. */
export type EntryRewrite = { before: FrontEntry[]; after: FrontEntry[] };

/** The latest change to the entries, with all that is needed to take it back. */
export type FrontChange = EntryRewrite & {
  id: string;
  kind: FrontChangeKind;
  /** Who the change was about. */
  memberIds: string[];
  at: Instant;
  /** The other entries that were already where an undo would write. Any new one forbids it. */
  nearbyIds: string[];
};

export type EntryFields = Omit<FrontEntry, 'id'>;

export type EntryTimes = Pick<FrontEntry, 'startAt' | 'endAt'>;

export type Fronter = Pick<FrontEntry, 'memberId' | 'isPrimary'>;

/** Putting the history right afterwards. Its times are those that a person picked. */
export type Correction =
  /** Only what was changed, so that a sheet left open undoes nothing that happened meanwhile. */
  | { kind: 'edited'; id: string; changes: Partial<EntryFields> }
  /** The status is everyone's, and the notes go to the first. */
  | { kind: 'added'; fronters: Fronter[]; fields: Omit<EntryFields, keyof Fronter> }
  /** Every start and end of the switch at `from`. */
  | { kind: 'moved'; from: Instant; to: Instant };

/**
 * How a correction treats the entries that it meets: `together` moves the whole switch and makes
 * room, `room` only takes its time out of those that clash, and `alone` leaves them as they are.
 */
export type Way = 'together' | 'room' | 'alone';

/** What is left of another entry: nothing, one span, or two around the correction. */
export type Effect = { entry: FrontEntry; left: EntryTimes[] };

/** A way to save a correction. For `alone`, the effects are the entries that it would overlap. */
export type WayToSave = { way: Way; effects: Effect[] };
