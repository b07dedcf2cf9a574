import { and, desc, eq, lt, sql } from 'drizzle-orm';

import { MINUTE } from '@/constants/time';
import type { Instant } from '@/types/model';

import type { Context } from '../context';
import type { Session } from '../database/database';
import { frontEntries, members, notes, polls } from '../database/schema';
import { waitsFor } from '../together/note-waiting';
import { awaitsVoteOf } from '../together/poll.service';

/** A shorter break, such as a mistaken tap, does not hide the absence before it. */
const SHORTEST_ABSENCE = MINUTE;

export type Absence = {
  memberId: string;
  lastHereAt: Instant;
  /** Who fronted from then until the member came back, the latest first. */
  otherIds: string[];
};

/** Walks back from the running entry, through any that lead up to it, to the first real break. */
async function findBreak(
  { orm }: Session,
  memberId: string,
): Promise<{ lastHereAt: Instant; backAt: Instant } | null> {
  for (let backAt = Number.MAX_SAFE_INTEGER; ;) {
    const [entry] = await orm
      .select({ startAt: frontEntries.startAt, endAt: frontEntries.endAt })
      .from(frontEntries)
      .where(and(eq(frontEntries.memberId, memberId), lt(frontEntries.startAt, backAt)))
      .orderBy(desc(frontEntries.startAt))
      .limit(1);
    if (!entry) return null;
    if (entry.endAt !== null && backAt - entry.endAt >= SHORTEST_ABSENCE)
      return { lastHereAt: entry.endAt, backAt };
    backAt = entry.startAt;
  }
}

async function readAbsence(session: Session, memberId: string): Promise<Absence | null> {
  const away = await findBreak(session, memberId);
  if (!away) return null;
  // One look into the index for each member, so a year away costs no more than an hour.
  const until = sql`(SELECT coalesce(end_at, ${away.backAt}) FROM front_entries
    WHERE member_id = members.id AND start_at < ${away.backAt} ORDER BY start_at DESC LIMIT 1)`;
  const others = await session.orm
    .select({ id: members.id })
    .from(members)
    .where(sql`${until} > ${away.lastHereAt}`)
    .orderBy(desc(until));
  return { memberId, lastHereAt: away.lastHereAt, otherIds: others.map(({ id }) => id) };
}

/** The member's latest time away, ended or not. Null if they have not been here before. */
export function getAbsence({ db }: Context, memberId: string | null): Promise<Absence | null> {
  return db.read(async (session) => (memberId === null ? null : readAbsence(session, memberId)));
}

/** That of the fronting member who came last and has been here before. */
export function getReturningAbsence({ db }: Context): Promise<Absence | null> {
  return db.read(async (session) => {
    const fronters = await session.rows<[string]>(
      `SELECT member_id FROM front_entries INDEXED BY front_entries_open
       CROSS JOIN members ON members.id = member_id
       WHERE end_at IS NULL AND NOT is_custom_front ORDER BY start_at DESC, is_primary DESC`,
    );
    for (const [memberId] of fronters) {
      const absence = await readAbsence(session, memberId);
      if (absence) return absence;
    }
    return null;
  });
}

/** What still waits for a member from before the catch-up begins. */
export function countWaitingBefore(
  { db }: Context,
  memberId: string | null,
  since: Instant,
): Promise<{ notes: number; polls: number }> {
  return db.read(async ({ orm }) => ({
    notes: await orm.$count(notes, and(lt(notes.createdAt, since), waitsFor(memberId))),
    polls: await orm.$count(polls, and(lt(polls.createdAt, since), awaitsVoteOf(memberId))),
  }));
}
