import { type CSSProperties, type ReactElement, useState } from 'react';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { DateTimeInputProps } from './date-time-input.types';
import { useFieldBox } from './use-field-box';

// A year that is still being typed reads as 0002, then 0020, then 0202.
const EARLIEST_YEAR = 1900;
const SYSTEM_FONT = '-apple-system, "Segoe UI", Roboto, sans-serif';

export function DateTimeInput({ mode, label, value, onPick }: DateTimeInputProps): ReactElement {
  const { colors, font, isDark } = useTheme();
  const { paddingHorizontal: _, ...box } = useFieldBox();
  const { fontSize, fontFamily = SYSTEM_FONT } = font(16, '400', 1.6);
  const [typed, setTyped] = useState<string | null>(null);

  function onChange(text: string): void {
    const picked = parseISO(mode === 'date' ? text : `2000-01-01T${text}`);
    const isComplete = text !== '' && picked.getFullYear() >= EARLIEST_YEAR;
    setTyped(isComplete ? null : text);
    if (isComplete) onPick(picked);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={typed ?? lightFormat(value, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')}
      onChange={({ target }) => onChange(target.value)}
      onBlur={() => setTyped(null)}
      style={{
        ...(box as CSSProperties),
        fontSize,
        fontFamily,
        flexGrow: 1,
        maxWidth: '100%',
        boxSizing: 'border-box',
        borderStyle: 'solid',
        paddingInline: SPACE.md,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
