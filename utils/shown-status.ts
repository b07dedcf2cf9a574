import { spoilerStandIn } from './markdown/plain-text';
import { replaceSpoilers } from './markdown/spoilers';

/**
 * An import cuts a long status, and a spoiler can lose its end. Left open, it would show, and in
 * front of other text it would pair with that text's marks and uncover its spoilers too.
 */
export function withSpoilerClosed(status: string): string {
  if (!status.includes('||') || !/\|\|\S/.test(replaceSpoilers(status, ' '))) return status;
  return status.replace(/\|?$/, '||');
}

/** A status as a row, a chip or a spoken label has it: as written, with its spoilers hidden. */
export function shownStatus(status: string): string {
  if (!status.includes('||')) return status;
  return replaceSpoilers(withSpoilerClosed(status), spoilerStandIn());
}
