import EMERGENCY_NUMBERS from '@/constants/crisis/emergency-numbers.json';
import LINES from '@/constants/crisis/lines.json';
import type { CrisisLine } from '@/types/crisis';

/** Some text lines cannot receive more than one SMS holds. */
export const ONE_TEXT_LENGTH = 160;

export function linesIn(country: string): CrisisLine[] {
  return LINES.filter((line) => line.countryCode === country);
}

/** Null where we have none: a guess could cost someone time. */
export function emergencyNumberIn(country: string): string | null {
  return (EMERGENCY_NUMBERS as Record<string, string>)[country] ?? null;
}

/** The advertised keyword leads, since some lines only answer to it. */
export function textBody(line: Pick<CrisisLine, 'textKeyword'>, message: string): string {
  return [line.textKeyword, message].filter(Boolean).join(' ');
}

function dialable(number: string): string {
  return number.replace(/[\s-]/g, '').replace(/#/g, '%23');
}

/** Null where the phone would not dial it: iOS refuses a number that holds * or #. */
export function callUrl(number: string, platform: string): string | null {
  return platform === 'ios' && /[*#]/.test(number) ? null : `tel:${dialable(number)}`;
}

export function textUrl(number: string, body: string, platform: string): string {
  const url = `sms:${dialable(number)}`;
  if (!body) return url;
  // Half an emoji would make the encoding throw.
  const whole = body.replace(/\p{Surrogate}/gu, '');
  // Some Android messengers decode twice, and would drop everything after an ampersand.
  const guarded = platform === 'android' ? whole.replace(/[%&+]/g, encodeURIComponent) : whole;
  return `${url}${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(guarded)}`;
}
