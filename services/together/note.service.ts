import { and, eq, getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { MAX_LENGTH } from '@/constants/limits';
import type { Note } from '@/types/model';
import type { Page } from '@/types/page';
import { requireText } from '@/utils/length-rules';

import type { Context } from '../context';
import type { Session } from '../database/database';
import { frontEntries, noteReads, notes } from '../database/schema';
import { forgetDraftsOf } from '../drafts/draft.service';
import { type Cursor, descendingBy, toPage } from '../records/paging';
import { asList, found, memberOrNobody } from '../records/queries';

export type NoteInput = Pick<Note, 'authorId' | 'toMemberId' | 'body'>;
export type NoteFilter = { readerId: string | null; unreadOnly: boolean };
export type BoardNote = Note & { isUnread: boolean };
export type UnreadCount = { memberId: string; count: number };

const PAGING = descendingBy(notes.pinned, notes.createdAt);
const NOTE = {
  ...getTableColumns(notes),
  readBy: asList<string>(
    sql`(SELECT json_group_array(member_id) FROM note_reads WHERE note_id = notes.id)`,
  ),
};

/**
 * Whether a note is waiting for a reader. One to everyone waits for all but its author and
 * custom fronts; one that a member addressed to themselves does wait, as a reminder.
 */
function waitsFor(reader: SQLWrapper | string | null): SQL {
  return sql`(EXISTS (SELECT 1 FROM members WHERE members.id = ${reader}
      AND (notes.to_member_id = members.id OR (notes.to_member_id IS NULL
        AND notes.author_id IS NOT members.id AND NOT members.is_custom_front)))
    AND NOT EXISTS (SELECT 1 FROM note_reads
      WHERE note_reads.note_id = notes.id AND note_reads.member_id = ${reader}))`;
}

/** Pinned notes first, then the newest. */
export async function listNotes(
  { db }: Context,
  { readerId, unreadOnly }: NoteFilter,
  cursor: Cursor | null,
): Promise<Page<BoardNote, Cursor>> {
  const item = { ...NOTE, isUnread: waitsFor(readerId).mapWith(Boolean) };
  const rows = await db.read(({ orm }) =>
    orm
      .select({ item, position: PAGING.position })
      .from(notes)
      .where(and(PAGING.after(cursor), unreadOnly ? waitsFor(readerId) : undefined))
      .orderBy(...PAGING.order)
      .limit(PAGING.limit),
  );
  return toPage(rows);
}

/** Those who are fronting and have notes waiting, the primary fronter first. */
export async function countUnreadOfFronters({ db }: Context): Promise<UnreadCount[]> {
  const waiting = waitsFor(sql`front_entries.member_id`);
  const rows = await db.read(({ orm }) =>
    orm
      .select({
        memberId: frontEntries.memberId,
        count: sql<number>`(SELECT count(*) FROM notes WHERE ${waiting})`,
      })
      .from(frontEntries)
      .where(sql`end_at IS NULL`)
      .orderBy(sql`is_primary DESC, start_at`),
  );
  return rows.filter(({ count }) => count > 0);
}

async function readNote({ orm }: Session, id: string): Promise<Note> {
  return found(await orm.select(NOTE).from(notes).where(eq(notes.id, id)));
}

export function getNote({ db }: Context, id: string): Promise<Note> {
  return db.read((session) => readNote(session, id));
}

/** Creates the note when `noteId` is null. New words make it unread again, so nobody misses them. */
export function saveNote(
  { db, newId, now }: Context,
  noteId: string | null,
  input: NoteInput,
): Promise<string> {
  return db.write(async (session) => {
    const before = noteId ? await readNote(session, noteId) : null;
    const id = noteId ?? newId();
    const fields = {
      body: requireText(input.body, MAX_LENGTH.note, before?.body),
      authorId: memberOrNobody(input.authorId),
      toMemberId: memberOrNobody(input.toMemberId),
    };
    await session.orm
      .insert(notes)
      .values({ id, createdAt: now(), ...fields })
      .onConflictDoUpdate({ target: notes.id, set: fields });
    if (before && before.body.trim() !== fields.body) {
      await session.orm.delete(noteReads).where(eq(noteReads.noteId, id));
    }
    return id;
  });
}

export function setNotePinned({ db }: Context, id: string, pinned: boolean): Promise<void> {
  return db.write(async ({ orm }) => {
    found(await orm.update(notes).set({ pinned }).where(eq(notes.id, id)).returning());
  });
}

export function setNoteRead(
  { db }: Context,
  noteId: string,
  memberId: string,
  isRead: boolean,
): Promise<void> {
  return db.write(async (session) => {
    await readNote(session, noteId);
    await session.rows(
      isRead
        ? 'INSERT OR IGNORE INTO note_reads (note_id, member_id) VALUES (?, ?)'
        : 'DELETE FROM note_reads WHERE note_id = ? AND member_id = ?',
      [noteId, memberId],
    );
  });
}

export function markAllNotesRead({ db }: Context, memberId: string): Promise<void> {
  return db.write(async ({ orm }) => {
    await orm
      .insert(noteReads)
      .select(sql`SELECT id, ${memberId} FROM notes WHERE ${waitsFor(memberId)}`);
  });
}

export function deleteNote({ db }: Context, id: string): Promise<void> {
  return db.write(async (session) => {
    await session.orm.delete(notes).where(eq(notes.id, id));
    await forgetDraftsOf(session, id);
  });
}
