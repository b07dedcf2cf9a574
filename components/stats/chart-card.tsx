import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';

type Props = { title: string; hint?: string; children?: ReactNode };

export function ChartCard({ title, hint, children }: Props): ReactElement {
  return (
    <Card>
      <Stack gap="xs">
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        {hint ? (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </Stack>
      {children}
    </Card>
  );
}
