import { hex } from '@scure/base';
import { v5 } from 'uuid';

// Changing it would make other apps take every record of the next export for a new one.
const NAMESPACE = hex.decode('6b1f0c7e52d94a3b9c41e7a85f30d2b6');

/** A version 5 UUID for a record that has no row here, made from what it joins. */
export function derivedId(...parts: (string | number)[]): string {
  return v5(JSON.stringify(parts), NAMESPACE);
}
