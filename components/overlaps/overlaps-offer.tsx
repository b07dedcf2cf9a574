import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { AppText } from '@/components/ui/display/app-text';
import { Card } from '@/components/ui/layout/card';
import { Stack } from '@/components/ui/layout/stack';
import { useData } from '@/hooks/use-data';
import { declineOverlapsOffer, hasOverlapsToOffer } from '@/services/members/overlap.service';
import { run } from '@/store/run-service';

/** For History, or one member's. It draws nothing while no entries overlap. */
export function OverlapsOffer({ memberId }: { memberId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (!useData(hasOverlapsToOffer, memberId).data) return null;
  return (
    <Card>
      <AppText size={14}>{t('overlaps.offer')}</AppText>
      <Stack wrap gap="sm">
        <Button
          small
          variant="secondary"
          icon="git-merge-outline"
          label={t('overlaps.review')}
          onPress={() => navigate('Overlaps', { memberId })}
        />
        {!memberId && (
          <Button
            small
            variant="quiet"
            label={t('overlaps.decline')}
            onPress={() => run(declineOverlapsOffer)}
          />
        )}
      </Stack>
    </Card>
  );
}
