import type { Pace } from '@/utils/pace';

export type ScryptCost = { N: number; r: number; p: number };

/** A key from a passphrase. It throws `Cancelled` if that happened meanwhile. */
export type DeriveScryptKey = (
  passphrase: Uint8Array,
  salt: Uint8Array,
  cost: ScryptCost,
  pace: Pace,
) => Promise<Uint8Array>;

export const KEY_BYTES = 32;

type OpenSslScrypt = (
  passphrase: Uint8Array,
  salt: Uint8Array,
  keyBytes: number,
  options: ScryptCost & { maxmem: number },
  done: (error: Error | null, key?: Uint8Array) => void,
) => void;

/** Node and the phones' library both offer OpenSSL's scrypt in this form, on another thread. */
export function deriveWith(scrypt: OpenSslScrypt): DeriveScryptKey {
  return async (passphrase, salt, cost, pace) => {
    // Twice what the table takes, since OpenSSL counts its small buffers too.
    const options = { ...cost, maxmem: 256 * cost.N * cost.r };
    const key = await new Promise<Uint8Array>((resolve, reject) => {
      scrypt(passphrase, salt, KEY_BYTES, options, (error, made) =>
        made ? resolve(new Uint8Array(made)) : reject(error),
      );
    });
    pace.checkCancelled();
    return key;
  };
}
