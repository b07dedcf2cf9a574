import { addToGroup } from '@/utils/group-by';

import type { IncomingGroup } from '../incoming';
import { comparable, standInNames } from '../names';
import { isWorthMatching, Unclaimed } from './by-likeness';
import type { Here, Matches } from './here';

const TOP = 'top';

/** Every parent before its children, without recursion: a chain can be of any depth. */
function parentsFirst<Id, Group>(
  groups: Group[],
  idsOf: (group: Group, index: number) => [id: Id, parent: Id | null],
): { id: Id; parent: Id | null; group: Group }[] {
  const childrenOf = new Map<Id | null, { id: Id; parent: Id | null; group: Group }[]>();
  groups.forEach((group, index) => {
    const [id, parent] = idsOf(group, index);
    addToGroup(childrenOf, parent, { id, parent, group });
  });
  const ordered = childrenOf.get(null) ?? [];
  for (let next = 0; next < ordered.length; next++) {
    for (const child of childrenOf.get(ordered[next]!.id) ?? []) ordered.push(child);
  }
  return ordered;
}

/** Pass 2 for groups: by their whole path. Below a matched group, the path goes on from ours. */
export async function matchGroups(
  here: Here,
  groups: IncomingGroup[],
  matches: Matches,
): Promise<void> {
  if (!(await isWorthMatching(here, 'groups', matches))) return;
  type GroupRow = [id: string, parentId: string | null, name: string];
  const rows: GroupRow[] = [];
  await here.each<GroupRow>({ table: 'groups', columns: 'id, parent_id, name' }, (row) =>
    rows.push(row),
  );

  // Each path is known by a short token, so that a deep one costs no more than a shallow one.
  const tokens = new Map<string, string>();
  const step = (parentPath: string, name: string): string => `${parentPath}/${comparable(name)}`;
  const pathHere = new Map<string | null, string>([[null, TOP]]);
  const free = new Unclaimed(await matches.claimed(here.pace));
  const ours = parentsFirst(rows, ([id, parentId]) => [id, parentId]);
  await here.pace.each(ours, ({ id, parent, group: [, , name] }) => {
    const last = step(pathHere.get(parent) ?? TOP, name);
    const path = tokens.get(last) ?? String(tokens.size);
    tokens.set(last, path);
    pathHere.set(id, path);
    free.offer(id, path);
  });

  const standIns = standInNames();
  const pathInFile = new Map<number | null, string | undefined>([[null, TOP]]);
  const theirs = parentsFirst(groups, ({ parent }, index) => [index, parent]);
  await here.pace.each(theirs, ({ id: index, parent, group: { name } }) => {
    const parentPath = pathInFile.get(parent);
    const path = parentPath && tokens.get(step(parentPath, name));
    if (path && !standIns.has(comparable(name))) matches.ids[index] ??= free.claim(path);
    const id = matches.ids[index];
    pathInFile.set(index, id ? pathHere.get(id) : path);
  });
}
