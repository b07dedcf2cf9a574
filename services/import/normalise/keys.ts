import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { IdPlaces } from '@/utils/ids';
import type { LongList } from '@/utils/packed-list';

import type { RecordType } from '../findings';
import type { SourceData } from '../source-data';
import type { Job } from './job';
import { storable } from './text';

const HASH_BYTES = 12;
const ELSEWHERE = -1;

/** A key made of content. It is a hash, so that deleted words do not live on in a link. */
export function contentKey(...parts: (string | number | null | undefined)[]): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(parts))).subarray(0, HASH_BYTES));
}

/** The key that an id gives, or null where the file's ids do not last. */
export function idKey({ ids, systemId }: SourceData, id: string | null | undefined): string | null {
  if (!id || ids === 'file-only') return null;
  // Our own become the records' ids again. Others are only kept in JSON, which holds any text.
  if (ids === 'ours') return storable(id);
  return systemId === null ? id : `${systemId}/${id}`;
}

/** Gives each record of one list a key that no other in it has. */
export class KeyMaker<T extends { id?: string | null }> {
  private readonly placeOf: Pick<IdPlaces, 'get' | 'set'>;
  /** Ids that an app counts up cannot repeat. They wait here, by place, until one is out of order. */
  private rising: string[] | null;
  private highest = '';
  private readonly repeats = new Map<string, number>();

  constructor(
    private readonly job: Job,
    private readonly type: RecordType,
    private readonly records: LongList<T>,
    /** What stays put in a record that has no lasting id. */
    private readonly keyFromContent: (record: T) => string,
  ) {
    const areOurs = job.data.ids === 'ours';
    this.placeOf = areOurs ? new IdPlaces() : new Map();
    this.rising = areOurs ? null : new Array<string>(records.length);
  }

  /** For a key that a record of the same type has from elsewhere. */
  reserve(key: string): void {
    this.stopRising();
    this.placeOf.set(key, ELSEWHERE);
  }

  /** Null for a row that the file holds twice, id and all: it is reported, and is to be skipped. */
  keyFor(record: T, place: number): string | null {
    let key = idKey(this.job.data, record.id) ?? this.keyFromContent(record);
    if (this.rising) {
      if (key > this.highest) return (this.highest = this.rising[place] = key);
      this.stopRising();
    }
    const first = this.placeOf.get(key);
    if (first !== undefined) {
      const earlier = first !== ELSEWHERE && this.records.at(first);
      if (record.id && JSON.stringify(earlier) === JSON.stringify(record)) {
        this.job.findings.skipped(this.type, 'importing.skipped.repeated');
        return null;
      }
      key = this.numbered(key);
    }
    this.placeOf.set(key, place);
    return key;
  }

  private stopRising(): void {
    this.rising?.forEach((key, place) => this.placeOf.set(key, place));
    this.rising = null;
  }

  /** Namesakes, and different rows under one id, are told apart by their place in the file. */
  private numbered(base: string): string {
    let place = this.repeats.get(base) ?? 1;
    do place++;
    while (this.placeOf.get(`${base}#${place}`) !== undefined);
    this.repeats.set(base, place);
    return `${base}#${place}`;
  }
}
