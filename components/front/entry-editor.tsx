import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { DraftNotice } from '@/components/ui/display/draft-notice';
import { Stack } from '@/components/ui/layout/stack';
import { changedFields, useDraftForm } from '@/hooks/use-draft-form';
import { useMemberNames } from '@/hooks/use-member-names';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { announce } from '@/services/device/screen-reader';
import { deleteEntry } from '@/services/front/front-entry.service';
import { endFront } from '@/services/front/front.service';
import { offerUndo } from '@/store/front-actions';
import { type Outcome, run } from '@/store/run-service';
import type { ShownEntry } from '@/types/front';

import { entrySchema, type EntryValues, toValues } from './entry-schema';
import { EntryTimes } from './entry-times';
import { EntryWho } from './entry-who';
import { EntryWords } from './entry-words';
import { SaveProblem } from './save-problem';
import { useEntrySaving } from './use-entry-saving';

export function EntryEditor({ entry }: { entry: ShownEntry }): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const { edit } = useEntrySaving();
  const [stored] = useState(() => toValues(entry));
  const [refusal, setRefusal] = useState('');
  const draft = useDraftForm({
    draftKey: `front-entry:${entry.id}`,
    schema: entrySchema(stored),
    stored,
  });
  const { form } = draft;
  const { nameOf } = useMemberNames();

  async function saveChanges(values: EntryValues): Promise<Outcome<unknown>> {
    const changes = changedFields(values, stored);
    // Writing nothing keeps the last switch's undo on offer.
    return changes ? edit(entry.id, changes) : { ok: true, value: null };
  }

  async function saveAndClose(): Promise<boolean> {
    const outcome = await draft.submit(saveChanges);
    setRefusal(outcome?.ok === false ? outcome.message : '');
    if (outcome?.ok) close();
    return outcome?.ok ?? false;
  }

  async function save(): Promise<void> {
    if (await saveAndClose()) announce(t('front.entry.saved'));
  }

  async function endNow(): Promise<void> {
    if (!(await saveAndClose())) return;
    const outcome = await run(endFront, form.getValues('memberId'));
    if (outcome.ok && outcome.value) offerUndo(outcome.value, nameOf(outcome.value.memberId));
  }

  async function remove(): Promise<void> {
    const outcome = await run(deleteEntry, entry.id);
    if (!outcome.ok) return;
    draft.discard();
    close();
    offerUndo(outcome.value, nameOf(outcome.value.memberId));
  }

  return (
    <>
      <DraftNotice draft={draft} />
      <EntryWords control={form.control} noteLines={2} onDone={save} />
      <EntryTimes form={form} onEndNow={stored.endAt === null ? endNow : undefined} />
      <EntryWho control={form.control} />
      <SaveProblem control={form.control} refusal={refusal} />
      <Stack wrap gap="sm">
        <Button
          variant="danger"
          label={t('common.delete')}
          spokenLabel={t('front.entry.delete')}
          onPress={remove}
        />
        <Button grow label={t('common.save')} onPress={save} />
      </Stack>
    </>
  );
}
