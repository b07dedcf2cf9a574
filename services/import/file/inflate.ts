import { buf as crc32 } from 'crc-32';
import { Gunzip, Inflate } from 'fflate';

import type { PickedFile } from '@/services/device/picked-file';
import type { Pace } from '@/utils/pace';

import { type ByteRange, type Content, readRange } from './content';
import { checkSize, unreadable } from './unreadable';

/** Deflate packs at most this many bytes into one. */
const BEST_RATIO = 1032;
/** Small enough that even at the best ratio one push stays within a few megabytes. */
const PUSH_BYTES = 4096;
const GZIP_TRAILER_BYTES = 8;

const UNPACKERS = { stored: null, deflate: Inflate, gzip: Gunzip };

export interface Packed extends ByteRange {
  method: keyof typeof UNPACKERS;
  /** What the container says of the unpacked bytes. */
  sizeBytes: number;
  checksum: number;
}

async function* inflate(file: PickedFile, packed: Packed, pace: Pace): AsyncGenerator<Uint8Array> {
  const Unpacker = UNPACKERS[packed.method];
  if (!Unpacker) return yield* readRange(file, packed, pace);

  const unpacked: Uint8Array[] = [];
  const unpacker = new Unpacker((piece) => unpacked.push(piece));
  let left = packed.length;
  for await (const bytes of readRange(file, packed, pace)) {
    for (let at = 0; at < bytes.length; at += PUSH_BYTES) {
      const piece = bytes.subarray(at, at + PUSH_BYTES);
      left -= piece.length;
      try {
        unpacker.push(piece, left === 0);
      } catch {
        throw unreadable('damaged');
      }
      yield* unpacked.splice(0);
      await pace.breathe();
    }
  }
}

/** Stops at the first piece past the stated size, and checks the checksum after the last. */
export async function* unpack(
  file: PickedFile,
  packed: Packed,
  pace: Pace,
): AsyncGenerator<Uint8Array> {
  if (packed.sizeBytes > packed.length * BEST_RATIO) throw unreadable('damaged');
  checkSize(packed.sizeBytes, 'unpacked');
  let [sizeBytes, checksum] = [0, 0];
  for await (const piece of inflate(file, packed, pace)) {
    sizeBytes += piece.length;
    if (sizeBytes > packed.sizeBytes) throw unreadable('largerThanStated');
    checksum = crc32(piece, checksum);
    yield piece;
  }
  if (sizeBytes < packed.sizeBytes || checksum >>> 0 !== packed.checksum) {
    throw unreadable('damaged');
  }
}

export async function openGzip(file: PickedFile): Promise<Content> {
  const length = file.sizeBytes;
  if (length < GZIP_TRAILER_BYTES) throw unreadable('cutShort');
  const bytes = await file.read(length - GZIP_TRAILER_BYTES, length);
  const trailer = new DataView(bytes.buffer, bytes.byteOffset);
  const [checksum, sizeBytes] = [trailer.getUint32(0, true), trailer.getUint32(4, true)];
  const packed: Packed = { method: 'gzip', start: 0, length, sizeBytes, checksum };
  return { sizeBytes, packedBytes: length, pieces: (pace) => unpack(file, packed, pace) };
}
