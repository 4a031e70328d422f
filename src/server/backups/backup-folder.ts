import { createHash } from 'node:crypto';
import { mkdir, statfs } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { AnyRelease } from '../database/any-release';

const LEAST_LEFT_FREE = 100e6;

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
    await mkdir(this.path, { recursive: true });
    const { bavail, bsize } = await statfs(this.path);
    const { bytes } = this.database;
    const needed = bytes + Math.max(bytes, LEAST_LEFT_FREE);
    if (bavail * bsize < needed) {
      throw new NoRoom(
        `The disk of ${this.path} is nearly full: it has ${megabytes(bavail * bsize)} free, and a backup needs ${megabytes(needed)}.`,
      );
    }
  }
}
