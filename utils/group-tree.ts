import type { Group } from '@/types/model';

import { addToGroup } from './group-by';
import { nameKey } from './text';

/** A group and where it sits. `path` holds the names from the top down to its own. */
export type PlacedGroup = Group & { depth: number; path: string[] };

/** Puts each group before its subgroups. Siblings keep the order in which they are given. */
export function inTreeOrder(groups: Group[]): PlacedGroup[] {
  const children = new Map<string | null, Group[]>();
  for (const group of groups) addToGroup(children, group.parentId, group);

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

/** The tree without what is inside a closed group. */
export function unfoldedPart(tree: PlacedGroup[], isOpen: (id: string) => boolean): PlacedGroup[] {
  let closedDepth = Infinity;
  return tree.filter(({ id, depth }) => {
    if (depth > closedDepth) return false;
    closedDepth = isOpen(id) ? Infinity : depth;
    return true;
  });
}

export type DoubledGroup = { from: PlacedGroup; into: PlacedGroup };

/**
 * Groups that look like second copies: a top one with no subgroups that is named like exactly one
 * nested group, as an app without nesting brings them, and later siblings of one name. They are in
 * an order in which no merge removes a group that a later one needs.
 */
export function findDoubledGroups(tree: PlacedGroup[]): DoubledGroup[] {
  const nested = new Map<string, PlacedGroup[]>();
  for (const group of tree) if (group.depth > 0) addToGroup(nested, nameKey(group.name), group);
  const parentIds = new Set(tree.map(({ parentId }) => parentId));
  const firsts = new Map<string, PlacedGroup>();
  const flattened: DoubledGroup[] = [];
  const siblings: DoubledGroup[] = [];
  for (const from of tree) {
    const [only, ...others] = from.depth === 0 ? (nested.get(nameKey(from.name)) ?? []) : [];
    const place = `${from.parentId} ${nameKey(from.name)}`;
    const first = firsts.get(place);
    if (only && others.length === 0 && !parentIds.has(from.id))
      flattened.push({ from, into: only });
    else if (first) siblings.push({ from, into: first });
    else firsts.set(place, from);
  }
  return [...flattened, ...siblings.sort((a, b) => b.from.depth - a.from.depth)];
}
