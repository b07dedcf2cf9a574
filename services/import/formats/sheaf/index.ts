import { AppError } from '@/utils/app-error';

import { readProfiles } from './profiles';
import { readSheafReminders } from './reminders';
import { readWriting } from './writing';
import type { Format, Reading, ZipPlace } from '../../format';
import { createSourceData, type SourceData } from '../../source-data';
import {
  asId,
  asList,
  asRow,
  asRows,
  asText,
  asTexts,
  asTime,
  countFilled,
  endOrOpen,
  entryId,
  ForeignFile,
  type Row,
} from '../toolkit';

const EMBEDDED_PICTURE = /\]\([^()\s]{0,200}\/v1\/files\//g;

function isExport(json: Row): boolean {
  const hasLists = Array.isArray(json.members) && Array.isArray(json.fronts);
  return (json.version === '1' || json.version === '2') && hasLists && 'system' in json;
}

/** Sheaf's account data and its front history are downloads too, but hold no profiles. */
function isOtherDownload(json: Row): boolean {
  const isAccountData = json.version === '1' && 'account' in json && 'purpose' in json;
  return isAccountData || 'sheaf_front_history_version' in json;
}

function readFronts(json: Row, file: ForeignFile): Promise<void> {
  return file.each(json.fronts, 'frontEntries', (front) => {
    const members = asTexts(front.member_ids);
    const start = asTime(front.started_at);
    const end = endOrOpen(front.ended_at);
    const status = asText(front.custom_status);
    for (const member of members.length > 0 ? members : [null]) {
      file.data.intervals.push({ id: entryId(asId(front.id), member), member, start, end, status });
    }
  });
}

/** Notification channels hold webhook addresses and tokens, so they are only ever counted. */
function reportLeft(json: Row, file: ForeignFile): void {
  const { findings, data } = file;
  const system = asRow(json.system);
  const members = asRows(json.members);
  findings.notBroughtOver('formatFindings.left.systemDetails', countFilled([system], 'tag'));
  findings.notBroughtOver('formatFindings.left.banners', countFilled(members, 'banner_url'));
  findings.notBroughtOver('formatFindings.left.pluralKitIds', countFilled(members, 'pluralkit_id'));
  for (const { description } of [data.system, ...data.members]) {
    file.leave('formatFindings.left.picturesInText', description?.match(EMBEDDED_PICTURE));
  }
  for (const { body } of [...data.journal, ...data.notes]) {
    file.leave('formatFindings.left.picturesInText', body?.match(EMBEDDED_PICTURE));
  }
  file.leave(
    'formatFindings.left.relationships',
    json.member_relationships,
    json.group_relationships,
  );
  file.leave('formatFindings.left.privacy', asList(json.share_views));
  file.leave('formatFindings.left.revisions', json.revisions);
  file.leave('formatFindings.left.notificationChannels', json.watch_tokens);
  file.leave('formatFindings.left.other', system.openplural_archive, system.pluralport_archive);
}

async function read(json: Row, { pace }: Reading, place: ZipPlace | null): Promise<SourceData> {
  if (!isExport(json)) throw new AppError('formatFindings.refusals.sheafOtherDownload');
  const data = createSourceData('sheaf', { marksCustomFronts: json.version !== '1' });
  const file = new ForeignFile(data, pace);
  await readProfiles(json, file, place);
  await readFronts(json, file);
  await readWriting(json, file);
  readSheafReminders(json.reminders, file);
  reportLeft(json, file);
  return data;
}

export const sheaf: Format = {
  json: { matches: (json) => isExport(json) || isOtherDownload(json), read },
};
