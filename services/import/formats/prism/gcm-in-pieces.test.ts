import { createCipheriv, randomBytes } from 'node:crypto';

import { decryptGcm } from './gcm-in-pieces';

const key = Buffer.alloc(32, 7);
const nonce = Buffer.alloc(12, 9);
const noPause = async () => undefined;

function seal(plain) {
  const cipher = createCipheriv('aes-256-gcm', key, nonce);
  return Buffer.concat([cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

it.each([0, 1, 16, 17, 65_535, 65_536, 65_537, 200_003])(
  'opens %i bytes sealed by OpenSSL',
  async (length) => {
    const plain = randomBytes(length);
    expect(plain.equals(await decryptGcm(key, nonce, seal(plain), noPause))).toBe(true);
  },
);

it.each([0, 70_000, 100_015])('gives nothing when byte %i was changed', async (index) => {
  const sealed = seal(Buffer.alloc(100_000));
  sealed[index] ^= 1;
  expect(await decryptGcm(key, nonce, sealed, noPause)).toBeNull();
});

it('lets other work run between pieces', async () => {
  const fractions = [];
  await decryptGcm(key, nonce, seal(Buffer.alloc(256 * 1024)), async (done) => {
    fractions.push(done);
  });
  expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});
