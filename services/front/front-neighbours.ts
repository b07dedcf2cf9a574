import { SECOND } from '@/constants/time';
import type { EntryFields, NeighbourMove, ShownEntry } from '@/types/front';
import type { FrontEntry, Instant } from '@/types/model';

import { readEntriesAcross, readShownEntries } from './front-rows';
import type { Session } from '../database/database';

/** Other apps end one entry and start the next a moment apart. */
const TOUCHING = 5 * SECOND;

/** Of quick switches in a row, only the entries nearest to the edge touch it. */
function nearestTo(at: Instant, edge: NeighbourMove['edge'], entries: ShownEntry[]): ShownEntry[] {
  const distance = (entry: ShownEntry): number => Math.abs((entry[edge] ?? Infinity) - at);
  const least = Math.min(TOUCHING, ...entries.map(distance));
  return entries.filter((entry) => distance(entry) === least);
}

async function movesAtStart(
  session: Session,
  was: FrontEntry,
  to: Instant,
): Promise<NeighbourMove[]> {
  const around = [
    ...(await readEntriesAcross(session, was.startAt - TOUCHING)),
    ...(await readStartingIn(session, was.startAt - TOUCHING, was.startAt)),
  ];
  return nearestTo(was.startAt, 'endAt', around)
    .filter((entry) => entry.startAt < to && entry.endAt !== to)
    .map((entry) => ({ entry, edge: 'endAt', to }));
}

async function movesAtEnd(
  session: Session,
  { startAt, endAt }: FrontEntry,
  to: Instant | null,
): Promise<NeighbourMove[]> {
  if (endAt === null || to === null) return [];
  const from = Math.max(endAt - TOUCHING, startAt + 1);
  return nearestTo(endAt, 'startAt', await readStartingIn(session, from, endAt + TOUCHING))
    .filter((entry) => (entry.endAt ?? Infinity) > to && entry.startAt !== to)
    .map((entry) => ({ entry, edge: 'startAt', to }));
}

function readStartingIn(session: Session, from: Instant, to: Instant): Promise<ShownEntry[]> {
  return readShownEntries(session, 'WHERE e.start_at >= ? AND e.start_at < ?', [from, to]);
}

/** The entries that touched an edge which has moved, and can follow it and keep some length. */
export async function readNeighbourMoves(
  session: Session,
  before: FrontEntry,
  after: FrontEntry,
): Promise<NeighbourMove[]> {
  return [
    ...(after.startAt === before.startAt ? [] : await movesAtStart(session, before, after.startAt)),
    ...(after.endAt === before.endAt ? [] : await movesAtEnd(session, before, after.endAt)),
  ];
}

/**
 * Other members' primary entries that a forgotten primary one cuts into. One that it covers
 * whole is left out: making room never removes a record.
 */
export async function readDisplaced(session: Session, added: EntryFields): Promise<ShownEntry[]> {
  if (!added.isPrimary) return [];
  const acrossStart = await readEntriesAcross(session, added.startAt);
  const acrossEnd = added.endAt === null ? [] : await readEntriesAcross(session, added.endAt);
  return [...acrossStart, ...acrossEnd.filter((entry) => entry.startAt >= added.startAt)].filter(
    (entry) => entry.isPrimary && entry.memberId !== added.memberId,
  );
}
