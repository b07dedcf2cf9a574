import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupMark } from '@/components/groups/group-mark';
import { Button } from '@/components/ui/controls/button';
import { ChoiceRow } from '@/components/ui/controls/choice-row';
import { AppText } from '@/components/ui/display/app-text';
import { EmptyState } from '@/components/ui/display/empty-state';
import { Card } from '@/components/ui/layout/card';
import { List } from '@/components/ui/screens/list';
import { ScreenFrame } from '@/components/ui/screens/screen-frame';
import { useData } from '@/hooks/use-data';
import { useTicks } from '@/hooks/use-ticks';
import { mergeGroups } from '@/services/members/group-merge.service';
import { listGroups } from '@/services/members/group.service';
import { run } from '@/store/run-service';
import { showToast } from '@/store/toasts';
import type { ScreenProps } from '@/types/navigation';
import { findDoubledGroups, pathLabel } from '@/utils/group-tree';

export function DoubledGroupsScreen({ navigation }: ScreenProps<'DoubledGroups'>): ReactElement {
  const { t } = useTranslation();
  const query = useData(listGroups);
  const unticked = useTicks();
  const [isMerging, setIsMerging] = useState(false);
  const doubled = findDoubledGroups(query.data ?? []);
  const pairs = doubled
    .filter(({ from }) => !unticked.ids.has(from.id))
    .map(({ from, into }): [string, string] => [from.id, into.id]);

  async function merge(): Promise<void> {
    setIsMerging(true);
    const { ok } = await run(mergeGroups, pairs);
    setIsMerging(false);
    if (!ok) return;
    if (navigation.isFocused()) navigation.goBack();
    showToast({ message: t('groups.doubles.done', { count: pairs.length }) });
  }

  return (
    <ScreenFrame title={t('groups.doubles.title')}>
      <List
        query={query}
        data={doubled}
        keyExtractor={({ from }) => from.id}
        header={
          doubled.length > 0 && (
            <Card>
              <AppText size={14}>{t('groups.doubles.lead')}</AppText>
              <AppText size={14}>{t('groups.merge.message')}</AppText>
              <Button
                small
                label={t('members.merge.confirm')}
                busy={isMerging}
                disabled={pairs.length === 0}
                onPress={merge}
              />
            </Card>
          )
        }
        empty={<EmptyState icon="checkmark-outline" message={t('groups.doubles.none')} />}
        renderItem={({ item: { from, into } }) => (
          <Card flush>
            <ChoiceRow
              multiple
              label={pathLabel(from.path)}
              detail={t('groups.doubles.into', { path: pathLabel(into.path) })}
              leading={<GroupMark group={from} />}
              selected={!unticked.ids.has(from.id)}
              onPress={() => unticked.toggle(from.id)}
            />
          </Card>
        )}
      />
    </ScreenFrame>
  );
}
