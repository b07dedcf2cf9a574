import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageView } from '@/components/summary/page-view';
import { Button } from '@/components/ui/controls/button';
import { Loaded } from '@/components/ui/screens/loaded';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { RADIUS, SPACE, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useSummaryPage, useSummarySharing } from '@/hooks/use-summary';
import { useTheme } from '@/hooks/use-theme';
import { PRINTS_IN_A_DIALOG } from '@/services/device/print-page';
import type { ScreenProps } from '@/types/navigation';

/** The very page that will be shared. */
export function SummaryPreviewScreen({ route }: ScreenProps<'SummaryPreview'>): ReactElement {
  const { t } = useTranslation();
  const { surface } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { isBusy, sharePdf } = useSummarySharing();
  const page = useSummaryPage(route.params);
  const html = page.isOutdated || page.error ? undefined : page.data;

  return (
    <ScreenFrame eyebrow={t('summary.title')} title={t('summary.preview')}>
      <View style={[styles.paper, surface]}>
        <Loaded query={page}>
          {(shown) => <PageView html={shown} label={t('summary.page.title')} />}
        </Loaded>
      </View>
      <View style={[styles.bar, { marginBottom: bottom }]}>
        <Button
          small
          icon={PRINTS_IN_A_DIALOG ? 'print-outline' : 'share-outline'}
          label={t(PRINTS_IN_A_DIALOG ? 'summary.print' : 'summary.sharePdf')}
          busy={isBusy}
          disabled={!html}
          onPress={() => html && sharePdf(html, route.params.to)}
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, marginHorizontal: SPACE.sm, borderRadius: RADIUS.control, overflow: 'hidden' },
  // As tall as the tab bar, over which the crisis button floats.
  bar: { height: TAB_BAR_HEIGHT, paddingHorizontal: SPACE.lg, justifyContent: 'center' },
});
