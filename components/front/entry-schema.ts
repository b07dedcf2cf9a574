import { z } from 'zod';

import { MAX_LENGTH } from '@/constants/limits';
import { i18n } from '@/locales/i18n';
import type { EntryFields } from '@/types/front';
import { checkEnd, checkStart } from '@/utils/entry-rules';
import { limitedText, withRule } from '@/utils/form-rules';

export type EntryValues = Omit<EntryFields, 'status' | 'notes'> & { status: string; notes: string };

export function toValues({
  memberId,
  startAt,
  endAt,
  isPrimary,
  status,
  notes,
}: EntryFields): EntryValues {
  return { memberId, startAt, endAt, isPrimary, status: status ?? '', notes: notes ?? '' };
}

/** `before` is the stored entry, whose own times and status are never refused. */
export function entrySchema(before?: EntryValues): z.ZodType<EntryValues, EntryValues> {
  const fields = z.object({
    memberId: z.string().min(1, i18n.t('front.entry.chooseWho')),
    startAt: z.number(),
    endAt: z.number().nullable(),
    isPrimary: z.boolean(),
    status: limitedText(MAX_LENGTH.status, before?.status),
    notes: z.string(),
  });
  const withStart = withRule(fields, (times) => checkStart(times, Date.now(), before), ['startAt']);
  return withRule(withStart, (times) => checkEnd(times, Date.now(), before), ['endAt']);
}
