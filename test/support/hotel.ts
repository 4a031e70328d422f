// A property with one user for each role, in a real database, reached over HTTP.
import { randomUUID } from 'node:crypto';
import { writeChanges } from '../../src/server/commit';
import { addProperty } from '../../src/server/properties';
import { catalogue, create, orderFor, PASSWORD, patch, ZONE } from './changes';
import { Client } from './client';

const STAFF = {
  sales: { displayName: 'Sam Sales', role: 'sales' },
  coordinator: { displayName: 'Cleo Coordinator', role: 'coordinator' },
  approver: { displayName: 'Ada Approver', role: 'approver' },
  director: { displayName: 'Dan Director', role: 'approver' },
  kitchen: { displayName: 'Kim Kitchen', role: 'operations', department: 'kitchen' },
  av: { displayName: 'Avi Sound', role: 'operations', department: 'av' },
  setup: { displayName: 'Sue Setup', role: 'operations', department: 'setup' },
};

export async function openHotel(database, server) {
  const domain = `${randomUUID().slice(0, 8)}.example`;
  const email = (login) => `${login}@${domain}`;
  const admin = await addProperty(
    database,
    { name: 'Hotel Aurora', currency: 'EUR', timezone: ZONE },
    { email: email('admin'), password: PASSWORD },
  );
  const items = catalogue();

  const users = Object.entries(STAFF).map(([login, fields]) =>
    create('User', { ...fields, email: email(login), password: PASSWORD }),
  );
  database.transaction(() => {
    writeChanges(database, admin, [...users, ...Object.values(items)], new Date());
    // Everyone shares the admin's hash, because hashing is slow by design.
    for (const { id } of users) database.accounts.setPassword(id, database.accounts.byId(admin.id).passwordHash);
  });

  const clients = new Map();
  const as = (login): Promise<Client> =>
    clients.get(login) ?? clients.set(login, Client.signIn(server, email(login))).get(login);

  async function submitted(event, by = 'sales') {
    const order = orderFor(event);
    await (await as(by)).save(order, patch(order, { status: 'submitted' }));
    return order;
  }

  async function dispatched(event) {
    const order = await submitted(event);
    await (await as('approver')).save(patch(order, { status: 'approved' }));
    return order;
  }

  return { ...items, property: { entity: 'Property', id: admin.propertyId }, email, as, submitted, dispatched };
}
