import { strToU8 } from 'fflate';
import { unparse } from 'papaparse';

import { MINUTE } from '@/constants/time';
import { i18n } from '@/locales/i18n';
import type { ShownEntry } from '@/types/front';
import type { Instant } from '@/types/model';
import type { SummaryRequest } from '@/types/summary';
import { spoilerStandIn } from '@/utils/markdown/plain-text';
import { replaceSpoilers } from '@/utils/markdown/spoilers';
import { minuteOf } from '@/utils/minutes';
import { Pace } from '@/utils/pace';
import { shownStatus } from '@/utils/shown-status';

import type { Context } from '../context';
import { readEntryBatches } from './entry-batches';
import { readNaming } from './naming';
import { readSelection } from '../stats/selection';

/** Without it, Excel reads the file in the computer's own old encoding. */
const BYTE_ORDER_MARK = '\ufeff';
// The library's own pattern lets a formula through if the text has a second line.
const FORMULA = /^[\t\r\n]|^\s*[=+\-@＝＋－＠]/;

const toLines = (rows: (string | number)[][]): string =>
  `${unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** "2026-11-30 22:05" on the phone's clock, which spreadsheets read as a time in any language. */
function localTime(at: Instant): string {
  const shifted = new Date(at - new Date(at).getTimezoneOffset() * MINUTE);
  return shifted.toISOString().slice(0, 16).replace('T', ' ');
}

/** A row for each entry of the range, in pieces of UTF-8. */
export async function* writeHistoryCsv(
  context: Context,
  request: SummaryRequest,
): AsyncGenerator<Uint8Array> {
  const { db, now } = context;
  const naming = await readNaming(context, request.initials);
  const selection = await db.read((session) => readSelection(session, request, now()));
  const { from } = selection.range;
  const to = Math.min(selection.range.to, selection.now);
  const [primary, coFront] = [i18n.t('front.role.primary'), i18n.t('front.role.coFront')];
  const spoiler = spoilerStandIn();
  const words = (text: string | null): string =>
    text ? naming.screen(replaceSpoilers(text, spoiler)) : '';

  const cells = {
    start: (entry) => localTime(entry.startAt),
    end: (entry) => (entry.endAt === null ? '' : localTime(entry.endAt)),
    minutes: ({ startAt, endAt }) =>
      (minuteOf(Math.min(endAt ?? to, to)) - minuteOf(Math.max(startAt, from))) / MINUTE,
    name: (entry) => naming.of(entry.memberId)?.name ?? '',
    role: (entry) => (entry.isPrimary ? primary : coFront),
    status: (entry) => words(entry.status && shownStatus(entry.status)),
    notes: (entry) => words(entry.notes),
  } satisfies Record<string, (entry: ShownEntry) => string | number>;
  const columns = (Object.keys(cells) as (keyof typeof cells)[]).filter(
    (column) => (column !== 'status' || request.statuses) && (column !== 'notes' || request.notes),
  );

  const headings = columns.map((column) => i18n.t(`summary.csv.${column}`));
  yield strToU8(BYTE_ORDER_MARK + toLines([headings]));
  for await (const entries of readEntryBatches(db, selection, new Pace())) {
    if (entries.length === 0) continue;
    yield strToU8(toLines(entries.map((entry) => columns.map((column) => cells[column](entry)))));
  }
}
