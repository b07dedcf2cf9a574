import { spoilerStandIn } from './markdown/plain-text';
import { replaceSpoilers } from './markdown/spoilers';

/** A status with its spoilers hidden, also one whose end was lost when an import cut the status. */
export function shownStatus(status: string): string {
  if (!status.includes('||')) return status;
  const standIn = spoilerStandIn();
  return replaceSpoilers(status, standIn).replace(/\|\|\S[^]*/, () => standIn);
}
