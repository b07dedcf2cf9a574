import type { Pace } from '@/utils/pace';

import { AmpersandFile } from './ampersand-file';
import { containerOf, readTables } from './archive';
import { readProfiles } from './profiles';
import { mapEntries } from './stored-values';
import { readWriting } from './writing';
import type { Format } from '../../format';
import type { SourceData, SourceInterval } from '../../source-data';
import {
  asId,
  asList,
  asRow,
  asRows,
  asText,
  asTexts,
  asTime,
  endOrOpen,
  joinLines,
  localStamp,
  type Row,
  sortedBy,
} from '../toolkit';

const KNOWN_TABLES =
  /^(__.*|members|systems?|tags|customFields|frontingEntries|journalPosts|boardMessages|notes|assets|reminders|filterQueries)$/;

function presenceLines(entry: Row, file: AmpersandFile): string[] {
  if (!entry.presence) return [];
  const readings = mapEntries(entry.presence).map(([date, level]) => ({
    time: asTime(date),
    level: asText(level),
  }));
  return sortedBy(readings, ({ time }) => time).flatMap(({ time, level }) => {
    const when = time === null ? '' : ` (${localStamp(time)})`;
    return level ? [`${file.word('importedWords.labels.presence')} ${level}/10${when}`] : [];
  });
}

function toInterval(entry: Row, file: AmpersandFile): SourceInterval {
  // Since August 2026, the summary stands for both the status and the comment.
  const summary = file.markdown(entry.summary, 'customStatus', 'custom-status');
  const oldStatus = asText(entry.customStatus);
  const influenced = entry.influencing && file.namesOf(asTexts([entry.influencing].flat()));
  return {
    id: asId(entry.uuid),
    member: asId(entry.member),
    start: asTime(entry.startTime),
    end: endOrOpen(entry.endTime),
    primary: entry.isMainFronter === true,
    status: summary.value ?? oldStatus,
    notes: joinLines([
      summary.value !== null && summary.value !== oldStatus && oldStatus,
      summary.text,
      file.text(entry.comment),
      file.line('importedWords.labels.influencing', influenced),
      ...presenceLines(entry, file),
      ...file.comments(entry),
    ]),
  };
}

function reportLeft(file: AmpersandFile): void {
  const { tables, systems } = file;
  const covered = [...file.members, ...systems, ...asRows(tables.journalPosts)];
  const pictures = covered.filter((row) => row.cover);
  file.leave('formatFindings.left.banners', pictures);
  file.leave('formatFindings.left.filters', tables.filterQueries);
  file.leave('formatFindings.left.pictureLibrary', tables.assets);
  // Its reminders are set off by a front, never by the clock.
  file.findings.notBroughtOver(
    'formatFindings.left.reminders',
    asRows(tables.reminders).length,
    'reminders',
  );
  for (const [name, records] of Object.entries(tables)) {
    if (!KNOWN_TABLES.test(name)) file.leave('formatFindings.left.other', asList(records));
  }
}

async function read(tables: Row, pace: Pace): Promise<SourceData> {
  const file = new AmpersandFile(tables, pace);
  await readProfiles(file);
  file.data.intervals = await file.map(tables.frontingEntries, 'frontEntries', (entry) =>
    toInterval(entry, file),
  );
  await readWriting(file);
  reportLeft(file);
  return file.data;
}

export const ampersand: Format = {
  json: {
    matches({ database }) {
      const { members, frontingEntries } = asRow(database);
      return Array.isArray(members) && Array.isArray(frontingEntries);
    },
    read: (json, { pace }) => read(asRow(json.database), pace),
  },
  binary: {
    matches: (head) => containerOf(head) !== null,
    read: async (file, { pace }) => read(await readTables(file, pace), pace),
  },
};
