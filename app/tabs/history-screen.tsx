import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NewEntrySheet } from '@/components/front/new-entry-sheet';
import { Timeline } from '@/components/history/timeline';
import { StatisticsView } from '@/components/stats/statistics-view';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenFrame } from '@/components/ui/screen-frame';
import { Segmented } from '@/components/ui/segmented';
import { SPACE } from '@/constants/theme';
import { useOpenOverlay } from '@/hooks/use-overlay';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const [view, setView] = useState<'timeline' | 'statistics'>('timeline');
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
      <View style={styles.views}>
        <Segmented
          label={t('navigation.history')}
          options={[
            { value: 'timeline', label: t('history.timeline') },
            { value: 'statistics', label: t('history.statistics') },
          ]}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'timeline' ? <Timeline /> : <StatisticsView />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
