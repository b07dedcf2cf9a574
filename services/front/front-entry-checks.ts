import { eq } from 'drizzle-orm';

import { MAX_LENGTH } from '@/constants/limits';
import { MINUTE } from '@/constants/time';
import { i18n } from '@/locales/i18n';
import type { ShownEntry } from '@/types/front';
import type { FrontEntry, Instant } from '@/types/model';
import { AppError } from '@/utils/app-error';
import { checkEnd, checkStart, overlaps } from '@/utils/entry-rules';
import { formatterFor } from '@/utils/formatter';
import { checkLength } from '@/utils/length-rules';
import { textOrNull } from '@/utils/text';

import { readShownEntries } from './front-rows';
import { readCurrentFront } from './front.service';
import type { Session } from '../database/database';
import { members } from '../database/schema';

/** Refuses what is wrong with an entry by itself, and tidies its text. */
export function checkAlone(entry: FrontEntry, now: Instant, before?: FrontEntry): FrontEntry {
  checkStart(entry, now, before);
  checkEnd(entry, now, before);
  const status = textOrNull(entry.status);
  checkLength(status ?? '', MAX_LENGTH.status, before?.status ?? '');
  return { ...entry, status, notes: textOrNull(entry.notes) };
}

/** The member's other entries that share some time with this one. */
function readOwnOverlaps(session: Session, entry: FrontEntry): Promise<ShownEntry[]> {
  return readShownEntries(
    session,
    `WHERE e.member_id = ? AND e.start_at < ? AND (e.end_at IS NULL OR e.end_at > ?) AND e.id <> ?
     ORDER BY e.start_at`,
    [entry.memberId, entry.endAt ?? Number.MAX_SAFE_INTEGER, entry.startAt, entry.id],
  );
}

/** Screens show whole minutes, so a start picked in the minute of an own end means that end. */
export async function clearOwnEnd(session: Session, entry: FrontEntry): Promise<FrontEntry> {
  if (entry.startAt % MINUTE !== 0) return entry;
  const limit = Math.min(entry.startAt + MINUTE, entry.endAt ?? Infinity);
  const own = await readOwnOverlaps(session, { ...entry, endAt: limit });
  const ends = own.map(({ endAt }) => endAt ?? Infinity).filter((endAt) => endAt < limit);
  return { ...entry, startAt: Math.max(entry.startAt, ...ends) };
}

function overlapError({ member: { name }, startAt, endAt }: ShownEntry): AppError {
  const { dateTime } = formatterFor(i18n.language);
  const start = dateTime(startAt);
  return endAt === null
    ? new AppError('history.errors.overlapsOpen', { name, start })
    : new AppError('history.errors.overlapsEnded', { name, start, end: dateTime(endAt) });
}

function isOpenPrimary(entry?: FrontEntry): boolean {
  return entry?.endAt === null && entry.isPrimary;
}

/**
 * Refuses an entry that clashes with the stored ones. Only a clash that it did not have `before`
 * counts, so that imported overlaps and several imported primaries stay editable.
 */
export async function checkAmongOthers(
  session: Session,
  entry: FrontEntry,
  before?: FrontEntry,
): Promise<void> {
  if ((await session.orm.$count(members, eq(members.id, entry.memberId))) === 0) {
    throw new AppError('history.errors.memberGone');
  }
  const isNew = (other: FrontEntry): boolean =>
    before?.memberId !== entry.memberId ||
    !overlaps(before, other) ||
    (entry.endAt === null && other.endAt === null);
  const clash = (await readOwnOverlaps(session, entry)).find(isNew);
  if (clash) throw overlapError(clash);

  if (isOpenPrimary(entry) && !isOpenPrimary(before)) {
    const primary = (await readCurrentFront(session)).find(isOpenPrimary);
    if (primary) throw new AppError('history.errors.secondPrimary', { name: primary.member.name });
  }
}
