import { backUpIfDue, listKeptCopies } from '@/services/backups/backup.service';
import { restoreSnapshot } from '@/services/backups/restore.service';
import { deleteAllData } from '@/services/backups/wipe.service';
import MIGRATIONS from '@/services/database/migrations/bundle.json';
import { openContextIn } from '@/services/device/data-home';
import { createNodeHome } from '@/services/device/open-context.node';
import { fileFromBytes } from '@/services/device/picked-file';
import { switchFront } from '@/services/front/front.service';
import { planImport, prepareImport, runImport } from '@/services/import/import.service';
import { readFile, unattended } from '@/services/import/read-file';
import { createIdSource } from '@/utils/ids';

export const NOW = Date.parse('2026-12-01T12:00:00Z');

/** With a still clock and the same ids, a job gives the same result each time that it finishes. */
export function steadyHome(folder, idStart = 'b') {
  const home = createNodeHome(`${folder}/porch.db`);
  return { ...home, now: () => NOW, newId: createIdSource(idStart.repeat(36)) };
}

export async function inApp(home, work) {
  const context = await openContextIn(home);
  try {
    return await work(context);
  } finally {
    await context.db.close();
  }
}

/** What a later release might do: rebuild a table that others refer to, and rewrite many rows. */
const NEXT_MIGRATION = `
  PRAGMA foreign_keys = OFF;
  CREATE TABLE new_channels (id text PRIMARY KEY, name text NOT NULL, topic text);
  INSERT INTO new_channels (id, name) SELECT id, name FROM chat_channels;
  DROP TABLE chat_channels;
  ALTER TABLE new_channels RENAME TO chat_channels;
  UPDATE front_entries SET status = 'migrated';
  PRAGMA foreign_keys = ON`;

export async function asNextRelease(work) {
  MIGRATIONS.push(NEXT_MIGRATION);
  try {
    return await work();
  } finally {
    MIGRATIONS.pop();
  }
}

const newestBackup = async (home) => (await listKeptCopies(home)).backups[0].id;

/** Another app's export: five members, one with a photo, who take turns for three weeks. */
function otherAppsFile() {
  const members = [...'vwxyz'].map((name) => ({ id: name, name }));
  const frontHistory = Array.from({ length: 500 }, (_, hour) => ({
    startTime: Date.UTC(2025, 0, 1, hour),
    memberIds: [members[hour % members.length].id],
  }));
  const avatars = { v: Buffer.from('GIF89a and then some pixels').toString('base64') };
  const file = { _meta: { app: 'Plural Star' }, members, frontHistory, avatars };
  return fileFromBytes(Buffer.from(JSON.stringify(file)));
}

async function importFile(context, mode) {
  const incoming = await prepareImport(context, await readFile(otherAppsFile(), unattended()));
  await runImport(context, await planImport(context, incoming, { mode, front: 'keep-here' }));
}

/** Each job opens the data, does one thing that a user can ask for, and closes it. */
export const JOBS = {
  switch: (home) => inApp(home, (context) => switchFront(context, 'bo')),
  import: (home) => inApp(home, (context) => importFile(context, 'add')),
  replace: (home) => inApp(home, (context) => importFile(context, 'replace')),
  backup: (home) => inApp(home, backUpIfDue),
  restore: (home) =>
    inApp(home, async (context) => restoreSnapshot(context, await newestBackup(home))),
  migration: (home) => asNextRelease(() => inApp(home, async () => undefined)),
  'delete all': (home) => inApp(home, deleteAllData),
};
