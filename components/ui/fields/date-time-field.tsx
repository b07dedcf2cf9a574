import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Instant } from '@/types/model';
import { findTwinInstant, withDay, withTimeOfDay } from '@/utils/wall-clock';

import { DateTimeInput } from './date-time-input';
import { Field, type FieldProps } from './field';
import { Segmented } from '../controls/segmented';
import { AppText } from '../display/app-text';
import { Stack } from '../layout/stack';

const TURNS = ['first', 'second'] as const;

type Props = FieldProps & {
  mode?: 'date' | 'time' | 'both';
  value: Instant;
  onChange: (value: Instant) => void;
};

/** Picking a date keeps the time of day, and picking a time keeps the date. Both drop the seconds. */
export function DateTimeField({ mode = 'both', value, onChange, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const { label } = field;
  const twin = mode === 'both' ? findTwinInstant(value) : undefined;

  return (
    <Field {...field}>
      <Stack wrap gap="sm">
        {mode !== 'time' && (
          <DateTimeInput
            mode="date"
            label={mode === 'both' ? t('common.dateOf', { label }) : label}
            value={value}
            onPick={(day) => onChange(withDay(value, day))}
          />
        )}
        {mode !== 'date' && (
          <DateTimeInput
            mode="time"
            label={mode === 'both' ? t('common.timeOf', { label }) : label}
            value={value}
            onPick={(time) => onChange(withTimeOfDay(value, time))}
          />
        )}
      </Stack>
      {twin !== undefined && (
        <>
          <AppText variant="caption" tone="muted">
            {t('corrections.repeatedHour.label')}
          </AppText>
          <Segmented
            label={t('common.labelAndValue', { label, value: t('corrections.repeatedHour.label') })}
            options={TURNS.map((turn) => ({
              value: turn,
              label: t(`corrections.repeatedHour.${turn}`),
            }))}
            value={value < twin ? 'first' : 'second'}
            onChange={(turn) => onChange((turn === 'first' ? Math.min : Math.max)(value, twin))}
          />
        </>
      )}
    </Field>
  );
}
