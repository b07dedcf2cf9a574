import { APP } from '@/constants/app';

import { asRow, asRows, type Row } from '../../values';
import type { Translation } from '../common/translation';
import { reportPrismModules } from '../prism';

/** What one app added to a record. PluralSpace writes no extensions as `[]`. */
export function extension(record: Row, namespace: string): Row {
  return asRow(asRow(record.extensions)[namespace]);
}

export const prismModules = (json: Row): Row => asRow(extension(json, 'prism').native_modules);

/** Those that are read, or that hold only settings and copies. The last two are PluralSpace's. */
const KNOWN = [
  APP.id,
  'sheaf',
  'prism',
  'ampersand',
  'pluris_haven',
  'is_pinned',
  'profile_visibility',
];
const MOODS = 'pluralspace:moods';

/** Sheaf's notification channels hold secrets, so they are only ever counted. */
export function reportExtensions(json: Row, file: Translation): void {
  const sheaf = extension(json, 'sheaf');
  file.leave('formatNotes.left.notificationChannels', sheaf.watch_tokens);
  file.leave('formatNotes.left.revisions', sheaf.revisions);
  file.leave('importing.left.reminders', sheaf.reminders);
  file.leave('importing.left.other', extension(json, 'pluris_haven').archive_only);
  reportPrismModules(prismModules(json), file);

  for (const record of [json, ...asRows(json.members)]) {
    for (const [namespace, value] of Object.entries(asRow(record.extensions))) {
      if (namespace === MOODS) file.leave('formatNotes.left.moods', value);
      else if (!KNOWN.includes(namespace)) file.leave('importing.left.other', value);
    }
  }
}
