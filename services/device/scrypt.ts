// Phones take scrypt.native.ts, and browsers scrypt.web.ts.
export { deriveScryptKey } from './scrypt.node';
