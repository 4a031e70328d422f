import { randomBytes } from 'node:crypto';
import { renameSync, rmSync } from 'node:fs';
import { DAY_MS } from '../../rules/time/property-time';
import type { RefusalCode } from '../../rules/records/refusal';
import { AccountStore } from './account-store';
import { Connection } from './connection';
import { RecordStore } from './record-store';

/** What a save came to, kept so that repeating its id changes nothing. */
export type KeptOutcome = { touched: string[] } | { error: RefusalCode; message: string };

type Setting = 'signingSecret' | 'cursorKey' | 'backupTakenAt';

const ORDER_NUMBERS_SKIPPED = 1000;

export class Database extends Connection {
  readonly accounts = new AccountStore(this);

  constructor(file: string) {
    super(file);
    for (const name of ['signingSecret', 'cursorKey'] as const) {
      if (this.setting(name) === '') this.draw(name);
    }
  }

  records(propertyId: string): RecordStore {
    return new RecordStore(this, propertyId);
  }

  propertyIds(): string[] {
    return this.sql<string>(`SELECT DISTINCT property_id FROM records INDEXED BY users_by_email WHERE entity = 'User'`)
      .pluck()
      .all();
  }

  setting(name: Setting): string {
    return this.sql<string>('SELECT value FROM settings WHERE name = ?').pluck().get(name) ?? '';
  }

  private set(name: Setting, value: string): void {
    this.sql('INSERT OR REPLACE INTO settings VALUES (?, ?)').run(name, value);
  }

  private draw(name: Setting): void {
    this.set(name, randomBytes(32).toString('base64url'));
  }

  outcomeOf(userId: string, saveId: string): KeptOutcome | undefined {
    const json = this.sql<string>('SELECT outcome FROM outcomes WHERE user_id = ? AND save_id = ?')
      .pluck()
      .get(userId, saveId);
    return json === undefined ? undefined : (JSON.parse(json) as KeptOutcome);
  }

  keepOutcome(userId: string, saveId: string, outcome: KeptOutcome): void {
    this.sql('INSERT INTO outcomes VALUES (?, ?, ?)').run(userId, saveId, JSON.stringify(outcome));
  }

  backUpTo(file: string, now: Date): void {
    // The copy gets its name only once it is whole and marked.
    const partial = `${file}.partial`;
    rmSync(partial, { force: true });
    this.sql('VACUUM INTO ?').run(partial);
    const copy = new Database(partial);
    copy.set('backupTakenAt', now.toISOString());
    copy.close();
    renameSync(partial, file);
  }

  /** Turns a backup into the live database, and says whether it was one. */
  takeOverFromBackup(now: Date): boolean {
    const takenAt = this.setting('backupTakenAt');
    if (takenAt === '') return false;
    // Numbers may be on paper for any year since the backup. A day's margin covers every time zone.
    const yearOf = (time: number) => new Date(time).getUTCFullYear();
    const [firstYear, lastYear] = [yearOf(Date.parse(takenAt) - DAY_MS), yearOf(now.getTime() + DAY_MS)];
    this.transaction(() => {
      for (const propertyId of this.propertyIds()) {
        for (let year = firstYear; year <= lastYear; year++)
          this.records(propertyId).takeOrderNumber(year, ORDER_NUMBERS_SKIPPED);
      }
      this.draw('cursorKey');
      this.set('backupTakenAt', '');
    });
    return true;
  }
}
