import type { Session } from '../database/database';

export async function readLocalState<T>(session: Session, key: string): Promise<T | null> {
  const [row] = await session.rows<[string]>('SELECT value FROM local_state WHERE key = ?', [key]);
  return row ? (JSON.parse(row[0]) as T) : null;
}

/** Null forgets the key. */
export async function writeLocalState(
  session: Session,
  key: string,
  value: unknown,
): Promise<void> {
  await (value === null
    ? session.rows('DELETE FROM local_state WHERE key = ?', [key])
    : session.rows('REPLACE INTO local_state (key, value) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]));
}
