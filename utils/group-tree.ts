import type { Group } from '@/types/model';

/** A group and where it sits. `path` holds the names from the top down to its own. */
export type PlacedGroup = Group & { depth: number; path: string[] };

/** Puts each group before its subgroups. Siblings keep the order in which they are given. */
export function inTreeOrder(groups: Group[]): PlacedGroup[] {
  const children = new Map<string | null, Group[]>();
  for (const group of groups) {
    const siblings = children.get(group.parentId);
    if (siblings) siblings.push(group);
    else children.set(group.parentId, [group]);
  }

  const placed = new Map<string, PlacedGroup>();
  // Any group left over after the top ones is in a loop, which an edited file could bring.
  for (const top of [...(children.get(null) ?? []), ...groups]) {
    const waiting = [{ group: top, above: [] as string[] }];
    for (let next = waiting.pop(); next; next = waiting.pop()) {
      const { group, above } = next;
      if (placed.has(group.id)) continue;
      const path = [...above, group.name];
      placed.set(group.id, { ...group, depth: above.length, path });
      for (const child of [...(children.get(group.id) ?? [])].reverse()) {
        waiting.push({ group: child, above: path });
      }
    }
  }
  return [...placed.values()];
}

/** A group and everything inside it, out of a list in tree order. */
export function branchOf(tree: PlacedGroup[], groupId: string): PlacedGroup[] {
  const start = tree.findIndex(({ id }) => id === groupId);
  const top = tree[start];
  if (!top) return [];
  const end = tree.findIndex(({ depth }, index) => index > start && depth <= top.depth);
  return tree.slice(start, end < 0 ? undefined : end);
}

/** The members of a group and of its subgroups, out of a list in tree order. */
export function membersOfBranch(tree: PlacedGroup[], groupId: string): Set<string> {
  return new Set(branchOf(tree, groupId).flatMap(({ memberIds }) => memberIds));
}

export function pathLabel(path: string[]): string {
  return path.join(' › ');
}
