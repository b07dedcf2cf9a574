/** What the user keeps out of this import. It is not remembered, so the next one offers it again. */
import { collectionOf, RECORDS } from '@/services/records/registry';
import { COLLECTIONS } from '@/types/import-link';

import type { Incoming } from '../incoming';
import type { GroupInFile, MemberOutcome } from '../preview';
import { typeOf } from './differences/shown';
import { parentsFirst } from './groups';
import type { Planning } from './planning';

const groupTree = ({ groups }: Incoming): { id: number; parent: number | null }[] =>
  parentsFirst(groups.map(({ parent }, id) => ({ id, parent })));

export function listGroupsInFile(incoming: Incoming): GroupInFile[] {
  const inside = incoming.groups.map(({ members }) => new Set(members));
  const counts: number[] = [];
  for (const { id, parent } of groupTree(incoming).reverse()) {
    counts[id] = inside[id]!.size;
    if (parent === null) continue;
    // The smaller set joins the larger, or a deep chain would copy everyone at each level.
    const [larger, smaller] = [inside[id]!, inside[parent]!].sort((a, b) => b.size - a.size);
    for (const member of smaller!) larger!.add(member);
    inside[parent] = larger!;
  }
  return incoming.groups.map(({ name, parent }, index) => ({
    index,
    name,
    parent,
    members: counts[index] ?? 0,
  }));
}

function leaveOutChosen({ incoming, choices, lists }: Planning): void {
  for (const index of choices.leftOutMembers) lists.members.fates[index] = 'leftOut';
  const groups = new Set<number | null>(choices.leftOutGroups);
  for (const { id, parent } of groupTree(incoming)) {
    if (!groups.has(id) && !groups.has(parent)) continue;
    groups.add(id);
    lists.groups.fates[id] = 'leftOut';
    for (const member of incoming.groups[id]!.members) lists.members.fates[member] = 'leftOut';
  }
}

/** A record stays out with its type, with any member whom it names, and with its channel. */
export async function leaveOut(planning: Planning): Promise<void> {
  const { incoming, choices, lists, pace } = planning;
  const { leftOutMembers, leftOutGroups, leftOutTypes } = choices;
  if (leftOutMembers.length + leftOutGroups.length + leftOutTypes.length === 0) return;
  leaveOutChosen(planning);

  for (const collection of COLLECTIONS) {
    const list = lists[collection];
    list.isLeftOut = leftOutTypes.includes(collection);
    const needed = RECORDS[collection].fields.flatMap((field) => {
      const target = collectionOf(field);
      return target && target !== collection
        ? [{ name: field.incomingName, of: lists[target] }]
        : [];
    });
    await pace.each<Record<string, unknown>>(incoming[collection], (record, index) => {
      const isOut =
        (list.fates[index] !== 'alreadyHere' &&
          leftOutTypes.includes(typeOf(collection, record))) ||
        needed.some(({ name, of }) => of.fates[record[name] as number] === 'leftOut');
      if (isOut) list.fates[index] = 'leftOut';
    });
  }
}

export function isAnyLeftOut({ lists }: Planning): boolean {
  return Object.values(lists).some(
    ({ isLeftOut, fates }) => isLeftOut || fates.includes('leftOut'),
  );
}

export function withWhoStaysOut({ lists }: Planning, members: MemberOutcome[]): MemberOutcome[] {
  return members.map((member) => {
    const fate = lists.members.fates[member.index];
    return fate === 'leftOut' || fate === 'deletedHere' ? { ...member, staysOut: fate } : member;
  });
}
