import { APP } from '@/constants/app';
import { PackedList } from '@/utils/packed-list';

import { dialectMarkup, readOtherExtensions } from './dialects';
import { readFronts, readPeriods } from './fronts';
import { readGroups, readProfiles } from './profiles';
import { readTerms } from './terms';
import { readWriting } from './writing';
import { readHead } from '../../file/content';
import { readJsonEntry } from '../../file/json';
import { type JsonDocument, readStreamed } from '../../file/json-document';
import { unreadable } from '../../file/unreadable';
import { depthOf, type Zip, type ZipEntry } from '../../file/zip';
import type { Format, Reading, ZipPlace } from '../../format';
import { createSourceData, type SourceData } from '../../source-data';
import {
  asId,
  asRow,
  asRows,
  asText,
  asTime,
  countFilled,
  ForeignFile,
  hasShortIds,
  indexBy,
  readManifest,
  type Row,
} from '../toolkit';

/** The format was renamed from OpenPlural without any other change. The newer name counts first. */
const DOCUMENT_NAMES = ['pluralport.json', 'openplural.json'];
const VERSION = '0.1';

function matches(json: Row): boolean {
  return 'pluralport_version' in json || 'openplural_version' in json;
}

function reportLeft(json: Row, file: ForeignFile): void {
  const { findings } = file;
  const [systems, members] = [asRows(json.systems), asRows(json.members)];
  const chat = asRow(json.chat);
  const pictures =
    countFilled([...systems, ...members], 'banner_asset_id') +
    countFilled(systems.slice(1), 'avatar_asset_id');
  findings.notBroughtOver(
    'formatFindings.left.systemDetails',
    countFilled(systems, 'tag', 'display_name'),
  );
  findings.notBroughtOver('formatFindings.left.banners', pictures);
  file.leave('formatFindings.left.attachments', chat.attachments);
  file.leave('formatFindings.left.reactions', chat.reactions);
  file.leave('formatFindings.left.relationships', asRow(json.relationships).edges);
  file.leave('formatFindings.left.other', json.reminders);
  file.leave('formatFindings.left.habits', json.habits);
  file.leave('formatFindings.left.privacy', json.sharing);
  file.leave('formatFindings.left.other', json.proxy, json.safety);
}

/** An id only has to be unique in its file, and another system's file may have an `m1` too. */
function systemOfShortIds(json: Row): string | null {
  const [system] = asRows(json.systems);
  return hasShortIds(asRows(json.members)) ? (asId(system?.id) ?? asText(system?.name)) : null;
}

function startFile(json: Row, { pace }: Reading): ForeignFile {
  if ((json.pluralport_version ?? json.openplural_version) !== VERSION) {
    throw unreadable('unknownVersion', { app: 'PluralPort' });
  }
  const producer = asRow(json.producer);
  const isOurs = producer.app_id === APP.id;
  const data = createSourceData('pluralport', {
    source: asText(producer.app_id) ?? 'pluralport',
    producer: asText(producer.app),
    exportedAt: asTime(json.exported_at),
    ids: isOurs ? 'ours' : 'lasting',
    systemId: isOurs ? null : systemOfShortIds(json),
    marksCustomFronts: true,
  });
  return new ForeignFile(data, pace, isOurs ? undefined : dialectMarkup);
}

async function readRecords(
  json: Row,
  file: ForeignFile,
  place: ZipPlace | null,
): Promise<SourceData> {
  const terms = await readTerms(json, file);
  await readProfiles(json, file, terms, place);
  await readGroups(json, file);
  await readFronts(json, file, terms);
  await readWriting(json, file);
  readOtherExtensions(json, file);
  reportLeft(json, file);
  return file.data;
}

async function read(json: Row, reading: Reading, place: ZipPlace | null): Promise<SourceData> {
  return readRecords(json, startFile(json, reading), place);
}

function startsAsOurs(start: string): boolean {
  return /^\s*\{\s*"pluralport_version"/.test(start) && start.includes(`"${APP.id}"`);
}

/** Porch's own periods need nothing else from the file, so they are never all held as JSON. */
async function readOurs(
  document: JsonDocument,
  reading: Reading,
  place: ZipPlace | null,
): Promise<SourceData> {
  if (asRow(await document.value('producer')).app_id !== APP.id) {
    return read(await document.readToEnd(), reading, place);
  }
  const header: Record<string, unknown> = {};
  for (const key of ['pluralport_version', 'exported_at', 'producer'])
    header[key] = await document.value(key);
  const file = startFile(header, reading);
  file.data.intervals = new PackedList();
  for await (const periods of document.batches('front_periods')) await readPeriods(periods, file);
  return readRecords(await document.readToEnd(), file, place);
}

const STREAMED = { matches: startsAsOurs, read: readOurs };

/** The least deeply nested documents, one a folder. A whole PluralSpace account has several. */
function documentsIn(zip: Zip): ZipEntry[] {
  const named = DOCUMENT_NAMES.flatMap((name) =>
    zip.entries.filter(({ baseName }) => baseName === name),
  );
  const depth = named.reduce((least, entry) => Math.min(least, depthOf(entry)), Infinity);
  const byFolder = new Map<string, ZipEntry>();
  for (const entry of named) {
    if (depthOf(entry) === depth && !byFolder.has(entry.folder)) byFolder.set(entry.folder, entry);
  }
  return [...byFolder.values()];
}

async function chooseSystem(zip: Zip, documents: ZipEntry[], reading: Reading): Promise<number> {
  // Each lies in `systems/<slug>/`, and the manifest beside `systems/` may know its name.
  const folder = documents[0]?.folder.replace(/([^/]+\/){1,2}$/, '') ?? '';
  const manifest = await readManifest({ zip, folder }, reading.pace);
  const listed = indexBy(asRows(manifest.systems), 'slug');
  const slugs = documents.map((entry) => entry.folder.split('/').at(-2) ?? '');
  return reading.askSystem(slugs.map((slug) => asText(listed.get(slug)?.name) ?? slug));
}

async function readZip(zip: Zip, reading: Reading): Promise<SourceData | null> {
  const documents = documentsIn(zip);
  const entry = documents[documents.length > 1 ? await chooseSystem(zip, documents, reading) : 0];
  if (!entry) return null;
  const place = { zip, folder: entry.folder };
  if (startsAsOurs(new TextDecoder().decode(await readHead(entry, reading.pace)))) {
    return readStreamed(entry, STREAMED, reading, place);
  }
  const json = asRow(await readJsonEntry(entry, reading.pace));
  return matches(json) ? read(json, reading, place) : null;
}

export const pluralPort: Format = {
  streamed: STREAMED,
  json: { matches, read },
  readZip,
};
