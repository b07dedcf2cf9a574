import { frontEntries } from '@/services/database/schema';
import { correctHistory } from '@/services/front/front-entry.service';

import { addMember, at, createTestContext } from './context';

/** A context with members whose ids are their names. */
export async function createSystem(names = ['Ash', 'Bo', 'Cy'], options = {}) {
  const context = await createTestContext(options);
  for (const name of names) await addMember(context, name, { id: name });
  return context;
}

const instant = (time) => (typeof time === 'string' ? at(time) : time);

/** Stores an entry as an import would, past every rule of editing, and gives its id. */
export async function storeEntry(context, memberId, start, end = null, fields = {}) {
  const entry = {
    id: context.newId(),
    memberId,
    startAt: instant(start),
    endAt: instant(end),
    isPrimary: true,
    ...fields,
  };
  await context.db.write(({ orm }) => orm.insert(frontEntries).values(entry));
  return entry.id;
}

/** Every entry, by start and then in the order made. */
export function storedEntries(context) {
  return context.db.read(({ orm }) =>
    orm.select().from(frontEntries).orderBy(frontEntries.startAt, frontEntries.id),
  );
}

/** Every entry as `[member, start, end]`. */
export async function storedSpans(context) {
  return (await storedEntries(context)).map((entry) => [
    entry.memberId,
    entry.startAt,
    entry.endAt,
  ]);
}

/** Edits an entry. Without a `way`, one that meets other entries only gives the ways. */
export function edit(context, id, changes, way = undefined) {
  return correctHistory(context, { kind: 'edited', id, changes }, way);
}

/** Adds a past front, as `edit` edits. The first of `memberIds` is primary. */
export function add(context, memberIds, startAt, endAt, way = undefined, words = {}) {
  const fronters = memberIds.map((memberId, index) => ({ memberId, isPrimary: index === 0 }));
  const fields = { startAt, endAt, status: null, notes: null, ...words };
  return correctHistory(context, { kind: 'added', fronters, fields }, way);
}

/** An hour of the day on which a test's clock starts, at 12:00, and some seconds. */
export const h = (hour, seconds = 0) => at('2026-12-01T00:00:00Z') + (hour * 3600 + seconds) * 1000;

/** Ash 6 to 8, Bo 8 to 10, and Ash again since 10. */
export async function createMorning() {
  const context = await createSystem(['Ash', 'Bo', 'Cy', 'Dee']);
  const first = await storeEntry(context, 'Ash', h(6), h(8));
  const middle = await storeEntry(context, 'Bo', h(8), h(10));
  const open = await storeEntry(context, 'Ash', h(10));
  return { context, first, middle, open };
}
