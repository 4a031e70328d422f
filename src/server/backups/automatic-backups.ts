import { basename } from 'node:path';
import type { BackupStatus } from '../../rules/records/backup-status';
import { MINUTE_MS } from '../../rules/time/property-time';
import type { Database } from '../database/database';
import { fingerprintOf } from '../database/fingerprint';
import { type Backup, type BackupFolder, NoRoom } from './backup-folder';

const EVERY_MS = 60 * MINUTE_MS;
const RETRY_MS = 10 * MINUTE_MS;

interface BackupOptions {
  folder: BackupFolder;
  /** Writes a checked backup without holding up this thread. */
  copy: (to: string, signal: AbortSignal) => Promise<unknown>;
  report: (problem: string) => void;
  now?: () => Date;
}

/** Backs up each hour in which something changed. */
export class AutomaticBackups {
  private readonly stopping = new AbortController();
  private timer: NodeJS.Timeout | undefined;
  private turn: Promise<void> | undefined;
  private hasLooked = false;
  private failedAt = 0;
  private known: BackupStatus = { automatic: true, lastAt: null, problem: null, sharesDisk: false };

  constructor(
    private readonly database: Database,
    private readonly options: BackupOptions,
  ) {}

  get status(): BackupStatus {
    return this.known;
  }

  start(): void {
    void this.look();
    this.timer = setInterval(() => void this.look(), MINUTE_MS).unref();
  }

  /** Gives up a backup that is under way. */
  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.stopping.abort();
    await this.turn;
  }

  look(): Promise<void> {
    const now = this.options.now?.() ?? new Date();
    if (Math.abs(now.getTime() - this.failedAt) < RETRY_MS) return Promise.resolve();
    return (this.turn ??= this.backUpIfDue(now)
      .then(
        () => void (this.known = { ...this.known, problem: null }),
        (error: Error) => this.failed(error, now),
      )
      .finally(() => (this.turn = undefined)));
  }

  private async backUpIfDue(now: Date): Promise<void> {
    const { database } = this;
    const { folder, copy } = this.options;
    const backups = await this.survey();
    const [lastName = '', lastFingerprint] = database.setting('lastBackup').split(' ');
    // A database that was put back from a file copy has not heard of the newest backups, which hold what it lost.
    if (!this.hasLooked && backups.some(({ name, beforeUpgrade }) => !beforeUpgrade && name > lastName))
      database.set('restoredAt', now.toISOString());
    this.hasLooked = true;
    await folder.prune(now);

    const last = backups.find(({ name }) => name === lastName);
    const fingerprint = fingerprintOf(database);
    if (last && (fingerprint === lastFingerprint || Math.abs(now.getTime() - last.at) < EVERY_MS)) return;
    const file = folder.fileFor(now);
    await folder.prepare();
    // Noted first, so that a stop just after the copy does not look like a file that was put back.
    database.set('lastBackup', `${basename(file)} ${fingerprint}`);
    await copy(file, this.stopping.signal).finally(() => folder.deleteUnfinished());
    await folder.prune(now);
    await this.survey();
  }

  private async survey(): Promise<Backup[]> {
    const { folder } = this.options;
    const backups = await folder.list();
    const lastAt = backups[0] ? new Date(backups[0].at).toISOString() : null;
    this.known = { ...this.known, lastAt, sharesDisk: await folder.sharesDisk() };
    return backups;
  }

  private failed(error: Error, now: Date): void {
    if (this.stopping.signal.aborted) return;
    this.failedAt = now.getTime();
    this.known = { ...this.known, problem: error instanceof NoRoom ? 'noRoom' : 'failed' };
    this.options.report(`No backup was made. ${error.message.trim()}`);
  }
}
