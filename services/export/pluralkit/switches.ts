import { EACH_LINK } from '@/services/records/link-blocks';
import type { Instant } from '@/types/model';
import type { Pace } from '@/utils/pace';

import type { SteadyReader } from '../steady-reader';

export type Switch = { at: Instant; memberIds: string[] };
type Entry = { memberId: string; startAt: Instant; endAt: Instant | null; isPrimary: number };

const ENTRIES = `json_group_array(json_object(
  'memberId', member_id, 'startAt', start_at, 'endAt', end_at, 'isPrimary', is_primary))`;

/** Turns entries, given in the order of their starts, into who fronts from each change on. */
class SwitchLog {
  readonly switches: Switch[] = [];
  private running: Entry[] = [];

  add(entry: Entry): void {
    this.endUpTo(entry.startAt);
    this.running.push(entry);
    this.note(entry.startAt);
  }

  endUpTo(time: Instant): void {
    for (;;) {
      const end = this.running.reduce(
        (first, { endAt }) => Math.min(first, endAt ?? first),
        Infinity,
      );
      if (end > time) return;
      this.running = this.running.filter(({ endAt }) => endAt !== end);
      this.note(end);
    }
  }

  /** PluralKit has one switch for an instant, and its first member is the primary one. */
  private note(at: Instant): void {
    if (this.switches.at(-1)?.at === at) this.switches.pop();
    const inOrder = [...this.running].sort((a, b) => b.isPrimary - a.isPrimary);
    const memberIds = [...new Set(inOrder.map(({ memberId }) => memberId))];
    if (memberIds.join() !== this.switches.at(-1)?.memberIds.join()) {
      this.switches.push({ at, memberIds });
    }
  }
}

/** Oldest first. */
export async function readSwitches(reader: SteadyReader, pace: Pace): Promise<Switch[]> {
  const log = new SwitchLog();
  const onPage = pace.inSteps(await reader.countPages(['front_entries']));
  const pages = reader.pages<[string]>({
    table: 'front_entries',
    key: 'start_at',
    select: ENTRIES,
  });
  for await (const [[entries] = ['[]']] of pages) {
    await pace.each(JSON.parse(entries) as Entry[], (entry) => log.add(entry));
    onPage();
  }
  log.endUpTo(Number.MAX_SAFE_INTEGER);
  return log.switches;
}

/**
 * The instants at which an imported PluralKit file had a switch. PluralKit skips a switch that it
 * has only if the microseconds agree, and Porch keeps milliseconds, so it would take these twice.
 */
export async function readImportedInstants(reader: SteadyReader): Promise<Set<Instant>> {
  const [[json] = ['[]']] = await reader.rows<[string]>(
    `WITH imported AS (
       SELECT start_at, end_at FROM ${EACH_LINK} JOIN front_entries entry ON entry.id = link.value
       WHERE source = 'pluralkit' AND record_type = 'frontEntries')
     SELECT json_group_array(at) FROM (
       SELECT start_at AS at FROM imported UNION ALL
       SELECT end_at FROM imported WHERE end_at <= (SELECT max(start_at) FROM imported))`,
  );
  return new Set(JSON.parse(json) as Instant[]);
}
