import type { Database, Session } from '@/services/database/database';
import type { SqlValue } from '@/services/database/driver';
import { RECORD_TABLES } from '@/services/records/registry';
import { AppError } from '@/utils/app-error';
import type { Pace } from '@/utils/pace';

const ROWS_PER_PAGE = 1000;
const WATCHED_TABLES = [...RECORD_TABLES, 'import_links', 'import_files'];

export type PagedQuery = {
  table: string;
  /** The indexed column that orders the rows. Rows that share a value share a page. */
  key: string;
  /** What to give for a page, whose rows are called `record` and stand in order. */
  select: string;
};

/**
 * Reads for an export in many short turns with the database, so that nothing else waits and little
 * is in memory. What it gives is of one moment: once a record has changed, it throws.
 */
export class SteadyReader {
  private changesAtStart: number | undefined;

  constructor(
    private readonly db: Database,
    private readonly pace: Pace,
  ) {}

  async read<T>(work: (session: Session) => Promise<T>): Promise<T> {
    await this.pace.breathe();
    return this.db.read((session) => {
      const changes = this.db.countChanges(WATCHED_TABLES);
      if (changes !== (this.changesAtStart ??= changes)) {
        throw new AppError('exporting.errors.changedMeanwhile');
      }
      return work(session);
    });
  }

  rows<Row extends SqlValue[]>(sql: string, params?: SqlValue[]): Promise<Row[]> {
    return this.read((session) => session.rows<Row>(sql, params));
  }

  async countPages(tables: string[]): Promise<number> {
    const pages = tables.map((table) => `(SELECT count(*) / ${ROWS_PER_PAGE} FROM "${table}") + 1`);
    const [[count] = [0]] = await this.rows<[number]>(`SELECT ${pages.join(' + ')}`);
    return count;
  }

  async *pages<Row extends SqlValue[]>({ table, key, select }: PagedQuery): AsyncGenerator<Row[]> {
    for (let after: SqlValue[] | undefined = []; after;) {
      const rest: string = `"${table}" record WHERE ${after.length ? `${key} > ?` : '1'}`;
      const [last]: SqlValue[][] = await this.rows(
        `SELECT ${key} FROM ${rest} ORDER BY ${key} LIMIT 1 OFFSET ${ROWS_PER_PAGE - 1}`,
        after,
      );
      const page = `SELECT * FROM ${rest} ${last ? `AND ${key} <= ?` : ''} ORDER BY ${key}`;
      yield await this.rows<Row>(`SELECT ${select} FROM (${page}) record`, [
        ...after,
        ...(last ?? []),
      ]);
      after = last;
    }
  }
}
