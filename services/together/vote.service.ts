import { and, eq, type SQL } from 'drizzle-orm';

import type { Poll } from '@/types/model';
import { AppError } from '@/utils/app-error';
import { textOrNull } from '@/utils/text';

import type { Context } from '../context';
import { readPoll } from './poll.service';
import type { Session } from '../database/database';
import { members, pollVotes } from '../database/schema';
import { found } from '../records/queries';

function isVoteOf(pollId: string, memberId: string): SQL | undefined {
  return and(eq(pollVotes.pollId, pollId), eq(pollVotes.memberId, memberId));
}

async function readOpenPoll(session: Session, pollId: string): Promise<Poll> {
  const poll = await readPoll(session, pollId);
  if (poll.closed) throw new AppError('polls.errors.closed');
  return poll;
}

/** Sets or moves the member's vote, whose comment goes along. A null `optionId` takes it back. */
export function castVote(
  { db }: Context,
  pollId: string,
  memberId: string,
  optionId: string | null,
): Promise<void> {
  return db.write(async (session) => {
    const { orm } = session;
    const poll = await readOpenPoll(session, pollId);
    if (optionId === null) {
      await orm.delete(pollVotes).where(isVoteOf(pollId, memberId));
      return;
    }
    found(poll.options.filter(({ id }) => id === optionId));
    const voter = found(await orm.select().from(members).where(eq(members.id, memberId)));
    if (voter.isCustomFront) throw new AppError('polls.errors.customFront');
    await orm
      .insert(pollVotes)
      .values({ pollId, memberId, optionId })
      .onConflictDoUpdate({ target: [pollVotes.pollId, pollVotes.memberId], set: { optionId } });
  });
}

/** Blank text removes the comment. */
export function commentOnVote(
  { db }: Context,
  pollId: string,
  memberId: string,
  text: string,
): Promise<void> {
  return db.write(async (session) => {
    await readOpenPoll(session, pollId);
    const change = session.orm.update(pollVotes).set({ comment: textOrNull(text) });
    found(await change.where(isVoteOf(pollId, memberId)).returning());
  });
}
