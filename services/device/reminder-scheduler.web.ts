import { UNAVAILABLE } from './permission';
import type { ReminderScheduler } from './reminder-scheduler';

/** A closed page can show nothing without a push server, and we have none. */
export const reminderScheduler: ReminderScheduler = {
  ...UNAVAILABLE,
  renewsOnReturn: false,
  schedule: async () => undefined,
  cancel: async () => undefined,
  scheduledIds: async () => [],
};
