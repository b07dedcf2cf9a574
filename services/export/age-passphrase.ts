/**
 * The passphrase of the `age` format (age-encryption.org/v1). The library has its own, but that
 * derives the key in JavaScript without a pause, which would freeze a phone for half a minute.
 */
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64nopad } from '@scure/base';
import { Encrypter, Stanza } from 'age-encryption';

import { provideRandomSource } from '@/services/device/random-source';
import { deriveScryptKey } from '@/services/device/scrypt';
import type { Pace } from '@/utils/pace';
import { piecesOf, toStream } from '@/utils/streams';

/** 17 takes 128 MB for a moment, which an old phone can spare. The `age` tool writes 18. */
export const SCRYPT_LOG_N = { written: 17, mostRead: 18 };
const SALT_LABEL = 'age-encryption.org/v1/scrypt';
const SALT_BYTES = 16;
const ZERO_NONCE = new Uint8Array(12);

async function keyCipher(
  passphrase: string,
  salt: Uint8Array,
  logN: number,
  pace: Pace,
): Promise<ReturnType<typeof chacha20poly1305>> {
  const labelled = concatBytes(utf8ToBytes(SALT_LABEL), salt);
  const cost = { N: 2 ** logN, r: 8, p: 1 };
  const key = await deriveScryptKey(
    utf8ToBytes(passphrase),
    labelled,
    cost,
    pace.withoutProgress(),
  );
  return chacha20poly1305(key, ZERO_NONCE);
}

/** The file's key from its header's scrypt stanza. Null for a wrong passphrase. */
export async function openFileKey(
  { args: [, salt = '', logN], body }: Stanza,
  passphrase: string,
  pace: Pace,
): Promise<Uint8Array | null> {
  const cipher = await keyCipher(passphrase, base64nopad.decode(salt), Number(logN), pace);
  try {
    return cipher.decrypt(body);
  } catch {
    return null;
  }
}

/** The content as an `age` file, encrypted as it comes. */
export async function* protect(
  content: AsyncIterable<Uint8Array>,
  passphrase: string,
  pace: Pace,
): AsyncGenerator<Uint8Array> {
  provideRandomSource();
  const encrypter = new Encrypter();
  encrypter.addRecipient({
    async wrapFileKey(fileKey) {
      const [salt, logN] = [randomBytes(SALT_BYTES), SCRYPT_LOG_N.written];
      const cipher = await keyCipher(passphrase, salt, logN, pace);
      return [new Stanza(['scrypt', base64nopad.encode(salt), `${logN}`], cipher.encrypt(fileKey))];
    },
  });
  yield* piecesOf(await encrypter.encrypt(toStream(content)));
}
