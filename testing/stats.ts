import { HOUR } from '@/constants/time';
import { frontEntries } from '@/services/database/schema';
import { getFrontPatterns, getFrontTotals } from '@/services/stats/stats.service';
import { NOT_SURE_ID } from '@/utils/not-sure';
import { rangeOf } from '@/utils/stats-ranges';

import { addMember, at, createTestContext } from './context';

/** Entries are `[name, start, end]`; a bare time is on 30 November, the day before the clock's. */
export async function given(entries, options) {
  const context = await createTestContext(options);
  const instant = (text) => at(text.includes('T') ? text : `2026-11-30T${text}Z`);
  for (const name of new Set(entries.map(([name]) => name))) {
    await addMember(context, name, {
      id: name,
      isCustomFront: name === 'Asleep' || name === NOT_SURE_ID,
    });
  }
  for (const [memberId, start, end] of entries) {
    const times = { startAt: instant(start), endAt: end ? instant(end) : null };
    await context.db.write(({ orm }) =>
      orm.insert(frontEntries).values({ id: context.newId(), memberId, isPrimary: true, ...times }),
    );
  }
  const query = (choice, more) => ({ ...rangeOf(choice, context.now()), ...more });
  return {
    context,
    totals: (choice = 'yesterday', more) => getFrontTotals(context, query(choice, more)),
    patterns: (choice = 'yesterday', more) => getFrontPatterns(context, query(choice, more)),
  };
}

export const hours = ({ members }) =>
  Object.fromEntries(members.map(({ memberId, durationMs }) => [memberId, durationMs / HOUR]));
