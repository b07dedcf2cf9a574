import { MEGABYTE } from '@/constants/file-limits';
import { fileFromBytes, type PickedFile } from '@/services/device/picked-file';
import type { Pace } from '@/utils/pace';

import { checkSize } from './unreadable';

const PIECE_BYTES = MEGABYTE / 4;
export const HEAD_BYTES = 256;
/** Exports and photos pack to a fifteenth at best. */
const SUSPECT = { sizeBytes: 16 * MEGABYTE, ratio: 20 };

/** Bytes that can be read from their start any number of times: a file, or what lies in one. */
export interface Content {
  /** As stated. `pieces` never gives more. */
  sizeBytes: number;
  /** What it takes up in the file that was picked. */
  packedBytes: number;
  /** Damage may show only after the last piece, so a reader that stops early has checked nothing. */
  pieces(pace: Pace): AsyncGenerator<Uint8Array>;
  /** Set where the content is a file as it stands. */
  file?: PickedFile;
}

export type ByteRange = { start: number; length: number };

export async function* readRange(
  file: PickedFile,
  { start, length }: ByteRange,
  pace: Pace,
): AsyncGenerator<Uint8Array> {
  // The first piece is small, since many a reader wants no more than the head.
  for (let done = 0, next = HEAD_BYTES; done < length; done = next, next += PIECE_BYTES) {
    yield await file.read(start + done, start + Math.min(next, length));
    pace.progress(next / length);
    await pace.breathe();
  }
}

export function contentOf(file: PickedFile): Content {
  const { sizeBytes } = file;
  const pieces: Content['pieces'] = (pace) =>
    readRange(file, { start: 0, length: sizeBytes }, pace);
  return { sizeBytes, packedBytes: sizeBytes, pieces, file };
}

/** The first `HEAD_BYTES`, or all of a shorter content. */
export async function readHead(content: Content, pace: Pace): Promise<Uint8Array> {
  const head = new Uint8Array(HEAD_BYTES);
  let filled = 0;
  for await (const piece of content.pieces(pace.withoutProgress())) {
    const wanted = piece.subarray(0, HEAD_BYTES - filled);
    head.set(wanted, filled);
    filled += wanted.length;
    if (filled === HEAD_BYTES) break;
  }
  return head.subarray(0, filled);
}

/** Reads it through and keeps nothing, so that its size and checksum are checked. */
export async function verify(content: Content, pace: Pace): Promise<void> {
  const pieces = content.pieces(pace.withoutProgress());
  while (!(await pieces.next()).done);
}

/** A small file that claims to hold a great deal has to prove it before it gets the memory. */
export async function verifyIfSuspect(content: Content, pace: Pace): Promise<void> {
  const { sizeBytes, packedBytes } = content;
  if (sizeBytes > Math.max(SUSPECT.sizeBytes, packedBytes * SUSPECT.ratio)) {
    await verify(content, pace);
  }
}

export async function readWhole(content: Content, pace: Pace): Promise<Uint8Array> {
  checkSize(content.sizeBytes, 'archive');
  await verifyIfSuspect(content, pace);
  const bytes = new Uint8Array(content.sizeBytes);
  let filled = 0;
  for await (const piece of content.pieces(pace)) {
    bytes.set(piece, filled);
    filled += piece.length;
  }
  return bytes.subarray(0, filled);
}

/** For a reader that has to jump about. What is packed is unpacked into memory. */
export async function toFile(content: Content, pace: Pace): Promise<PickedFile> {
  checkSize(content.sizeBytes, 'archive');
  return content.file ?? fileFromBytes(await readWhole(content, pace));
}
