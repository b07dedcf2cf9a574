import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/display/app-text';
import { ColorDot } from '@/components/ui/display/color-dot';
import { Stack } from '@/components/ui/layout/stack';
import { PALETTE } from '@/constants/palette';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import type { HistoryBucket, ImportPreview } from '@/services/import/preview';
import { withOpacity } from '@/utils/color';

const HEIGHT = 40;
/** From the bottom of a column up. */
const LAYERS = ['alreadyHereMs', 'newMs', 'disagreeingMs'] as const;
const heightOf = (bucket: HistoryBucket): number =>
  LAYERS.reduce((sum, layer) => sum + bucket[layer], 0);

/** The file's history over time, against what is here. */
export function HistoryPicture({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const { date, duration } = useFormat();
  const { colors } = useTheme();
  const { history, disagreeingMs } = preview;
  const fill = {
    alreadyHereMs: withOpacity(colors.outline, 0.45),
    newMs: colors.primary,
    disagreeingMs: PALETTE.amber,
  };
  const tallest = Math.max(1, ...history.map(heightOf));
  const [from, to] = [date(history[0]!.from), date(history.at(-1)!.to)];
  const totals = LAYERS.map((layer) => ({
    layer,
    label: t(`importFronts.picture.${layer}`),
    ms: history.reduce((sum, bucket) => sum + bucket[layer], 0),
  })).filter(({ ms }) => ms > 0);
  const spokenTotals = totals
    .map(({ label, ms }) => t('common.labelAndValue', { label, value: duration(ms) }))
    .join(', ');

  return (
    <Stack gap="xs" style={styles.picture}>
      <View
        accessible
        role="img"
        aria-label={t('importFronts.picture.spoken', { from, to, totals: spokenTotals })}
        style={[styles.columns, { borderColor: colors.border }]}
      >
        {history.map((bucket) => (
          <View key={bucket.from} style={styles.column}>
            {LAYERS.filter((layer) => bucket[layer] > 0).map((layer) => (
              <View
                key={layer}
                style={[
                  styles.layer,
                  { height: (bucket[layer] / tallest) * HEIGHT, backgroundColor: fill[layer] },
                ]}
              />
            ))}
          </View>
        ))}
      </View>
      <Stack wrap aria-hidden style={styles.legend}>
        {totals.map(({ layer, label }) => (
          <Stack key={layer} row gap="xs">
            <ColorDot color={fill[layer]} size={10} />
            <AppText variant="caption" tone="muted">
              {label}
            </AppText>
          </Stack>
        ))}
      </Stack>
      {disagreeingMs > 0 && (
        <AppText variant="caption">
          {t('importFronts.picture.disagreeing', { length: duration(disagreeingMs) })}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  picture: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  columns: { height: HEIGHT, flexDirection: 'row', gap: 1, borderBottomWidth: 1 },
  column: { flex: 1, flexDirection: 'column-reverse' },
  // So that an hour among years still shows.
  layer: { minHeight: 2, flexShrink: 1 },
  legend: { rowGap: 0 },
});
