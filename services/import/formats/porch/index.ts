/** Our own full export: checked, and otherwise taken as written. See docs/export-format.md. */
import { EXPORT_FORMAT } from '@/constants/export-format';
import { type Collection, COLLECTIONS, OWN_SOURCE } from '@/types/import-link';
import { type CrisisMessage, SAFETY_SECTIONS, type SafetyPlan } from '@/types/model';
import { type PortableSettings, portableSettingsSchema } from '@/types/settings';
import type { Pace } from '@/utils/pace';

import { ensure, listOf, row, text, time, unlessUnfit } from './fields';
import { readRecordLists, type RecordLists } from './records';
import { unreadable } from '../../file/unreadable';
import { Findings } from '../../findings';
import type { Format } from '../../format';
import type { CarriedLinks, Incoming, IncomingRecords } from '../../incoming';
import { asList, asRow, asTime, type Row } from '../../values';

function readSafetyPlan(plan: Row): SafetyPlan {
  const sections = listOf(plan.sections, row).map((section) => {
    const key = SAFETY_SECTIONS.find((known) => known === section.key);
    ensure(key !== undefined);
    return { key, items: listOf(section.items, text) };
  });
  return { sections, updatedAt: time(plan.updatedAt) };
}

function readCrisisMessage(message: Row): CrisisMessage {
  return { body: text(message.body), updatedAt: time(message.updatedAt) };
}

function readSettings(settings: Row): PortableSettings {
  const parsed = portableSettingsSchema.safeParse(settings);
  ensure(parsed.success);
  return parsed.data;
}

/** A link to a record that is not in the file says nothing, so it is left out without a word. */
async function readLinks(value: unknown, lists: RecordLists, pace: Pace): Promise<CarriedLinks[]> {
  const bySourceOf = new Map<unknown, Map<string, CarriedLinks>>(
    COLLECTIONS.map((collection) => [collection, new Map()]),
  );
  await pace.each(asList(value), (item) => {
    const { source, recordType, externalId: key, recordId } = asRow(item);
    const bySource = bySourceOf.get(recordType);
    if (!bySource || typeof source !== 'string' || typeof key !== 'string') return;
    const collection = recordType as Collection;
    const record = lists[collection].find(recordId);
    if (record === null) return;
    if (!bySource.has(source)) bySource.set(source, { source, collection, links: [] });
    bySource.get(source)?.links.push({ key, record });
  });
  return [...bySourceOf.values()].flatMap((bySource) => [...bySource.values()]);
}

async function readExport(json: Row, pace: Pace): Promise<Incoming> {
  if (json.version !== EXPORT_FORMAT.version) throw unreadable('unknownVersion', { app: 'Porch' });
  const fileTime = asTime(json.exportedAt);
  // Read as empty, a list that is not one would wipe its records under Replace.
  const hasLists = COLLECTIONS.every((name) => Array.isArray(json[name] ?? []));
  if (fileTime === null || !json.members || !hasLists) throw unreadable('damaged');

  const findings = new Findings();
  function single<T>(value: unknown, read: (value: Row) => T): T | null {
    if (value === null || value === undefined) return null;
    const part = unlessUnfit(value, read);
    if (part === null) findings.skipped(null, 'importing.skipped.unreadable');
    return part;
  }

  const lists = await readRecordLists({ json, findings, pace });
  const records = Object.fromEntries(COLLECTIONS.map((name) => [name, lists[name].records]));
  return {
    ...(records as IncomingRecords),
    format: EXPORT_FORMAT.format,
    source: OWN_SOURCE,
    producer: null,
    fileTime,
    marksCustomFronts: true,
    photoStep: null,
    own: {
      links: await readLinks(json.importLinks, lists, pace),
      safetyPlan: single(json.safetyPlan, readSafetyPlan),
      crisisMessage: single(json.crisisMessage, readCrisisMessage),
      settings: single(json.settings, readSettings),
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
