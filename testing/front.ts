import { frontEntries } from '@/services/database/schema';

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
