import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import { MAX_LENGTH } from '@/constants/limits';
import type { Note } from '@/types/model';
import type { Page } from '@/types/page';
import { requireText } from '@/utils/length-rules';

import type { Context } from '../context';
import { waitsFor } from './note-waiting';
import type { Session } from '../database/database';
import { noteReads, notes } from '../database/schema';
import { forgetDraftsOf } from '../drafts/draft.service';
import { type Cursor, descendingBy, toPage } from '../records/paging';
import { asList, found, memberOrNobody } from '../records/queries';

export type NoteInput = Pick<Note, 'authorId' | 'toMemberId' | 'body'>;
export type NoteFilter = {
  readerId: string | null;
  unreadOnly: boolean;
  fromId?: string;
  toId?: string;
  noteId?: string;
};
export type BoardNote = Note & { isUnread: boolean };

const PAGING = descendingBy(notes.pinned, notes.createdAt);
const NOTE = {
  ...getTableColumns(notes),
  readBy: asList<string>(
    sql`(SELECT json_group_array(member_id) FROM note_reads WHERE note_id = notes.id)`,
  ),
};

/** Pinned notes first, then the newest. */
export async function listNotes(
  { db }: Context,
  { readerId, unreadOnly, fromId, toId, noteId }: NoteFilter,
  cursor: Cursor | null,
): Promise<Page<BoardNote, Cursor>> {
  const item = { ...NOTE, isUnread: sql`${waitsFor(readerId)}`.mapWith(Boolean) };
  const rows = await db.read(({ orm }) =>
    orm
      .select({ item, position: PAGING.position })
      .from(notes)
      .where(
        and(
          PAGING.after(cursor),
          unreadOnly ? waitsFor(readerId) : undefined,
          fromId ? eq(notes.authorId, fromId) : undefined,
          toId ? eq(notes.toMemberId, toId) : undefined,
          noteId ? eq(notes.id, noteId) : undefined,
        ),
      )
      .orderBy(...PAGING.order)
      .limit(PAGING.limit),
  );
  return toPage(rows);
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
    const hasNewWords = before?.body.trim() !== fields.body;
    const settled = hasNewWords || input.toMemberId !== null ? false : undefined;
    await session.orm
      .insert(notes)
      .values({ id, createdAt: now(), ...fields })
      .onConflictDoUpdate({ target: notes.id, set: { ...fields, settled } });
    if (hasNewWords) await session.orm.delete(noteReads).where(eq(noteReads.noteId, id));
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
    if (!isRead)
      await session.orm.update(notes).set({ settled: false }).where(eq(notes.id, noteId));
  });
}

export function markAllNotesRead({ db }: Context, memberId: string): Promise<void> {
  return db.write(async ({ orm }) => {
    await orm
      .insert(noteReads)
      .select(sql`SELECT id, ${memberId} FROM notes WHERE ${waitsFor(memberId)}`);
  });
}

/**
 * Before a member is deleted. Their notes become notes to everyone, and those that they had read
 * must not start waiting again.
 */
export async function settleNotesTo({ rows }: Session, memberId: string): Promise<void> {
  await rows(
    `UPDATE notes SET settled = true WHERE to_member_id = ?
     AND EXISTS (SELECT 1 FROM note_reads WHERE note_id = notes.id AND member_id = to_member_id)`,
    [memberId],
  );
}

export function deleteNote({ db }: Context, id: string): Promise<void> {
  return db.write(async (session) => {
    await session.orm.delete(notes).where(eq(notes.id, id));
    await forgetDraftsOf(session, id);
  });
}
