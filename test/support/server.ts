import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeEach, onTestFinished } from 'vitest';
import { createApp } from '../../src/server/app';
import { Database } from '../../src/server/database/database';
import { serve } from './command-line';
import { openHotel } from './hotel';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'banquet-test-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The built server as a process that stops when the test ends. */
export async function running(data, options?) {
  const server = await serve(data, options);
  onTestFinished(() => server.stop());
  return server;
}

/** The real server for one test file. Its clock reads 5 January 2027 at the start of each test. */
export async function startServer(options = {}) {
  const database = new Database(join(scratchFolder(), 'banquet.db'));
  const clock = { now: '2027-01-05T12:00:00.000Z' };
  const app = await createApp({ database, now: () => new Date(clock.now), ...options });
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  beforeEach(() => void (clock.now = '2027-01-05T12:00:00.000Z'));
  afterAll(async () => {
    await app.close();
    database.close();
  });
  return { app, url, database, clock, openHotel: () => openHotel(database, url) };
}

/** Serves a database at a fixed time until the test ends, and gives its address. */
export async function serving(database, now) {
  const app = await createApp({ database, now: () => now });
  onTestFinished(async () => {
    await app.close();
    database.close();
  });
  return app.listen({ port: 0, host: '127.0.0.1' });
}
