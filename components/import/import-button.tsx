import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { Notice } from '@/components/ui/display/notice';
import { Stack } from '@/components/ui/layout/stack';
import { useDialog } from '@/components/ui/overlays/use-dialog';
import { useFormat } from '@/hooks/use-format';
import { RECORD_TYPES } from '@/services/import/findings';
import { type ImportFlow, type PreviewStep, removesRecords } from '@/store/import-flow';

type Props = { flow: ImportFlow; step: PreviewStep };

/** Starts the import. Replace first says what will go. */
export function ImportButton({ flow, step: { plan, choices, error } }: Props): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { confirm } = useDialog();
  const { willRemove, frontConflict, format } = plan.preview;
  const isUnanswered = frontConflict !== null && choices.front === null;
  const asksFirst = choices.mode === 'replace' && (removesRecords(plan) || !flow.isFirstLaunch);

  function confirmReplace(): Promise<boolean> {
    const going = RECORD_TYPES.flatMap((type) => {
      const count = willRemove?.[type];
      const label = t(`importing.types.${type}`);
      return count ? [`• ${t('common.labelAndValue', { label, value: number(count) })}`] : [];
    });
    const paragraphs = [
      ...(going.length > 0 ? [[t('importFlow.replace.going'), ...going].join('\n')] : []),
      t(format === 'porch' ? 'importFlow.replace.ownExport' : 'importFlow.replace.staying'),
      t('importFlow.replace.snapshot'),
    ];
    return confirm({
      title: t('importFlow.replace.title'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('importFlow.mode.replace'),
      danger: true,
    });
  }

  async function start(): Promise<void> {
    if (!asksFirst || (await confirmReplace())) await flow.confirm();
  }

  return (
    <Stack gap="sm">
      {error !== null && <Notice isError message={error} />}
      <Button
        variant={asksFirst ? 'danger' : 'primary'}
        label={t(asksFirst ? 'importFlow.replace.start' : 'importFlow.preview.start')}
        busy={choices !== plan.choices}
        disabled={isUnanswered}
        onPress={start}
      />
      <AppText variant="caption" tone="muted" centered>
        {t(isUnanswered ? 'importing.errors.frontUnanswered' : 'importFlow.preview.canUndo')}
      </AppText>
    </Stack>
  );
}
