import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { NewEntrySheet } from '@/components/front/new-entry-sheet';
import { MonthView } from '@/components/history/month-view';
import { Timeline } from '@/components/history/timeline';
import { StatisticsView } from '@/components/stats/statistics-view';
import { IconButton } from '@/components/ui/controls/icon-button';
import { Segmented } from '@/components/ui/controls/segmented';
import { PickerSheet } from '@/components/ui/overlays/picker-sheet';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useOpenOverlay } from '@/hooks/use-overlay';

const VIEWS = ['timeline', 'month', 'statistics'] as const;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const [view, setView] = useState<(typeof VIEWS)[number]>('timeline');
  // With large text the segments would stack and fill the screen, so a button stands in for them.
  const { isCramped } = useLayout();
  const label = t('history.view');
  const options = VIEWS.map((value) => ({ value, label: t(`history.${value}`) }));

  return (
    <ScreenFrame
      title={t(isCramped && view !== 'timeline' ? `history.${view}` : 'navigation.history')}
      actions={
        <>
          {isCramped && (
            <IconButton
              icon="albums-outline"
              label={label}
              onPress={() =>
                open(<PickerSheet title={label} options={options} value={view} onPick={setView} />)
              }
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
          <Segmented label={label} options={options} value={view} onChange={setView} />
        </View>
      )}
      {view === 'timeline' && <Timeline />}
      {view === 'month' && <MonthView />}
      {view === 'statistics' && <StatisticsView />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
