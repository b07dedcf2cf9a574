import { getISODay } from 'date-fns/getISODay';

import type { SimplyPluralDump } from './dump';
import { addReminder, asNumeral, asRow, asText, EVERY_DAY, type Row } from '../toolkit';

/** A reminder repeats every so many days from its start, so every seven is that day's weekday. */
function weekdaysOf({ dayInterval, startTime }: Row): number[] {
  const interval = asNumeral(dayInterval);
  if (interval !== 7) return interval === 1 ? EVERY_DAY : [];
  const { year, month, day } = asRow(startTime);
  return [getISODay(new Date(Number(year), Number(month) - 1, Number(day)))];
}

export function readReminders(dump: SimplyPluralDump): void {
  // The second is misspelt in the export too. The third are set off by a front.
  for (const key of ['repeatedReminders', 'repeatedRemidners', 'automatedReminders']) {
    for (const row of dump.collection(key, 'reminders')) {
      const { hour, minute } = asRow(row.time);
      const time = `${asText(hour)}:${asText(minute)?.padStart(2, '0')}`;
      addReminder(dump, row, time, weekdaysOf(row));
    }
  }
}
