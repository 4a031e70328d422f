// Three devices, the first with two tabs, and the real server, joined by a network that the test controls.
import { IDBFactory } from 'fake-indexeddb';
import { expect } from 'vitest';
import { Unreachable } from '../../src/app/data/api';
import { summarize } from '../../src/rules/overview/summary';
import { eventFile } from '../../src/rules/records/event-file';
import { eventIdOf } from '../../src/rules/records/records';
import { Refusal } from '../../src/rules/records/refusal';
import { createApp } from '../../src/server/app';
import { Database } from '../../src/server/database/database';
import { byId, openTab } from '../support/device';
import { nextSave } from './actions';
import { checkVouchedFor } from './download';
import { checkApprovals, checkSave, checkServer } from './invariants';
import { Network } from './network';
import { checkTurns, ranksOn } from './ranks';

const DEVICE_OF_TAB = [0, 0, 1, 2];

export class World {
  protected readonly network = new Network((request) => this.serve(request));
  protected readonly disks = [0, 1, 2].map(() => new IDBFactory());
  protected readonly tabs = [];
  protected readonly saves = new Map();
  protected database;
  protected app;
  protected failure;

  constructor(
    protected readonly file,
    protected readonly hotel,
    protected readonly signIns,
    protected readonly tally,
  ) {}

  async play(steps) {
    await this.startServer();
    try {
      for (const index of DEVICE_OF_TAB.keys()) await this.startTab(index);
      for (const tab of this.tabs) await this.syncFully(tab);
      for (const step of steps) {
        await this.take(step);
        for (const tab of this.tabs) await this.network.settle(tab);
        await checkVouchedFor(this.tabs[step.tab], this.database, (what) => this.count(what));
      }
      // The network heals: stragglers arrive, everyone sends, and then everyone hears of it.
      while (this.network.wires.length > 0) await this.advance(this.network.wires[0]);
      for (const tab of [...this.tabs, ...this.tabs]) await this.syncFully(tab);
      await this.checkEnd();
    } finally {
      await this.stopServer();
    }
  }

  protected async take({ kind, tab: index, choice, action }) {
    const tab = this.tabs[index];
    const wire = this.network.wires[choice % this.network.wires.length];
    if (kind === 'act' || kind === 'actOnline') await this.act(tab, { action, choice });
    if (kind === 'actOnline' || kind === 'syncFully') await this.syncFully(tab);
    if (kind === 'act' || kind === 'startSync') this.startSync(tab);
    if (kind === 'startHistory') this.startSync(tab, () => this.pullHistory(tab));
    if (kind === 'advance' && wire) await this.advance(wire);
    if (kind === 'drop' && wire) {
      this.count(wire.reply ? 'dropped replies' : 'dropped requests');
      this.network.drop(wire);
    }
    if (kind === 'timeOut' && wire) {
      this.count('late messages');
      this.network.timeOut(wire);
    }
    if (kind === 'restartTab') {
      this.count('tab restarts');
      this.closeTab(tab);
      await this.startTab(index);
    }
    if (kind === 'restartServer') {
      this.count('server restarts');
      await this.stopServer();
      await this.startServer();
    }
    if (kind === 'reset') {
      this.count('cursor resets');
      this.database.accounts.retireCursors(tab.signIn.user.id);
    }
  }

  protected closeTab(tab) {
    tab.database.close();
    for (const orphan of this.network.wires.filter((other) => other.tab === tab))
      Object.assign(orphan, { tab: undefined, resolve() {}, reject() {} });
  }

  protected nextSave(tab, step, label) {
    return nextSave(tab, step, { hotel: this.hotel, label });
  }

  protected async act(tab, step) {
    const label = `Save ${String(this.saves.size).padStart(3, '0')}`;
    const save = await this.nextSave(tab, step, label);
    if (!save) return;
    try {
      await tab.store.save([{ ...save, title: label }]);
    } catch (error) {
      if (error instanceof Refusal) return;
      throw error;
    }
    const { saveId } = (await tab.view()).outbox.find(({ title }) => title === label);
    this.saves.set(saveId, { label, changes: save.changes, answers: [] });
  }

  protected async runSync(tab) {
    await tab.sync.pullNews();
    await tab.sync.run();
  }

  protected pullHistory(tab) {
    return tab.sync.pullHistory();
  }

  protected startSync(tab, run = () => this.runSync(tab)) {
    tab.running ??= run()
      .catch((error) => {
        if (error.constructor !== Unreachable && tab.database.isOpen()) this.failure = error;
      })
      .finally(() => (tab.running = undefined));
  }

  protected async syncFully(tab, run?) {
    for (const fresh of [false, true]) {
      if (fresh) this.startSync(tab, run);
      await this.network.settle(tab);
      while (tab.running) await this.advance(this.network.of(tab));
    }
  }

