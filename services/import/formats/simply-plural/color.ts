import { asColor, asText } from '../toolkit';

/**
 * With eight digits the server put alpha last and the app put it first. An opaque `ff` at the end
 * only, and not at the start, is the one sign of the former.
 */
export function readColor(value: unknown): string | null {
  const endsOpaque = /^#?(?!ff)[0-9a-f]{6}ff$/i.test(asText(value)?.trim() ?? '');
  return asColor(value, { short: true, alpha: endsOpaque ? 'last' : 'first' });
}
