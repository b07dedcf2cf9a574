import { MAX_LENGTH } from '@/constants/limits';
import { paletteColor } from '@/constants/palette';
import { AppError } from '@/utils/app-error';
import { cutText, nameKey, textLength } from '@/utils/text';

import type { Context } from '../context';
import { MEMBER_COLUMNS } from './member-removal.service';
import { insertFromJson } from '../database/bulk';

export const MOST_NAMES = 1000;

// A space must follow, so that “*Star*”, “-Ash-” and “2.0” stay names.
const LIST_MARK = /^(?:[-*•–]|\d+[.)])\s+/;

export type NameList = { added: string[]; alreadyHere: string[] };

/** One name a line; a single line is split at its commas. Each name counts once. */
export function readNameList(text: string, existingNames: string[]): NameList {
  const lines = text.split(/[\r\n\t]+/).filter((line) => line.trim());
  const names = new Map<string, string>();
  for (const piece of lines.length === 1 ? text.split(/[,;]/) : lines) {
    const name = piece.trim().replace(LIST_MARK, '');
    if (name && !names.has(nameKey(name))) names.set(nameKey(name), name);
  }
  const existing = new Set(existingNames.map(nameKey));
  const list: NameList = { added: [], alreadyHere: [] };
  for (const [key, name] of names) (existing.has(key) ? list.alreadyHere : list.added).push(name);
  return list;
}

/** Adds a profile for each name that nobody has yet, all or none, and gives their ids. */
export function addSeveralMembers({ db, newId, now }: Context, text: string): Promise<string[]> {
  return db.write(async ({ rows }) => {
    const existing = (await rows<[string]>('SELECT name FROM members')).flat();
    const { added } = readNameList(text, existing);
    const tooLong = added.find((name) => textLength(name) > MAX_LENGTH.name);
    if (tooLong) {
      const values = { name: cutText(tooLong, 20), max: MAX_LENGTH.name };
      throw new AppError('memberList.several.tooLong', values);
    }
    if (added.length > MOST_NAMES) {
      throw new AppError('memberList.several.tooMany', { max: MOST_NAMES });
    }
    const time = now();
    const ids = added.map(() => newId());
    const profiles = added.map((name, at) => [
      ids[at],
      name,
      paletteColor(existing.length + at),
      time,
    ]);
    await rows(insertFromJson('members', 'id, name, color, created_at'), [
      JSON.stringify(profiles),
    ]);
    return ids;
  });
}

/** Whoever has fronted, written or joined a group since then stays. */
export function undoAddSeveral({ db }: Context, memberIds: string[]): Promise<void> {
  const isUnused = MEMBER_COLUMNS.map(
    ({ table, column }) => `id NOT IN (SELECT ${column} FROM ${table} WHERE ${column} NOT NULL)`,
  );
  return db.write(async ({ rows }) => {
    await rows(
      `DELETE FROM members WHERE id IN (SELECT value FROM json_each(?)) AND ${isUnused.join(' AND ')}`,
      [JSON.stringify(memberIds)],
    );
  });
}
