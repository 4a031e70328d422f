// The same world, with a server that is now and then put back from a backup or a file copy.
import { createHash, randomUUID } from 'node:crypto';
import { copyFileSync, readdirSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect } from 'vitest';
import { Api, NotAnswered, SignedOut } from '../../src/app/data/api';
import { compareKept } from '../../src/app/data/compare-kept';
import { Recovery } from '../../src/app/data/recovery';
import { takeOverFromBackup } from '../../src/server/restore';
import { byId } from '../support/device';
import { checkRooms } from './invariants';
import { World } from './world';

/** What people enter in this world, listed here so that the check owes nothing to the code that it checks. */
const ENTERED = {
  Event: ['name', 'clientName', 'pax', 'status', 'ownerId'],
  VenueBlock: ['venueId', 'start', 'end', 'pax'],
  EventMenuLine: ['menuItemId', 'quantity', 'blockId'],
  Venue: ['partIds'],
  VenueClosure: ['venueId', 'from', 'until'],
};

const textOf = ({ id, version, fields }) => JSON.stringify([id, version, fields]);

function valuesIn({ entity, id, fields }) {
  if (!ENTERED[entity]) return [];
  const entered = fields.deleted ? ['deleted'] : ENTERED[entity];
  return entered.map((field) => ({ id, field, key: JSON.stringify([id, field, fields[field]]) }));
}

export class LossyWorld extends World {
  private readonly backups = [];
  /** Every version of a record that the server has had since the first backup. */
  private written = new Set();
  /** The versions that led up to each of them. */
  private readonly forerunners = new Map();
  private readonly losses = [];

  async play(steps) {
    await super.play([{ kind: 'backUp', tab: 0, choice: 0 }, ...steps]);
    const folder = dirname(this.file);
    for (const name of readdirSync(folder)) if (name.startsWith('backup-')) rmSync(join(folder, name));
  }

  protected async take(step) {
    const { kind, choice } = step;
    if (kind === 'backUp') this.backUp();
    else if (kind === 'restore')
      await this.goBack(this.backups.at(choice % 4 ? -1 : (choice >> 3) % this.backups.length), choice & 4);
    else if (kind === 'recover') {
      const tab = this.tabs[step.tab];
      this.startSync(tab, () => this.runSync(tab, { sendAll: true }));
      if (choice % 2) await this.syncFully(tab);
    } else await super.take(step);
    for (const tab of this.tabs) await this.network.settle(tab);
    await this.signInAgain();
  }

  private backUp() {
    const file = join(dirname(this.file), `backup-${this.backups.length}.db`);
    this.database.sql('VACUUM INTO ?').run(file);
    this.noteServer();
    this.backups.push({ file, written: new Set(this.written) });
  }

  private async goBack(backup, isRestore) {
    this.count(isRestore ? 'restores' : 'rollbacks');
    const lost = new Set([...this.written].filter((text) => !backup.written.has(text)));
    await this.stopServer();
    copyFileSync(backup.file, this.file);
    await this.startServer();
    if (isRestore) this.database.set('backupTakenAt', '2027-01-05T11:00:00.000Z');
    takeOverFromBackup(this.database, new Date('2027-01-05T12:00:00Z'));
    this.written = new Set(backup.written);
    this.losses.push({ lost, held: new Map(), onServer: new Set() });
    this.noteServer();
    await this.noteHeld();
  }

  private noteServer(records = this.records()) {
    for (const record of records) {
      const text = textOf(record);
      if (!this.written.has(text))
        this.forerunners.set(
          text,
          [...this.written].filter((each) => each.startsWith(`["${record.id}"`)),
        );
      this.written.add(text);
      // A definite that met another is on the server as a tentative, with the reason.
      const asSent = record.fields.reversion && { ...record, fields: { ...record.fields, status: 'definite' } };
      const values = [record, asSent || record].flatMap(valuesIn);
      for (const { onServer } of this.losses) for (const { key } of values) onServer.add(key);
    }
  }

