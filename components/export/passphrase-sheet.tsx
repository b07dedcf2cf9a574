import { type ReactElement, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/controls/button';
import { ToggleRow } from '@/components/ui/controls/toggle-row';
import { AppText } from '@/components/ui/display/app-text';
import { Notice } from '@/components/ui/display/notice';
import { FormTextField } from '@/components/ui/fields/form-text-field';
import { Section } from '@/components/ui/layout/section';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useCloseOverlay } from '@/hooks/use-overlay';
import { i18n } from '@/locales/i18n';

const LENGTH = { least: 8 };
const schema = z
  .object({
    passphrase: z
      .string()
      .min(LENGTH.least, { error: () => i18n.t('exportPassphrase.tooShort', LENGTH) }),
    repeated: z.string(),
  })
  .refine(({ passphrase, repeated }) => passphrase === repeated, {
    error: () => i18n.t('exportPassphrase.differs'),
    path: ['repeated'],
  });
const AS_TYPED = { autoCorrect: false, autoCapitalize: 'none', spellCheck: false } as const;

/** What is typed here is no draft: it is never stored. */
export function PassphraseSheet({
  onChosen,
}: {
  onChosen: (passphrase: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const [isShown, setIsShown] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { passphrase: '', repeated: '' },
  });
  const submit = (): Promise<void> =>
    handleSubmit(({ passphrase }) => {
      close();
      onChosen(passphrase);
    })();
  const field = { control, secureTextEntry: !isShown, ...AS_TYPED };

  return (
    <Sheet
      title={t('exportPassphrase.title')}
      footer={<Button label={t('exportPassphrase.submit')} onPress={submit} />}
    >
      <Notice icon="key-outline" message={t('exportPassphrase.warning')} />
      <FormTextField
        {...field}
        name="passphrase"
        label={t('exportPassphrase.label')}
        hint={t('exportPassphrase.hint', LENGTH)}
      />
      <FormTextField
        {...field}
        name="repeated"
        label={t('exportPassphrase.repeat')}
        onSubmitEditing={submit}
      />
      <Section>
        <ToggleRow label={t('exportPassphrase.show')} value={isShown} onChange={setIsShown} />
      </Section>
      <AppText variant="caption" tone="muted">
        {t('exportPassphrase.about')}
      </AppText>
    </Sheet>
  );
}
