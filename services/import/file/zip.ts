import type { PickedFile } from '@/services/device/picked-file';
import { Pace } from '@/utils/pace';

import { inflate } from './inflate';
import { checkSize, unreadable } from './unreadable';
import { type DirectoryRow, findContent, readDirectory } from './zip-directory';

const STORED = 0;
const DEFLATED = 8;
/** Folders, and what macOS and Windows add when they zip one. */
const NOT_CONTENT = /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;

/** A file in a zip. Its path is only ever compared, never used as a path on this device. */
export interface ZipEntry {
  path: string;
  /** The path up to and including its last `/`; empty at the top. */
  folder: string;
  baseName: string;
  sizeBytes: number;
  /** Unpacks the entry anew. Never gives more than `sizeBytes`. */
  read(pace?: Pace): Promise<Uint8Array>;
}

export interface Zip {
  /** The least deeply nested first, so that a folder that was zipped again reads the same. */
  entries: ZipEntry[];
  at(path: string): ZipEntry | undefined;
}

async function readContent(file: PickedFile, row: DirectoryRow, pace: Pace): Promise<Uint8Array> {
  const start = await findContent(file, row);
  if (row.method === DEFLATED) return inflate(file, { ...row, start }, pace);
  if (row.method !== STORED) throw unreadable('unknownPacking');
  if (row.packedBytes !== row.sizeBytes) throw unreadable('damaged');
  return file.read(start, start + row.sizeBytes);
}

function toEntry(file: PickedFile, row: DirectoryRow): ZipEntry {
  // Some Windows tools write backslashes.
  const path = row.name.replaceAll('\\', '/').replace(/^(\.?\/)+/, '');
  const nameAt = path.lastIndexOf('/') + 1;
  return {
    path,
    folder: path.slice(0, nameAt),
    baseName: path.slice(nameAt),
    sizeBytes: row.sizeBytes,
    read: (pace = new Pace()) => readContent(file, row, pace),
  };
}

export function depthOf(entry: ZipEntry): number {
  return entry.folder.split('/').length;
}

/** Lists a zip without unpacking anything. */
export async function openZip(file: PickedFile): Promise<Zip> {
  const rows = await readDirectory(file);
  if (rows.some((row) => row.isEncrypted)) throw unreadable('lockedZip');
  checkSize(
    rows.reduce((sum, row) => sum + row.sizeBytes, 0),
    'unpacked',
  );
  const entries = rows
    .map((row) => toEntry(file, row))
    .filter(({ path }) => path && !NOT_CONTENT.test(path))
    .sort((a, b) => depthOf(a) - depthOf(b));
  const byPath = new Map(entries.map((entry) => [entry.path, entry]));
  return { entries, at: (path) => byPath.get(path) };
}
