/** Our own full export: checked, and otherwise taken as written. See docs/maintainers/export-format.md. */
import { EXPORT_FORMAT } from '@/constants/export-format';
import { SINGLE_RECORDS } from '@/services/records/registry';
import { OWN_SOURCE } from '@/types/import-link';
import { portableSettingsSchema } from '@/types/settings';

import { readImportedFiles, readLinks } from './links';
import { RecordReader } from './records';
import { JsonDocument } from '../../file/json-document';
import { unreadable } from '../../file/unreadable';
import { Findings } from '../../findings';
import type { Format, Reading } from '../../format';
import type { Incoming } from '../../incoming';
import { asTime } from '../../values';

const READABLE_VERSIONS: unknown[] = [1, EXPORT_FORMAT.version];
const START = new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${EXPORT_FORMAT.format}"`);

/** Asks for the keys in the order in which they are written, so that no long list is held whole. */
async function read(document: JsonDocument, { pace }: Reading): Promise<Incoming> {
  if (!READABLE_VERSIONS.includes(await document.value('version'))) {
    throw unreadable('unknownVersion', { app: 'Porch' });
  }
  const findings = new Findings();
  const reader = new RecordReader(findings, pace);
  const lists = await reader.readLists(document);
  const links = await readLinks(document, reader, pace);
  const rest = await document.readToEnd();

  const fileTime = asTime(rest.exportedAt);
  if (fileTime === null) throw unreadable('damaged');
  const settings = portableSettingsSchema.nullish().safeParse(rest.settings);
  if (!settings.success) findings.skipped(null, 'importing.skipped.unreadable');
  return {
    ...lists,
    systemProfile: reader.readSingle(SINGLE_RECORDS.systemProfile, rest.systemProfile),
    format: EXPORT_FORMAT.format,
    source: OWN_SOURCE,
    producer: null,
    fileTime,
    marksCustomFronts: true,
    photoStep: null,
    own: {
      links,
      importedFiles: readImportedFiles(rest.importedFiles),
      safetyPlan: reader.readSingle(SINGLE_RECORDS.safetyPlan, rest.safetyPlan),
      crisisMessage: reader.readSingle(SINGLE_RECORDS.crisisMessage, rest.crisisMessage),
      settings: settings.data ?? null,
    },
    findings: findings.list(),
  };
}

export const porch: Format<Incoming> = {
  streamed: { matches: (start) => START.test(start), hasNoSizeLimit: true, read },
  json: {
    matches: (json) => json.format === EXPORT_FORMAT.format,
    read: (parsed, reading) => read(new JsonDocument({ parsed }, reading.pace), reading),
  },
};
