import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';

// Changing it would make other apps take every record of the next export for a new one.
const NAMESPACE = hexToBytes('6b1f0c7e52d94a3b9c41e7a85f30d2b6');

/** A version 5 UUID (RFC 9562) for a record that has no row here, made from what it joins. */
export function derivedId(...parts: (string | number)[]): string {
  const hex = bytesToHex(sha1(concatBytes(NAMESPACE, strToU8(JSON.stringify(parts)))));
  const variant = ((parseInt(hex.charAt(16), 16) & 3) | 8).toString(16);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-5${hex.slice(13, 16)}-${variant}${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}
