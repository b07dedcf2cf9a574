import { i18n } from '@/locales/i18n';

import type { Findings } from '../findings';
import type { IncomingGroup } from '../incoming';
import { comparable } from '../names';
import type { SourceGroup } from '../source-data';
import { joinParagraphs, labelled } from '../values';
import type { Job } from './job';
import { contentKey, KeyMaker } from './keys';
import type { Roster } from './roster';
import { longText, repairName, shortText } from './text';

/**
 * Gives each group the parent that it asks for, in file order. One whose parent is missing
 * (undefined), or whose link would close a cycle, stays at the top.
 */
export function linkParents(
  groups: IncomingGroup[],
  wanted: (number | null | undefined)[],
  findings: Findings,
): void {
  // A shortcut towards the top of each group's tree, so that a deep chain is not walked again.
  const towardsTop = groups.map((_, place) => place);
  const topOf = (start: number): number => {
    let place = start;
    while (towardsTop[place] !== place) place = towardsTop[place] = towardsTop[towardsTop[place]!]!;
    return place;
  };
  groups.forEach((group, place) => {
    const parent = wanted[place];
    if (parent === null) return;
    if (parent === undefined || topOf(parent) === place) {
      findings.repaired('groups', 'importing.repaired.groupAtTop', 1, group.name);
    } else {
      group.parent = parent;
      towardsTop[place] = parent;
    }
  });
}

export async function normaliseGroups(job: Job, roster: Roster): Promise<IncomingGroup[]> {
  const { data, findings, pace } = job;
  const keys = new KeyMaker<SourceGroup>(job, 'groups', data.groups, ({ name }) =>
    contentKey(comparable(name ?? '')),
  );
  const groups: IncomingGroup[] = [];
  const parentIds: (string | null | undefined)[] = [];
  const places = new Map<string, number>();

  await pace.each(data.groups, (group, index) => {
    const key = keys.keyFor(group, index);
    if (key === null) return;
    const { name, fullName } = repairName(group.name, 'groups', findings);
    const listed = (group.members ?? []).map((id) => roster.findPresent(id));
    const members = listed.filter((place) => place !== null);
    findings.repaired(null, 'importing.repaired.deadGroupMember', listed.length - members.length);
    if (group.id && !places.has(group.id)) places.set(group.id, groups.length);
    parentIds.push(group.parent);
    groups.push({
      key,
      name,
      description: joinParagraphs([
        fullName && labelled(i18n.t('importedWords.fields.fullName'), fullName),
        longText(group.description),
      ]),
      color: group.color ?? null,
      emoji: shortText(group.emoji),
      order: groups.length,
      parent: null,
      members,
    });
  });

  await pace.each(roster.groupsOf, (ids, member) => {
    for (const id of ids ?? []) groups[places.get(id) ?? -1]?.members.push(member);
  });
  await pace.each(groups, (group) => (group.members = [...new Set(group.members)]));
  linkParents(
    groups,
    parentIds.map((id) => (id ? places.get(id) : null)),
    findings,
  );
  return groups;
}
