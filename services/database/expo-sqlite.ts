import {
  backupDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { Connection, Driver, SqlValue } from './driver';
import {
  COPIES_WHILE_IN_USE,
  copyDatabase,
  moveDatabase,
  openFile,
  saveSideFile,
} from './expo-sqlite-files';

const KEPT_STATEMENTS = 100;

// Finalizing repeats the statement's last error, which its caller has already been given.
const release = (statement: SQLiteStatement): Promise<void> =>
  statement.finalizeAsync().catch(() => undefined);

/** Keeps statements prepared, since preparing and finalizing are each a trip to another thread. */
function connect(sqlite: SQLiteDatabase): Connection {
  // Least recently used first. A running statement is taken out, for it has only one cursor.
  const idle = new Map<string, SQLiteStatement>();

  async function keep(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idle.has(sql)) return release(statement);
    idle.set(sql, statement);
    const [oldest] = idle;
    if (!oldest || idle.size <= KEPT_STATEMENTS) return;
    idle.delete(oldest[0]);
    await release(oldest[1]);
  }

  return {
    exec: (sql) => sqlite.execAsync(sql),
    async rows(sql, params) {
      const kept = idle.get(sql);
      idle.delete(sql);
      const statement = kept ?? (await sqlite.prepareAsync(sql));
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        const rows = await result.getAllAsync();
        await keep(sql, statement);
        return rows;
      } catch (error) {
        await release(statement);
        throw error;
      }
    },
    async close() {
      await Promise.all([...idle.values()].map(release));
      idle.clear();
      await sqlite.closeAsync();
    },
  };
}

/** The driver for phones and the browser. The file is in the document directory's `SQLite/`. */
export async function openExpoDriver(name: string): Promise<Driver> {
  let sqlite = await openDatabaseAsync(name);
  let connection = connect(sqlite);
  return {
    exec: (sql) => connection.exec(sql),
    rows: (sql, params) => connection.rows(sql, params),
    close: () => connection.close(),
    async setAside(target) {
      await connection.close();
      try {
        await moveDatabase(name, target);
      } finally {
        sqlite = await openDatabaseAsync(name);
        connection = connect(sqlite);
      }
    },
    copyTo: (target) => copyDatabase(sqlite, name, target),
    copiesWhileInUse: COPIES_WHILE_IN_USE,
    async openSide(source) {
      const side = await (source
        ? openFile(source)
        : openDatabaseAsync(':memory:', { useNewConnection: true }));
      return {
        ...connect(side),
        install: () => backupDatabaseAsync({ sourceDatabase: side, destDatabase: sqlite }),
        save: async () => source && saveSideFile(side, source),
      };
    },
  };
}
