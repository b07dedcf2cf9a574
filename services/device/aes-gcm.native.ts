import { aesDecryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

const TAG_BYTES = 16;

/** AES-256-GCM with the tag last. Null when the tag is wrong: another key, or changed bytes. */
export async function decryptAesGcm(
  key: Uint8Array,
  nonce: Uint8Array,
  sealed: Uint8Array,
): Promise<Uint8Array | null> {
  const parts = AESSealedData.fromParts(nonce, sealed, TAG_BYTES);
  const plain = await aesDecryptAsync(parts, await AESEncryptionKey.import(key)).catch(() => null);
  // Android gives its whole output buffer, which the cipher may have sized with room to spare.
  return plain && plain.subarray(0, sealed.length - TAG_BYTES);
}
