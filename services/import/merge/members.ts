import { addToGroup } from '@/utils/group-by';

import type { Findings } from '../findings';
import type { Incoming } from '../incoming';
import { comparable, standInNames } from '../names';
import type { ImportChoices, MemberHere, MemberOutcome } from '../preview';
import type { Here, Matches } from './here';

type MemberRow = [id: string, name: string, pronouns: string | null, isCustomFront: number];
type Namesakes = { inFile: MemberOutcome[]; here: MemberHere[] };

async function readMembers(here: Here): Promise<Map<string | null, MemberHere>> {
  const members = new Map<string | null, MemberHere>();
  await here.each<MemberRow>(
    { table: 'members', columns: 'id, name, pronouns, is_custom_front' },
    ([id, name, pronouns, isCustomFront]) =>
      members.set(id, { id, name, pronouns, isCustomFront: isCustomFront === 1, archived: false }),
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

/**
 * Pass 2 for members, and then the user's choices. The rules run first and alone, so that changing
 * one match never changes another.
 */
export async function matchMembers(
  here: Here,
  incoming: Incoming,
  matches: Matches,
  { memberTargets }: ImportChoices,
  findings: Findings,
): Promise<MemberOutcome[]> {
  const { pace } = here;
  const ours = await readMembers(here);
  const claimed = await matches.claimed(pace);
  const standIns = standInNames();
  const namesHere = new Set<string>();
  const namesakes = new Map<string, Namesakes>();
  const namesakesOf = (member: Pick<MemberHere, 'name' | 'isCustomFront'>): Namesakes => {
    const name = comparable(member.name);
    const key = `${incoming.marksCustomFronts && member.isCustomFront} ${name}`;
    const group = namesakes.get(key) ?? { inFile: [], here: [] };
    if (!standIns.has(name)) namesakes.set(key, group);
    return group;
  };

  await pace.each([...ours.values()], (member) => {
    namesHere.add(comparable(member.name));
    if (!claimed.has(member.id)) namesakesOf(member).here.push(member);
  });
  const outcomes = await pace.map(incoming.members, (member, index) => {
    const { name, pronouns, color, isCustomFront } = member;
    const target = ours.get(matches.ids[index] ?? null) ?? null;
    const outcome: MemberOutcome = {
      ...{ index, name, pronouns, color, isCustomFront, target },
      matchedBy: target && 'link',
      hasNamesake: false,
      needsChecking: null,
      staysOut: null,
      moves: null,
    };
    if (!target) namesakesOf(member).inFile.push(outcome);
    return outcome;
  });
  await pace.each([...namesakes.values()], (group) => {
    for (const [outcome, target] of singledOut(group)) {
      outcome.target = target;
      outcome.matchedBy = 'name';
    }
  });

  await pace.each(outcomes, (outcome, index) => {
    const chosen = memberTargets[index];
    // Someone who was chosen and then deleted is no choice any more.
    outcome.target = chosen === null ? null : (ours.get(chosen ?? null) ?? outcome.target);
    const id = outcome.target?.id ?? null;
    if (id !== matches.ids[index]) matches.linked[index] = 0;
    matches.ids[index] = id;

    const name = comparable(outcome.name);
    if (standIns.has(name)) return;
    outcome.hasNamesake = id === null && namesHere.has(name);
    if (outcome.target && standIns.has(comparable(outcome.target.name))) {
      findings.notice('importing.notices.matchedStandIn');
    }
  });
  return outcomes;
}
