import { DAY } from '@/constants/time';

import type { Context } from '../context';
import { readSettings } from '../settings/settings.service';

const MONTH = 30 * DAY;

/** When each kind of record was made. */
const RECORD_TIMES = {
  front_entries: 'start_at',
  members: 'created_at',
  notes: 'created_at',
  journal_entries: 'created_at',
  polls: 'created_at',
  chat_messages: 'created_at',
};

const HAS_RECORD_BETWEEN = Object.entries(RECORD_TIMES)
  .map(([table, time]) => `EXISTS (SELECT 1 FROM ${table} WHERE ${time} BETWEEN ? AND ?)`)
  .join(' OR ');

/** Whether a record has been in no export for a month, and a month has passed since it was said. */
export function isExportOverdue({ db, now }: Context): Promise<boolean> {
  return db.read(async (session) => {
    const { lastExportAt, exportAdvisedAt } = await readSettings(session);
    const monthAgo = now() - MONTH;
    if (Math.max(lastExportAt ?? 0, exportAdvisedAt ?? 0) > monthAgo) return false;
    const span = Object.keys(RECORD_TIMES).flatMap(() => [(lastExportAt ?? 0) + 1, monthAgo]);
    return (await session.rows(`SELECT 1 WHERE ${HAS_RECORD_BETWEEN}`, span)).length > 0;
  });
}
