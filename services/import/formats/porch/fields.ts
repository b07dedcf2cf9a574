/** Strict reading of our own export. Each function throws `Unfit` rather than guess. */
import type { Instant } from '@/types/model';
import type { Pace } from '@/utils/pace';

import type { Findings, RecordType } from '../../findings';
import type { Keyed } from '../../incoming';
import { asList, isRow, type Row } from '../../values';

/** A record that Porch cannot have written like this. */
class Unfit extends Error {}

export function ensure(condition: boolean): asserts condition {
  if (!condition) throw new Unfit();
}

export function text(value: unknown): string {
  ensure(typeof value === 'string');
  return value;
}

export function time(value: unknown): Instant {
  const instant = Date.parse(text(value));
  ensure(!Number.isNaN(instant));
  return instant;
}

export function integer(value: unknown): number {
  ensure(Number.isSafeInteger(value));
  return value as number;
}

export function row(value: unknown): Row {
  ensure(isRow(value));
  return value;
}

export function flag(value: unknown): boolean {
  ensure(typeof (value ?? false) === 'boolean');
  return value === true;
}

export function optional<T>(value: unknown, read: (value: unknown) => T): T | null {
  return value === null || value === undefined ? null : read(value);
}

export function listOf<T>(value: unknown, read: (value: unknown) => T): T[] {
  ensure(Array.isArray(value ?? []));
  return asList(value).map(read);
}

/** Null where `read` finds the value unfit. */
export function unlessUnfit<T>(value: unknown, read: (value: Row) => T): T | null {
  try {
    return read(row(value));
  } catch (error) {
    if (error instanceof Unfit) return null;
    throw error;
  }
}

/** One list of the export, and where each id is in it. */
export class RecordList<T extends Keyed> {
  readonly records: T[] = [];
  private readonly places = new Map<unknown, number>();

  /** One unfit record never costs the rest of the file: it is skipped and reported. */
  static async read<T extends Keyed>(
    { findings, pace }: { findings: Findings; pace: Pace },
    type: RecordType,
    value: unknown,
    read: (value: Row, key: string) => T,
  ): Promise<RecordList<T>> {
    const list = new RecordList<T>();
    const readRecord = (record: Row): T => {
      ensure(record.id !== '' && !list.places.has(record.id));
      return read(record, text(record.id));
    };
    await pace.each(asList(value), (item) => {
      const record = unlessUnfit(item, readRecord);
      if (record) list.places.set(record.key, list.records.push(record) - 1);
      else findings.skipped(type, 'importing.skipped.unreadable');
    });
    return list;
  }

  /** For a reference that a record can do without. */
  find(id: unknown): number | null {
    return this.places.get(id) ?? null;
  }

  findAll(ids: unknown): number[] {
    return listOf(ids, (id) => this.find(id)).filter((place) => place !== null);
  }

  require(id: unknown): number {
    const place = this.find(id);
    ensure(place !== null);
    return place;
  }
}
