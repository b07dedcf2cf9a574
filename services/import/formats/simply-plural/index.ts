import { readChat } from './chat';
import { asCollection, createSimplyPluralData, SimplyPluralDump } from './dump';
import { frontHistoryReading, readFronts } from './fronts';
import { readGroups, readMembers } from './members';
import { addPhotos, isPhotoZip } from './photos';
import { readPolls } from './polls';
import { readReminders } from './reminders';
import { readBoard, readJournal } from './writing';
import type { Zip } from '../../file/zip';
import type { Format, Reading, ZipPlace } from '../../format';
import type { SourceData } from '../../source-data';
import { asId, asRows, asText, countFilled, type Row } from '../toolkit';

const TELLING_KEYS = ['frontHistory', 'frontStatuses', 'users', 'private', 'chatMessages'];

/**
 * Other apps have `members` and `frontHistory` too, but their rows have `id`, not `_id`. In a
 * collection that is keyed by id, the key is the `_id`.
 */
function matches(json: Row): boolean {
  const hasId = (rows: unknown): boolean => asRows(asCollection(rows)).some((row) => '_id' in row);
  return TELLING_KEYS.some((key) => key in json) && (hasId(json.members) || hasId(json.users));
}

/** Tokens, addresses and logs are in the dump too. They are never looked at. */
function reportLeft(dump: SimplyPluralDump): void {
  const { findings } = dump;
  findings.notBroughtOver('formatFindings.left.friends', dump.count('friends'));
  findings.notBroughtOver('formatFindings.left.privacy', dump.count('privacyBuckets'));
  findings.notBroughtOver('formatFindings.left.filters', dump.count('filters'));
  findings.notBroughtOver('formatFindings.left.undelivered', dump.count('undeliveredMessages'));
}

async function read(json: Row, { pace }: Reading, place: ZipPlace | null): Promise<SourceData> {
  const dump = new SimplyPluralDump(json, pace);
  const { data, user } = dump;
  data.system = { name: asText(user.username), description: dump.text(user.desc) };
  data.members = await readMembers(dump);
  data.groups = readGroups(dump);
  Object.assign(data, await readFronts(dump), await readChat(dump));
  data.journal = await readJournal(dump);
  data.notes = await readBoard(dump);
  data.polls = readPolls(dump);
  readReminders(dump);
  reportLeft(dump);

  if (place) addPhotos(data, place.zip, asId(user._id));
  const uploads = countFilled([user, ...dump.members, ...dump.customFronts], 'avatarUuid');
  if (!data.photoStep && uploads > 0) {
    data.findings.notice('formatFindings.notices.photosComeApart');
  }
  return data;
}

async function readZipWithoutData(zip: Zip): Promise<SourceData | null> {
  if (!isPhotoZip(zip)) return null;
  const data = createSimplyPluralData();
  addPhotos(data, zip, null);
  return data;
}

export const simplyPlural: Format = {
  json: { matches, read, longList: frontHistoryReading },
  readZipWithoutData,
};
