import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/controls/button';
import { DraftNotice } from '@/components/ui/display/draft-notice';
import { Notice } from '@/components/ui/display/notice';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { Sheet } from '@/components/ui/overlays/sheet';
import { MAX_LENGTH } from '@/constants/limits';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { saveCrisisMessage } from '@/services/care/crisis-message.service';
import { run } from '@/store/run-service';
import { linesIn, ONE_TEXT_LENGTH, textBody } from '@/utils/crisis-contact';
import { limitedText } from '@/utils/form-rules';
import { textLength } from '@/utils/text';

const schema = z.object({ body: limitedText(MAX_LENGTH.crisisMessage) });

type Props = { message: string; country: string; canText: boolean };

export function MessageSheet({ message, country, canText }: Props): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const draft = useDraftForm({
    draftKey: 'crisis-message',
    schema,
    stored: { body: message },
    fields: { body: { kind: 'text', label: t('crisis.message.title') } },
  });
  const { control } = draft.form;
  const typed = useWatch({ control, name: 'body' }).trim();
  const isLong = linesIn(country).some(
    (line) => line.textNumber && textLength(textBody(line, typed)) > ONE_TEXT_LENGTH,
  );

  async function save(): Promise<void> {
    const outcome = await draft.submit(({ body }) => run(saveCrisisMessage, body));
    if (outcome?.ok) close();
  }

  return (
    <Sheet
      title={t('crisis.message.title')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <DraftNotice draft={draft} />
      <FormTextField
        control={control}
        name="body"
        multiline
        hideLabel
        label={t('crisis.message.title')}
        placeholder={t('crisis.message.example')}
        hint={t(canText ? 'crisis.message.howItIsUsed' : 'crisis.message.toReadOut')}
        max={MAX_LENGTH.crisisMessage}
      />
      {isLong && <Notice message={t('crisis.message.long', { max: ONE_TEXT_LENGTH })} />}
    </Sheet>
  );
}
