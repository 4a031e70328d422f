#!/usr/bin/env node
import { existsSync, mkdirSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import * as z from 'zod/mini';
import { version } from '../../package.json';
import { type Input, readChange } from '../rules/records/inputs';
import { type Kind, KINDS } from '../sheets/columns';
import { ANSWERS } from '../sheets/read/conventions';
import { generatePassword } from './access/passwords';
import { AnyRelease } from './database/any-release';
import { Database } from './database/database';
import { isContact } from './notices/vapid';
import { addProperty, resetPassword, UNNAMED_PROPERTY } from './properties';
import { openToServe, serve, type ServeOptions } from './serve';
import {
  EXPORT_KINDS,
  exportFile,
  type ExportKind,
  type ExportOptions,
  importFile,
  type ImportOptions,
} from './sheet-commands';

const FIRST_ADMIN = 'admin@example.com';

// The database holds password hashes and the signing secret.
process.umask(0o077);

const givenPassword = process.env['BANQUET_PASSWORD'];
const password = givenPassword ?? generatePassword();

function printSignIn(email: string): void {
  console.log(`Sign in as: ${email}`);
  console.log(
    givenPassword === undefined
      ? `Password:   ${password}\nThis password is shown only once.`
      : 'Use the password in BANQUET_PASSWORD.',
  );
}

function databaseIn(folder: string, { create = false } = {}): string {
  const file = join(folder, 'banquet.db');
  if (create) mkdirSync(folder, { recursive: true });
  else if (!existsSync(file)) throw new Error(`There is no database at ${resolve(file)}. Name its folder with --data.`);
  return file;
}

/** Only `serve` upgrades, because a server of the older release may be running beside any other command. */
function openDatabase(folder: string, { create = false } = {}): Database {
  const file = databaseIn(folder, { create });
  const found = new AnyRelease(file);
  const { isOlder } = found;
  found.close();
  if (isOlder) {
    throw new Error(
      'This database is from an older release. Use that release’s command, or stop its server and start this one to upgrade it.',
    );
  }
  return new Database(file);
}

async function withDatabase(folder: string, work: (database: Database) => Promise<void>): Promise<void> {
  const database = openDatabase(folder);
  await work(database).finally(() => database.close());
}

function readPort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  return Number(text);
}

function readDate(text: string): string {
  if (!z.iso.date().safeParse(text).success) throw new InvalidArgumentError('Give a date such as 2027-03-31.');
  return text;
}

function readContact(text: string): string {
  const address = text.includes(':') ? text : `mailto:${text}`;
  if (!isContact(address))
    throw new InvalidArgumentError('Give an email or https address on the internet, and not on .local or localhost.');
  return address;
}

const program = new Command('banquet').description('The server of the Banquet app.').version(version);
const command = (name: string, description: string) =>
  program.command(name).description(description).option('--data <dir>', 'the folder that holds banquet.db', './data');

command('serve', 'serve the API and the app')
  .option('--port <port>', 'the port to listen on', readPort, 8080)
  .option('--host <host>', 'the address to listen on', '127.0.0.1')
  .option('--trust-proxy', 'take client addresses from the reverse proxy in front')
  .option('--backups <dir>', 'the folder for backups (default: "backups" in the data folder)')
  .option('--no-backups', 'make no hourly backups')
  .option('--push-contact <address>', 'an email or https address at which push services can reach you', readContact)
  .action(async ({ data, ...options }: ServeOptions & { data: string }) => {
    // A log on a full disk must not take the server down.
    process.stdout.on('error', () => undefined);
    const database = await openToServe(databaseIn(data, { create: true }), options);
    if (database.propertyIds().length === 0) {
      await addProperty(database, UNNAMED_PROPERTY, { email: FIRST_ADMIN, password });
      printSignIn(FIRST_ADMIN);
    }
    await serve(database, options);
  });

command('add-property', 'create an empty property and its admin')
  .requiredOption('--name <name>', 'the hotel’s name')
  .requiredOption('--currency <code>', 'an ISO 4217 code, such as EUR')
  .requiredOption('--timezone <zone>', 'an IANA zone, such as Europe/Berlin')
  .requiredOption('--admin-email <email>', 'the first admin’s email')
  .action(async ({ data, adminEmail, ...typed }: { data: string; adminEmail: string }) => {
    const property = readChange('Property', { id: '', version: 0, fields: typed }).fields as Input<'Property'>;
    const database = openDatabase(data, { create: true });
    const admin = await addProperty(database, property, { email: adminEmail, password });
    database.close();
    console.log(`Created ${property.name}.`);
    printSignIn(admin.email);
  });

command('reset-password', 'set a new password and sign that user out everywhere')
  .requiredOption('--email <email>', 'the user’s email')
  .action(async ({ data, email }: { data: string; email: string }) => {
    const database = openDatabase(data);
    const user = await resetPassword(database, { email, password });
    database.close();
    printSignIn(user.email);
  });

command('backup', 'write a consistent copy of the database')
  .requiredOption('--to <file>', 'the file to create')
  .action(async ({ data, to }: { data: string; to: string }) => {
    if (existsSync(to)) throw new Error(`${resolve(to)} already exists. Choose a new file name.`);
    const database = new AnyRelease(databaseIn(data));
    mkdirSync(dirname(to), { recursive: true });
    await database.backUpTo(to, new Date());
    database.close();
    console.log(`Backed up to ${resolve(to)}`);
  });

command('import', 'add and update records from an .xlsx or CSV file')
  .addArgument(new Argument('<kind>', 'what the file lists').choices(KINDS))
  .argument('<file>', 'the file to read')
  .requiredOption('--email <email>', 'an admin of the property')
  .option('--dry-run', 'print the preview, and write nothing')
  .addOption(new Option('--dates <order>', 'for a column that does not settle it').choices(ANSWERS.dates))
  .addOption(new Option('--decimal <mark>', 'for a column that does not settle it').choices(ANSWERS.decimal))
  .addOption(new Option('--clock <hours>', 'for times with no am or pm').choices(ANSWERS.clock))
  .addOption(new Option('--moved <event>', 'for a known Reference and name on another date').choices(ANSWERS.moved))
  .option('--sheet <name>', 'a sheet to read; repeat it for several', (name, names: string[] = []) => [...names, name])
  .option('--encoding <name>', 'of a CSV file, such as windows-1250')
  .action((kind: Kind, file: string, options: ImportOptions & { data: string }) =>
    withDatabase(options.data, (database) => importFile(database, kind, file, options)),
  );

command('export', 'write a catalogue, or the events, functions, lines, bills or payments, to a spreadsheet')
  .addArgument(new Argument('<kind>', 'what to list').choices(EXPORT_KINDS))
  .requiredOption('--email <email>', 'an admin of the property')
  .requiredOption('--to <file>', 'the .xlsx or .csv file to create')
  .option('--from <date>', 'the first day, such as 2027-03-01: a payment’s own, else the event’s', readDate)
  .option('--until <date>', 'the last day, which is included', readDate)
  .action((kind: ExportKind, options: ExportOptions & { data: string }) =>
    withDatabase(options.data, (database) => exportFile(database, kind, options)),
  );

await program.parseAsync().catch((error: Error) => program.error(`banquet: ${error.message}`));
