import { eq } from 'drizzle-orm';

import type { Instant, Member } from '@/types/model';
import { AppError } from '@/utils/app-error';

import type { Context } from '../context';
import { readMember } from './member.service';
import { mergeProfiles } from './merge-profiles';
import { removeUnusedPhotos } from './photo.service';
import { takeSnapshot } from '../backups/snapshot.service';
import type { Session } from '../database/database';
import { members } from '../database/schema';
import { forgetDraftsOf, redirectDrafts } from '../drafts/draft.service';
import { endOpenEntry, readCurrentFront } from '../front/front.service';
import { moveMemberLinks } from '../records/import-links.service';
import { findColumns, RECORDS } from '../records/registry';

const MEMBER_COLUMNS = findColumns(({ target }) => target === RECORDS.members.table);

export async function countFrontEntries({ db }: Context, memberId: string): Promise<number> {
  const [row] = await db.read(({ rows }) =>
    rows<[number]>('SELECT count(*) FROM front_entries WHERE member_id = ?', [memberId]),
  );
  return row?.[0] ?? 0;
}

async function removeMember(session: Session, member: Member): Promise<string | null> {
  await forgetDraftsOf(session, member.id);
  await session.orm.delete(members).where(eq(members.id, member.id));
  return member.photoUri;
}

/** Their history, votes and places in groups go with them; what they wrote stays, with no author. */
export async function deleteMember(context: Context, memberId: string): Promise<void> {
  await takeSnapshot(context, 'deletion');
  const photo = await context.db.write(async (session) =>
    removeMember(session, await readMember(session, memberId)),
  );
  await removeUnusedPhotos(context, [photo]);
}

/** If both are fronting, the primary entry runs on, or else the earlier. */
async function leaveOneFronting(
  session: Session,
  memberIds: string[],
  now: Instant,
): Promise<void> {
  const [, second] = (await readCurrentFront(session)).filter(({ memberId }) =>
    memberIds.includes(memberId),
  );
  if (second) await endOpenEntry(session, second.memberId, now);
}

/** Moves everything of one member to another, who stays. */
export async function mergeMembers(
  context: Context,
  fromId: string,
  intoId: string,
): Promise<void> {
  if (fromId === intoId) throw new AppError('members.merge.same');
  await takeSnapshot(context, 'merge');
  const photo = await context.db.write(async (session) => {
    const from = await readMember(session, fromId);
    const into = await readMember(session, intoId);
    await leaveOneFronting(session, [fromId, intoId], context.now());
    await moveMemberLinks(session, fromId, intoId);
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
  });
  await removeUnusedPhotos(context, [photo]);
}
