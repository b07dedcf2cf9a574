import type { FrontEntry, Instant, MemberSummary, TimeRange } from './model';

/** An entry with what is needed to show whose it is. */
export type ShownEntry = FrontEntry & { member: MemberSummary };

export type FrontChangeKind = 'switched' | 'joined' | 'left' | 'endedAll' | 'deleted';

/** The latest change to the entries, with all that is needed to take it back. */
export type FrontChange = {
  id: string;
  kind: FrontChangeKind;
  /** Who the change was about; nobody when it ended everyone's front. */
  memberId: string | null;
  at: Instant;
  endedIds: string[];
  openedId?: string;
  deleted?: FrontEntry;
};

/** Whose entries History shows, and from when to when. Whatever is left out is not filtered. */
export type HistoryFilter = Partial<TimeRange> & {
  memberId?: string;
  /** Subgroups included. */
  groupId?: string;
  /** Looked for in statuses and notes. */
  search?: string;
};

/**
 * One local day and the entries that touch it, latest first. Days in a row on which nothing
 * started or ended come as one.
 */
export type HistoryDay = TimeRange & { entries: ShownEntry[] };

export type EntryFields = Omit<FrontEntry, 'id'>;

/** An entry that touches an edited one, and where its touching edge would move to. */
export type NeighbourMove = { entry: ShownEntry; edge: 'startAt' | 'endAt'; to: Instant };
