import type { ParseKeys } from 'i18next';

import { COLLECTIONS } from '@/types/import-link';

const [MEMBERS, ...OTHER_COLLECTIONS] = COLLECTIONS;

/** The kinds of record that a preview counts, in the order in which it shows them. */
export const RECORD_TYPES = [MEMBERS, 'customFronts', 'photos', ...OTHER_COLLECTIONS] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export type Finding = {
  /**
   * `skipped`: it has a home here but cannot be used. `repaired`: it comes over, changed.
   * `notBroughtOver`: it has no home here. `notice`: something to know, with no count to show.
   */
  kind: 'skipped' | 'repaired' | 'notBroughtOver' | 'notice';
  /** Set where whole records are counted; null for their parts, such as votes, and for the rest. */
  type: RecordType | null;
  /** A label that the preview shows beside the count, or a notice's sentence. */
  reason: ParseKeys;
  count: number;
  /** Names of the first few records concerned, where they have one. */
  examples: string[];
};

const MAX_EXAMPLES = 5;

/** Counts what a preview has to say about a file. A count of zero says nothing. */
export class Findings {
  private readonly found = new Map<string, Finding>();

  constructor(earlier: readonly Finding[] = []) {
    for (const finding of earlier) {
      this.add(finding.kind, finding.type, finding.reason, finding.count, ...finding.examples);
    }
  }

  skipped(type: RecordType | null, reason: ParseKeys, count = 1, ...examples: string[]): void {
    this.add('skipped', type, reason, count, ...examples);
  }

  repaired(type: RecordType | null, reason: ParseKeys, count = 1, ...examples: string[]): void {
    this.add('repaired', type, reason, count, ...examples);
  }

  /** Give a type for records that the preview has a row for, such as photos that are only links. */
  notBroughtOver(reason: ParseKeys, count = 1, type: RecordType | null = null): void {
    this.add('notBroughtOver', type, reason, count);
  }

  notice(reason: ParseKeys): void {
    this.add('notice', null, reason, 1);
  }

  list(): Finding[] {
    return [...this.found.values()];
  }

  private add(
    kind: Finding['kind'],
    type: RecordType | null,
    reason: ParseKeys,
    count: number,
    ...examples: string[]
  ): void {
    if (count <= 0) return;
    const key = `${kind} ${type} ${reason}`;
    const finding = this.found.get(key) ?? { kind, type, reason, count: 0, examples: [] };
    this.found.set(key, finding);
    finding.count += count;
    finding.examples.push(...examples.slice(0, MAX_EXAMPLES - finding.examples.length));
  }
}

/** One value for each type of record. */
export function byRecordType<T>(valueOf: (type: RecordType) => T): Record<RecordType, T> {
  const pairs = RECORD_TYPES.map((type) => [type, valueOf(type)]);
  return Object.fromEntries(pairs) as Record<RecordType, T>;
}
