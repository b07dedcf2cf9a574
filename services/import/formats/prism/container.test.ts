import { createCipheriv, scryptSync } from 'node:crypto';

import { fileFromBytes } from '@/services/device/picked-file';
import { Cancelled, Pace } from '@/utils/pace';

import { decryptExport } from './container';

// Spaces at its ends and a combining accent: neither may be tidied away.
const PASSPHRASE = ' cafe\u0301 au lait ';
const [salt, nonce] = [Buffer.alloc(32, 1), Buffer.alloc(12, 2)];
const key = scryptSync(PASSPHRASE, salt, 32, { N: 32768, maxmem: 2 ** 26 });
const cipher = createCipheriv('aes-256-gcm', key, nonce);
const sealed = Buffer.concat([cipher.update('{"ok":true}'), cipher.final(), cipher.getAuthTag()]);

const u32 = (number) => Buffer.from(number.toString(16).padStart(8, '0'), 'hex');
const fileOf = (magic, costs = [32768, 8, 1]) =>
  Buffer.concat([Buffer.from(magic), ...costs.map(u32), salt, nonce, u32(sealed.length), sealed]);
const open = (bytes, askPassphrase, pace = new Pace()) =>
  decryptExport(fileFromBytes(new Uint8Array(bytes)), { pace, askPassphrase });

it('asks again after a wrong passphrase, and uses one exactly as typed', async () => {
  const ask = jest.fn().mockResolvedValueOnce(PASSPHRASE.trim()).mockResolvedValue(PASSPHRASE);
  const withMedia = Buffer.concat([fileOf('PRISM3'), u32(1), Buffer.from('never read')]);
  expect(await open(withMedia, ask)).toEqual({ ok: true });
  expect(ask.mock.calls).toEqual([[false], [true]]);
});

it.each([
  ['damaged', fileOf('PRISM1', [2 ** 30, 8, 1])],
  ['damaged', fileOf('PRISM1', [32768, 8, 2 ** 20])],
  ['cutShort', fileOf('PRISM1').subarray(0, -1)],
  ['cutShort', fileOf('PRISM2').subarray(0, 70)],
  ['cutShort', fileOf('PRISM1').subarray(0, 20)],
  ['unknownVersion', fileOf('PRISM4')],
])('refuses a file as %s before asking for anything', async (cause, bytes) => {
  const ask = jest.fn();
  await expect(open(bytes, ask)).rejects.toThrow(cause);
  expect(ask).not.toHaveBeenCalled();
});

it('goes no further once it is cancelled while the key is made', async () => {
  const controller = new AbortController();
  const pace = new Pace({ signal: controller.signal });
  const ask = async () => (setImmediate(() => controller.abort()), PASSPHRASE);
  await expect(open(fileOf('PRISM1'), ask, pace)).rejects.toThrow(Cancelled);
});
