import { at, createTestContext } from '@/testing/context';
import { createScheduler } from '@/testing/stand-ins';

import { deleteReminder, listReminders, saveReminder, scheduleReminders } from './reminder.service';
import { reminders } from '../database/schema';

const WORKDAYS = [1, 2, 3, 4, 5];
const reminder = (id, time, weekdays = WORKDAYS, enabled = true) => ({
  id,
  time,
  weekdays,
  enabled,
});

test('reminders are listed by time, with each day once and in order', async () => {
  const context = await createTestContext();
  await saveReminder(context, reminder('evening', '20:30', [7, 1, 7]));
  await saveReminder(context, reminder('morning', '08:05'));
  expect(await listReminders(context)).toEqual([
    reminder('morning', '08:05'),
    reminder('evening', '20:30', [1, 7]),
  ]);
});

test.each([
  ['24:00', [1], 'badTime'],
  ['9:00', [1], 'badTime'],
  ['09:00', [], 'noDays'],
  ['09:00', [0], 'noDays'],
])('%s on %j is refused', async (time, weekdays, reason) => {
  const context = await createTestContext();
  await expect(saveReminder(context, reminder('a', time, weekdays))).rejects.toThrow(
    `reminders.errors.${reason}`,
  );
  expect(await listReminders(context)).toEqual([]);
});

test('more than a phone would keep is refused, where a daily reminder counts once', async () => {
  const context = await createTestContext();
  for (let hour = 10; hour < 22; hour++)
    await saveReminder(context, reminder(`r${hour}`, `${hour}:00`));
  await expect(saveReminder(context, reminder('over', '22:00'))).rejects.toThrow('tooMany');
  await saveReminder(context, reminder('off', '22:00', WORKDAYS, false));
  await saveReminder(context, reminder('daily', '22:00', [...WORKDAYS, 6, 7]));
  expect(await listReminders(context)).toHaveLength(14);
});

test('too many that came with an import stay editable', async () => {
  const context = await createTestContext();
  const imported = Array.from({ length: 20 }, (_, index) => reminder(`r${index}`, '09:00'));
  await context.db.write(({ orm }) => orm.insert(reminders).values(imported));
  await saveReminder(context, reminder('r0', '07:00'));
  expect((await listReminders(context))[0].time).toBe('07:00');
});

test('the schedule ends up with exactly the reminders that are on', async () => {
  const context = await createTestContext();
  const scheduler = Object.assign(createScheduler(), { permission: 'granted' });
  for (const id of ['kept', 'deleted', 'turnedOff'])
    await saveReminder(context, reminder(id, `09:${10 + id.length}`));
  await scheduleReminders(context, scheduler);

  await deleteReminder(context, 'deleted');
  await saveReminder(context, reminder('turnedOff', '09:00', WORKDAYS, false));
  await saveReminder(context, reminder('kept', '10:00', [7]));
  await scheduleReminders(context, scheduler);

  expect(await scheduler.scheduledIds()).toEqual(['kept']);
  expect(scheduler.fire(at('2027-01-10T10:00'))).toEqual(['Time for a check-in.']);
});

test('without permission, a deleted reminder is still taken off the schedule', async () => {
  const context = await createTestContext();
  const scheduler = Object.assign(createScheduler(), { permission: 'denied' });
  await scheduler.schedule(reminder('deleted', '09:00'));
  await scheduleReminders(context, scheduler);
  expect(await scheduler.scheduledIds()).toEqual([]);
});

test('a second reminder for the same moment is refused, and old twins can be turned off', async () => {
  const context = await createTestContext();
  await saveReminder(context, reminder('first', '09:00'));
  await saveReminder(context, reminder('weekend', '09:00', [6, 7]));
  await expect(saveReminder(context, reminder('new', '09:00', [5]))).rejects.toThrow('sameTime');

  await context.db.write(({ orm }) => orm.insert(reminders).values(reminder('twin', '09:00')));
  await saveReminder(context, reminder('twin', '09:00', WORKDAYS, false));
  expect((await listReminders(context)).map(({ enabled }) => enabled)).toEqual([true, false, true]);
});
