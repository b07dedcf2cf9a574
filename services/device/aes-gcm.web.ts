// expo-crypto hands the work to the browser.
export { decryptAesGcm } from './aes-gcm.native';