  protected async advance(wire) {
    await this.network.advance(wire);
    if (wire.tab) await this.network.settle(wire.tab);
  }

  protected async serve({ method, url, token, headers, body }) {
    const before = body?.saveId && this.records();
    const reply = await this.app.inject({
      method,
      url,
      payload: body,
      headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
    });
    if (before) this.checkWrite(body, reply.statusCode, before, this.records());
    return { status: reply.statusCode, body: reply.json(), headers: new Map(Object.entries(reply.headers)) };
  }

  protected checkWrite({ saveId, changes }, status, before, after) {
    this.saves.get(saveId).answers.push(status);
    checkServer(after);
    checkApprovals(before, after);
    checkTurns(before, after, changes);
  }

  /** Returns the ids of the saves that were refused. */
  protected async checkConverged() {
    for (const tab of this.tabs) await this.syncFully(tab, () => this.pullHistory(tab));
    expect(this.failure).toBeUndefined();
    const records = this.records();
    const schedules = records.filter(({ entity }) => entity === 'EventSchedule');
    const others = records.filter((record) => !schedules.includes(record));
    const ranks = ranksOn(this.database.records(this.hotel.property.id), records);
    this.count('ranked functions', Object.values(ranks).filter(Boolean).length);
    const refused = new Set();
    for (const tab of this.tabs) {
      const view = await tab.view();
      const readable =
        view.me.role === 'operations' ? [...others.filter(isForKitchen), ...schedules.flatMap(asKitchenGets)] : others;
      expect(view.outbox).toEqual([]);
      expect(byId(await tab.records()), 'the device has converged').toEqual(byId(readable));
      for (const id of new Set(readable.flatMap((record) => eventIdOf(record) ?? []))) {
        expect(byId(view.summaries)[id], 'the screen has converged').toMatchObject(
          summarize(id, eventFile(readable.filter((record) => eventIdOf(record) === id))),
        );
      }
      if (view.me.role !== 'operations') expect(ranksOn(view.records, records), 'the ranks agree').toEqual(ranks);
      for (const { saveId } of view.refused) refused.add(saveId);
    }
    return refused;
  }

  protected async checkEnd() {
    const [refused, records] = [await this.checkConverged(), this.records()];
    for (const [saveId, save] of this.saves) checkSave({ ...save, refused: refused.has(saveId) }, records);

    this.count('saves', this.saves.size);
    this.count('refused saves', refused.size);
    this.count('repeated saves', [...this.saves.values()].filter(({ answers }) => answers.length > 1).length);
    this.count(
      'reverted bookings',
      records.filter(({ entity, fields }) => entity === 'HistoryEntry' && fields.userId === null).length,
    );
    this.count('changes of parts', records.find(({ id }) => id === this.hotel.suite.id).version - 1);
    this.count(
      'removed functions',
      records.filter(({ entity, fields }) => entity === 'VenueBlock' && fields.deleted).length,
    );
    this.count('closures', records.filter(({ entity }) => entity === 'VenueClosure').length);
    this.count('dispatched orders', records.filter(({ fields }) => fields.status === 'dispatched').length);
  }

  protected count(what, amount = 1) {
    this.tally[what] = (this.tally[what] ?? 0) + amount;
  }

  protected records() {
    const rows = this.database.sql('SELECT id, property_id AS propertyId FROM records').all();
    return rows.map(({ id, propertyId }) => JSON.parse(this.database.records(propertyId).jsonOf(id)));
  }

  protected async startTab(index) {
    const device = DEVICE_OF_TAB[index];
    const tab = (this.tabs[index] = { signIn: this.signIns[device] });
    Object.assign(
      tab,
      await openTab(tab.signIn, { disk: this.disks[device], transport: this.network.transportFor(tab) }),
    );
  }

  protected async startServer() {
    this.database = new Database(this.file);
    // Small pages, so that devices often hold half of a save.
    this.app = await createApp({ database: this.database, pageSize: 9, now: () => new Date('2027-01-05T12:00:00Z') });
  }

  protected async stopServer() {
    await this.app.close();
    this.database.close();
  }
}

// Every event here keeps a menu, so every dispatched order goes to the kitchen.
const isForKitchen = ({ entity, fields }) =>
  ['Property', 'User', 'Acknowledgement'].includes(entity) || fields.status === 'dispatched';

function asKitchenGets({ fields: { eventId, schedule, audience }, ...record }) {
  const mayKnow = schedule?.status === 'definite' || audience.departments.includes('kitchen');
  return mayKnow || audience.wasDefinite ? { ...record, fields: { eventId, schedule: mayKnow ? schedule : null } } : [];
}
