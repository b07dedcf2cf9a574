import { Decrypter, type Identity } from 'age-encryption';
import { strFromU8 } from 'fflate';

import { openFileKey, SCRYPT_LOG_N } from '@/services/export/age-passphrase';
import { AppError } from '@/utils/app-error';
import type { Pace } from '@/utils/pace';
import { piecesOf, toStream } from '@/utils/streams';

import { type Content, readHead } from './content';
import { unreadable } from './unreadable';
import type { Reading } from '../format';

/** The whole header of a file with a passphrase: salt, cost, sealed key and the header's own seal. */
const HEADER = /^age-encryption\.org\/v1\n-> scrypt \S{22} ([1-9]\d?)\n\S{43}\n--- \S{43}\n/;

/** Checks all that can be checked before anyone is asked for a passphrase. */
function checkHeader(head: string): void {
  if (/\n-> (?!scrypt )/.test(head.slice(0, 40))) throw unreadable('encryptedForKey');
  const logN = HEADER.exec(head)?.[1];
  if (!logN) throw unreadable('damaged');
  if (Number(logN) > SCRYPT_LOG_N.mostRead) throw unreadable('passphraseTooCostly');
}

/** Asks until a passphrase fits, and keeps the key for when the file is read again. */
function askingIdentity(reading: Reading): Identity {
  let fileKey: Uint8Array | null = null;
  return {
    async unwrapFileKey([stanza]) {
      for (let afterWrongOne = false; !fileKey; afterWrongOne = true) {
        const passphrase = await reading.askPassphrase(afterWrongOne);
        fileKey = await openFileKey(stanza!, passphrase, reading.pace);
      }
      return fileKey;
    },
  };
}

/** The library throws plain errors for a seal that does not fit. */
function asDamage(error: unknown): never {
  throw error instanceof AppError ? error : unreadable('damaged');
}

/** What an `age` file holds. It is decrypted as it is read, and never written anywhere. */
export async function openProtected(sealed: Content, reading: Reading): Promise<Content> {
  checkHeader(strFromU8(await readHead(sealed, reading.pace), true));
  const decrypter = new Decrypter();
  decrypter.addIdentity(askingIdentity(reading));

  async function* pieces(pace: Pace): AsyncGenerator<Uint8Array> {
    try {
      yield* piecesOf(await decrypter.decrypt(toStream(sealed.pieces(pace))));
    } catch (error) {
      asDamage(error);
    }
  }
  const sizeBytes = await decrypter
    .decrypt(toStream(sealed.pieces(reading.pace.withoutProgress())))
    .then((opened) => opened.size(sealed.sizeBytes))
    .catch(asDamage);
  return { sizeBytes, packedBytes: sealed.packedBytes, pieces };
}
