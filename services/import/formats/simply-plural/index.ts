import type { Zip } from '../../file/zip';
import type { Format, Reading, ZipPlace } from '../../format';
import { createSourceData, type SourceData } from '../../source-data';
import { asRows, isRow, type Row } from '../../values';
import { countFilled } from '../rows';
import { readChat } from './chat';
import { Dump } from './dump';
import { readFronts } from './fronts';
import { readGroups, readMembers } from './members';
import { isPhotoZip, photosIn } from './photos';
import { readPolls } from './polls';
import { readBoard, readJournal } from './writing';

const TELLING_KEYS = ['frontHistory', 'frontStatuses', 'users', 'private', 'chatMessages'];

/** Other apps have `members` and `frontHistory` too, but their rows have `id`, not `_id`. */
function matches(json: Row): boolean {
  const hasId = (collection: unknown): boolean =>
    asRows(isRow(collection) ? Object.values(collection) : collection).some((row) => '_id' in row);
  return TELLING_KEYS.some((key) => key in json) && (hasId(json.members) || hasId(json.users));
}

/** Tokens, addresses and logs are in the dump too. They are never looked at. */
function reportLeft(dump: Dump): void {
  const { findings } = dump;
  const reminders = ['repeatedReminders', 'repeatedRemidners', 'automatedReminders'];
  for (const key of reminders) {
    findings.notBroughtOver('importing.left.reminders', dump.count(key), 'reminders');
  }
  findings.notBroughtOver('importing.left.systemProfile', countFilled([dump.user], 'desc'));
  findings.notBroughtOver('importing.left.friends', dump.count('friends'));
  findings.notBroughtOver('importing.left.privacy', dump.count('privacyBuckets'));
  findings.notBroughtOver('formats.simplyPlural.filters', dump.count('filters'));
  findings.notBroughtOver('formats.simplyPlural.undelivered', dump.count('undeliveredMessages'));
}

const createData = (): SourceData => createSourceData('simply-plural', { marksCustomFronts: true });

async function read(json: Row, { pace }: Reading, place: ZipPlace | null): Promise<SourceData> {
  const data = createData();
  const dump = new Dump(json, data.findings);
  data.members = await readMembers(dump, pace);
  data.groups = readGroups(dump);
  Object.assign(data, await readFronts(dump, pace), await readChat(dump, pace));
  data.journal = await readJournal(dump, pace);
  data.notes = await readBoard(dump, pace);
  data.polls = readPolls(dump);
  reportLeft(dump);

  const photos = place ? photosIn(place.zip) : [];
  if (photos.length > 0) data.photoStep = photos;
  else if (countFilled([...dump.members, ...dump.customFronts], 'avatarUuid') > 0) {
    data.findings.notice('formats.simplyPlural.photosComeApart');
  }
  return data;
}

async function readZipWithoutData(zip: Zip): Promise<SourceData | null> {
  return isPhotoZip(zip) ? { ...createData(), photoStep: photosIn(zip) } : null;
}

export const simplyPlural: Format = { json: { matches, read }, readZipWithoutData };
