import { type ReactElement, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { IconTile } from '@/components/ui/display/icon-tile';
import { Card } from '@/components/ui/layout/card';
import { ScrollContent } from '@/components/ui/screens/scroll-content';
import { SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useNow } from '@/hooks/use-now';
import { announce } from '@/services/device/screen-reader';

import { EXERCISE_STEPS } from './exercises';

type Props = { exercise: keyof typeof EXERCISE_STEPS; onDone: () => void };

/** One thing on the screen at a time, and nothing moves on by itself. */
export function SteppedExercise({ exercise, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCramped } = useLayout();
  const now = useNow();
  const page = useRef<ScrollView>(null);
  const [index, setIndex] = useState(0);
  const steps = EXERCISE_STEPS[exercise];
  const step = steps[index];

  const today = {
    date: format.parts(now, { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' }),
    time: format.time(now),
  };
  const wordsAt = (place: number): { lead: string; text: string } => {
    const words = steps[place]?.words ?? 'closing';
    return { lead: t(`grounding.${words}.lead`, today), text: t(`grounding.${words}.text`, today) };
  };
  const { lead, text } = wordsAt(index);

  function goTo(place: number): void {
    setIndex(place);
    page.current?.scrollTo({ y: 0, animated: false });
    const next = wordsAt(place);
    announce(`${next.lead}. ${next.text}`);
  }

  return (
    <ScrollContent ref={page}>
      <Card style={styles.card}>
        <IconTile name={step?.icon ?? 'leaf-outline'} size={72} />
        {step && (
          <AppText variant="eyebrow" tone="muted" centered>
            {t('grounding.stepOf', { step: index + 1, total: steps.length })}
          </AppText>
        )}
        <AppText variant="title" role="heading" aria-level={2} centered>
          {lead}
        </AppText>
        <AppText size={isCramped ? undefined : 18} centered>
          {text}
        </AppText>
      </Card>
      <Button
        label={t(step ? 'grounding.next' : 'common.done')}
        onPress={step ? () => goTo(index + 1) : onDone}
      />
      {index > 0 && (
        <Button
          variant="quiet"
          label={t(step ? 'grounding.previous' : 'grounding.again')}
          onPress={() => goTo(step ? index - 1 : 0)}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  // Tall enough for every step at ordinary text size, so that Next stays under the thumb.
  card: {
    minHeight: 380,
    paddingVertical: SPACE.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
