import { eq, like } from 'drizzle-orm';

import type { Context } from '../context';
import type { Session } from '../database/database';
import { drafts } from '../database/schema';

export type Drafts = Record<string, unknown>;

export async function getDrafts({ db }: Context): Promise<Drafts> {
  const rows = await db.read(({ orm }) => orm.select().from(drafts));
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

/** An undefined draft is forgotten. */
export function saveDrafts({ db }: Context, changes: Drafts): Promise<void> {
  return db.write(async ({ orm }) => {
    for (const [key, draft] of Object.entries(changes)) {
      await orm.delete(drafts).where(eq(drafts.key, key));
      if (draft !== undefined)
        await orm.insert(drafts).values({ key, value: JSON.stringify(draft) });
    }
  });
}

/** A draft about a record has a key that ends with its id, and goes when the record does. */
export async function forgetDraftsOf({ orm }: Session, recordId: string): Promise<void> {
  await orm.delete(drafts).where(like(drafts.key, `%:${recordId}`));
}

/** Drafts that name one record, as author or addressee, name the other from now on. */
export async function redirectDrafts(
  { rows }: Session,
  fromId: string,
  toId: string,
): Promise<void> {
  await rows('UPDATE drafts SET value = replace(value, ?, ?)', [
    JSON.stringify(fromId),
    JSON.stringify(toId),
  ]);
  await rows(
    `UPDATE OR IGNORE drafts SET key = replace(key, ?, ?)
     WHERE key LIKE 'note-to:%' OR key LIKE 'vote:%'`,
    [`:${fromId}`, `:${toId}`],
  );
}
