import type { Context } from '@/services/context';
import { getUndoableChange } from '@/services/front/front-undo';
import { getCurrentFront, getLatestSwitch } from '@/services/front/front.service';
import { listGroups } from '@/services/members/group.service';
import { listMembers } from '@/services/members/member-list.service';

import { prefetch } from './query-cache';
import { loadRecentFronters } from './recent-fronters';

const ABOVE_THE_FOLD = [
  listMembers,
  listGroups,
  getCurrentFront,
  getLatestSwitch,
  getUndoableChange,
];

/** With these answers at hand, Home is drawn once, and not again as each of them arrives. */
export async function readHomeAhead(context: Context): Promise<void> {
  await Promise.all([
    ...ABOVE_THE_FOLD.map((service) => prefetch(context, service)),
    loadRecentFronters(context),
  ]);
}
