import { z } from 'zod';

import { MAX_LENGTH } from '@/constants/limits';
import { i18n } from '@/locales/i18n';
import type { EntryFields, EntryTimes, Fronter } from '@/types/front';
import { checkEnd, checkStart } from '@/utils/entry-rules';
import { limitedText, withRule } from '@/utils/form-rules';

export type WordValues = { status: string; notes: string };
export type EntryValues = Fronter & EntryTimes & WordValues;
export type PastFrontValues = { fronters: Fronter[] } & EntryTimes & WordValues;

export function toValues(entry: EntryFields): EntryValues {
  const { memberId, startAt, endAt, isPrimary, status, notes } = entry;
  return { memberId, startAt, endAt, isPrimary, status: status ?? '', notes: notes ?? '' };
}

const fronter = z.object({ memberId: z.string(), isPrimary: z.boolean() });

/** `before` is the stored entry, whose own times and status are never refused. */
function timesAndWords(
  before?: EntryValues,
): z.ZodType<EntryTimes & WordValues, EntryTimes & WordValues> {
  const fields = z.object({
    startAt: z.number(),
    endAt: z.number().nullable(),
    status: limitedText(MAX_LENGTH.status, before?.status),
    notes: z.string(),
  });
  const withStart = withRule(fields, (times) => checkStart(times, Date.now(), before), ['startAt']);
  return withRule(withStart, (times) => checkEnd(times, Date.now(), before), ['endAt']);
}

export function entrySchema(before: EntryValues): z.ZodType<EntryValues, EntryValues> {
  return timesAndWords(before).and(fronter);
}

export function pastFrontSchema(): z.ZodType<PastFrontValues, PastFrontValues> {
  const fronters = z.array(fronter).min(1, i18n.t('front.entry.chooseWho'));
  return timesAndWords().and(z.object({ fronters }));
}
