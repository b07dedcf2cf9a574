import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import { POLL_OPTIONS } from '@/constants/limits';
import type { Poll } from '@/types/model';
import type { Page } from '@/types/page';
import { AppError } from '@/utils/app-error';
import { requireText } from '@/utils/length-rules';
import { textOrNull } from '@/utils/text';

import type { Context } from '../context';
import type { Session } from '../database/database';
import { pollOptions, polls, pollVotes } from '../database/schema';
import { forgetDraftsOf } from '../drafts/draft.service';
import { type Cursor, descendingBy, toPage } from '../records/paging';
import { found } from '../records/queries';

/** An option without an id is new. */
export type OptionInput = { id: string | null; label: string };
export type PollInput = { question: string; description?: string; options: OptionInput[] };
export type PollSummary = Omit<Poll, 'options' | 'votes'> & {
  voteCount: number;
  awaitsVote: boolean;
};

const PAGING = descendingBy(sql`NOT closed`, polls.createdAt);

/** Whether a poll is open and lacks the vote of this member, who can vote. */
export function awaitsVoteOf(memberId: string | null): SQL {
  return sql`(NOT polls.closed
    AND EXISTS (SELECT 1 FROM members WHERE members.id = ${memberId} AND NOT is_custom_front)
    AND NOT EXISTS (SELECT 1 FROM poll_votes WHERE poll_id = polls.id AND member_id = ${memberId}))`;
}

/** Open polls first, then the newest. */
export async function listPolls(
  { db }: Context,
  voterId: string | null,
  cursor: Cursor | null,
): Promise<Page<PollSummary, Cursor>> {
  const voteCount = sql<number>`(SELECT count(*) FROM poll_votes WHERE poll_id = polls.id)`;
  const awaitsVote = awaitsVoteOf(voterId).mapWith(Boolean);
  const rows = await db.read(({ orm }) =>
    orm
      .select({
        item: { ...getTableColumns(polls), voteCount, awaitsVote },
        position: PAGING.position,
      })
      .from(polls)
      .where(PAGING.after(cursor))
      .orderBy(...PAGING.order)
      .limit(PAGING.limit),
  );
  return toPage(rows);
}

export async function readPoll({ orm }: Session, id: string): Promise<Poll> {
  const poll = found(await orm.select().from(polls).where(eq(polls.id, id)));
  const options = await orm
    .select({ id: pollOptions.id, label: pollOptions.label })
    .from(pollOptions)
    .where(eq(pollOptions.pollId, id))
    .orderBy(pollOptions.order);
  const votes = await orm
    .select({
      memberId: pollVotes.memberId,
      optionId: pollVotes.optionId,
      comment: pollVotes.comment,
    })
    .from(pollVotes)
    .where(eq(pollVotes.pollId, id));
  return { ...poll, options, votes };
}

export function getPoll({ db }: Context, id: string): Promise<Poll> {
  return db.read((session) => readPoll(session, id));
}

/** How many options a poll may have. An imported one may keep the number that it came with. */
export function optionLimits(before: Poll | null): { min: number; max: number } {
  const count = before?.options.length ?? POLL_OPTIONS.min;
  return { min: Math.min(POLL_OPTIONS.min, count), max: Math.max(POLL_OPTIONS.max, count) };
}

/** The place of the first option that reads like another, or -1. Imported twins may stay. */
export function findTwinOption(options: OptionInput[], before: Poll | null): number {
  const wordsOf = ({ label }: OptionInput): string => label.trim().toLowerCase();
  const isAsStored = (option: OptionInput): boolean =>
    before?.options.some((old) => old.id === option.id && wordsOf(old) === wordsOf(option)) ??
    false;
  return options.findIndex(
    (option, index) =>
      wordsOf(option) !== '' &&
      !isAsStored(option) &&
      options.some(
        (other, at) => wordsOf(other) === wordsOf(option) && (at < index || isAsStored(other)),
      ),
  );
}

function checkOptions(options: OptionInput[], before: Poll | null): void {
  const limits = optionLimits(before);
  if (options.length < limits.min || options.length > limits.max)
    throw new AppError('polls.errors.optionCount', limits);
  if (findTwinOption(options, before) >= 0) throw new AppError('polls.errors.twinOption');
  const spell = (list: OptionInput[]): string =>
    JSON.stringify(list.map(({ id, label }) => [id, label.trim()]));
  if (before?.closed && spell(options) !== spell(before.options))
    throw new AppError('polls.errors.closedOptions');
}

/** Creates the poll when `pollId` is null. Votes stay with the options that stay. */
export function savePoll(
  { db, newId, now }: Context,
  pollId: string | null,
  input: PollInput,
): Promise<string> {
  return db.write(async (session) => {
    const before = pollId ? await readPoll(session, pollId) : null;
    const id = pollId ?? newId();
    const words = {
      question: requireText(input.question),
      description: textOrNull(input.description),
    };
    checkOptions(input.options, before);
    const ownIds = new Set<string | null>(before?.options.map((option) => option.id));
    const options = JSON.stringify(
      input.options.map((option) => [
        ownIds.has(option.id) ? option.id : newId(),
        requireText(option.label),
      ]),
    );

    await session.orm
      .insert(polls)
      .values({ id, ...words, createdAt: now() })
      .onConflictDoUpdate({ target: polls.id, set: words });
    await session.rows(
      'DELETE FROM poll_options WHERE poll_id = ? AND id NOT IN (SELECT value->>0 FROM json_each(?))',
      [id, options],
    );
    // SQLite needs the WHERE to tell an upsert's ON from a join's.
    await session.rows(
      `INSERT INTO poll_options (id, poll_id, label, "order")
       SELECT value->>0, ?, value->>1, key FROM json_each(?) WHERE true
       ON CONFLICT (id) DO UPDATE SET label = excluded.label, "order" = excluded."order"`,
      [id, options],
    );
    return id;
  });
}

export function setPollClosed({ db }: Context, id: string, closed: boolean): Promise<void> {
  return db.write(async ({ orm }) => {
    found(await orm.update(polls).set({ closed }).where(eq(polls.id, id)).returning());
  });
}

export function deletePoll({ db }: Context, id: string): Promise<void> {
  return db.write(async (session) => {
    await session.orm.delete(polls).where(eq(polls.id, id));
    await forgetDraftsOf(session, id);
  });
}
