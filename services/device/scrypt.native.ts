import type * as QuickCrypto from 'react-native-quick-crypto';

import { deriveWith } from './scrypt-shared';

/**
 * In JavaScript a key takes many seconds, and shares the thread through timers, which Android
 * stops while another app is in front, such as the one that holds the passphrase.
 */
export const deriveScryptKey = deriveWith((...args) => {
  // Loaded on first use: it is large, and Expo Go lacks its native half.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { scrypt } = require('react-native-quick-crypto') as typeof QuickCrypto;
  scrypt(...args);
});
