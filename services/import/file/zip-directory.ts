import type { PickedFile } from '@/services/device/picked-file';

import { unreadable } from './unreadable';

// No library lists a zip with its checksums on a phone. fflate needs the whole zip in memory and
// gives no checksums; unzipit gives none and needs DecompressionStream; zip.js holds an import()
// that Hermes refuses to compile; yauzl needs Node. Offsets are those of PKWARE's APPNOTE, 4.3.

const END_RECORD = { signature: 0x06054b50, bytes: 22, longestComment: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, bytes: 20 };
const ZIP64_END_BYTES = 56;
const ZIP64_FIELD = 1;
/** A size or offset with this value stands in the Zip64 field instead. */
const IN_ZIP64 = 0xffffffff;
const DIRECTORY_HEADER = { signature: 0x02014b50, bytes: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, bytes: 30 };

export interface DirectoryRow {
  name: string;
  isEncrypted: boolean;
  method: number;
  checksum: number;
  sizeBytes: number;
  packedBytes: number;
  headerAt: number;
}

async function viewOf(file: PickedFile, start: number, length: number): Promise<DataView> {
  const bytes = await file.read(start, start + length);
  if (bytes.length < length) throw unreadable('damaged');
  return new DataView(bytes.buffer, bytes.byteOffset, length);
}

const u16 = (view: DataView, at: number): number => view.getUint16(at, true);
const u32 = (view: DataView, at: number): number => view.getUint32(at, true);
const u64 = (view: DataView, at: number): number => u32(view, at) + u32(view, at + 4) * 2 ** 32;

async function findDirectory(file: PickedFile): Promise<DataView> {
  const length = Math.min(file.sizeBytes, END_RECORD.bytes + END_RECORD.longestComment);
  const tail = await viewOf(file, file.sizeBytes - length, length);
  let at = length - END_RECORD.bytes;
  while (at >= 0 && u32(tail, at) !== END_RECORD.signature) at--;
  if (at < 0) throw unreadable('cutShort');

  const locator = at - ZIP64_LOCATOR.bytes;
  if (locator < 0 || u32(tail, locator) !== ZIP64_LOCATOR.signature) {
    return viewOf(file, u32(tail, at + 16), u32(tail, at + 12));
  }
  const end = await viewOf(file, u64(tail, locator + 8), ZIP64_END_BYTES);
  return viewOf(file, u64(end, 48), u64(end, 40));
}

function applyZip64(row: DirectoryRow, view: DataView, start: number, end: number): void {
  for (let field = start; field + 4 <= end; field += 4 + u16(view, field + 2)) {
    if (u16(view, field) !== ZIP64_FIELD) continue;
    let at = field + 4;
    for (const key of ['sizeBytes', 'packedBytes', 'headerAt'] as const) {
      if (row[key] !== IN_ZIP64 || at + 8 > end) continue;
      row[key] = u64(view, at);
      at += 8;
    }
  }
}

export async function readDirectory(file: PickedFile): Promise<DirectoryRow[]> {
  const view = await findDirectory(file);
  const decoder = new TextDecoder();
  const rows: DirectoryRow[] = [];
  for (let at = 0; at + DIRECTORY_HEADER.bytes <= view.byteLength;) {
    const nameAt = at + DIRECTORY_HEADER.bytes;
    const extraAt = nameAt + u16(view, at + 28);
    const commentAt = extraAt + u16(view, at + 30);
    if (u32(view, at) !== DIRECTORY_HEADER.signature || commentAt > view.byteLength) {
      throw unreadable('damaged');
    }
    const row = {
      name: decoder.decode(new Uint8Array(view.buffer, view.byteOffset + nameAt, extraAt - nameAt)),
      isEncrypted: (u16(view, at + 8) & 1) === 1,
      method: u16(view, at + 10),
      checksum: u32(view, at + 16),
      packedBytes: u32(view, at + 20),
      sizeBytes: u32(view, at + 24),
      headerAt: u32(view, at + 42),
    };
    applyZip64(row, view, extraAt, commentAt);
    rows.push(row);
    at = commentAt + u16(view, at + 32);
  }
  return rows;
}

/** Where an entry's packed bytes begin. */
export async function findContent(file: PickedFile, row: DirectoryRow): Promise<number> {
  const header = await viewOf(file, row.headerAt, LOCAL_HEADER.bytes);
  const start = row.headerAt + LOCAL_HEADER.bytes + u16(header, 26) + u16(header, 28);
  if (u32(header, 0) !== LOCAL_HEADER.signature || start + row.packedBytes > file.sizeBytes) {
    throw unreadable('damaged');
  }
  return start;
}
