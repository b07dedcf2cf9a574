import { z } from 'zod';

import { i18n } from '@/locales/i18n';
import type { Instant, Reminder } from '@/types/model';

/** Monday to Sunday. */
export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];
/** iOS keeps this many scheduled notifications for an app, and drops the rest without a word. */
export const MAX_REPEATS = 64;

export const reminderSchema = z.object({
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, {
    error: () => i18n.t('reminders.errors.badTime'),
  }),
  weekdays: z
    .array(z.number().int().min(1).max(7))
    .min(1, { error: () => i18n.t('reminders.errors.noDays') }),
});
export type ReminderTimes = z.infer<typeof reminderSchema>;

/** The notifications that a reminder takes: one daily, or else one for each of its weekdays. */
export function repeatsOf({ weekdays }: Pick<Reminder, 'weekdays'>): ('daily' | number)[] {
  const days = EVERY_WEEKDAY.filter((day) => weekdays.includes(day));
  return days.length === EVERY_WEEKDAY.length ? ['daily'] : days;
}

export function countRepeats(reminders: Reminder[]): number {
  return reminders.filter(({ enabled }) => enabled).flatMap(repeatsOf).length;
}

export function clockOf(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/**
 * That time on that weekday, for formatting and pickers. The week is a fixed one, which began on
 * Monday the 1st and in which no clock changed.
 */
export function sampleInstant(time: string, weekday = 1): Instant {
  const { hour, minute } = clockOf(time);
  return new Date(2024, 0, weekday, hour, minute).getTime();
}
