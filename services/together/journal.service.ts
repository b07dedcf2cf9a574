import { endOfDay } from 'date-fns/endOfDay';
import { and, eq, lte } from 'drizzle-orm';

import type { Instant, JournalEntry } from '@/types/model';
import type { Page } from '@/types/page';
import { AppError } from '@/utils/app-error';

import type { Context } from '../context';
import { previewOf } from './preview';
import type { Session } from '../database/database';
import { journalEntries } from '../database/schema';
import { forgetDraftsOf } from '../drafts/draft.service';
import { type Cursor, descendingBy, toPage } from '../records/paging';
import { found, memberOrNobody } from '../records/queries';

/** `createdAt` is the entry's date, which its writer can choose. */
export type JournalInput = Pick<JournalEntry, 'title' | 'body' | 'memberId' | 'createdAt'>;
export type JournalSummary = Omit<JournalEntry, 'body' | 'updatedAt'> & { excerpt: string };
/** `day` is any time on the latest day to list. */
export type JournalFilter = { authorId: string | null; day: Instant | null };

const PAGING = descendingBy(journalEntries.createdAt);

/** The latest date first. */
export async function listJournal(
  { db }: Context,
  { authorId, day }: JournalFilter,
  cursor: Cursor | null,
): Promise<Page<JournalSummary, Cursor>> {
  const { id, title, memberId, createdAt } = journalEntries;
  const excerpt = previewOf(journalEntries.body);
  const rows = await db.read(({ orm }) =>
    orm
      .select({ item: { id, title, memberId, createdAt, excerpt }, position: PAGING.position })
      .from(journalEntries)
      .where(
        and(
          PAGING.after(cursor),
          authorId === null ? undefined : eq(memberId, authorId),
          day === null ? undefined : lte(createdAt, endOfDay(day).getTime()),
        ),
      )
      .orderBy(...PAGING.order)
      .limit(PAGING.limit),
  );
  return toPage(rows);
}

async function readEntry({ orm }: Session, id: string): Promise<JournalEntry> {
  return found(await orm.select().from(journalEntries).where(eq(journalEntries.id, id)));
}

export function getJournalEntry({ db }: Context, id: string): Promise<JournalEntry> {
  return db.read((session) => readEntry(session, id));
}

/** Either is enough: finding a title should never stand between someone and writing. */
export function checkJournalText({ title, body }: Pick<JournalEntry, 'title' | 'body'>): void {
  if (!title.trim() && !body.trim()) throw new AppError('journal.errors.empty');
}

/** A slip in the year would hold an entry at the top for good. An imported date may stay. */
export function checkJournalDate(date: Instant, now: Instant, before?: Instant): void {
  if (date !== before && date > endOfDay(now).getTime())
    throw new AppError('journal.errors.future');
}

/** Creates the entry when `entryId` is null. */
export function saveJournalEntry(
  { db, newId, now }: Context,
  entryId: string | null,
  input: JournalInput,
): Promise<string> {
  return db.write(async (session) => {
    const before = entryId ? await readEntry(session, entryId) : null;
    checkJournalText(input);
    checkJournalDate(input.createdAt, now(), before?.createdAt);
    const id = entryId ?? newId();
    const fields = {
      title: input.title.trim(),
      body: input.body.trim(),
      memberId: memberOrNobody(input.memberId),
      createdAt: input.createdAt,
      updatedAt: now(),
    };
    await session.orm
      .insert(journalEntries)
      .values({ id, ...fields })
      .onConflictDoUpdate({ target: journalEntries.id, set: fields });
    return id;
  });
}

export function deleteJournalEntry({ db }: Context, id: string): Promise<void> {
  return db.write(async (session) => {
    await session.orm.delete(journalEntries).where(eq(journalEntries.id, id));
    await forgetDraftsOf(session, id);
  });
}
