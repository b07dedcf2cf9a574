import { type ReactElement, useState } from 'react';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { DraftNotice } from '@/components/ui/display/draft-notice';
import { Sheet } from '@/components/ui/overlays/sheet';
import { HOUR } from '@/constants/time';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useFormat } from '@/hooks/use-format';
import { useMembers } from '@/hooks/use-members';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { showToast } from '@/store/toasts';
import type { Instant } from '@/types/model';

import { entrySchema, type EntryValues } from './entry-schema';
import { EntryTimes } from './entry-times';
import { EntryWho } from './entry-who';
import { EntryWords } from './entry-words';
import { SaveProblem } from './save-problem';
import { useEntrySaving } from './use-entry-saving';

type Props = { memberId?: string; startAt?: Instant; endAt?: Instant };

/** An hour from the given start, or else the hour just past. */
function suggestedEntry({ memberId = '', startAt, endAt }: Props): EntryValues {
  const now = startOfMinute(Date.now()).getTime();
  const start = startAt !== undefined && startAt < now ? startAt : now - HOUR;
  return {
    memberId,
    startAt: start,
    endAt: Math.min(endAt ?? start + HOUR, now),
    isPrimary: true,
    status: '',
    notes: '',
  };
}

/** For a front that nobody recorded at the time. */
export function NewEntrySheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const close = useCloseOverlay();
  const { byId } = useMembers();
  const { add } = useEntrySaving();
  const [stored] = useState(() => suggestedEntry(props));
  const [refusal, setRefusal] = useState('');
  const draft = useDraftForm({
    draftKey: 'front-entry:new',
    schema: entrySchema(),
    stored,
    keepsWhole: true,
  });
  const { form } = draft;

  async function save(): Promise<void> {
    const outcome = await draft.submit(add);
    setRefusal(outcome?.ok === false ? outcome.message : '');
    if (!outcome?.ok) return;
    const { memberId, startAt } = form.getValues();
    close();
    // It may be far down the timeline, so its arrival is said.
    showToast({
      message: t('front.entry.added', {
        name: byId.get(memberId)?.label,
        time: format.dateTime(startAt),
      }),
    });
  }

  return (
    <Sheet title={t('front.entry.add')}>
      <DraftNotice draft={draft} />
      <EntryWho control={form.control} />
      <EntryTimes form={form} isNew />
      <EntryWords control={form.control} noteLines={1} />
      <SaveProblem control={form.control} refusal={refusal} />
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
}
