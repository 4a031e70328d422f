import { randomBytes } from 'node:crypto';
import { EDITION } from '../../rules/records/format';
import type { RefusalCode } from '../../rules/records/refusal';
import type { Words } from '../../words/message';
import { AccountStore } from './account-store';
import { AnyRelease, type Setting } from './any-release';
import { CalendarStore } from './calendar-store';
import { DismissalStore } from './dismissal-store';
import { EntryCache } from './entry-cache';
import { Epochs } from './epochs';
import { PushStore } from './push-store';
import { RecordStore } from './record-store';
import { RecoveryStore } from './recovery-store';
import { MIGRATIONS } from './schema';
import { upgradeRecords } from './upgrade-records';

/** What a save came to, kept so that repeating its id changes nothing. */
export type KeptOutcome = { touched: string[] } | { error: RefusalCode; message: Words };

export class Database extends AnyRelease {
  readonly calendars = new CalendarStore(this);
  readonly accounts = new AccountStore(this, this.calendars);
  readonly dismissals = new DismissalStore(this);
  readonly pushes = new PushStore(this);
  readonly epochs = new Epochs(this);
  readonly entryCache = new EntryCache(this);

  /** Upgrades a file of an older release, wholly or not at all. */
  constructor(file: string) {
    super(file);
    this.transaction(() => {
      for (const migration of MIGRATIONS.slice(this.migrations))
        this.sqlite.exec(`${migration}; PRAGMA user_version = ${this.migrations + 1}`);
      for (const name of ['signingSecret', 'cursorKey'] as const) {
        if (this.setting(name) === '') this.draw(name);
      }
      if (this.setting('edition') === EDITION) return;
      for (const propertyId of this.propertyIds()) upgradeRecords(this.records(propertyId));
      this.set('edition', EDITION);
    });
    // A savepoint copies each page that it changes, and would do so to a file. An upgrade's sorting is too large for memory.
    this.sqlite.pragma('temp_store = MEMORY');
    // Ten times the default, or 40 MB: the longer the log, the more of its pages are copied once for several saves.
    this.sqlite.pragma('wal_autocheckpoint = 10000');
  }

  records(propertyId: string): RecordStore {
    return new RecordStore(this, this.epochs, propertyId);
  }

  recovery(propertyId: string): RecoveryStore {
    return new RecoveryStore(this, propertyId);
  }

  propertyIds(): string[] {
    return this.sql<string>(`SELECT DISTINCT property_id FROM records INDEXED BY users_by_email WHERE entity = 'User'`)
      .pluck()
      .all();
  }

  draw(name: Setting): void {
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
}
