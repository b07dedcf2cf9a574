import { buffer } from 'node:stream/consumers';

import { createTestContext } from '@/testing/context';
import { fillEveryColumn, readTables, SCHEMA_TABLES } from '@/testing/every-column';
import { importContent } from '@/testing/import-samples';

import { fieldsOf } from './fields';
import { RECORD_TABLES } from './registry';
import { exportFull } from '../export/full-export';
import { mergeMembers } from '../members/member-removal.service';

/** The tables that hold no records, each with the reason. */
const NO_RECORDS = {
  drafts: 'Unsent text belongs to this install.',
  local_state: 'What this install remembers, such as the last weather.',
  settings: 'Exported as one object without the lock, and tested with the export.',
  import_links: 'Exported as `importLinks`, and tested with the merge.',
  import_files: 'Exported as `importedFiles`, and tested with the merge.',
};
const TABLES = Object.keys(SCHEMA_TABLES).filter((name) => !(name in NO_RECORDS));

test('every table is in the registry, or is listed with a reason', () => {
  expect([...RECORD_TABLES].sort()).toEqual([...TABLES].sort());
});

test('every column of every table survives a full export and Replace', async () => {
  const context = await createTestContext();
  await fillEveryColumn(context, TABLES);
  const before = await readTables(context, TABLES);
  const exported = await buffer(exportFull(context));

  await importContent(context, JSON.parse(String(exported)), { mode: 'replace' });

  expect(await readTables(context, TABLES)).toEqual(before);
});

describe('merging two members', () => {
  /** What is the one's own who stays, and why. */
  const STAYS = {
    id: 'It is the profile that stays.',
    color: 'A member has one.',
    archived: 'Archived only if both were.',
    is_custom_front: 'The profile that stays decides what it is.',
    import_source: 'Links, which move, say where both came from.',
    external_id: 'The same.',
  };

  test('keeps each column that only the one who goes had filled', async () => {
    const context = await createTestContext();
    await fillEveryColumn(context, TABLES);
    const [goes] = (await readTables(context, ['members'])).members;
    await context.db.write(({ rows }) =>
      rows("INSERT INTO members (id, name, color, created_at) VALUES ('stays', ?, '#000000', ?)", [
        goes.name,
        goes.created_at + 1,
      ]),
    );

    await mergeMembers(context, goes.id, 'stays');

    const stays = (await readTables(context, ['members'])).members.at(-1);
    const carried = Object.entries(goes).filter(([column]) => !(column in STAYS));
    expect(stays).toMatchObject({ id: 'stays', ...Object.fromEntries(carried) });
  });

  test('keeps every row of every other table, under the one who stays', async () => {
    const context = await createTestContext();
    await fillEveryColumn(context, TABLES);
    const others = TABLES.filter((name) => name !== 'members');
    const before = JSON.stringify(await readTables(context, others));
    await context.db.write(({ rows }) =>
      rows("INSERT INTO members (id, name, color, created_at) VALUES ('stays', 'S', '#000000', 1)"),
    );

    await mergeMembers(context, 'members-1', 'stays');

    expect(await readTables(context, others)).toEqual(
      JSON.parse(before.replaceAll('"members-1"', '"stays"')),
    );
  });
});

// drizzle-kit leaves ON DELETE out of a column that it adds to an existing table.
test('no reference in the database would block a deletion', async () => {
  const { db } = await createTestContext();
  const actions = await db.read(({ rows }) =>
    rows(`SELECT k.on_delete FROM sqlite_master t, pragma_foreign_key_list(t.name) k`),
  );

  const fields = Object.values(SCHEMA_TABLES).flatMap(fieldsOf);
  expect(actions).toHaveLength(fields.filter(({ target }) => target).length);
  expect(actions.flat()).not.toContain('NO ACTION');
});
