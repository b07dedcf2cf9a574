import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EditorFrame } from '@/components/together/editor-frame';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon-button';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { useDialog } from '@/components/ui/overlays/use-dialog';
import { useDraftForm } from '@/hooks/use-draft-form';
import { type OptionInput, optionLimits, savePoll } from '@/services/together/poll.service';
import { run } from '@/store/run-service';
import type { Poll } from '@/types/model';
import { requiredText } from '@/utils/form-rules';

const schema = z.object({
  question: requiredText(),
  options: z.array(z.object({ id: z.string().nullable(), label: requiredText() })),
});
const BLANK: OptionInput = { id: null, label: '' };

export function PollForm({ poll }: { poll: Poll | null }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const draft = useDraftForm({
    draftKey: `poll:${poll?.id ?? 'new'}`,
    schema,
    stored: { question: poll?.question ?? '', options: poll?.options ?? [BLANK, BLANK] },
  });
  const { control } = draft.form;
  const { fields, append, remove } = useFieldArray({ control, name: 'options', keyName: 'key' });
  const { min, max } = optionLimits(poll);

  async function removeOption(index: number): Promise<void> {
    const count = poll?.votes.filter(({ optionId }) => optionId === fields[index]?.id).length ?? 0;
    const question = {
      title: t('polls.removeTitle'),
      message: t('polls.votesLost', { count }),
      confirmLabel: t('common.remove'),
      danger: true,
    };
    if (count === 0 || (await confirm(question))) remove(index);
  }

  return (
    <EditorFrame
      title={t(poll ? 'polls.edit' : 'polls.new')}
      draft={draft}
      save={(values) => run(savePoll, poll?.id ?? null, values)}
    >
      <FormTextField
        control={control}
        name="question"
        label={t('polls.question')}
        multiline
        lines={2}
      />
      {fields.map(({ key }, index) => {
        const name = t('polls.option', { number: index + 1 });
        return (
          <FormTextField
            key={key}
            control={control}
            name={`options.${index}.label`}
            label={name}
            multiline
            lines={1}
            trailing={
              fields.length > min && (
                <IconButton
                  variant="plain"
                  icon="close"
                  label={t('common.removeNamed', { name })}
                  onPress={() => removeOption(index)}
                />
              )
            }
          />
        );
      })}
      {fields.length < max && (
        <Button
          variant="secondary"
          icon="add"
          label={t('polls.addOption')}
          onPress={() => append(BLANK)}
        />
      )}
    </EditorFrame>
  );
}
