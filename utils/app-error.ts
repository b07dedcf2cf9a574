import type { ParseKeys } from 'i18next';

import { i18n } from '@/locales/i18n';

type Values = Record<string, string | number>;

/** A refusal or failure that can be explained. Its message is a key, so it holds no one's text. */
export class AppError extends Error {
  constructor(
    readonly key: ParseKeys,
    readonly values: Values = {},
  ) {
    super(key);
    this.name = 'AppError';
  }
}

const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|QuotaExceeded|out of space/i;
// What SQLite says when a browser's quota is used up, or a full disk refuses its side files.
const STORAGE_FAILED = /disk I\/O error|unable to open database file/i;
const DAMAGED = /disk image is malformed|malformed database schema|file is not a database/i;

function isCausedBy(error: unknown, pattern: RegExp): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const { name, message, cause } = error as Error;
  // Drizzle's own message quotes the query and its values; the reason is in the cause.
  return cause ? isCausedBy(cause, pattern) : pattern.test(`${name} ${message}`);
}

export function isDiskFull(error: unknown): boolean {
  return isCausedBy(error, DISK_FULL);
}

/** Whether the error says that a database file is damaged. */
export function isDamage(error: unknown): boolean {
  if (error instanceof AppError) return error.key === 'backups.errors.damagedData';
  return isCausedBy(error, DAMAGED);
}

/** Words for the user. Other errors' messages are never shown: they can quote what was written. */
export function describeError(error: unknown): string {
  if (error instanceof AppError) return i18n.t(error.key, error.values);
  if (isDamage(error)) return i18n.t('backups.errors.damagedData');
  if (isCausedBy(error, STORAGE_FAILED)) return i18n.t('backups.errors.storageFailed');
  return i18n.t(isDiskFull(error) ? 'common.errors.diskFull' : 'common.errors.unexpected');
}
