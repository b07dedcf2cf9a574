import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Findings, RecordType } from '../findings';
import type { SourceData } from '../source-data';
import { storable } from './text';

const HASH_BYTES = 12;

/** A key made of content. It is a hash, so that deleted words do not live on in a link. */
export function contentKey(...parts: (string | number | null | undefined)[]): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(parts))).subarray(0, HASH_BYTES));
}

/** The key that an id gives, or null where the file's ids do not last. */
export function idKey({ ids, systemId }: SourceData, id: string | null | undefined): string | null {
  if (!id || ids === 'file-only') return null;
  // A key that SQLite gave back altered would not be found by the next import.
  return storable(systemId === null ? id : `${systemId}/${id}`);
}

/** Gives each record of one list a key that no other in it has. */
export class KeyMaker<T extends { id?: string | null }> {
  private readonly firstWith = new Map<string, T | null>();
  private readonly repeats = new Map<string, number>();

  constructor(
    private readonly data: SourceData,
    private readonly type: RecordType,
    private readonly findings: Findings,
    /** What stays put in a record that has no lasting id. */
    private readonly keyFromContent: (record: T) => string,
  ) {}

  /** For a key that a record of the same type has from elsewhere. */
  reserve(key: string): void {
    this.firstWith.set(key, null);
  }

  /** Null for a row that the file holds twice, id and all: it is reported, and is to be skipped. */
  keyFor(record: T): string | null {
    const base = idKey(this.data, record.id) ?? this.keyFromContent(record);
    const first = this.firstWith.get(base);
    if (first && record.id && JSON.stringify(first) === JSON.stringify(record)) {
      this.findings.skipped(this.type, 'importing.skipped.repeated');
      return null;
    }
    const key = first === undefined ? base : this.numbered(base);
    this.firstWith.set(key, record);
    return key;
  }

  /** Namesakes, and different rows under one id, are told apart by their place in the file. */
  private numbered(base: string): string {
    let place = this.repeats.get(base) ?? 1;
    do place++;
    while (this.firstWith.has(`${base}#${place}`));
    this.repeats.set(base, place);
    return `${base}#${place}`;
  }
}
