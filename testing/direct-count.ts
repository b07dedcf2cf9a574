// The statistics by their definitions alone, slowly: time is cut at every start and end, and
// each slice is asked who was fronting in it.

const QUARTER_HOUR = 15 * 60_000;
const add = (sums, key, amount) => (sums[key] = (sums[key] ?? 0) + amount);

export const pairKey = (memberIds) => [...memberIds].sort().join(' & ');

/** Each slice's ends are rounded down to a multiple of `step`. */
export function countDirectly(entries, { from, to }, now, step = 1) {
  const round = (at) => Math.floor(at / step) * step;
  const end = Math.min(to, now);
  const frontingAt = (at) => [
    ...new Set(
      entries.filter((e) => e.startAt <= at && at < (e.endAt ?? Infinity)).map((e) => e.memberId),
    ),
  ];
  const instants = [
    ...new Set([from, end, ...entries.flatMap((e) => [e.startAt, e.endAt ?? end])]),
  ];
  const cuts = instants.filter((at) => from <= at && at <= end).sort((a, b) => a - b);
  const slices = cuts
    .slice(1)
    .map((to, i) => ({ from: round(cuts[i]), to: round(to), who: frontingAt(cuts[i]) }));

  const count = { trackedMs: 0, untrackedMs: 0, durations: {}, runs: {}, pairs: {}, slices };
  slices.forEach(({ from, to, who }, index) => {
    count[who.length > 0 ? 'trackedMs' : 'untrackedMs'] += to - from;
    for (const id of who) {
      add(count.durations, id, to - from);
      const runs = (count.runs[id] ??= []);
      if (!slices[index - 1]?.who.includes(id)) runs.push(0);
      runs[runs.length - 1] += to - from;
      for (const other of who)
        if (id < other && to > from) add(count.pairs, pairKey([id, other]), to - from);
    }
  });

  const switches = instants
    .filter((at) => from <= at && at < to && at <= now)
    .filter((at) => frontingAt(at).some((id) => !frontingAt(at - 1).includes(id))).length;
  return { ...count, switches };
}

/** The time of the members that `isCounted` accepts, summed under the local `keyOf` a date. */
export function sumByClock(slices, isCounted, keyOf) {
  const sums = {};
  for (const { from, to, who } of slices) {
    const people = who.filter(isCounted).length;
    // Every zone is a whole number of quarter hours from UTC.
    for (let at = from; people > 0 && at < to;) {
      const next = Math.min(to, (Math.floor(at / QUARTER_HOUR) + 1) * QUARTER_HOUR);
      add(sums, keyOf(new Date(at)), people * (next - at));
      at = next;
    }
  }
  return sums;
}
