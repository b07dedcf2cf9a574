import { readFronts } from './fronts';
import { pluralStarMarkup } from './markup';
import { readProfiles } from './profiles';
import { readWriting } from './writing';
import { readJsonEntry } from '../../file/json';
import type { Zip } from '../../file/zip';
import type { Format, Reading, ZipPlace } from '../../format';
import { createSourceData, type SourceData } from '../../source-data';
import {
  asId,
  asRow,
  asRows,
  asTime,
  countFilled,
  ForeignFile,
  isRow,
  readManifest,
  type Row,
} from '../toolkit';

/** The second is its name until April 2026. PluralSpace, in one word, is another app. */
const APP_NAMES: unknown[] = ['Plural Star', 'Plural Space'];

function matches(json: Row): boolean {
  const isJournalOnly = Array.isArray(json.journal) && 'exportedAt' in json && !('members' in json);
  return APP_NAMES.includes(asRow(json._meta).app) || isJournalOnly;
}

function reportLeft(json: Row, file: ForeignFile): void {
  const { findings } = file;
  const system = asRow(json.system);
  const members = asRows(json.members);
  const banners = asRow(json.banners);
  const withBanner = members.filter(
    (member) => banners[asId(member.id) ?? ''] || member.banner || member.banner_media_path,
  );
  const pictures = withBanner.length + countFilled([system], 'banner');
  findings.notBroughtOver(
    'formatFindings.left.banners',
    pictures + countFilled(members, 'pkBannerUrl'),
  );
  const settings = asRow(json.settings);
  const moods = json.customMoods ?? settings.customMoods;
  file.leave('formatFindings.left.savedChoices', moods, settings.locations);
  file.leave('formatFindings.left.medical', json.medical);
  file.leave('formatFindings.left.planner', json.planner);
  file.leave('formatFindings.left.journalTemplates', json.journalTemplates);
  file.leave('formatFindings.left.whiteboard', json.whiteboard);
  file.leave('formatFindings.left.relationships', json.relationships);
  file.leave('formatFindings.left.chatCategories', json.chatCategories);
}

async function read(json: Row, { pace }: Reading, place: ZipPlace | null): Promise<SourceData> {
  const exportedAt =
    asTime(asRow(json._meta).exportedAt ?? json.exportedAt) ??
    asTime((await readManifest(place, pace)).export_date);
  const data = createSourceData('plural-star', { exportedAt, marksCustomFronts: true });
  const file = new ForeignFile(data, pace, pluralStarMarkup);
  await readProfiles(json, file, place);
  await readFronts(json, file);
  await readWriting(json, file);
  reportLeft(json, file);
  return data;
}

/** Goes by the manifest, for a `data.json` that does not name the app itself. */
async function readZip(zip: Zip, reading: Reading): Promise<SourceData | null> {
  const entry = zip.entries.find(({ baseName }) => baseName === 'data.json');
  if (!entry) return null;
  const place = { zip, folder: entry.folder };
  if (!APP_NAMES.includes((await readManifest(place, reading.pace)).app)) return null;
  const json = await readJsonEntry(entry, reading.pace);
  return isRow(json) ? read(json, reading, place) : null;
}

export const pluralStar: Format = { json: { matches, read }, readZip };
