import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewEntrySheet } from '@/components/front/new-entry-sheet';
import { Timeline } from '@/components/history/timeline';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenFrame } from '@/components/ui/screen-frame';
import { useOpenOverlay } from '@/hooks/use-overlay';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  return (
    <ScreenFrame
      title={t('navigation.history')}
      actions={
        <IconButton
          icon="add"
          label={t('front.entry.add')}
          onPress={() => open(<NewEntrySheet />)}
        />
      }
    >
      <Timeline />
    </ScreenFrame>
  );
}
