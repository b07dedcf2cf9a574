import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { DraftNotice } from '@/components/ui/display/draft-notice';
import { Stack } from '@/components/ui/layout/stack';
import { Sheet } from '@/components/ui/overlays/sheet';
import { changedFields, useDraftForm } from '@/hooks/use-draft-form';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { deleteEntry } from '@/services/front/front-entry.service';
import { endFront } from '@/services/front/front.service';
import { announceStored, offerUndo } from '@/store/front-actions';
import { type Outcome, run } from '@/store/run-service';
import type { FrontChange, ShownEntry } from '@/types/front';
import { NOT_SURE_ID } from '@/utils/not-sure';

import { entrySchema, toValues } from './entry-schema';
import { EntryTimes } from './entry-times';
import { EntryWho } from './entry-who';
import { EntryWords, wordDraftFields } from './entry-words';
import { submitEntry } from './submit-entry';
import { useCorrection } from './use-correction';
import { useFronters } from './use-fronters';

type Saved = Outcome<FrontChange | null>;

export function EntryEditor({ entry }: { entry: ShownEntry }): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const correct = useCorrection();
  const { namesOf } = useFronters();
  const [stored] = useState(() => toValues(entry));
  // Only words are kept: a time or a name picked hours ago and never saved must not come back.
  const draft = useDraftForm({
    draftKey: `front-entry:${entry.id}`,
    schema: entrySchema(stored),
    stored,
    fields: wordDraftFields(),
  });
  const { form } = draft;
  const isNotSure = stored.memberId === NOT_SURE_ID;

  function offerUndoOf(outcome: Saved): void {
    if (outcome.ok && outcome.value) offerUndo(outcome.value, namesOf(outcome.value.memberIds));
  }

  async function saveAndClose(): Promise<Saved | null> {
    const outcome = await submitEntry(draft, (values) =>
      correct({ kind: 'edited', id: entry.id, changes: changedFields(values, stored) ?? {} }),
    );
    if (!outcome?.ok) return null;
    close();
    return outcome;
  }

  async function save(): Promise<void> {
    const { status: _, notes: __, ...others } = changedFields(form.getValues(), stored) ?? {};
    const saved = await saveAndClose();
    if (!saved) return;
    // A status is set many times a day, and needs no message over the screen.
    if (Object.keys(others).length > 0) offerUndoOf(saved);
    else announceStored(saved, namesOf([stored.memberId]));
  }

  async function endNow(): Promise<void> {
    if (await saveAndClose()) offerUndoOf(await run(endFront, form.getValues('memberId')));
  }

  async function remove(): Promise<void> {
    const outcome = await run(deleteEntry, entry.id);
    if (!outcome.ok) return;
    draft.discard();
    close();
    offerUndoOf(outcome);
  }

  return (
    <Sheet title={entry.member.name} footer={<Button label={t('common.save')} onPress={save} />}>
      <FormProvider {...form}>
        <DraftNotice draft={draft} />
        {isNotSure && <EntryWho label={t('front.entry.whoWasIt')} />}
        <EntryWords storedNotes={stored.notes} onDone={save} />
        <EntryTimes onEndNow={stored.endAt === null ? endNow : undefined} />
        {!isNotSure && <EntryWho label={t('front.entry.who')} />}
        <Stack wrap>
          <Button small variant="danger" label={t('front.entry.delete')} onPress={remove} />
        </Stack>
      </FormProvider>
    </Sheet>
  );
}
