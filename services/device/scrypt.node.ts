import { scrypt } from 'node:crypto';

import { deriveWith } from './scrypt-shared';

export const deriveScryptKey = deriveWith(scrypt);
