import { randomBytes } from 'node:crypto';
import { renameSync, rmSync } from 'node:fs';
import { EDITION } from '../../rules/records/format';
import type { RefusalCode } from '../../rules/records/refusal';
import type { Words } from '../../rules/words/message';
import { AccountStore } from './account-store';
import { Connection, NEWER_RELEASE } from './connection';
import { DismissalStore } from './dismissal-store';
import { Epochs } from './epochs';
import { PushStore } from './push-store';
import { RecordStore } from './record-store';
import { upgradeRecords } from './upgrade-records';

/** What a save came to, kept so that repeating its id changes nothing. */
export type KeptOutcome = { touched: string[] } | { error: RefusalCode; message: Words };

type Setting = 'signingSecret' | 'cursorKey' | 'backupTakenAt' | 'edition' | 'pushKeys';

export class Database extends Connection {
  readonly accounts = new AccountStore(this);
  readonly dismissals = new DismissalStore(this);
  readonly pushes = new PushStore(this);
  readonly epochs = new Epochs(this);

  /** Do not `upgrade` beside a live server. It may be of the last release, and would go on writing the old format. */
  constructor(file: string, { upgrade = true } = {}) {
    super(file);
    if (this.setting('edition') > EDITION) throw new Error(NEWER_RELEASE);
    for (const name of ['signingSecret', 'cursorKey'] as const) {
      if (this.setting(name) === '') this.draw(name);
    }
    if (upgrade && this.setting('edition') < EDITION) {
      this.transaction(() => {
        for (const propertyId of this.propertyIds()) upgradeRecords(this.records(propertyId));
        this.set('edition', EDITION);
      });
    }
  }

  records(propertyId: string): RecordStore {
    return new RecordStore(this, this.epochs, propertyId);
  }

  propertyIds(): string[] {
    return this.sql<string>(`SELECT DISTINCT property_id FROM records INDEXED BY users_by_email WHERE entity = 'User'`)
      .pluck()
      .all();
  }

  setting(name: Setting): string {
    return this.sql<string>('SELECT value FROM settings WHERE name = ?').pluck().get(name) ?? '';
  }

  set(name: Setting, value: string): void {
    this.sql('INSERT OR REPLACE INTO settings VALUES (?, ?)').run(name, value);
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

  backUpTo(file: string, now: Date): void {
    // The copy gets its name only once it is whole and marked.
    const partial = `${file}.partial`;
    rmSync(partial, { force: true });
    this.sql('VACUUM INTO ?').run(partial);
    const copy = new Database(partial, { upgrade: false });
    copy.set('backupTakenAt', now.toISOString());
    copy.close();
    renameSync(partial, file);
  }
}
