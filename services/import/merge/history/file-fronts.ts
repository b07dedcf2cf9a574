import type { Instant, TimeRange } from '@/types/model';
import { firstIndexWhere } from '@/utils/first-index';
import { addToGroup } from '@/utils/group-by';
import type { LongList } from '@/utils/packed-list';

import { spanOf, toRuns } from './spans';
import type { IncomingEntry } from '../../incoming';
import type { Target } from '../list-plan';
import type { Planning } from '../planning';

type Role = 'any' | 'primary' | 'coFront';

const firstAfter = (times: Float64Array, after: Instant): Instant =>
  times[firstIndexWhere(times, (time) => time > after)] ?? Infinity;

/** What the file says about who fronted when, from some time on. "Never" is Infinity. */
export class FileFronts {
  private readonly runs = new Map<Target, Partial<Record<Role, TimeRange[]>>>();

  private constructor(
    private readonly entries: LongList<IncomingEntry>,
    private readonly placesOf: Map<Target, number[]>,
    private readonly starts: Float64Array,
    private readonly ends: Float64Array,
  ) {}

  static async since(from: Instant, { incoming, lists, pace }: Planning): Promise<FileFronts> {
    const placesOf = new Map<Target, number[]>();
    const starts: number[] = [];
    const ends: number[] = [];
    await pace.each(incoming.frontEntries, ({ member, startAt, endAt }, index) => {
      if (endAt !== null && endAt < from) return;
      addToGroup(placesOf, lists.members.targetOf(member), index);
      starts.push(startAt);
      if (endAt !== null) ends.push(endAt);
    });
    const sorted = (times: number[]): Float64Array => Float64Array.from(times).sort();
    return new FileFronts(incoming.frontEntries, placesOf, sorted(starts), sorted(ends));
  }

  get lastSwitch(): Instant {
    return Math.max(this.starts.at(-1) ?? -Infinity, this.ends.at(-1) ?? -Infinity);
  }

  startAfter(time: Instant): Instant {
    return firstAfter(this.starts, time);
  }

  switchAfter(time: Instant): Instant {
    return Math.min(this.startAfter(time), firstAfter(this.ends, time));
  }

  /** The places of one person's entries in the file's list. */
  entriesOf(person: Target): number[] {
    return this.placesOf.get(person) ?? [];
  }

  /** When the person fronted, or with `isPrimary` when they did in that role. */
  runsOf(person: Target, isPrimary?: boolean): TimeRange[] {
    const role: Role = isPrimary === undefined ? 'any' : isPrimary ? 'primary' : 'coFront';
    if (!this.runs.has(person)) this.runs.set(person, {});
    return (this.runs.get(person)![role] ??= toRuns(
      this.entriesOf(person)
        .map((index) => this.entries.at(index)!)
        .filter((entry) => role === 'any' || entry.isPrimary === isPrimary)
        .map(spanOf),
    ));
  }
}
