import { PackedList } from '@/utils/packed-list';

import type { IncomingEntry } from '../incoming';
import type { SourceData } from '../source-data';

/** An entry on its way. `isPrimary` is null until overlap decides it. */
export type PendingEntry = Omit<IncomingEntry, 'isPrimary'> & { isPrimary: boolean | null };

/** Collects entries, and remembers which came from the rows that comments name. */
export class PendingEntries {
  readonly all: PendingEntry[] | PackedList<PendingEntry>;
  readonly ofRow = new Map<string | null, PendingEntry[]>();
  /** Whether they came in order of start, and nobody has two that are open. Most files' do. */
  areTidy = true;
  private lastStart: number;
  private readonly openMembers = new Set<number>();
  private readonly paragraphsOf = new Map<PendingEntry, Set<string | null>>();

  constructor({ intervals, switches, comments, timedComments }: SourceData) {
    // Switches and comments hold on to entries and change them, which takes objects.
    const areHeld = switches.length + comments.length + timedComments.length > 0;
    this.all = intervals instanceof PackedList && !areHeld ? new PackedList() : [];
    // The entries of switches come first, and any interval has to be sorted in among them.
    this.lastStart = switches.length > 0 ? Infinity : -Infinity;
    for (const { row } of comments) if (row !== null) this.ofRow.set(row, []);
  }

  /** For the entry of an interval. */
  add(entry: PendingEntry, row: string | null | undefined): void {
    this.all.push(entry);
    if (row && this.ofRow.size > 0) this.ofRow.get(row)?.push(entry);
    if (entry.startAt < this.lastStart) this.areTidy = false;
    this.lastStart = entry.startAt;
    if (entry.endAt !== null) return;
    if (this.openMembers.has(entry.member)) this.areTidy = false;
    this.openMembers.add(entry.member);
  }

  /** Adds a paragraph to each entry's notes, the same words only once. */
  addToNotes(entries: PendingEntry[], text: string | null): void {
    if (text === null) return;
    for (const entry of entries) {
      const paragraphs = this.paragraphsOf.get(entry) ?? new Set([entry.notes]);
      if (paragraphs.has(text)) continue;
      this.paragraphsOf.set(entry, paragraphs.add(text));
      entry.notes = entry.notes === null ? text : `${entry.notes}\n\n${text}`;
    }
  }
}

/** The key of an entry with no lasting id. Never its end, which a later export may have filled in. */
export function entryKey(memberKey: string | null, start: number | null): string {
  // Joining gives one flat string, where concatenating would keep three for each entry.
  return [start, memberKey].join(':');
}
