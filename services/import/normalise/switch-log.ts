import type { Instant } from '@/types/model';
import { sortByTime } from '@/utils/sort-by-time';

import type { SourceSwitch } from '../source-data';
import type { Job } from './job';
import { idKey } from './keys';
import { type PendingEntry, type PendingEntries, entryKey } from './pending-entries';
import type { Roster } from './roster';
import { longText } from './text';

type TimedSwitch = SourceSwitch & { at: Instant };

/** The switches that count, oldest first. */
async function usableSwitches({ data, findings, pace, now }: Job): Promise<TimedSwitch[]> {
  const usable: TimedSwitch[] = [];
  const until = data.switchesUntil ?? Infinity;
  await pace.each(data.switches, (change) => {
    const { at } = change;
    if (at === null) findings.skipped('frontEntries', 'importing.skipped.noStart');
    else if (at > now) findings.skipped('frontEntries', 'importing.skipped.futureStart');
    else if (at >= until) findings.skipped(null, 'importing.skipped.switchCovered');
    else usable.push(change as TimedSwitch);
  });
  return sortByTime(usable, ({ at }) => at, pace);
}

/** Turns a log of switches into entries: one for as long as a member keeps their role. */
export async function addSwitchLog(
  job: Job,
  roster: Roster,
  pending: PendingEntries,
): Promise<void> {
  const { data, findings, pace, now } = job;
  const switches = await usableSwitches(job);
  const usedIds = new Set<string>();
  /** By member: their latest entry, and the last switch that listed them. */
  const latest: (PendingEntry | undefined)[] = [];
  const listedIn: (TimedSwitch | undefined)[] = [];
  let running: PendingEntry[] = [];

  /** A switch's id goes into keys only where it is lasting and no earlier switch had it. */
  function lastingId({ id }: TimedSwitch): string | null {
    const key = idKey(data, id);
    if (key === null || usedIds.has(key)) return null;
    usedIds.add(key);
    return key;
  }

  /** What was written on a switch goes on the entries that it starts, or else on those it keeps. */
  function addWriting({ id, at, notes }: TimedSwitch, fronting: PendingEntry[]): void {
    const started = fronting.filter(({ startAt }) => startAt === at);
    const targets = started.length > 0 ? started : fronting;
    if (id) pending.ofRow.get(id)?.push(...targets);
    pending.addToNotes(targets, longText(notes));
    if (targets.length === 0 && longText(notes)) {
      findings.skipped(null, 'importing.skipped.commentOfNothing');
    }
  }

  function apply(change: TimedSwitch): void {
    const { at, members, details } = change;
    const switchKey = change.id ? lastingId(change) : null;
    const fronting: PendingEntry[] = [];
    // All end here; those who are listed again in the same role are then opened again.
    for (let index = 0; index < running.length; index++) running[index]!.endAt = at;

    for (let position = 0; position < members.length; position++) {
      const id = members[position]!;
      const member = roster.findOrPlaceholder(id);
      if (listedIn[member] === change) continue;
      listedIn[member] = change;
      const isPrimary = details?.[position]?.primary ?? position === 0;
      let entry = latest[member];
      if (entry?.endAt === at && entry.isPrimary === isPrimary) {
        entry.endAt = null;
      } else {
        const key = switchKey ? `${switchKey}:${id}` : entryKey(roster.keyAt(member), at);
        entry = { key, member, startAt: at, endAt: null, isPrimary, status: null, notes: null };
        latest[member] = entry;
        pending.all.push(entry);
      }
      if (details) pending.addToNotes([entry], longText(details[position]?.notes));
      fronting.push(entry);
    }
    if (change.id || change.notes) addWriting(change, fronting);
    running = fronting;
  }

  await pace.each(switches, (change, index) => {
    const next = switches[index + 1];
    if (next?.at !== change.at) return apply(change);
    // Overtaken within the millisecond, so whoever only it lists was never at the front.
    const staying = new Set(next.members);
    const passing = new Set(change.members.filter((id) => !staying.has(id)));
    findings.skipped('frontEntries', 'importing.skipped.noLength', passing.size);
    const written = [change, ...(change.details ?? [])].filter(({ notes }) => longText(notes));
    findings.skipped(null, 'importing.skipped.commentOfNothing', written.length);
  });

  const until = data.switchesUntil;
  if (until !== null && until <= now) for (const entry of running) entry.endAt = until;
}
