import type { JournalEntry } from './model';
import type { StatsQuery } from './stats';

/** What goes into a summary or its CSV. No writing does unless it is asked for here. */
export type SummaryRequest = Omit<StatsQuery, 'exact'> & {
  initials: boolean;
  statuses: boolean;
  notes: boolean;
  journalIds: string[];
};

export type JournalChoice = Pick<JournalEntry, 'id' | 'title' | 'memberId' | 'createdAt'>;
