import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/controls/row';
import { Section } from '@/components/ui/layout/section';

import { StepCard } from './step-card';

type Props = { of: 'system' | 'export'; names: string[]; onAnswer: (index: number) => void };

/** For a file that holds several systems, or a zip that holds several exports. */
export function WhichStep({ of, names, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StepCard
        icon="albums-outline"
        title={t(`importFlow.${of}.heading`)}
        message={t(`importFlow.${of}.lead`)}
      />
      <Section>
        {names.map((name, index) => (
          <Row
            key={index}
            icon={of === 'system' ? 'people-outline' : 'document-outline'}
            label={name}
            onPress={() => onAnswer(index)}
          />
        ))}
      </Section>
    </>
  );
}
