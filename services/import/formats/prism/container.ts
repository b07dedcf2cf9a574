import { strFromU8, strToU8 } from 'fflate';

import { decryptAesGcm } from '@/services/device/aes-gcm';
import type { PickedFile } from '@/services/device/picked-file';
import { deriveScryptKey } from '@/services/device/scrypt';
import type { Pace } from '@/utils/pace';

import { parseJson } from '../../file/json';
import { checkSize, unreadable } from '../../file/unreadable';
import type { Reading } from '../../format';

/** Where each part of the header starts. Numbers are 32 bits, big-endian. */
const AT = { scrypt: 6, salt: 18, nonce: 50, length: 62, sealed: 66 };
/** The only cost that Prism writes. It sets how much memory we take, so no other is tried. */
const SCRYPT = { N: 32768, r: 8, p: 1 };
const TAG_BYTES = 16;

type Envelope = { salt: Uint8Array; nonce: Uint8Array; sealed: Uint8Array };

export function versionOf(head: Uint8Array): string | undefined {
  return /^PRISM(\d)/.exec(strFromU8(head.subarray(0, AT.scrypt), true))?.[1];
}

/** Checks all that can be checked before anyone is asked for a passphrase. */
async function readEnvelope(file: PickedFile): Promise<Envelope> {
  const head = await file.read(0, AT.sealed);
  const version = versionOf(head) ?? '';
  if (!['1', '2', '3'].includes(version)) throw unreadable('unknownVersion', { app: 'Prism' });
  if (head.length < AT.sealed) throw unreadable('cutShort');

  const view = new DataView(head.buffer, head.byteOffset);
  const costs = [SCRYPT.N, SCRYPT.r, SCRYPT.p];
  if (costs.some((cost, index) => view.getUint32(AT.scrypt + 4 * index) !== cost)) {
    throw unreadable('damaged');
  }

  // Version 2 is the oldest: it has no length, and no attachments after the JSON.
  const start = version === '2' ? AT.length : AT.sealed;
  const length = version === '2' ? file.sizeBytes - start : view.getUint32(AT.length);
  if (length < TAG_BYTES || start + length > file.sizeBytes) throw unreadable('cutShort');
  checkSize(length - TAG_BYTES, 'json');
  return {
    salt: head.subarray(AT.salt, AT.nonce),
    nonce: head.subarray(AT.nonce, AT.length),
    sealed: await file.read(start, start + length),
  };
}

async function open(
  envelope: Envelope,
  passphrase: string,
  pace: Pace,
): Promise<Uint8Array | null> {
  // Exactly as typed: Prism neither trims nor normalises it.
  const key = await deriveScryptKey(strToU8(passphrase), envelope.salt, SCRYPT, pace);
  const plain = await decryptAesGcm(key, envelope.nonce, envelope.sealed);
  await pace.breathe();
  return plain;
}

/** Asks for the passphrase until one opens the file, and gives the JSON inside. */
export async function decryptExport(file: PickedFile, reading: Reading): Promise<unknown> {
  const envelope = await readEnvelope(file);
  for (let afterWrongOne = false; ; afterWrongOne = true) {
    const plain = await open(envelope, await reading.askPassphrase(afterWrongOne), reading.pace);
    if (plain) return parseJson(plain);
  }
}
