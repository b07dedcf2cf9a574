import { GHASH } from '@noble/ciphers/_polyval.js';
import { ctr } from '@noble/ciphers/aes.js';
import { equalBytes } from '@noble/ciphers/utils.js';

export const TAG_BYTES = 16;
const BLOCK_BYTES = 16;
const PIECE_BYTES = 64 * 1024;

/**
 * AES-GCM with a 12-byte nonce and no additional data (NIST SP 800-38D), or null when the tag is
 * wrong. The library's `gcm` does it in one call, which holds the screen for seconds on a file
 * with photos, so its two halves are run here a piece at a time.
 */
export async function decryptGcm(
  key: Uint8Array,
  nonce: Uint8Array,
  sealed: Uint8Array,
  afterPiece: (fractionDone: number) => Promise<void>,
): Promise<Uint8Array | null> {
  const counterBlock = (count: number): Uint8Array => {
    const block = new Uint8Array(BLOCK_BYTES);
    block.set(nonce);
    new DataView(block.buffer).setUint32(nonce.length, count);
    return block;
  };
  const cipherText = sealed.subarray(0, -TAG_BYTES);
  const { length } = cipherText;
  const zeros = new Uint8Array(BLOCK_BYTES);
  const hash = new GHASH(ctr(key, zeros).encrypt(zeros), length);

  const plain = new Uint8Array(length);
  for (let start = 0; start < length; start += PIECE_BYTES) {
    const piece = cipherText.subarray(start, start + PIECE_BYTES);
    hash.update(piece);
    plain.set(ctr(key, counterBlock(2 + start / BLOCK_BYTES)).decrypt(piece), start);
    await afterPiece((start + piece.length) / length);
  }

  const lengths = new Uint8Array(BLOCK_BYTES);
  new DataView(lengths.buffer).setBigUint64(8, BigInt(length * 8));
  const tag = ctr(key, counterBlock(1)).encrypt(hash.update(lengths).digest());
  return equalBytes(tag, sealed.subarray(-TAG_BYTES)) ? plain : null;
}
