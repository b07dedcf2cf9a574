import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { button, expect, heading, openSettings, test } from './support/app';
import { closeApp, overwriteDatabase, readStorage, writeStorage } from './support/storage';

const SECRET = 'a phrase that was removed';

/** Release 1's database as a browser held it, with deleted text in its free pages. */
function oldDatabase() {
  const bytes = readFileSync('fixtures/releases/1/porch.db');
  // These two bytes say "write-ahead log", which a browser's database never has.
  const sqlite = new Sqlite(bytes.fill(1, 18, 20));
  sqlite.exec(`INSERT INTO drafts VALUES ('gone', '${SECRET.repeat(20_000)}');
               DELETE FROM drafts; DELETE FROM settings;
               INSERT INTO settings VALUES ('firstLaunchDone', 'true')`);
  return sqlite.serialize();
}

test('what release 1 left in a browser opens, restores, and loses its deleted text', async ({
  page,
}) => {
  const old = oldDatabase();
  expect(old.includes(SECRET)).toBe(true);
  const checksum = createHash('sha1').update(old).digest('hex').slice(0, 16);
  const backup = `porch/backups/1_${Date.now()}_backup_${checksum}`;
  await page.goto('/');
  await expect(heading(page, 'Welcome to Porch')).toBeVisible();
  await overwriteDatabase(page, old);
  await writeStorage(page, `${backup}.db`, old);
  await writeStorage(page, `${backup}.photos.json`, Buffer.from('[]'));

  await page.goto('/');
  await openSettings(page);
  await button(page, /^Backups/).click();
  await button(page, /Weekly backup · /).click();
  await button(page, 'Restore').click();
  await expect(page.getByTestId('toast')).toContainText('Restored');

  await closeApp(page);
  const stored = Object.entries(await readStorage(page));
  expect(stored.filter(([, text]) => text.includes(SECRET)).map(([path]) => path)).toEqual([]);
});
