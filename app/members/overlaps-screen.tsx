import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OverlapCard } from '@/components/overlaps/overlap-card';
import { Button } from '@/components/ui/controls/button';
import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { AppText } from '@/components/ui/display/app-text';
import { EmptyState } from '@/components/ui/display/empty-state';
import { Card } from '@/components/ui/layout/card';
import { List } from '@/components/ui/screens/list';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { useData } from '@/hooks/use-data';
import { useTicks } from '@/hooks/use-ticks';
import { joinOverlaps, listOverlaps, type Overlap } from '@/services/members/overlap.service';
import { run } from '@/store/run-service';
import { showToast } from '@/store/toasts';
import type { ScreenProps } from '@/types/navigation';

export function OverlapsScreen({ route }: ScreenProps<'Overlaps'>): ReactElement {
  const { t } = useTranslation();
  const query = useData(listOverlaps, route.params?.memberId);
  // Each starts ticked unless it is doubtful; these were turned the other way.
  const turned = useTicks();
  const [isJoining, setIsJoining] = useState(false);

  const overlaps = query.data ?? [];
  const isTicked = ({ key, isDoubtful }: Overlap): boolean => isDoubtful === turned.ids.has(key);
  const keys = overlaps.filter(isTicked).map(({ key }) => key);
  const plain = overlaps.filter(({ isDoubtful }) => !isDoubtful);
  const areAllTicked = plain.every(isTicked);

  async function join(): Promise<void> {
    setIsJoining(true);
    const outcome = await run(joinOverlaps, keys);
    setIsJoining(false);
    if (outcome.ok) showToast({ message: t('overlaps.done', { count: outcome.value }) });
  }

  const joinButton = (
    <Button
      small
      label={t('overlaps.join', { count: keys.length })}
      busy={isJoining}
      disabled={keys.length === 0}
      onPress={join}
    />
  );
  return (
    <ScreenFrame title={t('overlaps.title')}>
      <List
        query={query}
        data={overlaps}
        keyExtractor={({ key }) => key}
        header={
          overlaps.length > 0 && (
            <>
              <Card>
                <AppText size={14}>{t('overlaps.lead')}</AppText>
                {joinButton}
              </Card>
              {plain.length > 1 && (
                <Card flush>
                  <ChoiceRow
                    multiple
                    label={t('overlaps.allPlain', { count: plain.length })}
                    selected={areAllTicked}
                    onPress={() =>
                      turned.setAll(
                        plain.map(({ key }) => key),
                        areAllTicked,
                      )
                    }
                  />
                </Card>
              )}
            </>
          )
        }
        empty={<EmptyState icon="checkmark-outline" message={t('overlaps.none')} />}
        renderItem={({ item }) => (
          <OverlapCard
            overlap={item}
            isTicked={isTicked(item)}
            onToggle={() => turned.toggle(item.key)}
          />
        )}
      />
    </ScreenFrame>
  );
}
