import { createDecipheriv } from 'node:crypto';

const TAG_BYTES = 16;

/** AES-256-GCM with the tag last. Null when the tag is wrong: another key, or changed bytes. */
export async function decryptAesGcm(
  key: Uint8Array,
  nonce: Uint8Array,
  sealed: Uint8Array,
): Promise<Uint8Array | null> {
  const cipher = createDecipheriv('aes-256-gcm', key, nonce);
  const plain = cipher
    .setAuthTag(sealed.subarray(-TAG_BYTES))
    .update(sealed.subarray(0, -TAG_BYTES));
  try {
    cipher.final();
    return plain;
  } catch {
    return null;
  }
}
