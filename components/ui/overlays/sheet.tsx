import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useCloseOverlay } from '@/hooks/use-overlay';

import { InSheetContext } from './in-sheet';
import { ModalFrame } from './modal-frame';
import { SheetFooter } from './sheet-footer';
import { SheetGround, SheetHandle } from './sheet-parts';
import { IconButton } from '../controls/icon-button';
import { Stack } from '../layout/stack';
import { NEVER_SCROLLED } from '../screens/browser-fixes';
import { FocusedHeading } from '../screens/focused-heading';

const TALL = ['100%'];
const OPENING = { duration: 200 };

type Props = {
  title: string;
  /** Full height and no scrolling of its own, for a child that is a list. */
  tall?: boolean;
  /** One button, usually Save. It stays in view, where the crisis button cannot cover it. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet. Open the component that renders it with `useOpenOverlay`. */
export function Sheet({ title, tall = false, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const { top, left, right } = useSafeAreaInsets();
  const { bottomClearance } = useLayout();
  // The sheet has no height at its first drawing, and a list without one draws every row.
  const bounded = { maxHeight: useWindowDimensions().height };
  const header = (
    <Stack row style={tall && styles.gutter}>
      <FocusedHeading title={title} />
      <IconButton variant="plain" icon="close" label={t('common.close')} onPress={close} />
    </Stack>
  );

  return (
    <ModalFrame label={title}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        containerStyle={NEVER_SCROLLED}
        style={{ marginLeft: left, marginRight: right }}
        topInset={top + SPACE.xxl}
        snapPoints={tall ? TALL : undefined}
        enableDynamicSizing={!tall}
        enableContentPanningGesture={false}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        animationConfigs={OPENING}
        backgroundComponent={SheetGround}
        handleComponent={SheetHandle}
        onClose={close}
      >
        <InSheetContext value={!tall}>
          {tall ? (
            <View style={[styles.column, styles.tall, bounded]}>
              {header}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.column, styles.gutter, { paddingBottom: bottomClearance }]}>
                {header}
                {children}
              </View>
            </BottomSheetScrollView>
          )}
          {footer ? <SheetFooter>{footer}</SheetFooter> : null}
        </InSheetContext>
      </BottomSheet>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', gap: SPACE.md },
  gutter: { paddingHorizontal: SPACE.lg },
  tall: { flex: 1, gap: SPACE.xs },
});
