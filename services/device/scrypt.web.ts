import { scryptAsync } from '@noble/hashes/scrypt.js';

import { type DeriveScryptKey, KEY_BYTES } from './scrypt-shared';

/** Browsers have no scrypt of their own, but compile this one to machine code. */
export const deriveScryptKey: DeriveScryptKey = (passphrase, salt, cost, pace) => {
  let percent = 0;
  return scryptAsync(passphrase, salt, {
    ...cost,
    dkLen: KEY_BYTES,
    asyncTick: 50,
    onProgress(done) {
      if (done * 100 < percent + 1) return;
      percent = Math.floor(done * 100);
      pace.checkCancelled();
      pace.progress(done);
    },
  });
};
