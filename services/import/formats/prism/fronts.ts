import type { ParseKeys } from 'i18next';

import { UNKNOWN_MEMBER } from '../../source-data';
import {
  asId,
  asNumber,
  asRows,
  asTexts,
  asTime,
  embeddedJson,
  endOrOpen,
  entryId,
  type ForeignFile,
  indexBy,
  joinLines,
  type Row,
} from '../toolkit';

const ASLEEP = 'prism:asleep';
const SLEEP_TYPE = 1;

// Prism writes these as their positions.
const CONFIDENCE: ParseKeys[] = [
  'importedWords.confidence.unsure',
  'importedWords.confidence.strong',
  'importedWords.confidence.certain',
];
const SLEEP_QUALITY: (ParseKeys | undefined)[] = [
  undefined,
  'importedWords.sleep.veryPoor',
  'importedWords.sleep.poor',
  'importedWords.sleep.fair',
  'importedWords.sleep.good',
  'importedWords.sleep.excellent',
];

function addSession(
  row: Row,
  members: string[],
  rating: ParseKeys | undefined,
  file: ForeignFile,
): void {
  const id = asId(row.id);
  const start = asTime(row.startTime);
  const end = endOrOpen(row.endTime);
  const notes = joinLines([file.text(row.notes), rating && file.word(rating)]);
  members.forEach((member, index) => {
    // Prism has no primary flag. In older rows, the first takes the notes and the rest co-front.
    const role = index === 0 ? { row: id ?? undefined, notes } : { primary: false };
    file.data.intervals.push({ id: entryId(id, member), member, start, end, ...role });
  });
}

/** Sleep becomes the entries of one custom front, which is only made when there are any. */
export async function addSleep(sessions: Row[], file: ForeignFile): Promise<void> {
  if (sessions.length === 0) return;
  const name = file.word('importedWords.names.asleep');
  file.data.members.push({ id: ASLEEP, name, isCustomFront: true });
  await file.pace.each(sessions, (row) => {
    addSession(row, [ASLEEP], SLEEP_QUALITY[asNumber(row.quality) ?? 0], file);
  });
}

function membersOf(row: Row, byPluralKitId: Map<string | null, Row>, file: ForeignFile): string[] {
  const linked = asTexts(embeddedJson(row.pkMemberIdsJson)).map((shortId) => {
    const member = byPluralKitId.get(shortId);
    if (!member) file.findings.skipped(null, 'formatFindings.skipped.unmatchedPluralKitId');
    return member?.id;
  });
  const coFronters = asTexts(embeddedJson(row.coFronterIds));
  const members = asTexts([row.headmateId ?? row.memberId, ...coFronters, ...linked]);
  return members.length > 0 ? [...new Set(members)] : [UNKNOWN_MEMBER];
}

function addComment(comment: Row, file: ForeignFile): void {
  const text = file.text(comment.body);
  const row = asId(comment.sessionId);
  if (row) {
    file.data.comments.push({ row, text, time: asTime(comment.timestamp) });
    return;
  }
  file.data.timedComments.push({
    id: asId(comment.id),
    text,
    time: asTime(comment.targetTime ?? comment.timestamp),
    reach: 'first-running',
    otherwise: 'report',
  });
}

export async function readFronts(json: Row, file: ForeignFile): Promise<void> {
  const byPluralKitId = indexBy(asRows(json.headmates), 'pluralkitId');
  const sleep: Row[] = [];
  await file.each(json.frontSessions, 'frontEntries', (row) => {
    const confidence = CONFIDENCE[asNumber(row.confidence) ?? -1];
    if (row.sessionType === SLEEP_TYPE) sleep.push(row);
    else addSession(row, membersOf(row, byPluralKitId, file), confidence, file);
  });
  await addSleep([...sleep, ...file.rows(json.sleepSessions, 'frontEntries')], file);
  await file.each(json.frontSessionComments, null, (comment) => addComment(comment, file));
}
