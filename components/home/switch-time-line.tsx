import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { EarlierSheet } from '@/components/front/earlier-sheet';
import { QUICK_LENGTHS, useMoveSwitch } from '@/components/front/use-move-switch';
import { Touchable } from '@/components/ui/controls/touchable';
import { AppText } from '@/components/ui/display/app-text';
import { Icon } from '@/components/ui/display/icon';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { MINUTE } from '@/constants/time';
import { useData } from '@/hooks/use-data';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useNow } from '@/hooks/use-now';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useTheme } from '@/hooks/use-theme';
import { getLatestSwitch } from '@/services/front/front.service';

/** For this long after a switch, "it was earlier" takes one tap. */
const JUST_NOW = 5 * MINUTE;

type PillProps = { label: string; spokenLabel: string; onPress: () => void };

/** Drawn smaller than the area that takes the tap, so that the line stays quiet. */
function Pill({ label, spokenLabel, onPress }: PillProps): ReactElement {
  const { colors, borderWidth } = useTheme();
  const look = { backgroundColor: colors.inset, borderColor: colors.border, borderWidth };
  return (
    <Touchable label={spokenLabel} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, look]}>
        <AppText variant="label" size={13} tone="accent" centered numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** When the last switch was, and the way to say that it was earlier. Its height never changes. */
export function SwitchTimeLine(): ReactElement {
  const { t } = useTranslation();
  const { font } = useTheme();
  const { isCramped } = useLayout();
  const format = useFormat();
  const now = useNow();
  const open = useOpenOverlay();
  const moveSwitch = useMoveSwitch();
  const { data: switchAt } = useData(getLatestSwitch);
  const height = Math.max(TOUCH_SIZE, (font(13, '600').lineHeight ?? 0) + SPACE.xl + SPACE.xs);

  function content(): ReactElement | null {
    if (switchAt === undefined) return null;
    const caption = (text: string): ReactElement => (
      <>
        <Icon name="time-outline" size={16} tone="muted" />
        <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.caption}>
          {text}
        </AppText>
      </>
    );
    if (switchAt === null) return caption(t('corrections.earlier.never'));

    const pickTime = (): void => open(<EarlierSheet switchAt={switchAt} />);
    const change = { spokenLabel: t('corrections.earlier.changeSpoken'), onPress: pickTime };
    if (isCramped) {
      const label = t('corrections.earlier.title');
      const spokenLabel = t('common.labelAndValue', { label: change.spokenLabel, value: label });
      return <Pill label={label} spokenLabel={spokenLabel} onPress={pickTime} />;
    }
    if (now - switchAt >= JUST_NOW) {
      const time = isSameDay(switchAt, now)
        ? format.time(switchAt)
        : `${format.parts(switchAt, { month: 'short', day: 'numeric' })}, ${format.time(switchAt)}`;
      return (
        <>
          {caption(t('corrections.earlier.last', { time }))}
          <Pill label={t('corrections.earlier.change')} {...change} />
        </>
      );
    }
    return (
      <>
        {caption(t('corrections.earlier.ask'))}
        {QUICK_LENGTHS.map((length) => (
          <Pill
            key={length}
            label={format.duration(length)}
            spokenLabel={t('corrections.earlier.ago', { length: format.duration(length) })}
            onPress={() => void moveSwitch(switchAt, Date.now() - length)}
          />
        ))}
        <Pill
          label={t('corrections.earlier.other')}
          spokenLabel={t('corrections.earlier.otherSpoken')}
          onPress={pickTime}
        />
      </>
    );
  }

  return <View style={[styles.line, { height }]}>{content()}</View>;
}

const styles = StyleSheet.create({
  line: {
    paddingLeft: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs + 1,
  },
  caption: { flex: 1 },
  target: { maxWidth: '100%', justifyContent: 'center' },
  pill: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs + 1, borderRadius: RADIUS.pill },
});
