import { addReminder, asNumber, asText, EVERY_DAY, type ForeignFile, type Row } from '../toolkit';

function weekdaysOf({ schedule_kind: kind, schedule_dow_mask: mask }: Row): number[] {
  if (kind !== 'weekly') return kind === 'daily' ? EVERY_DAY : [];
  // Monday is the lowest bit.
  return EVERY_DAY.filter((day) => (asNumber(mask) ?? 0) & (1 << (day - 1)));
}

export function readSheafReminders(list: unknown, file: ForeignFile): void {
  for (const row of file.rows(list, 'reminders')) {
    addReminder(file, row, asText(row.schedule_time), weekdaysOf(row));
  }
}
