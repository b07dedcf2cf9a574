/**
 * Writes a database, a backup and a full export to fixtures/releases/<schema version>/, for every
 * later release to open. Run it for each release, and never again once that release is out.
 */
import { readFile, rm, writeFile } from 'node:fs/promises';

import { backUpNow } from '@/services/backups/backup.service';
import type { Context } from '@/services/context';
import MIGRATIONS from '@/services/database/migrations/bundle.json';
import { TABLE_NAMES } from '@/services/database/table-use';
import { openNodeContext } from '@/services/device/open-context.node';
import { exportFull } from '@/services/export/full-export';
import { storeShrunkPhoto } from '@/services/members/photo.service';
import { writeLocalState } from '@/services/settings/local-state.service';
import { updateSettings } from '@/services/settings/settings.service';

import { addEveryKindOfRecord, MADE_AT } from './records';

const FOLDER = `fixtures/releases/${MIGRATIONS.length}`;

async function checkNoTableIsEmpty({ db }: Context): Promise<void> {
  for (const name of TABLE_NAMES) {
    const [row] = await db.read(({ rows }) => rows(`SELECT 1 FROM "${name}" LIMIT 1`));
    if (!row) throw new Error(`Add a row for ${name} to scripts/release-fixtures/records.ts`);
  }
}

async function main(): Promise<void> {
  await rm(FOLDER, { recursive: true, force: true });
  const opened = await openNodeContext(`${FOLDER}/porch.db`);
  const context = { ...opened, now: () => MADE_AT, newId: () => 'ash' };

  const photoUri = await storeShrunkPhoto(context, await readFile('assets/images/favicon.png'));
  await context.db.write(async (session) => {
    await addEveryKindOfRecord(session, photoUri);
    await writeLocalState(session, 'example', true);
  });
  await updateSettings(context, {
    firstLaunchDone: true,
    language: 'de',
    country: 'AT',
    memberWord: 'parts',
  });
  await checkNoTableIsEmpty(context);

  await backUpNow(context);
  await writeFile(`${FOLDER}/export.json`, exportFull(context));
  await context.db.close();
}

void main();
