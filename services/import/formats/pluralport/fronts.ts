import type { Instant } from '@/types/model';
import { addToGroup } from '@/utils/group-by';

import { addDialectFronts, isMainFronter } from './dialects';
import type { Terms } from './terms';
import {
  asId,
  asRows,
  asText,
  asTime,
  endOrOpen,
  entryId,
  type ForeignFile,
  idsAt,
  joinLines,
  joinList,
  labelled,
  type Row,
} from '../toolkit';

const CO_FRONT_ROLES: unknown[] = [
  'co_front',
  'co_conscious',
  'co_con',
  'influencing',
  'secondary',
];

/** Undefined for roles such as `member`, which say nothing of tiers. */
function tierOf({ front_role: role }: Row): boolean | undefined {
  if (role === 'primary') return true;
  return CO_FRONT_ROLES.includes(role) ? false : undefined;
}

function detailsOf(assignment: Row, file: ForeignFile): (string | null)[] {
  return [
    file.text(assignment.note),
    file.line('importedWords.labels.mood', assignment.mood),
    file.line('importedWords.labels.energy', assignment.energy),
    file.line('importedWords.labels.location', assignment.location),
    file.line('importedWords.labels.presence', assignment.presence),
  ];
}

function addPeriod(period: Row, file: ForeignFile, terms?: Terms): void {
  const row = asId(period.id);
  const assignments = asRows(period.assignments);
  const start = asTime(period.started_at);
  const end = endOrOpen(period.ended_at);
  const note = file.text(period.note);
  const termNames = terms?.ofPeriods.get(row);
  const isOurEntry = file.data.ids === 'ours' && assignments.length === 1;

  // A period of nobody is handed on all the same, so that it is reported.
  for (const assignment of assignments.length > 0 ? assignments : [{} as Row]) {
    const member = file.memberId(assignment.member_id);
    const details = detailsOf(assignment, file).filter((line) => line !== note);
    file.data.intervals.push({
      id: isOurEntry ? row : entryId(row, member),
      row: isOurEntry ? undefined : (row ?? undefined),
      member,
      start,
      end,
      primary: tierOf(assignment) ?? isMainFronter(period),
      status: asText(period.status),
      notes: joinLines([note, ...details, termNames && joinList(termNames)]),
    });
  }
}

function addEvent(event: Row, file: ForeignFile): void {
  const all = asRows(event.assignments);
  const assignments = all.filter((assignment) => asId(assignment.member_id));
  const nameless = all.length - assignments.length;
  file.findings.skipped('frontEntries', 'importing.skipped.frontOfNobody', nameless);
  file.data.switches.push({
    id: asId(event.id),
    at: asTime(event.at),
    members: idsAt(assignments, 'member_id'),
    details: assignments.map((assignment) => ({
      primary: tierOf(assignment),
      notes: joinLines(detailsOf(assignment, file)),
    })),
    notes: file.text(event.note),
  });
}

/** An event that periods cover makes no entry, so what only it says goes on those periods. */
async function keepCoveredWriting(file: ForeignFile): Promise<void> {
  const { switches, switchesUntil, intervals, timedComments } = file.data;
  const covered = switches.filter(({ at }) => at !== null && at >= (switchesUntil ?? Infinity));
  if (covered.length === 0) return;
  const notesFrom = new Map<Instant | null, string[]>();
  await file.pace.each(
    intervals,
    ({ start, notes }) => notes && addToGroup(notesFrom, start, notes),
  );

  await file.pace.each(covered, ({ id = null, at, members, details = [], notes }) => {
    const isNew = (text: string | null | undefined): text is string =>
      Boolean(text) && !notesFrom.get(at)?.some((said) => said.includes(text ?? ''));
    const text = joinLines([
      isNew(notes) && notes,
      ...details.map(
        (detail, place) =>
          isNew(detail.notes) && labelled(file.nameOf(members[place] ?? null), detail.notes),
      ),
    ]);
    if (text)
      timedComments.push({ id, text, time: at, reach: 'all-running', otherwise: 'journal' });
  });
}

/** A comment goes by its time when its link is missing, or names a row that is not used. */
async function readComments(json: Row, file: ForeignFile): Promise<void> {
  const comments = file.rows(json.front_comments);
  if (comments.length === 0) return;
  const { data } = file;
  const usedEvents = data.switches.filter(({ at }) => (at ?? 0) < (data.switchesUntil ?? Infinity));
  const rows = new Set([
    ...Array.from(data.intervals, ({ row, id }) => row ?? id),
    ...usedEvents.map(({ id }) => id),
  ]);

  await file.pace.each(comments, (comment) => {
    const links = [asId(comment.front_period_id), asId(comment.front_event_id)];
    const row = links.find((link) => link !== null && rows.has(link));
    const author = asId(comment.author_member_id);
    const text = file.text(comment.body);
    const signedText = author ? labelled(file.nameOf(author), text) : text;
    const time = asTime(comment.target_time) ?? asTime(comment.created_at);
    if (row) {
      data.comments.push({ row, text: signedText, time });
      return;
    }
    const id = asId(comment.id);
    data.timedComments.push({
      id,
      text,
      signedText,
      time,
      author,
      reach: 'all-running',
      otherwise: 'journal',
    });
  });
}

export function readPeriods(periods: unknown, file: ForeignFile, terms?: Terms): Promise<void> {
  return file.each(periods, 'frontEntries', (period) => addPeriod(period, file, terms));
}

export async function readFronts(json: Row, file: ForeignFile, terms: Terms): Promise<void> {
  const { data } = file;
  await readPeriods(json.front_periods, file, terms);
  await file.each(json.front_events, 'frontEntries', (event) => addEvent(event, file));
  // Some apps write the same history both ways; others keep older events beside newer periods.
  await file.pace.each(data.switches.length > 0 ? data.intervals : [], ({ start }) => {
    if (start !== null && start < (data.switchesUntil ?? Infinity)) data.switchesUntil = start;
  });
  await keepCoveredWriting(file);
  await addDialectFronts(json, file);
  await readComments(json, file);
}
