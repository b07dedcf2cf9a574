import type { GroupTime } from '@/types/stats';
import { addToGroup } from '@/utils/group-by';
import { branchOf, type PlacedGroup } from '@/utils/group-tree';
import type { Pace } from '@/utils/pace';

import type { Runs } from './runs';

/** For each member, the places in `tree` of their groups and of the groups above those. */
function groupsByMember(tree: PlacedGroup[]): Map<string, number[]> {
  const byMember = new Map<string, number[]>();
  const path: number[] = [];
  tree.forEach(({ depth, memberIds }, place) => {
    path.splice(depth - tree[0]!.depth, Infinity, place);
    for (const memberId of memberIds)
      for (const above of path) addToGroup(byMember, memberId, above);
  });
  return byMember;
}

/** Within one group, only its branch: the other groups' members are not all counted. */
export function groupsToCompare(tree: PlacedGroup[], groupId?: string | null): PlacedGroup[] {
  return groupId ? branchOf(tree, groupId) : tree;
}

/** A moment counts once for a group, however many of its members were fronting. */
export async function sumGroupTimes(
  { memberIds, members, froms, tos }: Runs,
  tree: PlacedGroup[],
  pace: Pace,
): Promise<GroupTime[]> {
  const byMember = groupsByMember(tree);
  const groupsOf = memberIds.map((memberId) => [...new Set(byMember.get(memberId))]);
  const durations = tree.map(() => 0);
  const reached = tree.map(() => -Infinity);
  await pace.each(members, (member, run) => {
    const groups = groupsOf[member]!;
    const from = froms[run]!;
    const to = tos[run]!;
    for (let index = 0; index < groups.length; index++) {
      const group = groups[index]!;
      const counted = reached[group]!;
      if (to <= counted) continue;
      durations[group]! += to - (from > counted ? from : counted);
      reached[group] = to;
    }
  });
  return tree
    .map(({ id }, place) => ({ groupId: id, durationMs: durations[place]! }))
    .filter(({ durationMs }) => durationMs > 0)
    .sort((a, b) => b.durationMs - a.durationMs);
}
