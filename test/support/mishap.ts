// A hotel whose server can be backed up, lost and put back, with devices that run the real sync client.
import { randomUUID } from 'node:crypto';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { IDBFactory } from 'fake-indexeddb';
import { onTestFinished } from 'vitest';
import { Api, Deactivated, logIn, SignedOut } from '../../src/app/data/api';
import { Recovery } from '../../src/app/data/recovery';
import { createApp } from '../../src/server/app';
import { Database } from '../../src/server/database/database';
import { takeOverFromBackup } from '../../src/server/restore';
import { PASSWORD } from './changes';
import { Client, overHttp } from './client';
import { openTab } from './device';
import { openHotel } from './hotel';

const NOW = new Date('2027-01-05T12:00:00Z');

class Device {
  readonly disk = new IDBFactory();
  /** Stands between the device and the network. */
  intercept = (request, send) => send(request);
  tab;
  recovery;
  left;

  constructor(
    private readonly mishap,
    private readonly email,
  ) {}

  async signIn() {
    const send = (request) => overHttp({ ...request, url: this.mishap.url + request.url });
    const transport = (request) => this.intercept(request, send);
    const signIn = await logIn(transport, '', { email: this.email, password: PASSWORD });
    this.tab = await openTab(signIn, { disk: this.disk, transport });
    this.recovery = new Recovery(this.tab.database, new Api(transport, signIn), this.tab.sync, () => signIn.user);
    await this.sync();
    return this;
  }

  /** As the app does, it signs out when its sign-in has ended. */
  async sync() {
    try {
      await this.tab.sync.run();
      await this.recovery.refresh();
    } catch (error) {
      if (!(error instanceof SignedOut)) throw error;
      this.left = await this.tab.database.keepOnlyUnsent({ isLeaver: error instanceof Deactivated });
      this.tab = undefined;
    }
  }

  /** Meets the server that has gone back, and signs in again if it has to. */
  async comeBack() {
    if (this.tab) await this.sync();
    if (!this.tab) await this.signIn();
    return this.list;
  }

  async save(event, ...changes) {
    await this.sync();
    await this.tab.save(event, ...changes);
    await this.sync();
  }

  get list() {
    return this.recovery.list$.value;
  }

  /** Each listed name, with its fates. */
  get outline() {
    return Object.fromEntries(this.list.map(({ name, fates }) => [name, fates.join()]));
  }
}

export class Mishap {
  hotel;
  database;
  url;
  private app;

  constructor(private readonly folder) {}

  async open() {
    await this.serve(this.newFile());
    this.hotel = await openHotel(this.database, '');
    onTestFinished(() => this.stop());
    return this;
  }

  device(login) {
    return new Device(this, this.hotel.email(login)).signIn();
  }

  client(login) {
    return Client.signIn(this.url, this.hotel.email(login));
  }

  /** A file copy, or what `banquet backup` makes. */
  async copy({ asBackup = true } = {}) {
    const file = this.newFile();
    if (asBackup) await this.database.backUpTo(file, NOW);
    else this.database.sql('VACUUM INTO ?').run(file);
    return file;
  }

  /** With no copy, the server starts on an empty folder. */
  async goBackTo(copy?) {
    const file = this.newFile();
    if (copy) copyFileSync(copy, file);
    await this.stop();
    await this.serve(file);
  }

  async restart() {
    await this.stop();
    await this.serve(this.database.file);
  }

  private newFile() {
    return join(this.folder, `${randomUUID()}.db`);
  }

  private async serve(file) {
    this.database = new Database(file);
    takeOverFromBackup(this.database, NOW);
    this.app = await createApp({ database: this.database, now: () => NOW });
    this.url = await this.app.listen({ port: 0, host: '127.0.0.1' });
  }

  private async stop() {
    await this.app.close();
    this.database.close();
  }
}

const OF_THE_SERVER = ['createdAt', 'updatedAt', 'position', 'lastMoves'];

/** Every event, function, line, catalogue entry and user, as people entered them. */
export async function stateOf(client) {
  const records = (await client.all()).filter(
    ({ entity, fields }) => !['HistoryEntry', 'EventOrder', 'Acknowledgement'].includes(entity) && !fields.deleted,
  );
  const entered = (fields) => Object.entries(fields).filter(([field]) => !OF_THE_SERVER.includes(field));
  return Object.fromEntries(records.map(({ id, fields }) => [id, Object.fromEntries(entered(fields))]));
}
