import Sqlite from 'better-sqlite3';
import { MIGRATIONS } from './schema';

/** A migrated SQLite file, with its statements prepared once. */
export class Connection {
  private readonly sqlite: Sqlite.Database;
  private readonly statements = new Map<string, Sqlite.Statement>();
  private readonly inTransaction: Sqlite.Transaction<(work: () => unknown) => unknown>;

  constructor(file: string) {
    this.sqlite = new Sqlite(file);
    this.sqlite.pragma('journal_mode = WAL');
    // NORMAL can lose confirmed saves on power loss.
    this.sqlite.pragma('synchronous = FULL');
    this.inTransaction = this.sqlite.transaction((work) => work());
    this.transaction(() => this.migrate());
  }

  private migrate(): void {
    const version = this.sqlite.pragma('user_version', { simple: true }) as number;
    if (version > MIGRATIONS.length)
      throw new Error('This database was written by a newer release. Upgrade the server to open it.');
    for (const [index, migration] of MIGRATIONS.slice(version).entries()) {
      this.sqlite.exec(`${migration}; PRAGMA user_version = ${version + index + 1}`);
    }
  }

  sql<Result = unknown>(text: string): Sqlite.Statement<unknown[], Result> {
    const statement = this.statements.get(text) ?? this.sqlite.prepare(text);
    this.statements.set(text, statement);
    return statement as Sqlite.Statement<unknown[], Result>;
  }

  /** Takes the write lock at once, because commands may write while the server runs. Nested calls are savepoints. */
  transaction<T>(work: () => T): T {
    return this.inTransaction.immediate(work) as T;
  }

  close(): void {
    this.sqlite.close();
  }
}
