import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { SearchSheet } from '@/components/ui/overlays/search-sheet';
import { SPACE } from '@/constants/theme';
import { useData } from '@/hooks/use-data';
import { useFormat } from '@/hooks/use-format';
import { useCloseOverlay, useOpenOverlay } from '@/hooks/use-overlay';
import { useTheme } from '@/hooks/use-theme';
import { listGroups } from '@/services/members/group.service';
import type { GroupTime } from '@/types/stats';
import { pathLabel, type PlacedGroup } from '@/utils/group-tree';

import { ChartCard } from './chart-card';
import { TimeBarRow } from './time-bar-row';
import { useEdgeOf } from './use-series-look';

const MOST_ROWS = 6;

type Line = { group: PlacedGroup; durationMs: number; fraction: number };
type OnPick = { onPick: (groupId: string) => void };

function GroupTimeRow({ group, durationMs, fraction, onPick }: Line & OnPick): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const edgeOf = useEdgeOf();
  const color = group.color ?? colors.outline;
  return (
    <TimeBarRow
      look={{ name: group.name, color, edge: edgeOf(color) }}
      time={format.hours(durationMs)}
      percent={format.percent(fraction)}
      fraction={fraction}
      details={group.depth > 0 ? [pathLabel(group.path)] : []}
      hint={t('stats.groups.narrows')}
      onPress={() => onPick(group.id)}
    />
  );
}

function GroupTimesSheet({ lines, onPick }: { lines: Line[] } & OnPick): ReactElement {
  const { t } = useTranslation();
  const close = useCloseOverlay();
  const pick = (groupId: string): void => {
    close();
    onPick(groupId);
  };
  return (
    <SearchSheet
      title={t('stats.groups.title')}
      items={lines}
      keyOf={({ group }) => group.id}
      textsOf={({ group }) => group.path}
      row={(line) => (
        <View style={styles.gutter}>
          <GroupTimeRow {...line} onPick={pick} />
        </View>
      )}
    />
  );
}

type Props = { times: GroupTime[]; trackedMs: number } & OnPick;

/** The groups side by side. It draws nothing if no group has any time. */
export function GroupTimesCard({ times, trackedMs, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  const open = useOpenOverlay();
  const byId = new Map(useData(listGroups).data?.map((group) => [group.id, group]));
  const lines = times.flatMap(({ groupId, durationMs }) => {
    const group = byId.get(groupId);
    // The two are counted a moment apart, in which a minute can pass.
    return group ? [{ group, durationMs, fraction: Math.min(1, durationMs / trackedMs) }] : [];
  });
  if (lines.length === 0) return null;

  return (
    <ChartCard title={t('stats.groups.title')} hint={t('stats.groups.explained')}>
      <View>
        {lines.slice(0, MOST_ROWS).map((line) => (
          <GroupTimeRow key={line.group.id} {...line} onPick={onPick} />
        ))}
      </View>
      {lines.length > MOST_ROWS && (
        <Button
          variant="secondary"
          label={t('stats.groups.showAll', { total: lines.length })}
          onPress={() => open(<GroupTimesSheet lines={lines} onPick={onPick} />)}
        />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACE.lg },
});
