import { i18n } from '@/locales/i18n';
import type { Formatter } from '@/utils/formatter';

export function describeSize(bytes: number, format: Formatter): string {
  // Never "0 MB", which would read as an empty file.
  return i18n.t('backups.megabytes', { size: format.number(Math.max(0.1, bytes / 1e6)) });
}
