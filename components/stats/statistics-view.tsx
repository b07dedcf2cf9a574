import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { GroupFilterChip } from '@/components/groups/group-filter-chip';
import { Button } from '@/components/ui/controls/button';
import { Chip } from '@/components/ui/controls/chip';
import { Stack } from '@/components/ui/layout/stack';
import { Loaded } from '@/components/ui/screens/loaded';
import { ScrollContent } from '@/components/ui/screens/scroll-content';
import { useMembers } from '@/hooks/use-members';
import { type Report, useReport } from '@/hooks/use-stats';
import type { StatsFilter } from '@/types/stats';
import { NOT_SURE_ID } from '@/utils/not-sure';

import { Charts } from './charts';
import type { Measure } from './member-time-row';
import { MemberTimesCard } from './member-times-card';
import { NoFigures } from './no-figures';
import { NotSureRow } from './not-sure-row';
import { OverviewCard } from './overview-card';
import { RangeChips } from './range-chips';

const FIRST_FILTER: StatsFilter = { range: 'week', groupId: null, withoutCustomFronts: false };

/** Statistics for a range of days. It fills a `ScreenFrame` and scrolls itself. */
export function StatisticsView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(FIRST_FILTER);
  const [measure, setMeasure] = useState<Measure>('share');
  const query = useReport(filter);
  const members = useMembers();
  const { withoutCustomFronts } = filter;
  const change = (changes: Partial<StatsFilter>): void =>
    setFilter((before) => ({ ...before, ...changes }));

  function figures(report: Report): ReactElement {
    const { members: fronters, notSureMs, range } = report.totals;
    if (fronters.length === 0 && notSureMs === null)
      return <NoFigures filter={report.filter} onChange={change} />;
    return (
      <>
        <OverviewCard totals={report.totals} isOneGroup={report.filter.groupId !== null} />
        <Button
          variant="secondary"
          icon="document-text-outline"
          label={t('summary.open')}
          onPress={() => navigation.navigate('Summary', { ...report.filter, range })}
        />
        {fronters.length > 0 && (
          <MemberTimesCard report={report} measure={measure} onMeasure={setMeasure} />
        )}
        {notSureMs !== null && <NotSureRow durationMs={notSureMs} range={range} />}
        <Charts
          key={JSON.stringify(report.filter)}
          report={report}
          onGroup={(groupId) => change({ groupId })}
        />
      </>
    );
  }

  return (
    <ScrollContent>
      <Stack gap="sm">
        <RangeChips
          value={filter.range}
          shown={query.data?.totals.range}
          onChange={(range) => change({ range })}
        />
        <Stack wrap gap="sm">
          <GroupFilterChip groupId={filter.groupId} onChange={(groupId) => change({ groupId })} />
          {members.data?.some(({ id, isCustomFront }) => isCustomFront && id !== NOT_SURE_ID) && (
            <Chip
              role="checkbox"
              label={t('stats.customFronts')}
              icon={withoutCustomFronts ? 'square-outline' : 'checkbox'}
              selected={!withoutCustomFronts}
              onPress={() => change({ withoutCustomFronts: !withoutCustomFronts })}
            />
          )}
        </Stack>
      </Stack>
      <Loaded query={members}>{() => <Loaded query={query}>{figures}</Loaded>}</Loaded>
    </ScrollContent>
  );
}
