import type { ForeignFile } from './foreign-file';
import { countFilled } from './lookups';
import { asId, type Row } from '../../values';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/**
 * Brings a reminder's time over. `time` is `H:mm`, and weekday 1 is Monday. One that has no such
 * time or no weekdays follows another rule, and is only counted.
 */
export function addReminder(
  file: ForeignFile,
  row: Row,
  time: string | null,
  weekdays: readonly unknown[],
): void {
  const [, hour, minute] = /^([01]?\d|2[0-3]):([0-5]\d)\b/.exec(time ?? '') ?? [];
  const days = EVERY_DAY.filter((day) => weekdays.includes(day));
  if (!hour || days.length === 0) {
    file.findings.notBroughtOver('formatFindings.left.reminders', 1, 'reminders');
    return;
  }
  const id = asId(row.id ?? row._id);
  file.data.reminders.push({ id, time: `${hour.padStart(2, '0')}:${minute}`, weekdays: days });
  const hasWords = countFilled([row], 'name', 'title', 'message', 'body');
  file.findings.notBroughtOver('formatFindings.left.reminderWords', hasWords);
}
