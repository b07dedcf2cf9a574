import type { ReactElement, ReactNode } from 'react';

import { useAlert } from '@/hooks/use-alert';

import { AppText } from '../display/app-text';
import { Stack } from '../layout/stack';

export type FieldProps = {
  label: string;
  /** Where the place of the field already says what it is; screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
};

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAlert(error);
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <AppText variant="label" tone="muted">
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText role="alert" variant="caption" tone="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </Stack>
  );
}
