import { readJsonEntry } from '../../file/json';
import type { Zip } from '../../file/zip';
import type { Format, Reading, ZipPlace } from '../../format';
import { createSourceData, type SourceData } from '../../source-data';
import { asId, asRow, asRows, asTime, isRow, type Row } from '../../values';
import { readManifest } from '../common/bundle';
import { Translation } from '../common/translation';
import { countFilled } from '../rows';
import { readFronts } from './fronts';
import { readProfiles } from './profiles';
import { readWriting } from './writing';

/** The second is its name until April 2026. PluralSpace, in one word, is another app. */
const APP_NAMES: unknown[] = ['Plural Star', 'Plural Space'];

function matches(json: Row): boolean {
  const isJournalOnly = Array.isArray(json.journal) && 'exportedAt' in json && !('members' in json);
  return APP_NAMES.includes(asRow(json._meta).app) || isJournalOnly;
}

function reportLeft(json: Row, file: Translation): void {
  const { findings } = file;
  const system = asRow(json.system);
  const members = asRows(json.members);
  const banners = asRow(json.banners);
  const withBanner = members.filter(
    (member) => banners[asId(member.id) ?? ''] || member.banner || member.banner_media_path,
  );
  const pictures = withBanner.length + countFilled([system], 'avatar', 'banner');
  const hasProfile = countFilled([system], 'name', 'description');
  findings.notBroughtOver('importing.left.systemProfile', hasProfile);
  findings.notBroughtOver('importing.left.banners', pictures + countFilled(members, 'pkBannerUrl'));
  findings.notBroughtOver('importing.left.emoji', countFilled(members, 'emoji'));
  file.leave('formatNotes.left.medical', json.medical);
  file.leave('formatNotes.left.planner', json.planner);
  file.leave('formatNotes.left.journalTemplates', json.journalTemplates);
  file.leave('formatNotes.left.whiteboard', json.whiteboard);
  file.leave('importing.left.relationships', json.relationships);
  file.leave('importing.left.chatCategories', json.chatCategories);
}

async function read(json: Row, { pace }: Reading, place: ZipPlace | null): Promise<SourceData> {
  const exportedAt =
    asTime(asRow(json._meta).exportedAt ?? json.exportedAt) ??
    asTime((await readManifest(place, pace)).export_date);
  const data = createSourceData('plural-star', { exportedAt, marksCustomFronts: true });
  const file = new Translation(data, pace);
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
