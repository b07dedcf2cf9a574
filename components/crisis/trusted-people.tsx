import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components/ui/layout/section-title';
import { Stack } from '@/components/ui/layout/stack';
import { useData } from '@/hooks/use-data';
import { listTrustedPeople } from '@/services/care/safety-plan.service';
import { linesIn } from '@/utils/crisis-contact';

import { LineCard } from './line-card';
import { MessageCard } from './message-card';

/** The system's own part of the crisis screen, which the lock hides: its people and its message. */
export function TrustedPeopleAndMessage({ country }: { country: string }): ReactElement {
  const { t } = useTranslation();
  const people = useData(listTrustedPeople).data ?? [];
  const canText = people.length > 0 || linesIn(country).some(({ textNumber }) => textNumber);
  return (
    <>
      {people.length > 0 && (
        <Stack gap="sm">
          <SectionTitle title={t('crisis.trustedPeople')} />
          {people.map(({ text, phone }) => (
            <LineCard
              key={text + phone}
              line={{ name: text, phone, textNumber: phone, hours: '' }}
            />
          ))}
        </Stack>
      )}
      <MessageCard country={country} canText={canText} />
    </>
  );
}
