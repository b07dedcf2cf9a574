import type { Instant } from '@/types/model';
import type { Pace } from '@/utils/pace';

import type { Findings } from '../findings';
import type { SourceData } from '../source-data';

/** What each step of normalising one file works with. */
export interface Job {
  data: SourceData;
  findings: Findings;
  pace: Pace;
  now: Instant;
  fileTime: Instant;
}
