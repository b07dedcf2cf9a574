import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { DraftNotice } from '@/components/ui/display/draft-notice';
import { Card } from '@/components/ui/layout/card';
import { Screen } from '@/components/ui/screens/screen';
import { useGoBack } from '@/hooks/use-back';
import type { DraftForm } from '@/hooks/use-draft-form';
import type { Outcome } from '@/store/run-service';

type Props<Values extends FieldValues> = {
  title: string;
  draft: DraftForm<Values>;
  save: (values: Values) => Promise<Outcome<unknown>>;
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
