// Turns records into the plain text and numbers that page-template.ts lays out.
import { i18n } from '@/locales/i18n';
import type { ShownEntry } from '@/types/front';
import type { HistoryDay } from '@/types/history';
import type { Instant, JournalEntry, TimeRange } from '@/types/model';
import type { FrontTotals } from '@/types/stats';
import type { SummaryRequest } from '@/types/summary';
import { inkOn } from '@/utils/color';
import { layOutStrip, stripPaths } from '@/utils/day-strip';
import type { Formatter } from '@/utils/formatter';
import { dayAround } from '@/utils/history-days';
import { plainText, spoilerStandIn } from '@/utils/markdown/plain-text';
import { replaceSpoilers } from '@/utils/markdown/spoilers';
import { NOT_SURE_ID } from '@/utils/not-sure';
import { shownStatus } from '@/utils/shown-status';
import { withSharePercents, writeTime, writeTotal } from '@/utils/stats-figures';

import type { Naming } from './naming';

export type Writing = {
  naming: Naming;
  format: Formatter;
  request: SummaryRequest;
  range: TimeRange;
};

/** The width of a day that each character of a label needs, so that it fits its block. */
const ROOM_PER_CHARACTER = 0.014;
/** Longer than any text that SQLite can hold. */
const UNCUT = 2 ** 30;
const DAY_NAME = { weekday: 'short', month: 'short', day: 'numeric' } as const;

const span = (from: string, to: string): string => i18n.t('history.span', { from, to });
const wholeText = (text: string, { screen }: Naming): string => screen(plainText(text, UNCUT));

/** A side of the range that is not a midnight has its time too. */
export function describeRange({ from, to }: TimeRange, format: Formatter): string {
  const isMidnight = (at: Instant): boolean => dayAround(at).from === at;
  const first = isMidnight(from) ? format.date(from) : format.dateTime(from);
  const last = isMidnight(to) ? format.date(to - 1) : format.dateTime(to);
  return first === last ? first : span(first, last);
}

export function describeFigures(totals: FrontTotals, { naming, format }: Writing): object {
  const { t } = i18n;
  const nameOf = (memberId: string): object => {
    const named = naming.of(memberId);
    if (!named) return {};
    const { name, initials, color } = named;
    return { name: name === initials ? '' : name, initials, color, ink: inkOn(color) };
  };
  const members = withSharePercents(totals.members).map((total) => ({
    ...nameOf(total.memberId),
    ...writeTotal(format, total),
  }));
  const { notSureMs } = totals;
  const notSure =
    notSureMs === null ? [] : [{ ...nameOf(NOT_SURE_ID), time: writeTime(format, notSureMs) }];
  return {
    figures: [
      { label: t('stats.tracked'), value: format.hours(totals.trackedMs) },
      { label: t('stats.untracked'), value: format.hours(totals.untrackedMs) },
      { label: t('stats.switches'), value: format.number(totals.switches) },
    ],
    members: [...members, ...notSure],
  };
}

export function hourMarks(format: Formatter): string[] {
  // Any day will do on which no country changes its clocks.
  return [0, 6, 12, 18].map((hour) => format.time(new Date(2021, 0, 12, hour).getTime()));
}

/** Blocks that have room carry initials, so that a print without colour can still be read. */
export function describeDay(day: HistoryDay, { naming, format, range }: Writing): object {
  const blocks = layOutStrip(day.entries, day, range.to);
  const percent = (fraction: number): string => (fraction * 100).toFixed(1);
  const labels = blocks.flatMap(({ memberId, color, left, width, top, height }) => {
    const text = naming.of(memberId)?.initials ?? '';
    if (height < 0.5 || width < (text.length + 0.5) * ROOM_PER_CHARACTER) return [];
    return { text, x: percent(left + width / 2), y: percent(top + height / 2), ink: inkOn(color) };
  });
  const names = new Set(blocks.map(({ memberId }) => naming.of(memberId)?.name));
  const length = day.to - day.from;
  const [from, to] = [Math.max(day.from, range.from), Math.min(day.to, range.to)];
  return {
    date: format.parts(day.from, DAY_NAME),
    spoken: [...names].join(', ') || i18n.t('history.calendar.nothing'),
    // What lies outside the range must not look like untracked time.
    covered: { x: percent((from - day.from) / length), width: percent((to - from) / length) },
    paths: stripPaths(blocks),
    labels,
  };
}

export function describeEntry(entry: ShownEntry, { naming, format, request }: Writing): object {
  const { startAt, endAt, status, notes } = entry;
  const date = format.date(startAt);
  const end = (at: Instant): string =>
    format.date(at) === date ? format.time(at) : format.dateTime(at);
  return {
    name: naming.of(entry.memberId)?.name,
    when: span(format.dateTime(startAt), endAt === null ? i18n.t('history.now') : end(endAt)),
    status: request.statuses && status && naming.screen(shownStatus(status)),
    notes: request.notes && notes && wholeText(notes, naming),
  };
}

export function describeJournalEntry(entry: JournalEntry, { naming, format }: Writing): object {
  return {
    title: naming.screen(replaceSpoilers(entry.title, spoilerStandIn())),
    byline: [format.dateTime(entry.createdAt), naming.of(entry.memberId)?.name]
      .filter(Boolean)
      .join(' · '),
    body: wholeText(entry.body, naming),
  };
}
