import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import type { IconName } from '@/components/ui/display/icon';
import { ProgressBar } from '@/components/ui/display/progress-bar';
import { Stack } from '@/components/ui/layout/stack';
import type { Exporter } from '@/hooks/use-export';
import type { ExportKind } from '@/services/export/share-export';

type Props = {
  exporter: Exporter;
  kind: ExportKind;
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  onPress: () => void;
};

/** Starts an export, and shows its progress in its own place. */
export function ExportButton({
  exporter,
  kind,
  icon = 'share-outline',
  ...button
}: Props): ReactElement {
  const { t } = useTranslation();
  const { running, cancel } = exporter;
  if (running?.kind !== kind) {
    return <Button {...button} icon={icon} disabled={running !== null} />;
  }
  return (
    <Stack gap="sm">
      <AppText variant="label">{t('exporting.preparing')}</AppText>
      <ProgressBar label={t('exporting.preparing')} fraction={running.fraction} />
      <Button variant="secondary" label={t('common.cancel')} onPress={cancel} />
    </Stack>
  );
}
