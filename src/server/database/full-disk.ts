import Sqlite from 'better-sqlite3';

// A quota is reported as a failed write, and no room for the write-ahead log's index as a failed resize.
const CODES = ['SQLITE_FULL', 'SQLITE_IOERR_WRITE', 'SQLITE_IOERR_SHMSIZE'];

export const isFullDisk = (error: unknown): boolean =>
  error instanceof Sqlite.SqliteError && CODES.includes(error.code);
