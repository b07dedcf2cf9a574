import { type Scan, scanTable } from '@/services/database/bulk';
import type { Session } from '@/services/database/database';
import type { SqlValue } from '@/services/database/driver';
import type { Pace } from '@/utils/pace';

/** What is here, as the merge sees it. Replace plans against nothing, so it has no session. */
export class Here {
  constructor(
    private readonly session: Session | null,
    readonly pace: Pace,
  ) {}

  async rows<Row extends SqlValue[]>(sql: string, params?: SqlValue[]): Promise<Row[]> {
    return (await this.session?.rows<Row>(sql, params)) ?? [];
  }

  /** Visits each row of a table of any size, oldest row first. */
  async each<Row extends SqlValue[]>(scan: Scan, visit: (row: Row) => void): Promise<void> {
    if (!this.session) return;
    await scanTable<Row>(this.session, scan, (page) => page.forEach(visit), this.pace);
  }

  async hasAny(table: string): Promise<boolean> {
    return (await this.rows(`SELECT 1 FROM "${table}" LIMIT 1`)).length > 0;
  }
}

/** What each record of one incoming list is here. */
export class Matches {
  /** The id of the record here, or null for one that is new. */
  readonly ids: (string | null)[];
  /** Set where the next import will find the record without a link being written now. */
  readonly linked: Uint8Array;

  constructor(length: number) {
    this.ids = new Array<string | null>(length).fill(null);
    this.linked = new Uint8Array(length);
  }

  hasUnmatched(): boolean {
    return this.ids.includes(null);
  }

  /** The ids that have been taken so far. */
  async claimed(pace: Pace): Promise<Set<string | null>> {
    const claimed = new Set<string | null>();
    await pace.each(this.ids, (id) => claimed.add(id));
    return claimed;
  }

  /** The id here of a record that another refers to: null for no record, undefined for a new one. */
  idHere(index: number | null): string | null | undefined {
    return index === null ? null : (this.ids[index] ?? undefined);
  }
}
