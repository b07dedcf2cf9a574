import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';

import type { Context } from '../context';
import type { Session } from '../database/database';

export async function readSettings(
  session: Session,
  defaults = DEFAULT_SETTINGS,
): Promise<Settings> {
  const rows = await session.rows<[string, string]>('SELECT key, value FROM settings');
  const stored = Object.fromEntries(rows.map(([key, value]) => [key, JSON.parse(value)]));
  return { ...defaults, ...stored };
}

export async function writeSettings(session: Session, changes: Partial<Settings>): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await session.rows('REPLACE INTO settings (key, value) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}

export function getSettings({ db }: Context, defaults?: Settings): Promise<Settings> {
  return db.read((session) => readSettings(session, defaults));
}

export function updateSettings({ db }: Context, changes: Partial<Settings>): Promise<void> {
  return db.write((session) => writeSettings(session, changes));
}
