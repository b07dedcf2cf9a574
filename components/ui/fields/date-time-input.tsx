import type { ReactElement } from 'react';
import DateTimePicker from '@react-native-community/datetimepicker';

import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';

import type { DateTimeInputProps } from './date-time-input.types';

/** On iOS the picker is a control in the page. */
export function DateTimeInput({ mode, label, value, onPick }: DateTimeInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { locale } = useFormat();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      // A given locale replaces the phone's own, and its 24-hour setting with it.
      locale={mode === 'date' ? locale : undefined}
      accentColor={colors.primary}
      themeVariant={isDark ? 'dark' : 'light'}
      value={new Date(value)}
      onValueChange={(_event, picked) => onPick(picked)}
    />
  );
}
