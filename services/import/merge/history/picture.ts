/** The file's history against what is here, for the preview to draw. */
import type { TimeRange } from '@/types/model';

import { type HistoryMerge, stays } from './history-merge';
import { ALLOWANCE, intersect, lengthOf, subtract, toRuns } from './spans';
import type { ImportPreview } from '../../preview';

const BUCKETS = 48;

/** When Porch names someone whom the file does not. */
async function findContested({ here, file, pace }: HistoryMerge): Promise<TimeRange[]> {
  const spans: TimeRange[] = [];
  await pace.each([...here.values()], (ours) => {
    if (stays(ours) && ours.state !== 'added')
      spans.push(...subtract(ours, file.runsOf(ours.person)));
  });
  return toRuns(spans.filter((span) => lengthOf(span) > ALLOWANCE));
}

export async function drawHistory(
  merge: HistoryMerge,
): Promise<Pick<ImportPreview, 'history' | 'disagreeingMs'>> {
  const { incoming, lists, here, freed, pace } = merge;
  const { frontEntries, fileTime } = incoming;
  let [from, to] = [Infinity, -Infinity];
  await pace.each(frontEntries, ({ startAt, endAt }) => {
    from = Math.min(from, startAt);
    to = Math.max(to, endAt ?? Math.max(fileTime, startAt));
  });
  if (to <= from) return { history: [], disagreeingMs: 0 };

  const width = Math.ceil((to - from) / BUCKETS);
  const [inFile, added, disagreeing] = [
    new Float64Array(BUCKETS),
    new Float64Array(BUCKETS),
    new Float64Array(BUCKETS),
  ];
  function count(sums: Float64Array, start: number, end: number): void {
    const [first, last] = [Math.max(start, from) - from, Math.min(end, to) - from];
    for (let bucket = Math.floor(first / width); bucket * width < last; bucket++) {
      sums[bucket]! += Math.max(
        0,
        Math.min(last, (bucket + 1) * width) - Math.max(first, bucket * width),
      );
    }
  }

  const contested = await findContested(merge);
  const clashes: TimeRange[] = [];
  function countAdded(start: number, end: number): void {
    count(added, start, end);
    if (contested.length > 0)
      clashes.push(...intersect({ from: start, to: Math.min(end, to) }, contested));
  }
  await pace.each(frontEntries, ({ startAt, endAt }, index) => {
    if (lists.frontEntries.willBeHere(index)) count(inFile, startAt, endAt ?? to);
    if (lists.frontEntries.isNew(index)) countAdded(startAt, endAt ?? to);
  });
  const wasHere = new Map([...freed].map(([person, spans]) => [person, toRuns(spans)]));
  for (const ours of here.values()) {
    const spans = ours.state === 'added' ? subtract(ours, wasHere.get(ours.person) ?? []) : [];
    for (const span of spans) countAdded(span.from, span.to);
  }
  for (const run of toRuns(clashes))
    if (lengthOf(run) > ALLOWANCE) count(disagreeing, run.from, run.to);

  const history = Array.from(inFile, (total, bucket) => ({
    from: from + bucket * width,
    to: from + (bucket + 1) * width,
    alreadyHereMs: Math.max(0, total - added[bucket]!),
    newMs: added[bucket]! - disagreeing[bucket]!,
    disagreeingMs: disagreeing[bucket]!,
  }));
  return { history, disagreeingMs: disagreeing.reduce((sum, ms) => sum + ms) };
}
