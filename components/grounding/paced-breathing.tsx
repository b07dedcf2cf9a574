import { type ReactElement, useContext, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { ScrollContent } from '@/components/ui/screens/scroll-content';
import { SPACE } from '@/constants/theme';
import { SECOND } from '@/constants/time';
import { CoveredContext } from '@/hooks/use-back';
import { announce } from '@/services/device/screen-reader';
import { breathAt } from '@/utils/breathing';

import { BreathingCircle } from './breathing-circle';

export function PacedBreathing(): ReactElement {
  const { t } = useTranslation();
  const [elapsed, setElapsed] = useState<number | null>(null);
  // Under the crisis screen or the lock it stops, or it would speak over them.
  if (useContext(CoveredContext) && elapsed !== null) setElapsed(null);
  const isRunning = elapsed !== null;
  const breath = isRunning ? breathAt(elapsed) : null;
  const cue = t(`grounding.breathing.${breath?.phase ?? 'ready'}`);

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setElapsed((seconds) => (seconds === null ? null : seconds + 1)),
      SECOND,
    );
    return () => clearInterval(timer);
  }, [isRunning]);

  useEffect(() => {
    if (isRunning) announce(cue);
  }, [isRunning, cue]);

  return (
    <ScrollContent>
      <Card style={styles.card}>
        <AppText variant="title" centered>
          {cue}
        </AppText>
        <BreathingCircle breath={breath} />
        <Button
          variant={isRunning ? 'secondary' : 'primary'}
          label={t(isRunning ? 'grounding.breathing.stop' : 'grounding.breathing.start')}
          onPress={() => setElapsed(isRunning ? null : 0)}
        />
      </Card>
      <AppText tone="muted" centered>
        {t('grounding.breathing.hint')}
      </AppText>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xxl, gap: SPACE.xl },
});
