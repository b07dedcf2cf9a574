// Settles a correction's picked times, refuses what is wrong with it, and reads what it can reach.
import { MAX_LENGTH } from '@/constants/limits';
import { MINUTE } from '@/constants/time';
import type { Correction, EntryTimes } from '@/types/front';
import type { FrontEntry, Instant, TimeRange } from '@/types/model';
import { AppError } from '@/utils/app-error';
import { checkEnd, checkStart, FOREVER, overlaps } from '@/utils/entry-rules';
import { checkLength } from '@/utils/length-rules';
import { isSameMinute } from '@/utils/minutes';
import { textOrNull } from '@/utils/text';

import type { SwitchMove } from './reshape';
import type { Scene } from './ways';
import type { Context } from '../../context';
import type { Session } from '../../database/database';
import { readEntriesWithin, requireEntry, withoutMember } from '../front-rows';
import { readPickedInstant } from '../picked-minute';

type Settled = Pick<Scene, 'subjects' | 'moves'> & { reach: TimeRange[]; edited?: FrontEntry };

/** A time that is picked at the minute which it shows already keeps its seconds. */
async function settleTimes(
  session: Session,
  picked: EntryTimes,
  before?: FrontEntry,
): Promise<EntryTimes> {
  const settle = async (at: Instant, stored: Instant | null = null): Promise<Instant> =>
    stored !== null && isSameMinute(at, stored)
      ? stored
      : readPickedInstant(session, at, before?.id);
  return {
    startAt: await settle(picked.startAt, before?.startAt),
    endAt: picked.endAt === null ? null : await settle(picked.endAt, before?.endAt),
  };
}

/** Refuses what is wrong with an entry by itself, and tidies its text. */
function checked(entry: FrontEntry, now: Instant, before?: FrontEntry): FrontEntry {
  checkStart(entry, now, before);
  checkEnd(entry, now, before);
  const status = textOrNull(entry.status);
  checkLength(status ?? '', MAX_LENGTH.status, before?.status ?? '');
  return { ...entry, status, notes: textOrNull(entry.notes) };
}

function between(a: Instant | null, b: Instant | null): TimeRange[] {
  const [one, other] = [a ?? FOREVER, b ?? FOREVER];
  return one === other ? [] : [{ from: Math.min(one, other), to: Math.max(one, other) }];
}

function settleEdit(before: FrontEntry, entry: FrontEntry): Settled {
  const settled = { subjects: [entry], edited: before };
  const whole = between(entry.startAt, entry.endAt);
  // Put at another time altogether, as after a wrong date, it takes no switch along.
  if (!overlaps(before, entry)) return { ...settled, moves: [], reach: whole };

  const moves: SwitchMove[] = [
    { from: before.startAt, to: entry.startAt, otherEdge: before.endAt },
  ];
  if (before.endAt !== null && entry.endAt !== null) {
    moves.push({ from: before.endAt, to: entry.endAt, otherEdge: before.startAt });
  }
  const isSameFronter = before.memberId === entry.memberId && before.isPrimary === entry.isPrimary;
  const reach = [
    ...between(before.startAt, entry.startAt),
    ...between(before.endAt, entry.endAt),
    ...(isSameFronter ? [] : whole),
  ];
  return { ...settled, moves: moves.filter(({ from, to }) => from !== to), reach };
}

async function settle(
  session: Session,
  correction: Correction,
  now: Instant,
  newId: Context['newId'],
): Promise<Settled> {
  switch (correction.kind) {
    case 'edited': {
      const before = await requireEntry(session, correction.id);
      const picked = { ...before, ...correction.changes };
      const times = await settleTimes(session, picked, before);
      return settleEdit(before, checked({ ...picked, ...times }, now, before));
    }
    case 'added': {
      const { fronters, fields } = correction;
      const times = await settleTimes(session, fields);
      const subjects = fronters.map((fronter, index) => {
        const notes = index === 0 ? fields.notes : null;
        return checked({ id: newId(), ...fronter, ...fields, ...times, notes }, now);
      });
      return { subjects, moves: [], reach: between(times.startAt, times.endAt) };
    }
    case 'moved': {
      const { from } = correction;
      if (isSameMinute(from, correction.to)) return { subjects: [], moves: [], reach: [] };
      const to = await readPickedInstant(session, correction.to);
      if (to > now) throw new AppError('corrections.errors.switchInFuture');
      return { subjects: [], moves: [{ from, to }], reach: between(from, to) };
    }
  }
}

export async function readScene(
  session: Session,
  correction: Correction,
  now: Instant,
  newId: Context['newId'],
): Promise<Scene> {
  const { subjects, moves, reach, edited } = await settle(session, correction, now, newId);
  const stored = new Map(edited && [[edited.id, edited]]);
  const names = new Map<string, string>();
  for (const { from, to } of reach) {
    const until = Math.min(to, FOREVER - MINUTE) + MINUTE;
    const entries = await readEntriesWithin(session, from - MINUTE, until);
    for (const entry of entries) {
      stored.set(entry.id, withoutMember(entry));
      names.set(entry.memberId, entry.member.name);
    }
  }
  const others = [...stored.values()]
    .filter(({ id }) => id !== edited?.id)
    .sort((a, b) => a.startAt - b.startAt);
  return { subjects, moves, others, stored, names };
}
