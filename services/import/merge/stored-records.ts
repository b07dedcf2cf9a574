import { inJsonChunks, type Scan, scanTable } from '@/services/database/bulk';
import type { Session } from '@/services/database/database';
import type { SqlValue } from '@/services/database/driver';
import {
  type FoundLink,
  type LinkList,
  listBlocks,
  readBlock,
  readIfUnchanged,
  type ExpectedLinks,
} from '@/services/records/link-blocks';
import type { Pace } from '@/utils/pace';

type StoredBlock = {
  read(): Promise<FoundLink[]>;
  readIfUnchanged(expected: ExpectedLinks): Promise<string[] | null>;
};

/** What is here, as the merge reads it. Replace plans against nothing, so it has no session. */
export class StoredRecords {
  constructor(
    private readonly session: Session | null,
    private readonly pace: Pace,
  ) {}

  async rows<Row extends SqlValue[]>(sql: string, params?: SqlValue[]): Promise<Row[]> {
    return (await this.session?.rows<Row>(sql, params)) ?? [];
  }

  /** In the order in which they were written. */
  async *linkBlocks(list: LinkList): AsyncGenerator<StoredBlock> {
    const { session, pace } = this;
    if (!session) return;
    for (const id of await listBlocks(session, list)) {
      yield {
        read: () => readBlock(session, list.collection, id),
        readIfUnchanged: (expected) => readIfUnchanged(session, list.collection, id, expected),
      };
      await pace.breathe();
    }
  }

  async links(list: LinkList): Promise<FoundLink[]> {
    const links: FoundLink[] = [];
    for await (const block of this.linkBlocks(list)) links.push(...(await block.read()));
    return links;
  }

  /** Visits each row of a table of any size, oldest row first. */
  async each<Row extends SqlValue[]>(scan: Scan, visit: (row: Row) => void): Promise<void> {
    if (!this.session) return;
    await scanTable<Row>(this.session, scan, (page) => page.forEach(visit), this.pace);
  }

  /** Visits the rows whose `column` holds one of `ids`, however many those are. */
  eachWith<Row extends SqlValue[]>(
    { table, columns, column = 'id' }: Pick<Scan, 'table' | 'columns'> & { column?: string },
    ids: readonly string[],
    visit: (row: Row) => void,
  ): Promise<void> {
    const sql = `SELECT ${columns} FROM "${table}"
      WHERE ${column} IN (SELECT value FROM json_each(?)) ORDER BY rowid`;
    const read = async (json: string): Promise<void> =>
      (await this.rows<Row>(sql, [json])).forEach(visit);
    return inJsonChunks(ids, (id) => id, read, this.pace);
  }

  async hasAny(table: string): Promise<boolean> {
    return (await this.rows(`SELECT 1 FROM "${table}" LIMIT 1`)).length > 0;
  }
}
