import { and, gte, lt, sql } from 'drizzle-orm';
import Mustache from 'mustache';

import { DAY } from '@/constants/time';
import { i18n } from '@/locales/i18n';
import type { ShownEntry } from '@/types/front';
import type { Instant } from '@/types/model';
import type { JournalChoice, SummaryRequest } from '@/types/summary';
import { formatterFor } from '@/utils/formatter';
import { dayAround, splitByDay } from '@/utils/history-days';
import { Pace } from '@/utils/pace';

import type { Context } from '../context';
import { readEntryBatches } from './entry-batches';
import { readNaming } from './naming';
import {
  describeDay,
  describeEntry,
  describeFigures,
  describeJournalEntry,
  describeRange,
  hourMarks,
  type Writing,
} from './page-parts';
import { PAGE_TEMPLATE } from './page-template';
import { journalEntries } from '../database/schema';
import { getGroup } from '../members/group.service';
import { readSelection } from '../stats/selection';
import { getFrontTotals } from '../stats/stats.service';

/** More strips than a year's would be pages that nobody reads. The totals cover the whole range. */
const MOST_DAYS = 366;

/** The journal entries of a range, the latest first. One without a title goes by its first words. */
export function listJournalChoices(
  { db }: Context,
  { from, to }: Pick<SummaryRequest, 'from' | 'to'>,
): Promise<JournalChoice[]> {
  const { id, memberId, createdAt } = journalEntries;
  const title = sql<string>`iif(title != '', title, body)`;
  return db.read(({ orm }) =>
    orm
      .select({ id, title, memberId, createdAt })
      .from(journalEntries)
      .where(and(from === null ? undefined : gte(createdAt, from), lt(createdAt, to)))
      .orderBy(sql`${createdAt} DESC`),
  );
}

function firstStripDay(from: Instant, end: Instant): Instant {
  const midday = dayAround(end - 1).from + DAY / 2;
  return Math.max(from, dayAround(midday - (MOST_DAYS - 1) * DAY).from);
}

/** The summary as one HTML page that needs nothing else. It is previewed and printed as it is. */
export async function writeSummaryPage(context: Context, request: SummaryRequest): Promise<string> {
  const { db } = context;
  const { t } = i18n;
  const pace = new Pace();
  const format = formatterFor(i18n.language);
  const naming = await readNaming(context, request.initials);
  const totals = await getFrontTotals(context, request);
  const selection = await db.read((session) => readSelection(session, request, context.now()));
  const range = { from: totals.range.from, to: Math.min(totals.range.to, selection.now) };
  const writing: Writing = { naming, format, request, range };

  const stripped = { from: firstStripDay(range.from, range.to), to: range.to };
  const needed = request.statuses || request.notes ? range : stripped;
  const onStrips: ShownEntry[] = [];
  const entries: ReturnType<typeof describeEntry>[] = [];
  for await (const batch of readEntryBatches(db, { ...selection, range: needed }, pace)) {
    await pace.each(batch, (entry) => {
      const endAt = Math.min(entry.endAt ?? range.to, range.to);
      const startAt = Math.max(entry.startAt, stripped.from);
      if (startAt < endAt) onStrips.push({ ...entry, startAt, endAt });
      if ((request.statuses && entry.status) || (request.notes && entry.notes)) {
        entries.push(describeEntry(entry, writing));
      }
    });
  }
  const days = [];
  for (const day of splitByDay(onStrips, stripped, range.to)) {
    days.push(describeDay(day, writing));
    await pace.breathe();
  }
  const journal = await db.read(({ orm }) =>
    orm
      .select()
      .from(journalEntries)
      .where(sql`id IN (SELECT value FROM json_each(${JSON.stringify(request.journalIds)}))`)
      .orderBy(journalEntries.createdAt),
  );
  const group = request.groupId ? await getGroup(context, request.groupId) : null;

  return Mustache.render(PAGE_TEMPLATE, {
    language: i18n.language,
    words: t('summary.page', { returnObjects: true }),
    range: describeRange(range, format),
    remarks: [
      group && t('summary.remarks.group', { name: naming.screen(group.name) }),
      request.withoutCustomFronts && t('summary.remarks.withoutCustomFronts'),
      stripped.from > range.from && t('summary.remarks.lastDays', { total: MOST_DAYS }),
    ].filter(Boolean),
    ...describeFigures(totals, writing),
    hours: hourMarks(format),
    days,
    entries,
    journal: await pace.map(journal, (entry) => describeJournalEntry(entry, writing)),
  });
}
