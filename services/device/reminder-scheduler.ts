import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';

import { i18n } from '@/locales/i18n';
import type { Reminder } from '@/types/model';
import { clockOf, repeatsOf } from '@/utils/reminder-times';

import { declareChannel, notificationPermission } from './notifications';
import type { Guarded } from './permission';
import { openAlarmSettings } from './system-settings';

export interface ReminderScheduler extends Guarded {
  /** Android makes an alarm exact only as it is set, and tells no one when that gets allowed. */
  renewsOnReturn: boolean;
  /** Replaces whatever was scheduled for this reminder. The text is fixed and names nobody. */
  schedule(reminder: Reminder): Promise<void>;
  /** Also takes away those of its notifications that are still showing. */
  cancel(id: string): Promise<void>;
  scheduledIds(): Promise<string[]>;
}

// A reminder is one notification a repeat, each named `<repeat>:<reminder's id>`.
const reminderIdOf = (identifier: string): string => identifier.replace(/^[^:]*:/, '');

async function scheduledIdentifiers(): Promise<string[]> {
  return (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
}

async function cancelExcept(id: string, kept: string[]): Promise<void> {
  for (const identifier of await scheduledIdentifiers()) {
    if (reminderIdOf(identifier) !== id || kept.includes(identifier)) continue;
    await cancelScheduledNotificationAsync(identifier);
    await dismissNotificationAsync(identifier);
  }
}

export const reminderScheduler: ReminderScheduler = {
  ...notificationPermission('reminders'),
  renewsOnReturn: openAlarmSettings !== null,

  async schedule(reminder) {
    const repeats = repeatsOf(reminder);
    const identifierOf = (repeat: string | number): string => `${repeat}:${reminder.id}`;
    const when = { ...clockOf(reminder.time), channelId: 'reminders' };
    await declareChannel('reminders');
    await cancelExcept(reminder.id, repeats.map(identifierOf));
    for (const repeat of repeats) {
      await scheduleNotificationAsync({
        identifier: identifierOf(repeat),
        content: { body: i18n.t('reminders.notification'), sound: true },
        trigger:
          repeat === 'daily'
            ? { ...when, type: SchedulableTriggerInputTypes.DAILY }
            : // The library's week starts with Sunday as 1, ours with Monday.
              { ...when, type: SchedulableTriggerInputTypes.WEEKLY, weekday: (repeat % 7) + 1 },
      });
    }
  },

  cancel: (id) => cancelExcept(id, []),
  scheduledIds: async () => [...new Set((await scheduledIdentifiers()).map(reminderIdOf))],
};
