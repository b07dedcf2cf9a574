import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import Sqlite from 'better-sqlite3';

import {
  type Connection,
  type Driver,
  FILE_SUFFIXES,
  type SqlValue,
  type StoredFile,
} from './driver';

type Statement = Sqlite.Statement<[SqlValue[]], SqlValue[]>;

const KEPT_STATEMENTS = 200;
// The library asks after each step how many pages to copy in the next.
const IN_ONE_STEP = { progress: (): number => 0x7fffffff };

function connect(sqlite: Sqlite.Database): Connection {
  const statements = new Map<string, Statement>();

  function prepare(sql: string): Statement {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= KEPT_STATEMENTS) statements.clear();
      statement = sqlite.prepare<[SqlValue[]], SqlValue[]>(sql);
      if (statement.reader) statement.raw();
      statements.set(sql, statement);
    }
    return statement;
  }

  return {
    async exec(sql) {
      sqlite.exec(sql);
    },
    async rows(sql, params) {
      const statement = prepare(sql);
      if (statement.reader) return statement.all(params);
      statement.run(params);
      return [];
    },
    async close() {
      sqlite.close();
    },
  };
}

async function locate({ files, path }: StoredFile): Promise<string> {
  const location = fileURLToPath(await files.uri(path));
  mkdirSync(dirname(location), { recursive: true });
  return location;
}

/** The driver for tests, the data command and benchmarks. */
export function openNodeDriver(path: string): Driver {
  let sqlite = new Sqlite(path);
  let connection = connect(sqlite);

  async function install(source: Sqlite.Database): Promise<void> {
    if (!sqlite.memory) {
      await source.backup(path, IN_ONE_STEP);
      return;
    }
    // The library copies only into files, so a database in memory is swapped instead.
    sqlite.close();
    sqlite = new Sqlite(source.serialize());
    connection = connect(sqlite);
  }

  return {
    exec: (sql) => connection.exec(sql),
    rows: (sql, params) => connection.rows(sql, params),
    close: () => connection.close(),
    async copyTo(target) {
      const location = await locate(target);
      const source = sqlite.memory ? sqlite : new Sqlite(path);
      try {
        await source.backup(location, IN_ONE_STEP);
      } finally {
        if (source !== sqlite) source.close();
      }
    },
    copiesWhileInUse: !sqlite.memory,
    async setAside(target) {
      const location = await locate(target);
      sqlite.close();
      for (const suffix of FILE_SUFFIXES) {
        if (existsSync(path + suffix)) renameSync(path + suffix, location + suffix);
      }
      sqlite = new Sqlite(path);
      connection = connect(sqlite);
    },
    async openSide(source) {
      const side = new Sqlite(source ? await locate(source) : ':memory:');
      return { ...connect(side), install: () => install(side), save: async () => undefined };
    },
  };
}
