import { DAY } from '@/constants/time';
import { addMember, createTestContext } from '@/testing/context';

import { isExportOverdue } from './export-reminder.service';
import { updateSettings } from '../settings/settings.service';

test('an export is overdue a month after the first record that is in none', async () => {
  const context = await createTestContext();
  async function overdueAfter(days) {
    context.clock.time += days * DAY;
    return isExportOverdue(context);
  }
  const write = (id) =>
    context.db.write(({ rows }) =>
      rows('UPDATE members SET created_at = ? WHERE id = ?', [context.now(), id]),
    );
  expect(await overdueAfter(90)).toBe(false);

  await write(await addMember(context, 'Ash'));
  expect([await overdueAfter(29), await overdueAfter(1)]).toEqual([false, true]);

  await updateSettings(context, { exportAdvisedAt: context.now() });
  expect([await overdueAfter(29), await overdueAfter(1)]).toEqual([false, true]);

  await updateSettings(context, { lastExportAt: context.now() });
  expect(await overdueAfter(90)).toBe(false);
  await write(await addMember(context, 'Bo'));
  expect([await overdueAfter(29), await overdueAfter(1)]).toEqual([false, true]);
});
