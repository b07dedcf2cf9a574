import {
  addReminder,
  asList,
  asNumber,
  asText,
  embeddedJson,
  EVERY_DAY,
  type ForeignFile,
  type Row,
} from '../toolkit';

/** Prism writes these as their positions. */
const ON_SCHEDULE = 0;
const WEEKLY = 1;

function weekdaysOf(reminder: Row): (number | null)[] {
  if ((reminder.trigger ?? ON_SCHEDULE) !== ON_SCHEDULE) return [];
  if (reminder.frequency === WEEKLY || reminder.frequency === 'weekly') {
    // Its week runs from 0, Sunday.
    return asList(embeddedJson(reminder.weeklyDays)).map((day) => (day === 0 ? 7 : asNumber(day)));
  }
  return (asNumber(reminder.intervalDays) ?? 1) <= 1 ? EVERY_DAY : [];
}

/** Prism writes these lists under the same names in its own export and in PluralPort. */
export function readPrismExtras(modules: Row, file: ForeignFile): void {
  for (const row of file.rows(modules.reminders, 'reminders')) {
    addReminder(file, row, asText(row.timeOfDay), weekdaysOf(row));
  }
  file.leave('formatFindings.left.habits', modules.habits, modules.habitCompletions);
  file.leave('formatFindings.left.friends', modules.friends);
  file.leave('formatFindings.left.chatCategories', modules.conversationCategories);
}
