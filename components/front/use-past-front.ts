import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HOUR } from '@/constants/time';
import { type DraftForm, useDraftForm } from '@/hooks/use-draft-form';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { offerUndo } from '@/store/front-actions';
import type { Fronter } from '@/types/front';
import type { Instant } from '@/types/model';
import { minuteOf } from '@/utils/minutes';

import { pastFrontSchema, type PastFrontValues } from './entry-schema';
import { wordDraftFields } from './entry-words';
import { submitEntry } from './submit-entry';
import { useCorrection } from './use-correction';
import { useFronters } from './use-fronters';

/** What was picked on the way here. No abandoned draft replaces it. */
export type PastFrontStart = { fronters?: Fronter[]; startAt?: Instant; endAt?: Instant };

/** The given span, an hour from the given start, or else the hour just past. */
function suggestedFront({ fronters = [], startAt, endAt }: PastFrontStart): PastFrontValues {
  const now = minuteOf(Date.now());
  const start = startAt !== undefined && startAt < now ? startAt : now - HOUR;
  const end = Math.min(endAt ?? start + HOUR, now);
  return { fronters, startAt: start, endAt: end, status: '', notes: '' };
}

export type PastFront = { draft: DraftForm<PastFrontValues>; save: () => Promise<void> };

/** Logs a front of one or several that nobody recorded at the time. */
export function usePastFront(start: PastFrontStart): PastFront {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const correct = useCorrection();
  const { find, namesOf } = useFronters();
  const [stored] = useState(() => suggestedFront(start));
  const draft = useDraftForm({
    draftKey: 'front-entry:new',
    schema: pastFrontSchema(),
    stored,
    fields: {
      ...wordDraftFields(),
      fronters: { kind: 'suggested', label: t('front.entry.who') },
      startAt: { kind: 'suggested', label: t('front.entry.start') },
      endAt: { kind: 'suggested', label: t('front.entry.end') },
    },
    chosen: [
      ...(start.fronters ? (['fronters'] as const) : []),
      ...(start.startAt === undefined ? [] : (['startAt', 'endAt'] as const)),
    ],
  });

  async function save(): Promise<void> {
    // A draft can name someone who has been deleted since.
    const known = draft.form.getValues('fronters').filter(({ memberId }) => find(memberId));
    draft.form.setValue('fronters', known);
    const outcome = await submitEntry(draft, ({ fronters, ...fields }) => {
      const primaryFirst = [...fronters].sort((a, b) => Number(b.isPrimary) - Number(a.isPrimary));
      return correct({ kind: 'added', fronters: primaryFirst, fields });
    });
    if (!outcome?.ok) return;
    close();
    if (outcome.value) offerUndo(outcome.value, namesOf(outcome.value.memberIds));
  }

  return { draft, save };
}
