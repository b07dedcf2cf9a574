import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/display/app-text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';
import type { ShownEntry } from '@/types/front';

import { FrontChip } from './front-chip';

/** How much of a further chip shows at the edge, to say that the row scrolls. */
const PEEK = 28;
/** The share of the screen's width that a chip needs, in ordinary-sized text. */
const CHIP_ROOM = 120;

/** The height of a chip's lines at the text size in use. */
function useChipHeight(): number {
  const { font } = useTheme();
  const smallLines = useLayout().isCramped ? 3 : 2;
  const lines = (font(18, '700').lineHeight ?? 0) + smallLines * (font(13, '600').lineHeight ?? 0);
  return Math.ceil(lines) + 2 * SPACE.sm + SPACE.xs;
}

/** Who is fronting, in one row that is as tall for ten as for none, so nothing under it moves. */
export function FrontChips({ entries }: { entries: ShownEntry[] | undefined }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCramped, textWidth } = useLayout();
  const now = useNow();
  // A guess until the row is measured, so that the first frame already has its chips.
  const [rowWidth, setRowWidth] = useState(useWindowDimensions().width - 3 * SPACE.lg);
  const count = entries?.length ?? 0;
  const inView = Math.min(count, isCramped ? 1 : Math.floor(textWidth / CHIP_ROOM));
  const width = (rowWidth - (count > inView ? PEEK : 0) - (inView - 1) * SPACE.sm) / inView;

  return (
    <View
      role="group"
      aria-label={t('front.now')}
      style={{ height: useChipHeight() }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRowWidth(layout.width)}
    >
      {entries?.length === 0 && (
        <View style={[styles.nobody, { borderColor: colors.outline }]}>
          <AppText variant="label" centered numberOfLines={isCramped ? 3 : 2}>
            {t('front.nobody')}
          </AppText>
          {!isCramped && (
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {t('front.nobodyHint')}
            </AppText>
          )}
        </View>
      )}
      {count > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.row}
        >
          {entries?.map((entry) => (
            <FrontChip key={entry.id} entry={entry} now={now} width={width} inView={inView} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.sm },
  nobody: {
    flex: 1,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.iconButton,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
