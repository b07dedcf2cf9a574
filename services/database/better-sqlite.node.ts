import Sqlite from 'better-sqlite3';

import type { Driver, SqlValue } from './driver';

const KEPT_STATEMENTS = 200;

/** The driver for tests, the data command and benchmarks. */
export function openNodeDriver(path: string): Driver {
  const connection = new Sqlite(path);
  const statements = new Map<string, Sqlite.Statement<[SqlValue[]], SqlValue[]>>();

  function prepare(sql: string): Sqlite.Statement<[SqlValue[]], SqlValue[]> {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= KEPT_STATEMENTS) statements.clear();
      statement = connection.prepare<[SqlValue[]], SqlValue[]>(sql);
      if (statement.reader) statement.raw();
      statements.set(sql, statement);
    }
    return statement;
  }

  return {
    async exec(sql) {
      connection.exec(sql);
    },
    async rows(sql, params) {
      const statement = prepare(sql);
      if (statement.reader) return statement.all(params);
      statement.run(params);
      return [];
    },
    async close() {
      connection.close();
    },
  };
}
