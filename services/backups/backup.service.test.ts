import { DAY } from '@/constants/time';
import { addMember, createTestContext } from '@/testing/context';

import { backUpIfDue, backUpNow, listKeptCopies } from './backup.service';
import { getSettings, updateSettings } from '../settings/settings.service';

async function withAMember() {
  const context = await createTestContext();
  await addMember(context, 'Ash');
  return context;
}

test('the next backup is due seven days after the last, and not a moment sooner', async () => {
  const context = await withAMember();
  expect(await backUpIfDue(context)).toMatchObject({ reason: 'backup' });

  context.clock.time += 7 * DAY - 1;
  expect(await backUpIfDue(context)).toBeNull();
  context.clock.time += 1;
  expect(await backUpIfDue(context)).toMatchObject({ createdAt: context.now() });
  expect((await getSettings(context)).lastBackupAt).toBe(context.now());
});

test('the newest four are kept', async () => {
  const context = await withAMember();
  const made = [];
  for (let week = 0; week < 6; week++) {
    made.unshift(await backUpIfDue(context));
    context.clock.time += 7 * DAY;
  }
  expect((await listKeptCopies(context)).backups).toEqual(made.slice(0, 4));
});

test('the launch and the background task make one backup between them', async () => {
  const context = await withAMember();
  await Promise.all([backUpIfDue(context), backUpIfDue(context)]);
  expect((await listKeptCopies(context)).backups).toHaveLength(1);
});

test('a backup dated by a clock far ahead does not hold up the next', async () => {
  const context = await withAMember();
  context.clock.time += 365 * DAY;
  await backUpNow(context);
  context.clock.time -= 365 * DAY;

  expect(await backUpIfDue(context)).not.toBeNull();
  expect(await backUpIfDue(context)).toBeNull();
});

test('an app with no records makes no weekly backup', async () => {
  const context = await createTestContext();
  await updateSettings(context, { firstLaunchDone: true });
  expect(await backUpIfDue(context)).toBeNull();
});
