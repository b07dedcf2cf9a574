/** Reads values of unknown shape. Nothing here throws: what does not fit is null or empty. */
import { i18n } from '@/locales/i18n';
import type { Instant } from '@/types/model';
import { fromBase64 } from '@/utils/base64';
import { Pace } from '@/utils/pace';

import type { SourcePhoto } from './source-data';

export type Row = Readonly<Record<string, unknown>>;

const NO_ROW: Row = Object.freeze({});

export function isRow(value: unknown): value is Row {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function asRow(value: unknown): Row {
  return isRow(value) ? value : NO_ROW;
}

/** The list itself, not a copy. */
export function asList(value: unknown): readonly unknown[] {
  return Array.isArray(value) ? value : [];
}

/** The objects in a list. Its length against `asList` tells how many items were something else. */
export function asRows(value: unknown): Row[] {
  return asList(value).filter(isRow);
}

/** Text as written, or a number as text. Null for anything else, and for empty text. */
export function asText(value: unknown): string | null {
  if (typeof value === 'string') return value === '' ? null : value;
  return typeof value === 'number' && Number.isFinite(value) ? String(value) : null;
}

/** Ids are compared as text, whether the file has strings or numbers. */
export const asId = asText;

/** Gives an `asId` that has one string for each id. JSON.parse gives every record its own copy. */
export function createSharedIds(): typeof asId {
  const ids = new Map<unknown, string | null>();
  return (value) => ids.get(value) ?? ids.set(value, asId(value)).get(value) ?? null;
}

const isFilledText = (value: unknown): boolean => typeof value === 'string' && value !== '';

/** The texts or ids in a list. A clean list is not copied. */
export function asTexts(value: unknown): string[] {
  const list = asList(value);
  if (list.every(isFilledText)) return list as string[];
  return list.map(asText).filter((text) => text !== null);
}

export function asNumber(value: unknown): number | null {
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

const LAST_INSTANT = Date.UTC(9999, 11, 31);
const ISO_TIME =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))?\s?(?:Z|([+-]\d\d):?(\d\d)?)?)?$/i;

/** Ten digits are seconds, which a converter left: as milliseconds they would be early in 1970. */
const fromEpoch = (count: number): number => (count >= 1e9 && count < 1e10 ? count * 1000 : count);

function usableInstant(ms: number): Instant | null {
  // Zero and the year 0000 are how apps write "unknown".
  return ms >= 1 && ms <= LAST_INSTANT ? Math.floor(ms) : null;
}

function instantFromText(text: string): number {
  // Engines agree only on this one form, so every other is rewritten to it.
  if (text.length === 24 && text[23] === 'Z' && text[19] === '.' && text[10] === 'T') {
    return Date.parse(text);
  }
  const parts = ISO_TIME.exec(text.trim());
  if (!parts) return /^\d+$/.test(text) ? fromEpoch(Number(text)) : NaN;
  const [, day, time = '00:00', seconds = ':00', fraction = '', hours, minutes = '00'] = parts;
  const zone = hours ? `${hours}:${minutes}` : 'Z';
  return Date.parse(`${day}T${time}${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}${zone}`);
}

/**
 * An instant from epoch time (a number or digits), ISO text (no zone is UTC; the fraction is
 * cut, not rounded), a `Date`, or Firestore's seconds and nanoseconds.
 */
export function asTime(value: unknown): Instant | null {
  if (typeof value === 'number') return usableInstant(fromEpoch(value));
  if (typeof value === 'string') return usableInstant(instantFromText(value));
  if (value instanceof Date) return usableInstant(value.getTime());
  if (!isRow(value)) return null;
  const seconds = asNumber(value._seconds ?? value.seconds);
  const nanoseconds = asNumber(value._nanoseconds ?? value.nanoseconds) ?? 0;
  return seconds === null ? null : usableInstant(seconds * 1000 + Math.floor(nanoseconds / 1e6));
}

type Part = string | null | undefined | false;

/** Joins the parts that are not blank. Null when all are. */
export function joinText(parts: readonly Part[], separator: string): string | null {
  return parts.filter((part) => part && part.trim()).join(separator) || null;
}

export const joinList = (parts: readonly Part[]): string | null => joinText(parts, ', ');
export const joinLines = (parts: readonly Part[]): string | null => joinText(parts, '\n');
export const joinParagraphs = (parts: readonly Part[]): string | null => joinText(parts, '\n\n');

// Translated once a language: a file can have several such lines in each of 100,000 entries.
let colon: { language: string; text: string } | undefined;

/** A line such as "Mood: calm". Null when there is no value. */
export function labelled(label: string, value: string | null | undefined): string | null {
  if (colon?.language !== i18n.language) {
    const text = i18n.t('common.labelAndValue', { label: '', value: '' });
    colon = { language: i18n.language, text };
  }
  return value?.trim() ? label + colon.text + value : null;
}

/** A position or a code, as a number or as digits. */
export function asNumeral(value: unknown): number | null {
  return asNumber(typeof value === 'string' && value.trim() ? Number(value) : value);
}

/** A copy in the order of a number that rows may lack. Those come last; ties keep their order. */
export function sortedBy<T>(rows: readonly T[], position: (row: T) => unknown): T[] {
  const place = (row: T): number => asNumeral(position(row)) ?? Number.MAX_SAFE_INTEGER;
  return [...rows].sort((a, b) => place(a) - place(b));
}

/** A photo from base64, with or without padding and line breaks. */
export function base64Photo(text: string): SourcePhoto {
  return {
    sizeBytes: Math.floor(text.length * 0.75),
    read: (pace = new Pace()) => fromBase64(text, pace),
  };
}
