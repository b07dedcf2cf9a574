import { PALETTE } from '@/constants/palette';
import { i18n } from '@/locales/i18n';
import type { FrontEntry, Instant } from '@/types/model';
import { AppError } from '@/utils/app-error';
import { NOT_SURE_ID } from '@/utils/not-sure';

import type { Session } from '../database/database';
import { members } from '../database/schema';

/** Why these entries cannot be stored: a member is gone, or would be fronting while archived. */
export async function findUnavailable(
  { rows }: Session,
  entries: FrontEntry[],
): Promise<AppError | null> {
  const running = entries.filter(({ endAt }) => endAt === null).map(({ memberId }) => memberId);
  for (const id of new Set(entries.map(({ memberId }) => memberId))) {
    const [member] = await rows<[string, number]>(
      'SELECT name, archived FROM members WHERE id = ?',
      [id],
    );
    if (!member) return new AppError('corrections.errors.memberGone');
    const [name, archived] = member;
    if (archived && running.includes(id)) {
      return new AppError('corrections.errors.archived', { name });
    }
  }
  return null;
}

/** Refuses entries whose members cannot have them. "Not sure who" is made here, on first use. */
export async function admitFronters(
  session: Session,
  entries: FrontEntry[],
  now: Instant,
): Promise<void> {
  if (entries.some(({ memberId }) => memberId === NOT_SURE_ID)) {
    const name = i18n.t('front.notSure.name');
    await session.orm
      .insert(members)
      .values({ id: NOT_SURE_ID, name, color: PALETTE.slate, isCustomFront: true, createdAt: now })
      .onConflictDoUpdate({ target: members.id, set: { archived: false } });
  }
  const refusal = await findUnavailable(session, entries);
  if (refusal) throw refusal;
}
