/** Our own full export: checked, and otherwise taken as written. See docs/maintainers/export-format.md. */
import { EXPORT_FORMAT } from '@/constants/export-format';
import { SINGLE_RECORDS } from '@/services/records/registry';
import { type Collection, COLLECTIONS, OWN_SOURCE } from '@/types/import-link';
import { portableSettingsSchema } from '@/types/settings';
import type { Pace } from '@/utils/pace';

import { RecordReader } from './records';
import { unreadable } from '../../file/unreadable';
import { Findings } from '../../findings';
import type { Format } from '../../format';
import type { CarriedLinks, Incoming } from '../../incoming';
import { asList, asRow, asTime, type Row } from '../../values';

/** Version 2 only added to version 1. */
const READABLE_VERSIONS: unknown[] = [1, EXPORT_FORMAT.version];

/** A link to a record that is not in the file says nothing, so it is left out without a word. */
async function readLinks(
  value: unknown,
  reader: RecordReader,
  pace: Pace,
): Promise<CarriedLinks[]> {
  const bySourceOf = new Map<unknown, Map<string, CarriedLinks>>(
    COLLECTIONS.map((collection) => [collection, new Map()]),
  );
  await pace.each(asList(value), (item) => {
    const { source, recordType, externalId: key, recordId } = asRow(item);
    const bySource = bySourceOf.get(recordType);
    if (!bySource || typeof source !== 'string' || typeof key !== 'string') return;
    const collection = recordType as Collection;
    const record = reader.placeOf(collection, recordId);
    if (record === undefined) return;
    if (!bySource.has(source)) bySource.set(source, { source, collection, links: [] });
    bySource.get(source)?.links.push({ key, record });
  });
  return [...bySourceOf.values()].flatMap((bySource) => [...bySource.values()]);
}

async function readExport(json: Row, pace: Pace): Promise<Incoming> {
  if (!READABLE_VERSIONS.includes(json.version))
    throw unreadable('unknownVersion', { app: 'Porch' });
  const fileTime = asTime(json.exportedAt);
  // Read as empty, a list that is not one would wipe its records under Replace.
  const hasLists = COLLECTIONS.every((name) => Array.isArray(json[name] ?? []));
  if (fileTime === null || !json.members || !hasLists) throw unreadable('damaged');

  const findings = new Findings();
  const reader = new RecordReader(findings, pace);
  const settings = portableSettingsSchema.nullish().safeParse(json.settings);
  if (!settings.success) findings.skipped(null, 'importing.skipped.unreadable');
  return {
    ...(await reader.readLists(json)),
    systemProfile: reader.readSingle(SINGLE_RECORDS.systemProfile, json.systemProfile),
    format: EXPORT_FORMAT.format,
    source: OWN_SOURCE,
    producer: null,
    fileTime,
    marksCustomFronts: true,
    photoStep: null,
    own: {
      links: await readLinks(json.importLinks, reader, pace),
      safetyPlan: reader.readSingle(SINGLE_RECORDS.safetyPlan, json.safetyPlan),
      crisisMessage: reader.readSingle(SINGLE_RECORDS.crisisMessage, json.crisisMessage),
      settings: settings.data ?? null,
    },
    findings: findings.list(),
  };
}

export const porch: Format<Incoming> = {
  json: {
    matches: (json) => json.format === EXPORT_FORMAT.format,
    read: (json, { pace }) => readExport(json, pace),
  },
};
