import Sqlite from 'better-sqlite3';
import { isFullDisk } from './full-disk';

function open(file: string, locking: 'NORMAL' | 'EXCLUSIVE'): Sqlite.Database {
  const sqlite = new Sqlite(file);
  try {
    sqlite.pragma(`locking_mode = ${locking}`);
    sqlite.pragma('journal_mode = WAL');
    // NORMAL can lose confirmed saves on power loss.
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('foreign_keys = ON');
    return sqlite;
  } catch (error) {
    sqlite.close();
    // Sharing a database takes a small file beside it. With no room for that, it can still be had alone.
    if (locking === 'NORMAL' && isFullDisk(error)) return open(file, 'EXCLUSIVE');
    throw error;
  }
}

/** An SQLite file, with its statements prepared once. */
export class Connection {
  protected readonly sqlite: Sqlite.Database;
  private readonly statements = new Map<string, Sqlite.Statement>();
  private readonly runTransaction: Sqlite.Transaction<(work: () => unknown) => unknown>;

  constructor(file: string) {
    this.sqlite = open(file, 'NORMAL');
    this.runTransaction = this.sqlite.transaction((work) => work());
  }

  get inTransaction(): boolean {
    return this.sqlite.inTransaction;
  }

  /** True if the disk was too full to share the database with other processes when it was opened. */
  get exclusive(): boolean {
    return this.sqlite.pragma('locking_mode', { simple: true }) === 'exclusive';
  }

  sql<Result = unknown>(text: string): Sqlite.Statement<unknown[], Result> {
    const statement = this.statements.get(text) ?? this.sqlite.prepare(text);
    this.statements.set(text, statement);
    return statement as Sqlite.Statement<unknown[], Result>;
  }

  /** Takes the write lock at once, because commands may write while the server runs. Nested calls are savepoints. */
  transaction<T>(work: () => T): T {
    return this.runTransaction.immediate(work) as T;
  }

  close(): void {
    this.sqlite.close();
  }
}
