import { DAY } from '@/constants/time';
import type { ShownEntry } from '@/types/front';
import type { HistoryDay, HistoryFilter } from '@/types/history';
import type { Instant, TimeRange } from '@/types/model';
import type { Page } from '@/types/page';
import { findGaps } from '@/utils/gaps';
import { dayAround, groupByDay, splitByDay } from '@/utils/history-days';
import { minuteOf } from '@/utils/minutes';
import { NOT_SURE_ID } from '@/utils/not-sure';
import { foldText, searchMatcher } from '@/utils/text';

import type { Context } from '../context';
import type { Session } from '../database/database';
import type { SqlValue } from '../database/driver';
import { readEntriesAcross, readEntriesWithin, readShownEntries } from '../front/front-rows';
import { readFrontAtMinute } from '../front/picked-minute';
import { readGroupMemberIds } from '../members/group.service';
import { mayHold } from '../search/candidates';

/** A page is whole days, as many as it takes to hold about this many entries. */
export const PAGE_ENTRIES = 40;
/** How many more are read at a time once a search has passed over the first. */
const SEARCH_BATCH = 400;
const ALWAYS: TimeRange = { from: Number.MIN_SAFE_INTEGER, to: Number.MAX_SAFE_INTEGER };

/** SQL that narrows the entries down, and the exact test of what it lets through. */
type Match = { sql: string; params: SqlValue[]; accepts: (entry: ShownEntry) => boolean };

async function buildMatch(session: Session, filter: HistoryFilter): Promise<Match> {
  const { memberId, groupId, search = '' } = filter;
  const inGroup = groupId === undefined ? undefined : await readGroupMemberIds(session, groupId);
  const memberIds = memberId === undefined ? inGroup : [memberId];
  const owners = memberIds && new Set(memberIds);
  const wanted = foldText(search.trim());
  const holdsWanted = searchMatcher(search);

  const match: Match = {
    sql: '',
    params: [],
    accepts: (entry) =>
      (owners?.has(entry.memberId) ?? true) && holdsWanted(entry.status, entry.notes),
  };
  if (memberIds) {
    match.sql += ' AND e.member_id IN (SELECT value FROM json_each(?))';
    match.params.push(JSON.stringify(memberIds));
  }
  if (wanted) {
    match.sql += ` AND (${mayHold('e.status')} OR ${mayHold('e.notes')})`;
    match.params.push(wanted, wanted);
  }
  return match;
}

/** The latest whole days of `range` that hold `count` candidates, and their matching entries. */
async function readLatestDays(
  session: Session,
  match: Match,
  range: TimeRange,
  count: number,
): Promise<{ from: Instant; entries: ShownEntry[] }> {
  const where = `WHERE e.start_at >= ? AND e.start_at < ? ${match.sql}`;
  const [last] = await session.rows<[Instant]>(
    `SELECT e.start_at FROM front_entries e ${where} ORDER BY e.start_at DESC LIMIT 1 OFFSET ?`,
    [range.from, range.to, ...match.params, count - 1],
  );
  const from = last ? Math.max(range.from, dayAround(last[0]).from) : range.from;
  const candidates = await readShownEntries(session, where, [from, range.to, ...match.params]);
  return { from, entries: candidates.filter(match.accepts) };
}

/** The timeline, latest day first. The cursor is the midnight that the last page reached. */
export function getHistoryPage(
  { db, now }: Context,
  filter: HistoryFilter,
  cursor: Instant | null,
): Promise<Page<HistoryDay, Instant>> {
  const earliest = filter.from ?? ALWAYS.from;
  const to = cursor ?? filter.to ?? ALWAYS.to;
  return db.read(async (session) => {
    const match = await buildMatch(session, filter);
    let entries: ShownEntry[] = [];
    let from = to;
    for (let count = PAGE_ENTRIES; from > earliest && entries.length < PAGE_ENTRIES;) {
      const found = await readLatestDays(session, match, { from: earliest, to: from }, count);
      from = found.from;
      entries = entries.concat(found.entries);
      count = SEARCH_BATCH;
    }
    const carriedIn = (await readEntriesAcross(session, from)).filter(match.accepts);
    return {
      items: groupByDay(entries.concat(carriedIn), { from, to }, now()),
      next: from > earliest ? from : null,
    };
  });
}

/** Every day of a month, earliest first, those without entries too. */
export async function getHistoryMonth(
  { db, now }: Context,
  month: TimeRange,
): Promise<HistoryDay[]> {
  const entries = await db.read((session) => readEntriesWithin(session, month.from, month.to));
  return splitByDay(entries, month, now());
}

/** Who was fronting in a picked minute, primary first. At a switch it is whoever came. */
export async function getFrontAt({ db, now }: Context, picked: Instant): Promise<ShownEntry[]> {
  const entries = await db.read((session) => readFrontAtMinute(session, picked));
  // An open entry says nothing about a time that has not come.
  return entries.filter((entry) => entry.endAt !== null || minuteOf(picked) <= now());
}

/**
 * A day's gap with its part on the other side of midnight, so that a night is filled at once.
 * One of more than a day stays as it is, since one entry would seldom be right for it.
 */
export async function getWholeGap({ db, now }: Context, gap: TimeRange): Promise<TimeRange> {
  const around = { from: gap.from - DAY, to: gap.to + DAY };
  const entries = await db.read((session) => readEntriesWithin(session, around.from, around.to));
  const whole = findGaps(entries, around, now()).find(
    ({ from, to }) => from <= gap.from && to > gap.from,
  );
  return whole && whole.to - whole.from <= DAY ? whole : gap;
}

export async function hasNotSureEntries({ db }: Context): Promise<boolean> {
  const found = await db.read(({ rows }) =>
    rows('SELECT 1 FROM front_entries WHERE member_id = ? LIMIT 1', [NOT_SURE_ID]),
  );
  return found.length > 0;
}
