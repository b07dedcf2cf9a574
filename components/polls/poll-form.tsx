import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EditorFrame } from '@/components/together/editor-frame';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon-button';
import { Notice } from '@/components/ui/display/notice';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { useDialog } from '@/components/ui/overlays/use-dialog';
import { useDraftForm } from '@/hooks/use-draft-form';
import { i18n } from '@/locales/i18n';
import {
  findTwinOption,
  type OptionInput,
  optionLimits,
  type PollInput,
  savePoll,
} from '@/services/together/poll.service';
import { run } from '@/store/run-service';
import type { Poll } from '@/types/model';
import { requiredText } from '@/utils/form-rules';

const BLANK = { id: null, label: '' };

/** `voterIds` lets a draft see that an option it would remove has been voted for since. */
type Values = Required<PollInput> & { options: (OptionInput & { voterIds?: string[] })[] };

function schemaFor(poll: Poll | null): z.ZodType<Values, Values> {
  const option = z.object({ id: z.string().nullable(), label: requiredText() });
  return z.object({
    question: requiredText(),
    description: z.string(),
    options: z.array(option).superRefine((options, context) => {
      const index = findTwinOption(options, poll);
      if (index < 0) return;
      const message = i18n.t('polls.errors.twinOption');
      context.addIssue({ code: 'custom', message, path: [index, 'label'] });
    }),
  });
}

function toValues(poll: Poll | null): Values {
  const options = poll?.options.map((option) => ({
    ...option,
    voterIds: poll.votes
      .filter(({ optionId }) => optionId === option.id)
      .map(({ memberId }) => memberId),
  }));
  return {
    question: poll?.question ?? '',
    description: poll?.description ?? '',
    options: options ?? [BLANK, BLANK],
  };
}

export function PollForm({ poll }: { poll: Poll | null }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const isClosed = poll?.closed ?? false;
  const draft = useDraftForm({
    draftKey: `poll:${poll?.id ?? 'new'}`,
    schema: schemaFor(poll),
    stored: toValues(poll),
    fields: {
      question: { kind: 'text', label: t('polls.question') },
      description: { kind: 'text', label: t('polls.description') },
      options: isClosed ? undefined : { kind: 'list', itemKey: 'id', label: t('polls.options') },
    },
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
      <FormTextField
        control={control}
        name="description"
        label={t('polls.description')}
        multiline
        lines={2}
      />
      {isClosed && <Notice icon="lock-closed-outline" message={t('polls.errors.closedOptions')} />}
      {!isClosed &&
        fields.map(({ key }, index) => {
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
      {!isClosed && fields.length < max && (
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
