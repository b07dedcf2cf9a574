import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import { createTestContext, scratchFolder } from '@/testing/context';
import { flatLinks } from '@/testing/export-links';

import { listKeptCopies } from './backup.service';
import { restoreSnapshot } from './restore.service';
import MIGRATIONS from '../database/migrations/bundle.json';
import { openNodeContext } from '../device/open-context.node';
import { fileFromBytes } from '../device/picked-file';
import { exportFull } from '../export/full-export';
import { planImport, prepareImport, runImport } from '../import/import.service';
import { readFile, unattended } from '../import/read-file';

const RELEASES = join(__dirname, '../../fixtures/releases');

const schemaOf = ({ db }) =>
  db.read(({ rows }) => rows('SELECT name, sql FROM sqlite_master ORDER BY name'));

test('the present schema version has its fixtures', () => {
  expect(readdirSync(RELEASES)).toContain(String(MIGRATIONS.length));
});

describe.each(readdirSync(RELEASES))('what version %s wrote opens whole', (version) => {
  const exported = readFileSync(join(RELEASES, version, 'export.json'));

  /** Later releases may add fields, but lose or change none. */
  async function expectWhole(context) {
    const { exportedAt, version: formatVersion, ...content } = JSON.parse(String(exported));
    expect(content.members.some((member) => member.photoBase64)).toBe(true);
    const flat = (file) => ({ ...file, importLinks: flatLinks(file.importLinks) });
    expect(flat(await json(exportFull(context)))).toMatchObject(flat(content));
  }

  test('its database', async () => {
    const folder = scratchFolder();
    cpSync(join(RELEASES, version), folder, { recursive: true });
    const context = await openNodeContext(join(folder, 'porch.db'));

    // A migration that was edited after its release would leave old installs with another schema.
    expect(await schemaOf(context)).toEqual(await schemaOf(await createTestContext()));
    await expectWhole(context);
    await context.db.close();
  });

  test('its backup', async () => {
    const context = await createTestContext({ onDisk: true });
    const backups = join(RELEASES, version, 'porch.db-files/backups');
    cpSync(backups, `${context.path}-files/backups`, { recursive: true });

    await restoreSnapshot(context, (await listKeptCopies(context)).backups[0].id);

    await expectWhole(context);
  });

  test('its full export', async () => {
    const context = await createTestContext();
    const incoming = await prepareImport(
      context,
      await readFile(fileFromBytes(exported), unattended()),
    );

    await runImport(context, await planImport(context, incoming, { mode: 'replace' }));

    await expectWhole(context);
  });
});
