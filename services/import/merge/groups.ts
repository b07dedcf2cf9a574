import { addToGroup } from '@/utils/group-by';

import { comparable, standInNames } from '../names';
import { isWorthMatching, Unclaimed } from './by-likeness';
import type { Planning } from './planning';

const TOP = 'top';

type GroupHere = { id: string; parent: string | null; name: string };

/** Every parent before its children, without recursion: a chain can be of any depth. */
export function parentsFirst<Id, Group extends { id: Id; parent: Id | null }>(
  groups: Group[],
): Group[] {
  const childrenOf = new Map<Id | null, Group[]>();
  for (const group of groups) addToGroup(childrenOf, group.parent, group);
  const ordered = childrenOf.get(null) ?? [];
  for (let next = 0; next < ordered.length; next++) {
    for (const child of childrenOf.get(ordered[next]!.id) ?? []) ordered.push(child);
  }
  return ordered;
}

/** By their whole path. Below a matched group, the path goes on from ours. */
async function matchByPath({ incoming, lists, pace }: Planning, ours: GroupHere[]): Promise<void> {
  const list = lists.groups;
  // Each path is known by a short token, so that a deep one costs no more than a shallow one.
  const tokens = new Map<string, string>();
  const step = (parentPath: string, name: string): string => `${parentPath}/${comparable(name)}`;
  const pathHere = new Map<string | null, string>([[null, TOP]]);
  const free = new Unclaimed(await list.claimed(pace));
  await pace.each(parentsFirst(ours), ({ id, parent, name }) => {
    const last = step(pathHere.get(parent) ?? TOP, name);
    const path = tokens.get(last) ?? String(tokens.size);
    tokens.set(last, path);
    pathHere.set(id, path);
    free.offer(id, path);
  });

  const standIns = standInNames();
  const pathInFile = new Map<number | null, string | undefined>([[null, TOP]]);
  const theirs = incoming.groups.map(({ parent, name }, id) => ({ id, parent, name }));
  await pace.each(parentsFirst(theirs), ({ id: index, parent, name }) => {
    const parentPath = pathInFile.get(parent);
    const path = parentPath && tokens.get(step(parentPath, name));
    if (path && list.isNew(index) && !standIns.has(comparable(name)))
      list.match(index, free.claim(path));
    const id = list.ids[index];
    pathInFile.set(index, id ? pathHere.get(id) : path);
  });
}

/** By a name that only one free group has on each side, at any depth. */
async function matchByOnlyName(
  { incoming, lists, pace }: Planning,
  ours: GroupHere[],
): Promise<void> {
  const list = lists.groups;
  const claimed = await list.claimed(pace);
  const here = new Map<string, string[]>();
  const inFile = new Map<string, number[]>();
  await pace.each(
    ours,
    ({ id, name }) => claimed.has(id) || addToGroup(here, comparable(name), id),
  );
  await pace.each(incoming.groups, ({ name }, index) => {
    if (list.isNew(index)) addToGroup(inFile, comparable(name), index);
  });
  for (const name of standInNames()) inFile.delete(name);
  for (const [name, places] of inFile) {
    const ids = here.get(name) ?? [];
    if (places.length === 1 && ids.length === 1) list.match(places[0]!, ids[0]!);
  }
}

export async function matchGroups(planning: Planning): Promise<void> {
  if (!(await isWorthMatching(planning, 'groups'))) return;
  const ours: GroupHere[] = [];
  await planning.stored.each<[string, string | null, string]>(
    { table: 'groups', columns: 'id, parent_id, name' },
    ([id, parent, name]) => ours.push({ id, parent, name }),
  );
  await matchByPath(planning, ours);
  // An app without nesting, such as PluralKit, cannot give a path.
  const isFlat = (groups: { parent: unknown }[]): boolean =>
    groups.every(({ parent }) => parent === null);
  if (isFlat(ours) || isFlat(planning.incoming.groups)) await matchByOnlyName(planning, ours);
}
