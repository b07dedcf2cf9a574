import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Exercise, EXERCISE_ICONS } from '@/components/grounding/exercises';
import { PacedBreathing } from '@/components/grounding/paced-breathing';
import { SteppedExercise } from '@/components/grounding/stepped-exercise';
import { Row } from '@/components/ui/controls/row';
import { AppText } from '@/components/ui/display/app-text';
import { Section } from '@/components/ui/layout/section';
import { Screen } from '@/components/ui/screens/screen';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';

const EXERCISES = Object.keys(EXERCISE_ICONS) as Exercise[];

/** Uses neither navigation nor the database: it also shows over the lock and over errors. */
export function GroundingScreen(): ReactElement {
  const { t } = useTranslation();
  const [exercise, setExercise] = useState<Exercise | null>(null);
  const leave = (): void => setExercise(null);

  if (exercise) {
    return (
      <ScreenFrame
        eyebrow={t('crisis.grounding')}
        title={t(`grounding.${exercise}.title`)}
        onBack={leave}
      >
        {exercise === 'breathing' ? (
          <PacedBreathing />
        ) : (
          <SteppedExercise exercise={exercise} onDone={leave} />
        )}
      </ScreenFrame>
    );
  }
  return (
    <Screen title={t('crisis.grounding')}>
      <AppText tone="muted">{t('grounding.intro')}</AppText>
      <Section>
        {EXERCISES.map((name) => (
          <Row
            key={name}
            icon={EXERCISE_ICONS[name]}
            label={t(`grounding.${name}.title`)}
            detail={t(`grounding.${name}.summary`)}
            onPress={() => setExercise(name)}
          />
        ))}
      </Section>
    </Screen>
  );
}
