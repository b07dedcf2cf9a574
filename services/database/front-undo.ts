import type { FrontChange } from '@/types/front';

import type { Session } from './database';

const KEY = `'front.lastChange'`;
const SAVE = `REPLACE INTO local_state (key, value) VALUES (${KEY}, ?)`;

export async function readFrontUndo(session: Session): Promise<FrontChange | null> {
  const [row] = await session.rows<[string]>(`SELECT value FROM local_state WHERE key = ${KEY}`);
  return row ? (JSON.parse(row[0]) as FrontChange) : null;
}

export async function saveFrontUndo(session: Session, change: FrontChange): Promise<void> {
  await session.rows(SAVE, [JSON.stringify(change)]);
}

export async function forgetFrontUndo(session: Session): Promise<void> {
  await session.rows(`DELETE FROM local_state WHERE key = ${KEY}`);
}

/**
 * An undo fits only the entries that its change left behind. The database asks this of every
 * transaction, so no other writer has to remember, and an import pays for no trigger on each row.
 */
export function outdatesFrontUndo(changedTables: string[], statements: Set<string>): boolean {
  return changedTables.includes('front_entries') && !statements.has(SAVE);
}
