// Phones take aes-gcm.native.ts, and browsers aes-gcm.web.ts.
export { decryptAesGcm } from './aes-gcm.node';
