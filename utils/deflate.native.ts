import { Deflate } from 'fflate';

import { Pace } from './pace';

/** Packing is slow without a JIT, so it goes in slices with room to draw between. */
const SLICE_BYTES = 64 * 1024;

/** Raw deflate. Neither Hermes nor Expo lets JavaScript reach the phone's zlib. */
export async function deflate(content: AsyncIterable<Uint8Array>): Promise<Uint8Array[]> {
  const pace = new Pace();
  const packed: Uint8Array[] = [];
  const packer = new Deflate({ level: 1 }, (piece) => packed.push(piece));
  for await (const piece of content) {
    for (let at = 0; at < piece.length; at += SLICE_BYTES) {
      packer.push(piece.subarray(at, at + SLICE_BYTES));
      await pace.breathe();
    }
  }
  packer.push(new Uint8Array(), true);
  return packed;
}
