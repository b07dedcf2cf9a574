import { addMember, createTestContext } from '@/testing/context';

import { listSnapshots, restoreSnapshot, takeSnapshot } from './snapshot.service';

const names = async ({ db }) =>
  (await db.read(({ rows }) => rows('SELECT name FROM members ORDER BY name'))).flat();

test.each([true, false])('a snapshot brings back what was there (on disk: %s)', async (onDisk) => {
  const context = await createTestContext({ onDisk });
  await addMember(context, 'Ash');
  const snapshot = await takeSnapshot(context, 'import');
  await addMember(context, 'Bo');

  await restoreSnapshot(context, snapshot.id);

  expect(await names(context)).toEqual(['Ash']);
  const [beforeRestore] = await listSnapshots(context);
  await restoreSnapshot(context, beforeRestore.id);
  expect(await names(context)).toEqual(['Ash', 'Bo']);
});
