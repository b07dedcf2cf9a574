import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import type { CrisisLine } from '@/types/crisis';

import { ContactButtons } from './contact-buttons';

type Props = { line: Omit<CrisisLine, 'countryCode' | 'emergencyNumber'> };

/** A crisis line, or a trusted person. */
export function LineCard({ line }: Props): ReactElement {
  const { t } = useTranslation();
  const [from, to] = line.hours.split('-');
  const facts = [
    line.phone,
    line.textNumber &&
      line.textNumber !== line.phone &&
      t('crisis.textNumber', { number: line.textNumber }),
    line.hours === '24/7' && t('crisis.alwaysOpen'),
    to && t('crisis.hours', { from, to }),
  ];
  return (
    <Card>
      <Stack gap="none">
        <AppText variant="heading" role="heading" aria-level={2}>
          {line.name}
        </AppText>
        <AppText tone="muted" selectable>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </Stack>
      <ContactButtons line={line} />
      {line.textKeyword ? (
        <AppText variant="caption" tone="muted">
          {t('crisis.keywordHint', { keyword: line.textKeyword })}
        </AppText>
      ) : null}
    </Card>
  );
}
