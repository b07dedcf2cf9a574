import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { AppText } from '@/components/ui/display/app-text';
import { ColorDot } from '@/components/ui/display/color-dot';
import { Divider } from '@/components/ui/layout/divider';
import { Stack } from '@/components/ui/layout/stack';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useTheme } from '@/hooks/use-theme';
import type { Difference, ShownValue } from '@/services/import/preview';
import { differingExcerpts } from '@/utils/differing-excerpts';
import { plainText } from '@/utils/markdown/plain-text';
import { shownStatus } from '@/utils/shown-status';

import { BothTextsSheet } from './both-texts-sheet';

type Props = { difference: Difference; isTaken: boolean; onChange: (isTaken: boolean) => void };

const SIDES = ['here', 'there'] as const;
const textOf = (value: ShownValue | null): string => (value?.kind === 'text' ? value.text : '');

/** One difference, here beside there. */
export function DifferenceRow({ difference, isTaken, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { colors } = useTheme();
  const { isCramped } = useLayout();
  const open = useOpenOverlay();
  const { kind, label, at, field, item } = difference;
  const title = plainText(label, 80) || t(field);
  const texts = { here: textOf(difference.here), there: textOf(difference.there) };
  const [here, there] = differingExcerpts(shownStatus(texts.here), shownStatus(texts.there));
  const excerpts = { here, there };

  function describe(side: 'here' | 'there'): string {
    const value = difference[side];
    if (!value) return t(`importChoices.differences.${kind === 'removed' ? 'removed' : 'empty'}`);
    if (value.kind === 'text') return excerpts[side];
    if (value.kind === 'color') return value.color;
    if (value.kind === 'time') return dateTime(value.at);
    if (value.kind === 'present') return t('importChoices.differences.present');
    const end =
      value.endAt === null ? t('importChoices.differences.running') : dateTime(value.endAt);
    const who = value.isPrimary
      ? value.name
      : `${value.name}, ${t('importChoices.differences.coFront')}`;
    return `${who}\n${dateTime(value.startAt)} –\n${end}`;
  }

  return (
    <>
      <Divider />
      <ChoiceRow
        multiple
        label={title}
        detail={[t(field), item, at !== null && dateTime(at)].filter(Boolean).join(' · ')}
        selected={isTaken}
        onPress={() => onChange(!isTaken)}
      />
      <Stack gap="xs" style={styles.values}>
        <Stack row={!isCramped} gap="sm" style={styles.sides}>
          {SIDES.map((side) => {
            const value = difference[side];
            const borderColor = isTaken === (side === 'there') ? colors.primary : colors.inset;
            return (
              <Stack
                key={side}
                accessible
                grow={!isCramped}
                gap="none"
                style={[styles.side, { borderColor, backgroundColor: colors.inset }]}
              >
                <AppText variant="eyebrow" tone="muted">
                  {t(`importChoices.differences.${side}`)}
                </AppText>
                <Stack row gap="xs">
                  {value?.kind === 'color' && <ColorDot color={value.color} />}
                  <AppText variant="caption">{describe(side)}</AppText>
                </Stack>
              </Stack>
            );
          })}
        </Stack>
        {SIDES.some((side) => excerpts[side] !== texts[side]) && (
          <Button
            small
            variant="quiet"
            label={t('importChoices.differences.readBoth')}
            spokenLabel={`${t('importChoices.differences.readBoth')}: ${title}`}
            onPress={() => open(<BothTextsSheet title={title} texts={texts} />)}
          />
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  values: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  sides: { alignItems: 'stretch' },
  // The side that will stand is outlined.
  side: { padding: SPACE.sm, borderWidth: 2, borderRadius: RADIUS.tile },
});
