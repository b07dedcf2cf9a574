/**
 * UUIDs that share a random start and then count up. They cost almost nothing to make, and SQLite
 * appends them to an index instead of scattering them, which is what a large import needs.
 */
export function createIdSource(randomUuid: string): () => string {
  const start = randomUuid.slice(0, 28);
  let serial = 0;
  return () => start + (serial++).toString(16).padStart(8, '0');
}

const HEX_DIGITS = '0123456789abcdef';

/** The value of an id's last two characters, or -1 unless both are hex digits. */
function endingOf(id: string): number {
  const high = HEX_DIGITS.indexOf(id[id.length - 2] ?? ' ');
  const low = HEX_DIGITS.indexOf(id[id.length - 1] ?? ' ');
  return high < 0 || low < 0 ? -1 : high * 16 + low;
}

/** Where each id is in a list. Ids that count up take a seventh of the memory that a `Map` would. */
export class IdPlaces {
  /** Ids that differ only in their ending, once two such have come in a row. */
  private readonly runs = new Map<string, (number | undefined)[]>();
  private readonly others = new Map<string, number>();
  private lastStart: string | null = null;

  get(id: unknown): number | undefined {
    if (typeof id !== 'string') return undefined;
    return this.runs.get(id.slice(0, -2))?.[endingOf(id)] ?? this.others.get(id);
  }

  set(id: string, place: number): void {
    const start = id.slice(0, -2);
    const ending = endingOf(id);
    let run = this.runs.get(start);
    if (!run && start === this.lastStart) this.runs.set(start, (run = new Array(256)));
    this.lastStart = start;
    if (run && ending >= 0) run[ending] = place;
    else this.others.set(id, place);
  }
}
