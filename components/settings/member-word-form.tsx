import { type ReactElement, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/controls/button';
import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { AppText } from '@/components/ui/display/app-text';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { Card } from '@/components/ui/layout/card';
import { Section } from '@/components/ui/layout/section';
import { MAX_LENGTH } from '@/constants/limits';
import { changeSettings, useSettings } from '@/store/settings';
import { MEMBER_WORDS, type Settings } from '@/types/settings';
import { requiredText } from '@/utils/form-rules';

const word = requiredText(MAX_LENGTH.memberWord).trim();
const schema = z.object({ customWordSingular: word, customWordPlural: word });
const WORD_INPUT = { max: MAX_LENGTH.memberWord, autoCapitalize: 'none' } as const;

type Props = {
  submitLabel: string;
  onDone: () => void;
  /** Lays out the form's two parts: a sheet keeps the button in its footer. */
  layout: (fields: ReactElement, submit: ReactElement) => ReactElement;
};

export function MemberWordForm({ submitLabel, onDone, layout }: Props): ReactElement {
  const { t } = useTranslation();
  const { memberWord: stored, customWordSingular, customWordPlural } = useSettings();
  const [memberWord, setMemberWord] = useState(stored);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { customWordSingular, customWordPlural },
  });

  async function save(custom?: Partial<Settings>): Promise<void> {
    if (await changeSettings({ memberWord, ...custom })) onDone();
  }

  return layout(
    <>
      <AppText>{t('settings.word.question')}</AppText>
      <Section>
        {MEMBER_WORDS.map((choice) => (
          <ChoiceRow
            key={choice}
            label={
              choice === 'custom'
                ? t('settings.word.custom')
                : t(`common.memberWords.${choice}.plural`)
            }
            selected={choice === memberWord}
            onPress={() => setMemberWord(choice)}
          />
        ))}
      </Section>
      {memberWord === 'custom' && (
        <Card>
          <FormTextField
            control={control}
            name="customWordSingular"
            label={t('settings.word.singular')}
            {...WORD_INPUT}
          />
          <FormTextField
            control={control}
            name="customWordPlural"
            label={t('settings.word.plural')}
            {...WORD_INPUT}
          />
        </Card>
      )}
    </>,
    <Button
      label={submitLabel}
      onPress={() => (memberWord === 'custom' ? handleSubmit((custom) => save(custom))() : save())}
    />,
  );
}
