import type { Instant } from '@/types/model';

import { extension, prismModules } from './extensions';
import type { Terms } from './terms';
import { asId, asRows, asText, asTime, joinLines, joinList, type Row } from '../../values';
import { endOrOpen } from '../common/dates';
import { entryId } from '../common/entry-id';
import { idsAt } from '../common/lookups';
import type { Translation } from '../common/translation';
import { addSleep } from '../prism/fronts';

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

function detailsOf(assignment: Row, file: Translation): (string | null)[] {
  return [
    asText(assignment.note),
    file.line('importing.labels.mood', assignment.mood),
    file.line('importing.labels.energy', assignment.energy),
    file.line('importing.labels.location', assignment.location),
    file.line('importing.labels.presence', assignment.presence),
  ];
}

function addPeriod(period: Row, file: Translation, terms: Terms): void {
  const row = asId(period.id);
  const assignments = asRows(period.assignments);
  const start = asTime(period.started_at);
  const end = endOrOpen(period.ended_at);
  const { isMainFronter } = extension(period, 'ampersand');
  const note = asText(period.note);
  const termNames = terms.ofPeriods.get(row);
  const isOurEntry = file.data.ids === 'ours' && assignments.length === 1;

  // A period of nobody is handed on all the same, so that it is reported.
  for (const assignment of assignments.length > 0 ? assignments : [{} as Row]) {
    const member = asId(assignment.member_id);
    const details = detailsOf(assignment, file).filter((line) => line !== note);
    file.data.intervals.push({
      id: isOurEntry ? row : entryId(row, member),
      row: row ?? undefined,
      member,
      start,
      end,
      primary:
        tierOf(assignment) ?? (typeof isMainFronter === 'boolean' ? isMainFronter : undefined),
      status: asText(period.status),
      notes: joinLines([note, ...details, termNames && joinList(termNames)]),
    });
  }
}

function addEvent(event: Row, file: Translation): void {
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
    notes: asText(event.note),
  });
}

/** A comment goes by its time when its link is missing, or names a row that is not used. */
async function readComments(json: Row, file: Translation): Promise<void> {
  const comments = file.rows(json.front_comments);
  if (comments.length === 0) return;
  const { data } = file;
  const usedEvents = data.switches.filter(({ at }) => (at ?? 0) < (data.switchesUntil ?? Infinity));
  const rows = new Set([
    ...data.intervals.map(({ row }) => row),
    ...usedEvents.map(({ id }) => id),
  ]);

  await file.pace.each(comments, (comment) => {
    const links = [asId(comment.front_period_id), asId(comment.front_event_id)];
    const row = links.find((link) => link !== null && rows.has(link));
    const text = asText(comment.body);
    const time = asTime(comment.target_time) ?? asTime(comment.created_at);
    if (row) {
      data.comments.push({ row, text, time });
      return;
    }
    const [id, author] = [asId(comment.id), asId(comment.author_member_id)];
    data.timedComments.push({ id, text, time, author, reach: 'all-running', otherwise: 'journal' });
  });
}

export async function readFronts(json: Row, file: Translation, terms: Terms): Promise<void> {
  const { data } = file;
  await file.each(json.front_periods, 'frontEntries', (period) => addPeriod(period, file, terms));
  await file.each(json.front_events, 'frontEntries', (event) => addEvent(event, file));
  // Some apps write the same history both ways; others keep older events beside newer periods.
  data.switchesUntil = data.intervals.reduce<Instant | null>(
    (earliest, { start }) => (start !== null && start < (earliest ?? Infinity) ? start : earliest),
    null,
  );
  await addSleep(file.rows(prismModules(json).sleepSessions, 'frontEntries'), file);
  await readComments(json, file);
}
