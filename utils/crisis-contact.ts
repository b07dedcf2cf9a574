import EMERGENCY_NUMBERS from '@/constants/crisis/emergency-numbers.json';
import LINES from '@/constants/crisis/lines.json';
import type { CrisisLine } from '@/types/crisis';

import { AppError } from './app-error';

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

const PHONE_NUMBER = /^\(?\+?[\d\s\p{Pd}()./*#]+$/u;
const DIGITS = { least: 3, most: 20 };

/** A typed or pasted number, without the invisible marks that a phone's contacts put round it. */
export function cleanPhoneNumber(typed: string): string {
  const number = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  const digits = number.replace(/\D/g, '').length;
  if (number && (!PHONE_NUMBER.test(number) || digits < DIGITS.least || digits > DIGITS.most)) {
    throw new AppError('safetyPlan.notAPhoneNumber');
  }
  return number;
}

function dialable(number: string): string {
  // In "+44 (0)20…" the zero is only for those who leave out the country code.
  const dialled = number.includes('+') ? number.replace('(0)', '') : number;
  return dialled.replace(/[^\d+*#]/g, '').replace(/#/g, '%23');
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
  // Android's own messenger and its descendants decode twice, and would drop everything after an ampersand.
  const guarded = platform === 'android' ? whole.replace(/[%&+]/g, encodeURIComponent) : whole;
  return `${url}${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(guarded)}`;
}
