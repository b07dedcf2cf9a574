import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DraftNotice } from '@/components/ui/draft-notice';
import { Screen } from '@/components/ui/screen';
import type { Outcome } from '@/hooks/run-service';
import { useGoBack } from '@/hooks/use-back';
import type { DraftForm } from '@/hooks/use-draft-form';

type Props<Values extends FieldValues> = {
  title: string;
  draft: DraftForm<Values>;
  save: (values: Values) => Promise<Outcome<string>>;
  children: ReactNode;
};

/** A form's screen. Save is in the header, clear of the keyboard, and leads back when it works. */
export function EditorFrame<Values extends FieldValues>({
  title,
  draft,
  save,
  children,
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  async function submit(): Promise<void> {
    if ((await draft.submit(save))?.ok) goBack?.();
  }

  return (
    <Screen title={title} actions={<Button small label={t('common.save')} onPress={submit} />}>
      <DraftNotice draft={draft} />
      <Card>{children}</Card>
    </Screen>
  );
}
