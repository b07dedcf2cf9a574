import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupFilterChip } from '@/components/groups/group-filter-chip';
import { Chip } from '@/components/ui/controls/chip';
import { Stack } from '@/components/ui/layout/stack';
import { Loaded } from '@/components/ui/screens/loaded';
import { ScrollContent } from '@/components/ui/screens/scroll-content';
import { useMembers } from '@/hooks/use-members';
import { type Report, type StatsFilter, useReport } from '@/hooks/use-stats';

import { Charts } from './charts';
import type { Measure } from './member-time-row';
import { MemberTimesCard } from './member-times-card';
import { NoFigures } from './no-figures';
import { OverviewCard } from './overview-card';
import { RangeChips } from './range-chips';

const FIRST_FILTER: StatsFilter = { range: 'week', groupId: null, withoutCustomFronts: false };

/** Statistics for a range of days. It fills a `ScreenFrame` and scrolls itself. */
export function StatisticsView(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(FIRST_FILTER);
  const [measure, setMeasure] = useState<Measure>('share');
  const query = useReport(filter);
  const members = useMembers();
  const { withoutCustomFronts } = filter;
  const change = (changes: Partial<StatsFilter>): void =>
    setFilter((before) => ({ ...before, ...changes }));

  function figures(report: Report): ReactElement {
    if (report.totals.members.length === 0)
      return <NoFigures filter={report.filter} onChange={change} />;
    return (
      <>
        <OverviewCard totals={report.totals} isOneGroup={report.filter.groupId !== null} />
        <MemberTimesCard report={report} measure={measure} onMeasure={setMeasure} />
        <Charts key={JSON.stringify(report.filter)} report={report} />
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
          {members.data?.some(({ isCustomFront }) => isCustomFront) && (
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
