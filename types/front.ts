import type { FrontEntry, Instant, MemberSummary } from './model';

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
