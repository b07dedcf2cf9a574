import { createHash } from 'node:crypto';
import { cpSync, existsSync, readFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { DAY } from '@/constants/time';
import { backUpIfDue } from '@/services/backups/backup.service';
import { isIntact, listCopies } from '@/services/database/copies';
import { removeUnusedPhotos } from '@/services/members/photo.service';
import { rememberSettings } from '@/services/settings/remember-settings';
import { updateSettings } from '@/services/settings/settings.service';
import { addMember, scratchFolder } from '@/testing/context';
import { addHistory, givePhoto } from '@/testing/stored-data';

import { inApp, steadyHome } from './jobs';

export function cloneFolder(folder) {
  const clone = scratchFolder();
  cpSync(folder, clone, { recursive: true });
  return clone;
}

/** A closed app with four backups, and changes since the last: a member, and another photo. */
export async function livedInFolder(entries) {
  const folder = scratchFolder();
  await inApp(steadyHome(folder, 'a'), async (context) => {
    await addMember(context, 'Ash', { id: 'ash' });
    const oldPhoto = await givePhoto(context, 'ash', 'old photo');
    await addHistory(context, 'ash', entries);
    await updateSettings(context, { firstLaunchDone: true });
    await context.db.write(async ({ rows }) => {
      await rows("INSERT INTO chat_channels (id, name) VALUES ('general', 'General')");
      await rows(`INSERT INTO chat_messages (id, channel_id, created_at, body)
                  VALUES ('hello', 'general', 1, 'Hello')`);
    });
    for (const weeks of [4, 3, 2, 1]) {
      await backUpIfDue({ ...context, now: () => context.now() - weeks * 7 * DAY });
    }
    // As the backup job will leave it, so that noting its time is no change.
    await updateSettings(context, { lastBackupAt: context.now() });
    await addMember(context, 'Bo', { id: 'bo' });
    await givePhoto(context, 'ash', 'new photo');
    await removeUnusedPhotos(context, [oldPhoto]);
    await context.db.write(({ rows }) =>
      rows(`INSERT INTO front_entries (id, member_id, start_at, is_primary)
            VALUES ('open', 'ash', ${context.now() - 1000}, 1)`),
    );
    await rememberSettings(context);
  });
  return folder;
}

function readDatabase(path, photoFolder) {
  const sqlite = new Sqlite(path);
  try {
    expect(sqlite.pragma('integrity_check', { simple: true })).toBe('ok');
    expect(sqlite.pragma('foreign_key_check')).toEqual([]);
    const column = (sql) => sqlite.prepare(sql).pluck().all();
    const hash = createHash('sha1').update(String(sqlite.pragma('user_version', { simple: true })));
    // The local state holds the mark of a deletion whose files are still to be removed.
    const tables = "SELECT name FROM sqlite_master WHERE type = 'table' AND name != 'local_state'";
    for (const table of column(tables)) {
      hash.update(JSON.stringify(sqlite.prepare(`SELECT * FROM "${table}"`).raw().all().sort()));
    }
    for (const photo of column('SELECT photo_uri FROM members WHERE photo_uri IS NOT NULL')) {
      hash.update(readFileSync(`${photoFolder}/${photo}`));
    }
    return hash.digest('hex');
  } finally {
    sqlite.close();
  }
}

/** Sums up the rows and photos, read without the app's code. Fails unless they are sound. */
export const stateOf = (folder) => readDatabase(`${folder}/porch.db`, `${folder}/porch.db-files`);

/** Fails unless every listed copy is whole, photos included. Gives how many are backups. */
export async function countSoundBackups(folder) {
  const { files } = steadyHome(folder);
  const root = `${folder}/porch.db-files`;
  const copies = await listCopies(files);
  for (const copy of copies) {
    expect(await isIntact(files, copy)).toBe(true);
    expect(existsSync(`${root}/backups/${copy.id}.photos.json`)).toBe(true);
    readDatabase(`${root}/${copy.fileUri}`, `${root}/backups`);
  }
  return copies.filter(({ reason }) => reason === 'backup').length;
}
