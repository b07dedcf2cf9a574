import { addToGroup } from '@/utils/group-by';
import { NOT_SURE_ID } from '@/utils/not-sure';

import { comparable, standInNames } from '../names';
import type { MemberHere, MemberOutcome } from '../preview';
import type { Planning } from './planning';

type MemberRow = [
  id: string,
  name: string,
  pronouns: string | null,
  isCustomFront: number,
  archived: number,
];
type MembersHere = Map<string | null, MemberHere>;
type Namesakes = { inFile: MemberOutcome[]; here: MemberHere[] };

async function readMembers({ stored }: Planning): Promise<MembersHere> {
  const members: MembersHere = new Map();
  await stored.each<MemberRow>(
    { table: 'members', columns: 'id, name, pronouns, is_custom_front, archived' },
    ([id, name, pronouns, isCustomFront, archived]) =>
      members.set(id, {
        id,
        name,
        pronouns,
        isCustomFront: isCustomFront === 1,
        archived: archived === 1,
      }),
  );
  return members;
}

function byPronouns<T extends { pronouns: string | null }>(members: T[]): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const member of members) addToGroup(groups, comparable(member.pronouns ?? ''), member);
  return groups;
}

/** The pairs that the name singles out, or else the name and the pronouns. */
function singledOut({ inFile, here }: Namesakes): [MemberOutcome, MemberHere][] {
  if (inFile.length === 1 && here.length === 1) return [[inFile[0]!, here[0]!]];
  const ours = byPronouns(here);
  return [...byPronouns(inFile)].flatMap(([pronouns, theirs]) => {
    const same = ours.get(pronouns) ?? [];
    return theirs.length === 1 && same.length === 1
      ? singledOut({ inFile: theirs, here: same })
      : [];
  });
}

async function matchByName(
  { stored, incoming, lists, pace }: Planning,
  outcomes: MemberOutcome[],
  ours: MembersHere,
): Promise<void> {
  const claimed = (await lists.members.claimed(pace)).add(NOT_SURE_ID);
  const standIns = standInNames();
  const namesakes = new Map<string, Namesakes>();
  const namesakesOf = (member: Pick<MemberHere, 'name' | 'isCustomFront'>): Namesakes => {
    const name = comparable(member.name);
    const key = `${incoming.marksCustomFronts && member.isCustomFront} ${name}`;
    const group = namesakes.get(key) ?? { inFile: [], here: [] };
    if (!standIns.has(name)) namesakes.set(key, group);
    return group;
  };
  await pace.each(
    [...ours.values()],
    (member) => claimed.has(member.id) || namesakesOf(member).here.push(member),
  );
  await pace.each(outcomes, (outcome, index) => {
    const isFree = lists.members.isNew(index) && incoming.members[index]!.key !== NOT_SURE_ID;
    if (isFree) namesakesOf(outcome).inFile.push(outcome);
  });
  const match = (outcome: MemberOutcome, target: MemberHere): void => {
    outcome.target = target;
    outcome.matchedBy = 'name';
    lists.members.match(outcome.index, target.id);
  };
  await pace.each([...namesakes.values()], (group) => {
    for (const [outcome, target] of singledOut(group)) match(outcome, target);
  });

  // An app without custom fronts can only have brought "Asleep" as a member.
  const imported = await stored.rows<[string]>('SELECT id FROM members WHERE import_source <> ?', [
    incoming.source,
  ]);
  const fromOtherApps = new Set(imported.flat());
  for (const [key, { inFile, here }] of namesakes) {
    const asMembers = key.startsWith('true ')
      ? namesakes.get(key.replace('true', 'false'))
      : undefined;
    if (here.length > 0 || !asMembers || asMembers.inFile.length > 0) continue;
    for (const [outcome, target] of singledOut({ inFile, here: asMembers.here })) {
      if (fromOtherApps.has(target.id)) match(outcome, target);
    }
  }
}

function applyChosenTarget(planning: Planning, outcome: MemberOutcome, ours: MembersHere): void {
  const { choices, lists, moves, restoredMembers } = planning;
  const { index, target: from } = outcome;
  const chosen = choices.memberTargets[index];
  const target = chosen === null ? null : ours.get(chosen ?? null);
  // Someone who was chosen and then deleted is no choice any more.
  if (target === undefined) return;
  if (lists.members.fates[index] === 'deletedHere') restoredMembers.add(index);
  if (from && from !== target && outcome.matchedBy === 'link') {
    outcome.moves = { from, frontEntries: 0, writing: 0 };
    moves.set(index, outcome.moves);
  }
  // What the link remembers was said of someone else.
  if (from !== target) lists.members.setLink(index, undefined);
  outcome.target = target;
  lists.members.match(index, target?.id ?? null);
}

/**
 * Matches members by name, and then as the user chose. The rules run first and alone, so that
 * changing one match never changes another.
 */
export async function matchMembers(
  planning: Planning,
  changedNamesakes: number[],
): Promise<MemberOutcome[]> {
  const { incoming, lists, pace } = planning;
  const ours = await readMembers(planning);
  const outcomes = await pace.map(incoming.members, (member, index): MemberOutcome => {
    const { name, pronouns, color, isCustomFront } = member;
    const target = ours.get(lists.members.ids[index] ?? null) ?? null;
    return {
      index,
      name,
      pronouns,
      color,
      isCustomFront,
      target,
      matchedBy: target && 'link',
      hasNamesake: false,
      needsChecking: null,
      staysOut: null,
      moves: null,
    };
  });
  await matchByName(planning, outcomes, ours);

  const namesHere = new Set(await pace.map([...ours.values()], ({ name }) => comparable(name)));
  for (const name of standInNames()) namesHere.delete(name);
  await pace.each(outcomes, (outcome, index) => {
    if (incoming.lacksLastingIds && outcome.target) outcome.needsChecking = 'noLastingId';
    applyChosenTarget(planning, outcome, ours);
    outcome.hasNamesake = lists.members.isNew(index) && namesHere.has(comparable(outcome.name));
  });
  for (const index of changedNamesakes) outcomes[index]!.needsChecking = 'namesakesChanged';
  return outcomes;
}
