import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { AppText } from '@/components/ui/display/app-text';
import { Section } from '@/components/ui/layout/section';
import { Stack } from '@/components/ui/layout/stack';
import { SPACE } from '@/constants/theme';

type Props<Value> = {
  title: string;
  /** What to know before answering, a line each. */
  facts?: string[];
  hint?: string;
  answers: { value: Value; label: string; detail?: string }[];
  value: Value | null;
  onAnswer: (value: Value) => void;
};

export function Question<Value>(props: Props<Value>): ReactElement {
  const { title, facts, hint, answers, value, onAnswer } = props;
  return (
    <Stack role="radiogroup" aria-label={title}>
      <Section title={title} hint={hint}>
        {facts && (
          <Stack gap="xs" style={styles.facts}>
            {facts.map((fact, index) => (
              <AppText key={index} size={14}>
                {fact}
              </AppText>
            ))}
          </Stack>
        )}
        {answers.map((answer) => (
          <ChoiceRow
            key={answer.label}
            label={answer.label}
            detail={answer.detail}
            selected={answer.value === value}
            onPress={() => onAnswer(answer.value)}
          />
        ))}
      </Section>
    </Stack>
  );
}

const styles = StyleSheet.create({
  facts: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
