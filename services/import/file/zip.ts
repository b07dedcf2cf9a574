import type { PickedFile } from '@/services/device/picked-file';
import { Pace } from '@/utils/pace';

import { type Content, readWhole } from './content';
import { type Packed, unpack } from './inflate';
import { checkSize, unreadable } from './unreadable';
import { type DirectoryRow, findContent, readDirectory } from './zip-directory';

const METHODS: Record<number, Packed['method']> = { 0: 'stored', 8: 'deflate' };
/** Folders, and what macOS and Windows add when they zip one. */
const NOT_CONTENT = /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;

/** A file in a zip. Its path is only ever compared, never used as a path on this device. */
export interface ZipEntry extends Content {
  path: string;
  /** The path up to and including its last `/`; empty at the top. */
  folder: string;
  baseName: string;
  checksum: number;
  /** Unpacks the entry anew, and refuses it if its size or checksum is wrong. */
  read(pace?: Pace): Promise<Uint8Array>;
}

export interface Zip {
  /** The least deeply nested first, so that a folder that was zipped again reads the same. */
  entries: ZipEntry[];
  at(path: string): ZipEntry | undefined;
}

async function* readPieces(
  file: PickedFile,
  row: DirectoryRow,
  pace: Pace,
): AsyncGenerator<Uint8Array> {
  const method = METHODS[row.method];
  if (!method) throw unreadable('unknownPacking');
  const start = await findContent(file, row);
  yield* unpack(file, { ...row, method, start, length: row.packedBytes }, pace);
}

function toEntry(file: PickedFile, row: DirectoryRow): ZipEntry {
  // Some Windows tools write backslashes.
  const path = row.name.replaceAll('\\', '/').replace(/^(\.?\/)+/, '');
  const nameAt = path.lastIndexOf('/') + 1;
  const entry: ZipEntry = {
    path,
    folder: path.slice(0, nameAt),
    baseName: path.slice(nameAt),
    sizeBytes: row.sizeBytes,
    packedBytes: row.packedBytes,
    checksum: row.checksum,
    pieces: (pace) => readPieces(file, row, pace),
    read: (pace = new Pace()) => readWhole(entry, pace),
  };
  return entry;
}

export function depthOf(entry: ZipEntry): number {
  return entry.folder.split('/').length;
}

export function zipOfEntries(entries: ZipEntry[]): Zip {
  // Of two entries with one path, the later counts, as it would when the zip is unpacked.
  const byPath = new Map(entries.map((entry) => [entry.path, entry]));
  return {
    entries: [...entries].sort((a, b) => depthOf(a) - depthOf(b)),
    at: (path) => byPath.get(path),
  };
}

/** Lists a zip without unpacking anything. */
export async function openZip(file: PickedFile): Promise<Zip> {
  const rows = await readDirectory(file);
  if (rows.some((row) => row.isEncrypted)) throw unreadable('lockedZip');
  checkSize(
    rows.reduce((sum, row) => sum + row.sizeBytes, 0),
    'unpacked',
  );
  const entries = rows.map((row) => toEntry(file, row));
  return zipOfEntries(entries.filter(({ path }) => path && !NOT_CONTENT.test(path)));
}
