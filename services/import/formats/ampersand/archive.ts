import { decodeMulti } from '@msgpack/msgpack';
import { strFromU8 } from 'fflate';

import type { PickedFile } from '@/services/device/picked-file';
import { AppError } from '@/utils/app-error';
import { addToGroup } from '@/utils/group-by';
import type { Pace } from '@/utils/pace';

import { checkNesting } from '../../file/nesting';
import { unreadable } from '../../file/unreadable';
import { asRow, asText, isRow, type Row } from '../toolkit';

const HEADER_BYTES = 10;
const RECORDS_PER_BREATH = 200;

/** The eighth byte of either header is a version. Records are read by their fields instead. */
export function containerOf(head: Uint8Array): 'ampar' | 'ampdb' | 'bare' | null {
  const start = strFromU8(head.subarray(0, HEADER_BYTES), true);
  if (start.startsWith('AMPAR\0\0')) return 'ampar';
  if (start.startsWith('AMPDB\0\0')) return 'ampdb';
  // What a gzipped .ampdb unpacks to: a MessagePack map with one of these keys first.
  return /^[\x81-\x8f][\xa6\xa8](config|database|revision|\$types)/.test(start) ? 'bare' : null;
}

function* recordsIn(bytes: Uint8Array): Generator<unknown> {
  try {
    // No list can be longer than the file, and the decoder would set room aside for it.
    yield* decodeMulti(bytes, { maxArrayLength: bytes.length });
  } catch (error) {
    throw unreadable(error instanceof RangeError ? 'cutShort' : 'damaged');
  }
}

/** Records stand back to back, each naming its table. */
async function readRecords(bytes: Uint8Array, pace: Pace): Promise<Row> {
  const tables = new Map<string, unknown[]>();
  let count = 0;
  for (const record of recordsIn(bytes)) {
    const table = asText(asRow(record).table);
    if (!table) throw unreadable('damaged');
    addToGroup(tables, table, asRow(record).data);
    if (++count % RECORDS_PER_BREATH === 0) await pace.breathe();
  }
  if (tables.size === 0) throw unreadable('cutShort');
  return Object.fromEntries(tables);
}

/** Before 0.2.0, the whole database was one value. */
function readSingleValue(bytes: Uint8Array): Row {
  const [value] = recordsIn(bytes);
  const dump = asRow(value);
  if ('$types' in dump) throw new AppError('formatFindings.refusals.ampersandTooOld');
  if (!isRow(dump.database)) throw unreadable('unknownApp');
  return dump.database;
}

/** Gives the tables by name, as a JSON export holds them under `database`. */
export async function readTables(file: PickedFile, pace: Pace): Promise<Row> {
  const container = containerOf(await file.read(0, HEADER_BYTES));
  const bytes = await file.read(container === 'bare' ? 0 : HEADER_BYTES, file.sizeBytes);
  const tables = container === 'ampar' ? await readRecords(bytes, pace) : readSingleValue(bytes);
  checkNesting(tables);
  return tables;
}
