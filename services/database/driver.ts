export type SqlValue = string | number | null;

/** One open SQLite connection. Only the asynchronous API works everywhere. */
export interface Driver {
  /** Runs one or more statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement and gives each row as an array. */
  rows(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
