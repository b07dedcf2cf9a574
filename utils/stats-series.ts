/** More colours than this cannot be told apart in one chart. */
const MOST_SERIES = 7;

/** Those who get a series to themselves, out of a list longest first. The rest share one more. */
export function withOwnSeries<T>(members: T[]): T[] {
  return members.length > MOST_SERIES ? members.slice(0, MOST_SERIES - 1) : members;
}
