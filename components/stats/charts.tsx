import type { ReactElement } from 'react';

import { Loaded } from '@/components/ui/screens/loaded';
import { type Report, usePatterns } from '@/hooks/use-stats';

import { HoursCard } from './hours-card';
import { PairsCard } from './pairs-card';
import { PeriodCard } from './period-card';

/** The cards that follow the first figures, once every front of the range has been read. */
export function Charts({ report }: { report: Report }): ReactElement {
  return (
    <Loaded query={usePatterns(report)}>
      {(patterns) =>
        patterns.series.length > 0 && (
          <>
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
