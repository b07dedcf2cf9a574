import { MAX_LENGTH } from '@/constants/limits';
import { i18n } from '@/locales/i18n';
import { cutText } from '@/utils/text';

import type { Findings, RecordType } from '../findings';

type Maybe = string | null | undefined;

// With the `u` flag a surrogate matches only where it is half of no pair.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;
// Most text has no surrogate at all, and this finds that out four times as fast.
const MAY_BE_UNSTORABLE = /[\0\ud800-\udfff]/;

/** The browser's SQLite cuts text at a NUL, and half a surrogate pair is not UTF-8. */
export function storable(text: string): string {
  if (!MAY_BE_UNSTORABLE.test(text)) return text;
  return text.replace(UNSTORABLE, (found) => (found === '\0' ? '' : '\ufffd'));
}

/** Long text as it was written, or null when it is blank. */
export function longText(text: Maybe): string | null {
  if (!text) return null;
  const kept = storable(text);
  return kept.trim() ? kept : null;
}

/** Trimmed, or null when it is blank. */
export function shortText(text: Maybe): string | null {
  return text ? storable(text).trim() || null : null;
}

/** At most `max` characters. A lone character that is longer is the one thing that gets split. */
export function fitted(text: string, max: number): string {
  return (cutText(text, max) || Array.from(text).slice(0, max).join('')).trimEnd();
}

/** A name within our rules, and the whole of it where it had to be cut. */
export function repairName(
  given: Maybe,
  type: RecordType,
  findings: Findings,
): { name: string; fullName: string | null } {
  const whole = shortText(given);
  if (!whole) {
    findings.repaired(type, 'importing.repaired.unnamed');
    return { name: i18n.t('importedWords.names.unnamed'), fullName: null };
  }
  const name = fitted(whole, MAX_LENGTH.name);
  if (name === whole) return { name, fullName: null };
  findings.repaired(type, 'importing.repaired.nameCut', 1, name);
  return { name, fullName: whole };
}
