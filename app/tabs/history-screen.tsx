import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { NewEntrySheet } from '@/components/front/new-entry-sheet';
import { Timeline } from '@/components/history/timeline';
import { StatisticsView } from '@/components/stats/statistics-view';
import { IconButton } from '@/components/ui/controls/icon-button';
import { Segmented } from '@/components/ui/controls/segmented';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useOpenOverlay } from '@/hooks/use-overlay';

const VIEWS = ['timeline', 'statistics'] as const;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const [view, setView] = useState<(typeof VIEWS)[number]>('timeline');
  const other = view === 'timeline' ? 'statistics' : 'timeline';
  // With large text the segments would stack and fill the screen, so a button stands in for them.
  const { isCramped } = useLayout();

  return (
    <ScreenFrame
      title={t(isCramped && view === 'statistics' ? 'history.statistics' : 'navigation.history')}
      actions={
        <>
          {isCramped && (
            <IconButton
              icon={other === 'timeline' ? 'list-outline' : 'pie-chart-outline'}
              label={t(`history.${other}`)}
              onPress={() => setView(other)}
            />
          )}
          <IconButton
            icon="add"
            label={t('front.entry.add')}
            onPress={() => open(<NewEntrySheet />)}
          />
        </>
      }
    >
      {!isCramped && (
        <View style={styles.views}>
          <Segmented
            label={t('history.view')}
            options={VIEWS.map((value) => ({ value, label: t(`history.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </View>
      )}
      {view === 'timeline' ? <Timeline /> : <StatisticsView />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
