import { RECORD_TYPES, type RecordType } from './findings';

/** One value for each type of record. */
export function byRecordType<T>(valueOf: (type: RecordType) => T): Record<RecordType, T> {
  const pairs = RECORD_TYPES.map((type) => [type, valueOf(type)]);
  return Object.fromEntries(pairs) as Record<RecordType, T>;
}
