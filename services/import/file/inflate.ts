import { Gunzip, Inflate } from 'fflate';

import { MAX_BYTES, MEGABYTE } from '@/constants/file-limits';
import type { PickedFile } from '@/services/device/picked-file';
import { AppError } from '@/utils/app-error';
import type { Pace } from '@/utils/pace';

import { checkSize, unreadable } from './unreadable';

/** Deflate packs at most this many bytes into one. */
const BEST_RATIO = 1032;
/** Small enough that even at the best ratio one push stays within a few megabytes. */
const PUSH_BYTES = 4096;
const READ_BYTES = 64 * PUSH_BYTES;

/** Exports and photos never pack this well over a stretch this long. Only filler does. */
const FILLER = { ratio: 100, bytes: 8 * MEGABYTE };
/** How far a size that is guessed from the start of filler may be off. */
const GUESS_MARGIN = 1.25;
/** Up to this size, unpacking is quick enough that nothing has to be guessed. */
const QUICK_BYTES = 32 * MEGABYTE;

export interface Packed {
  start: number;
  packedBytes: number;
  /** What the container says that it unpacks to. */
  sizeBytes: number;
}

/** A stated size just under a limit would take seconds to prove false. Filler shows it early. */
function isHeadingPastLimit(
  unpacked: number,
  consumed: number,
  packed: Omit<Packed, 'start'>,
): boolean {
  if (packed.sizeBytes <= QUICK_BYTES) return false;
  const ratio = unpacked / consumed;
  const limit = Math.min(packed.sizeBytes * GUESS_MARGIN, MAX_BYTES.unpacked);
  return unpacked > FILLER.bytes && ratio > FILLER.ratio && ratio * packed.packedBytes > limit;
}

/** Stops at the first byte past the stated size, so a false size never costs more memory. */
async function unpack(
  Stream: typeof Inflate | typeof Gunzip,
  file: PickedFile,
  { start, packedBytes, sizeBytes }: Packed,
  pace: Pace,
): Promise<Uint8Array> {
  if (sizeBytes > packedBytes * BEST_RATIO) throw unreadable('damaged');
  checkSize(sizeBytes, 'unpacked');
  const bytes = new Uint8Array(sizeBytes);
  let filled = 0;
  const stream = new Stream((piece) => {
    if (filled + piece.length > sizeBytes) throw unreadable('largerThanStated');
    bytes.set(piece, filled);
    filled += piece.length;
  });

  for (let done = 0; done < packedBytes; done += READ_BYTES) {
    const packed = await file.read(start + done, start + Math.min(done + READ_BYTES, packedBytes));
    for (let at = 0; at < packed.length; at += PUSH_BYTES) {
      try {
        stream.push(packed.subarray(at, at + PUSH_BYTES), done + at + PUSH_BYTES >= packedBytes);
      } catch (error) {
        throw error instanceof AppError ? error : unreadable('damaged');
      }
      if (isHeadingPastLimit(filled, done + at + PUSH_BYTES, { packedBytes, sizeBytes })) {
        throw unreadable('largerThanStated');
      }
      await pace.breathe();
    }
    pace.progress((done + READ_BYTES) / packedBytes);
  }
  if (filled < sizeBytes) throw unreadable('damaged');
  return bytes;
}

export function inflate(file: PickedFile, packed: Packed, pace: Pace): Promise<Uint8Array> {
  return unpack(Inflate, file, packed, pace);
}

/** Unpacks a whole gzip file, within the limits. */
export async function gunzip(file: PickedFile, pace: Pace): Promise<Uint8Array> {
  const trailer = await file.read(Math.max(0, file.sizeBytes - 4), file.sizeBytes);
  if (trailer.length < 4) throw unreadable('cutShort');
  const sizeBytes = new DataView(trailer.buffer, trailer.byteOffset).getUint32(0, true);
  return unpack(Gunzip, file, { start: 0, packedBytes: file.sizeBytes, sizeBytes }, pace);
}
