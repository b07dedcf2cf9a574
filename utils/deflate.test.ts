import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { inflateRawSync } from 'node:zlib';

import { deflate, deflate as onPhones } from './deflate';

describe.each([
  ['in a browser', deflate],
  ['on a phone', onPhones],
])('%s', (_, pack) => {
  it('packs pieces of any size into one stream', async () => {
    const pieces = [Buffer.alloc(300_000, 'porch'), Buffer.alloc(0), randomBytes(999)];
    const packed = Buffer.concat(await pack(Readable.from(pieces)));
    expect(inflateRawSync(packed).equals(Buffer.concat(pieces))).toBe(true);
    expect(packed.length).toBeLessThan(5000);
  });

  it('stops when its content fails', async () => {
    async function* failing() {
      yield Buffer.from('a');
      throw new Error('Cancelled');
    }
    await expect(pack(failing())).rejects.toThrow('Cancelled');
  });
});
