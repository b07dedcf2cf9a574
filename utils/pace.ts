import { AppError } from './app-error';
import { nextTurn } from './next-turn';
import { type LongList, PackedList } from './packed-list';

/** How a screen follows and stops long work. */
export type TaskOptions = {
  signal?: AbortSignal;
  /** How much is done, from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

export class Cancelled extends AppError {
  constructor() {
    super('importing.errors.cancelled');
  }
}

const LONGEST_RUN_MS = 20;
// Reading the clock for every record would cost more than most records do.
const ITEMS_PER_LOOK = 256;

/** Lets long work share the one thread with the screen, and stop when it is cancelled. */
export class Pace {
  private restedAt = Date.now();

  constructor(private readonly options: TaskOptions = {}) {}

  /** Throws `Cancelled` once the signal has fired. For callbacks that cannot wait. */
  checkCancelled(): void {
    if (this.options.signal?.aborted) throw new Cancelled();
  }

  /** Gives the screen a turn if it has waited long enough. Call it between steps. */
  async breathe(): Promise<void> {
    if (this.isRestDue()) {
      await nextTurn();
      this.restedAt = Date.now();
    }
    this.checkCancelled();
  }

  progress(fraction: number): void {
    this.options.onProgress?.(Math.min(1, fraction));
  }

  /** For work of so many equal steps. Gives the function to call after each. */
  inSteps(steps: number): () => void {
    let done = 0;
    return () => this.progress(++done / steps);
  }

  /** For a side job, whose progress is not the task's. */
  withoutProgress(): Pace {
    return new Pace({ signal: this.options.signal });
  }

  /** `forEach` for a list of any length, from a place on. */
  async each<T>(
    items: LongList<T>,
    visit: (item: T, index: number) => void,
    from = 0,
  ): Promise<void> {
    for (let index = from, { length } = items; index < length;) {
      const stop = Math.min(index + ITEMS_PER_LOOK, length);
      if (items instanceof PackedList)
        for (; index < stop; index++) visit(items.at(index) as T, index);
      else for (; index < stop; index++) visit(items[index] as T, index);
      if (this.isRestDue()) await this.breathe();
      else this.checkCancelled();
    }
  }

  /** `map` for a list of any length. */
  async map<T, U>(items: LongList<T>, convert: (item: T, index: number) => U): Promise<U[]> {
    const converted = new Array<U>(items.length);
    await this.each(items, (item, index) => (converted[index] = convert(item, index)));
    return converted;
  }

  private isRestDue(): boolean {
    return Math.abs(Date.now() - this.restedAt) >= LONGEST_RUN_MS;
  }
}
