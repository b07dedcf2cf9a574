import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import { isBackup, type SavedCopy } from '@/types/backup';

import { describeSize } from './describe-size';
import type { Restorer } from './use-restorer';

type Props = {
  title: string;
  hint?: string;
  copies: SavedCopy[];
  restorer: Restorer;
  disabled?: boolean;
};

/** Backups or snapshots, each a row that restores it. With none, nothing is drawn. */
export function CopySection({
  copies,
  restorer,
  disabled,
  ...section
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  if (copies.length === 0) return null;

  function describe({ reason, source, sizeBytes }: SavedCopy): string {
    const why = source
      ? t('backups.beforeImportFrom', { app: source.appName })
      : t(`backups.reasons.${reason}`);
    return [why, source?.fileName, describeSize(sizeBytes, format)].filter(Boolean).join(' · ');
  }

  return (
    <Section {...section}>
      {copies.map((copy) => (
        <Row
          key={copy.id}
          icon={isBackup(copy) ? 'archive-outline' : 'time-outline'}
          label={format.dateTime(copy.createdAt)}
          detail={describe(copy)}
          trailing={
            restorer.restoringId === copy.id ? (
              <ActivityIndicator aria-label={t('backups.restore.working')} color={colors.accent} />
            ) : undefined
          }
          disabled={disabled || restorer.restoringId !== null}
          onPress={() => restorer.offer(copy)}
        />
      ))}
    </Section>
  );
}
