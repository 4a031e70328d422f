import { closeSync, fdatasyncSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { EDITION } from '../../rules/records/format';
import { Connection } from './connection';
import { MIGRATIONS } from './schema';

export type Setting =
  'signingSecret' | 'cursorKey' | 'backupTakenAt' | 'restoredAt' | 'lastBackup' | 'edition' | 'pushKeys';

/** A megabyte. */
const PAGES_PER_STEP = 256;

/** A database of this release or an older one, opened without changing it. */
export class AnyRelease extends Connection {
  constructor(readonly file: string) {
    super(file);
    if (this.migrations > MIGRATIONS.length || (this.migrations > 0 && this.setting('edition') > EDITION))
      throw new Error('This database was written by a newer release. Upgrade the server to open it.');
  }

  protected get migrations(): number {
    return this.sqlite.pragma('user_version', { simple: true }) as number;
  }

  /** False for an empty file, which has nothing to upgrade. */
  get isOlder(): boolean {
    return this.migrations > 0 && (this.migrations < MIGRATIONS.length || this.setting('edition') < EDITION);
  }

  get bytes(): number {
    return (
      this.sql<number>('SELECT page_count * page_size FROM pragma_page_count, pragma_page_size').pluck().get() ?? 0
    );
  }

  /** Keeps other programs out until it is closed. False if one has the database open already. */
  takeAlone(): boolean {
    this.sqlite.pragma('locking_mode = EXCLUSIVE');
    this.sqlite.pragma('busy_timeout = 500');
    try {
      this.sqlite.exec('BEGIN EXCLUSIVE; COMMIT');
      return true;
    } catch (error) {
      if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return false;
      throw error;
    }
  }

  setting(name: Setting): string {
    return this.sql<string>('SELECT value FROM settings WHERE name = ?').pluck().get(name) ?? '';
  }

  set(name: Setting, value: string): void {
    this.sql('INSERT OR REPLACE INTO settings VALUES (?, ?)').run(name, value);
  }

  /** This connection must not write until it is done. */
  async backUpTo(file: string, now: Date): Promise<void> {
    // The copy gets its name only once it is whole, readable and marked.
    const partial = `${file}.partial`;
    try {
      await this.copyTo(partial);
      markAndCheck(partial, now);
      renameSync(partial, file);
    } finally {
      rmSync(partial, { force: true });
    }
    syncFolder(dirname(file));
  }

  /** Each step waits for the disk, so that a live server's saves never queue behind more than one. */
  private async copyTo(file: string): Promise<void> {
    const handle = openSync(file, 'w');
    // Without one view of the database to read from, the copy would begin again after every save.
    this.sqlite.exec('BEGIN; SELECT 1 FROM settings LIMIT 1');
    try {
      await this.sqlite.backup(file, {
        progress() {
          fdatasyncSync(handle);
          return PAGES_PER_STEP;
        },
      });
    } finally {
      this.sqlite.exec('ROLLBACK');
      closeSync(handle);
    }
  }
}

function markAndCheck(file: string, now: Date): void {
  const copy = new AnyRelease(file);
  try {
    // A copy of a backup is as old as that backup.
    copy.set('backupTakenAt', copy.setting('backupTakenAt') || now.toISOString());
    // Closing would do this too, but says nothing if it fails.
    copy.sql('PRAGMA wal_checkpoint(TRUNCATE)').get();
    const verdict = copy.sql<string>('PRAGMA quick_check(1)').pluck().get();
    if (verdict !== 'ok') throw new Error(`The copy cannot be read back: ${verdict}`);
  } finally {
    copy.close();
  }
}

/** Makes a new name last through a power cut. Windows cannot sync a folder. */
function syncFolder(folder: string): void {
  if (process.platform === 'win32') return;
  const handle = openSync(folder, 'r');
  try {
    fsyncSync(handle);
  } finally {
    closeSync(handle);
  }
}
