import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { GlanceRow } from '@/components/together/glance-row';
import { Card } from '@/components/ui/layout/card';
import { useData } from '@/hooks/use-data';
import { getReturningAbsence } from '@/services/catch-up/absence.service';

import { useAbsenceWords } from './use-absence-words';

/** When the member who came back was last here, and who has been since. Opens the catch-up. */
export function AwayLine(): ReactElement | null {
  const { navigate } = useNavigation();
  const describe = useAbsenceWords();
  const { data: absence } = useData(getReturningAbsence);
  if (!absence) return null;
  return (
    <Card flush>
      <GlanceRow
        icon="footsteps-outline"
        {...describe(absence)}
        onPress={() => navigate('CatchUp', { memberId: absence.memberId })}
      />
    </Card>
  );
}
