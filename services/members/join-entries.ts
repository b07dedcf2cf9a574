/** How one member's overlapping entries become entries that do not overlap. No storage here. */
import { DAY } from '@/constants/time';
import type { FrontEntry, Instant } from '@/types/model';
import { withSpoilerClosed } from '@/utils/shown-status';

type Times = Pick<FrontEntry, 'startAt' | 'endAt'>;
type Span = { from: Instant; to: Instant; isPrimary: boolean };

/** An entry that the join leaves. It takes the place of `sources`, and the id of their first. */
export type JoinedEntry = Omit<FrontEntry, 'id' | 'memberId'> & { sources: FrontEntry[] };

const endOf = ({ endAt }: Times): number => endAt ?? Infinity;

/** Splits entries, sorted by start, into runs that overlap. Entries that only touch are apart. */
export function overlappingRuns<Entry extends Times>(entries: Entry[]): Entry[][] {
  const runs: Entry[][] = [];
  let reach = -Infinity;
  for (const entry of entries) {
    if (entry.startAt >= reach) runs.push([]);
    runs.at(-1)!.push(entry);
    reach = Math.max(reach, endOf(entry));
  }
  return runs;
}

function reachOf(entries: Times[]): number {
  return entries.reduce((reach, entry) => Math.max(reach, endOf(entry)), -Infinity);
}

/** The run's time, cut by role: primary wherever one of its entries is, and nowhere else. */
function spansOf(run: FrontEntry[]): Span[] {
  const spans: Span[] = [];
  const extendTo = (to: Instant, isPrimary: boolean): void => {
    const last = spans.at(-1);
    const from = last?.to ?? run[0]!.startAt;
    if (to <= from) return;
    if (last?.isPrimary === isPrimary) last.to = to;
    else spans.push({ from, to, isPrimary });
  };
  for (const entries of overlappingRuns(run.filter(({ isPrimary }) => isPrimary))) {
    extendTo(entries[0]!.startAt, false);
    extendTo(reachOf(entries), true);
  }
  extendTo(reachOf(run), false);
  return spans;
}

/** The first status stays the status. The others, and every note, go into the notes once. */
function wordsOf(sources: FrontEntry[]): Pick<FrontEntry, 'status' | 'notes'> {
  const status = sources.find((entry) => entry.status)?.status ?? null;
  const texts = sources.flatMap((entry) => [
    entry.status && entry.status !== status ? withSpoilerClosed(entry.status) : null,
    entry.notes,
  ]);
  return { status, notes: [...new Set(texts)].filter(Boolean).join('\n\n') || null };
}

/**
 * What a run becomes: usually one entry. The member's time stays exactly what it was, and so does
 * every change of role, however short, since someone else may have been primary meanwhile.
 */
export function joinRun(run: FrontEntry[]): JoinedEntry[] {
  const spans = spansOf(run).map((span) => ({ ...span, sources: [] as FrontEntry[] }));
  let first = 0;
  for (const entry of run) {
    while (spans[first]!.to <= entry.startAt) first++;
    const shared = ({ from, to }: Span): number =>
      Math.min(to, endOf(entry)) - Math.max(from, entry.startAt);
    let home = spans[first]!;
    for (let at = first + 1; at < spans.length && shared(spans[at]!) > 0; at++) {
      if (shared(spans[at]!) > shared(home)) home = spans[at]!;
    }
    // A running entry keeps its id, and its status is the present one.
    if (entry.endAt === null) home.sources.unshift(entry);
    else home.sources.push(entry);
  }
  return spans.map(({ from, to, isPrimary, sources }) => ({
    startAt: from,
    endAt: to === Infinity ? null : to,
    isPrimary,
    sources,
    ...wordsOf(sources),
  }));
}

/**
 * Whether an entry lies inside one that is over a day longer. That is less likely one front logged
 * twice than a front that nobody ended, and joining would swallow the true entries.
 */
export function hasFarLongerEntry(run: Times[], now: Instant): boolean {
  const lengthOf = ({ startAt, endAt }: Times): number => (endAt ?? now) - startAt;
  let outer = run[0]!;
  for (const entry of run) {
    if (endOf(entry) > endOf(outer)) outer = entry;
    else if (lengthOf(outer) - lengthOf(entry) > DAY) return true;
  }
  return false;
}
