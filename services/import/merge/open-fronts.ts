/** Pass 4: who is fronting stays as it is, unless the user says otherwise. */
import type { Instant } from '@/types/model';

import type { Findings } from '../findings';
import type { Incoming } from '../incoming';
import type { FrontConflict, Fronter, ImportChoices } from '../preview';
import { type Coverage, SAME_MOMENT_WITHIN } from './coverage';
import type { Here, Matches } from './here';

export type FrontPlan = {
  /** The file's open entries that come over ended, by index. */
  ends: Map<number, Instant>;
  /** The file's open entries that do not come over, as ending them leaves no length. */
  dropped: Set<number>;
  /** Entries here that end when the file says, by id. Only ever by the user's choice. */
  endsHere: Map<string, Instant>;
  stillFronting: Fronter[];
  conflict: FrontConflict | null;
};

type OpenHere = { id: string; memberId: string; name: string; since: Instant };
type Facts = {
  incoming: Incoming;
  entries: Matches;
  members: Matches;
  coverage: Coverage;
  choices: ImportChoices;
  findings: Findings;
};

async function readOpenEntries(here: Here): Promise<Map<string | null, OpenHere>> {
  const rows = await here.rows<[string, string, string, number]>(
    `SELECT entry.id, member_id, name, start_at
     FROM front_entries entry JOIN members ON members.id = member_id WHERE end_at IS NULL`,
  );
  return new Map(rows.map(([id, memberId, name, since]) => [id, { id, memberId, name, since }]));
}

/** For each instant, the next later start here, if there is one. */
async function readNextStarts(here: Here, instants: Instant[]): Promise<(Instant | null)[]> {
  if (instants.length === 0) return [];
  const rows = await here.rows<[Instant | null]>(
    'SELECT (SELECT min(start_at) FROM front_entries WHERE start_at > value) FROM json_each(?)',
    [JSON.stringify(instants)],
  );
  return rows.map(([start]) => start);
}

/** The file's new open entries, oldest first, and when it says that our open ones ended. */
async function compareOpenEntries(
  here: Here,
  { incoming, entries, members }: Facts,
  openHere: Map<string | null, OpenHere>,
): Promise<{ newlyOpen: number[]; endedInFile: Map<OpenHere, Instant> }> {
  const newlyOpen: number[] = [];
  const openOfMember = new Map<string | null, OpenHere>(
    [...openHere.values()].map((ours) => [ours.memberId, ours]),
  );
  // Ours may be only the last part of the file's entry, as a switch log cuts where a role changes.
  const endOfLonger = new Map<OpenHere, Instant>();
  const endOfMatch = new Map<OpenHere, Instant>();
  await here.pace.each(incoming.frontEntries, ({ member, startAt, endAt }, index) => {
    const id = entries.ids[index] ?? null;
    if (id === null && endAt === null) newlyOpen.push(index);
    const matched = openHere.get(id);
    const ours = matched ?? openOfMember.get(members.ids[member] ?? null);
    if (!ours) return;
    const end = endAt ?? Infinity;
    if (!matched && (startAt > ours.since || end <= ours.since + SAME_MOMENT_WITHIN)) return;
    const ends = matched ? endOfMatch : endOfLonger;
    ends.set(ours, Math.max(ends.get(ours) ?? 0, end));
  });
  const latestEnd = new Map([...endOfLonger, ...endOfMatch]);
  const startOf = (index: number): Instant => incoming.frontEntries[index]!.startAt;
  return {
    newlyOpen: newlyOpen.sort((a, b) => startOf(a) - startOf(b)),
    // Ours cannot end before its start, which may have been edited since.
    endedInFile: new Map(
      [...latestEnd].filter(([{ since }, end]) => end > since && end < Infinity),
    ),
  };
}

export async function planFront(here: Here, facts: Facts): Promise<FrontPlan> {
  const { incoming, entries, members, coverage, choices, findings } = facts;
  const { frontEntries, fileTime } = incoming;
  const openHere = await readOpenEntries(here);
  const { newlyOpen, endedInFile } = await compareOpenEntries(here, facts, openHere);
  const takesFile = endedInFile.size > 0 && choices.front === 'take-file';
  const fronterOf = (index: number): Fronter => {
    const { member, startAt } = frontEntries[index]!;
    return { name: incoming.members[member]!.name, since: startAt };
  };
  const plan: FrontPlan = {
    ends: new Map(),
    dropped: new Set(),
    endsHere: new Map(takesFile ? [...endedInFile].map(([{ id }, end]) => [id, end]) : []),
    stillFronting: [],
    conflict: null,
  };
  if (endedInFile.size > 0) {
    plan.conflict = {
      endedInFile: [...endedInFile].map(([{ name, since }, until]) => ({ name, since, until })),
      openInFile: newlyOpen.map(fronterOf),
    };
  }

  function end(index: number, endAt: Instant): void {
    const { member, startAt } = frontEntries[index]!;
    if (endAt <= startAt) {
      plan.dropped.add(index);
      return findings.skipped('frontEntries', 'importing.skipped.openNoLength');
    }
    entries.ids[index] = coverage.coveringEntry(members.ids[member], startAt, endAt);
    if (entries.ids[index] !== null) return;
    plan.ends.set(index, endAt);
    findings.repaired('frontEntries', 'importing.repaired.openEnded', 1, fronterOf(index).name);
  }

  const stayingHere = [...openHere.values()].filter(({ id }) => !plan.endsHere.has(id));
  const frontingHere = new Set<string | number>(stayingHere.map(({ memberId }) => memberId));
  const nextStarts = await readNextStarts(
    here,
    newlyOpen.map((index) => fronterOf(index).since),
  );
  // By who they are here: two members of the file can be one, who may have only one open entry.
  const staysOpen = new Map<string | number, number>();
  await here.pace.each(newlyOpen, (index, position) => {
    const { member, startAt } = frontEntries[index]!;
    const person = members.ids[member] ?? member;
    const nextStart = nextStarts[position] ?? Infinity;
    const isFree = takesFile
      ? !frontingHere.has(person)
      : frontingHere.size === 0 && nextStart === Infinity;
    if (!isFree) return end(index, Math.min(nextStart, fileTime));

    const earlier = staysOpen.get(person);
    if (earlier !== undefined)
      end(earlier, fronterOf(earlier).since < startAt ? startAt : fileTime);
    staysOpen.set(person, index);
  });

  plan.stillFronting = [...staysOpen.values()].map(fronterOf);
  if (!choices.stillFronting) for (const index of staysOpen.values()) end(index, fileTime);
  return plan;
}
