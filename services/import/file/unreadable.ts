import { MAX_BYTES, MEGABYTE } from '@/constants/file-limits';
import type { formats } from '@/locales/formats';
import { AppError } from '@/utils/app-error';

type Cause = keyof (typeof formats)['en']['causes'];

/** "This file could not be read", with its cause. */
export function unreadable(cause: Cause, values?: AppError['values']): AppError {
  return new AppError(`formats.causes.${cause}`, values);
}

/** Refuses a size past one of the limits, by that limit's name. */
export function checkSize(sizeBytes: number, limit: 'json' | 'archive' | 'unpacked'): void {
  if (sizeBytes > MAX_BYTES[limit]) {
    throw unreadable(`${limit}TooLarge`, { megabytes: MAX_BYTES[limit] / MEGABYTE });
  }
}

export function isUnreadable(error: unknown, ...causes: Cause[]): boolean {
  return error instanceof AppError && causes.some((cause) => error.key === unreadable(cause).key);
}
