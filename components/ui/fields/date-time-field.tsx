import type { ReactElement } from 'react';
import { set } from 'date-fns/set';
import { useTranslation } from 'react-i18next';

import type { Instant } from '@/types/model';

import { DateTimeInput } from './date-time-input';
import { Field, type FieldProps } from './field';
import { Stack } from '../layout/stack';

type Props = FieldProps & {
  mode?: 'date' | 'time' | 'both';
  value: Instant;
  onChange: (value: Instant) => void;
};

/** Picking a date keeps the time of day; picking a time keeps the date and drops the seconds. */
export function DateTimeField({ mode = 'both', value, onChange, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const { label } = field;
  const onDate = (day: Date): void =>
    onChange(
      set(value, { year: day.getFullYear(), month: day.getMonth(), date: day.getDate() }).getTime(),
    );
  const onTime = (time: Date): void =>
    onChange(
      set(value, {
        hours: time.getHours(),
        minutes: time.getMinutes(),
        seconds: 0,
        milliseconds: 0,
      }).getTime(),
    );

  return (
    <Field {...field}>
      <Stack wrap gap="sm">
        {mode !== 'time' && (
          <DateTimeInput
            mode="date"
            label={mode === 'both' ? t('common.dateOf', { label }) : label}
            value={value}
            onPick={onDate}
          />
        )}
        {mode !== 'date' && (
          <DateTimeInput
            mode="time"
            label={mode === 'both' ? t('common.timeOf', { label }) : label}
            value={value}
            onPick={onTime}
          />
        )}
      </Stack>
    </Field>
  );
}
