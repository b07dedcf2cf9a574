/** The file's history against what is here, for the preview to draw. */
import type { TimeRange } from '@/types/model';

import { type HistoryMerge, stays } from './history-merge';
import { ALLOWANCE, extentOf, intersect, lengthOf, subtract, toRuns } from './spans';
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
  const { fates } = lists.frontEntries;
  const { from, to: lastSwitch, runsOn } = merge.frontSpan;
  const to = runsOn ? Math.max(lastSwitch, fileTime) : lastSwitch;
  if (to <= from) return { history: [], disagreeingMs: 0 };

  const width = Math.ceil((to - from) / BUCKETS);
  const perBucket = (): Float64Array => new Float64Array(BUCKETS);
  // `pieces` come from entries that are in `matched`, and `whole` ones are in no other sum.
  const [matched, whole, pieces, disagreeing] = [
    perBucket(),
    perBucket(),
    perBucket(),
    perBucket(),
  ];
  function count(sums: Float64Array, start: number, end: number): void {
    const last = (end < to ? end : to) - from;
    for (let at = start > from ? start - from : 0; at < last;) {
      const bucket = (at / width) | 0;
      const next = (bucket + 1) * width;
      sums[bucket]! += (last < next ? last : next) - at;
      at = next;
    }
  }

  const contested = await findContested(merge);
  const { from: contestedFrom, to: contestedTo } = extentOf(contested);
  const clashes: TimeRange[] = [];
  function countAdded(sums: Float64Array, start: number, end: number): void {
    count(sums, start, end);
    if (end > contestedFrom && start < contestedTo)
      clashes.push(...intersect({ from: start, to: Math.min(end, to) }, contested));
  }
  await pace.each(frontEntries, ({ startAt, endAt }, index) => {
    const fate = fates[index];
    if (fate === 'alreadyHere') count(matched, startAt, endAt ?? to);
    else if (fate === 'new') countAdded(whole, startAt, endAt ?? to);
  });
  const wasHere = new Map([...freed].map(([person, spans]) => [person, toRuns(spans)]));
  for (const ours of here.values()) {
    const spans = ours.state === 'added' ? subtract(ours, wasHere.get(ours.person) ?? []) : [];
    for (const span of spans) countAdded(pieces, span.from, span.to);
  }
  for (const run of toRuns(clashes))
    if (lengthOf(run) > ALLOWANCE) count(disagreeing, run.from, run.to);

  const history = Array.from(matched, (total, bucket) => ({
    from: from + bucket * width,
    to: from + (bucket + 1) * width,
    alreadyHereMs: Math.max(0, total - pieces[bucket]!),
    newMs: whole[bucket]! + pieces[bucket]! - disagreeing[bucket]!,
    disagreeingMs: disagreeing[bucket]!,
  }));
  return { history, disagreeingMs: disagreeing.reduce((sum, ms) => sum + ms) };
}
