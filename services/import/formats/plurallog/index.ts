import { readProfiles } from './profiles';
import { readWriting } from './writing';
import type { Format, Reading, ZipPlace } from '../../format';
import { createSourceData, type SourceData } from '../../source-data';
import {
  asId,
  asRow,
  asRows,
  asText,
  asTime,
  endOrOpen,
  entryId,
  ForeignFile,
  idScope,
  type Row,
  splitList,
} from '../toolkit';

// The app has outgrown its published source, so whatever else a file holds is counted.
const KNOWN_KEYS = {
  file: 'config members switchEvents folders customFieldDefs journal frontMessages channels messages polls',
  member: 'name pronouns role description profileMarkdown profileImagePath customFields vault',
  folder: 'name description memberIds',
};

function addSwitchEvent(event: Row, { data }: ForeignFile): void {
  const [start, end] = [asTime(event.startTime), endOrOpen(event.endTime)];
  [...new Set([asId(event.memberId), ...splitList(event.cofronterIds)])].forEach(
    (member, place) => {
      const primary = place === 0;
      const notes = primary ? asText(event.notes) : null;
      data.intervals.push({
        id: entryId(asId(event.id), member),
        member,
        start,
        end,
        primary,
        notes,
      });
    },
  );
}

async function read(json: Row, { pace }: Reading, place: ZipPlace | null): Promise<SourceData> {
  const members = asRows(json.members);
  const data = createSourceData(
    'plurallog',
    idScope(members, asText(asRow(json.config).systemName)),
  );
  const file = new ForeignFile(data, pace);
  await readProfiles(json, file, place);
  await file.each(json.switchEvents, 'frontEntries', (event) => addSwitchEvent(event, file));
  await readWriting(json, file);

  file.leaveUnknown([json], KNOWN_KEYS.file);
  file.leaveUnknown(members, KNOWN_KEYS.member);
  file.leaveUnknown(asRows(json.folders), KNOWN_KEYS.folder);
  return data;
}

export const pluralLog: Format = {
  json: {
    matches: (json) => Array.isArray(json.members) && Array.isArray(json.switchEvents),
    read,
  },
};
