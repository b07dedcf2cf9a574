import type { ShownEntry } from './front';
import type { TimeRange } from './model';

/** Whose entries History shows, and from when to when. Whatever is left out is not filtered. */
export type HistoryFilter = Partial<TimeRange> & {
  memberId?: string;
  /** Subgroups included. */
  groupId?: string;
  /** Looked for in statuses and notes. */
  search?: string;
};

/**
 * One local day and the entries that touch it. In the timeline, days in a row on which nothing
 * started or ended come as one.
 */
export type HistoryDay = TimeRange & { entries: ShownEntry[] };
