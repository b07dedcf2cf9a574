import { addMember, createTestContext } from '@/testing/context';

import { openNodeDriver } from './better-sqlite.node';
import { openDatabase } from './database';
import { members } from './schema';

const names = (context) =>
  context.db.read(async ({ orm }) => (await orm.select().from(members)).map(({ name }) => name));

test('a failed write keeps nothing of its own and loses nothing written meanwhile', async () => {
  const context = await createTestContext();
  const failing = context.db.write(async ({ orm }) => {
    await orm.insert(members).values({ id: 'a', name: 'Ash', color: '#000000', createdAt: 0 });
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error('stopped');
  });
  const meanwhile = addMember(context, 'Bo');

  await expect(failing).rejects.toThrow('stopped');
  await meanwhile;
  expect(await names(context)).toEqual(['Bo']);
});

test('a commit reports the tables it changed, those reached by foreign keys included', async () => {
  const context = await createTestContext();
  const reports = [];
  context.db.onChange((tables) => reports.push([...tables]));

  await addMember(context, 'Ash');
  await context.db.write(({ rows }) => rows('DELETE FROM members'));

  expect(reports[0]).toEqual(['members']);
  expect(reports[1]).toEqual(expect.arrayContaining(['members', 'front_entries', 'poll_votes']));
  expect(reports[1]).not.toContain('settings');
});

test('a tracked read tells which tables it used', async () => {
  const { db } = await createTestContext();
  const tables = new Set();
  await db.tracking(tables).read(({ rows }) => rows('SELECT 1 FROM group_members JOIN groups'));
  expect([...tables]).toEqual(['group_members', 'groups']);
});

test('foreign keys are enforced', async () => {
  const { db } = await createTestContext();
  await expect(
    db.write(({ rows }) => rows("INSERT INTO group_members VALUES ('no', 'nobody')")),
  ).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_FOREIGNKEY' });
});

test('a database from a newer release is refused, not changed', async () => {
  const driver = openNodeDriver(':memory:');
  await driver.exec('PRAGMA user_version = 999');
  await expect(openDatabase(driver)).rejects.toThrow('common.errors.newerVersion');
  expect(await driver.rows('SELECT name FROM sqlite_master', [])).toEqual([]);
});
