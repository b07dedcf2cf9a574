import type { IncomingRecords } from '../incoming';
import type { SourceReminder } from '../source-data';
import type { Job } from './job';
import { contentKey, KeyMaker } from './keys';

const scheduleOf = ({ time, weekdays }: SourceReminder): string => `${time} ${weekdays.join()}`;

/** Switched off, since ours say other words than the ones that these were set for. */
export function normaliseReminders(job: Job): IncomingRecords['reminders'] {
  const { data, findings } = job;
  const keys = new KeyMaker<SourceReminder>(job, 'reminders', data.reminders, (reminder) =>
    contentKey(scheduleOf(reminder)),
  );
  const bySchedule = new Map<string, IncomingRecords['reminders'][number]>();
  for (const [index, reminder] of data.reminders.entries()) {
    const { time, weekdays } = reminder;
    const key = keys.keyFor(reminder, index);
    if (key === null) continue;
    // Without their words, two reminders at one time are the same reminder.
    if (bySchedule.has(scheduleOf(reminder))) {
      findings.skipped('reminders', 'importing.skipped.sameReminderTime');
    } else {
      bySchedule.set(scheduleOf(reminder), { key, time, weekdays, enabled: false });
    }
  }
  if (bySchedule.size > 0) findings.notice('importing.notices.remindersOff');
  return [...bySchedule.values()];
}
