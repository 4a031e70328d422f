import { randomUUID } from 'node:crypto';
import { defaultsOf, emailTaken, INPUTS, readField } from '../rules/records/inputs';
import type { Actor, FieldsOf } from '../rules/records/records';
import { Refusal } from '../rules/records/refusal';
import { message } from '../words/message';
import { hashPassword } from './access/passwords';
import type { Database } from './database/database';

/** The app asks the admin of a property without a name for all three. */
export const UNNAMED_PROPERTY = { name: '', currency: 'USD', timezone: 'UTC' };

interface Credentials {
  email: string;
  password: string;
}

async function checked({ email, password }: Credentials) {
  return {
    email: readField('email', INPUTS.User.email, email),
    hash: await hashPassword(readField('password', INPUTS.User.password, password)),
  };
}

export async function addProperty(
  database: Database,
  property: typeof UNNAMED_PROPERTY,
  admin: Credentials,
): Promise<Actor> {
  const { email, hash } = await checked(admin);
  const [propertyId, id] = [randomUUID(), randomUUID()];
  const fields = { email, displayName: 'Admin', role: 'admin', department: 'none', active: true, propertyId } as const;
  database.transaction(() => {
    if (database.accounts.byEmail(email)) throw new Refusal('invalid', emailTaken(email));
    const store = database.records(propertyId);
    const settings = { ...property, ...defaultsOf('Property') } as FieldsOf['Property'];
    store.put({ entity: 'Property', id: propertyId, version: 1, fields: settings });
    store.put({ entity: 'User', id, version: 1, fields });
    database.accounts.setPassword(id, hash);
  });
  return { id, ...fields };
}

export async function resetPassword(database: Database, credentials: Credentials): Promise<Actor> {
  const { email, hash } = await checked(credentials);
  const account = database.accounts.byEmail(email);
  if (!account) throw new Refusal('missing', message('rules.server.noSuchUser', { email }));
  database.transaction(() => database.accounts.setPassword(account.user.id, hash));
  return account.user;
}
