import type { IncomingEntry } from '../incoming';
import type { SourceData } from '../source-data';

/** An entry on its way. `isPrimary` is null until overlap decides it. */
export type Draft = Omit<IncomingEntry, 'isPrimary'> & { isPrimary: boolean | null };

/** Collects entries, and remembers which came from the rows that comments name. */
export class Drafts {
  readonly all: Draft[] = [];
  readonly ofRow = new Map<string | null, Draft[]>();
  private readonly paragraphsOf = new Map<Draft, Set<string | null>>();

  constructor({ comments }: SourceData) {
    for (const { row } of comments) if (row !== null) this.ofRow.set(row, []);
  }

  add(draft: Draft, row: string | null | undefined): void {
    this.all.push(draft);
    if (row) this.ofRow.get(row)?.push(draft);
  }

  /** Adds a paragraph to each entry's notes, the same words only once. */
  addToNotes(entries: Draft[], text: string | null): void {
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
