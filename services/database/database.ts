import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createQueue } from '@/utils/queue';

import {
  type Connection,
  type Driver,
  OVERWRITE_DELETED,
  USUAL_CACHE,
  type SqlValue,
} from './driver';
import { migrate } from './migrate';
import { TABLE_NAMES, tablesChanged, tablesMentioned } from './table-use';

/** The connection, for as long as one `read` or `write` runs. */
export interface Session {
  orm: SqliteRemoteDatabase;
  /** Plain SQL, for hot paths and bulk work. Each row is an array. */
  rows<Row extends SqlValue[] = SqlValue[]>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

const PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  // The browser's SQLite has no WAL and keeps its rollback journal.
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  // On iOS a plain sync leaves writes in the drive's cache, where a power cut could reorder them.
  'PRAGMA checkpoint_fullfsync = ON',
  OVERWRITE_DELETED,
  USUAL_CACHE,
  // Without this, a row that REPLACE pushes out fires no trigger, and statistics would keep it.
  'PRAGMA recursive_triggers = ON',
];

type Work<T> = (session: Session) => Promise<T>;
type ChangeListener = (tables: ReadonlySet<string>) => void;

/**
 * Work runs one piece at a time, in the order asked. Calling `read` or `write` from inside
 * another would wait forever: hand the session down instead. Long background work goes in short
 * pieces, each awaited, so that a tap gets its turn between them.
 */
export interface Database {
  read<T>(work: Work<T>): Promise<T>;
  /** One transaction: all of it is stored, or none. */
  write<T>(work: Work<T>): Promise<T>;
  /** The same database, adding to `tables` each table that its reads use. */
  tracking(tables: Set<string>): Database;
  /** Lends out the connection itself, in its turn, for copying or compacting the file. */
  withDriver<T>(work: (driver: Driver) => Promise<T>): Promise<T>;
  /** The same, for work that overwrites the file: every table is then reported as changed. */
  overwrite<T>(work: (driver: Driver) => Promise<T>): Promise<T>;
  /** Tells which tables each committed write changed. Returns how to stop listening. */
  onChange(listener: ChangeListener): () => void;
  /** Grows with each committed write to one of these tables. */
  countChanges(tables: string[]): number;
  close(): Promise<void>;
}

export function createSession(
  connection: Connection,
  onStatement?: (sql: string) => void,
): Session {
  const rows = (sql: string, params: SqlValue[] = []): Promise<SqlValue[][]> => {
    onStatement?.(sql);
    return connection.rows(sql, params);
  };
  const orm = drizzle(
    async (sql, params: SqlValue[], method) => {
      const result = await rows(sql, params);
      // Drizzle's type leaves out that `get` must answer undefined when there is no row.
      return { rows: (method === 'get' ? result[0] : result) as unknown[] };
    },
    // No batch callback; Drizzle reads the casing only from a third argument.
    undefined,
    { casing: 'snake_case' },
  );
  return { orm, rows: rows as Session['rows'] };
}

/**
 * Brings the file up to the current schema and puts one queue in front of it. `beforeMigrating`
 * is told the stored version, 0 for a new file, and can throw to leave the file as it is.
 */
export async function openDatabase(
  driver: Driver,
  beforeMigrating?: (version: number) => Promise<void>,
): Promise<Database> {
  await driver.exec(PRAGMAS.join(';'));
  await migrate(driver, beforeMigrating);

  const listeners = new Set<ChangeListener>();
  const changeCounts = new Map<string, number>();
  const queue = createQueue();
  let statements = new Set<string>();
  const session = createSession(driver, (sql) => statements.add(sql));

  function enqueue<T>(job: () => Promise<T>): Promise<T> {
    return queue(() => {
      statements = new Set();
      return job();
    });
  }

  function announce(tables: string[]): void {
    const changed = new Set(tables);
    for (const table of changed) changeCounts.set(table, (changeCounts.get(table) ?? 0) + 1);
    if (changed.size > 0) listeners.forEach((listener) => listener(changed));
  }

  async function transact<T>(work: Work<T>): Promise<T> {
    await driver.exec('BEGIN IMMEDIATE');
    let result: T;
    try {
      result = await work(session);
      await driver.exec('COMMIT');
    } catch (error) {
      // After some errors, a full disk among them, SQLite has already rolled back.
      await driver.exec('ROLLBACK').catch(() => undefined);
      throw error;
    }
    announce([...statements].flatMap(tablesChanged));
    return result;
  }

  const database: Database = {
    read: (work) => enqueue(() => work(session)),
    write: (work) => enqueue(() => transact(work)),
    tracking: (tables) => ({
      ...database,
      read: (work) =>
        enqueue(() =>
          work(session).finally(() => {
            for (const table of [...statements].flatMap(tablesMentioned)) tables.add(table);
          }),
        ),
    }),
    withDriver: (work) => enqueue(() => work(driver)),
    overwrite: (work) =>
      enqueue(async () => {
        const result = await work(driver);
        announce(TABLE_NAMES);
        return result;
      }),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    countChanges: (tables) => tables.reduce((sum, name) => sum + (changeCounts.get(name) ?? 0), 0),
    close: () => enqueue(() => driver.close()),
  };
  return database;
}
