// For a long run: SIMULATION_SEEDS=1000 SIMULATION_FIRST_SEED=1 npx vitest run simulation
import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { ACTIONS } from './simulation/actions';
import { BillingWorld } from './simulation/billing-world';
import { LossyWorld } from './simulation/lossy-world';
import { World } from './simulation/world';
import { create } from './support/changes';
import { signInOf } from './support/device';
import { scratchFolder, startServer } from './support/server';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 25);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const WEIGHTS = {
  act: 10,
  actOnline: 8,
  startSync: 3,
  startHistory: 4,
  syncFully: 6,
  advance: 20,
  drop: 4,
  timeOut: 3,
  restartTab: 1,
  restartServer: 1,
  reset: 1,
};

const folder = scratchFolder();
const template = await startServer();

let hotel, signIns;

beforeAll(async () => {
  hotel = await template.openHotel();
  hotel.terrace = create('Venue', { name: 'Terrace', capacity: 80 });
  hotel.suite = create('Venue', { name: 'Suite', capacity: 360, partIds: [hotel.ballroom.id, hotel.salon.id] });
  await (await hotel.as('admin')).save(hotel.terrace, hotel.suite);
  const signIn = async (login) => ({ ...signInOf(await hotel.as(login)), server: '' });
  signIns = await Promise.all(['approver', 'director', 'admin', 'kitchen'].map(signIn));
  template.database.sql('VACUUM INTO ?').run(join(folder, 'start.db'));
});

/** Returns how often each kind of thing happened. A run in which nothing went wrong would prove nothing. */
async function simulate(KindOfWorld, weights, maxLength) {
  const [approver, director, admin, kitchen] = signIns;
  const step = fc.record({
    kind: fc.oneof(...Object.entries(weights).map(([kind, weight]) => ({ arbitrary: fc.constant(kind), weight }))),
    tab: fc.nat(3),
    action: fc.constantFrom(...ACTIONS),
    choice: fc.nat(1023),
  });
  const tally = {};
  const steps = fc.array(step, { maxLength, size: 'max' });
  const holds = fc.asyncProperty(fc.noBias(steps), fc.boolean(), async (script, thirdIsKitchen) => {
    const file = join(folder, 'run.db');
    rmSync(file, { force: true });
    copyFileSync(join(folder, 'start.db'), file);
    await new KindOfWorld(file, hotel, [approver, director, thirdIsKitchen ? kitchen : admin], tally).play(script);
  });
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++)
    await fc.assert(holds, { seed, numRuns: 1, endOnFailure: true });
  console.log(`${SEEDS} seeds:`, tally);
  return Object.values(tally).filter((count) => count > 0);
}

const timeout = SEEDS * 10_000;

test('three devices on a bad network lose nothing, break no rule and converge', { timeout }, async () => {
  expect(await simulate(World, WEIGHTS, 160)).toHaveLength(17);
});

test('what a device held when the server went back ends on the server or on its list', { timeout }, async () => {
  // A change of role drops the records on purpose, so cursors are not reset here.
  const weights = { ...WEIGHTS, reset: 0, backUp: 1, restore: 2, recover: 4 };
  expect(await simulate(LossyWorld, weights, 100)).toHaveLength(14);
});

test('devices that close, reopen and pay at once lose no payment and double none', { timeout }, async () => {
  expect(await simulate(BillingWorld, WEIGHTS, 80)).toHaveLength(12);
});
