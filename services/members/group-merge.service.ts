import { eq } from 'drizzle-orm';

import { i18n } from '@/locales/i18n';
import { AppError } from '@/utils/app-error';
import { isSameName } from '@/utils/text';

import type { Context } from '../context';
import { isInBranch, readGroup, readSubgroups } from './group.service';
import { withSnapshot } from '../backups/snapshot.service';
import type { Session } from '../database/database';
import { groups } from '../database/schema';
import { forgetDraftsOf, redirectDrafts } from '../drafts/draft.service';
import { moveLinks } from '../records/import-links.service';
import { mergeFields } from '../records/merge-fields';
import { RECORDS } from '../records/registry';

async function mergePair(session: Session, fromId: string, intoId: string): Promise<void> {
  const { orm, rows } = session;
  const from = await readGroup(session, fromId);
  const into = await readGroup(session, intoId);
  const merged = mergeFields(RECORDS.groups.fields, into, from);
  const otherName = isSameName(from.name, into.name)
    ? null
    : i18n.t('common.labelAndValue', {
        label: i18n.t('members.merge.otherName'),
        value: from.name,
      });
  // Merged into one of its own subgroups, a group leaves its place to that one.
  const { parentId, order } = (await isInBranch(session, intoId, fromId)) ? from : into;
  await orm
    .update(groups)
    .set({
      ...merged,
      ...{ name: into.name, parentId: parentId === intoId ? null : parentId, order },
      color: into.color ?? from.color,
      emoji: into.emoji ?? from.emoji,
      description: [merged.description, otherName].filter(Boolean).join('\n\n') || null,
    })
    .where(eq(groups.id, intoId));

  const staying = await readSubgroups(session, intoId);
  const arriving = await readSubgroups(session, fromId);
  await orm.update(groups).set({ parentId: intoId }).where(eq(groups.parentId, fromId));
  await rows('UPDATE OR IGNORE group_members SET group_id = ? WHERE group_id = ?', [
    intoId,
    fromId,
  ]);
  await moveLinks(session, 'groups', [[fromId, intoId]]);
  await forgetDraftsOf(session, fromId);
  await redirectDrafts(session, fromId, intoId);
  await orm.delete(groups).where(eq(groups.id, fromId));

  for (const { id, name } of arriving) {
    const twin = staying.find((other) => other.id !== fromId && isSameName(other.name, name));
    if (twin) await mergePair(session, id, twin.id);
  }
}

/**
 * Moves each group's members, subgroups and description to another, which stays. Subgroups of one
 * name become one too. One snapshot comes before them all.
 */
export async function mergeGroups(
  context: Context,
  pairs: [fromId: string, intoId: string][],
): Promise<void> {
  if (pairs.some(([from, into]) => from === into)) throw new AppError('groups.merge.same');
  await withSnapshot(context, { reason: 'groupMerge' }, () =>
    context.db.write(async (session) => {
      for (const [fromId, intoId] of pairs) await mergePair(session, fromId, intoId);
    }),
  );
}
