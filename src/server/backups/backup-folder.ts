import { createHash } from 'node:crypto';
import { mkdir, readdir, rm, stat, statfs } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { DAY_MS } from '../../rules/time/property-time';
import type { AnyRelease } from '../database/any-release';
import { deleteGently } from './delete-gently';

const LEAST_LEFT_FREE = 100e6;
const LATEST_KEPT = 3;
const DAYS_KEPT = 7;
/** For those from before an upgrade or a restore, which may have to be undone. */
const HELD_MS = 30 * DAY_MS;

const AFTER_PREFIX = /^(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)Z(-before-upgrade)?\.db$/;
/** With the files that SQLite keeps beside it. */
const UNFINISHED = /\.db\.partial(-\w+)?$/;

export interface Backup {
  name: string;
  at: number;
  /** In UTC. */
  day: string;
  beforeUpgrade: boolean;
}

export class NoRoom extends Error {}

const megabytes = (bytes: number) => `${Math.ceil(bytes / 1e6)} MB`;

/** The backups that `serve` makes of one database. Their names tell them from anything else in the folder. */
export class BackupFolder {
  readonly path: string;
  private readonly prefix: string;

  constructor(
    path: string,
    private readonly database: AnyRelease,
  ) {
    this.path = resolve(path);
    // The secret lasts as long as the database, through restores too, so servers can share a folder.
    this.prefix = `banquet-${createHash('sha256').update(database.setting('signingSecret')).digest('hex').slice(0, 8)}-`;
  }

  fileFor(now: Date, { beforeUpgrade = false } = {}): string {
    const stamp = now.toISOString().slice(0, 19).replaceAll(':', '');
    return join(this.path, `${this.prefix}${stamp}Z${beforeUpgrade ? '-before-upgrade' : ''}.db`);
  }

  /** Throws unless a backup would leave room for the database to double, as an upgrade can make it. */
  async prepare(): Promise<void> {
    await this.deleteUnfinished();
    const { bavail, bsize } = await statfs(this.path);
    const { bytes } = this.database;
    const needed = bytes + Math.max(bytes, LEAST_LEFT_FREE);
    if (bavail * bsize < needed) {
      throw new NoRoom(
        `The disk of ${this.path} is nearly full: it has ${megabytes(bavail * bsize)} free, and a backup needs ${megabytes(needed)}.`,
      );
    }
  }

  /** Newest first. */
  async list(): Promise<Backup[]> {
    const backups = (await this.ownNames()).flatMap((name) => {
      const [, day, hour, minute, second, label] = AFTER_PREFIX.exec(name.slice(this.prefix.length)) ?? [];
      return day ? { name, at: Date.parse(`${day}T${hour}:${minute}:${second}Z`), day, beforeUpgrade: !!label } : [];
    });
    return backups.sort((a, b) => b.at - a.at);
  }

  async sharesDisk(): Promise<boolean> {
    return (await stat(this.path)).dev === (await stat(this.database.file)).dev;
  }

  /** Only a backup that was read back has a name, so none is deleted for the sake of a bad one. */
  async prune(now: Date): Promise<void> {
    const backups = await this.list();
    // Days without a backup do not count, so a quiet month ages nothing out.
    const lastOfDays = backups.filter(({ day }, index) => day !== backups[index - 1]?.day);
    const kept = new Set([...backups.slice(0, LATEST_KEPT), ...lastOfDays.slice(0, DAYS_KEPT)]);
    const isRecent = (time: number) => now.getTime() - time < HELD_MS;
    const restoredAt = Date.parse(this.database.setting('restoredAt'));
    const isHeld = ({ at, beforeUpgrade }: Backup) =>
      (beforeUpgrade && isRecent(at)) || (at < restoredAt && isRecent(restoredAt));
    for (const backup of backups)
      if (!kept.has(backup) && !isHeld(backup)) await deleteGently(join(this.path, backup.name));
  }

  async deleteUnfinished(): Promise<void> {
    for (const name of await this.ownNames())
      if (UNFINISHED.test(name)) await rm(join(this.path, name), { force: true });
  }

  private async ownNames(): Promise<string[]> {
    await mkdir(this.path, { recursive: true });
    return (await readdir(this.path)).filter((name) => name.startsWith(this.prefix));
  }
}
