// Serves the sample hotel from a folder that is deleted on exit.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { generatePassword } from '../src/server/access/passwords';
import { createApp } from '../src/server/app';
import { Database } from '../src/server/database/database';
import { ENGLISH } from '../src/words/speaker';
import { PROPERTY, STAFF } from './catalogue';
import { emailOf } from './hotel';
import { fillShowcase } from './showcase/hotel';

const { port } = parseArgs({ options: { port: { type: 'string', default: '8090' } } }).values;
const password = process.env['BANQUET_PASSWORD'] ?? generatePassword();

const folder = mkdtempSync(join(tmpdir(), 'banquet-demo-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

const database = new Database(join(folder, 'banquet.db'));
await fillShowcase(database, password);

const app = await createApp({ database, appFolder: join(import.meta.dirname, '../dist/app') });
const address = await app.listen({ port: Number(port), host: '127.0.0.1' });
console.log(`\n${PROPERTY.name}, an invented hotel. Nothing is kept when you stop it.\n`);
for (const { login, role, department } of [
  { login: 'admin', role: 'admin', department: undefined } as const,
  ...STAFF,
]) {
  console.log(
    `  ${ENGLISH.t(department ? `terms.department.${department}` : `terms.role.${role}`).padEnd(22)}${emailOf(login)}`,
  );
}
console.log(`\nPassword for all: ${password}\nBanquet is running at ${address}`);
