import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/controls/chip';
import { AppText } from '@/components/ui/display/app-text';
import { Stack } from '@/components/ui/layout/stack';

type Props<Value> = {
  lead: string;
  options: { value: Value; label: string }[];
  /** Null once single ticks have been changed. */
  value: Value | null;
  onChange: (value: Value) => void;
};

/** Above a long list of ticks: the ways to set them all at once. */
export function TickAll<Value extends string>({
  lead,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Stack gap="sm">
      <AppText variant="caption" tone="muted">
        {lead}
      </AppText>
      <Stack wrap gap="sm" role="radiogroup" aria-label={lead}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Stack>
    </Stack>
  );
}