  /** For each loss, the latest version of each record that a device has held since, and which devices held it. */
  private async noteHeld() {
    for (const tab of this.tabs.filter(({ signIn }) => signIn.user.role !== 'operations')) {
      for (const record of await tab.records()) {
        for (const { held } of this.losses.filter(({ lost }) => lost.has(textOf(record)))) {
          if (record.version > (held.get(record.id)?.record.version ?? 0))
            held.set(record.id, { record, by: new Set() });
          if (record.version === held.get(record.id).record.version) held.get(record.id).by.add(tab.signIn.user.id);
        }
      }
    }
  }

  protected async advance(wire) {
    const isReply = !!wire.reply;
    await super.advance(wire);
    if (isReply && this.losses.length > 0 && wire.request.url.startsWith('/sync')) await this.noteHeld();
  }

  protected checkWrite(_body, _status, _before, after) {
    checkRooms(after);
    this.noteServer(after);
  }

  protected async runSync(tab, { sendAll = false } = {}) {
    const { signIn, database, sync } = tab;
    tab.recovery ??= new Recovery(database, new Api(this.network.transportFor(tab), signIn), sync, () => signIn.user);
    await this.untilSignedOut(tab, async () => {
      await super.runSync(tab);
      await (sendAll ? tab.recovery.sendAll() : tab.recovery.refresh());
    });
  }

  protected pullHistory(tab) {
    return this.untilSignedOut(tab, () => super.pullHistory(tab));
  }

  private async untilSignedOut(tab, work) {
    try {
      await work();
    } catch (error) {
      if (error instanceof SignedOut) tab.isSignedOut = true;
      else if (!(error instanceof NotAnswered)) throw error;
    }
  }

  private async signInAgain() {
    for (const tab of [...this.tabs]) {
      if (!tab.isSignedOut || !this.tabs.includes(tab)) continue;
      this.count('ended sign-ins');
      const others = this.tabs.filter((other) => other !== tab && other.signIn === tab.signIn);
      for (const other of others) this.closeTab(other);
      await tab.database.keepOnlyUnsent();
      this.closeTab(tab);
      const signIn = { ...tab.signIn, refreshToken: randomUUID() };
      const hash = createHash('sha256').update(signIn.refreshToken).digest('hex');
      this.database.accounts.startSession({ id: randomUUID(), userId: signIn.user.id }, hash, '2028');
      this.signIns[this.signIns.indexOf(tab.signIn)] = signIn;
      for (const each of [tab, ...others]) await this.startTab(this.tabs.indexOf(each));
    }
  }

  protected async checkEnd() {
    for (const kind of ['syncFully', 'recover', 'recover', 'syncFully'])
      for (const tab of this.tabs.keys()) await this.take({ kind, tab, choice: 1 });
    await this.checkConverged();

    const listed = new Map();
    for (const { signIn, database } of this.tabs.filter((tab) => tab.signIn.user.role !== 'operations')) {
      const compared = await compareKept(database, new Api((request) => this.serve(request), signIn), signIn.user);
      listed.set(
        signIn.user.id,
        compared.flatMap(({ findings }) => findings),
      );
    }
    const server = byId(this.records());
    // Two losses in a row can each take a version of one record. Only what the later one changed need not come back.
    const allHeld = this.losses.flatMap(({ held }) => [...held.values()].map(({ record }) => record));
    const isReplaced = (record, key) =>
      allHeld.some(
        (later) =>
          this.forerunners.get(textOf(later)).includes(textOf(record)) &&
          !valuesIn(later).some((value) => value.key === key),
      );
    for (const { held, onServer } of this.losses) {
      for (const { record, by } of held.values()) {
        for (const { id, field, key } of valuesIn(record)) {
          if (isReplaced(record, key) || (field === 'deleted' && !server[id])) continue;
          const isListed = [...by].some((userId) =>
            listed.get(userId).some(({ kept, values }) => kept.id === id && field in values),
          );
          expect(onServer.has(key) || isListed, `${record.entity} ${key} is on the server or on a list`).toBe(true);
          this.count(onServer.has(key) ? 'held values on the server' : 'held values on a list');
        }
      }
    }
    const history = Object.values(server).filter(({ entity }) => entity === 'HistoryEntry');
    this.count('recovered entries', history.filter(({ fields }) => fields.recovered).length);
  }
}
