import type { FileStore } from '@/services/device/file-store';

export type SqlValue = string | number | null;

/** What SQLite adds to a database's name for the files that belong to it, its own first. */
export const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

/** One open SQLite connection. Only the asynchronous API works everywhere. */
export interface Connection {
  /** Runs one or more statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement and gives each row as an array. */
  rows(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** A second database, to be checked or made ready while the app's own stays as it is. */
export interface SideConnection extends Connection {
  /** Overwrites the app's database with this one, page by page, in one transaction. */
  install(): Promise<void>;
  /** Makes sure that its file has what was written. A browser opens a file as a copy in memory. */
  save(): Promise<void>;
}

export interface StoredFile {
  files: FileStore;
  path: string;
}

/** The connection to the app's own database. */
export interface Driver extends Connection {
  /** Writes the whole database to a new file. */
  copyTo(target: StoredFile): Promise<void>;
  /** Whether `copyTo` reads the last commit on a connection of its own, and so needs no turn. */
  copiesWhileInUse: boolean;
  /** Opens a file, which a write may then change, or with none an empty database in memory. */
  openSide(source?: StoredFile): Promise<SideConnection>;
  /** Moves the file and its journals away unread, however damaged, and opens a blank one. */
  setAside(target: StoredFile): Promise<void>;
}

/** Closes the connection whether or not the work succeeds. */
export async function withConnection<Open extends Connection, T>(
  opening: Promise<Open>,
  work: (connection: Open) => Promise<T>,
): Promise<T> {
  const connection = await opening;
  try {
    return await work(connection);
  } finally {
    await connection.close();
  }
}

/** Moves what the write-ahead log holds into the database file and cuts the log to nothing. */
export function emptyJournal(connection: Connection): Promise<void> {
  return connection.exec('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Without it, deleted text stays in the file's free pages. It holds for one connection. */
export const OVERWRITE_DELETED = 'PRAGMA secure_delete = ON';
/** 16 MB. With SQLite's own 2, each search or chart of a long history reads it all from the file. */
export const USUAL_CACHE = 'PRAGMA cache_size = -16000';

/** Rebuilds the file from its rows, for one written without `OVERWRITE_DELETED`. */
export async function dropFreePages(connection: Connection): Promise<void> {
  await connection.exec(OVERWRITE_DELETED);
  await connection.exec('VACUUM');
  await emptyJournal(connection);
}
