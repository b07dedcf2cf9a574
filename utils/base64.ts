import { strFromU8, strToU8 } from 'fflate';

import type { Pace } from './pace';

// The engine's own btoa and atob do the work: base64 written in JavaScript is many times slower
// without a JIT, and an export can hold a thousand photos.

/** A multiple of four, so that each piece decodes on its own. */
const DIGITS_PER_PIECE = 2 ** 16;

export function toBase64(bytes: Uint8Array): string {
  return btoa(strFromU8(bytes, true));
}

/** Padding and line breaks may be there or not. Rejects anything else that is not base64. */
export async function fromBase64(text: string, pace: Pace): Promise<Uint8Array> {
  const digits = text.replace(/[\s=]/g, '');
  const bytes = new Uint8Array(Math.floor((digits.length * 3) / 4));
  for (let start = 0; start < digits.length; start += DIGITS_PER_PIECE) {
    const piece = digits.slice(start, start + DIGITS_PER_PIECE);
    const padded = piece.padEnd(Math.ceil(piece.length / 4) * 4, '=');
    bytes.set(strToU8(atob(padded), true), (start * 3) / 4);
    await pace.breathe();
  }
  return bytes;
}
