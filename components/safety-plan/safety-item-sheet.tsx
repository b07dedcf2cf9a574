import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useConfirmDelete } from '@/components/together/use-confirm-delete';
import { Button } from '@/components/ui/controls/button';
import { DraftNotice } from '@/components/ui/display/draft-notice';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { deleteSafetyItem, saveSafetyItem } from '@/services/care/safety-plan.service';
import { run } from '@/store/run-service';
import { PEOPLE_SECTION, type SafetyItem, type SafetySectionKey } from '@/types/safety-plan';
import { cleanPhoneNumber } from '@/utils/crisis-contact';
import { requiredText, withRule } from '@/utils/form-rules';

const schema = z.object({ text: requiredText(), phone: withRule(z.string(), cleanPhoneNumber) });

type Props = { section: SafetySectionKey; item?: SafetyItem };

/** Adds an item to a section of the plan, or changes or deletes the one given. */
export function SafetyItemSheet({ section, item }: Props): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const confirmDelete = useConfirmDelete();
  const title = t(`safetyPlan.${section}.title`);
  const isPerson = section === PEOPLE_SECTION;
  const draft = useDraftForm({
    draftKey: ['safety-plan', section, item?.text, item?.phone].filter(Boolean).join(':'),
    schema,
    stored: item ?? { text: '', phone: '' },
    fields: {
      text: { kind: 'text', label: title },
      phone: { kind: 'choice', label: t('safetyPlan.phone') },
    },
  });
  const { control } = draft.form;

  async function save(): Promise<void> {
    if ((await draft.submit((values) => run(saveSafetyItem, section, values, item)))?.ok) close();
  }

  const remove = (stored: SafetyItem): Promise<void> =>
    confirmDelete({
      title: t('safetyPlan.deleteTitle'),
      remove: () => run(deleteSafetyItem, section, stored),
      onDeleted: () => {
        draft.discard();
        close();
      },
    });

  return (
    <Sheet title={title} footer={<Button label={t('common.save')} onPress={save} />}>
      <DraftNotice draft={draft} />
      <FormTextField
        control={control}
        name="text"
        multiline
        lines={isPerson ? 1 : 3}
        label={t(`safetyPlan.${section}.prompt`)}
      />
      {isPerson && (
        <FormTextField
          control={control}
          name="phone"
          inputMode="tel"
          autoComplete="off"
          label={t('safetyPlan.phone')}
          hint={t('safetyPlan.phoneHint')}
        />
      )}
      {item && <Button variant="danger" label={t('common.delete')} onPress={() => remove(item)} />}
    </Sheet>
  );
}
