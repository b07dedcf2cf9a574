import { eq } from 'drizzle-orm';

import type { Member } from '@/types/model';
import { AppError } from '@/utils/app-error';

import type { Context } from '../context';
import { readMember } from './member.service';
import { mergeProfiles } from './merge-profiles';
import { readOverlappingRuns, writeJoinedRuns } from './overlap.service';
import { removeUnusedPhotos } from './photo.service';
import { withSnapshot } from '../backups/snapshot.service';
import type { Session } from '../database/database';
import { members } from '../database/schema';
import { forgetDraftsOf, redirectDrafts } from '../drafts/draft.service';
import { forgetFrontUndo } from '../front/front-undo';
import { moveLinks } from '../records/import-links.service';
import { findColumns, RECORDS } from '../records/registry';
import { settleNotesTo } from '../together/note.service';

/** Every column that names a member. */
export const MEMBER_COLUMNS = findColumns(({ target }) => target === RECORDS.members.table);

export async function countFrontEntries({ db }: Context, memberId: string): Promise<number> {
  const [row] = await db.read(({ rows }) =>
    rows<[number]>('SELECT count(*) FROM front_entries WHERE member_id = ?', [memberId]),
  );
  return row?.[0] ?? 0;
}

async function removeMember(session: Session, member: Member): Promise<string | null> {
  await forgetDraftsOf(session, member.id);
  // It can hold the notes of an entry of theirs.
  await forgetFrontUndo(session);
  await session.orm.delete(members).where(eq(members.id, member.id));
  return member.photoUri;
}

/** Their history, votes and places in groups go with them; what they wrote stays, with no author. */
export async function deleteMember(context: Context, memberId: string): Promise<void> {
  const photo = await withSnapshot(context, { reason: 'deletion' }, () =>
    context.db.write(async (session) => {
      await settleNotesTo(session, memberId);
      return removeMember(session, await readMember(session, memberId));
    }),
  );
  await removeUnusedPhotos(context, [photo]);
}

/** How many of their entries a merge of these members would join. */
export async function countOverlapsBetween({ db }: Context, memberIds: string[]): Promise<number> {
  return (await db.read((session) => readOverlappingRuns(session, memberIds))).flat().length;
}

/** Where both voted, the vote of the one who stays stands, with the comments of both. */
async function joinVoteComments({ rows }: Session, fromId: string, intoId: string): Promise<void> {
  await rows(
    `UPDATE poll_votes SET comment = coalesce(poll_votes.comment || char(10, 10), '') || other.comment
     FROM poll_votes other
     WHERE poll_votes.member_id = ? AND other.member_id = ? AND other.poll_id = poll_votes.poll_id
       AND other.comment IS NOT NULL AND other.comment IS NOT poll_votes.comment`,
    [intoId, fromId],
  );
}

/** Moves everything of one member to another, who stays, and joins the entries that then overlap. */
export async function mergeMembers(
  context: Context,
  fromId: string,
  intoId: string,
): Promise<void> {
  if (fromId === intoId) throw new AppError('members.merge.same');
  const photo = await withSnapshot(context, { reason: 'merge' }, () =>
    context.db.write(async (session) => {
      const from = await readMember(session, fromId);
      const into = await readMember(session, intoId);
      // Before the entries move, since one member cannot have two that are running.
      await writeJoinedRuns(
        session,
        await readOverlappingRuns(session, [intoId, fromId]),
        context.newId,
      );
      await joinVoteComments(session, fromId, intoId);
      await moveLinks(session, 'members', [[fromId, intoId]]);
      await redirectDrafts(session, fromId, intoId);
      for (const { table, column } of MEMBER_COLUMNS) {
        // Where both have a vote, a read mark or a place in a group, that of the one who stays wins.
        await session.rows(`UPDATE OR IGNORE ${table} SET ${column} = ? WHERE ${column} = ?`, [
          intoId,
          fromId,
        ]);
      }
      const { id: _, ...profile } = mergeProfiles(into, from);
      await session.orm.update(members).set(profile).where(eq(members.id, intoId));
      return removeMember(session, from);
    }),
  );
  await removeUnusedPhotos(context, [photo]);
}
