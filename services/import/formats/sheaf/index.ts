import { AppError } from '@/utils/app-error';

import type { Format, Reading, ZipPlace } from '../../format';
import { createSourceData, type SourceData } from '../../source-data';
import { asId, asList, asRow, asRows, asText, asTexts, asTime, type Row } from '../../values';
import { endOrOpen } from '../common/dates';
import { entryId } from '../common/entry-id';
import { Translation } from '../common/translation';
import { countFilled } from '../rows';
import { readProfiles } from './profiles';
import { readWriting } from './writing';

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

function readFronts(json: Row, file: Translation): Promise<void> {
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
function reportLeft(json: Row, file: Translation): void {
  const { findings, data } = file;
  const system = asRow(json.system);
  const members = asRows(json.members);
  const hasProfile = countFilled([system], 'name', 'description', 'tag');
  const pictures = countFilled(members, 'banner_url') + countFilled([system], 'avatar_url');
  findings.notBroughtOver('importing.left.systemProfile', hasProfile);
  findings.notBroughtOver('importing.left.banners', pictures);
  findings.notBroughtOver('importing.left.emoji', countFilled(members, 'emoji'));
  findings.notBroughtOver('formatNotes.left.pluralKitIds', countFilled(members, 'pluralkit_id'));
  for (const { description } of data.members) {
    file.leave('formatNotes.left.picturesInText', description?.match(EMBEDDED_PICTURE));
  }
  for (const { body } of [...data.journal, ...data.notes]) {
    file.leave('formatNotes.left.picturesInText', body?.match(EMBEDDED_PICTURE));
  }
  file.leave('importing.left.relationships', json.member_relationships, json.group_relationships);
  file.leave('importing.left.privacy', asList(json.share_views));
  file.leave('importing.left.reminders', json.reminders);
  file.leave('formatNotes.left.revisions', json.revisions);
  file.leave('formatNotes.left.notificationChannels', json.watch_tokens);
  file.leave('importing.left.other', system.openplural_archive, system.pluralport_archive);
}

async function read(json: Row, { pace }: Reading, place: ZipPlace | null): Promise<SourceData> {
  if (!isExport(json)) throw new AppError('formatNotes.refusals.sheafOtherDownload');
  const data = createSourceData('sheaf', { marksCustomFronts: json.version !== '1' });
  const file = new Translation(data, pace);
  await readProfiles(json, file, place);
  await readFronts(json, file);
  await readWriting(json, file);
  reportLeft(json, file);
  return data;
}

export const sheaf: Format = {
  json: { matches: (json) => isExport(json) || isOtherDownload(json), read },
};
