import { eq } from 'drizzle-orm';

import type { Reminder } from '@/types/model';
import { AppError } from '@/utils/app-error';
import {
  countRepeats,
  MAX_REPEATS,
  reminderSchema,
  type ReminderTimes,
  EVERY_WEEKDAY,
} from '@/utils/reminder-times';

import type { Context } from '../context';
import type { Session } from '../database/database';
import { reminders } from '../database/schema';
import type { ReminderScheduler } from '../device/reminder-scheduler';

function readReminders({ orm }: Session): Promise<Reminder[]> {
  return orm.select().from(reminders).orderBy(reminders.time, reminders.id);
}

export function listReminders({ db }: Context): Promise<Reminder[]> {
  return db.read(readReminders);
}

/** Adds a reminder, or replaces the one with its id. */
export async function saveReminder(
  { db, newId }: Context,
  { id = newId(), enabled, ...times }: ReminderTimes & { id?: string; enabled: boolean },
): Promise<void> {
  const { error } = reminderSchema.safeParse(times);
  if (error) {
    const isTime = error.issues[0]?.path[0] === 'time';
    throw new AppError(isTime ? 'reminders.errors.badTime' : 'reminders.errors.noDays');
  }
  const weekdays = EVERY_WEEKDAY.filter((day) => times.weekdays.includes(day));
  const reminder = { id, time: times.time, weekdays, enabled };

  await db.write(async (session) => {
    const before = await readReminders(session);
    const others = before.filter((other) => other.id !== id);
    const isNew = others.length === before.length;
    // One that is off rings at no time, so twins from an import can always be turned off.
    const isTwin = (other: Reminder): boolean =>
      other.time === reminder.time &&
      ((isNew && other.weekdays.join() === weekdays.join()) ||
        (enabled && other.enabled && other.weekdays.some((day) => weekdays.includes(day))));
    if (others.some(isTwin)) throw new AppError('reminders.errors.sameTime');
    const after = countRepeats([...others, reminder]);
    // An import can leave more than fit, and those must stay editable.
    if (after > Math.max(MAX_REPEATS, countRepeats(before))) {
      throw new AppError('reminders.errors.tooMany', { max: MAX_REPEATS });
    }
    await session.orm
      .insert(reminders)
      .values(reminder)
      .onConflictDoUpdate({ target: reminders.id, set: reminder });
  });
}

export async function deleteReminder({ db }: Context, id: string): Promise<void> {
  await db.write(({ orm }) => orm.delete(reminders).where(eq(reminders.id, id)));
}

/** Makes the phone's schedule equal to the stored reminders that are turned on. */
export async function scheduleReminders(
  context: Context,
  scheduler: ReminderScheduler,
): Promise<void> {
  const wanted = (await listReminders(context)).filter(({ enabled }) => enabled);
  for (const id of await scheduler.scheduledIds()) {
    if (!wanted.some((reminder) => reminder.id === id)) await scheduler.cancel(id);
  }
  if (wanted.length === 0 || (await scheduler.permissionState()) !== 'granted') return;
  for (const reminder of wanted) await scheduler.schedule(reminder);
}
