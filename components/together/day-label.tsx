import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isSameDay } from 'date-fns/isSameDay';

import { AppText } from '@/components/ui/display/app-text';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { Instant } from '@/types/model';

type Props = { at: Instant; previousAt: Instant | undefined; now: Instant };

/** Names the day above a list's first item of that day, and draws nothing above the others. */
export function DayLabel({ at, previousAt, now }: Props): ReactElement | null {
  const format = useFormat();
  if (previousAt !== undefined && isSameDay(at, previousAt)) return null;
  return (
    <AppText
      variant="eyebrow"
      tone="muted"
      role="heading"
      aria-level={2}
      centered
      style={styles.day}
    >
      {format.day(at, now)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: SPACE.sm },
});
