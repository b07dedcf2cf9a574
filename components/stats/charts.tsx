import type { ReactElement } from 'react';

import { Loaded } from '@/components/ui/screens/loaded';
import { type Report, usePatterns } from '@/hooks/use-stats';

import { GroupTimesCard } from './group-times-card';
import { HoursCard } from './hours-card';
import { PairsCard } from './pairs-card';
import { PeriodCard } from './period-card';

type Props = { report: Report; onGroup: (groupId: string) => void };

/** The cards that follow the first figures, once every front of the range has been read. */
export function Charts({ report, onGroup }: Props): ReactElement {
  return (
    <Loaded query={usePatterns(report)}>
      {(patterns) =>
        report.totals.trackedMs > 0 &&
        patterns.series.length > 0 && (
          <>
            <GroupTimesCard
              times={patterns.groupTimes}
              trackedMs={report.totals.trackedMs}
              onPick={onGroup}
            />
            {patterns.periods.length > 1 && (
              <PeriodCard patterns={patterns} range={report.totals.range} />
            )}
            <HoursCard series={patterns.series} />
            <PairsCard pairs={patterns.pairs} pairCount={patterns.pairCount} />
          </>
        )
      }
    </Loaded>
  );
}
