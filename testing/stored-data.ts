import { createHash } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { TABLE_NAMES } from '@/services/database/table-use';
import { storePhoto } from '@/services/members/photo.service';

/** Every row of every table, and the bytes of each member's photo: what the user has. */
export async function readEverything({ db, files }) {
  const tables = await db.read(async ({ rows }) => {
    const found = {};
    for (const name of TABLE_NAMES) found[name] = await rows(`SELECT * FROM "${name}"`);
    found.photos = await rows('SELECT photo_uri FROM members WHERE photo_uri IS NOT NULL');
    return found;
  });
  for (const photo of tables.photos) photo.push([...(await files.read(photo[0]))]);
  return tables;
}

/** `readEverything` in short, for comparing large states. Noting a backup's time is no change. */
export async function fingerprint(context) {
  const { settings, ...tables } = await readEverything(context);
  const kept = settings
    .filter(([key]) => !/^(lastBackup|lastExport|exportAdvised)At$/.test(key))
    .sort();
  const meaningful = kept.filter(([, value]) => value !== 'false');
  return createHash('sha1')
    .update(JSON.stringify([meaningful, tables]))
    .digest('hex');
}

export async function memberNames({ db }) {
  return (await db.read(({ rows }) => rows('SELECT name FROM members ORDER BY name'))).flat();
}

/** Stores `text` as the member's photo and gives its path. */
export async function givePhoto(context, memberId, text) {
  const path = await storePhoto(context, Buffer.from(text));
  await context.db.write(({ rows }) =>
    rows('UPDATE members SET photo_uri = ? WHERE id = ?', [path, memberId]),
  );
  return path;
}

/** The path of every file under a folder, relative to it. */
export function filesUnder(folder) {
  return readdirSync(folder, { recursive: true })
    .filter((path) => statSync(join(folder, path)).isFile())
    .sort();
}

/** Gives the member `count` ended entries of a minute each. */
export function addHistory({ db }, memberId, count) {
  return db.write(({ rows }) =>
    rows(
      `WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ?)
       INSERT INTO front_entries (id, member_id, start_at, end_at, is_primary, notes)
       SELECT id || '-' || i, id, i * 60000, (i + 1) * 60000, 1, 'note ' || i
       FROM n, members WHERE id = ?`,
      [count, memberId],
    ),
  );
}
