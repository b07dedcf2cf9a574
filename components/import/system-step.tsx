import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';

import { StepCard } from './step-card';

type Props = { names: string[]; onAnswer: (index: number) => void };

export function SystemStep({ names, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StepCard
        icon="albums-outline"
        title={t('importFlow.system.heading')}
        message={t('importFlow.system.lead')}
      />
      <Section>
        {names.map((name, index) => (
          <Row key={index} icon="people-outline" label={name} onPress={() => onAnswer(index)} />
        ))}
      </Section>
    </>
  );
}
